import { buildPhone, buildWeb, buildWebIfChanged } from './lib/build.mjs';
import { main } from './lib/main.mjs';

/** @type {Record<string, () => void | Promise<void>>} */
const builds = { phone: buildPhone, web: buildWeb, 'web-if-changed': buildWebIfChanged };

await main(builds[process.argv[2] ?? ''] ?? buildWeb);
