import { GST_SHOP } from '../support/app';
import { pdfPagePngs } from '../support/pdf';
import { test } from './tour';

test('in Hindi', async ({ app, page, shot, picture }) => {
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
  await shot('hindi-02-business');
  await app.tap('सेव करें', 'नया बिल', 'नया सामान');
  await app.type({ नाम: 'तूर दाल', दाम: '130' });
  await app.choose('5%');
  await shot('hindi-03-new-item');
  await app.tap('बिल में जोड़ें', 'ग्राहक');
  await app.type({ 'ग्राहक का नाम': 'दूसरी मंज़िल का दफ़्तर' });
  await app.tap('हो गया');
  await shot('hindi-04-editor');
  await app.tap('सेव करें');
  await shot('hindi-05-preview');
  await picture('pdf-hindi', (await pdfPagePngs(await app.pdf(['और', 'PDF भेजें'])))[0]);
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
