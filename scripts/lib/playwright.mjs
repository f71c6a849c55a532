import { buildWebIfChanged } from './build.mjs';
import { run } from './run.mjs';

/** @param {'e2e' | 'screenshots'} project */
export async function runInBrowser(project, files = '') {
  const { ensureChromium } = await import('./chromium.mjs');
  ensureChromium();
  await buildWebIfChanged();
  run(`playwright test ${files} --project ${project}`);
}
