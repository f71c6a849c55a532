import { DomUtils, parseDocument } from 'htmlparser2';
import { addOwnMoney } from '@/data/money/own-money';
import { takingsIn } from '@/data/money/takings';
import { mergeCustomers } from '@/data/parties/merge-customers';
import { readBalances } from '@/data/reports/books';
import { cancelBill } from '@/data/sales/save-bill';
import { sumOf } from '@/domain/base/amounts';
import { monthsFrom } from '@/domain/base/periods';
import { aBusiness, aLine, COMPOSITION } from '@test/support/bills';
import { exportedFiles } from '@test/support/exports';
import { retell } from '@test/support/history/retell';
import { liveShopDays } from '@test/support/shop-days';
import { openStockroom } from '@test/support/stockroom';
import { partyLedgers } from './ledgers';
import { writeTallyZip } from './tally-zip';

const [JANUARY, FEBRUARY, QUARTER] = [monthsFrom(2027, 1), monthsFrom(2027, 2), monthsFrom(2027, 1, 3)];
const all = (name, within) => DomUtils.getElementsByTagName(name, within.children);
const text = (name, within) => DomUtils.textContent(all(name, within).slice(0, 1));

/** The export as Tally would read it. It fails unless the files keep every rule that holds for any shop. */
async function importedFrom(shop, period = JANUARY) {
  const files = Object.entries(await exportedFiles(writeTallyZip, shop, period)).filter(([name]) =>
    name.endsWith('.xml'),
  );
  const xml = Object.fromEntries(
    files.map(([name, bytes]) => [name, Buffer.from(bytes).toString('utf16le')]),
  );
  for (const content of Object.values(xml)) {
    expect(content).toMatch(/^\ufeff<ENVELOPE>/);
    expect(content).not.toMatch(/OPENINGBALANCE|&(?!amp;|lt;|gt;|quot;)|[\p{Cs}\uffff]|(?![\r\n])\p{Cc}/u);
  }
  const parsed = (content) => parseDocument(content, { xmlMode: true });
  const ledgers = Object.fromEntries(
    all('LEDGER', parsed(xml['1-masters.xml'])).map((each) => [text('NAME', each), each]),
  );
  const folded = all('LEDGER', parsed(xml['1-masters.xml'])).map(({ attribs }) =>
    attribs.NAME.toLowerCase().replace(/[ -]/g, ''),
  );
  expect(new Set(folded).size).toBe(folded.length);

  const vouchers = all('VOUCHER', parsed(Object.values(xml).join(''))).map((element) => {
    const type = element.attribs.VCHTYPE;
    const isInvoice = /Sales|Purchase|Note/.test(type);
    const entries = all(isInvoice ? 'LEDGERENTRIES.LIST' : 'ALLLEDGERENTRIES.LIST', element).map((entry) => {
      const amount = Math.round(Number(text('AMOUNT', entry)) * 100);
      expect(text('ISDEEMEDPOSITIVE', entry)).toBe(amount < 0 ? 'Yes' : 'No');
      return { ledger: text('LEDGERNAME', entry), amount };
    });
    expect(entries.length).toBeGreaterThan(1);
    expect(sumOf(entries, ({ amount }) => amount)).toBe(0);
    expect(entries.filter(({ ledger }) => !Object.hasOwn(ledgers, ledger))).toEqual([]);
    return { id: element.attribs.REMOTEID, type, entries, field: (name) => text(name, element) };
  });
  expect(new Set(vouchers.map(({ id }) => id)).size).toBe(vouchers.length);

  const entries = vouchers.flatMap((voucher) => voucher.entries);
  const debitOf = (name) => 0 - sumOf(entries, ({ ledger, amount }) => (ledger === name ? amount : 0));
  /** In rupees. A debit is negative, as in the file. */
  const listed = vouchers.map(({ type, entries: own }) => [
    type,
    ...own.map(({ ledger, amount }) => `${ledger} ${amount / 100}`),
  ]);
  return { ledgers, vouchers, debitOf, listed };
}

async function expectOurBalances(shop, period) {
  const tally = await importedFrom(shop, period);
  const parties = await shop.read((db) => readBalances(db, shop.businessId, period.to));
  const names = partyLedgers(parties);
  const stored = await shop.read((db) =>
    db.all('select id, role, balance from customers where companyId = ' + `'${shop.businessId}'`),
  );
  expect(stored.filter(([, , balance]) => balance !== 0)).not.toEqual([]);
  for (const [id, role, balance] of stored)
    expect(tally.debitOf(names.get(id).name)).toBe(role === 'customer' ? balance : 0 - balance);
  return tally;
}

test('each kind of record is the voucher that an accountant would enter', async () => {
  const shop = await openStockroom(aBusiness());
  const [asha, mill] = [await shop.customer('Asha'), await shop.supplier('Mill', 100)];
  const lines = [aLine({ ratePaise: 100_080, gstBp: 500 }), aLine({ ratePaise: 5000, gstBp: 0 })];
  const sale = await shop.sell(0, { upi: 600 }, { customerId: asha, customerName: 'Asha', lines });
  await shop.creditNote(sale.id, [{ paise: 10_500 }, {}]);
  await shop.settle(asha, 6);
  await shop.sell(
    0,
    { cash: 118 },
    { placeOfSupply: '29', lines: [aLine({ ratePaise: 10_000, gstBp: 1800 })] },
  );
  const purchase = await shop.buy([shop.kilos(10, 40, { gstBp: 500 })], {
    customerId: mill,
    customerName: 'Mill',
    customerGstin: '29ABCDE1234F1ZW',
    supplierNumber: 'M/77',
  });
  await shop.pay(purchase.id, {});
  await shop.creditNote(purchase.id, [{ qtyMilli: 1000 }]);
  await shop.receive(mill, 300, { method: 'cheque', note: '000123' });
  await shop.settle(mill, 8);
  await shop.spend(20, { category: 'Tea' });
  await shop.spend(10, { category: 'TEA' });
  for (const purpose of ['ownerIn', 'ownerOut', 'toBank', 'fromBank'])
    await shop.write((tx) =>
      addOwnMoney(tx, shop.businessId, { id: purpose, purpose, amount: 100, method: 'cash' }, shop),
    );

  const { listed, vouchers, ledgers } = await expectOurBalances(shop, JANUARY);
  expect(listed).toEqual([
    ['Journal', 'Balances brought forward -100', 'Mill 100'],
    ['Purchase', 'Mill 420', 'Purchases 5% -400', 'Input IGST 5% -20'],
    ['Debit Note', 'Mill -42', 'Purchases 5% 40', 'Input IGST 5% 2'],
    [
      'Sales',
      'Asha -1101',
      'Sales 0% 50',
      'Sales 5% 1000.8',
      'Output CGST 2.5% 25.02',
      'Output SGST 2.5% 25.02',
      'Round Off 0.16',
    ],
    ['Credit Note', 'Asha 105', 'Sales 5% -100', 'Output CGST 2.5% -2.5', 'Output SGST 2.5% -2.5'],
    ['Sales', 'Walk-in customers -118', 'Sales 18% 100', 'Output IGST 18% 18'],
    ['Receipt', 'Bank -600', 'Asha 600'],
    ['Journal', 'Discount Allowed -6', 'Asha 6'],
    ['Receipt', 'Cash -118', 'Walk-in customers 118'],
    ['Payment', 'Mill -300', 'Bank 300'],
    ['Journal', 'Mill -8', 'Discount Received 8'],
    ['Payment', 'Expense - Tea -20', 'Cash 20'],
    ['Payment', 'Expense - Tea -10', 'Cash 10'],
    ['Receipt', 'Cash -1', 'Capital 1'],
    ['Payment', 'Drawings -1', 'Cash 1'],
    ['Contra', 'Bank -1', 'Cash 1'],
    ['Contra', 'Cash -1', 'Bank 1'],
  ]);
  const fields = (at, ...names) => names.map(vouchers[at].field);
  expect(fields(1, 'REFERENCE', 'PARTYGSTIN', 'STATENAME')).toEqual(['M/77', '29ABCDE1234F1ZW', 'Karnataka']);
  expect(fields(3, 'DATE', 'VOUCHERNUMBER', 'REFERENCE')).toEqual(['20270106', 'TC-0001', 'TC-0001']);
  expect(fields(5, 'PLACEOFSUPPLY', 'GSTREGISTRATIONTYPE')).toEqual(['Karnataka', 'Unregistered/Consumer']);
  expect(fields(9, 'NARRATION')).toEqual(['Paid to supplier, Cheque, 000123']);
  expect(['PARENT', 'TAXTYPE', 'GSTDUTYHEAD'].map((name) => text(name, ledgers['Output SGST 2.5%']))).toEqual(
    ['Duties & Taxes', 'GST', 'SGST/UTGST'],
  );
  expect([text('PARENT', ledgers.Asha), text('PARENT', ledgers.Mill)]).toEqual([
    'Sundry Debtors',
    'Sundry Creditors',
  ]);
});

test('GST that a composition dealer cannot claim is part of the purchase', async () => {
  const shop = await openStockroom(COMPOSITION);
  const lines = [shop.kilos(10, 40, { gstBp: 500 }), shop.kilos(1, 100, { gstBp: 1800 })];
  await shop.pay((await shop.buy(lines, { customerGstin: '27ABCDE1234F1Z0' })).id, {});
  await shop.bill({ lines: [shop.kilos(1)] });
  expect((await importedFrom(shop)).listed).toEqual([
    ['Purchase', 'Sugar mill 538', 'Purchases -538'],
    ['Sales', 'Walk-in customers -44', 'Sales 44'],
  ]);
});

test('a bill with no payment noted waits in suspense, and a lapsed settlement or a cancelled bill has no voucher', async () => {
  const shop = await openStockroom();
  const asha = { customerId: await shop.customer('Asha'), customerName: 'Asha' };
  const cancelled = await shop.sell(100, {}, asha);
  await shop.settle(asha.customerId, 10);
  await shop.write((tx) => cancelBill(tx, cancelled.id, shop, 'advance'));
  await shop.bill({ ...asha, lines: [shop.kilos(1)] });
  expect((await importedFrom(shop)).listed).toEqual([
    ['Sales', 'Asha -44', 'Sales 44'],
    ['Journal', 'Payment not noted -44', 'Asha 44'],
  ]);
});

test('every party has a ledger of their own, whatever they are called', async () => {
  const shop = await openStockroom(aBusiness());
  const names = [
    'Asha',
    'asha',
    'A-sha',
    'Cash',
    'Sales 5%',
    'Expense - Tea',
    'Sundry Debtors',
    '***',
    '🍵',
    'शर्मा',
    'A & <B> "C"</NAME>',
  ];
  const ids = [];
  for (const [at, name] of names.entries()) ids.push(await shop.customer(name, at + 1));
  await shop.supplier('Asha', 50);
  await shop.sell(0, { cash: 105 }, { lines: [aLine({ ratePaise: 10_000, gstBp: 500 })] });
  await shop.spend(20, { category: 'Tea', note: '<&\u0007\uffff>' });

  const { debitOf, ledgers } = await expectOurBalances(shop, JANUARY);
  expect(['Asha', 'शर्मा', names[10], 'Asha (supplier)', 'Cash'].map(debitOf)).toEqual([
    100, 1000, 1100, -5000, 8500,
  ]);

  // Neither a merge of two namesakes nor a newcomer renames the third.
  const third = Object.keys(ledgers).find((name) => name.startsWith('A-sha'));
  await shop.write((tx) => mergeCustomers(tx, ids[1], ids[0], shop.now));
  await shop.customer('ASHA', 9);
  const merged = await expectOurBalances(shop, JANUARY);
  expect(['Asha', third].map(merged.debitOf)).toEqual([300, 300]);
});

test.each([1, 2, 3, 4, 5, 6])(
  'over a random history the balances and the cash equal ours (seed %i)',
  async (seed) => {
    const { told: shop } = (await retell(seed)).books;
    const { debitOf } = await expectOurBalances(shop, JANUARY);
    const { cash } = await shop.read((db) => takingsIn(db, shop.businessId, JANUARY));
    expect(debitOf('Cash')).toBe(cash);
  },
);

test.each([1, 2, 3])(
  'with merges, moves and refunds they do too, from whichever month Tally starts (seed %i)',
  async (seed) => {
    const { shop } = await liveShopDays(seed, 450);
    const whole = await expectOurBalances(shop, QUARTER);
    const later = await expectOurBalances(shop, { from: FEBRUARY.from, to: QUARTER.to });
    const made = ({ vouchers }) =>
      vouchers
        .filter(({ id, field }) => !id.endsWith('opening') && field('DATE') >= '20270201')
        .map(({ id, entries }) => [id, entries]);
    expect(made(later)).not.toEqual([]);
    expect(made(later)).toEqual(made(whole));
  },
);
