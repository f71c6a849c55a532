import { eq } from 'drizzle-orm';
import type { Db, Moment, Tx } from '@/data/db/database';
import { images } from '@/data/schema';
import { isCompletePng } from '@/domain/base/images';

/** Null when there is no picture, or when it is missing or unreadable. */
export async function readImage(db: Db, id: string | null): Promise<string | null> {
  const image = id ? await db.select().from(images).where(eq(images.id, id)).get() : undefined;
  return image && isCompletePng(image.dataUri) ? image.dataUri : null;
}

/** Stores a picture and returns its id, which stays `currentId` if the picture has not changed. */
export async function storeImage(
  tx: Tx,
  {
    businessId,
    currentId,
    dataUri,
  }: { businessId: string; currentId: string | null; dataUri: string | null },
  moment: Moment,
): Promise<string | null> {
  if (dataUri === null) return null;
  if (dataUri === (await readImage(tx, currentId))) return currentId;
  const id = moment.newId();
  await tx.insert(images).values({ id, businessId, dataUri });
  return id;
}
