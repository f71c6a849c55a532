// What the product form asks before it changes the meaning of earlier figures.
import type { Day } from '@/domain/base/dates';
import { formatMoneyShort } from '@/domain/base/format';
import type { Product } from '@/domain/products/product';
import { isSameUnit } from '@/domain/products/units';
import type { StockNote } from '@/domain/stock/stock';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { ask, confirm } from '@/ui/overlays/dialog';

/** Past quantities and costs keep their numbers under a new unit, which is right only if the old one was a slip. */
export async function acceptsUnit(
  { name, unit: was, inStock, costPaise }: Product,
  unit: string,
): Promise<boolean> {
  if (isSameUnit(was, unit) || (inStock === null && costPaise === null)) return true;
  const words = { name, was, unit };
  return confirm({
    title: t('stock.unit.title', words),
    body: t('stock.unit.body', words),
    yes: t('stock.unit.yes', words),
    no: t('common.keepEditing'),
  });
}

/** Whether the `typed` cost was a mistake, and not an earlier price. Null if the owner backs out. */
export async function askIfCostWasWrong(
  name: string,
  typed: StockNote | undefined,
  costPaise: number | null,
  today: Day,
): Promise<boolean | null> {
  if (!typed || typed.date >= today) return false;
  const words = {
    name,
    was: formatMoneyShort(typed.figure ?? 0),
    cost: formatMoneyShort(costPaise ?? 0),
    date: formatDay(typed.date),
  };
  const isCleared = costPaise === null;
  const answer = await ask({
    title: t(isCleared ? 'stock.newCost.clearTitle' : 'stock.newCost.title', words),
    body: t(isCleared ? 'stock.newCost.clearBody' : 'stock.newCost.body', words),
    choices: [
      ...(isCleared ? [] : [{ answer: 'new', label: t('stock.newCost.fromToday', words) } as const]),
      { answer: 'wrong', label: t('stock.newCost.mistake', words) },
      { answer: 'back', label: t('common.keepEditing'), kind: 'plain' },
    ],
  });
  return answer === null || answer === 'back' ? null : answer === 'wrong';
}
