// Which of a file's counts and costs are taken. A file is older than the sales and purchases made since it was saved.
import { HUNDRED_PERCENT, scale } from '@/domain/base/amounts';
import { formatQuantity } from '@/domain/base/format';
import type { Task } from '@/domain/base/long-work';
import { chargesGst, type Business } from '@/domain/business/business';
import type { ListedProduct } from './listed';
import { paced } from './paced';
import { moneyExample, type Ask, type Reading } from './questions';

export type Buyer = Pick<Business, 'scheme' | 'gstin'>;

type Figures = Record<'inStock' | 'costPaise', number | null>;

interface Row {
  entry: ListedProduct;
  before: (Figures & { id: string }) | null;
  after: Figures & { name: string; unit: string; gstBp: number | null };
}

/** A figure that would replace one of the app's, which may be newer. */
interface Clash {
  row: Row;
  figure: number;
  /** It is as the app exported it, so the owner did not mean to change it. */
  isUntouched: boolean;
}

const TOPICS = { inStock: 'stock', costPaise: 'cost' } as const;

/** Puts the counts and costs into each row's `after`. */
export async function planStock(rows: Row[], business: Buyer, ask: Ask, task: Task): Promise<void> {
  // An app in which no stock is kept exports zeros, or the sales as a figure below zero.
  const hasStock = rows.some(({ entry }) => entry.exported || (entry.inStock ?? 0) > 0);
  const clashes: Record<keyof Figures, Clash[]> = { inStock: [], costPaise: [] };

  function offer(row: Row, field: keyof Figures, figure: number | null) {
    const { entry, before, after } = row;
    const now = after[field];
    if (figure === null || figure === now) return;
    const then = before && entry.exported?.id === before.id ? entry.exported[field] : null;
    if (then === now) after[field] = figure;
    else clashes[field].push({ row, figure, isUntouched: entry[field] === then });
  }

  await paced(rows, task, (row) => {
    if (hasStock) offer(row, 'inStock', countOf(row, ask));
    offer(row, 'costPaise', costOf(row, business, ask));
  });
  for (const field of ['inStock', 'costPaise'] as const)
    for (const { row, figure } of accepted(clashes[field], field, ask)) row.after[field] = figure;
}

/** A shelf cannot hold less than nothing, so a figure below zero is counted as none. */
function countOf({ entry, after }: Row, ask: Ask): number | null {
  const { inStock = null, isKept, name } = entry;
  if (inStock === null || inStock > 0 || inStock === after.inStock) return inStock;
  if (isKept || after.inStock !== null) return 0;
  const answer = ask('zeros', () => ({
    readings: [
      { answer: 'notKept', example: name },
      { answer: 'noneLeft', example: `${name}: 0` },
    ],
    usual: 'notKept',
  }));
  return answer === 'noneLeft' ? 0 : null;
}

/** The app's cost leaves out GST only for a business that can claim it back. */
function costOf({ entry, after }: Row, business: Buyer, ask: Ask): number | null {
  const { costPaise: paise, costInclusive, name } = entry;
  if (!paise) return null;
  const wantsGst = !chargesGst(business);
  const grossBp = HUNDRED_PERCENT + (after.gstBp ?? 0);
  function taken(hasGst: boolean) {
    if (hasGst === wantsGst) return paise!;
    return hasGst ? scale(paise!, HUNDRED_PERCENT, grossBp) : scale(paise!, grossBp, HUNDRED_PERCENT);
  }
  if (costInclusive !== null || !after.gstBp || !business.gstin) return taken(costInclusive ?? wantsGst);
  const answer = ask('costGst', () => ({
    readings: [
      { answer: 'withoutGst', example: moneyExample(name, taken(false)) },
      { answer: 'withGst', example: moneyExample(name, taken(true)) },
    ],
    usual: wantsGst ? 'withGst' : 'withoutGst',
  }));
  return taken(answer === 'withGst');
}

function accepted(clashes: Clash[], field: keyof Figures, ask: Ask): Clash[] {
  const first = clashes.find(({ isUntouched }) => isUntouched) ?? clashes[0];
  if (!first) return [];
  const edited = clashes.filter(({ isUntouched }) => !isUntouched);
  function example({ after: { name, unit } }: Row, figure: number | null) {
    if (figure === null) return name;
    return field === 'inStock' ? `${name}: ${formatQuantity(figure)} ${unit}` : moneyExample(name, figure);
  }
  const readings: Reading<'stock'>[] = [
    { answer: 'theApps', example: example(first.row, first.row.after[field]) },
    ...(edited[0] && first.isUntouched
      ? [{ answer: 'onlyEdited', example: example(edited[0].row, edited[0].figure) } as const]
      : []),
    { answer: 'theFiles', example: example(first.row, first.figure) },
  ];
  const answer = ask(TOPICS[field], () => ({ count: clashes.length, readings, usual: 'theApps' as const }));
  return answer === 'theFiles' ? clashes : answer === 'onlyEdited' ? edited : [];
}
