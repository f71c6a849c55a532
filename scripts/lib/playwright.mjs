import { buildWebIfChanged } from './build.mjs';
import { run } from './run.mjs';

/** @param {string} projects Playwright's, with spaces between them. */
export async function runInBrowser(projects, files = '') {
  const { ensureChromium } = await import('./chromium.mjs');
  ensureChromium();
  await buildWebIfChanged();
  run(`playwright test ${files} --project ${projects}`);
}
