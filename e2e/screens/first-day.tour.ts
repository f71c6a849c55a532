import { GST_SHOP } from '../support/app';
import { pdfPagePngs } from '../support/pdf';
import { qrPicture } from '../support/qr-picture';
import { test } from './tour';

test('a first day', async ({ app, page, shot, picture }) => {
  await page.goto('/');
  await app.sees('Create your business');
  await shot('01-first-run');
  await app.tap('Create your business');
  await app.fillBusiness({ ...GST_SHOP, upiId: 'teacorner@examplebank' });
  await app.field('Business name').focus();
  await shot('02-business');
  await app.pickQr(qrPicture(600, 600));
  await app.tap('Save');
  await app.sees(/^No bills yet/);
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
  await app.tap('Done', 'Date and more');
  await shot('09-details');
  await app.tap('Close', 'Customer');
  await shot('10-customer');
  await app.tap('Close', 'Save');
  await app.sees('Scan to pay');
  await shot('11-preview');
  await picture('pdf', (await pdfPagePngs(await app.pdf()))[0]);
  await app.tap('More');
  await shot('12-more');
  await app.tap('Close', 'Next bill', 'Add Coffee', 'Back');
  await shot('13-leave');
  await app.tap('Save draft');
  await app.sees('Drafts', /^TC-0001/);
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
});
