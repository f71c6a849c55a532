// What businesses need on a bill: that each thing is stored, counted and carried to every copy.
import { getPayee } from '@/data/business/businesses';
import { listCustomers } from '@/data/parties/customer-list';
import { getCustomer } from '@/data/parties/customers';
import { listDatedDues } from '@/data/parties/due-dates';
import { listFilings } from '@/data/reports/filers';
import { readGstReturn } from '@/data/reports/filings';
import { openRegister } from '@/data/reports/register';
import { readReport } from '@/data/reports/reports';
import { billView } from '@/documents/views/bill-view';
import { chargeFor, draftOf } from '@/domain/sales/draft';
import { overdueOf } from '@/domain/sales/due-date';
import { gstr1Json } from '@/exchange/filing/gstr1-json';
import { gstr1CsvFiles } from '@/exchange/filing/offline-tool';
import { exported, newPhone, restore } from '@test/support/backups';
import { aLine } from '@test/support/bills';
import { TestShop } from '@test/support/shop';
import { listBills } from './bill-list';
import { getBill } from './bills';
import { beginDuplicate, draftBillFor, draftLike } from './derived-drafts';
import { findDraft } from './drafts';
import { billEstimate, cancelBill, correctBill, reviseBill } from './save-bill';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const BANK = { accountNumber: '001234567890', ifsc: 'EXMP0001234' };
const phone = aLine({
  name: 'Phone',
  hsn: '8517',
  gstBp: 1800,
  ratePaise: 1_000_000,
  discountPaise: 50_000,
  note: 'IMEI 356938035643809',
});
const ORDER = {
  customerName: 'Example Exports',
  customerGstin: '27ABCDE1234F1Z0',
  customerAddress: 'Mumbai',
  sez: true,
  poNumber: 'PO/114',
  creditDays: 30,
  shipTo: 'Gate 2\nSEEPZ',
  lines: [
    aLine({ hsn: '0902', ratePaise: 10_000 }),
    phone,
    chargeFor({ name: 'Delivery', ratePaise: 20_000 }),
  ],
};
/** ₹100 at 5%, and ₹9,500 with ₹200 of delivery at 18%, all as IGST. */
const BILLED = {
  ...ORDER,
  lines: [{}, { note: phone.note, discountPaise: 50_000 }, { isCharge: true, gstBp: 1800, hsn: '8517' }],
  cgst: 0,
  igst: 175_100,
  grandTotal: 1_155_100,
};

let shop: TestShop;
beforeEach(async () => void (shop = await TestShop.open({ ...BANK, terms: 'No returns' })));

const filed = () => shop.read((db) => readGstReturn(db, { gstin: '27AAAAA0000A1Z2', period: JANUARY }));
const viewOf = async (id: string) =>
  billView(await shop.get(id), await shop.read((db) => getPayee(db, shop.businessId)));
const found = async (filter) =>
  (await shop.read((db) => listBills(db, { businessId: shop.businessId, ...filter }, null))).rows.map(
    (row) => row.number,
  );

test('an order is the same after Make bill, Edit, Duplicate, Cancel and duplicate, and a backup', async () => {
  const challan = await shop.bill({ ...ORDER, kind: 'challan' });
  const made = await shop.get(await shop.write((tx) => billEstimate(tx, challan.id, shop)));
  await shop.write((tx) => reviseBill(tx, draftOf(made), shop));
  const edited = await shop.get(made.id);
  const duplicate = await shop.bill(await shop.read((db) => draftLike(db, edited, shop.newId())));
  const replacement = await shop.bill(await shop.read((db) => draftBillFor(db, edited, shop.newId())));
  const other = await newPhone();
  await restore(other, await exported(shop.database));
  const restored = await other.read((db) => getBill(db, replacement.id));
  for (const bill of [challan, made, edited, duplicate, replacement, restored])
    expect(bill).toMatchObject(BILLED);
});

test('a challan has its own numbers and copies, and counts only among the documents issued', async () => {
  const challan = await shop.bill({ ...ORDER, kind: 'challan' });
  const mistake = await shop.bill({ kind: 'challan' });
  await shop.write((tx) => cancelBill(tx, mistake.id, shop));

  expect(challan).toMatchObject({ number: 'TC-DC-0001', owed: 0 });
  expect(await viewOf(challan.id)).toMatchObject({
    title: 'Delivery Challan',
    copyLabels: { original: 'Original for Consignee' },
    bank: null,
  });
  expect(await found({ status: 'challan' })).toEqual(['TC-DC-0001']);
  expect(await shop.read((db) => readReport(db, shop.businessId, JANUARY))).toMatchObject({
    net: 0,
    taxes: [],
    products: [],
  });
  expect(
    await shop.read(async (db) => (await openRegister(db, shop.businessId, JANUARY))('2027-01-06')),
  ).toEqual([]);
  expect(await shop.read((db) => listFilings(db, shop.businessId, JANUARY))).toHaveLength(1);
  const docs = [{ num: 1, from: 'TC-DC-0001', to: 'TC-DC-0002', totnum: 2, cancel: 1, net_issue: 1 }];
  expect(JSON.parse(gstr1Json(await filed()))).toEqual({
    gstin: '27AAAAA0000A1Z2',
    fp: '012027',
    doc_issue: { doc_det: [{ doc_num: 10, docs }] },
  });
});

test('a business whose prefix was DC before there were challans goes on with it', async () => {
  await expect(shop.changeBusiness({ billPrefix: 'DC' })).rejects.toThrow('prefixReserved');
  await shop.write((tx) => tx.driver.execute("update companies set billPrefix = 'DC'"));
  await shop.changeBusiness({ footer: 'Visit again' });
  expect([(await shop.bill()).number, (await shop.bill({ kind: 'challan' })).number]).toEqual([
    'DC-0001',
    'DC-DC-0001',
  ]);
});

test('a sale to an SEZ in the seller’s state, and its credit note, are endorsed and filed as SEWP', async () => {
  const bill = await shop.bill(ORDER);
  const note = await shop.creditNote(bill.id, [{}, { qtyMilli: 1000 }]);
  expect(note).toMatchObject({
    igst: 171_000,
    discountTotal: 50_000,
    grandTotal: 1_121_000,
    lines: [{ note: phone.note }],
  });
  expect((await viewOf(bill.id)).declaration).toMatch(/SEZ .* ON PAYMENT OF INTEGRATED TAX/);

  const { b2b, cdnr } = JSON.parse(gstr1Json(await filed()));
  expect([b2b[0].inv[0], cdnr[0].nt[0]]).toMatchObject([{ inv_typ: 'SEWP', pos: '27' }, { inv_typ: 'SEWP' }]);
  const files = Object.fromEntries(gstr1CsvFiles(await filed()));
  for (const name of ['b2b.csv', 'cdnr.csv']) expect(files[name]).toContain('SEZ supplies with payment');
});

test('a charge is no item: it joins the main item’s code, whatever that is corrected to', async () => {
  const bill = await shop.bill(ORDER);
  const codes = [{ hsn: '0902' }, { hsn: '851713' }, { hsn: '8517' }];
  await shop.write((tx) => correctBill(tx, bill.id, { ...ORDER, codes }, shop.now));
  expect((await filed()).hsnB2b).toMatchObject([
    { hsn: '0902' },
    { hsn: '851713', name: 'Phone', qtyMilli: 1000, taxable: 970_000 },
  ]);
  const { products } = await shop.read((db) => readReport(db, shop.businessId, JANUARY));
  expect(products.map(({ name }) => name)).toEqual(['Phone', 'Masala Tea']);
  expect((await viewOf(bill.id)).slip.itemCount).toBe('2 items');
  await expect(shop.bill({ lines: ORDER.lines.slice(2) })).rejects.toThrow('noLines');
});

test('a bill is found by its serial number and its PO number', async () => {
  await shop.bill();
  await shop.bill(ORDER);
  for (const query of ['643809', 'po/114']) expect(await found({ query })).toEqual(['TC-0002']);
});

test('a duplicate is another sale, so only a replacement or a cancelled bill’s copy has the serial number', async () => {
  const { id } = await shop.bill(ORDER);
  async function noteOfCopy(replacing: boolean) {
    const bill = await shop.get(id);
    const copy = await shop.write((tx) => beginDuplicate(tx, bill, { replacing }, shop));
    return (await shop.read((db) => findDraft(db, copy))).draft.lines[1].note;
  }
  expect([await noteOfCopy(false), await noteOfCopy(true)]).toEqual(['', phone.note]);
  await shop.write((tx) => cancelBill(tx, id, shop));
  expect(await noteOfCopy(false)).toBe(phone.note);
});

test('a customer keeps their latest terms, which a copy of an older bill does not undo', async () => {
  const first = await shop.bill(ORDER);
  const customer = () => shop.read((db) => getCustomer(db, first.customerId));
  expect(await customer()).toMatchObject({ creditDays: 30, sez: true });

  shop.now += 1000;
  await shop.bill({ ...ORDER, creditDays: 45, sez: false });
  await shop.bill({ ...ORDER, creditDays: null, sez: false });
  const copy = await shop.bill(await shop.read((db) => draftLike(db, first, shop.newId())));
  expect(copy).toMatchObject({ creditDays: 30, sez: false, igst: 0 });
  expect(await customer()).toMatchObject({ creditDays: 45, sez: false });
});

test('a due is overdue from the day after its due date, for as much as is left', async () => {
  const bill = await shop.bill(ORDER);
  const overdueOn = async (day: string) =>
    overdueOf(await shop.read((db) => listDatedDues(db, bill.customerId)), day);
  expect(await overdueOn('2027-03-01')).toBeNull();

  await shop.pay(bill.id, { cash: 155_100 });
  expect(await overdueOn('2027-02-05')).toBeNull();
  expect(await overdueOn('2027-02-06')).toEqual({ paise: 1_000_000, since: '2027-02-05' });
  const { rows } = await shop.read((db) =>
    listCustomers(db, { businessId: shop.businessId, query: '' }, null),
  );
  expect(rows).toMatchObject([{ firstDueDate: '2027-02-05' }]);

  await shop.pay(bill.id, { bank: 1_000_000 });
  expect(await overdueOn('2027-02-06')).toBeNull();
});

test('a saved bill keeps its terms, and shows today’s bank account until it is paid', async () => {
  const { id, grandTotal } = await shop.bill(ORDER);
  await shop.changeBusiness({ terms: 'Returns in 7 days', accountNumber: '999999999' });
  const view = await viewOf(id);
  expect(view).toMatchObject({
    terms: { lines: ['No returns'] },
    bank: { rows: [{ value: '999999999' }, { value: 'EXMP0001234' }] },
    shipTo: { details: ['Gate 2', 'SEEPZ'] },
  });
  expect(view.facts.slice(0, 2)).toEqual([
    { label: 'PO number', value: 'PO/114' },
    { label: 'Due date', value: '5 Feb 2027' },
  ]);
  await shop.pay(id, { bank: grandTotal });
  expect((await viewOf(id)).bank).toBeNull();
});
