// What each kind of document does. Sums and queries ask this table, so a new kind counts only where its row says.

export const KINDS = ['bill', 'creditNote', 'estimate', 'challan'] as const;
export type Kind = (typeof KINDS)[number];

/** Adds the document's figures, takes them off, or leaves the total alone. */
type Effect = 1 | -1 | 0;

export interface KindRules {
  /** What follows the prefix in its numbers, as in TC-CN-0001. Without a mark, the series may restart each April. */
  seriesMark: string | null;
  sales: Effect;
  /** On what the party owes. */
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
    sales: 1,
    balance: 1,
    stock: -1,
    filedAs: 'invoice',
    issuedAs: 'invoice',
    isReturn: false,
    becomesBill: false,
  },
  creditNote: {
    seriesMark: 'CN',
    sales: -1,
    balance: -1,
    stock: 1,
    filedAs: 'creditNote',
    issuedAs: 'creditNote',
    isReturn: true,
    becomesBill: false,
  },
  estimate: {
    seriesMark: 'ES',
    sales: 0,
    balance: 0,
    stock: 0,
    filedAs: null,
    issuedAs: null,
    isReturn: false,
    becomesBill: true,
  },
  challan: {
    seriesMark: 'DC',
    sales: 0,
    balance: 0,
    stock: -1,
    filedAs: null,
    issuedAs: 'challan',
    isReturn: false,
    becomesBill: true,
  },
} as const satisfies Record<Kind, KindRules>;

/** The kinds whose rows have these values. A text or a screen that is keyed by them must cover each one. */
export type KindWith<Rules extends Partial<KindRules>> = {
  [Each in Kind]: (typeof KIND_RULES)[Each] extends Rules ? Each : never;
}[Kind];

/** It is typed in the editor. */
export const isTyped = (kind: Kind): kind is KindWith<{ isReturn: false }> => !KIND_RULES[kind].isReturn;
export const TYPED_KINDS = KINDS.filter(isTyped);

export const becomesBill = (kind: Kind): kind is KindWith<{ becomesBill: true }> =>
  KIND_RULES[kind].becomesBill;

export const rulesOf = ({ kind }: { kind: Kind }): KindRules => KIND_RULES[kind];

export const kindsWhere = (test: (rules: KindRules) => boolean): Kind[] =>
  KINDS.filter((kind) => test(KIND_RULES[kind]));

/** The party has to pay it. */
export const isPayable = (document: { kind: Kind }): boolean => rulesOf(document).balance > 0;
