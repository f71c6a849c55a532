import { markBill } from '@/data/money/bill-payments';
import { takingsIn } from '@/data/money/takings';
import { getCustomer } from '@/data/parties/customers';
import { salesOn } from '@/data/reports/reports';
import { draftOf, duplicateOf } from '@/domain/sales/draft';
import { aLine } from '@test/support/bills';
import { TestShop } from '@test/support/shop';
import { cancelCreditNote } from './credit-notes';
import { draftBillFor, resumeDerivedDraft } from './derived-drafts';
import { keepDraft, listDrafts } from './drafts';
import { billEstimate, cancelBill, correctBill, reviseBill } from './save-bill';

const TODAY = { from: '2027-01-06', to: '2027-01-06' };
const ONE = [{ qtyMilli: 1000 }];
const fourAtHundred = {
  gstInclusive: true,
  customerName: 'Office',
  lines: [aLine({ qtyMilli: 4000, ratePaise: 10_000 })],
};

test('a credit clears the due first, and only the rest is refunded', async () => {
  const shop = await TestShop.open();
  const { id, customerId } = await shop.bill(fourAtHundred);
  await shop.pay(id, { cash: 25_000 });
  const balance = async () => (await shop.read((db) => getCustomer(db, customerId))).balance;

  expect(await shop.creditNote(id, ONE)).toMatchObject({
    number: 'TC-CN-0001',
    against: { number: 'TC-0001' },
  });
  expect(await balance()).toBe(5000);
  await expect(shop.creditNote(id, ONE)).rejects.toMatchObject({
    code: 'refundUndecided',
    overpayment: { paise: 5000 },
  });
  expect((await shop.creditNote(id, ONE, 'cash')).number).toBe('TC-CN-0002');
  expect(await balance()).toBe(0);
  expect(await shop.read((db) => takingsIn(db, shop.businessId, TODAY))).toMatchObject({
    cash: 20_000,
    upi: 0,
  });
  expect(await shop.read((db) => salesOn(db, shop.businessId, TODAY.to))).toEqual({
    count: 1,
    total: 20_000,
  });
});

test('a live note locks its bill, and only the latest note can be cancelled', async () => {
  const shop = await TestShop.open();
  const bill = await shop.bill(fourAtHundred);
  await shop.write((tx) => markBill(tx, bill.id, 'later', shop));
  const [first, second] = [await shop.creditNote(bill.id, ONE), await shop.creditNote(bill.id, ONE)];

  await expect(shop.write((tx) => cancelBill(tx, bill.id, shop))).rejects.toThrow('billHasCreditNote');
  await expect(shop.write((tx) => reviseBill(tx, draftOf(bill), shop))).rejects.toThrow('billHasCreditNote');
  await expect(
    shop.write((tx) => cancelCreditNote(tx, first.id, { refundWentBack: true }, shop.now)),
  ).rejects.toThrow('notLatestNote');
  for (const note of [second, first])
    await shop.write((tx) => cancelCreditNote(tx, note.id, { refundWentBack: true }, shop.now));
  expect(await shop.get(bill.id)).toMatchObject({ credited: 0, owed: 40_000 });
});

test('a note keeps its bill’s seller, and follows its corrected codes', async () => {
  const shop = await TestShop.open();
  const bill = await shop.bill({ lines: [aLine(), aLine({ name: 'Cable' })] });
  await shop.changeBusiness({ name: 'Renamed' });
  const note = await shop.creditNote(bill.id, [{}, { qtyMilli: 1000 }]);
  await shop.write((tx) =>
    correctBill(tx, bill.id, { customerGstin: '', codes: [{ hsn: '0902' }, { hsn: '8544' }] }, shop.now),
  );
  expect(await shop.get(note.id)).toMatchObject({
    seller: { name: 'Tea Corner' },
    lines: [{ name: 'Cable', hsn: '8544' }],
  });
});

test('an estimate counts in no total, and becomes one bill', async () => {
  const shop = await TestShop.open();
  const sales = () => shop.read((db) => salesOn(db, shop.businessId, TODAY.to));
  const estimate = await shop.bill({ ...fourAtHundred, kind: 'estimate' });
  expect(estimate).toMatchObject({ number: 'TC-ES-0001', owed: 0 });
  expect(await sales()).toEqual({ count: 0, total: 0 });

  const id = await shop.write((tx) => billEstimate(tx, estimate.id, shop));
  expect(await shop.write((tx) => billEstimate(tx, estimate.id, shop))).toBe(id);
  expect(await shop.get(id)).toMatchObject({
    number: 'TC-0001',
    customerId: estimate.customerId,
    owed: 40_000,
  });
  expect(await sales()).toEqual({ count: 1, total: 40_000 });
  await expect(shop.write((tx) => reviseBill(tx, draftOf(estimate), shop))).rejects.toThrow('alreadyBilled');
});

test('the draft of an estimate’s bill is taken up again, and follows an edit of the estimate', async () => {
  const shop = await TestShop.open();
  const estimate = await shop.bill({ kind: 'estimate' });
  const resume = () => shop.write((tx) => resumeDerivedDraft(tx, estimate));
  expect(await resume()).toBeNull();
  const draft = await shop.read((db) => draftBillFor(db, estimate, 'begun'));
  await shop.write((tx) => keepDraft(tx, shop.businessId, draft, { parked: true, now: shop.now }));
  expect(await resume()).toBe('begun');

  shop.now += 60_000;
  await shop.write((tx) => reviseBill(tx, { ...draftOf(estimate), notes: 'Fitting is free' }, shop));
  expect(await resume()).toBe('begun');
  const [kept] = await shop.read((db) => listDrafts(db, shop.businessId));
  expect(kept.draft.notes).toBe('Fitting is free');
});

test('an estimate stays billed when its bill is replaced, and is free again when that is cancelled', async () => {
  const shop = await TestShop.open();
  const estimate = await shop.bill({ kind: 'estimate' });
  const make = () => shop.write((tx) => billEstimate(tx, estimate.id, shop));
  const first = await shop.get(await make());
  const replacement = await shop.bill({ ...duplicateOf(first, shop.newId()), parentId: first.id });
  expect(await make()).toBe(replacement.id);

  await shop.write((tx) => cancelBill(tx, replacement.id, shop));
  expect((await shop.get(await make())).number).toBe('TC-0003');
});
