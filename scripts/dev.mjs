import { main } from './lib/main.mjs';
import { run } from './lib/run.mjs';

await main(() => run(['expo start', ...process.argv.slice(2)].join(' '), { EXPO_UNSTABLE_HEADLESS: '1' }));
