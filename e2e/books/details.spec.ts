import { App, GST_SHOP } from '../support/app';
import { expectAccessible } from '../support/axe';
import { expect, test } from '../support/test';

const CHARGER = { name: 'Charger', price: '500', gst: '18%', hsn: '8504' };
const [IN_PUNE, IN_MYSURU] = ['27ABCDE1234F1Z0', '29ABCDE1234F1ZW'];
const SHARMA = {
  'Customer name': 'Sharma',
  'Customer phone': '9876500001',
  'Customer GSTIN': IN_MYSURU,
  'Customer address': 'Market Road',
};

test('a changed GSTIN or code is asked about, and another name keeps nothing of the last', async ({
  page,
}) => {
  const app = new App(page);
  await app.start(GST_SHOP, CHARGER);
  await app.tap('New bill', 'Add Charger', 'Customer');
  await app.type({ ...SHARMA, 'Customer GSTIN': GST_SHOP.gstin });
  await app.tap('Done');
  await app.sees('This is your own GSTIN');
  await app.tap('Correct it');
  await app.type({ 'Customer GSTIN': IN_MYSURU });
  await app.tap('Done', 'Save');
  await app.seesFigures({ 'IGST 18%': '90.00' });

  await app.tap('More', 'Edit', 'Customer');
  await app.type({ 'Customer GSTIN': IN_PUNE });
  await app.tap('Done', 'Save');
  await app.sees('Change this for Sharma from now on?');
  await expectAccessible(page);
  await app.tap('Yes, from now on', 'More', 'Correct HSN or GSTIN');
  await page.getByRole('textbox', { name: /Charger/ }).fill('8517');
  await app.tap('Save');
  await app.sees('Change this for Charger from now on?');
  await app.tap('Yes, from now on', 'Next bill', 'Add Charger', 'Customer', 'Use Sharma', 'Save');
  await app.sees('TC-0002', new RegExp(IN_PUNE), /8517/);
  await app.seesFigures({ 'CGST 9%': '45.00' });

  await app.tap('More', 'Edit', 'Customer');
  await app.type({ 'Customer name': 'Gupta' });
  for (const name of ['Customer phone', 'Customer GSTIN', 'Customer address'])
    await expect(app.field(name)).toHaveValue('');
  await app.type({ 'Customer name': 'Sarma' });
  await expect(app.field('Customer GSTIN')).toHaveValue(IN_PUNE);
  await app.tap('Done');
  await app.sees('Is Sarma the same person as Sharma?');
  await app.tap(
    'Yes, correct the name',
    'Save',
    'Next bill',
    'Add Charger',
    'Customer',
    'Use Sarma',
    'Customer',
  );
  await app.type({ 'Customer name': 'Varma' });
  await app.tap('Done', 'No, someone else', 'Save');
  await app.sees('TC-0003', /Varma/);
  await expect(app.text(new RegExp(`${IN_PUNE}|00001|Market Road`))).toBeHidden();
});

test('namesakes are asked about, told apart by phone, merged and deleted', async ({ page }) => {
  const app = new App(page);
  await app.start({ name: 'Pantry' }, { name: 'Lunch', price: '80' });
  await app.tap('New bill', 'Add Lunch', 'Customer');
  await app.type({ 'Customer name': 'Ramesh' });
  await app.tap('Done', 'Save', 'Pay later', 'Next bill', 'Add Lunch', 'Customer');
  await app.type({ 'Customer name': 'Ramesh', 'Customer phone': '9876500002' });
  await app.tap('Done');
  await expect(app.button('Ramesh · no phone')).toBeVisible();
  await app.tap('No, a new customer', 'Save', 'Pay later');
  await app.sees(/^On the account of Ramesh · .*00002$/);

  await app.tap('Back', /^To collect/);
  await app.sees(/00002 · since/);
  await app.tap(/^Ramesh(?!.*00002)/, 'More', 'Edit customer');
  await app.type({ 'Customer phone': '9876500001' });
  await app.tap('Save', 'More');
  await expect(app.button('Merge into another customer')).toBeVisible();
  await expect(app.button('Delete customer')).toBeHidden();
  await app.tap('Merge into another customer', 'Use Ramesh');
  await app.sees('Which phone should Ramesh keep?');
  await app.tap(/^Keep .*00001$/);
  await app.sees(/^Merge Ramesh \(.*00001\) into Ramesh \(.*00002\)\?$/);
  await app.tap('Merge');
  await app.sees('₹160');
  const link = await app.whatsAppLink(/0002/, 'Share to WhatsApp');
  expect(link.pathname).toBe('/919876500001');

  await app.tap('Back', 'Back', 'Add customer');
  await app.type({ 'Customer name': 'Typed by mistake' });
  await app.tap('Save', 'More', 'Delete customer');
  await app.tap('Delete customer');
  await app.choose('Everyone');
  await app.sees('Ramesh');
  await expect(app.text('Typed by mistake')).toBeHidden();
});

test('an estimate from before the GSTIN was added still makes its bill, with the buyer’s tax', async ({
  page,
}) => {
  const app = new App(page);
  await app.start({ name: GST_SHOP.name, prefix: 'TC' }, CHARGER);
  await app.tap('New bill', 'Make an estimate instead', 'Add Charger', 'Customer');
  await app.type(SHARMA);
  await app.tap('Done', 'Save');
  await app.sees('TC-ES-0001');
  await app.tap('Back');
  await app.openTab('Settings');
  await app.tap('Edit Tea Corner');
  await app.fillBusiness(GST_SHOP);
  await app.tap('Save');
  await app.openTab('Bills');
  await app.tap(/TC-ES-0001/, 'Make bill');
  await app.sees('Sharma · Karnataka');
  await app.tap('Save');
  await app.seesFigures({ 'IGST 18%': '90.00' });
});
