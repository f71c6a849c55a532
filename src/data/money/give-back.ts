// What becomes of a bill's money when the bill is lowered, credited or cancelled.
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import type { Db, Moment, Tx } from '@/data/db/database';
import { getCustomer } from '@/data/parties/customers';
import { allocations, entries } from '@/data/schema';
import { fillInOrder } from '@/domain/base/amounts';
import { dayInIndia, type Day } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import { Overpaid, type GiveBack } from '@/domain/money/overpayment';
import { METHODS, type Method } from '@/domain/money/payments';
import { rulesOf } from '@/domain/sales/kinds';
import type { BillMoney } from './bill-payments';
import { addEntries, listLiveEntries, onBill, reviseEntry } from './entries';
import { readItems } from './items';
import { rebalance } from './ledger';

interface Change {
  /** The bill before the change, or the one that it replaces. */
  before: BillMoney;
  how: GiveBack | null;
  /** A refund takes its day. */
  creditNote?: { id: string; date: Day };
}

/** Call it in place of `rebalance`. Without the owner's answer, it throws `Overpaid` if there is an excess. */
export async function giveBackExcess(
  tx: Tx,
  billId: string,
  { before, how, creditNote }: Change,
  moment: Moment,
): Promise<void> {
  const { partyId, payable, ownMoney } = (await readItems(tx, [billId]))[0]!;
  // What an earlier customer's account had paid goes back to that account unasked.
  const paise = (partyId === before.customerId ? before.paid : Math.min(before.paid, ownMoney)) - payable;
  const mayBeNeverPaid = !creditNote && ownMoney > payable;

  if (paise > 0) {
    if (!how || (how === 'neverPaid' && !mayBeNeverPaid)) {
      const customer = partyId ? await getCustomer(tx, partyId) : null;
      throw new Overpaid({
        paise,
        role: rulesOf(before).role,
        payable,
        mayBeNeverPaid,
        methods: await methodsPaidBy(tx, billId),
        customer: customer && {
          name: customer.name,
          otherDues: Math.max(0, customer.balance - dueOf(before, partyId)),
        },
      });
    }
    if (how === 'advance') {
      if (!partyId) throw new AppError('dueNeedsCustomer');
    } else if (how === 'neverPaid') {
      await lowerPayments(tx, billId, payable === 0 ? null : ownMoney - payable, moment.now);
    } else {
      const { businessId } = before;
      const date = creditNote?.date ?? dayInIndia(moment.now);
      const refund = { id: moment.newId(), businessId, partyId, billId, creditNoteId: creditNote?.id };
      await addEntries(tx, [{ ...refund, date, method: how, amount: -paise }], moment.now);
    }
  }
  await rebalance(tx, [billId, before.id]);
}

const dueOf = (bill: BillMoney, partyId: string | null) =>
  bill.payLater && bill.customerId === partyId ? bill.owed : 0;

async function methodsPaidBy(db: Db, billId: string): Promise<Method[]> {
  const sources = db.select({ id: allocations.fromId }).from(allocations).where(eq(allocations.toId, billId));
  const payments = await listLiveEntries(
    db,
    and(or(onBill(billId), inArray(entries.id, sources)), sql`+${entries.amount} > 0`),
  );
  return METHODS.filter((method) => payments.some((payment) => payment.method === method));
}

/** Takes `paise` off the bill's newest payments. Null voids them all, with their refunds. */
async function lowerPayments(tx: Tx, billId: string, paise: number | null, now: number): Promise<void> {
  const noted = (await listLiveEntries(tx, onBill(billId))).reverse();
  const lowered =
    paise === null
      ? noted.map((entry) => [entry, entry.amount] as const)
      : fillInOrder(paise, noted, ({ amount }) => Math.max(0, amount));
  for (const [entry, less] of lowered)
    await reviseEntry(
      tx,
      entry,
      less === entry.amount ? { voidedAt: now } : { amount: entry.amount - less },
      now,
    );
}
