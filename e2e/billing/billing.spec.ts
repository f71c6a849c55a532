import { App, GST_SHOP } from '../support/app';
import { expectAccessible } from '../support/axe';
import { pdfPageTexts } from '../support/pdf';
import { expect, test } from '../support/test';

const TEA = { name: 'Masala Tea', price: '15', gst: '5%' };

let app: App;
test.beforeEach(({ page }) => {
  app = new App(page);
});

test('a name full of markup stays text everywhere', async () => {
  const name = `<b>&'%_`;
  await app.firstRun({ name });
  await app.addProducts({ name, price: '10' });
  await app.tap('New bill', `Add ${name}`, 'Customer');
  await app.type({ 'Customer name': name });
  await app.tap('Done', 'Save');
  await app.sees(`${name} 1 × ₹10`);
  expect((await pdfPageTexts(await app.pdf()))[0].split(name)).toHaveLength(4);
  expect((await app.whatsAppLink('More', 'Text only')).searchParams.get('text')).toContain(
    `${name}, 1 × ₹10`,
  );
  await app.tap('Next bill', `Add ${name}`, 'Save');
  await app.sees('0002');
  await app.tap('Back');
  await expect(app.button(/0002/)).toBeVisible();
  await app.type({ 'Customer or bill number': '%_' });
  await expect(app.button(/0002/)).toBeHidden();
  await expect(app.button(/0001/)).toBeVisible();
});

test('typed work survives a reload, Back and a draft', async ({ page }) => {
  await app.start(GST_SHOP, TEA);
  await app.tap('New bill', 'Add Masala Tea', 'Add Masala Tea', 'Back', 'Keep editing');
  // Its products are read after the bill has been kept, since one queue runs both.
  await app.tap('Add item');
  await app.type({ 'Add item': 'zzz' });
  await app.sees('Nothing matches “zzz”.');
  await page.reload();
  await app.sees('₹32');
  await app.tap('Back', 'Save draft', /Draft/, 'Edit', 'One more Masala Tea');
  await app.button('Save').dblclick();
  await app.sees('TC-0001', '₹47.00');
  await page.goto('/');
  await expect(app.button(/TC-000/)).toHaveCount(1);
  await expect(app.text('Drafts')).toBeHidden();
});

test('a bill is edited, duplicated and cancelled', async () => {
  await app.start(GST_SHOP, TEA);
  await app.tap('New bill', 'Add Masala Tea', 'Customer');
  await app.type({ 'Customer name': 'किराना स्टोर' });
  await app.tap('Done', 'Save', 'More', 'Edit', 'Add Masala Tea', 'Save');
  await app.sees('TC-0001', '₹32.00');
  await app.tap('More', 'Earlier versions');
  await app.sees('₹16.00');
  await app.tap('Close', 'More', 'Duplicate', 'Customer');
  await app.type({ 'Customer name': '' });
  await app.tap('Done', 'Save');
  await app.sees('TC-0002', '₹32.00');
  await app.tap('More', 'Cancel bill', 'Cancel bill');
  await app.sees('CANCELLED');
  await app.tap('Back');
  await app.sees('Today, 1 bill');
  await expect(app.button(/Cash customer TC-0002.*CANCELLED/)).toBeVisible();
  await app.type({ 'Customer or bill number': 'किराना' });
  await expect(app.button(/TC-000/)).toHaveText([/TC-0001/]);
});

test('a registered buyer in another state gets IGST, once the law has its answers', async () => {
  await app.start(GST_SHOP, { name: 'Display', price: '1,000' });
  await app.tap('New bill', 'Add Display');
  await app.choose('18%');
  await app.tap('Customer');
  await app.type({ 'Customer GSTIN': '29abcde1234f1z5' });
  await app.tap('Done');
  await app.sees('This GSTIN looks mistyped');
  await app.tap('Correct it');
  await app.type({ 'Customer GSTIN': '29ABCDE1234F1ZW' });
  await app.tap('Done', 'Save');
  await app.type({ 'Customer name': 'Example Traders', 'Customer address': 'Mysuru' });
  await app.tap('Done');
  await app.type({ 'HSN/SAC code of Display': '8517' });
  await app.tap('Done');
  await app.seesFigures({ 'IGST 18%': '180.00', Total: '₹1,180.00' });
  await app.sees('Place of supply: Karnataka (29)', 'HSN/SAC 8517');
});

test('bad input gets its message at the field, and nothing typed is lost', async ({ page }) => {
  await page.goto('/');
  await app.tap('Create your business');
  await app.type({ 'Business name': 'Tea Corner', 'Bill number prefix': 'T-C', GSTIN: GST_SHOP.gstin });
  await app.tap('Save');
  await app.sees(
    /^Use up to 6 English letters or digits/,
    'Choose whether your prices include GST.',
    'A GST bill must show your address.',
  );
  await expectAccessible(page);
  await app.tap('Back', 'Keep editing');
  await expect(app.field('Business name')).toHaveValue('Tea Corner');
});

test('a second tab waits for the first, and says why', async ({ page, context }) => {
  await app.start();
  const second = new App(await context.newPage());
  await second.page.goto('/');
  await second.sees(/open in another tab/);
  await page.close();
  await second.sees('Tea Corner');
});

test('the screens and sheets pass axe', async ({ page }) => {
  const check = async (...taps: string[]) => {
    await app.tap(...taps);
    await expectAccessible(page);
  };
  await page.goto('/');
  await app.sees('Create your business');
  await check();
  await app.start(GST_SHOP, TEA);
  await check('New bill', 'Add Masala Tea');
  await check('New item');
  for (const sheet of ['Customer', 'Discount', 'Date and more', 'Add item']) await check('Close', sheet);
  await check('Done', 'Save');
  await check('More');
  await check('Close', 'Back');
  await app.openTab('Settings');
  await check();
  await app.openTab('Products');
  await check();
  await check('Add product');
});
