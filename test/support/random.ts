import { createHash } from 'node:crypto';

/** The same choices for the same seed. */
export function seeded(seed: number) {
  let pool = Buffer.alloc(0);
  let draws = 0;
  function between(min: number, max: number): number {
    if (pool.length === 0)
      pool = createHash('shake128', { outputLength: 4096 }).update(`${seed} ${draws++}`).digest();
    const value = pool.readUInt32LE();
    pool = pool.subarray(4);
    return min + (value % (max - min + 1));
  }
  return {
    between,
    chance: (percent: number) => between(1, 100) <= percent,
    pick: <T>(items: readonly T[]): T => items[between(0, items.length - 1)]!,
  };
}
