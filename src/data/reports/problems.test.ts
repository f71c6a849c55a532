import { cancelCreditNote } from '@/data/sales/credit-notes';
import { beginDuplicate } from '@/data/sales/derived-drafts';
import { findDraft } from '@/data/sales/drafts';
import { correctBill, saveBill } from '@/data/sales/save-bill';
import { monthsFrom } from '@/domain/base/periods';
import { aLine } from '@test/support/bills';
import { TestShop } from '@test/support/shop';
import { listFilings } from './filers';
import { listProblems } from './problems';

const GSTIN = '27AAAAA0000A1Z2';
const TO_A_TRADER = { customerName: 'Sharma', customerAddress: 'Pune', customerGstin: '27ABCDE1234F1Z0' };

function problemsIn(shop, month = 1) {
  return shop.read(async (db) => {
    const periods = await listFilings(db, shop.businessId, monthsFrom(2027, month));
    const filings = periods.flatMap(({ period, gstins }) => gstins.map((gstin) => ({ gstin, period })));
    return listProblems(db, shop.businessId, filings);
  });
}

async function cancelAndDuplicate(shop, billId, changes = {}) {
  const bill = await shop.get(billId);
  const id = await shop.write((tx) => beginDuplicate(tx, bill, { replacing: true }, shop));
  const { draft } = await shop.read((db) => findDraft(db, id));
  await shop.write((tx) => saveBill(tx, bill.businessId, { ...draft, ...changes }, shop));
}

test('bills made under another state’s mistyped GSTIN are each listed, until they are made again', async () => {
  const shop = await TestShop.open({ gstin: '24AAAAA0000A1Z2', stateCode: '24' });
  const bill = await shop.bill();
  const note = await shop.creditNote(bill.id, [{ paise: 100 }]);
  await shop.changeBusiness({ gstin: GSTIN, stateCode: '27' });
  expect(await problemsIn(shop)).toMatchObject({
    ownGstin: null,
    documents: [
      { id: bill.id, remake: 'wrongSeller', credited: note.grandTotal },
      { id: note.id, remake: 'wrongSeller' },
    ],
  });
  await shop.write((tx) => cancelCreditNote(tx, note.id, { refundWentBack: false }, shop.now));
  await cancelAndDuplicate(shop, bill.id);
  expect(await problemsIn(shop)).toMatchObject({ none: true });
});

test('repeated numbers are gone once each listed bill is made again', async () => {
  const shop = await TestShop.open();
  const sale = { ...TO_A_TRADER, lines: [aLine({ hsn: '0902' })] };
  const first = shop.businessId;
  const second = await shop.addBusiness({ gstin: '27AAAAA0000A1Z5' });
  for (shop.businessId of [first, first, second, second, second]) await shop.bill(sale);
  await shop.changeBusiness({ gstin: GSTIN, billPrefix: 'B' });
  const { documents } = await problemsIn(shop);
  expect(documents.map(({ number }) => number)).toEqual(['TC-0001', 'TC-0002']);
  for (const { id } of documents) await cancelAndDuplicate(shop, id);
  expect(await problemsIn(shop)).toMatchObject({ none: true });
});

test('a credit note leads to its bill of an earlier month', async () => {
  const shop = await TestShop.open();
  const bill = await shop.bill({ ...TO_A_TRADER, lines: [aLine({ hsn: '' })] });
  shop.now += 30 * 86_400_000;
  await shop.creditNote(bill.id, [{ paise: 100 }]);
  expect((await problemsIn(shop, 2)).documents).toMatchObject([
    { number: 'TC-CN-0001', billId: bill.id, billNumber: 'TC-0001', lacksHsn: true },
  ]);
  await shop.write((tx) => correctBill(tx, bill.id, { ...TO_A_TRADER, codes: [{ hsn: '0902' }] }, shop.now));
  expect(await problemsIn(shop, 2)).toMatchObject({ none: true });
});

test('the seller’s own GSTIN on a buyer who has none is gone once the bill is made again', async () => {
  const shop = await TestShop.open();
  const bill = await shop.bill({ ...TO_A_TRADER, customerGstin: GSTIN, lines: [aLine({ hsn: '0902' })] });
  expect((await problemsIn(shop)).documents).toMatchObject([{ id: bill.id, ownAsBuyer: true }]);
  await cancelAndDuplicate(shop, bill.id, { customerGstin: '' });
  expect(await problemsIn(shop)).toMatchObject({ none: true });
});
