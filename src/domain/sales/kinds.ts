// What each kind of document does. Sums and queries ask this table, so a new kind counts only where its row says.
import type { Role } from '@/domain/parties/role';

export const KINDS = ['bill', 'creditNote', 'estimate', 'challan', 'purchase', 'purchaseReturn'] as const;
export type Kind = (typeof KINDS)[number];

/** Adds the document's figures, takes them off, or leaves the total alone. */
type Effect = 1 | -1 | 0;

export interface KindRules {
  /** What follows the prefix in its numbers, as in TC-CN-0001. Without a mark, the series may restart each April. */
  seriesMark: string | null;
  /** Whom it is with. */
  role: Role;
  sales: Effect;
  purchases: Effect;
  /** On what a customer owes, or a supplier is owed. */
  balance: Effect;
  stock: Effect;
  /** How a GST return reports its amounts. Null if it reports none. */
  filedAs: 'invoice' | 'creditNote' | null;
  /** How a GST return counts its numbers among the documents issued. Null if it does not. */
  issuedAs: 'invoice' | 'creditNote' | 'challan' | null;
  /** Its lines are taken back from the document that it names, so it is neither typed nor edited. */
  isReturn: boolean;
  /** Make bill turns it into one. */
  becomesBill: boolean;
}

export const KIND_RULES = {
  bill: {
    seriesMark: null,
    role: 'customer',
    sales: 1,
    purchases: 0,
    balance: 1,
    stock: -1,
    filedAs: 'invoice',
    issuedAs: 'invoice',
    isReturn: false,
    becomesBill: false,
  },
  creditNote: {
    seriesMark: 'CN',
    role: 'customer',
    sales: -1,
    purchases: 0,
    balance: -1,
    stock: 1,
    filedAs: 'creditNote',
    issuedAs: 'creditNote',
    isReturn: true,
    becomesBill: false,
  },
  estimate: {
    seriesMark: 'ES',
    role: 'customer',
    sales: 0,
    purchases: 0,
    balance: 0,
    stock: 0,
    filedAs: null,
    issuedAs: null,
    isReturn: false,
    becomesBill: true,
  },
  challan: {
    seriesMark: 'DC',
    role: 'customer',
    sales: 0,
    purchases: 0,
    balance: 0,
    stock: -1,
    filedAs: null,
    issuedAs: 'challan',
    isReturn: false,
    becomesBill: true,
  },
  purchase: {
    seriesMark: 'PUR',
    role: 'supplier',
    sales: 0,
    purchases: 1,
    balance: 1,
    stock: 1,
    filedAs: null,
    issuedAs: null,
    isReturn: false,
    becomesBill: false,
  },
  purchaseReturn: {
    seriesMark: 'PRT',
    role: 'supplier',
    sales: 0,
    purchases: -1,
    balance: -1,
    stock: -1,
    filedAs: null,
    issuedAs: null,
    isReturn: true,
    becomesBill: false,
  },
} as const satisfies Record<Kind, KindRules>;

/** The kinds whose rows have these values. A text or a screen that is keyed by them must cover each one. */
export type KindWith<Rules extends Partial<KindRules>> = {
  [Each in Kind]: (typeof KIND_RULES)[Each] extends Rules ? Each : never;
}[Kind];

/** It is typed in the editor. */
export const isTyped = (kind: Kind): kind is KindWith<{ isReturn: false }> => !KIND_RULES[kind].isReturn;

/** What the business hands to a customer. */
export type HandedOutKind = KindWith<{ role: 'customer' }>;
const isHandedOut = (kind: Kind): kind is HandedOutKind => KIND_RULES[kind].role === 'customer';
export const HANDED_OUT_KINDS = KINDS.filter(isHandedOut);

/** What a sale's draft can be saved as. */
export const TYPED_KINDS = KINDS.filter((kind) => isTyped(kind) && isHandedOut(kind));

export const becomesBill = (kind: Kind): kind is KindWith<{ becomesBill: true }> =>
  KIND_RULES[kind].becomesBill;

export const rulesOf = ({ kind }: { kind: Kind }): KindRules => KIND_RULES[kind];

export const kindsWhere = (test: (rules: KindRules) => boolean): Kind[] =>
  KINDS.filter((kind) => test(KIND_RULES[kind]));

/** It has to be paid: a bill by its customer, a purchase to its supplier. */
export const isPayable = (document: { kind: Kind }): boolean => rulesOf(document).balance > 0;

/** It sells to a customer. A counter, a kitchen and a monthly repeat are for these alone. */
export const isSale = (document: { kind: Kind }): boolean => rulesOf(document).sales > 0;

/** A purchase, or a return of one. */
export const isWithSupplier = (document: { kind: Kind }): boolean => !isHandedOut(document.kind);

/** The kind of document that takes back some of this one. */
export const returnKindOf = (document: { kind: Kind }): Kind =>
  kindsWhere(({ isReturn, role }) => isReturn && role === rulesOf(document).role)[0]!;
