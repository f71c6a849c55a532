import { main } from './lib/main.mjs';
import { runInBrowser } from './lib/playwright.mjs';

await main(() => runInBrowser(process.argv.slice(2).join(' ') || 'phone large-text wide'));
