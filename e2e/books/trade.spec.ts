import { App, GST_SHOP } from '../support/app';
import { expectAccessible } from '../support/axe';
import { pdfPageTexts } from '../support/pdf';
import { expect, test } from '../support/test';

const IMEI = '356938035643809';
const PHONE = { name: 'Phone', price: '10000', gst: '18%', hsn: '8517' };

test('a challan to an SEZ becomes a bill with its order, falls overdue, and leaves its terms with the customer', async ({
  page,
}) => {
  await page.clock.install({ time: new Date('2027-01-06T12:00:00+05:30') });
  const app = new App(page);
  await app.start(GST_SHOP, PHONE);
  await app.openTab('Settings');
  await app.tap('Edit Tea Corner', 'Logo, bank, numbering and more');
  await app.type({ 'Bank account number': '001234567890', 'Terms on your bills': 'No returns once opened.' });
  await app.tap('Save');
  await expect(app.field('IFSC')).toBeFocused();
  await app.type({ IFSC: 'exmp0001234' });
  await app.tap('Save');
  await app.openTab('Bills');

  await app.tap('New bill', 'Add Phone', /^Phone/);
  await app.type({ 'Note or serial number': IMEI, 'Discount ₹': '10001' });
  await app.tap('Done');
  await app.sees('An item’s discount is more than its price.');
  await app.type({ 'Discount ₹': '500' });
  await app.tap('Done', 'Date and more');
  await app.choose('Delivery challan');
  await app.tap('PO number, due date, ship to');
  await app.type({ 'PO number': 'PO/114', 'Days to pay': '15', 'Ship-to address': 'Gate 2, SEEPZ' });
  await expectAccessible(page);
  await app.tap('Add charge');
  await app.type({ Amount: '200' });
  await app.tap('Add to bill', 'One more Phone');
  await expect(app.button('Quantity of Phone: 1')).toHaveCount(2);

  await app.tap('Customer');
  await app.type({
    'Customer name': 'Example Exports',
    'Customer phone': '+971 50 123 4567',
    'Customer GSTIN': '27ABCDE1234F1Z0',
    'Customer address': 'Mumbai',
  });
  await app.toggle('SEZ unit');
  await app.tap('Done');
  await app.sees('New challan', '₹23,246');
  await app.tap('Save');
  await app.sees('TC-DC-0001', 'Delivery Challan');
  await app.tap('Make bill', 'Pay later');
  await app.sees('TC-0001', '₹23,246 due');
  const printed = (await pdfPageTexts(await app.pdf())).join(' ').replace(/\s+/g, ' ');
  const expected = [
    IMEI,
    '₹500 off',
    'Delivery',
    'PO/114',
    '21 Jan 2027',
    'Gate 2, SEEPZ',
    'IGST',
    'SEZ UNIT',
  ];
  for (const text of [...expected, 'EXMP0001234', 'No returns once opened.']) expect(printed).toContain(text);

  await page.clock.setSystemTime(new Date('2027-01-22T12:00:00+05:30'));
  await page.goto('/');
  await app.sees('Overdue, ₹23,246', 'Challan, billed');
  await app.tap(/^To collect/);
  await app.sees('Overdue');
  await app.tap(/^Example Exports/);
  await app.sees('Overdue: ₹23,246, from 21 Jan 2027');
  const reminder = await app.whatsAppLink('Remind on WhatsApp');
  expect(reminder.pathname).toBe('/971501234567');
  expect(reminder.searchParams.get('text')).toContain('₹23,246 is overdue. The due date was 21 Jan 2027.');

  await app.tap('Back', 'Back', 'New bill', 'Customer', /Example Exports/);
  await app.sees('Example Exports · SEZ');
  await app.tap('Date and more');
  await app.sees('Due date: 6 Feb 2027');
  await expect(app.field('PO number')).toHaveValue('');
});
