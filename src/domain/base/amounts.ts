/** Amounts are integer paise, quantities thousandths and percentages basis points. */
export const RUPEE = 100;
export const ONE_UNIT = 1000;
export const HUNDRED_PERCENT = 10_000;

/** `value × numerator ÷ denominator`, half-up. In BigInt, because the product can pass 2^53. */
export function scale(value: number, numerator: number, denominator: number): number {
  const divisor = BigInt(denominator);
  return Number((2n * BigInt(value) * BigInt(numerator) + divisor) / (2n * divisor));
}

export function roundToRupee(paise: number): number {
  return scale(paise, 1, RUPEE) * RUPEE;
}

export function sumOf<T>(items: readonly T[], figure: (item: T) => number): number {
  return items.reduce((sum, item) => sum + figure(item), 0);
}

/** Shares `total` out in order, each taking as much as it has room for. Those that get nothing are left out. */
export function fillInOrder<T>(
  total: number,
  items: readonly T[],
  roomOf: (item: T) => number,
): [T, number][] {
  let rest = total;
  return items.flatMap((item): [T, number][] => {
    const share = Math.min(rest, roomOf(item));
    rest -= share;
    return share > 0 ? [[item, share]] : [];
  });
}
