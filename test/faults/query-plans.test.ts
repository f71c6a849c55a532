// The statements are those that the data functions issue as they run, so a changed query is checked as it is.
import { getBusinessForEditing, getPayee, getSetup, listBusinesses } from '@/data/business/businesses';
import { hasTakenCard } from '@/data/money/counter-sale';
import { listEntriesFor, listRefundsOn } from '@/data/money/entry-reads';
import { listTakings } from '@/data/money/takings';
import { listAccount, listUnmarked, readAccount } from '@/data/parties/accounts';
import { listCustomers, suggestCustomers } from '@/data/parties/customer-list';
import { findLookalikes, getCustomer, totalToCollect } from '@/data/parties/customers';
import { listProducts } from '@/data/products/product-list';
import { findByBarcode } from '@/data/products/products';
import { listCategories, listTiles } from '@/data/products/tiles';
import { readReport, salesOn } from '@/data/reports/reports';
import { listBills, totalOfBills } from '@/data/sales/bill-list';
import {
  getEditLock,
  latestBill,
  listRevisions,
  listDerivedDocuments,
  nextBillNumber,
} from '@/data/sales/bills';
import { findDraft, keepDraft, listDrafts } from '@/data/sales/drafts';
import { dayInIndia } from '@/domain/base/dates';
import { aLine } from '@test/support/bills';
import { openNodeDriver } from '@test/support/node-driver';
import { liveShopDays } from '@test/support/shop-days';

const real = openNodeDriver();
/** Each statement since the last check, with the values of one of its runs. */
const issued = new Map();
const driver = { ...real, query: (sql, params) => (issued.set(sql, params), real.query(sql, params)) };

const ON_BILLS = /^(SCAN|SEARCH) (bills|bill_lines|entries|allocations|open_items|settled_dues)\b/;
/** One business has nearly every bill, so a key of these alone narrows nothing. */
const WIDE_KEY = /\((companyId=\?)?( AND )?(kind=\?)?\)$/;

/** A walk along the key ends when the page is full. With a further condition, that may be never. */
function stopsEarly(sql: string, plan: string[]) {
  const conditions = /from "bills" where (.*?)( order by [^()]*)? limit \S+$/.exec(sql)?.[1];
  // A search reads its text in the index, and no bill.
  // Nearly every document is a bill, so a list of kinds that has that one is soon full.
  const others = conditions?.replace(
    /\(\+"bills"\."kind" = 'bill' or [^()]*\)|(?<!\+)"bills"\."(companyId|kind)" = \?|"bills"\."search"/g,
    '',
  );
  return others?.includes('"bills".') === false && !plan.some((step) => step.includes('TEMP B-TREE'));
}

/** The steps that may read all of the bills, their lines or their payments, or all of one business's. */
async function scans() {
  const found = [];
  // Such an index holds only the rows that are looked for.
  const partial = (await real.query(`select name from pragma_index_list('bills') where partial`, [])).flat();
  const isWide = (step) => WIDE_KEY.test(step) && !partial.some((name) => step.includes(` ${name} `));
  let steps = 0;
  for (const [sql, params] of issued) {
    // Their plans list look-ups for foreign keys, which run only to mend a broken key.
    if (/^insert into "(companies|sellers)"/.test(sql)) continue;
    const plan = (await real.query(`EXPLAIN QUERY PLAN ${sql}`, params)).map((row) => String(row[3]));
    for (const step of plan.filter((each) => ON_BILLS.test(each))) {
      steps++;
      if (/^SCAN|AUTOMATIC/.test(step) || (isWide(step) && !stopsEarly(sql, plan))) found.push({ step, sql });
    }
  }
  expect(steps).toBeGreaterThan(0);
  return found;
}

let shop, bill, customerId, businessId, today;

beforeAll(async () => {
  ({ shop } = await liveShopDays(1, 300, undefined, driver));
  bill = await shop.bill({ customerName: 'Ramesh', lines: [aLine({ productId: await shop.addProduct() })] });
  ({ customerId, businessId } = bill);
  today = dayInIndia(shop.now);
});
afterEach(() => issued.clear());

test('no write of a shop’s days scans: saving, editing, cancelling, payments, credit notes, merging', async () => {
  expect(issued.size).toBeGreaterThan(40);
  expect(await scans()).toEqual([]);
});

const twoPages = async (db, filter) => {
  await listBills(db, { businessId, ...filter }, null);
  await listBills(db, { businessId, ...filter }, { date: today, serial: 50 });
};

const SCREENS = {
  async 'the Bills tab'(db) {
    await getSetup(db);
    await listBusinesses(db);
    await listDrafts(db, businessId);
    await salesOn(db, businessId, today);
    await totalToCollect(db, businessId);
    await twoPages(db, {});
  },
  async 'search and filters'(db) {
    await twoPages(db, { query: 'ramesh 12' });
    await twoPages(db, { customerId });
    for (const status of ['sales', 'due', 'unmarked', 'paid', 'cancelled', 'creditNote', 'estimate']) {
      await twoPages(db, { status, period: { from: today, to: today } });
    }
  },
  async 'the editor'(db) {
    await keepDraft(db, businessId, { ...bill, id: 'typed' }, { parked: false, now: shop.now });
    await findDraft(db, 'typed');
    await listTiles(db, businessId, today, null);
    await listTiles(db, businessId, today, null, 'Drinks');
    await listCategories(db, businessId);
    await listProducts(db, { businessId, query: 'tea', archived: false }, null);
    await findByBarcode(db, businessId, '8901030865275');
    await suggestCustomers(db, businessId, '');
    await suggestCustomers(db, businessId, 'ram');
    await findLookalikes(db, businessId, { name: 'Rmesh', phone: '9876543210' });
    await latestBill(db, businessId);
    await hasTakenCard(db, businessId);
    await nextBillNumber(db, (await getSetup(db)).business, today);
  },
  async 'a bill'(db) {
    await getEditLock(db, bill);
    await listDerivedDocuments(db, bill.id);
    await listRevisions(db, bill.id);
    await listEntriesFor(db, bill.id);
    await listRefundsOn(db, bill.id);
    await getPayee(db, businessId);
    await getBusinessForEditing(db, businessId, shop.now);
  },
  async customers(db) {
    for (const owing of [true, false]) await listCustomers(db, { businessId, query: '', owing }, null);
    await readAccount(db, await getCustomer(db, customerId));
    await listAccount(db, customerId, { place: [today, shop.now, 1, 1], balance: 0 });
    await listUnmarked(db, customerId);
  },
  async 'a day’s report'(db) {
    const period = { from: today, to: today };
    await readReport(db, businessId, period);
    await listTakings(db, { businessId, period, method: 'cash' }, null);
    await listTakings(db, { businessId, period }, null);
    const behindTax = { period, line: { hsn: '0902', gstBp: 500 }, figure: 'lineTax' };
    await twoPages(db, behindTax);
    await totalOfBills(db, { businessId, ...behindTax });
  },
};

test.each(Object.keys(SCREENS))('%s: no query scans', async (name) => {
  await shop.read(SCREENS[name]);
  expect(await scans()).toEqual([]);
});

test.each(['due', 'unmarked', 'cancelled', 'creditNote', 'estimate'])(
  'the %s filter does not scan',
  async (status) => {
    await shop.read((db) => twoPages(db, { status }));
    expect(await scans()).toEqual([]);
  },
);

test.each([
  'select id from "bills" where "bills"."companyId" = ? and "bills"."grandTotal" > 5 limit 5',
  'select count(*) from bill_lines where hsn = ?',
  'select sum(grandTotal) from bills where companyId = ?',
  'select id from bills where companyId = ? order by grandTotal limit 5',
])('the check would catch %p', async (sql) => {
  await driver.query(sql, ['x']);
  expect(await scans()).toHaveLength(1);
});
