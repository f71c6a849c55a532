import { and, eq, ne, sql } from 'drizzle-orm';
import type { Db, Moment, Tx } from '@/data/db/database';
import { found, param, prepared } from '@/data/db/statements';
import { setDraftsInclusive } from '@/data/sales/drafts';
import { bills, businesses, sellers } from '@/data/schema';
import { dayInIndia } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import {
  chargesGst,
  sellerOf,
  type Artwork,
  type Business,
  type BusinessInput,
  type Payee,
  type Seller,
} from '@/domain/business/business';
import { seriesOf } from '@/domain/business/numbering';
import { deleteImage, readImage, storeImage } from './images';
import { readSeries, setNextNumber } from './series';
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
}

export async function getSetup(db: Db): Promise<Setup> {
  const settings = await getSettings(db);
  return {
    settings,
    business: settings.activeBusinessId ? await getBusiness(db, settings.activeBusinessId) : null,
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
  const { name, upiId, merchantCode, amountInQr, billLanguage, qrImageId } = await getBusiness(
    db,
    businessId,
  );
  return { name, upiId, merchantCode, amountInQr, billLanguage, qrImage: await readImage(db, qrImageId) };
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
    hasBills: await hasBills(db, id),
  };
}

/** Creates the business, which then becomes the active one, or updates it. */
export async function saveBusiness(tx: Tx, id: string, input: BusinessInput, moment: Moment): Promise<void> {
  const { nextNumber, billPrefix, restartEachApril, gstInclusiveDefault, roundToRupee } = input;
  const { upiId, merchantCode, amountInQr, billLanguage } = input;
  const billSeries = seriesOf(input, 'bill', dayInIndia(moment.now));
  await checkPrefixFree(tx, id, input, billSeries);
  await setNextNumber(tx, id, billSeries, nextNumber);

  tx.nameChange('business', input.name);
  const before = await byId(tx).get({ id });
  const storePicture = (dataUri: string | null, currentId: string | null = null) =>
    storeImage(tx, { businessId: id, currentId, dataUri }, moment);
  // A picture refers to its business's row, which for a new business is inserted only further down.
  if (!before) await tx.run(sql`pragma defer_foreign_keys = on`);
  const qrImageId = await storePicture(input.qrImage, before?.qrImageId);
  if (before?.qrImageId && before.qrImageId !== qrImageId) await deleteImage(tx, before.qrImageId);
  // An earlier logo or signature is not deleted, because saved bills still print it.
  const seller = sellerOf({
    ...input,
    logoImageId: await storePicture(input.logo, before?.logoImageId),
    signatureImageId: await storePicture(input.signature, before?.signatureImageId),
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
    .insert(businesses)
    .values({ id, ...set, archived: false, createdAt: moment.now })
    .onConflictDoUpdate({ target: businesses.id, set });
  if (sellerChanged) await tx.insert(sellers).values({ businessId: id, version: sellerVersion, ...seller });
  if (!before) await changeSettings(tx, { activeBusinessId: id });
  else if (!chargesGst(before)) await setDraftsInclusive(tx, id, gstInclusiveDefault);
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

/**
 * Deletes a business that has no bills, with its products and drafts. Deleting the only one returns the app to
 * its first run.
 */
export async function deleteBusiness(tx: Tx, id: string): Promise<void> {
  if (await hasBills(tx, id)) throw new AppError('businessHasBills');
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

async function hasBills(db: Db, id: string): Promise<boolean> {
  return (
    (await db.select({ serial: bills.serial }).from(bills).where(eq(bills.businessId, id)).limit(1)).length >
    0
  );
}

export async function stopRounding(tx: Tx, id: string): Promise<void> {
  await tx.update(businesses).set({ roundToRupee: false }).where(eq(businesses.id, id));
}
