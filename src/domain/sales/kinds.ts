// What each kind of document does. Sums and queries ask this table, so a new kind counts only where its row says.

export const KINDS = ['bill', 'creditNote', 'estimate'] as const;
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
  /** How a GST return lists it. Null if it is in none. */
  filedAs: 'invoice' | 'creditNote' | null;
  /** Its lines are taken back from the document that it names, so it is neither typed nor edited. */
  isReturn: boolean;
  /** Make bill turns it into one. */
  becomesBill: boolean;
}

export const KIND_RULES: Record<Kind, KindRules> = {
  bill: {
    seriesMark: null,
    sales: 1,
    balance: 1,
    stock: -1,
    filedAs: 'invoice',
    isReturn: false,
    becomesBill: false,
  },
  creditNote: {
    seriesMark: 'CN',
    sales: -1,
    balance: -1,
    stock: 1,
    filedAs: 'creditNote',
    isReturn: true,
    becomesBill: false,
  },
  estimate: {
    seriesMark: 'ES',
    sales: 0,
    balance: 0,
    stock: 0,
    filedAs: null,
    isReturn: false,
    becomesBill: true,
  },
};

export const rulesOf = ({ kind }: { kind: Kind }): KindRules => KIND_RULES[kind];

export const kindsWhere = (test: (rules: KindRules) => boolean): Kind[] =>
  KINDS.filter((kind) => test(KIND_RULES[kind]));

/** The party has to pay it. */
export const isPayable = (document: { kind: Kind }): boolean => rulesOf(document).balance > 0;
