import { and, eq, notExists, or, sql } from 'drizzle-orm';
import type { Tx } from '@/data/db/database';
import { bills, businesses, images, revisions, sellers } from '@/data/schema';

/**
 * Deletes the business's `replacedVersion` of its printed details, unless a document or an earlier version of one
 * prints it, and then the pictures that nothing shows any more.
 */
export async function deleteUnused(
  tx: Tx,
  businessId: string,
  replacedVersion: number | null,
): Promise<void> {
  const one = { one: sql`1` };
  if (replacedVersion !== null) {
    const inBill = and(eq(bills.businessId, businessId), eq(bills.sellerVersion, replacedVersion));
    const inRevision = sql`(${revisions.bill} ->> 'businessId', ${revisions.bill} ->> 'sellerVersion') = (${businessId}, ${replacedVersion})`;
    await tx
      .delete(sellers)
      .where(
        and(
          eq(sellers.businessId, businessId),
          eq(sellers.version, replacedVersion),
          notExists(tx.select(one).from(bills).where(inBill)),
          notExists(tx.select(one).from(revisions).where(inRevision)),
        ),
      );
  }
  const printed = or(eq(sellers.logoImageId, images.id), eq(sellers.signatureImageId, images.id));
  await tx
    .delete(images)
    .where(
      and(
        eq(images.businessId, businessId),
        notExists(tx.select(one).from(sellers).where(printed)),
        notExists(tx.select(one).from(businesses).where(eq(businesses.qrImageId, images.id))),
      ),
    );
}
