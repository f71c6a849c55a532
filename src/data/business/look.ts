import { eq, isNull, sql } from 'drizzle-orm';
import type { Db, Tx } from '@/data/db/database';
import { prepared } from '@/data/db/statements';
import { bills, businesses, revisions } from '@/data/schema';
import { lookOf, type Look } from '@/domain/business/look';
import { getBusiness } from './businesses';

/** For the documents that are saved from now on. */
export async function chooseLook(tx: Tx, businessId: string, look: Look): Promise<void> {
  tx.nameChange('business', (await getBusiness(tx, businessId)).name);
  await tx.update(businesses).set(lookOf(look)).where(eq(businesses.id, businessId));
}

const oneWithoutLanguage = prepared((db) =>
  db.select({ serial: bills.serial }).from(bills).where(isNull(bills.language)).limit(1),
);

/**
 * Bills of format 1 that followed the phone's language are upgraded without one, since SQL cannot know it. This gives
 * them the app's. Nothing that they print changes, so it is no change to the books.
 */
export async function keepLanguageOfOldBills(db: Db, language: string): Promise<void> {
  if (!(await oneWithoutLanguage(db).get())) return;
  // The bills go last, so that a kill in between leaves the work to be found again.
  await db
    .update(revisions)
    .set({ bill: sql`json_set(${revisions.bill}, '$.language', ${language})` })
    .where(sql`${revisions.bill} ->> 'language' is null`);
  await db.update(bills).set({ language }).where(isNull(bills.language));
}
