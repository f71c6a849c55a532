import fc from 'fast-check';
import { sumOf } from '@/domain/base/amounts';
import { allocate, positionOf, release, type Allocation, type Item, type OpenItem } from './allocation';

const paise = fc.integer({ min: 0, max: 1000 });
const given = (all: Allocation[], id) => sumOf(all, (held) => (held.fromId === id ? held.amount : 0));
const received = (all: Allocation[], id) => sumOf(all, (held) => (held.toId === id ? held.amount : 0));

/** The account, with serial 0, is among them. */
const openItems = fc
  .array(
    fc.record({
      date: fc.constantFrom('2027-01-05', '2027-01-06', '2027-01-07'),
      amount: fc.integer({ min: -1000, max: 1000 }),
    }),
    { maxLength: 12 },
  )
  .map((items): OpenItem[] => items.map((item, serial) => ({ ...item, serial, id: `item ${serial}` })));

const anItem = fc.record<Item>({
  id: fc.constant('item'),
  partyId: fc.constantFrom('asha', 'asha', 'asha', 'babu', null),
  payable: paise,
  ownMoney: paise,
  isDue: fc.boolean(),
  settlements: paise,
  received: paise,
  given: paise,
});

function leftAfter(open: OpenItem[]) {
  const made = allocate('asha', open);
  return open.map((item) => ({
    ...item,
    left: item.amount + given(made, item.id) - received(made, item.id),
  }));
}

describe('allocate', () => {
  test('keeps the balance, overdraws nothing, and leaves no due beside an advance', () => {
    fc.assert(
      fc.property(openItems, (open) => {
        const after = leftAfter(open);
        expect(sumOf(after, ({ left }) => left)).toBe(sumOf(open, ({ amount }) => amount));
        for (const { amount, left } of after) {
          expect(left).toBeGreaterThanOrEqual(Math.min(amount, 0));
          expect(left).toBeLessThanOrEqual(Math.max(amount, 0));
        }
        expect(after.some(({ left }) => left > 0) && after.some(({ left }) => left < 0)).toBe(false);
        expect(allocate('asha', open).filter(({ amount }) => amount <= 0)).toEqual([]);
      }),
    );
  });

  test('pays nothing of a due while the opening balance or an older due is unpaid', () => {
    fc.assert(
      fc.property(openItems, (open) => {
        const after = leftAfter(open);
        for (const paid of after.filter(({ amount, left }) => left < amount && amount > 0)) {
          const isOlder = ({ serial, date }: OpenItem) =>
            paid.serial > 0 &&
            (serial === 0 || date < paid.date || (date === paid.date && serial < paid.serial));
          expect(after.filter((other) => other.left > 0 && isOlder(other))).toEqual([]);
        }
      }),
    );
  });

  test('does not depend on the order in which the items were read', () => {
    fc.assert(
      fc.property(openItems, (open) => {
        expect(allocate('asha', [...open].reverse())).toEqual(allocate('asha', open));
      }),
    );
  });
});

describe('release', () => {
  const held = fc
    .array(fc.tuple(fc.constantFrom('in', 'out', 'other'), fc.integer({ min: 1, max: 400 })), {
      maxLength: 8,
    })
    .map((all) =>
      all.map(([way, amount], serial) => ({
        serial,
        amount,
        partyId: 'asha',
        fromId: way === 'out' ? 'item' : 'payment',
        toId: way === 'in' ? 'item' : 'bill',
      })),
    );
  const afterRelease = (item: Item, before) => {
    const lowered = release<(typeof before)[number]>([item], before);
    return before.map((each) => lowered.find(({ serial }) => serial === each.serial) ?? each);
  };

  test('leaves an item all that it can still give or take, and no more', () => {
    fc.assert(
      fc.property(anItem, held, (item, before) => {
        const after = afterRelease(item, before);
        const needs = item.partyId === 'asha' ? item.payable - item.ownMoney : 0;
        expect(given(after, 'item')).toBe(Math.min(given(before, 'item'), Math.max(0, -needs)));
        expect(received(after, 'item')).toBe(
          item.isDue ? Math.min(received(before, 'item'), Math.max(0, needs)) : 0,
        );
      }),
    );
  });

  test('takes the newest first, and touches no allocation between other items', () => {
    fc.assert(
      fc.property(anItem, held, (item, before) => {
        const after = afterRelease(item, before);
        for (const cut of after.filter(({ serial, amount }) => amount < before[serial].amount)) {
          expect([cut.fromId, cut.toId]).toContain('item');
          const newer = after
            .slice(cut.serial + 1)
            .filter((each) => each.fromId === cut.fromId && each.toId === cut.toId);
          expect(newer.filter(({ amount }) => amount > 0)).toEqual([]);
        }
      }),
    );
  });
});

test('what an item charges is paid, settled or owed, and a settlement never becomes free money', () => {
  fc.assert(
    fc.property(anItem, (item) => {
      const { paid, settled, owed, open } = positionOf(item);
      expect(paid + settled + owed).toBe(item.payable);
      expect(Math.min(settled, owed, item.settlements - settled)).toBeGreaterThanOrEqual(0);
      expect(Math.min(open, 0)).toBe(Math.min(positionOf({ ...item, settlements: 0 }).open, 0));
      if (!item.isDue) expect(open).toBeLessThanOrEqual(0);
    }),
  );
});
