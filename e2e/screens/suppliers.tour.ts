import { openLowShop } from '../support/low-shop';
import { test } from './tour';

test('a kirana orders what is low, and pays its supplier', async ({ app, page, shot }) => {
  await openLowShop(page);
  await app.tap(/^Running low/);
  await shot('suppliers-1-running-low');
  await app.tap('Quantity of Sugar: 1 bag');
  await shot('suppliers-2-quantity');
  await app.tap('Done');
  await app.whatsAppLink('Order 2 items on WhatsApp');
  await app.sees('Ordered from Sugar mill');
  await shot('suppliers-3-ordered');
  await app.tap('Choose supplier');
  await shot('suppliers-4-choose');
  await app.tap('Use Gupta Agencies', 'More: Ordered from Sugar mill', 'Drop the order');
  await shot('suppliers-5-drop');
  await app.tap('Keep the order', 'Back', /^To pay/);
  await shot('suppliers-6-to-pay');
  await app.tap(/^Sugar mill/);
  await shot('suppliers-7-page');
  await app.tap('Pay supplier');
  await app.type({ Amount: '500' });
  await shot('suppliers-8-pay');
  await app.tap('UPI', 'Send payment details');
  await shot('suppliers-9-payment-details');
  await app.tap('Close', 'Statement');
  await shot('suppliers-10-statement');
});
