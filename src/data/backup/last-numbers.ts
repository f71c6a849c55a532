// A restore must not hand out a number that a customer already holds. This phone's own numbers are carried over, and
// the owner is asked about those that another phone may have given.
import { and, eq, isNotNull } from 'drizzle-orm';
import { getBusiness } from '@/data/business/businesses';
import { awaitsLastNumber, nextOf, readStoredSeries, storeSeries, type Series } from '@/data/business/series';
import { getSettings } from '@/data/business/settings';
import type { Db, Tx } from '@/data/db/database';
import { bills, businesses, series } from '@/data/schema';
import { saidOf, type AskedSeries, type LastNumbers } from '@/domain/backup/last-number';
import type { Day, Period } from '@/domain/base/dates';
import type { Business } from '@/domain/business/business';
import { formatNumber, seriesOf } from '@/domain/business/numbering';
import { KIND_RULES, HANDED_OUT_KINDS } from '@/domain/sales/kinds';

type Named = { name: string; gstin: string };

const isSameBusiness = (one: Named, other: Named) =>
  one.gstin && other.gstin ? one.gstin === other.gstin : one.name.toLowerCase() === other.name.toLowerCase();

/** Makes every number that was used in `from` count as used in `into`. */
export async function copyUsedNumbers(from: Db, into: Tx): Promise<void> {
  const [sources, targets] = [await from.select().from(businesses), await into.select().from(businesses)];
  const targetSeries = await into.select().from(series);
  for (const used of await from.select().from(series)) {
    await markUsed(into, used);
    // An owner with a new phone may set the business up again, and bill with it, before finding the backup.
    const recreated = sources.find(
      ({ id }) => id === used.businessId && !targets.some((other) => other.id === id),
    );
    for (const { id } of targets.filter((target) => recreated && isSameBusiness(target, recreated))) {
      if (targetSeries.some((other) => other.businessId === id && other.name === used.name))
        await markUsed(into, { ...used, businessId: id });
    }
  }
}

/** It never lowers a series. */
async function markUsed(tx: Tx, used: Series): Promise<void> {
  const own = await readStoredSeries(tx, used.businessId, used.name);
  await storeSeries(tx, {
    ...used,
    highestUsed: Math.max(own.highestUsed, used.highestUsed),
    next: Math.max(own.next, used.highestUsed + 1),
    lastSaid: Math.max(own.lastSaid, used.lastSaid),
  });
}

/** For data that this phone set aside: whatever the owner has said since then takes the place of these answers. */
export async function forgetAnswers(tx: Tx): Promise<void> {
  await tx.update(series).set({ question: null, lastSaid: 0 });
}

/**
 * The businesses of the `backup` that may have billed on another phone after it was made: those that are not on this
 * phone, and those whose numbers go further in the backup.
 */
export async function listBilledElsewhere(phone: Db, backup: Db): Promise<string[]> {
  const idsIn = async (db: Db) =>
    (await db.select({ id: businesses.id }).from(businesses)).map(({ id }) => id);
  const [onPhone, ownSeries] = [await idsIn(phone), await phone.select().from(series)];
  // The numbers alone may have been rescued from a damaged database.
  const known = new Set(onPhone.length > 0 ? onPhone : ownSeries.map(({ businessId }) => businessId));
  for (const inBackup of await backup.select().from(series)) {
    const own = await readStoredSeries(phone, inBackup.businessId, inBackup.name);
    if (nextOf(inBackup) > nextOf(own)) known.delete(inBackup.businessId);
  }
  return (await idsIn(backup)).filter((id) => !known.has(id));
}

/**
 * Stops the business's numbering until the owner has said how far it went in that period. A new financial year may
 * have started a new series meanwhile, so both ends count.
 */
export async function openLastNumberQuestion(tx: Tx, businessId: string, since: Period): Promise<void> {
  const business = await getBusiness(tx, businessId);
  const names = HANDED_OUT_KINDS.flatMap((kind) =>
    [since.from, since.to].map((day) => seriesOf(business, kind, day)),
  );
  for (const name of new Set(names))
    await storeSeries(tx, { ...(await readStoredSeries(tx, businessId, name)), question: 'open' });
}

/** A business may have had a kind's mark as its prefix before that kind existed. */
const kindOf = (name: string, billPrefix: string) =>
  HANDED_OUT_KINDS.find(
    (kind) => name !== `${billPrefix}-` && `-${name}`.endsWith(`-${KIND_RULES[kind].seriesMark}-`),
  ) ?? 'bill';

/**
 * The series to ask the owner about: those of every business in use that awaits an answer, or else those whose answer
 * the active business can still change. Empty once a bill has taken a number.
 */
export async function listAskedSeries(db: Db, today: Day): Promise<AskedSeries[]> {
  const { activeBusinessId } = await getSettings(db);
  const inUse = await db
    .select()
    .from(businesses)
    .where(eq(businesses.archived, false))
    .orderBy(businesses.createdAt);
  const open: AskedSeries[] = [];
  for (const business of inUse) {
    if (await awaitsLastNumber(db, business.id)) open.push(...(await listQuestioned(db, business)));
  }
  const active = inUse.find(({ id }) => id === activeBusinessId);
  if (open.length > 0 || !active) return open;
  const answered = await listQuestioned(db, active);
  return answered.some(({ name }) => name === seriesOf(active, 'bill', today)) ? answered : [];
}

async function listQuestioned(
  db: Db,
  { id: businessId, name: businessName, billPrefix }: Business,
): Promise<AskedSeries[]> {
  const rows = await db
    .select()
    .from(series)
    .where(and(eq(series.businessId, businessId), isNotNull(series.question)))
    .orderBy(series.name);
  const asked: AskedSeries[] = [];
  for (const { name, next, highestUsed, question, lastSaid } of rows) {
    // While the question is open, an earlier answer is all that is known of the numbers.
    const known = question === 'open' ? lastSaid : 0;
    const last = Math.max(highestUsed, known);
    const bill = await db
      .select({ date: bills.date })
      .from(bills)
      .where(and(eq(bills.businessId, businessId), eq(bills.number, formatNumber(name, last))))
      .get();
    asked.push({
      businessId,
      businessName,
      name,
      kind: kindOf(name, billPrefix),
      last,
      date: bill?.date ?? null,
      next,
      known,
      lastSaid,
    });
  }
  return asked.sort(
    (one, other) => HANDED_OUT_KINDS.indexOf(one.kind) - HANDED_OUT_KINDS.indexOf(other.kind),
  );
}

/** Takes the owner's answer, or changes it. A series that `said` leaves out went no further than is known. */
export async function answerLastNumbers(tx: Tx, said: LastNumbers, today: Day): Promise<void> {
  for (const asked of await listAskedSeries(tx, today)) {
    const { businessId, name, known } = asked;
    const before = await readStoredSeries(tx, businessId, name);
    const after: Series = { ...before, question: 'answered', lastSaid: saidOf(said, asked) ?? known };
    await storeSeries(tx, after);
    if (nextOf(after) !== nextOf(before)) tx.nameChange('lastNumber', formatNumber(name, nextOf(after) - 1));
  }
}
