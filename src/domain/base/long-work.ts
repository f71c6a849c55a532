// What long work, such as a backup, needs: progress, cancelling, and files that are read and written in pieces.

/** A file that is read in pieces, so that its size does not decide the memory used. */
export interface ReadableFile {
  name: string;
  size: number;
  /** Gives fewer bytes where the file ends sooner. */
  read(start: number, length: number): Promise<Uint8Array>;
}

/** Appends to a file. The bytes have been copied by the time it returns. */
export type WriteChunk = (bytes: Uint8Array) => void;

export interface Task {
  signal: AbortSignal;
  /**
   * Call it between pieces of work, with the share done, from 0 to 1. It lets the screen draw, and throws after
   * Cancel. After 1, Cancel is no longer offered.
   */
  progress(done: number): Promise<void>;
}

/** A task for one step of a larger one: its progress from 0 to 1 is reported as `from` to `to`. */
export function partOf(task: Task, from: number, to: number): Task {
  return { signal: task.signal, progress: (done) => task.progress(from + (to - from) * done) };
}

/** Works through the items in turn, and counts each as an equal share of the task. */
export async function inSteps<Item>(
  items: readonly Item[],
  task: Task,
  work: (item: Item, task: Task) => Promise<unknown>,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    const step = partOf(task, index / items.length, (index + 1) / items.length);
    await step.progress(0);
    await work(item, step);
  }
}

/** Hands over `size` items at a time, and lets the screen draw in between. */
export async function inBatches<Item>(
  items: readonly Item[],
  size: number,
  task: Task,
  work: (batch: Item[]) => void,
): Promise<void> {
  for (let at = 0; at < items.length; at += size) {
    await task.progress(at / items.length);
    work(items.slice(at, at + size));
  }
}
