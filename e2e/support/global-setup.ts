import { chromium, type FullConfig } from '@playwright/test';
import { webFolder } from '../../scripts/lib/folders.mjs';
import { serve } from '../../scripts/lib/serve.mjs';
import { databaseHeader } from './database-file';

/** Workers read the configuration again, and find in the environment what is put there. */
export default async function globalSetup({ projects }: FullConfig) {
  // A free port, so that several checkouts can be tested at once.
  const { url, close } = await serve(webFolder, 0);
  process.env.APP_URL = url;

  // The header holds a checksum of expo-sqlite's own, so it is taken from a real first run.
  const browser = await chromium.launch(projects[0].use.launchOptions);
  const page = await browser.newPage({ baseURL: url, locale: 'en-IN', serviceWorkers: 'block' });
  await page.goto('/');
  await page.getByRole('button', { name: 'Create your business' }).waitFor();
  process.env.DATABASE_HEADER = (await databaseHeader(page)).toString('base64');
  await browser.close();

  return close;
}
