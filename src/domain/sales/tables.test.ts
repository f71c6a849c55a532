import { aBusiness, aLine } from '@test/support/bills';
import { blankDraft, chargeFor } from './draft';
import { dishesOf, newForKitchen, tablesShown } from './tables';
import { tablesForm } from './tables-form';

const dish = (name: string, count: number, note = '') => aLine({ name, qtyMilli: count * 1000, note });
const said = (dishes) =>
  dishes.map(({ name, qtyMilli, note }) => `${qtyMilli / 1000} ${name} ${note}`.trim());

function slip(before, lines) {
  const sentToKitchen = dishesOf({ lines: before });
  const order = newForKitchen({ ...blankDraft('id', aBusiness()), table: 3, lines, sentToKitchen });
  return order && { cook: said(order.cook), cancel: said(order.cancel) };
}

test('the kitchen hears only what is new since the last slip', () => {
  const first = [dish('Dal', 1), dish('Roti', 4)];
  expect(slip([], first)).toEqual({ cook: ['1 Dal', '4 Roti'], cancel: [] });
  expect(slip(first, [dish('Dal', 1), dish('Roti', 6), dish('Lassi', 2)])).toEqual({
    cook: ['2 Roti', '2 Lassi'],
    cancel: [],
  });
});

test('a dish that is taken off, or given another note, is cancelled', () => {
  expect(slip([dish('Dal', 1), dish('Roti', 4)], [dish('Dal', 1, 'no chilli'), dish('Roti', 3)])).toEqual({
    cook: ['1 Dal no chilli'],
    cancel: ['1 Roti', '1 Dal'],
  });
});

test('a price, a charge or a split line is no news to the kitchen', () => {
  const packing = chargeFor({ name: 'Packing', ratePaise: 1000 });
  expect(
    slip([dish('Roti', 4)], [dish('Roti', 3), { ...dish('Roti', 1), ratePaise: 0 }, packing]),
  ).toBeNull();
});

test('a table that has a bill stays in the row when there are fewer tables', () => {
  expect(tablesShown(3, [12, 0, 2])).toEqual([1, 2, 3, 12]);
  expect(tablesShown(0, [0])).toEqual([]);
});

test.each([
  ['', 0],
  ['१२', 12],
  ['60', 60],
  ['61', undefined],
  ['2.5', undefined],
])('“%s” tables reads as %s', (tables, count) => {
  expect(tablesForm.safeParse({ tables }).data?.tables).toBe(count);
});
