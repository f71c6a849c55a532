import { main } from './lib/main.mjs';
import { runInBrowser } from './lib/playwright.mjs';

await main(() => runInBrowser('screenshots'));
