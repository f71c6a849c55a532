import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { cameraSwitches } from './e2e/support/camera';
import { findChromium } from './scripts/lib/chromium.mjs';

/** Visits every screen, checks it and saves its picture. */
const tour = { testMatch: '**/*.tour.ts', timeout: 400_000 };

export default defineConfig<{ textPercent: number }>({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  outputDir: process.env.E2E_RESULTS ?? 'test-results',
  fullyParallel: true,
  // A test uses about one core, since it spends some of its time waiting for the screen.
  workers: availableParallelism(),
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: process.env.APP_URL,
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    // It would copy the whole app for every test. e2e/shell/installed.spec.ts lets it run.
    serviceWorkers: 'block',
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: cameraSwitches },
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    { ...tour, name: 'phone', use: { deviceScaleFactor: 2 } },
    { ...tour, name: 'large-text', use: { textPercent: 200 } },
    { ...tour, name: 'wide', use: { viewport: { width: 1280, height: 720 }, hasTouch: false } },
  ],
});
