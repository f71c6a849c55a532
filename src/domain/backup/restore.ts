import type { Day } from '@/domain/base/dates';
import type { ChangeList } from './change';

/** What a backup or a phone holds, for the owner to recognise. */
export interface DataSummary {
  businesses: string[];
  bills: number;
  products: number;
  customers: number;
  latest: { number: string; date: Day } | null;
}

/** What the owner is told before all data is replaced. */
export interface Losses {
  /** What leaves the books. It is set aside, and can be brought back. */
  removed: ChangeList;
  /** The data set aside that must go to make room, and what only it holds. `changes` is null if it cannot be read. */
  forGood: { setAsideAt: number; changes: ChangeList | null } | null;
}

/** A part of a damaged database that Repair had to do without. */
export type Unread = 'drafts' | 'settings' | 'changes' | 'series' | 'images' | 'balances' | 'ticks';
