import { chromium, type TestInfo } from '@playwright/test';

/** A browser of its own, whose files are on disk. Those of a test's usual browser are in memory. */
export function openProfile(info: TestInfo) {
  const { launchOptions, viewport, serviceWorkers, baseURL } = info.project.use;
  return chromium.launchPersistentContext(info.outputPath('profile'), {
    ...launchOptions,
    viewport,
    serviceWorkers,
    baseURL,
  });
}
