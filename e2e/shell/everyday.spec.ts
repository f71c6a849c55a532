import { App, GST_SHOP } from '../support/app';
import { expect, test } from '../support/test';

const TEA = { name: 'Masala Tea', price: '15', gst: '5%' };

let app: App;
test.beforeEach(({ page }) => {
  app = new App(page);
});

test('the browser’s Back asks before typed work is lost', async ({ page }) => {
  await app.start(GST_SHOP, TEA);
  await app.tap('New bill', 'Add Masala Tea');
  await page.goBack();
  await app.tap('Keep editing', 'Add Masala Tea', 'Save');
  await app.sees('TC-0001', '₹32.00');
  await page.goBack();
  await app.openTab('Products');
  await app.tap('Add product');
  await app.type({ Name: 'Samosa' });
  await page.goBack();
  await app.tap('Keep editing');
  await expect(app.field('Name')).toHaveValue('Samosa');
  await page.goBack();
  await app.tap('Discard');
  await expect(app.button('Add product')).toBeVisible();
  await expect(page).toHaveURL('/products');
});

test('a product is archived and brought back', async () => {
  await app.start(GST_SHOP, TEA);
  await app.openTab('Products');
  await app.tap(/^Masala Tea/, 'Delete product');
  await app.sees('Add products once and reuse them');
  await app.choose('Archived');
  await app.tap(/^Masala Tea/, 'Bring back');
  await app.openTab('Bills');
  await app.bill('Masala Tea');
});

test('a business with bills is archived, never the last, and one without is deleted', async () => {
  await app.start(GST_SHOP, TEA);
  await app.bill('Masala Tea');
  await app.tap('Back');
  await app.openTab('Settings');
  await app.tap('Edit Tea Corner', 'Archive business');
  await app.sees(/This is your only business/);
  await app.tap('Back', 'Add company');
  await app.fillBusiness({ name: 'Pantry' });
  await app.tap('Save');
  await app.sees('No bills yet. Tap + to create one.');
  await app.openTab('Settings');
  await app.tap('Edit Tea Corner', 'Archive business', 'Archive business');
  await app.choose(/Tea Corner.*Archived/);
  await app.tap('Edit Pantry', 'Delete business', 'Delete business');
  await expect(app.page.getByRole('radio')).toHaveText([/^Tea Corner/, 'English', 'हिन्दी']);
});

test('deleting the only business returns to the first run', async () => {
  await app.start({ name: 'Tea Corner' }, { name: 'Tea', price: '10' });
  await app.openTab('Settings');
  await app.tap('Edit Tea Corner', 'Delete business');
  await app.sees(/^Its 1 product is deleted too/);
  await app.tap('Delete business', 'Create your business');
  await app.fillBusiness({ name: 'Pantry' });
  await app.tap('Save');
  await app.sees('Pantry', 'No bills yet. Tap + to create one.');
});

test('a line is changed, a bill is backdated, and a draft is deleted', async ({ page }) => {
  await page.clock.setFixedTime(new Date('2027-02-01T06:00:00Z'));
  await app.start();
  await app.tap('New bill', 'New item');
  await app.type({ Name: 'Toor Dal', Price: '200' });
  await app.choose('5%');
  await app.tap('Add to bill', /^Quantity of Toor Dal/, 'Note, discount, unit, HSN');
  await app.type({ Quantity: '0', 'Discount %': '10' });
  await app.tap('Done');
  await app.sees(/Type a quantity above 0/);
  await app.type({ Quantity: '.5' });
  await app.tap('Done', 'Discount');
  await app.choose('Amount');
  await app.type({ 'Discount in ₹': '91' });
  await app.tap('Done');
  await app.sees('The discount is more than the bill.');
  await app.type({ 'Discount in ₹': '10' });
  await app.tap('Done', 'Date and more');
  await app.toggle('Customer in another state');
  await app.tap('Goa', 'Day before', 'Done', 'Save');
  await app.sees('This changes Jan 2027');
  await app.tap('Go on');
  await app.sees('31 Jan 2027');
  await app.seesFigures({ 'IGST 5%': '4.00', Total: '₹84.00' });

  await app.tap('Next bill', 'Add Toor Dal', 'Save draft', /Draft/, 'Delete draft', 'Delete draft');
  await expect(app.button(/TC-0001/)).toBeVisible();
  await expect(app.text('Drafts')).toBeHidden();
});

test('double taps open one editor and make one bill', async () => {
  await app.start(GST_SHOP, TEA);
  await app.button('New bill').dblclick();
  await app.tap('Add Masala Tea');
  await app.button('Save').dblclick();
  await app.sees('TC-0001', '₹16.00');
  expect(app.page.context().pages()).toHaveLength(1);
  await app.tap('Back');
  await expect(app.button(/TC-000/)).toHaveCount(1);
});
