import { splitCredit } from '@/domain/sales/credit-note';
import { openLedger } from '@test/support/ledger';
import { saveCreditNote } from './credit-notes';

test('a forgotten return takes its own day with its refund, but never one before its bill', async () => {
  const shop = await openLedger();
  const bill = await shop.sell(100, { cash: 100 });
  shop.nextDay('2027-01-09');
  const returnOn = (date) => {
    const given = { id: shop.newId(), credits: [{ qtyMilli: 1000, paise: 0 }], notes: '', date };
    return shop.write((tx) => saveCreditNote(tx, bill.id, given, shop, 'cash'));
  };
  await expect(returnOn('2027-01-05')).rejects.toMatchObject({ code: 'dateBeforeBill', field: 'date' });
  await returnOn('2027-01-07');
  expect([await shop.moneyOn('2027-01-07'), await shop.moneyOn('2027-01-09')]).toEqual([{ cash: -100 }, {}]);
});

test.each([30, 45, 80])('a credit of ₹%d goes where the return screen says', async (rupees) => {
  const shop = await openLedger();
  const sold = await shop.sell(100, { cash: 50 }, { customerName: 'Asha' });
  await shop.settle(sold.customerId, 10);
  const before = await shop.get(sold.id);
  await shop.creditNote(sold.id, [{ paise: rupees * 100 }], 'upi');
  const after = await shop.get(sold.id);
  expect(splitCredit(rupees * 100, before)).toEqual({
    offDue: before.owed - after.owed,
    offSettled: before.settled - after.settled,
    overpaid: 0 - ((await shop.moneyOn()).upi ?? 0) * 100,
  });
});
