// What GSTN's offline tool drops, or its portal refuses.
import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import Papa from 'papaparse';
import { getProduct } from '@/data/products/products';
import { correctCode } from '@/data/reports/false-codes';
import { readGstReturn } from '@/data/reports/filings';
import { listProblems } from '@/data/reports/problems';
import { readReturnNotes } from '@/data/reports/tax-summaries';
import { monthsFrom } from '@/domain/base/periods';
import { GST_RATES } from '@/domain/gst/tax';
import { unwatched } from '@test/support/backups';
import { aLine } from '@test/support/bills';
import { exportedFiles, sheetRecords } from '@test/support/exports';
import { noonOn, TestShop } from '@test/support/shop';
import { writeAccountantZip } from './accountant-zip';
import { gstr1Json } from './gstr1-json';
import { description, receiverName } from './portal-values';

const FILING = { gstin: '27AAAAA0000A1Z2', period: monthsFrom(2027, 1) };
const BUYER = { customerName: 'शर्मा किराना', customerAddress: 'Pune', customerGstin: '27ABCDE1234F1Z0' };
const records = (text) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;
const json = async (shop) => JSON.parse(gstr1Json(await shop.read((db) => readGstReturn(db, FILING))));
const problemsOf = (shop) => shop.read((db) => listProblems(db, shop.businessId, [FILING]));

async function billed(list: string) {
  const shop = await TestShop.open();
  for (const row of records(readFileSync(`test/cases/gstr1/${list}.csv`, 'utf8'))) {
    const item = { name: row.Name, ratePaise: row.Price * 100, gstBp: row.GST * 100, hsn: row.HSN };
    await shop.bill({ lines: [aLine({ ...item, unit: row.Unit ?? 'pcs' })] });
  }
  return shop;
}

test('a description that is cut at a space does not end in it', async () => {
  expect((await json(await billed('desc-space'))).hsn.hsn_b2c.map(({ desc }) => desc)).toEqual([
    'Cold Pressed Groundnut Oil 1L',
    'Stainless Steel Lunch Box Set',
  ]);
});

test('quintals, rolls, millilitres and square feet have their own codes', async () => {
  const filed = (await json(await billed('units'))).hsn.hsn_b2c;
  expect(Object.fromEntries(filed.map(({ hsn_sc, uqc }) => [hsn_sc, uqc]))).toEqual({
    2302: 'QTL',
    3919: 'ROL',
    3303: 'MLT',
    6907: 'SQF',
  });
});

test('codes that do not exist are questioned, whoever the buyer was', async () => {
  expect(await problemsOf(await billed('unknown-hsn'))).toMatchObject({
    none: false,
    codes: [
      { hsn: '8571', name: 'Wall Charger' },
      { hsn: '0000', name: 'Loose Item' },
    ],
  });
});

test.each([
  ['शर्मा किराना', 'Sharma Kirana'],
  ['Café “Coffee” Day – M/s D’Souza', "Cafe Coffee Day - M/s D'Souza"],
  ['=SUM [A]: ½ kg', 'SUM A 1/2 kg'],
  ['دکان', ''],
])('the buyer %s is filed as "%s"', (name, filed) => expect(receiverName(name)).toBe(filed));

test('any name becomes one that the tool and the portal take', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string(),
    fc.constantFrom(' ', 'चाय', 'தேநீர்', 'x'.repeat(29)),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 12 }), (pieces) => {
      const name = pieces.join('');
      expect(receiverName(name)).toMatch(/^[a-zA-Z0-9_&'\-./,()?@!#%$~*;+= ]{0,99}$/);
      expect(description({ name, hsn: '0902' })).toMatch(/^(?=.{1,30}$)[!-~]([ -~]*[!-~])?$/);
    }),
  );
});

/** The workbook's sheets, once each has been compared with its CSV file. */
async function toolSheets(shop) {
  const files = await exportedFiles(writeAccountantZip, shop, FILING.period);
  const name = `GSTR1_${FILING.gstin}_012027`;
  const sheets = await sheetRecords(files[`${name}.xlsx`], 4);
  for (const [sheet, rows] of Object.entries(sheets)) {
    const csv = records(Buffer.from(files[`${name}/${sheet.split(',')[0]}.csv`] ?? []).toString());
    const typed = (row) =>
      Object.entries(row).flatMap(([heading, text]) =>
        text === '' ? [] : [[heading, heading !== 'HSN' && /^[\d.]+$/.test(text) ? Number(text) : text]],
      );
    expect(rows.map(Object.entries)).toEqual(csv.map(typed));
  }
  return sheets;
}

test('the workbook has the tool’s sheets, and from row 4 the same table as each CSV file', async () => {
  const shop = await TestShop.open();
  const lines = [aLine({ name: 'दूध', hsn: '0401', gstBp: 0 }), aLine({ hsn: '8517', gstBp: 1800 })];
  const large = {
    ...BUYER,
    customerGstin: '',
    placeOfSupply: '29',
    lines: [{ ...lines[1], ratePaise: 2e7 }],
  };
  await shop.creditNote((await shop.bill({ ...BUYER, lines })).id, [{}, { paise: 100 }]);
  await shop.creditNote((await shop.bill(large)).id, [{ paise: 100 }]);
  await shop.bill({ lines });

  const sheets = await toolSheets(shop);
  expect(Object.keys(sheets).join(' ')).toBe('b2b,sez,de b2cl b2cs cdnr cdnur exemp hsn(b2b) hsn(b2c) docs');
  expect(sheets['b2b,sez,de']).toMatchObject([
    { 'Receiver Name': 'Sharma Kirana', 'Invoice date': '06-Jan-27' },
  ]);
  expect(sheets['hsn(b2b)'][0]).toMatchObject({ HSN: '0401', Description: 'Doodh' });
});

test('a wholesaler’s return, which is written in pieces, has the same tables too', async () => {
  const shop = await TestShop.open();
  const lines = GST_RATES.map((gstBp) => aLine({ hsn: '0401', gstBp }));
  for (let count = 0; count < 130; count++) await shop.bill({ ...BUYER, lines });
  expect((await toolSheets(shop))['b2b,sez,de']).toHaveLength(130 * (GST_RATES.length - 1));
});

test('a false code is put right on its item’s bills, their notes and the product, and on no other item', async () => {
  const shop = await TestShop.open();
  const charger = { name: 'Charger', hsn: '8571', gstBp: 1800, qtyMilli: 2000 };
  const productId = await shop.addProduct(charger);
  shop.now = noonOn('2026-12-20');
  const old = await shop.bill({ lines: [aLine({ ...charger, productId })] });
  shop.now = noonOn('2027-01-06');
  await shop.creditNote(old.id, [{ qtyMilli: 1000 }]);
  const both = await shop.bill({
    ...BUYER,
    lines: [aLine({ ...charger, productId }), aLine({ ...charger, name: 'Cable' })],
  });

  const [wrong] = (await problemsOf(shop)).codes;
  expect(wrong).toEqual({ hsn: '8571', name: 'Charger', productId, billIds: [old.id, both.id] });
  await shop.write((tx) => correctCode(tx, wrong, '8504', shop.now, unwatched));
  expect((await problemsOf(shop)).codes).toMatchObject([{ name: 'Cable', billIds: [both.id] }]);
  expect((await shop.read((db) => getProduct(db, productId))).hsn).toBe('8504');
  expect(await shop.get(both.id)).toMatchObject({
    grandTotal: both.grandTotal,
    lines: [{ hsn: '8504' }, { hsn: '8571' }],
  });
  expect((await json(shop)).hsn.hsn_b2c).toMatchObject([{ hsn_sc: '8504', qty: -1 }]);
});

test('what is left out of the HSN summary, and the rows that returns make negative, are told and listed', async () => {
  const shop = await TestShop.open();
  const notes = (period) => shop.read((db) => readReturnNotes(db, shop.businessId, period));
  shop.now = noonOn('2026-12-20');
  const old = await shop.bill({ lines: [aLine({ hsn: '8517', gstBp: 1800, ratePaise: 100_000 })] });
  shop.now = noonOn('2027-01-06');
  await shop.creditNote(old.id, [{ qtyMilli: 1000 }]);
  await shop.bill({ lines: [aLine({ hsn: '', gstBp: 500, ratePaise: 20_000 })] });
  expect(await notes(monthsFrom(2026, 12))).toEqual({ withoutHsn: 0, negativeRows: 0 });
  expect(await notes(FILING.period)).toEqual({ withoutHsn: 20_000, negativeRows: 2 });

  const books = await sheetRecords(
    (await exportedFiles(writeAccountantZip, shop, FILING.period))['books.xlsx'],
  );
  expect(books['GSTR-3B'].filter(({ Table }) => Table === 'Check')).toMatchObject([
    { Details: 'Left out of the HSN summary of GSTR-1', 'Taxable value': 200 },
    { Details: expect.stringContaining('b2cs, 27-Maharashtra at 18%'), 'Taxable value': -1000 },
    { Details: expect.stringContaining('hsn, 8517 at 18%'), CGST: -90 },
  ]);
});
