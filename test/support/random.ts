import { shake128 } from '@noble/hashes/sha3';

/** The same choices for the same seed. */
export function seeded(seed: number) {
  let pool = Buffer.alloc(0);
  let draws = 0;
  function between(min: number, max: number): number {
    if (pool.length === 0) pool = Buffer.from(shake128(`${seed} ${draws++}`, { dkLen: 4096 }));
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
