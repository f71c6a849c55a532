import { readAccount } from '@/data/accounts';
import { listBills } from '@/data/bill-list';
import { getBill, listRevisions, nextBillNumber } from '@/data/bills';
import { getArtwork, getPayee, getShop, listCompanies } from '@/data/companies';
import { findSamePerson, listCustomers, totalToCollect } from '@/data/customers';
import type { Database, Db } from '@/data/database';
import { listDrafts } from '@/data/drafts';
import { allProducts, listProducts } from '@/data/products';
import { takingsIn } from '@/data/takings';

const EVER = { from: '2000-01-01', to: '2100-01-01' };
const ids = ({ rows }) => rows.map(({ id }) => id);
const each = (list, read) => Promise.all(list.map(read));

async function ofCompany(db: Db, company) {
  const companyId = company.id;
  const found = async (query: string) => ({
    bills: ids(await listBills(db, { companyId, query }, null)),
    products: ids(await listProducts(db, { companyId, query, archived: false }, null)),
    customers: ids(await listCustomers(db, { companyId, query }, null)),
  });
  return {
    company,
    payee: await getPayee(db, companyId),
    artwork: await getArtwork(db, company),
    nextNumber: await nextBillNumber(db, company, '2027-03-31'),
    products: await allProducts(db, companyId),
    customers: await each(
      (await listCustomers(db, { companyId, query: '' }, null)).rows,
      async (customer) => ({
        ...customer,
        account: await readAccount(db, customer),
      }),
    ),
    bills: await each(ids(await listBills(db, { companyId }, null)), async (id) => ({
      ...(await getBill(db, id)),
      revisions: await listRevisions(db, id),
    })),
    drafts: await listDrafts(db, companyId),
    takings: await takingsIn(db, companyId, EVER),
    toCollect: await totalToCollect(db, companyId),
    // Search keys are stored too, so a change to how they are made needs a migration.
    found: await each(['CAFÉ', 'क़ुल्फ़ी', '0002'], found),
    known: await findSamePerson(db, companyId, { name: 'CAFE Up-stairs', phone: '' }),
  };
}

/** A small shop as the app reads it, in plain JSON. */
export async function whatItHolds(database: Database) {
  const held = await database.read(async (db) => {
    const { activeCompanyId, language, counterMode, paper } = (await getShop(db)).settings;
    return {
      settings: { activeCompanyId, language, counterMode, paper },
      companies: await each(await listCompanies(db), (company) => ofCompany(db, company)),
    };
  });
  return JSON.parse(JSON.stringify(held));
}
