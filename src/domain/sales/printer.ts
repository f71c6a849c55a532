import type { Paper } from './paper';

export const ROLLS = ['roll58', 'roll80'] as const satisfies Paper[];
export type Roll = (typeof ROLLS)[number];

/** How many dots the head of a receipt printer has, at 8 to the millimetre. */
export const DOTS_ACROSS: Record<Roll, number> = { roll58: 384, roll80: 576 };

export type PrinterLink = 'bluetooth' | 'serial';

export interface FoundPrinter {
  link: PrinterLink;
  /** Means something only to the phone or the browser that found it. */
  id: string;
  /** Empty where the printer gives none. */
  name: string;
}

/** The receipt printer that this device prints straight to. */
export interface Printer extends FoundPrinter {
  roll: Roll;
  everyBill: boolean;
  /** For a printer that prints rubbish at the usual pace. */
  slow: boolean;
}

/** A picture as rows of levels, from 0 for black to 255 for white. */
export interface Shades {
  width: number;
  height: number;
  levels: Uint8Array;
}
