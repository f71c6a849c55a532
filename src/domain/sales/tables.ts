import type { Dish, Draft } from './bill';
import { isItem } from './charges';

/** Stands for a bill that is on no table. */
export const TAKEAWAY = 0;

export const tableOf = (draft: Pick<Draft, 'table'>): number => draft.table ?? TAKEAWAY;

/** The business's tables, and any beyond them that still has a bill, so that having fewer tables hides no order. */
export function tablesShown(count: number, occupied: number[]): number[] {
  const own = Array.from({ length: count }, (_, index) => index + 1);
  return [...new Set([...own, ...occupied])].filter((table) => table !== TAKEAWAY).sort((a, b) => a - b);
}

/** Adds up like dishes, and leaves out those that come to nothing. A dish with another note is another dish. */
function netDishes(dishes: Dish[]): Dish[] {
  const sums = new Map<string, Dish>();
  for (const { name, unit, note, qtyMilli } of dishes) {
    const key = JSON.stringify([name, unit, note]);
    sums.set(key, { name, unit, note, qtyMilli: (sums.get(key)?.qtyMilli ?? 0) + qtyMilli });
  }
  return [...sums.values()].filter(({ qtyMilli }) => qtyMilli !== 0);
}

const takenBack = (dish: Dish): Dish => ({ ...dish, qtyMilli: -dish.qtyMilli });

export const dishesOf = ({ lines }: Pick<Draft, 'lines'>): Dish[] => netDishes(lines.filter(isItem));

export interface KitchenOrder {
  table: number;
  cook: Dish[];
  /** Sent before, and since taken off the bill. */
  cancel: Dish[];
}

/** What the kitchen has not heard yet, or null if it has heard everything. */
export function newForKitchen(draft: Draft): KitchenOrder | null {
  const changes = netDishes([...dishesOf(draft), ...(draft.sentToKitchen ?? []).map(takenBack)]);
  if (changes.length === 0) return null;
  return {
    table: tableOf(draft),
    cook: changes.filter(({ qtyMilli }) => qtyMilli > 0),
    cancel: changes.filter(({ qtyMilli }) => qtyMilli < 0).map(takenBack),
  };
}

/** Whether a bill whose orders go to the kitchen has a dish that did not. */
export const hasForgottenDish = (draft: Draft): boolean =>
  draft.sentToKitchen !== undefined && Boolean(newForKitchen(draft)?.cook.length);
