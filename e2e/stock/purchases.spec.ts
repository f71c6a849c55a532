import { writeFileSync } from 'node:fs';
import { App } from '../support/app';
import { openKirana } from '../support/purchases';
import { expect, test } from '../support/test';

test('a purchase is entered in bags, warned of twice, put right, returned and cancelled', async ({
  page,
}) => {
  const app = new App(page);
  await openKirana(app);
  await app.tap('New purchase', 'Supplier');
  await app.type({ 'Supplier name': 'Sugar mill' });
  await app.tap('Done', 'Add Sugar');
  await app.sees('₹38/kg');
  await app.tap('Quantity of Sugar: 1');
  await app.toggle('Bought in bags or boxes');
  await expect(app.field('Price')).toHaveValue('');
  await app.type({ Price: '2000', 'kg in one bag': '50' });
  await app.tap('Done', 'Date and more');
  await app.type({ 'Supplier’s bill number': 'M 12', 'Supplier’s total': '2100' });
  await app.tap('Done', 'Save');
  await app.sees('The totals differ by ₹100');
  await app.tap('Save as ₹2,000', 'Pay later');
  await app.sees('Sugar now costs ₹40/kg, up from ₹38.', 'At ₹44 you earn ₹4 (9.1%).', '₹2,000 due');
  await app.tap('Sell at ₹47');
  await expect(app.button('Sell at ₹47')).toBeHidden();

  await app.tap('Next purchase', 'Add Sugar', 'New item');
  await app.type({ Name: 'Ghee', Price: '500' });
  await app.tap('Add to bill');
  await expect(app.field('Selling price')).toHaveAttribute('aria-invalid', 'true');
  await app.type({ 'Selling price': '560' });
  await app.tap('Add to bill', 'Supplier', /Sugar mill/, 'Date and more');
  await app.type({ 'Supplier’s bill number': 'm12' });
  await app.sees(/already here as GK-PUR-0001/);
  await app.tap('Done', 'Save', 'It is another bill, save it');
  await app.sees('Total ₹2,500');
  await app.tap('More', 'Cancel purchase');
  await app.sees('Cancel GK-PUR-0002?');
  await app.tap('Cancel purchase');
  await app.sees('CANCELLED');

  await page.goto('/purchases');
  await app.tap(/GK-PUR-0001/, 'More', 'Edit', 'One more Sugar', 'Save');
  await app.sees('₹4,000 due');
  await app.tap('More', 'Return items', 'Return one more Sugar', /^(Make|Save) .*(return|note)/i);
  await app.sees(/^Against purchase GK-PUR-0001/);
  await expect(app.button('Send to supplier')).toBeVisible();

  await page.goto('/');
  await expect(page.getByText(/GK-PUR/)).toHaveCount(0);
  await app.tap('New bill', 'Add Sugar', 'Add Ghee', 'Save');
  await app.sees('Total ₹607');
});

test('a purchase from before a count says so, and a first cost keeps its GST rate', async ({ page }) => {
  const app = new App(page);
  await openKirana(app);
  await app.tap('Add product');
  await app.type({ Name: 'Soap', Price: '40', 'In stock': '3' });
  await app.tap('Save', 'New purchase', 'Supplier');
  await app.type({ 'Supplier name': 'Metro', 'Supplier GSTIN': '27ABCDE1234F1Z0' });
  await app.tap('Done', 'Add Soap');
  await app.type({ Price: '30' });
  await app.choose('18%');
  await app.tap('Add to bill', 'Save');
  await app.sees('Total ₹30');
  await expect(app.button('Count again')).toBeHidden();

  await app.tap('Next purchase', 'Supplier', /Metro/, 'Add Soap');
  await app.sees('₹30 · incl. GST 18%');
  await app.tap('Date and more', 'Day before', 'Done', 'Save');
  await app.sees(/^Stock did not go up .* Soap/);
  await app.tap('Count again');
  await app.sees('Count a shelf');
});

test('a supplier’s list with headings of its own is asked about, and then fills the purchase', async ({
  page,
}, info) => {
  const app = new App(page);
  await openKirana(app);
  const file = info.outputPath('list.csv');
  writeFileSync(file, 'Item,Aaya,Lagaa,Disc\nSugar,10,40,5');
  await app.tap('New purchase');
  await app.pickFile('Fill from Excel or CSV', file);
  await app.sees('Which column has how many came?');
  await app.choose('Aaya');
  await app.sees('Which column has what you pay for one?');
  await app.choose('Lagaa');
  await app.sees('Sugar: ₹380', 'Sugar: ₹395');
  await page.getByRole('dialog').getByRole('radio').first().click();
  await app.tap('Add 1 item');
  await app.sees('₹380');
});
