// Which money pays which due. An item is anything that can owe or hold money: a bill, a payment on a party's
// account, or that account itself, with its opening balance.
import type { Day } from '@/domain/base/dates';

export interface Item {
  id: string;
  partyId: string | null;
  /** What it charges: a bill's total less its credit notes, or an opening balance. */
  payable: number;
  /** The money that was noted on the item itself, less refunds. This always serves the item first. */
  ownMoney: number;
  /** False for a bill with no payment noted. It is no due, so nothing is set against it. */
  isDue: boolean;
  /** The most that settlements may take off it. */
  settlements: number;
  /** The sums of its allocations. */
  received: number;
  given: number;
}

export interface Allocation {
  partyId: string;
  fromId: string;
  toId: string;
  amount: number;
}

/** Above zero the party owes it. Below zero it is free money. */
export interface OpenItem {
  id: string;
  date: Day;
  /** Its place in the order of saving. Zero for the account, which comes before everything. */
  serial: number;
  amount: number;
}

/** A settlement covers only what money leaves. So it lapses as its bill shrinks, and never becomes money. */
export function positionOf(item: Item): { paid: number; settled: number; owed: number; open: number } {
  const rest = item.payable - item.ownMoney + item.given - item.received;
  const unpaid = Math.max(0, rest);
  const settled = item.isDue ? Math.min(item.settlements, unpaid) : 0;
  const owed = unpaid - settled;
  const open = item.partyId === null ? 0 : Math.min(0, rest) + (item.isDue ? owed : 0);
  return { paid: item.payable - unpaid, settled, owed, open };
}

/**
 * Lowers the allocations that the `changed` items can no longer give or take, the newest first, and returns those.
 * Any other allocation stays, so a paid bill never becomes unpaid through a change to something else.
 */
export function release<Held extends Allocation>(changed: Item[], oldestFirst: Held[]): Held[] {
  const toGive = new Map(changed.map((item) => [item.id, item.ownMoney - item.payable]));
  const toTake = new Map(changed.map((item) => [item.id, item.isDue ? item.payable - item.ownMoney : 0]));
  const partyOf = new Map(changed.map((item) => [item.id, item.partyId]));

  return oldestFirst.flatMap((held) => {
    const ends = [
      [toGive, held.fromId],
      [toTake, held.toId],
    ] as const;
    const room = ends.map(([left, id]) => {
      if (!left.has(id)) return Infinity;
      return partyOf.get(id) === held.partyId ? Math.max(0, left.get(id)!) : 0;
    });
    const amount = Math.min(held.amount, ...room);
    for (const [left, id] of ends) if (left.has(id)) left.set(id, left.get(id)! - amount);
    return amount < held.amount ? [{ ...held, amount }] : [];
  });
}

function oldestFirst<Open extends OpenItem>(items: Open[]): Open[] {
  const dayOf = ({ date, serial }: OpenItem) => (serial === 0 ? '' : date);
  return [...items].sort((a, b) =>
    dayOf(a) === dayOf(b) ? a.serial - b.serial : dayOf(a) < dayOf(b) ? -1 : 1,
  );
}

/** Sets a party's free money against their oldest dues. What is left over is their advance. */
export function allocate(partyId: string, open: OpenItem[]): Allocation[] {
  const items = oldestFirst(open).map((item) => ({ ...item }));
  const dues = items.filter(({ amount }) => amount > 0);
  const allocations: Allocation[] = [];
  let next = 0;
  for (const money of items) {
    for (let due = dues[next]; due && money.amount < 0; due = dues[next]) {
      const amount = Math.min(-money.amount, due.amount);
      allocations.push({ partyId, fromId: money.id, toId: due.id, amount });
      money.amount += amount;
      due.amount -= amount;
      if (due.amount === 0) next++;
    }
  }
  return allocations;
}
