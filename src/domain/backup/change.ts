/**
 * What one act of the owner's did to the books. An act can do several of these, as a sale can add a customer, and is
 * then named by the first.
 */
export const ACTS = [
  'saved',
  'edited',
  'cancelled',
  'payment',
  'refund',
  'settlement',
  'expense',
  'cash',
  'entryCorrected',
  'lastNumber',
  'repaired',
  'repeat',
  'businessDeleted',
  'business',
  'bill',
  'customer',
  'stock',
  'product',
  'other',
  'draft',
] as const;

export type Act = (typeof ACTS)[number];

export interface Change {
  act: Act;
  /** A document's number, or a name. Blank where there is none, or where the act was about many. */
  subject: string;
  paise: number | null;
}

/** Changes that one set of books has and another lacks. */
export interface ChangeList {
  count: number;
  /** The newest few. */
  newest: (Change & { at: number })[];
}
