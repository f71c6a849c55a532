import type { Locator } from '@playwright/test';

import { App } from './support/app';
import { expect, test } from './support/test';

/** Taps, and taps the same spot again once `next` is in view. The clock is held, so it is always "at once". */
async function doubleTap({ page }: App, first: Locator, next: Locator) {
  await first.click({ trial: true });
  const { x, y, width, height } = (await first.boundingBox())!;
  const tap = () => page.touchscreen.tap(x + width * 0.75, y + height / 2);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await tap();
  await expect(next).toBeVisible();
  await tap();
  await page.clock.resume();
}

test('a double tap on a sheet’s button does not reach Save underneath', async ({ page }) => {
  await page.clock.install();
  const app = new App(page);
  await app.start({ name: 'Tea Corner' });
  await app.tap('New bill', 'New item');
  await app.type({ Name: 'Tea', Price: '15' });
  await doubleTap(app, app.button('Add to bill'), app.text('Total'));
  await app.tap('One more Tea', 'Save');
  await app.sees('0001', '₹30.00');
});

test('the browser’s Back asks before a sheet loses its text', async ({ page }) => {
  const app = new App(page);
  await app.start({ name: 'Tea Corner' });
  await app.tap('New bill', 'New item');
  await app.type({ Name: 'Tea', Price: '15' });
  await page.goBack();
  await app.tap('Keep editing', 'Add to bill', 'New item');
  await app.type({ Name: 'Samosa' });
  await page.goBack();
  await app.tap('Discard');
  await page.goBack();
  await app.sees('Keep this bill as a draft?');
});

test('a double tap that opens a sheet does not record the payment on it', async ({ page }) => {
  await page.clock.install();
  const app = new App(page);
  await app.start({ name: 'Tea Corner' });
  await app.addProducts({ name: 'Tea', price: '15' });
  await app.openTab('Settings');
  await app.toggle('Counter mode');
  await app.openTab('Bills');
  await app.tap('New bill', 'Add Tea');
  await doubleTap(app, app.button('UPI'), app.button('Payment received'));
  await app.tap('Close');
  await doubleTap(app, app.button('Change calculator'), app.button('Paid in cash'));
  await app.tap('Close', 'Pay later');
  await app.type({ 'Customer name': 'Clinic' });
  await app.tap('Done', 'Back', /^To collect/, /^Clinic/);
  await doubleTap(app, app.button('Receive payment'), app.field('Amount'));
  await app.tap('Close');
  await app.sees(/^Owes you/, '₹15');
});
