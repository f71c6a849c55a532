import { readFileSync, writeFileSync } from 'node:fs';
import { App } from '../support/app';
import { expectAccessible } from '../support/axe';
import { offeredFor } from '../support/label';
import { pickPriceList, rowsShown, ticksShown } from '../support/price-list';
import { openNewProduct } from '../support/scan';
import { expect, test } from '../support/test';

const inCases = (name: string) => `test/cases/photos/${name}`;
const { labels, lists } = JSON.parse(readFileSync(inCases('expected.json'), 'utf8'));

/** Each test reads several photos, so that the recogniser starts once. */
test.describe.configure({ timeout: 300_000 });

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window.Worker = class extends Worker {
      constructor(...settings) {
        super(...settings);
        this.addEventListener('message', ({ data }) => data?.lines && (window.linesRead = data.lines));
      }
    };
  }),
);

async function record(page, photo: string) {
  if (!process.env.RECORD_LINES) return;
  const lines = (await page.evaluate(() => window.linesRead)).map(({ words }) =>
    words.map(({ text, sureness, corners }) => [
      text,
      +sureness.toFixed(2),
      ...corners.flatMap(({ x, y }) => [Math.round(x), Math.round(y)]),
    ]),
  );
  const all = JSON.parse(readFileSync(inCases('lines.json'), 'utf8'));
  writeFileSync(inCases('lines.json'), JSON.stringify({ ...all, [photo]: lines }));
}

test('awkward labels give their names and their MRP', async ({ page }) => {
  await openNewProduct(new App(page));
  for (const [photo, { amongFirstThree, mrp }] of Object.entries(labels)) {
    const offered = await offeredFor(page, readFileSync(inCases(photo)));
    await record(page, photo);
    expect.soft(offered.names.slice(0, 3), photo).toEqual(expect.arrayContaining(amongFirstThree));
    expect.soft(offered.mrp, photo).toEqual(mrp);
  }
});

test('awkward lists give their rows, and an MRP is billed with its GST inside', async ({ page }) => {
  const app = new App(page);
  await app.start();
  await page.goto('/price-list');
  for (const [photo, { rows }] of Object.entries(lists).reverse()) {
    if (await app.button('Take again').isVisible()) await app.tap('Take again');
    await pickPriceList(page, readFileSync(inCases(photo)));
    await record(page, photo);
    const ticks = await ticksShown(page);
    const units = await page
      .getByRole('textbox', { name: /^Unit \d/ })
      .evaluateAll((boxes) => boxes.map(({ value }) => value));
    const shown = (await rowsShown(page)).map(
      ({ name, price }, at) =>
        `${name}=${price}${units[at] ? `/${units[at]}` : ''}${ticks[at] ? '' : ' unticked'}`,
    );
    expect.soft(shown, photo).toEqual(rows);
  }

  await expectAccessible(page);
  await app.choose('18%');
  await app.tap('Save 5 products');
  await app.openTab('Bills');
  await app.bill('Dove Shampoo');
  await app.seesFigures({ 'Taxable value': '152.54', Total: '₹180.00' });
});
