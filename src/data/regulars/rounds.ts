// Who is in a round of Send to all, and how far it has come.
import { and, between, desc, eq, exists, gt, inArray, lte, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Db, Tx } from '@/data/db/database';
import { insertRows } from '@/data/db/statements';
import { withRoleIn } from '@/data/parties/customers';
import { isUnmarked } from '@/data/sales/bill-sql';
import { withRole } from '@/data/sales/kind-sql';
import { bills, customers, ticks } from '@/data/schema';
import { partsOf, type Day, type Period } from '@/domain/base/dates';
import { NAMED_PERIODS } from '@/domain/base/periods';
import { roundStart, tickHolds, type Round, type Turn, type TurnState } from '@/domain/regulars/round';

const BILLS: Round = { what: 'bills' };

const keyOf = (round: Round) =>
  round.what === 'statements' ? `${round.period.from} ${round.period.to}` : round.what;

function roundOf(key: string): Round {
  const [from = '', to] = key.split(' ');
  return to ? { what: 'statements', period: { from, to } } : { what: 'reminders' };
}

const inRound = (businessId: string, round: Round) =>
  and(eq(ticks.businessId, businessId), eq(ticks.round, keyOf(round)));

const hasBillThat = (db: Db, which: SQL | undefined) =>
  exists(
    db
      .select({ id: bills.id })
      .from(bills)
      .where(and(eq(bills.customerId, customers.id), which)),
  );

/** What was paid at the counter is on no tab, unless it came out of an advance. */
const hadOnTab = (db: Db, { from, to }: Period) =>
  hasBillThat(db, and(between(bills.date, from, to), eq(bills.status, 'final'), eq(bills.payLater, true)));

function listMembers(db: Db, businessId: string, round: Round) {
  if (round.what === 'bills') {
    const queued = db.select({ id: ticks.subjectId }).from(ticks).where(inRound(businessId, round));
    return db
      .select({ id: bills.id, name: customers.name, paise: bills.grandTotal })
      .from(bills)
      .innerJoin(customers, eq(customers.id, bills.customerId))
      .where(and(inArray(bills.id, queued), eq(bills.status, 'final')))
      .orderBy(bills.serial);
  }
  const owes = gt(customers.balance, 0);
  const belongs =
    round.what === 'statements'
      ? or(
          and(owes, or(gt(customers.opening, 0), lte(customers.dueSince, round.period.to))),
          hadOnTab(db, round.period),
          hasBillThat(db, and(isUnmarked, lte(bills.date, round.period.to))),
        )
      : owes;
  return db
    .select({ id: customers.id, name: customers.name, paise: customers.balance })
    .from(customers)
    .where(and(withRoleIn(businessId, 'customer'), belongs))
    .orderBy(customers.search, customers.id);
}

export async function listTurns(db: Db, businessId: string, round: Round, today: Day): Promise<Turn[]> {
  const stored = await db.select().from(ticks).where(inRound(businessId, round));
  const states = new Map(
    stored.filter(({ day }) => tickHolds(round, day, today)).map((tick) => [tick.subjectId, tick.state]),
  );
  const members = await listMembers(db, businessId, round);
  return members.map((member) => ({ ...member, state: states.get(member.id) ?? 'waiting' }));
}

const countWaiting = async (db: Db, businessId: string, round: Round, today: Day) =>
  (await listTurns(db, businessId, round, today)).filter(({ state }) => state === 'waiting').length;

export const countBillsToSend = (db: Db, businessId: string, today: Day): Promise<number> =>
  countWaiting(db, businessId, BILLS, today);

const LAST_MONTH_UNTIL = 10;

/** The round that was left unfinished in the last few days, or else the statements that are most likely due. */
export async function likelyRound(db: Db, businessId: string, today: Day): Promise<Round> {
  const latest = await db
    .select({ key: ticks.round })
    .from(ticks)
    .where(
      and(
        eq(ticks.businessId, businessId),
        ne(ticks.round, keyOf(BILLS)),
        between(ticks.day, roundStart(today), today),
      ),
    )
    .orderBy(desc(ticks.day), desc(sql`rowid`))
    .limit(1)
    .get();
  if (latest && (await countWaiting(db, businessId, roundOf(latest.key), today)) > 0)
    return roundOf(latest.key);

  const [thisMonth, lastMonth] = [NAMED_PERIODS.thisMonth(today), NAMED_PERIODS.lastMonth(today)];
  async function hasTabs(period: Period) {
    const unmarked = hasBillThat(db, and(isUnmarked, between(bills.date, period.from, period.to)));
    const anyone = and(withRoleIn(businessId, 'customer'), or(hadOnTab(db, period), unmarked));
    return (await db.$count(customers, anyone)) > 0;
  }
  const looksBack = partsOf(today).date <= LAST_MONTH_UNTIL || !(await hasTabs(thisMonth));
  return { what: 'statements', period: looksBack && (await hasTabs(lastMonth)) ? lastMonth : thisMonth };
}

export async function tick(
  tx: Tx,
  businessId: string,
  round: Round,
  { id: subjectId, state }: { id: string; state: TurnState },
  day: Day,
): Promise<void> {
  // A new row each time, since `likelyRound` takes the last row of a day for the latest.
  await tx.delete(ticks).where(and(inRound(businessId, round), eq(ticks.subjectId, subjectId)));
  await tx.insert(ticks).values({ businessId, round: keyOf(round), subjectId, state, day });
}

/** Puts everyone who is in that `state` back to waiting. */
export async function untick(tx: Tx, businessId: string, round: Round, state: TurnState): Promise<void> {
  await tx
    .update(ticks)
    .set({ state: 'waiting' })
    .where(and(inRound(businessId, round), eq(ticks.state, state)));
}

/** For an owner who sends no more of the monthly bills. They stay on their tabs. */
export async function skipWaitingBills(tx: Tx, businessId: string): Promise<void> {
  await tx
    .update(ticks)
    .set({ state: 'skipped' })
    .where(and(inRound(businessId, BILLS), eq(ticks.state, 'waiting')));
}

/** Starts a round of bills. Any that the last round never came to stay in it. */
export async function queueBills(tx: Tx, businessId: string, ids: string[], day: Day): Promise<void> {
  await tx.delete(ticks).where(and(inRound(businessId, BILLS), ne(ticks.state, 'waiting')));
  const round = keyOf(BILLS);
  await insertRows(
    tx,
    ticks,
    ids.map((subjectId) => ({ businessId, round, subjectId, state: 'waiting' as const, day })),
  );
}

/** Every customer's bills up to that day which are neither paid nor Pay later, oldest first. */
export function listAllUnmarked(db: Db, businessId: string, until: Day) {
  return db
    .select({ id: bills.id, owed: bills.owed })
    .from(bills)
    .where(
      and(
        eq(bills.businessId, businessId),
        isUnmarked,
        withRole('customer'),
        lte(bills.date, until),
        sql`${bills.customerId} is not null`,
      ),
    )
    .orderBy(bills.date, bills.serial);
}
