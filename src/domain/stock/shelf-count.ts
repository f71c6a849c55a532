// A shelf that is being counted. Nothing here touches the stock until it is saved.
import type { Day } from '@/domain/base/dates';
import { checkQuantity } from '@/domain/base/typed-numbers';

/** A product as it stood when its count began. What is sold after that moment still comes off the count. */
export interface Sighting {
  productId: string;
  name: string;
  unit: string;
  /** Null if its stock was not kept. */
  was: number | null;
  date: Day;
  /** The serial of the last document before it. */
  place: number;
}

export interface Counted extends Sighting {
  qtyMilli: number;
}

/** Both lists have the latest first. */
export interface ShelfCount {
  counted: Counted[];
  /** Scanned codes that no product has. */
  unknown: { code: string; times: number }[];
}

export const EMPTY_SHELF: ShelfCount = { counted: [], unknown: [] };

export const isEmptyShelf = ({ counted, unknown }: ShelfCount): boolean =>
  counted.length + unknown.length === 0;

export const countedOf = (shelf: ShelfCount, productId: string): Counted | undefined =>
  shelf.counted.find((each) => each.productId === productId);

export const withoutProduct = (shelf: ShelfCount, productId: string): ShelfCount => ({
  ...shelf,
  counted: shelf.counted.filter((each) => each.productId !== productId),
});

/** A whole count, which takes the place of any earlier one. */
export const withCount = (shelf: ShelfCount, seen: Sighting, qtyMilli: number): ShelfCount => ({
  ...shelf,
  counted: [{ ...seen, qtyMilli }, ...withoutProduct(shelf, seen.productId).counted],
});

const plus = (qtyMilli: number, more: number) => (qtyMilli + more > 0 ? checkQuantity(qtyMilli + more) : 0);

/** Adds to a product's count, and brings it to the top. */
export function withMore(shelf: ShelfCount, seen: Sighting, qtyMilli: number): ShelfCount {
  const before = countedOf(shelf, seen.productId);
  return withCount(shelf, before ?? seen, plus(before?.qtyMilli ?? 0, qtyMilli));
}

/** Changes a count where it stands, so that its row stays under the thumb. */
export const withStep = (shelf: ShelfCount, productId: string, qtyMilli: number): ShelfCount => ({
  ...shelf,
  counted: shelf.counted.map((each) =>
    each.productId === productId ? { ...each, qtyMilli: plus(each.qtyMilli, qtyMilli) } : each,
  ),
});

export const withoutCode = (shelf: ShelfCount, code: string): ShelfCount => ({
  ...shelf,
  unknown: shelf.unknown.filter((each) => each.code !== code),
});

export function withUnknownCode(shelf: ShelfCount, code: string): ShelfCount {
  const times = (shelf.unknown.find((each) => each.code === code)?.times ?? 0) + 1;
  return { ...shelf, unknown: [{ code, times }, ...withoutCode(shelf, code).unknown] };
}
