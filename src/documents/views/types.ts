import type { Look } from '@/domain/business/look';
import type { Copy } from '@/domain/sales/paper';

export interface Row {
  label: string;
  value: string;
}

export interface Party {
  name: string;
  details: string[];
  /** With its label. */
  gstin: string | null;
}

/** A line for a narrow layout. The lines' `gross` figures add up to the subtotal. */
export interface LineView {
  name: string;
  /** 2 × ₹15. Blank for a charge. */
  quantityAndRate: string;
  /** The line's note or serial number, its HSN, its GST rate and its own discount. */
  detail: string | null;
  gross: string;
}

export interface Cell {
  text: string;
  /** Small print under the text. */
  note?: string;
}

export interface Table {
  /** A `name` takes the spare width and wraps; a `figure` never wraps. */
  columns: { heading: string; kind: 'label' | 'name' | 'figure' }[];
  rows: Cell[][];
}

/** The owner's own picture, or a code drawn as an SVG path on a square grid. */
export type Qr = { image: string } | { side: number; path: string };

export interface Payment {
  /** Null without a QR. */
  caption: string | null;
  qr: Qr | null;
  upiLine: string | null;
}

/** The total less the `steps` is what is `due`. */
export interface Balance {
  steps: Row[];
  due: Row;
}

/** The customer's whole account when the bill went on it. Its `steps` add up to what was `due`. */
export interface Tab extends Balance {
  /** Names the day on which the figures stood. */
  caption: string;
}

/** Stands below a total whose prices had GST in them. With the round-off, its rows add up to that total. */
export interface BreakUp {
  caption: string;
  rows: Row[];
}

/** A bill as ready-to-print text. The preview, the page and the message only lay it out. */
export interface BillView {
  language: string;
  look: Look;
  /** Without an extension. */
  fileName: string;
  title: string;
  /** What each copy is headed. Null where the law asks for no copies. */
  copyLabels: Record<Copy, string> | null;
  /** The word "Draft" on a draft. */
  number: string;
  date: string;
  /** The bill that a credit note names, or the supplier's own number. */
  against: string | null;
  stamp: string | null;
  /** What the law has a bill headed with: the composition scheme's words, or the endorsement for an SEZ. */
  declaration: string | null;
  logo: string | null;
  seller: Party;
  /** Its `details` end with its GSTIN. */
  buyer: Omit<Party, 'gstin'>;
  /** For the layouts that do not label a customer: says which way a supplier's goods went. */
  buyerCaption: string | null;
  /** Where the goods go, if not to the buyer's address. */
  shipTo: { label: string; details: string[] } | null;
  /** The PO number, the due date, the place of supply and the like. */
  facts: Row[];
  lines: LineView[];
  /** The rows between `lines` and `total`. Each tax head is given by rate, here or in `breakUp`. */
  summary: Row[];
  breakUp: BreakUp | null;
  /** For a page: these stand in place of `lines`, `summary` and `breakUp`. */
  wide: { items: Table; taxes: Table | null; summary: Row[]; breakUp: BreakUp | null };
  /** For a roll: these are added to the narrow layout. */
  slip: { time: string | null; itemCount: string; saved: string | null };
  total: Row;
  balance: Balance | null;
  tab: Tab | null;
  amountInWords: string;
  notes: string | null;
  footer: string | null;
  payment: Payment | null;
  /** The account for a transfer. Left off wherever `payment` is, but it can stand without one. */
  bank: { label: string; rows: Row[] } | null;
  /** The seller's standing terms. */
  terms: { label: string; lines: string[] } | null;
  signatory: { signedFor: string; signature: string | null; caption: string } | null;
  labels: { number: string; date: string; buyer: string; amountInWords: string; notes: string };
}
