import { App } from '../support/app';
import { expect, test } from '../support/test';

test('a bill made with the clock at 2031 is asked about, and can be given its real day', async ({ page }) => {
  const app = new App(page);
  await app.start({ name: 'Tea Corner', prefix: 'TC' }, { name: 'Masala Tea', price: '15' });
  const now = Date.now();
  await page.clock.setSystemTime('2031-01-06T12:00:00+05:30');
  await app.tap('New bill', 'Add Masala Tea', 'Save');
  await app.sees('Is today 6 Jan 2031?');
  await app.tap('No, the phone is wrong');
  await app.sees(/^Nothing was saved/);
  await app.tap('Save', 'Yes, today is 6 Jan 2031', 'Cash');
  await app.sees('Paid, Cash', 'TC-0001');

  await page.clock.setSystemTime(now);
  await page.goto('/');
  await app.tap('Correct the dates', /^Yes, today is/);
  await app.sees('TC-0001 · 1 payment');
  await app.tap('Save the dates');
  await expect(app.button('Correct the dates')).toBeHidden();
  await app.tap(/^Today, 1/);
  await expect(app.button(/^Cash ₹15/)).toBeVisible();
});

test('a clock that has fallen years behind is named before any bill is moved', async ({ page }) => {
  const app = new App(page);
  await app.start({ name: 'Tea Corner', prefix: 'TC' }, { name: 'Masala Tea', price: '15' });
  await app.bill('Masala Tea');
  await page.clock.setSystemTime('2020-01-01T12:00:00+05:30');
  await page.goto('/');
  await app.sees(/^This phone says that today is 1 Jan 2020,/);
  await app.tap('Correct the dates', 'Yes, today is 1 Jan 2020');
  await app.sees(/^Go on only if today is 1 Jan 2020\./);
});
