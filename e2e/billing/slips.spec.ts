import type { Locator } from '@playwright/test';
import { App, GST_SHOP } from '../support/app';
import { expect, test } from '../support/test';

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
  await app.start({ name: 'Tea Corner' }, { name: 'Tea', price: '15' });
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

test('a double tap on a minus takes off one line, and its Undo ends with the bill', async ({ page }) => {
  await page.clock.install();
  const app = new App(page);
  await app.start({ name: 'Tea Corner' }, { name: 'Tea', price: '15' });
  await app.tap('New bill');
  await app.addNewItem({ name: 'Soap', price: '30' });
  await app.addNewItem({ name: 'Rice', price: '60' });
  await doubleTap(app, app.button('One less Soap'), app.button('Undo'));
  await app.tap('Save');
  await app.sees('0001', '₹60.00');
  expect(await app.button('Undo').count()).toBe(0);
});

test('a tap on an error dismisses it, and presses nothing underneath', async ({ page }) => {
  const app = new App(page);
  await app.start({ name: 'Tea Corner' });
  await app.tap('New bill', 'Save');
  await app.sees('Add at least one item.');
  await page.touchscreen.tap(28, 28);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(app.button('New item')).toBeVisible();
});

test('a name alone does not put a namesake’s GSTIN on a bill unasked', async ({ page }) => {
  const app = new App(page);
  await app.start(GST_SHOP, { name: 'Tea', price: '100', gst: '5%', hsn: '0902' });
  await app.tap('New bill', 'Add Tea', 'Customer');
  await app.type({
    'Customer name': 'Traders',
    'Customer GSTIN': '29ABCDE1234F1ZW',
    'Customer address': 'Mysuru',
  });
  await app.tap('Done', 'Save', 'Next bill', 'Add Tea', 'Customer');
  await app.type({ 'Customer name': 'traders' });
  await app.tap('Done', 'No, a new customer');
  await app.sees(/^Traders is already a customer/);
  await app.tap('Done');
  await page
    .getByRole('dialog', { name: 'Is this someone you know?' })
    .getByRole('button', { name: 'Use Traders' })
    .click();
  await app.tap('Customer', 'Remove', 'Save');
  await app.sees('TC-0002', 'Cash customer', 'CGST 2.5%');
});

test('a namesake’s phone, typed over the first one’s, takes the bill off that GSTIN', async ({ page }) => {
  const app = new App(page);
  await app.start(GST_SHOP, { name: 'Tea', price: '100', gst: '5%', hsn: '0902' });
  await app.tap('New bill', 'Add Tea', 'Customer');
  await app.type({ 'Customer name': 'Traders', 'Customer phone': '9876500001' });
  await app.tap('Done', 'Save', 'Next bill', 'Add Tea', 'Customer');
  await app.type({
    'Customer name': 'Traders',
    'Customer phone': '9876500002',
    'Customer GSTIN': '29ABCDE1234F1ZW',
    'Customer address': 'Mysuru',
  });
  await app.tap('Done', 'No, a new customer', 'Save', 'Next bill', 'Add Tea', 'Customer');
  await page.getByRole('button', { name: 'Use Traders' }).filter({ hasText: '00002' }).click();
  await app.sees('Traders · Karnataka');
  await app.tap('Customer');
  await app.type({ 'Customer phone': '9876500001' });
  await app.tap('Done', 'Save');
  await app.sees('TC-0003', 'CGST 2.5%');
  await expect(page.getByText('29ABCDE1234F1ZW')).toHaveCount(0);
});

test('Enter adds the search’s only match, once, and Escape closes it', async ({ page }) => {
  const app = new App(page);
  await app.start({ name: 'Tea Corner' }, { name: 'Tea', price: '15' }, { name: 'Toast', price: '20' });
  await app.tap('New bill', 'Add item');
  const box = page.getByRole('textbox', { name: 'Add item' });
  await box.fill('toa');
  await box.press('Enter');
  await expect(box).toHaveValue('');
  for (const typed of ['t', 'toa']) {
    await box.fill(typed);
    await box.press('Enter');
  }
  await box.press('Escape');
  await expect(box).toHaveCount(0);
  await app.tap('Save');
  await app.sees('0001', 'Total ₹20');
});

test('“₹ worth” can be tapped before the amount is typed', async ({ page }) => {
  const app = new App(page);
  await app.start({ name: 'Kirana' });
  await app.tap('New bill', 'New item', 'Note, discount, unit');
  await app.type({ Name: 'Sugar', Price: '40', Unit: 'kg' });
  await app.tap('₹ worth');
  await expect(app.field('Quantity')).toBeFocused();
  await page.keyboard.type('20');
  await app.sees('0.5 kg comes to ₹20.00');
});
