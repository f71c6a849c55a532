import { getArtwork, getPayee, getSetup, listBusinesses } from '@/data/business/businesses';
import { readCashDay } from '@/data/cash-book/cash-book';
import { expensesByCategory } from '@/data/cash-book/expenses';
import type { Database, Db } from '@/data/db/database';
import { takingsIn } from '@/data/money/takings';
import { readAccount } from '@/data/parties/accounts';
import { listCustomers } from '@/data/parties/customer-list';
import { findSamePerson, totalToCollect } from '@/data/parties/customers';
import { listProducts } from '@/data/products/product-list';
import { allProducts } from '@/data/products/products';
import { listRepeats } from '@/data/regulars/repeats';
import { listTurns } from '@/data/regulars/rounds';
import { readProfit } from '@/data/reports/profit';
import { listBills } from '@/data/sales/bill-list';
import { getBill, listRevisions, nextBillNumber } from '@/data/sales/bills';
import { listDrafts } from '@/data/sales/drafts';

const EVER = { from: '2000-01-01', to: '2100-01-01' };
const ids = ({ rows }) => rows.map(({ id }) => id);
const each = (list, read) => Promise.all(list.map(read));

async function ofBusiness(db: Db, business) {
  const businessId = business.id;
  const found = async (query: string) => ({
    bills: ids(await listBills(db, { businessId, query }, null)),
    products: ids(await listProducts(db, { businessId, query, archived: false }, null)),
    customers: ids(await listCustomers(db, { businessId, query }, null)),
  });
  const partiesOf = async (role) =>
    each((await listCustomers(db, { businessId, role, query: '' }, null)).rows, async (party) => ({
      ...party,
      account: await readAccount(db, party),
    }));
  const documentsOf = async (role) =>
    each(ids(await listBills(db, { businessId, role }, null)), async (id) => ({
      ...(await getBill(db, id)),
      revisions: await listRevisions(db, id),
    }));
  return {
    business,
    payee: await getPayee(db, businessId),
    artwork: await getArtwork(db, business),
    nextNumber: await nextBillNumber(db, business, '2027-03-31'),
    products: await allProducts(db, businessId),
    customers: await partiesOf('customer'),
    suppliers: await partiesOf('supplier'),
    bills: await documentsOf('customer'),
    purchases: await documentsOf('supplier'),
    profit: await readProfit(db, businessId, EVER),
    expenses: await expensesByCategory(db, businessId, EVER),
    cashBook: await readCashDay(db, businessId, '2027-01-06'),
    drafts: await listDrafts(db, businessId),
    repeats: await listRepeats(db, businessId),
    billsToSend: await listTurns(db, businessId, { what: 'bills' }, '2027-03-31'),
    takings: await takingsIn(db, businessId, EVER),
    toCollect: await totalToCollect(db, businessId),
    // Search keys are stored too, so a change to how they are made needs a migration.
    found: await each(['CAFÉ', 'क़ुल्फ़ी', '0002'], found),
    known: await findSamePerson(db, businessId, { name: 'CAFE Up-stairs', phone: '' }),
  };
}

/** A small shop as the app reads it, in plain JSON. */
export async function whatItHolds(database: Database) {
  const held = await database.read(async (db) => {
    const { activeBusinessId, language, counterMode, paper } = (await getSetup(db)).settings;
    return {
      settings: { activeBusinessId, language, counterMode, paper },
      businesses: await each(await listBusinesses(db), (business) => ofBusiness(db, business)),
    };
  });
  return JSON.parse(JSON.stringify(held));
}
