import { App } from '../support/app';
import { expect, test } from '../support/test';

const TEA = { name: 'Masala Tea', price: '15' };

/** The app is closed a moment after the last key, and opened again on Bills. */
async function closeAndOpen(app: App) {
  await app.page.waitForTimeout(700);
  app.page.once('dialog', (dialog) => dialog.accept());
  await app.page.goto('/');
}

test('typing in New item and in Customer comes back after the app is closed, and only once', async ({
  page,
}) => {
  const app = new App(page);
  await app.start({ name: 'Tea Corner', prefix: 'TC' });
  await app.tap('New bill', 'New item');
  await app.type({ Name: 'Repair labour', Price: '25' });
  await closeAndOpen(app);
  await app.tap('New bill');
  await expect(app.field('Name')).toHaveValue('Repair labour');
  await app.tap('Add to bill', 'Customer');
  await app.type({ 'Customer name': 'Asha', 'Customer phone': '98765' });
  await closeAndOpen(app);
  await app.tap('New bill');
  await expect(app.field('Customer phone')).toHaveValue('98765');
  await app.tap('Close', 'Discard');
  await closeAndOpen(app);
  await app.tap('New bill', 'Save');
  await app.sees('TC-0001', 'Cash customer', /Repair labour/);
});

test('an edit that was never saved is announced, and can be dropped', async ({ page }) => {
  const app = new App(page);
  await app.start({ name: 'Tea Corner', prefix: 'TC' }, TEA);
  await app.bill('Masala Tea');
  await app.tap('More', 'Edit', 'Add Masala Tea');
  await closeAndOpen(app);
  await app.tap(/TC-0001/, 'Finish editing');
  await app.sees(/^These are changes to TC-0001 that you did not save/, '₹30');
  await app.tap('Drop these changes');
  await app.sees('₹15');
});
