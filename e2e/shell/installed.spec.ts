import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { builtUnderPath, webFolder } from '../../scripts/lib/folders.mjs';
import { keepOffline } from '../../scripts/lib/installable.mjs';
import { serve } from '../../scripts/lib/serve.mjs';
import { App } from '../support/app';
import { BISCUIT } from '../support/label-picture';
import { pdfPageTexts } from '../support/pdf';
import { scan } from '../support/scan';
import { expect, test } from '../support/test';

// Each test has a copy of the app on a host of its own, which it can change or shut down.
const hosted = test.extend({
  host: async ({ browserName: _ }, runTest, { outputDir }) => {
    const folder = path.join(outputDir, 'host');
    cpSync(webFolder, folder, { recursive: true });
    const server = await serve(folder, 0);
    await runTest({ ...server, folder });
    server.close();
    rmSync(folder, { recursive: true });
  },
  baseURL: ({ host }, runTest) => runTest(host.url),
});
hosted.use({ serviceWorkers: 'allow' });

const isKept = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 60_000 });

hosted(
  'after its first load it starts and works with no network, camera and PDF too',
  async ({ page, host }) => {
    const app = new App(page);
    await app.firstRun();
    await isKept(page);
    const { errors, data } = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');
    expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);
    await app.openTab('Settings');
    await app.sees('Downloaded. It works without internet.');
    host.close();

    await page.goto('/product');
    await scan(app, BISCUIT);
    await app.tap('Butter Biscuit');
    await app.type({ Price: '20' });
    await app.choose('5%');
    await app.tap('Save');
    await app.bill('Butter Biscuit');
    await page.reload();
    await app.sees('TC-0001', '₹21.00');
    expect((await pdfPageTexts(await app.pdf()))[0]).toContain('Butter Biscuit');
  },
);

hosted(
  'a new version waits for the next start, and keeps the data and the bill in progress',
  async ({ page, host }) => {
    const app = new App(page);
    await app.firstRun({ name: 'Stall' });
    await app.addProducts({ name: 'Tea', price: '10' });
    await app.bill('Tea');
    await isKept(page);
    await app.tap('Next bill', 'Add Tea');

    const index = path.join(host.folder, 'index.html');
    writeFileSync(index, readFileSync(index, 'utf8').replace('<body>', '<body data-version="new">'));
    // The new version has another recogniser, too.
    const listing = path.join(host.folder, 'ocr/reader.json');
    const reader = JSON.parse(readFileSync(listing, 'utf8'));
    cpSync(path.join(host.folder, 'ocr', reader.version), path.join(host.folder, 'ocr/reader-new'), {
      recursive: true,
    });
    writeFileSync(listing, JSON.stringify({ ...reader, version: 'reader-new' }));
    await keepOffline(host.folder);
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null))
      .toBe(true);
    await app.tap('Add Tea');
    await expect(app.button('Quantity of Tea: 2')).toBeVisible();
    await expect(page.locator('body[data-version]')).toHaveCount(0);

    host.close();
    await page.reload();
    await expect(page.locator('body[data-version]')).toHaveCount(1);
    await expect(app.button('Quantity of Tea: 2')).toBeVisible();
    await app.tap('Save');
    await app.sees('0002', '₹20.00');
    await page.goto('/settings');
    await app.sees('Downloaded. It works without internet.');
    expect((await page.evaluate(() => caches.keys())).filter((name) => name.startsWith('reader-'))).toEqual([
      'reader-new',
    ]);
  },
);

hosted('the app’s name is shown before its script has come', async ({ page }) => {
  await page.route('**/entry-*.js', () => {});
  await page.goto('/', { waitUntil: 'commit' });
  await expect(page.getByText('Paperless Billing', { exact: true })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

hosted.describe('when the host takes a new version in the middle of a first visit', () => {
  hosted.use({ serviceWorkers: 'block', expectedError: /404/ });

  hosted('the screen that cannot be fetched says so, and Try again brings it', async ({ page, host }) => {
    const app = new App(page);
    const scripts = path.join(host.folder, '_expo/static/js/web');
    const named = (start: string) =>
      readdirSync(scripts).find((name) => RegExp(`^${start}-\\w+\\.js$`).test(name))!;
    const [entry, later] = [named('entry'), named('parts')];
    for (const ending of ['', '.br', '.gz'])
      renameSync(path.join(scripts, later + ending), path.join(scripts, `parts-new.js${ending}`));
    await page.goto('/');
    await app.tap('Create your business');
    await app.sees('This part of the app has not downloaded yet. Check your internet, then try again.');

    const renamed = (file: string, from: string, to: string) =>
      readFileSync(file, 'utf8').replaceAll(from, to);
    const index = path.join(host.folder, 'index.html');
    writeFileSync(
      path.join(scripts, 'entry-new.js'),
      renamed(path.join(scripts, entry), later, 'parts-new.js'),
    );
    writeFileSync(index, renamed(index, entry, 'entry-new.js'));
    await app.tap('Try again');
    await app.fillBusiness({ name: 'Stall' });
    await app.tap('Save');
    await expect(app.button('New bill')).toBeVisible();
  });
});

hosted('built with BASE_PATH, it lives under that path', async ({ page, host }) => {
  // `npm test` has built it already. Playwright by itself may have to.
  hosted.setTimeout(400_000);
  const env = { ...process.env, ...builtUnderPath };
  execFileSync('npm', ['exec', '--call', 'node scripts/build.mjs web-if-changed'], { env });
  cpSync(builtUnderPath.WEB_DIR, path.join(host.folder, 'shop/bills'), { recursive: true });
  const outside = [];
  page
    .context()
    .on(
      'request',
      (request) => /^http:\/\/[^/]+\/(?!shop\/bills)/.test(request.url()) && outside.push(request.url()),
    );

  const app = new App(page);
  await page.goto('/shop/bills/');
  await app.tap('Create your business');
  await app.fillBusiness({ name: 'Stall' });
  await app.tap('Save');
  await app.openTab('Settings');
  await isKept(page);
  await app.sees('Downloaded. It works without internet.');
  host.close();
  await page.reload();
  await app.sees('Counter mode');
  expect([new URL(page.url()).pathname, outside]).toEqual(['/shop/bills/settings', []]);
});
