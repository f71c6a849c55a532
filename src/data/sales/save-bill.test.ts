import fc from 'fast-check';
import { getBusiness } from '@/data/business/businesses';
import { changeProduct } from '@/data/products/products';
import { salesOn } from '@/data/reports/reports';
import { billHtml } from '@/documents/html/bill-html';
import { billView } from '@/documents/views/bill-view';
import { draftOf, priceDraft } from '@/domain/sales/draft';
import { COMPOSITION, UNREGISTERED, aLine, anyBill, NO_PAYEE } from '@test/support/bills';
import { noonOn, TestShop } from '@test/support/shop';
import { listBills } from './bill-list';
import { listRevisions } from './bills';
import { keepDraft, listDrafts } from './drafts';
import { cancelBill, correctBill, reviseBill, saveBill } from './save-bill';

const refusedAs = (code) => expect.objectContaining({ code });
const numbersOf = async (shop) =>
  (await shop.read((db) => listBills(db, { businessId: shop.businessId }, null))).rows.map(
    (row) => row.number,
  );

describe('numbers', () => {
  test('fifty saves at once leave no gap and no repeat', async () => {
    const shop = await TestShop.open();
    const saved = await Promise.all(Array.from({ length: 50 }, () => shop.bill()));
    expect(saved.map((bill) => bill.seq).sort((a, b) => a - b)).toEqual(
      Array.from({ length: 50 }, (_, i) => i + 1),
    );
    expect(new Set(saved.map((bill) => bill.number)).size).toBe(50);
  });

  test('saving one draft twice makes one bill', async () => {
    const shop = await TestShop.open();
    const draft = await shop.draft();
    await Promise.all([shop.bill(draft), shop.bill(draft)]);
    await shop.bill();
    expect(await numbersOf(shop)).toEqual(['TC-0002', 'TC-0001']);
  });

  test('a failed save uses no number and keeps its draft', async () => {
    const shop = await TestShop.open();
    const draft = await shop.draft();
    await shop.write((tx) => keepDraft(tx, shop.businessId, draft, { parked: true, now: shop.now }));
    const failing = shop.write(async (tx) => {
      await saveBill(tx, shop.businessId, draft, shop);
      throw new Error('power cut');
    });
    await expect(failing).rejects.toThrow('power cut');
    expect(await shop.read((db) => listDrafts(db, shop.businessId))).toHaveLength(1);
    expect((await shop.bill(draft)).number).toBe('TC-0001');
    expect(await shop.read((db) => listDrafts(db, shop.businessId))).toEqual([]);
  });

  test('the database itself refuses a repeated number', async () => {
    const shop = await TestShop.open();
    await shop.bill();
    await shop.write((tx) => tx.driver.execute('delete from series'));
    await expect(shop.bill()).rejects.toMatchObject({ message: expect.stringContaining('UNIQUE') });
  });

  test('a number past sixteen characters is refused', async () => {
    const shop = await TestShop.open({ billPrefix: 'ABCDEF', nextNumber: 999_999_999 });
    expect((await shop.bill()).number).toBe('ABCDEF-999999999');
    await expect(shop.bill()).rejects.toEqual(refusedAs('numberTooLong'));
  });

  test('the date in India picks the series when numbers restart each April', async () => {
    const shop = await TestShop.open({ restartEachApril: true });
    shop.now = Date.parse('2027-03-31T18:15:00Z');
    expect(await shop.bill()).toMatchObject({ number: 'TC-26-0001', date: '2027-03-31' });
    shop.now = Date.parse('2027-03-31T18:45:00Z');
    expect(await shop.bill({ date: '2027-03-31' })).toMatchObject({ number: 'TC-26-0002' });
    expect(await shop.bill()).toMatchObject({ number: 'TC-27-0001', date: '2027-04-01' });
  });
});

describe('what is refused', () => {
  test.each([
    ['noLines', { lines: [] }],
    ['gstRateRequired', { lines: [aLine({ gstBp: null })] }],
    ['buyerDetailsRequired', { customerGstin: '27ABCDE1234F1Z0', customerName: 'Example Traders' }],
    ['buyerDetailsRequired', { lines: [aLine({ qtyMilli: 1000, ratePaise: 5_000_000 })] }],
    ['dateInFuture', { date: '2027-01-07' }],
    ['dateTooEarly', { date: '2025-03-31' }],
  ])('%s', async (code, draft) => {
    const shop = await TestShop.open();
    await shop.bill({ date: '2027-01-04' });
    await expect(shop.bill(draft)).rejects.toEqual(refusedAs(code));
    expect((await shop.bill({ date: '2027-01-04' })).number).toBe('TC-0002');
  });

  test('a bill made while the clock was wrong does not stop the next', async () => {
    const shop = await TestShop.open();
    shop.now = noonOn('2030-01-01');
    await shop.bill();
    shop.now = noonOn('2027-01-06');
    expect(await shop.bill()).toMatchObject({ number: 'TC-0002', date: '2027-01-06' });
  });
});

describe('a saved bill', () => {
  test('reads back exactly as it was priced', async () => {
    const shop = await TestShop.open();
    const business = await shop.read((db) => getBusiness(db, shop.businessId));
    await fc.assert(
      fc.asyncProperty(anyBill, async (any) => {
        const named = { customerName: 'Example Traders', customerAddress: 'Pune' };
        const lines = draftOf(any).lines.map((line) => ({ ...line, gstBp: line.gstBp ?? 0 }));
        const draft = { ...draftOf(any), ...named, kind: 'bill', lines, id: shop.newId(), date: null };
        const { status, number, customerId, ...priced } = priceDraft(draft, business, shop.now);
        expect(await shop.bill(draft)).toMatchObject({ ...priced, language: shop.language });
      }),
      { numRuns: 50 },
    );
  });

  test('is not changed by editing its business or its product', async () => {
    const shop = await TestShop.open();
    const productId = await shop.addProduct();
    const before = await shop.bill({ lines: [aLine({ productId })] });

    await shop.changeBusiness({
      ...UNREGISTERED,
      name: 'Chai Point',
      address: 'Delhi',
      footer: 'New',
      billPrefix: 'CP',
      roundToRupee: false,
    });
    await shop.addProduct({ name: 'Ginger Tea', ratePaise: 9900, gstBp: 1800, hsn: '0902' }, productId);
    await shop.write((tx) => changeProduct(tx, productId, { archived: true }, shop.now));

    const after = await shop.get(before.id);
    expect(after).toEqual(before);
    expect(billHtml(billView(after, NO_PAYEE))).toContain('Tea Corner');
    expect((await shop.bill()).seller).toMatchObject({ name: 'Chai Point', scheme: 'unregistered' });
  });

  test('keeps its number and date when edited, and its earlier version', async () => {
    const shop = await TestShop.open();
    const first = await shop.bill();
    shop.now = noonOn('2027-01-08');
    await shop.write((tx) =>
      reviseBill(tx, { ...draftOf(first), customerName: 'Office', lines: [aLine({ qtyMilli: 4000 })] }, shop),
    );
    expect(await shop.get(first.id)).toMatchObject({
      number: 'TC-0001',
      date: '2027-01-06',
      grandTotal: 6300,
      revision: 1,
    });
    expect(await shop.read((db) => listRevisions(db, first.id))).toEqual([
      { billId: first.id, revision: 0, replacedAt: shop.now, bill: first },
    ]);
    const found = await shop.read((db) =>
      listBills(db, { businessId: shop.businessId, query: 'office' }, null),
    );
    expect(found.rows).toHaveLength(1);
  });

  test('cannot be edited once there is a later one, or when cancelled', async () => {
    const shop = await TestShop.open();
    const [first, second] = [await shop.bill(), await shop.bill()];
    await shop.write((tx) => cancelBill(tx, second.id, shop));
    await expect(shop.write((tx) => reviseBill(tx, draftOf(first), shop))).rejects.toEqual(
      refusedAs('notLatestBill'),
    );
    await expect(shop.write((tx) => reviseBill(tx, draftOf(second), shop))).rejects.toEqual(
      refusedAs('billCancelled'),
    );
  });

  test('keeps its number when cancelled, and leaves the totals', async () => {
    const shop = await TestShop.open();
    const [first, second] = [await shop.bill(), await shop.bill()];
    await shop.write((tx) => cancelBill(tx, second.id, shop));
    expect(await numbersOf(shop)).toEqual(['TC-0002', 'TC-0001']);
    expect(await shop.read((db) => salesOn(db, shop.businessId, '2027-01-06'))).toEqual({
      count: 1,
      total: first.grandTotal,
    });
  });

  test('takes a corrected HSN or a GSTIN of the same state, and no amount moves', async () => {
    const shop = await TestShop.open();
    const bill = await shop.bill({
      customerName: 'Example Traders',
      customerAddress: 'Pune',
      customerGstin: '27ABCDE1234F1Z9',
    });
    await shop.bill();
    const correct = (customerGstin) =>
      shop.write((tx) => correctBill(tx, bill.id, { customerGstin, codes: [{ hsn: '0902' }] }, shop.now));
    await expect(correct('29ABCDE1234F1ZW')).rejects.toEqual(refusedAs('gstinOtherState'));
    await correct('27ABCDE1234F1Z0');
    expect(await shop.get(bill.id)).toEqual({
      ...bill,
      customerGstin: '27ABCDE1234F1Z0',
      revision: 1,
      lines: [{ ...bill.lines[0], hsn: '0902' }],
    });
  });
});

test.each([UNREGISTERED, COMPOSITION, { gstin: '29ABCDE1234F1ZW', stateCode: '29' }])(
  'once the seller’s GST details have changed, a bill cannot be edited into another kind (%o)',
  async (change) => {
    const shop = await TestShop.open();
    const bill = await shop.bill();
    await shop.changeBusiness(change);
    await expect(shop.write((tx) => reviseBill(tx, draftOf(bill), shop))).rejects.toThrow('sellerChanged');
  },
);

test.each(['TC-0001', 'tc0001', 'tc-1', 'TC 1', '0001'])('a search for %s finds TC-0001', async (query) => {
  const shop = await TestShop.open();
  await shop.bill();
  await shop.bill();
  const { rows } = await shop.read((db) => listBills(db, { businessId: shop.businessId, query }, null));
  expect(rows.map(({ number }) => number)).toEqual(['TC-0001']);
});
