import { and, eq, ne, sql } from 'drizzle-orm';
import {
  chargesGst,
  sellerOf,
  type Artwork,
  type Company,
  type CompanyInput,
  type Payee,
  type Seller,
} from '@/domain/company';
import { dayInIndia } from '@/domain/dates';
import { AppError } from '@/domain/errors';
import { seriesOf } from '@/domain/numbering';
import type { Db, Moment, Tx } from './database';
import { setDraftsInclusive } from './drafts';
import { deleteImage, readImage, storeImage } from './images';
import { bills, companies, sellers } from './schema';
import { readSeries, setNextNumber } from './series';
import { changeSettings, getSettings, type Settings } from './settings';
import { found, param, prepared } from './statements';

const byId = prepared((db) =>
  db
    .select()
    .from(companies)
    .where(eq(companies.id, param('id'))),
);

export async function getCompany(db: Db, id: string) {
  return found(await byId(db).get({ id }));
}

export interface Shop {
  settings: Settings;
  /** Null until the first business is created. */
  company: Company | null;
}

export async function getShop(db: Db): Promise<Shop> {
  const settings = await getSettings(db);
  return {
    settings,
    company: settings.activeCompanyId ? await getCompany(db, settings.activeCompanyId) : null,
  };
}

export async function listCompanies(db: Db): Promise<(Company & { qrLost: boolean })[]> {
  const rows = await db.select().from(companies).orderBy(companies.createdAt, companies.id);
  return Promise.all(
    rows.map(async (row) => ({
      ...row,
      qrLost: row.qrImageId !== null && !(await readImage(db, row.qrImageId)),
    })),
  );
}

export async function getPayee(db: Db, companyId: string): Promise<Payee> {
  const { name, upiId, merchantCode, amountInQr, billLanguage, qrImageId } = await getCompany(db, companyId);
  return { name, upiId, merchantCode, amountInQr, billLanguage, qrImage: await readImage(db, qrImageId) };
}

export async function getArtwork(db: Db, { logoImageId, signatureImageId }: Seller): Promise<Artwork> {
  return { logo: await readImage(db, logoImageId), signature: await readImage(db, signatureImageId) };
}

export async function getCompanyForEditing(db: Db, id: string, now: number) {
  const company = await getCompany(db, id);
  const { next } = await readSeries(db, id, seriesOf(company, 'bill', dayInIndia(now)));
  const qrImage = await readImage(db, company.qrImageId);
  const input: CompanyInput = { ...company, ...(await getArtwork(db, company)), nextNumber: next, qrImage };
  return {
    input,
    archived: company.archived,
    qrLost: company.qrImageId !== null && !qrImage,
    hasBills: await hasBills(db, id),
  };
}

/** Creates the company, which then becomes the active one, or updates it. */
export async function saveCompany(tx: Tx, id: string, input: CompanyInput, moment: Moment): Promise<void> {
  const { nextNumber, billPrefix, restartEachApril, gstInclusiveDefault, roundToRupee } = input;
  const { upiId, merchantCode, amountInQr, billLanguage } = input;
  const billSeries = seriesOf(input, 'bill', dayInIndia(moment.now));
  await checkPrefixFree(tx, id, input, billSeries);
  await setNextNumber(tx, id, billSeries, nextNumber);

  const before = await byId(tx).get({ id });
  const keep = (dataUri: string | null, currentId: string | null = null) =>
    storeImage(tx, { companyId: id, currentId, dataUri }, moment);
  // A picture needs its company's row, which a new company gets only below.
  if (!before) await tx.run(sql`pragma defer_foreign_keys = on`);
  const qrImageId = await keep(input.qrImage, before?.qrImageId);
  if (before?.qrImageId && before.qrImageId !== qrImageId) await deleteImage(tx, before.qrImageId);
  // An earlier logo or signature stays, for the bills that carry it.
  const seller = sellerOf({
    ...input,
    logoImageId: await keep(input.logo, before?.logoImageId),
    signatureImageId: await keep(input.signature, before?.signatureImageId),
  });
  const sellerChanged = !before || JSON.stringify(sellerOf(before)) !== JSON.stringify(seller);
  const sellerVersion = (before?.sellerVersion ?? 0) + (sellerChanged ? 1 : 0);
  const set = {
    ...seller,
    sellerVersion,
    billPrefix,
    restartEachApril,
    gstInclusiveDefault,
    roundToRupee,
    upiId,
    merchantCode,
    amountInQr,
    billLanguage,
    qrImageId,
  };
  await tx
    .insert(companies)
    .values({ id, ...set, archived: false, createdAt: moment.now })
    .onConflictDoUpdate({ target: companies.id, set });
  if (sellerChanged) await tx.insert(sellers).values({ companyId: id, version: sellerVersion, ...seller });
  if (!before) await changeSettings(tx, { activeCompanyId: id });
  else if (!chargesGst(before)) await setDraftsInclusive(tx, id, gstInclusiveDefault);
}

/** Under one GSTIN no number may repeat, so a prefix that another company has or has billed with is taken. */
async function checkPrefixFree(db: Db, id: string, input: CompanyInput, billSeries: string): Promise<void> {
  if (!input.gstin) return;
  const others = await db
    .select()
    .from(companies)
    .where(and(eq(companies.gstin, input.gstin), ne(companies.id, id)));
  for (const other of others) {
    if (
      other.billPrefix === input.billPrefix ||
      (await readSeries(db, other.id, billSeries)).highestUsed > 0
    ) {
      throw new AppError('prefixShared', { field: 'billPrefix', params: { name: other.name } });
    }
  }
}

/** Brings it back first, if it was archived. */
export async function switchCompany(tx: Tx, id: string): Promise<void> {
  await tx.update(companies).set({ archived: false }).where(eq(companies.id, id));
  await changeSettings(tx, { activeCompanyId: id });
}

export async function archiveCompany(tx: Tx, id: string): Promise<void> {
  await stepAside(tx, id);
  await tx.update(companies).set({ archived: true }).where(eq(companies.id, id));
}

/** Its products and drafts go with it. Deleting the only company returns the app to its first run. */
export async function deleteCompany(tx: Tx, id: string): Promise<void> {
  if (await hasBills(tx, id)) throw new AppError('companyHasBills');
  if ((await tx.$count(companies)) > 1) await stepAside(tx, id);
  await tx.delete(companies).where(eq(companies.id, id));
}

/** Makes sure that a company other than this one is the active one. */
async function stepAside(tx: Tx, id: string): Promise<void> {
  if ((await getSettings(tx)).activeCompanyId !== id) return;
  const other = await tx
    .select({ id: companies.id })
    .from(companies)
    .where(and(eq(companies.archived, false), ne(companies.id, id)))
    .orderBy(companies.createdAt)
    .get();
  if (!other) throw new AppError('lastCompany');
  await changeSettings(tx, { activeCompanyId: other.id });
}

async function hasBills(db: Db, id: string): Promise<boolean> {
  return (
    (await db.select({ entry: bills.entry }).from(bills).where(eq(bills.companyId, id)).limit(1)).length > 0
  );
}

export async function stopRounding(tx: Tx, id: string): Promise<void> {
  await tx.update(companies).set({ roundToRupee: false }).where(eq(companies.id, id));
}
