// A saved document keeps the details that it printed. A copy of it must tell a detail that has been corrected
// since from one that was meant for that document alone, such as a second branch's GSTIN.

export const PRINTED_DETAILS = ['name', 'phone', 'gstin', 'address'] as const;
export type PrintedDetail = (typeof PRINTED_DETAILS)[number];

/** The values that a customer or a product once had, by `detailKey`, each with the time when it was replaced. */
export type FormerDetails = Record<string, number>;

export const detailKey = (field: string, value: string): string => `${field}:${value}`;

/** Whether a value that was written down at the time `since` has been replaced after that. */
export function wasReplaced(former: FormerDetails, field: string, value: string, since: number): boolean {
  return (former[detailKey(field, value)] ?? -Infinity) >= since;
}

export function replacedBetween(
  before: Record<PrintedDetail, string> & { sez: boolean },
  after: Record<PrintedDetail, string> & { sez: boolean },
  now: number,
): FormerDetails {
  const changed = ([...PRINTED_DETAILS, 'sez'] as const).filter((field) => before[field] !== after[field]);
  return Object.fromEntries(changed.map((field) => [detailKey(field, String(before[field])), now]));
}
