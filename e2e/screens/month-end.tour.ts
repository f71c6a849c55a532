import { GST_SHOP } from '../support/app';
import { test } from './tour';

test('a repair shop’s month', async ({ app, shot }) => {
  await app.start(
    { ...GST_SHOP, name: 'Station Mobile Care', prefix: 'SMC' },
    { name: 'Display assembly', price: '2400', gst: '18%', hsn: '8571' },
    { name: 'Repair labour', price: '250', gst: '18%' },
  );
  await app.tap('New bill', 'Make an estimate instead', 'Add Display assembly', 'Add Repair labour', 'Save');
  await app.sees('Make bill');
  await shot('month-1-estimate');
  await app.tap('Make bill', 'UPI', 'Next bill', 'Add Repair labour', 'Customer');
  await app.type({
    'Customer name': 'Example Traders',
    'Customer GSTIN': '29ABCDE1234F1ZW',
    'Customer address': 'Mysuru',
  });
  await app.tap('Done', 'Save');
  await shot('month-2-codes');
  await app.tap('Done');
  await app.sees('SMC-0002');
  await app.tap('Back', /SMC-0001/, 'More', 'Return items', 'Return one more Repair labour');
  await shot('month-3-return');
  await app.tap('Make credit note', 'Give back by UPI');
  await app.sees('Credit Note');
  await shot('month-4-credit-note');
  await app.tap('Back', 'Filter bills');
  await shot('month-5-filter');
  await app.tap('Close', /^Today, /);
  await app.choose('This month');
  await shot('month-6-reports');
  await app.button('Export for Tally').scrollIntoViewIfNeeded();
  await shot('month-6-tally');
  await app.tap(/^Sales/);
  await shot('month-7-drilldown');
  await app.tap('Back', 'Send to accountant');
  await shot('month-8-to-correct');
  await app.tap('Correct code 8571');
  await shot('month-9-code');
});
