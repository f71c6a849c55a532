import { App } from '../support/app';
import { openLowShop } from '../support/low-shop';
import { expect, test } from '../support/test';

test('what is low is ordered on WhatsApp, comes as a purchase, and is paid for', async ({ page }) => {
  const app = new App(page);
  await openLowShop(page);
  await app.tap(/^Running low/);
  await app.sees('8 kg left · about 1 day', 'None left', '12 left · not sold lately');
  await app.tap('Quantity of Sugar: 1 bag');
  await app.type({ Quantity: '0' });
  await app.tap('Done');
  await expect(app.field('Quantity')).toHaveAttribute('aria-invalid', 'true');
  await app.type({ Quantity: '2' });
  await app.tap('Done');

  const link = await app.whatsAppLink('Order 2 items on WhatsApp');
  expect(link.pathname).toBe('/919876500001');
  expect(link.searchParams.get('text')).toContain('Asha Kirana:\n\n1. Sugar: 2 bag\n2. Toor Dal: 10 kg\n');
  await app.sees('Ordered from Sugar mill');
  await page.reload();
  await app.sees('Ordered from Sugar mill');
  await expect(page.getByRole('checkbox', { name: /^Sugar/ })).toHaveCount(0);

  await app.tap('Goods came', 'Save', 'Pay later');
  await app.sees('₹5,400 due');
  await app.tap('Payment');
  await expect(app.button('Change calculator')).toHaveCount(0);
  await app.tap('Open supplier');
  await app.sees(/^You owe/, '₹8,800');
  await expect(app.button('Remind on WhatsApp')).toHaveCount(0);
  await app.tap('Pay supplier');
  await app.type({ Amount: '9000' });
  await app.sees('₹200 will stay with them as your advance.');
  await app.tap('UPI', 'More', 'Take the advance back', 'Cash');
  await app.sees('Nothing to pay');

  await page.goto('/running-low');
  await app.sees('Gupta Agencies');
  await expect(app.text(/Sugar/)).toHaveCount(0);
});

test('a statement from a customer’s own page counts in Send to all', async ({ page }) => {
  const app = new App(page);
  await app.start({ name: 'Pantry' }, { name: 'Chai', price: '10' });
  await app.bill('Chai');
  await app.tap('Pay later');
  await app.type({ 'Customer name': 'Asha' });
  await app.tap('Done', 'Payment', 'Open customer', 'Statement');
  await app.whatsAppLink('Send as text');
  await app.tap('Close');
  await page.goto('/sending?what=accounts');
  await app.sees('Asha');
  await expect(app.button('Send to Asha')).toHaveCount(0);
});
