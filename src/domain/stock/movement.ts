import type { Day } from '@/domain/base/dates';
import type { Kind } from '@/domain/sales/kinds';
import type { StockNote } from './stock';

interface Moved {
  id: string;
  date: Day;
  /** What it did to the stock. For a count, that is the difference that it found. Null if nothing, or if unknown. */
  change: number | null;
  /** The stock just after it. Null while the stock was not kept, and for a cost or a voided note. */
  after: number | null;
}

export interface DocumentMovement extends Moved {
  kind: Kind;
  number: string;
  party: string;
  /** What one unit cost, on a purchase. */
  costPaise: number | null;
}

export interface NoteMovement extends Moved, StockNote {
  voided: boolean;
}

/** A row of a product's stock page. */
export type Movement = DocumentMovement | NoteMovement;

export const isNote = (movement: Movement): movement is NoteMovement => 'voided' in movement;
