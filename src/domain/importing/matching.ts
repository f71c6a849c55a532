// Finds the stored product or customer that each row of a file refers to.
import type { AppError } from '@/domain/base/errors';
import { partOf, type Task } from '@/domain/base/long-work';
import { paced } from './paced';
import type { Question } from './questions';

export interface RowProblem {
  /** As a spreadsheet numbers it. */
  row: number;
  /** The start of the name in that row, which is easier for the owner to find than the row's number. */
  name: string;
  /** The start of the cell at fault, or blank where it is the whole row. */
  text: string;
  error: AppError;
  /** Only that cell is left out, and the rest of the row comes in. */
  cellOnly: boolean;
}

export interface Change<Details> {
  row: number;
  /** Null when the row adds a new product or customer. */
  before: (Details & { id: string }) | null;
  after: Details;
}

/** What importing would do. A row that changes nothing is left out. */
export interface Plan<Details> {
  changes: Change<Details>[];
  problems: RowProblem[];
  questions: Question[];
}

export function changedFields<Details extends object>(before: Details, after: Details): (keyof Details)[] {
  return (Object.keys(after) as (keyof Details)[]).filter((field) => before[field] !== after[field]);
}

export const isChange = <Details extends object>({ before, after }: Change<Details>): boolean =>
  !before || changedFields<Details>(before, after).length > 0;

/** One way to match: a row and a record belong together if they have a key in common. */
export interface Pass<Listed, Known> {
  ofRow(entry: Listed): string[];
  ofKnown(known: Known): string[];
}

/**
 * Tries the passes in order. No two rows get the same record, and of equal records the first is taken. It goes by
 * keys alone, so a thousand namesakes cost no more than a thousand strangers.
 */
export async function matchRows<Listed, Known>(
  listed: readonly Listed[],
  known: readonly Known[],
  passes: Pass<Listed, Known>[],
  task: Task,
): Promise<Map<Listed, Known>> {
  const matches = new Map<Listed, Known>();
  const taken = new Set<Known>();
  let [rowsLeft, knownLeft] = [listed, [...known].reverse()];
  for (const [at, { ofRow, ofKnown }] of passes.entries()) {
    if (rowsLeft.length === 0 || knownLeft.length === 0) break;
    const half = (which: number) =>
      partOf(task, (at + which / 2) / passes.length, (at + (which + 1) / 2) / passes.length);
    const stacks = new Map<string, Known[]>();
    await paced(knownLeft, half(0), (one) => {
      for (const key of ofKnown(one)) if (!stacks.get(key)?.push(one)) stacks.set(key, [one]);
    });
    function take(key: string): Known | undefined {
      const stack = stacks.get(key);
      while (stack?.length && taken.has(stack.at(-1)!)) stack.pop();
      return stack?.at(-1);
    }
    await paced(stacks.size > 0 ? rowsLeft : [], half(1), (entry) => {
      const match = ofRow(entry).map(take).find(Boolean);
      if (!match) return;
      matches.set(entry, match);
      taken.add(match);
    });
    rowsLeft = rowsLeft.filter((entry) => !matches.has(entry));
    knownLeft = knownLeft.filter((one) => !taken.has(one));
  }
  return matches;
}

/** For what is slow to work out, and is needed again and again. */
export function remembered<From, To>(compute: (from: From) => To): (from: From) => To {
  const known = new Map<From, To>();
  return (from) => {
    if (!known.has(from)) known.set(from, compute(from));
    return known.get(from)!;
  };
}
