import { buildPhone, buildWeb } from './lib/build.mjs';
import { main } from './lib/main.mjs';

await main(process.argv[2] === 'phone' ? buildPhone : buildWeb);
