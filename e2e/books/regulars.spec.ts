import type { Page } from '@playwright/test';
import { startRepeat } from '@/data/regulars/repeats';
import { aLine } from '@test/support/bills';
import { noonOn, type TestShop } from '@test/support/shop';
import { App, GST_SHOP } from '../support/app';
import { expectAccessible } from '../support/axe';
import { installDatabase } from '../support/database-file';
import { seededDatabase, type Business } from '../support/seed';
import { expect, test } from '../support/test';

const people = (count: number) =>
  Array.from({ length: count }, (_, index) => ({
    customerName: `${['Asha', 'Bala', 'Chitra', 'Dev', 'Esha', 'Farid'][Math.floor(index / 5)]} ${['Bose', 'Das', 'Iyer', 'Khan', 'Rao'][index % 5]}`,
    customerPhone: String(9876500001 + index),
  }));

/** Opens the app on that day, and counts every tap from then on. */
async function open(page: Page, business: Business, day: string, trade: (shop: TestShop) => Promise<void>) {
  const counter = { taps: 0 };
  await page.exposeFunction('countTap', () => counter.taps++);
  await page.addInitScript(`addEventListener('pointerdown', () => countTap(), true)`);
  await page.clock.setSystemTime(noonOn(day));
  await installDatabase(page, await seededDatabase(business, [], noonOn('2026-12-01'), trade));
  await page.goto('/');
  return { app: new App(page), counter };
}

test('a pantry sends 25 statements at one tap each, across a restart', async ({ page }) => {
  test.slow();
  const regulars = people(25);
  const { app, counter } = await open(page, { name: 'Pantry', prefix: 'P' }, '2027-01-01', async (shop) => {
    const chai = aLine({ name: 'Chai', ratePaise: 1000, qtyMilli: 2000 });
    for (const [index, regular] of regulars.entries()) {
      for (let day = 0; day < (index === 0 ? 21 : 2); day++) {
        const bill = await shop.bill({ ...regular, lines: [chai] });
        if (day > 0 || index > 1) await shop.pay(bill.id, {});
      }
    }
  });
  await app.tap(/^To collect/, 'Send to all');
  await app.sees('1 of 25', '2 bills, ₹40 in all, are not marked paid or Pay later.');
  await expectAccessible(page);
  await app.tap('All are Pay later', 'Yes, Pay later');
  await app.sees('₹420 due');

  for (const [index, { customerName, customerPhone }] of regulars.entries()) {
    if (index === 3) await page.reload();
    await app.sees(`${index + 1} of 25`);
    const link = await app.whatsAppLink(`Send to ${customerName}`);
    expect(link.pathname).toBe(`/91${customerPhone}`);
    expect(link.searchParams.get('text')).toContain(index === 0 ? 'Chai 42 × ₹10' : 'Chai 4 × ₹10');
  }
  await app.sees('25 of 25 opened');
  expect(counter.taps).toBe(29);

  await app.choose('Reminders');
  await app.tap('Skip');
  expect((await app.whatsAppLink('Send to Asha Das')).searchParams.get('text')).toContain('₹40 is due');
  await expect(app.button(/^Asha Bose.*Skipped/)).toBeVisible();

  await page.goto('/customers');
  await app.tap(/^Asha Bose/, 'Put the usual on their tab, ₹20');
  await app.sees('P-0070 is on Asha Bose’s tab.', '₹440');
  await expect(app.button('Call')).toBeVisible();
  await app.tap('New bill');
  await app.addNewItem({ name: 'Samosa', price: '15' });
  await app.tap('Save', 'Pay later');
  await app.tap('Back');
  await app.sees('Asha Bose', '₹455');
});

test('a teacher bills 30 pupils in four taps, and catches up on a missed month', async ({ page }) => {
  test.slow();
  const { app, counter } = await open(page, GST_SHOP, '2026-12-02', async (shop) => {
    const fee = aLine({ name: 'Tuition, Dec 2026', ratePaise: 150_000, gstBp: 0 });
    for (const [index, pupil] of people(30).entries()) {
      const bill = await shop.bill({ ...pupil, lines: [fee] });
      await shop.pay(bill.id, { cash: 150_000 });
      if (index < 29) await shop.write((tx) => startRepeat(tx, bill.id, shop));
    }
  });
  await app.tap(/Farid Rao/, 'More', 'Repeat monthly');
  await app.sees(/^Repeats monthly. The next is for Jan 2027/);

  await page.clock.setSystemTime(noonOn('2027-01-01'));
  await page.goto('/');
  counter.taps = 0;
  await app.tap('30 bills ready');
  await page.getByRole('checkbox', { name: /^Asha Das/ }).click();
  await expectAccessible(page);
  await app.tap('Make 29 bills, ₹43,500', 'Skip, no bill for that month');
  await app.sees('1 of 29');
  expect(counter.taps).toBe(4);
  expect((await app.whatsAppLink('Send to Asha Bose')).searchParams.get('text')).toMatch(
    /TC-0031[^]*Tuition, Jan 2027/,
  );
  await app.tap('Back');
  await app.sees('28 monthly bills to send', '₹43,500');
  await expect(app.button(/ready$/)).toHaveCount(0);

  await page.clock.setSystemTime(noonOn('2027-03-01'));
  await page.goto('/');
  await app.tap('60 bills ready');
  await app.button('Change Asha Bose').last().click();
  await app.type({ Price: '1800' });
  await app.toggle('Every month from Mar 2027');
  await app.tap('Done');
  await app.button('Change Asha Iyer').first().click();
  await app.type({ Quantity: '0.5' });
  await app.tap('Done');
  await app.button('Change Asha Das').last().click();
  await app.tap('Stop repeating', 'Bill ₹1,500 for Feb 2027, then stop', 'Today, 1 Mar');
  await app.tap('Make 58 bills, ₹86,550', 'The 1st of each bill’s month');
  await expect(page.getByRole('heading', { name: /Feb 2027/ })).toHaveCount(1);
  await app.tap('Go on');
  await app.sees('1 of 87');
  await app.tap('Do not send these 87', 'Done');
  await app.sees('₹1,31,550');
  await expect(app.button(/ready$|to send$/)).toHaveCount(0);
});
