import { App } from '../support/app';
import { expect, test } from '../support/test';
import { openTradedWeek } from '../support/traded-week';

test('profit is two taps from Bills, takes a missing cost, and opens what is behind it', async ({ page }) => {
  const app = new App(page);
  await openTradedWeek(app);
  await app.tap(/^Today, /, 'Profit');
  await app.sees('You made about', '₹300');

  await app.tap(/^₹120 of these sales had no cost price/, /^Soap/);
  await app.type({ 'Cost of 1 pcs': '0' });
  await app.tap('Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.type({ 'Cost of 1 pcs': '25' });
  await app.tap('Save');
  await app.sees('Everything sold in this period has a cost price.');
  await app.tap('Back');
  await app.sees('₹200');

  await app.choose('This month');
  await app.tap(/^You made about/, /^Sugar\s*13 kg sold · ₹572 less ₹510 cost/);
  await app.seesFigures({ Total: '₹572' });
  await app.tap(/GK-CN-0001/);
  await app.sees('Credit Note');
  await app.tap('Back', 'Back', 'Back', /^What those goods cost you\s*−₹4,270/);
  await app.seesFigures({ Total: '₹4,270' });
  await app.tap('Back', /^Extras on purchases/);
  await app.seesFigures({ Total: '₹60' });
  await app.tap('Back', /^You also lost ₹40/);
  await app.seesFigures({ 'Total at cost': '₹40' });
  await app.tap('Back', /^Dues settled for less/, /^Asha/);
  await expect(app.field('Amount')).toHaveValue('10');
  await app.tap('Close', 'Back', 'Back', 'Dues by age', /^Over 90 days old/);
  await app.seesFigures({ 'To collect': '₹2,310' });
  await app.tap(/^Hotel Sagar/);
  await expect(app.button('Receive payment')).toBeVisible();
});
