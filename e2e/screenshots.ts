import { writeFile } from 'node:fs/promises';
import { App, GST_SHOP } from './support/app';
import { chooseBackup, clearAppData, exportBackup } from './support/backups';
import { BISCUIT } from './support/label-picture';
import { pdfPagePngs } from './support/pdf';
import { logoPicture, qrPicture, signaturePicture } from './support/qr-picture';
import { openNewProduct, scan, showToCamera } from './support/scan';
import { test } from './support/test';

const shooter = (page) => async (name: string) => {
  await page.waitForTimeout(300);
  await page.screenshot({ path: `screenshots/${name}.png` });
};

test('getting paid', async ({ page }) => {
  const app = new App(page);
  const shot = shooter(page);
  await app.start({ ...GST_SHOP, inclusive: true, upiId: 'teacorner@examplebank' });
  await app.addProducts(
    { name: 'Masala Tea', price: '15', gst: '5%' },
    { name: 'Lunch for ten', price: '1260', gst: '5%' },
  );
  await app.tap('New bill', 'Add Lunch for ten', 'Customer');
  await app.type({ 'Customer name': 'Second floor office', 'Customer phone': '9876543210' });
  await app.tap('Done', 'Save', 'Part payment and change', 'Part or split payment');
  await app.type({ 'Paid in cash': '500' });
  await shot('paid-1-part');
  await app.tap('Record payment');
  await shot('paid-2-due');
  await app.tap('Back');
  await app.openTab('Settings');
  await app.toggle('Counter mode');
  await app.openTab('Bills');
  await app.tap('New bill', 'Add Masala Tea', 'Add Masala Tea');
  await shot('paid-3-counter');
  await app.tap('Change calculator');
  await app.choose('₹100');
  await shot('paid-4-change');
  await app.tap('Paid in cash');
  await app.sees('TC-0002');
  await app.tap('Back');
  await shot('paid-5-bills');
  await app.tap(/^To collect/);
  await shot('paid-6-to-collect');
  await app.tap(/^Second floor office\s*since/);
  await shot('paid-7-customer');
  await app.tap('Statement');
  await shot('paid-8-statement');
  await writeFile('screenshots/pdf-statement.png', (await pdfPagePngs(await app.pdf(['Share as PDF'])))[0]);
});

test('on the bill', async ({ page }) => {
  const app = new App(page);
  const shot = shooter(page);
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
  await app.tap('₹1 arrived', 'Logo, numbering and more');
  await shot('bill-3-amount');
  await app.pickPicture('Add logo', logoPicture());
  await app.button('Remove logo').waitFor();
  await app.pickPicture('Add signature', signaturePicture());
  await app.button('Remove signature').waitFor();
  await app.field('Footer note').fill('Thank you. Visit again.');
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
  await app.tap('Done', 'Save', 'Part payment and change', 'Part or split payment');
  await app.type({ 'Paid in cash': '500' });
  await app.tap('Record payment');
  await shot('bill-5-preview');
  await writeFile('screenshots/bill-image.png', (await app.sharedImage()).png);
  for (const paper of ['A4', 'A5', '80 mm', '58 mm']) {
    await app.tap('More', 'Print');
    await app.choose(paper);
    if (paper === 'A4') await shot('bill-6-print');
    const [png] = await pdfPagePngs(await app.pdf(['Print']));
    await writeFile(`screenshots/print-${paper.replace(' ', '')}.png`, png);
  }
});

test('scanning a label', async ({ page }) => {
  const app = new App(page);
  const shot = shooter(page);
  await openNewProduct(app);
  await scan(app, { lines: [['', 200]] });
  await shot('label-1-no-text');
  await app.tap('Close');
  await showToCamera(app, { ...BISCUIT, tilt: -6 });
  await app.tap('Scan label');
  await app.sees('Take photo');
  await shot('label-2-camera');
  await app.tap('Take photo');
  await shot('label-3-reading');
  await app.sees('Take again');
  await shot('label-4-chips');
  await app.tap('Butter Biscuit');
  await shot('label-5-price');
  await page.context().clearPermissions();
  await app.tap('Scan label');
  await app.sees(/^The camera is turned off/);
  await shot('label-6-denied');
});

test('a first day', async ({ page }) => {
  const app = new App(page);
  const shot = shooter(page);
  await page.goto('/');
  await app.sees('Create your business');
  await shot('01-first-run');
  await app.tap('Create your business');
  await app.fillBusiness({ ...GST_SHOP, upiId: 'teacorner@examplebank' });
  await app.field('Business name').focus();
  await shot('02-company');
  await app.pickQr(qrPicture(600, 600));
  await app.tap('Save');
  await shot('03-bills-empty');
  await app.addProducts(
    ...Object.entries({
      'Masala Tea': '15',
      Samosa: '20',
      'Bun Maska': '35',
      Coffee: '25',
      'Vada Pav': '20',
      'Water 1 L': '20',
      'Butter Biscuit family pack': '45',
    }).map(([name, price]) => ({ name, price, gst: '5%' })),
  );
  await app.openTab('Products');
  await shot('04-products');
  await app.tap(/^Samosa/);
  await shot('05-product');
  await app.tap('Back');
  await app.openTab('Bills');
  await app.tap('New bill', 'Add Masala Tea', 'Add Masala Tea', 'Add Samosa', 'Add Bun Maska');
  await shot('06-editor');
  await app.tap('New item');
  await shot('07-new-item');
  await app.tap('Close', 'Add item');
  await shot('08-search');
  await app.tap('Done', 'GST, notes');
  await shot('09-details');
  await app.tap('Close', 'Customer');
  await shot('10-customer');
  await app.tap('Close', 'Save');
  await shot('11-preview');
  await writeFile('screenshots/pdf.png', (await pdfPagePngs(await app.pdf()))[0]);
  await app.tap('More');
  await shot('12-more');
  await app.tap('Close', 'Next bill', 'Add Coffee', 'Back');
  await shot('13-leave');
  await app.tap('Save draft');
  await shot('14-bills');
  await app.openTab('Settings');
  await shot('15-settings');
  await app.openTab('Bills');
  await app.tap('Tea Corner');
  await shot('16-switcher');
  await app.tap('Close', /Draft/);
  await shot('17-draft');
  await app.tap('Edit');
  await app.addNewItem({ name: 'अदरक वाली स्पेशल मसाला चाय, बड़ा कुल्हड़', price: '1,12,480', gst: '18%' });
  await shot('18-long-names');
  await app.tap(/^Coffee/);
  await shot('19-line');
  await app.tap('Close', 'Discount');
  await shot('20-discount');
  await app.tap('Close');
  await page.setViewportSize({ width: 1200, height: 720 });
  await shot('wide');
});

test('a backup', async ({ page }) => {
  const app = new App(page);
  const shot = async (name: string) => {
    await page.waitForTimeout(300);
    await page.screenshot({ path: `screenshots/backup-${name}.png` });
  };
  const billTea = async () => {
    await app.openTab('Bills');
    await app.bill('Masala Tea');
    await app.tap('Back');
    await app.openTab('Settings');
  };
  await app.start();
  await app.addProducts({ name: 'Masala Tea', price: '15', gst: '5%' });
  await billTea();
  const zip = await exportBackup(app);
  await billTea();
  await chooseBackup(app, zip.subarray(0, 900));
  await shot('1-damaged');
  await app.tap('Close');
  await chooseBackup(app, zip);
  await app.sees('Replace all data');
  await shot('2-confirm');
  await app.tap('Replace all data');
  await app.sees('Backup restored');
  await shot('3-restored');
  await billTea();
  await app.tap('Undo import');
  await shot('4-undo');
  await clearAppData(app);
  await app.sees('Import backup');
  await shot('5-first-run');
  await chooseBackup(app, zip);
  await app.sees('Replace all data');
  await shot('6-new-phone');
  await app.tap('Close');
  // A slow disk, so that the sheet stays for its picture.
  await page.evaluate(() => {
    const read = Blob.prototype.arrayBuffer;
    Blob.prototype.arrayBuffer = async function () {
      await new Promise((resolve) => setTimeout(resolve, 200));
      return read.call(this);
    };
  });
  await chooseBackup(app, zip);
  await app.sees(/^[3-9]\d% done/);
  await shot('7-progress');
  await app.tap('Cancel');
});

test('in Hindi', async ({ page }) => {
  const app = new App(page);
  const shot = shooter(page);
  await page.goto('/');
  await app.choose('हिन्दी');
  await shot('hindi-01-first-run');
  await app.tap('अपनी दुकान बनाएँ');
  await app.type({
    'दुकान का नाम': 'शर्मा किराना',
    GSTIN: GST_SHOP.gstin,
    पता: 'स्टेशन रोड, पुणे',
    'UPI ID': 'sharma@examplebank',
  });
  await app.choose('दाम में GST शामिल है');
  await shot('hindi-02-company');
  await app.tap('सेव करें', 'नया बिल', 'नया सामान');
  await app.type({ नाम: 'तूर दाल', दाम: '130' });
  await app.choose('5%');
  await app.toggle('सामान की लिस्ट में रखें');
  await shot('hindi-03-new-item');
  await app.tap('बिल में जोड़ें', 'ग्राहक');
  await app.type({ 'ग्राहक का नाम': 'दूसरी मंज़िल का दफ़्तर' });
  await app.tap('हो गया');
  await shot('hindi-04-editor');
  await app.tap('सेव करें');
  await shot('hindi-05-preview');
  await writeFile('screenshots/pdf-hindi.png', (await pdfPagePngs(await app.pdf(['और', 'PDF भेजें'])))[0]);
  await app.tap('उधार');
  await app.sees('₹130 बाकी');
  await app.tap('और');
  await shot('hindi-06-more');
  await app.tap('सामान वापसी');
  await shot('hindi-07-return');
  await app.tap('वापस', 'वापस');
  await shot('hindi-08-bills');
  await app.tap(/^लेना बाकी/, /^दूसरी.*से/);
  await shot('hindi-09-customer');
  await app.tap('वापस', 'वापस', /^आज, /);
  await shot('hindi-10-reports');
  await app.tap('वापस');
  await app.openTab('सेटिंग');
  await app.toggle('काउंटर मोड');
  await shot('hindi-11-settings');
  await app.openTab('बिल');
  await app.tap('नया बिल', 'तूर दाल जोड़ें');
  await shot('hindi-12-counter');
});
