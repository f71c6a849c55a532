import { GST_SHOP } from '../support/app';
import { pdfPagePngs } from '../support/pdf';
import { logoPicture, qrPicture, signaturePicture } from '../support/qr-picture';
import { test } from './tour';

test('getting paid', async ({ app, shot, picture }) => {
  await app.start(
    { ...GST_SHOP, inclusive: true, upiId: 'teacorner@examplebank' },
    { name: 'Masala Tea', price: '15', gst: '5%' },
    { name: 'Lunch for ten', price: '1260', gst: '5%' },
  );
  await app.tap('New bill', 'Add Lunch for ten', 'Customer');
  await app.type({ 'Customer name': 'Second floor office', 'Customer phone': '9876543210' });
  await app.tap('Done', 'Save');
  await app.sees('TC-0001');
  await shot('paid-0-unmarked');
  await app.tap('Part or other', 'Part or split payment');
  await app.type({ 'Paid in cash': '500' });
  await shot('paid-1-part');
  await app.tap('Record payment');
  await app.sees('₹760 due');
  await shot('paid-2-due');
  await app.tap('Payment');
  await shot('paid-2-menu');
  await app.tap('Close', 'Back');
  await app.openTab('Settings');
  await app.toggle('Counter mode');
  await app.openTab('Bills');
  await app.tap('New bill', 'Add Masala Tea', 'Add Masala Tea');
  await shot('paid-3-counter');
  await app.tap('Change calculator');
  await app.choose('₹100');
  await shot('paid-4-change');
  await app.tap('Part payment, card, bank or cheque', 'Card, bank or cheque');
  await app.type({ 'Paid by card': '30' });
  await shot('paid-4-split');
  await app.tap('Record payment');
  await app.sees('TC-0002');
  await shot('paid-4-card');
  await app.tap('Back');
  await shot('paid-5-bills');
  await app.tap(/^To collect/);
  await shot('paid-6-to-collect');
  await app.tap(/^Second floor office.*since/);
  await shot('paid-7-customer');
  await app.tap('Statement');
  await shot('paid-8-statement');
  await picture('pdf-statement', (await pdfPagePngs(await app.pdf(['Share as PDF'])))[0]);
});

test('on the bill', async ({ app, page, shot, picture }) => {
  await page.goto('/');
  await app.tap('Create your business');
  await app.fillBusiness(GST_SHOP);
  await app.pickPicture('From gallery', logoPicture());
  await app.sees('No QR code found');
  await shot('bill-1-no-qr');
  await app.tap('Do not use it');
  await app.pickQr(qrPicture(600, 600));
  await app.toggle('Put the amount in the QR');
  await shot('bill-2-trial');
  await app.tap('₹1 arrived', 'Logo, bank, numbering and more');
  await shot('bill-3-amount');
  await app.pickPicture('Add logo', logoPicture());
  await app.button('Remove logo').waitFor();
  await app.pickPicture('Add signature', signaturePicture());
  await app.button('Remove signature').waitFor();
  await app.field('Message at the bottom').fill('Thank you. Visit again.');
  await page.getByRole('switch', { name: 'Round to the rupee' }).hover();
  await page.mouse.wheel(0, -120);
  await shot('bill-4-more');
  await app.tap('Save');
  await app.addProducts(
    { name: 'Masala Tea', price: '15', gst: '5%', hsn: '996331' },
    { name: 'Lunch for ten, with sweets', price: '1260', gst: '5%', hsn: '996331' },
    { name: 'पानी की बोतल', price: '20', gst: '18%', hsn: '2201' },
  );
  await app.tap('New bill', 'Add Masala Tea', 'Add Masala Tea', /^Add Lunch/, /^Add पानी/, 'Customer');
  await app.type({ 'Customer name': 'Second floor office', 'Customer phone': '9876543210' });
  await app.tap('Done', 'Save', 'Part or other', 'Part or split payment');
  await app.type({ 'Paid in cash': '500' });
  await app.tap('Record payment');
  await shot('bill-5-preview');
  await picture('bill-image', (await app.sharedImage()).png);
  for (const paper of ['A4', 'A5', '80 mm', '58 mm']) {
    await app.tap('More', 'Print');
    await app.choose(paper);
    if (paper === 'A4') await shot('bill-6-print');
    const [png] = await pdfPagePngs(await app.printed('Print'));
    await picture(`print-${paper.replace(' ', '')}`, png);
  }
});

test('a pantry’s customer', async ({ app, shot, picture }) => {
  await app.start(
    { name: 'Pantry', prefix: 'P', upiId: 'pantry@examplebank' },
    { name: 'Lunch', price: '100' },
  );
  await app.openTab('Settings');
  await app.tap('Customers', 'Add customer');
  await app.type({ 'Customer name': 'Accounts department', 'Opening balance': '500' });
  await shot('customer-1-form');
  await app.tap('Save');
  await app.sees('Receive payment');
  await app.tap('Back', 'Back');
  await app.openTab('Bills');
  for (const number of ['P-0001', 'P-0002']) {
    await app.tap('New bill', 'Add Lunch', 'Customer', 'Use Accounts department', 'Save');
    await app.sees(number);
    await app.tap('Back');
  }
  await app.tap(/^To collect/, /^Accounts.*due$/, 'Statement');
  await shot('customer-2-unmarked');
  await app.tap('All are Pay later');
  await app.sees('Send as text');
  await app.tap('Close', 'Receive payment');
  await app.type({ Amount: '695' });
  await shot('customer-3-receive');
  await app.tap('Cheque');
  await shot('customer-3-received');
  await app.tap(/^Payment, Cheque/);
  await app.type({ Note: 'No. 004512' });
  await shot('entry-1-sheet');
  await app.tap('Send receipt');
  await app.sees('Received from');
  await shot('entry-2-receipt');
  await picture('pdf-receipt', (await pdfPagePngs(await app.pdf(['Share as PDF'])))[0]);
  await app.tap(
    'Close',
    /^Payment, Cheque/,
    'It never happened',
    'Dismiss',
    /^Payment, Cheque/,
    'Earlier versions',
  );
  await shot('entry-3-voided');
  await app.tap('Bring it back', /^Bill P-0002/);
  await shot('entry-4-tab');
  for (const paper of ['A4', '58 mm']) {
    await app.tap('More', 'Print');
    await app.choose(paper);
    await picture(`print-tab-${paper.replace(' ', '')}`, (await pdfPagePngs(await app.printed('Print')))[0]);
  }
  await app.tap('Back', 'More');
  await shot('customer-4-more');
  await app.tap('Merge into another customer');
  await shot('customer-5-merge');
});
