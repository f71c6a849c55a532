import { App } from '../support/app';
import { openStockedShop, SOAP_CODE } from '../support/stocked-shop';
import { expect, test } from '../support/test';

test('stock is switched on, typed, sold, returned, lost and put right', async ({ page }) => {
  const app = new App(page);
  await app.start({ name: 'Sharma Stores' });
  await app.openTab('Products');
  await expect(app.button('Add product')).toBeVisible();
  await expect(app.button(/New purchase|Running low|To pay/)).toHaveCount(0);
  await app.openTab('Settings');
  await app.toggle('Keep stock');
  await app.openTab('Products');
  await app.tap('Add product');
  await app.type({ Name: 'Soap', Price: '40', 'In stock': '-5', 'Cost price': '31', 'Warn me at': '3' });
  await app.tap('Save');
  await app.sees('Type how much there is, like 0, 12 or 2.5.');
  await app.type({ 'In stock': '5' });
  await app.tap('Save');
  await app.sees('5 in stock');

  await app.openTab('Bills');
  await app.bill('Soap', 'Soap');
  await app.tap('More', 'Return items', 'Return one more Soap');
  await app.toggle('Soap can be sold again');
  await app.tap('Make credit note');
  await expect(app.button('Share to WhatsApp')).toBeVisible();
  await page.goto('/');
  await app.tap('New bill');
  await expect(app.button('Add Soap')).toContainText('3 left');
  await app.tap('Back');

  await app.openTab('Products');
  await expect(app.button(/^Running low/)).toContainText('1');
  await app.tap(/^Soap/, /^Stock history/, 'Note a loss');
  await app.type({ 'How much was lost (pcs)': '2' });
  await app.tap('Save');
  await app.sees('1 in stock');
  await app.tap(/^Lost 2/, 'It never happened');
  await app.sees('3 in stock');
  await app.tap(/^Lost 2/, 'It did happen', /^Lost 2/);
  await app.type({ 'How much was lost (pcs)': '1' });
  await app.tap('Save');
  await app.sees('2 in stock');
  await app.tap('Back');
  // The form below has followed, and so has nothing to ask about.
  await expect(app.field('In stock')).toHaveValue('2');
  await app.tap('Back');
  await app.sees('2 left');
});

test('a shelf is counted with a keyboard scanner, through a restart', async ({ page }) => {
  const app = new App(page);
  async function scan(code: string) {
    await page.keyboard.type(code);
    await page.keyboard.press('Enter');
  }
  await openStockedShop(app);
  await app.openTab('Products');
  await app.tap('More', 'Count a shelf');
  await app.sees(/^Scan each packet/);
  await scan(SOAP_CODE);
  await app.field('Search products').focus();
  for (const code of [SOAP_CODE, '8909876543210', '8909876543210']) await scan(code);
  await app.sees('Was 3 · 1 short', /No product has the barcode 8909876543210. Scanned 2 times/);
  await app.type({ 'Search products': 'sug' });
  await app.tap('Count Sugar');
  await app.type({ 'How much is there (kg)': '57.5' });
  await app.tap('Done');
  await app.sees('Was 60 kg · 2.5 kg short');
  await app.tap('Back', 'Finish later');
  await app.sees('60 kg in stock');

  await page.reload();
  await app.tap('Finish counting the shelf', 'Choose its product', 'Count Salt');
  await app.sees('Was 40 · 38 short');
  await scan('8909876543210');
  await app.sees('Was 40 · 37 short');
  await app.tap('Save');
  await app.sees('57.5 kg in stock', '2 left', '3 in stock');
  await expect(app.button('Finish counting the shelf')).toHaveCount(0);
});
