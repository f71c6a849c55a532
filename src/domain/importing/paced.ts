import type { Task } from '@/domain/base/long-work';

/** A phone gets through this many rows of the slowest step in a few milliseconds. */
const STRIDE = 20;

/** Works through the items, and lets the screen draw on the way. */
export async function paced<Item>(
  items: readonly Item[],
  task: Task,
  work: (item: Item, at: number) => unknown,
): Promise<void> {
  for (let at = 0; at < items.length; at++) {
    if (at % STRIDE === 0) await task.progress(at / items.length);
    work(items[at]!, at);
  }
}
