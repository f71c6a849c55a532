import { openLedger } from '@test/support/ledger';
import { correctEntry, restoreEntry, voidEntries } from './correct-entry';
import { refundAdvance } from './receipts';

async function owing(rupees) {
  const shop = await openLedger();
  const asha = await shop.customer('Asha', rupees);
  const correct = (id, amount) =>
    shop.write((tx) => correctEntry(tx, id, { amount: amount * 100 }, shop.now));
  return { shop, asha, correct, voidIt: (id) => shop.write((tx) => voidEntries(tx, [id], shop.now)) };
}

test.each([
  [20, -120],
  [80, -180],
])('a settlement is corrected to ₹%i after the customer has paid ahead', async (rupees, balance) => {
  const { shop, asha, correct } = await owing(100);
  const settlement = await shop.settle(asha, 50);
  await shop.receive(asha, 200);
  await correct(settlement, rupees);
  expect(await shop.balanceOf(asha)).toBe(balance);
});

test('a settlement cannot be raised over what had been paid before it', async () => {
  const { shop, asha, correct } = await owing(100);
  await shop.receive(asha, 60);
  const settlement = await shop.settle(asha, 30);
  await expect(correct(settlement, 50)).rejects.toMatchObject({ code: 'paymentTooLarge' });
});

test('a settlement that is restored counts again, though money took its place meanwhile', async () => {
  const { shop, asha, voidIt } = await owing(100);
  const settlement = await shop.settle(asha, 30);
  await voidIt(settlement);
  await shop.receive(asha, 100);
  await shop.write((tx) => restoreEntry(tx, settlement, shop.now));
  expect(await shop.balanceOf(asha)).toBe(-30);
});

test('voiding a refund gives back all of it, and leaves a settlement in force', async () => {
  const { shop, asha, voidIt } = await owing(100);
  await shop.settle(asha, 30);
  await shop.receive(asha, 120);
  await voidIt(await shop.onAccount(refundAdvance, asha, 50, {}));
  expect(await shop.balanceOf(asha)).toBe(-50);
});

test('the rest that was let go shrinks as its payment grows, and does not pass to a later bill', async () => {
  const { shop, asha, correct } = await owing(1000);
  const payment = await shop.receive(asha, 900, { settleRest: true });
  await shop.sell(500, {}, { customerId: asha });
  for (const rupees of [950, 1000, 900]) {
    await correct(payment, rupees);
    expect([rupees, await shop.balanceOf(asha)]).toEqual([rupees, 500]);
  }
});
