import { openStockedShop, SOAP_CODE } from '../support/stocked-shop';
import { test } from './tour';

test('stock', async ({ app, page, shot }) => {
  await openStockedShop(app);
  await app.tap('New bill', 'Add Sugar', 'Add Soap');
  await shot('stock-01-tiles');
  await app.tap('Save', 'More', 'Return items', 'Return one more Sugar');
  await shot('stock-02-return');
  await app.tap('Make credit note');
  await app.button('Share to WhatsApp').waitFor();
  await page.goto('/');
  await app.openTab('Products');
  await shot('stock-03-products');
  await app.tap(/^Sugar/);
  await shot('stock-04-form');
  await app.tap('Stock history', 'Note a loss');
  await app.type({ 'How much was lost (kg)': '1.5' });
  await app.choose('Damaged');
  await shot('stock-05-loss');
  await app.tap('Save', 'Count it');
  await app.type({ 'How much is there (kg)': '57' });
  await app.tap('Save');
  await app.button(/^Counted 57/).waitFor();
  await shot('stock-06-page');
  await app.tap(/^Counted 57/);
  await shot('stock-07-correct');
  await app.tap('Close', /^Bought/, 'More', /^Return/, 'Return one more Sugar');
  await shot('stock-08-to-supplier');
  await app.tap('Back', 'Discard', 'Back', 'Back', 'Back', /^Soap/);
  await app.type({ 'Cost price': '33' });
  await app.tap('Save');
  await shot('stock-09-new-cost');
  await app.tap('₹33 from today', 'More', 'Count a shelf');
  await shot('stock-10-empty-shelf');
  for (const code of [SOAP_CODE, '8909876543210']) {
    await app.field('Search products').fill(code);
    await page.keyboard.press('Enter');
  }
  await app.type({ 'Search products': 'atta' });
  await app.tap(/^Count Aashirvaad/);
  await app.type({ 'How much is there (pcs)': '12' });
  await app.tap('Done');
  await shot('stock-11-shelf');
  await page.setViewportSize({ width: 320, height: 568 });
  await app.tap('Back', 'Finish later');
  await shot('stock-12-small-phone');
});
