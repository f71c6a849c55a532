import Papa from 'papaparse';
import { listFilings } from '@/data/reports/filers';
import { readGstReturn } from '@/data/reports/filings';
import { listProblems } from '@/data/reports/problems';
import { readReport, salesOn } from '@/data/reports/reports';
import { listBills } from '@/data/sales/bill-list';
import { cancelBill, correctBill } from '@/data/sales/save-bill';
import { sumOf } from '@/domain/base/amounts';
import { monthsFrom } from '@/domain/base/periods';
import { taxOf } from '@/domain/gst/tax';
import { aLine, COMPOSITION, UNREGISTERED } from '@test/support/bills';
import { exportedFiles } from '@test/support/exports';
import { noonOn, TestShop } from '@test/support/shop';
import { liveShopDays } from '@test/support/shop-days';
import { writeAccountantZip } from './accountant-zip';
import { gstr1Json } from './gstr1-json';

const GSTIN = '27AAAAA0000A1Z2';
const [DECEMBER, JANUARY] = [monthsFrom(2026, 12), monthsFrom(2027, 1)];
const line = (qty, rupees, percent, hsn, more = {}) =>
  aLine({
    name: `Item ${hsn}`,
    qtyMilli: qty * 1000,
    ratePaise: rupees * 100,
    gstBp: percent * 100,
    hsn,
    ...more,
  });
const NAMED = { customerName: 'Buyer', customerAddress: 'Market Road' };
const REGISTERED = { ...NAMED, customerGstin: '27ABCDE1234F1Z0' };
const IN_KARNATAKA = { ...NAMED, placeOfSupply: '29' };

const json = async (shop, period) =>
  JSON.parse(gstr1Json(await shop.read((db) => readGstReturn(db, { gstin: GSTIN, period }))));

async function accountantFiles(shop, period) {
  const files = Object.entries(await exportedFiles(writeAccountantZip, shop, period));
  return Object.fromEntries(files.map(([name, bytes]) => [name, Buffer.from(bytes).toString()]));
}

const records = (text) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

async function workedMonth() {
  const shop = await TestShop.open();
  shop.now = noonOn('2026-12-10');
  const cash = await shop.bill({ lines: [line(2, 15, 5, '9963')] });
  const registered = await shop.bill({
    ...REGISTERED,
    lines: [line(1, 1000, 18, '8517'), line(2, 100, 5, '0902'), line(1, 50, 0, '0401')],
  });
  const cancelled = await shop.bill();
  await shop.write((tx) => cancelBill(tx, cancelled.id, shop));
  await shop.bill({ ...IN_KARNATAKA, lines: [line(1, 90_000, 18, '8517')] });
  await shop.bill({ placeOfSupply: '29', lines: [line(1, 500, 18, '8517')] });
  await shop.bill({ kind: 'estimate' });
  await shop.creditNote(registered.id, [{}, { qtyMilli: 1000 }, {}]);
  await shop.creditNote(cash.id, [{ qtyMilli: 1000 }]);
  shop.now = Date.parse('2027-01-01T00:15:00+05:30');
  await shop.bill();
  return shop;
}

const tax = (rt, txval, half, iamt = 0) => ({ rt, txval, iamt, camt: half, samt: half, csamt: 0 });
const items = (...rates) => rates.map((itm_det, index) => ({ num: index + 1, itm_det }));
const codes = (...rows) =>
  rows.map(([hsn_sc, uqc, qty, figures], index) => ({
    num: index + 1,
    hsn_sc,
    desc: `Item ${hsn_sc}`,
    uqc,
    qty,
    ...figures,
  }));

test('the worked month comes out exactly', async () => {
  const regular = { pos: '27', rchrg: 'N', inv_typ: 'R' };
  const series = (from, to, totnum, cancel) => [
    { num: 1, from, to, totnum, cancel, net_issue: totnum - cancel },
  ];
  expect(await json(await workedMonth(), DECEMBER)).toEqual({
    gstin: GSTIN,
    fp: '122026',
    b2b: [
      {
        ctin: '27ABCDE1234F1Z0',
        inv: [
          {
            inum: 'TC-0002',
            idt: '10-12-2026',
            val: 1440,
            ...regular,
            itms: items(tax(5, 200, 5), tax(18, 1000, 90)),
          },
        ],
      },
    ],
    b2cl: [
      {
        pos: '29',
        inv: [{ inum: 'TC-0004', idt: '10-12-2026', val: 106_200, itms: items(tax(18, 90_000, 0, 16_200)) }],
      },
    ],
    b2cs: [
      { sply_ty: 'INTRA', typ: 'OE', pos: '27', ...tax(5, 15, 0.37) },
      { sply_ty: 'INTER', typ: 'OE', pos: '29', ...tax(18, 500, 0, 90) },
    ],
    nil: { inv: [{ sply_ty: 'INTRAB2B', nil_amt: 50, expt_amt: 0, ngsup_amt: 0 }] },
    cdnr: [
      {
        ctin: '27ABCDE1234F1Z0',
        nt: [
          {
            ntty: 'C',
            nt_num: 'TC-CN-0001',
            nt_dt: '10-12-2026',
            val: 105,
            ...regular,
            itms: items(tax(5, 100, 2.5)),
          },
        ],
      },
    ],
    hsn: {
      hsn_b2b: codes(
        ['0401', 'PCS', 1, tax(0, 50, 0)],
        ['0902', 'PCS', 1, tax(5, 100, 2.5)],
        ['8517', 'PCS', 1, tax(18, 1000, 90)],
      ),
      hsn_b2c: codes(['8517', 'PCS', 2, tax(18, 90_500, 0, 16_290)], ['9963', 'NA', 0, tax(5, 15, 0.37)]),
    },
    doc_issue: {
      doc_det: [
        { doc_num: 1, docs: series('TC-0001', 'TC-0005', 5, 1) },
        { doc_num: 5, docs: series('TC-CN-0001', 'TC-CN-0002', 2, 0) },
      ],
    },
  });
});

test('the accountant’s zip has the offline tool’s files, in its columns', async () => {
  const files = await accountantFiles(await workedMonth(), { from: '2026-12-10', to: '2026-12-10' });
  const folder = `GSTR1_${GSTIN}_122026`;
  const tool = (name) => files[`${folder}/${name}.csv`].trim().split('\r\n');
  expect(JSON.parse(files[`${folder}.json`]).fp).toBe('122026');
  expect(tool('b2b')).toEqual([
    'GSTIN/UIN of Recipient,Receiver Name,Invoice Number,Invoice date,Invoice Value,Place Of Supply,Reverse Charge,Applicable % of Tax Rate,Invoice Type,E-Commerce GSTIN,Rate,Taxable Value,Cess Amount',
    '27ABCDE1234F1Z0,Buyer,TC-0002,10-Dec-26,1440.00,27-Maharashtra,N,,Regular B2B,,5,200.00,0.00',
    '27ABCDE1234F1Z0,Buyer,TC-0002,10-Dec-26,1440.00,27-Maharashtra,N,,Regular B2B,,18,1000.00,0.00',
  ]);
  expect(tool('b2cl')).toEqual([
    'Invoice Number,Invoice date,Invoice Value,Place Of Supply,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount,E-Commerce GSTIN',
    'TC-0004,10-Dec-26,106200.00,29-Karnataka,,18,90000.00,0.00,',
  ]);
  expect(tool('b2cs').slice(0, 2)).toEqual([
    'Type,Place Of Supply,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount,E-Commerce GSTIN',
    'OE,27-Maharashtra,,5,15.00,0.00,',
  ]);
  expect(tool('cdnr')).toEqual([
    'GSTIN/UIN of Recipient,Receiver Name,Note Number,Note Date,Note Type,Place Of Supply,Reverse Charge,Note Supply Type,Note Value,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount',
    '27ABCDE1234F1Z0,Buyer,TC-CN-0001,10-Dec-26,C,27-Maharashtra,N,Regular B2B,105.00,,5,100.00,0.00',
  ]);
  expect(tool('exemp')[1]).toBe('Intra-State supplies to registered persons,50.00,0.00,0.00');
  expect(tool('hsn(b2c)')[1]).toBe(
    '8517,Item 8517,PCS-PIECES,2,106790.00,18,90500.00,16290.00,0.00,0.00,0.00',
  );
  expect(tool('docs')[1]).toBe('Invoices for outward supply,TC-0001,TC-0005,5,1');
});

test('a bill of exactly ₹1,00,000 is summed, and one a rupee above is listed, with its credit note', async () => {
  const shop = await TestShop.open();
  const sell = (rupees) =>
    shop.bill({ ...IN_KARNATAKA, gstInclusive: true, lines: [line(1, rupees, 18, '8517')] });
  for (const bill of [await sell(100_000), await sell(100_001)])
    await shop.creditNote(bill.id, [{ paise: 11_800 }]);
  const filed = await json(shop, JANUARY);
  expect(filed.b2cl).toMatchObject([{ inv: [{ inum: 'TC-0002', val: 100_001 }] }]);
  expect(filed.cdnur).toMatchObject([{ typ: 'B2CL', nt_num: 'TC-CN-0002', val: 118, pos: '29' }]);
  expect(filed.b2cs).toMatchObject([{ sply_ty: 'INTER', txval: 84_645.76 }]);
  expect(
    (await accountantFiles(shop, JANUARY))[`GSTR1_${GSTIN}_012027/cdnur.csv`].trim().split('\r\n'),
  ).toEqual([
    'UR Type,Note Number,Note Date,Note Type,Place Of Supply,Note Value,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount',
    'B2CL,TC-CN-0002,06-Jan-27,C,29-Karnataka,118.00,,18,100.00,0.00',
  ]);
});

test('numbers that were skipped are not filed as issued', async () => {
  const shop = await TestShop.open();
  await shop.bill();
  await shop.changeBusiness({ nextNumber: 501 });
  await shop.bill();
  await shop.bill();
  expect((await json(shop, JANUARY)).doc_issue.doc_det[0].docs).toMatchObject([
    { from: 'TC-0001', to: 'TC-0001', totnum: 1 },
    { from: 'TC-0501', to: 'TC-0502', totnum: 2 },
  ]);
});

test('a refund that is too late to lower the tax has its own column, and the turnover is the return’s', async () => {
  const shop = await TestShop.open();
  shop.now = noonOn('2026-03-10');
  const old = await shop.bill({ lines: [line(1, 1000, 18, '8517')] });
  shop.now = noonOn('2026-12-10');
  await shop.bill({ lines: [line(1, 5000, 18, '8517')] });
  await shop.creditNote(old.id, [{ qtyMilli: 1000 }]);
  expect((await json(shop, DECEMBER)).b2cs).toMatchObject([{ txval: 5000 }]);
  expect(records((await accountantFiles(shop, DECEMBER))['turnover.csv'])).toMatchObject([
    { 'Turnover (taxable value)': '5000.00', 'Refund that lowers no tax': '-1180.00', Total: '4720.00' },
  ]);
});

test('a buyer’s GSTIN that was mistyped in its state is corrected, if the place of supply was right', async () => {
  const shop = await TestShop.open();
  const { id } = await shop.bill({ ...IN_KARNATAKA, customerGstin: '24ABCDE1234F1ZW' });
  const correct = (customerGstin) =>
    shop.write((tx) => correctBill(tx, id, { customerGstin, codes: [] }, shop.now));
  await expect(correct('27ABCDE1234F1Z0')).rejects.toThrow('gstinOtherState');
  await correct('29ABCDE1234F1ZW');
  expect((await json(shop, JANUARY)).b2b).toMatchObject([{ ctin: '29ABCDE1234F1ZW' }]);
});

test('a number that two businesses gave out under one GSTIN is found', async () => {
  const shop = await TestShop.open();
  const sale = { ...REGISTERED, lines: [line(1, 10, 5, '0902')] };
  await shop.bill(sale);
  shop.businessId = await shop.addBusiness({ gstin: '27AAAAA0000A1Z5' });
  await shop.bill(sale);
  await shop.changeBusiness({ gstin: GSTIN, billPrefix: 'B' });
  const { documents } = await shop.read((db) =>
    listProblems(db, shop.businessId, [{ gstin: GSTIN, period: JANUARY }]),
  );
  expect(documents).toMatchObject([{ number: 'TC-0001', businessId: shop.businessId, remake: 'repeated' }]);
});

test('a bill wholly at 0% and its note are only nil supplies', async () => {
  const shop = await TestShop.open();
  const bill = await shop.bill({ ...REGISTERED, lines: [line(4, 50, 0, '0401', { unit: 'Litre' })] });
  await shop.creditNote(bill.id, [{ qtyMilli: 1000 }]);
  const filed = await json(shop, JANUARY);
  expect(Object.keys(filed)).toEqual(['gstin', 'fp', 'nil', 'hsn', 'doc_issue']);
  expect(filed).toMatchObject({
    nil: { inv: [{ nil_amt: 150 }] },
    hsn: { hsn_b2b: [{ uqc: 'LTR', qty: 3 }] },
  });
});

test('a return takes every business of its GSTIN, and nothing from before registration', async () => {
  const shop = await TestShop.open(UNREGISTERED);
  await shop.bill();
  await shop.changeBusiness({ gstin: GSTIN, stateCode: '27', scheme: 'regular' });
  await shop.bill();
  shop.businessId = await shop.addBusiness({ billPrefix: 'B' });
  await shop.bill();
  const filed = await json(shop, monthsFrom(2027, 1, 3));
  expect(filed).toMatchObject({ fp: '032027', b2cs: [{ txval: 30 }] });
  expect(filed.doc_issue.doc_det[0].docs.map(({ from }) => from)).toEqual(['B-0001', 'TC-0002']);
});

test('a GSTIN that was entered by mistake sends no other business’s bills to the accountant', async () => {
  const shop = await TestShop.open();
  await shop.bill();
  shop.businessId = await shop.addBusiness({ billPrefix: 'B' });
  const numbers = (files) => records(files['sales-register.csv']).map((row) => row.Number);
  expect(numbers(await accountantFiles(shop, JANUARY))).toEqual(['TC-0001']);

  await shop.changeBusiness({ gstin: '27ABCDE1234F1Z0' });
  await shop.bill();
  const files = await accountantFiles(shop, JANUARY);
  expect(numbers(files)).toEqual(['B-0001']);
  expect(Object.keys(files).join()).not.toContain(GSTIN);
});

test('a weighed quantity is filed with two decimals', async () => {
  const shop = await TestShop.open();
  await shop.bill({ lines: [line(1, 100, 5, '0902', { unit: 'kg', qtyMilli: 1125 })] });
  expect((await json(shop, JANUARY)).hsn.hsn_b2c).toMatchObject([{ uqc: 'KGS', qty: 1.13, txval: 112.5 }]);
});

test('what the portal would reject is found', async () => {
  const shop = await TestShop.open();
  await shop.bill({ lines: [line(1, 10, 5, '')] });
  await shop.bill({ ...REGISTERED, lines: [line(1, 10, 5, '0902')] });
  const uncoded = await shop.bill({ ...REGISTERED, lines: [line(1, 10, 5, '0902'), line(1, 10, 0, '')] });
  await shop.creditNote(uncoded.id, [{}, { qtyMilli: 1000 }]);
  await shop.bill({ ...NAMED, customerGstin: '22AAAAA0000A1Z5', lines: [line(1, 10, 5, '0902')] });
  await shop.bill({ ...NAMED, customerGstin: GSTIN, lines: [line(1, 10, 5, '0902')] });
  expect(
    await shop.read((db) => listProblems(db, shop.businessId, [{ gstin: GSTIN, period: JANUARY }])),
  ).toMatchObject({
    ownGstin: null,
    documents: [
      { number: 'TC-0003', lacksHsn: true, mistyped: false },
      { number: 'TC-0004', lacksHsn: false, mistyped: true },
      { number: 'TC-0005', lacksHsn: false, ownAsBuyer: true },
    ],
  });
});

test('the seller’s own mistyped GSTIN is found, and once it is put right its bills are in the return', async () => {
  const gstin = '27AAAAA0000A1Z5';
  const shop = await TestShop.open({ gstin });
  await shop.bill();
  const problems = await shop.read((db) => listProblems(db, shop.businessId, [{ gstin, period: JANUARY }]));
  expect(problems).toEqual({ ownGstin: gstin, codes: [], documents: [], none: false });

  await shop.changeBusiness({ gstin: GSTIN });
  await shop.bill();
  expect(await json(shop, JANUARY)).toMatchObject({ gstin: GSTIN, b2cs: [{ txval: 30 }] });
  expect(Object.keys(await accountantFiles(shop, JANUARY)).join()).not.toContain(gstin);
});

test.each([COMPOSITION, UNREGISTERED])('a $scheme seller gets no GSTR-1', async (seller) => {
  const shop = await TestShop.open(seller);
  const names = ['शर्मा किराना', '=1+1', '+91 Traders', '-x', '@home', 'A, "B"'];
  for (const customerName of names) await shop.bill({ customerName });
  const files = await accountantFiles(shop, JANUARY);
  expect(Object.keys(files)).toEqual(['sales-register.csv', 'turnover.csv', 'books.xlsx']);
  expect(files['sales-register.csv']).toMatch(/^\uFEFFDate,/);
  expect(records(files['sales-register.csv']).map((row) => row.Customer)).toEqual([
    'शर्मा किराना',
    "'=1+1",
    "'+91 Traders",
    "'-x",
    "'@home",
    'A, "B"',
  ]);
  expect(records(files['turnover.csv'])).toMatchObject([{ Bills: '6', 'Turnover (taxable value)': '90.00' }]);
});

test.each([1, 2, 3])(
  'over random shop days the report, the register and GSTR-1 agree to the paisa (seed %i)',
  async (seed) => {
    const { shop } = await liveShopDays(seed, 450);
    const sections = new Set();
    const paise = (rupees) => Math.round(Number(rupees) * 100);
    const add = (rows, ...fields) => sumOf(rows, (row) => sumOf(fields, (field) => paise(row[field])));

    for (const period of [JANUARY, monthsFrom(2027, 2)]) {
      const report = await shop.read((db) => readReport(db, shop.businessId, period));
      const expected = {
        taxable: sumOf(report.taxes, (row) => row.taxable),
        tax: sumOf(report.taxes, taxOf),
      };
      const files = await accountantFiles(shop, period);
      const [turnover] = records(files['turnover.csv']);

      const register = records(files['sales-register.csv']);
      expect({
        taxable: add(register, 'Taxable value'),
        tax: add(register, 'IGST', 'CGST', 'SGST/UTGST'),
      }).toEqual(expected);
      expect([add(register, 'Total'), paise(turnover.Total)]).toEqual([report.net, report.net]);
      expect(expected.taxable + expected.tax + add(register, 'Round-off')).toBe(report.net);

      const filed = await json(shop, period);
      const ratesOf = (groups = [], key) =>
        groups.flatMap((group) => group[key]).flatMap(({ itms }) => itms.map((item) => item.itm_det));
      Object.keys(filed).forEach((section) => sections.add(section));
      const sold = [...ratesOf(filed.b2b, 'inv'), ...ratesOf(filed.b2cl, 'inv'), ...filed.b2cs];
      const credited = ratesOf([...(filed.cdnr ?? []), { nt: filed.cdnur ?? [] }], 'nt');
      const net = (...fields) => add(sold, ...fields) - add(credited, ...fields);
      expect({
        taxable: net('txval') + add(filed.nil.inv, 'nil_amt'),
        tax: net('iamt', 'camt', 'samt'),
      }).toEqual(expected);

      const coded = [...(filed.hsn.hsn_b2b ?? []), ...filed.hsn.hsn_b2c];
      const uncoded = report.taxes.filter(({ hsn }) => !hsn);
      expect({
        taxable: add(coded, 'txval') + paise(turnover['Taxable value left out of the HSN summary']),
        tax: add(coded, 'iamt', 'camt', 'samt') + sumOf(uncoded, taxOf),
      }).toEqual(expected);

      const listed = [];
      for (let page = { next: null, rows: null }; !page.rows || page.next; listed.push(...page.rows)) {
        const { next } = page;
        page = await shop.read((db) =>
          listBills(db, { businessId: shop.businessId, period, status: 'sales' }, next),
        );
      }
      expect(sumOf(listed, (row) => (row.kind === 'bill' ? 1 : -1) * row.grandTotal)).toBe(report.net);
      const owed = (later) => sumOf(listed, (bill) => (bill.payLater === later ? bill.owed : 0));
      expect(report).toMatchObject({ due: owed(true), unmarked: owed(false) });
      const saved = await Promise.all(listed.map(({ id }) => shop.get(id)));
      for (const { id, amount } of report.customers) {
        const theirs = saved.filter((row) => row.customerId === id);
        expect(amount).toBe(sumOf(theirs, (row) => (row.kind === 'bill' ? 1 : -1) * row.grandTotal));
      }
      expect(report.customers).not.toEqual([]);
    }
    expect([...sections]).toEqual(expect.arrayContaining(['b2b', 'b2cl', 'b2cs', 'nil', 'cdnr', 'cdnur']));
  },
);

test('purchases and suppliers are in no report of sales, no GSTR-1 and no sales register', async () => {
  async function figures(shop) {
    const whole = await shop.read((db) => readReport(db, shop.businessId, DECEMBER));
    const report = { ...whole, cash: null, paidOut: null, hasTakings: null };
    return {
      report,
      day: await shop.read((db) => salesOn(db, shop.businessId, '2026-12-10')),
      problems: await shop.read((db) =>
        listProblems(db, shop.businessId, [{ gstin: GSTIN, period: DECEMBER }]),
      ),
      filings: await shop.read((db) => listFilings(db, shop.businessId, monthsFrom(2026, 11))),
      files: {
        ...(await accountantFiles(shop, DECEMBER)),
        'books.xlsx': null,
        [`GSTR1_${GSTIN}_122026.xlsx`]: null,
      },
    };
  }
  const shop = await TestShop.open();
  shop.now = noonOn('2026-12-10');
  await shop.bill({ ...REGISTERED, lines: [line(1, 1000, 18, '8517')] });
  const before = await figures(shop);

  // On a sale, the portal would reject this GSTIN and the missing code.
  const purchase = { kind: 'purchase', customerName: 'Mill', customerGstin: '27ABCDE1234F1Z9' } as const;
  const buy = (more = {}) => shop.bill({ ...purchase, lines: [line(5, 900, 5, '')], ...more });
  const onCredit = await buy();
  await shop.pay(onCredit.id, {});
  await shop.creditNote(onCredit.id, [{ qtyMilli: 1000 }]);
  const [paid, cancelled] = [await buy(), await buy()];
  await shop.pay(paid.id, { cash: paid.grandTotal });
  await shop.write((tx) => cancelBill(tx, cancelled.id, shop));
  await buy();
  await buy({ date: '2026-11-20' });

  expect(before.report.net).toBe(118_000);
  expect(await figures(shop)).toEqual(before);
});
