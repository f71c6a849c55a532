import { and, eq, ne, sql } from 'drizzle-orm';
import type { Db, Moment, Tx } from '@/data/db/database';
import { found, param, prepared } from '@/data/db/statements';
import { setDraftsInclusive } from '@/data/sales/drafts';
import { bills, businesses, customers, drafts, entries, products, sellers } from '@/data/schema';
import { dayInIndia } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import { bankAccountOf } from '@/domain/business/bank-account';
import {
  chargesGst,
  sellerOf,
  type Artwork,
  type Business,
  type Payee,
  type Seller,
} from '@/domain/business/business';
import type { BusinessInput } from '@/domain/business/business-form';
import { checkPrefixChange, seriesOf } from '@/domain/business/numbering';
import { readImage, storeImage } from './images';
import { deleteUnused } from './leftovers';
import { awaitsLastNumber, readSeries, setNextNumber } from './series';
import { changeSettings, getSettings, type Settings } from './settings';

const byId = prepared((db) =>
  db
    .select()
    .from(businesses)
    .where(eq(businesses.id, param('id'))),
);

export async function getBusiness(db: Db, id: string) {
  return found(await byId(db).get({ id }));
}

export interface Setup {
  settings: Settings;
  /** Null until the first business is created. */
  business: Business | null;
  /** Whether that business can number nothing until the owner has said what its last number was. */
  awaitsLastNumber: boolean;
}

export async function getSetup(db: Db): Promise<Setup> {
  const settings = await getSettings(db);
  const id = settings.activeBusinessId;
  return {
    settings,
    business: id ? await getBusiness(db, id) : null,
    awaitsLastNumber: id !== null && (await awaitsLastNumber(db, id)),
  };
}

export async function listBusinesses(db: Db): Promise<(Business & { qrLost: boolean })[]> {
  const rows = await db.select().from(businesses).orderBy(businesses.createdAt, businesses.id);
  return Promise.all(
    rows.map(async (row) => ({
      ...row,
      qrLost: row.qrImageId !== null && !(await readImage(db, row.qrImageId)),
    })),
  );
}

export async function getPayee(db: Db, businessId: string): Promise<Payee> {
  const business = await getBusiness(db, businessId);
  const { name, upiId, merchantCode, amountInQr, qrImageId } = business;
  const qrImage = await readImage(db, qrImageId);
  const qrLost = qrImageId !== null && !qrImage;
  return { ...bankAccountOf(business), name, upiId, merchantCode, amountInQr, qrImage, qrLost };
}

export async function getArtwork(db: Db, { logoImageId, signatureImageId }: Seller): Promise<Artwork> {
  return { logo: await readImage(db, logoImageId), signature: await readImage(db, signatureImageId) };
}

export async function getBusinessForEditing(db: Db, id: string, now: number) {
  const business = await getBusiness(db, id);
  const { next } = await readSeries(db, id, seriesOf(business, 'bill', dayInIndia(now)));
  const qrImage = await readImage(db, business.qrImageId);
  const input: BusinessInput = {
    ...business,
    ...(await getArtwork(db, business)),
    nextNumber: next,
    qrImage,
  };
  return {
    input,
    archived: business.archived,
    qrLost: business.qrImageId !== null && !qrImage,
    hasBooks: await hasBooks(db, id),
    belongings: await countBelongings(db, id),
  };
}

/** Creates the business, which then becomes the active one, or updates it. */
export async function saveBusiness(tx: Tx, id: string, input: BusinessInput, moment: Moment): Promise<void> {
  const { nextNumber, billPrefix, restartEachApril, gstInclusiveDefault, roundToRupee } = input;
  const { upiId, merchantCode, amountInQr, billLanguage } = input;
  const billSeries = seriesOf(input, 'bill', dayInIndia(moment.now));
  const before = await byId(tx).get({ id });
  checkPrefixChange(before?.billPrefix, billPrefix);
  await checkPrefixFree(tx, id, input, billSeries);
  await setNextNumber(tx, id, billSeries, nextNumber);

  tx.nameChange('business', input.name);
  const storePicture = (dataUri: string | null, currentId: string | null = null) =>
    storeImage(tx, { businessId: id, currentId, dataUri }, moment);
  // A picture refers to its business's row, which for a new business is inserted only further down.
  if (!before) await tx.run(sql`pragma defer_foreign_keys = on`);
  const qrImageId = await storePicture(input.qrImage, before?.qrImageId);
  const seller = sellerOf({
    ...input,
    logoImageId: await storePicture(input.logo, before?.logoImageId),
    signatureImageId: await storePicture(input.signature, before?.signatureImageId),
  });
  const sellerChanged = !before || JSON.stringify(sellerOf(before)) !== JSON.stringify(seller);
  const sellerVersion = (before?.sellerVersion ?? 0) + (sellerChanged ? 1 : 0);
  const set = {
    ...seller,
    ...bankAccountOf(input),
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
    .insert(businesses)
    .values({ id, ...set, archived: false, createdAt: moment.now })
    .onConflictDoUpdate({ target: businesses.id, set });
  if (sellerChanged) await tx.insert(sellers).values({ businessId: id, version: sellerVersion, ...seller });
  if (!before) return changeSettings(tx, { activeBusinessId: id });
  await deleteUnused(tx, id, sellerChanged ? before.sellerVersion : null);
  if (!chargesGst(before)) await setDraftsInclusive(tx, id, gstInclusiveDefault);
}

/** Under one GSTIN no number may repeat, so a prefix that another business has or has billed with is taken. */
async function checkPrefixFree(db: Db, id: string, input: BusinessInput, billSeries: string): Promise<void> {
  if (!input.gstin) return;
  const others = await db
    .select()
    .from(businesses)
    .where(and(eq(businesses.gstin, input.gstin), ne(businesses.id, id)));
  for (const other of others) {
    if (
      other.billPrefix === input.billPrefix ||
      (await readSeries(db, other.id, billSeries)).highestUsed > 0
    ) {
      throw new AppError('prefixShared', { field: 'billPrefix', params: { name: other.name } });
    }
  }
}

/** Makes the business the active one, and restores it if it was archived. */
export async function switchBusiness(tx: Tx, id: string): Promise<void> {
  if ((await getBusiness(tx, id)).archived)
    await tx.update(businesses).set({ archived: false }).where(eq(businesses.id, id));
  await changeSettings(tx, { activeBusinessId: id });
}

export async function archiveBusiness(tx: Tx, id: string): Promise<void> {
  await activateAnother(tx, id);
  await tx.update(businesses).set({ archived: true }).where(eq(businesses.id, id));
}

/** What deleting the business would take with it. */
async function countBelongings(db: Db, id: string) {
  return {
    products: await db.$count(products, eq(products.businessId, id)),
    drafts: await db.$count(drafts, eq(drafts.businessId, id)),
  };
}

/**
 * Deletes a business that has no books, with its products and drafts. Deleting the only one returns the app to
 * its first run.
 */
export async function deleteBusiness(tx: Tx, id: string): Promise<void> {
  if (await hasBooks(tx, id)) throw new AppError('businessHasBooks');
  tx.nameChange('businessDeleted', (await getBusiness(tx, id)).name);
  if ((await tx.$count(businesses)) > 1) await activateAnother(tx, id);
  await tx.delete(businesses).where(eq(businesses.id, id));
}

/** Makes sure that a business other than this one is the active one. */
async function activateAnother(tx: Tx, id: string): Promise<void> {
  if ((await getSettings(tx)).activeBusinessId !== id) return;
  const other = await tx
    .select({ id: businesses.id })
    .from(businesses)
    .where(and(eq(businesses.archived, false), ne(businesses.id, id)))
    .orderBy(businesses.createdAt)
    .get();
  if (!other) throw new AppError('lastBusiness');
  await changeSettings(tx, { activeBusinessId: other.id });
}

/** Whether it has any document, customer or payment. */
async function hasBooks(db: Db, id: string): Promise<boolean> {
  for (const table of [bills, customers, entries]) {
    if (await db.select({ id: table.id }).from(table).where(eq(table.businessId, id)).limit(1).get())
      return true;
  }
  return false;
}

export async function stopRounding(tx: Tx, id: string): Promise<void> {
  await tx.update(businesses).set({ roundToRupee: false }).where(eq(businesses.id, id));
}

export async function setKeepsStock(tx: Tx, id: string, keepsStock: boolean): Promise<void> {
  await tx.update(businesses).set({ keepsStock }).where(eq(businesses.id, id));
}

export async function setTables(tx: Tx, id: string, tables: number): Promise<void> {
  await tx.update(businesses).set({ tables }).where(eq(businesses.id, id));
}
