import { useMemo } from 'react';
import { AppError, attempt } from '@/domain/base/errors';
import { formatMoneyShort } from '@/domain/base/format';
import type { Bill, Draft } from '@/domain/sales/bill';
import { isBlank, priceDraft } from '@/domain/sales/draft';
import { tableOf, tablesShown, TAKEAWAY } from '@/domain/sales/tables';
import { t } from '@/i18n';
import { tableName } from '@/i18n/table-name';
import { useBusiness } from '@/state/setup';
import { ChipRow } from '@/ui/controls/chip-row';
import { Choices } from '@/ui/forms/choice';
import { present } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import type { Tables } from './use-tables';

interface Props {
  draft: Draft;
  /** The draft, priced. */
  bill: Bill | AppError;
  tables: Tables;
  onMove(table: number): void;
}

const shortName = (table: number) => (table === TAKEAWAY ? tableName(table) : String(table));
const totalWords = (bill: Bill | AppError) =>
  bill instanceof AppError ? '…' : formatMoneyShort(bill.grandTotal);

/** One tap opens another table's bill. A tap on the open one moves its bill. */
export function TableRow({ draft, bill, tables: { others, switchTo }, onMove }: Props) {
  const business = useBusiness();
  const here = tableOf(draft);
  const shown = tablesShown(business.tables, [here, ...others.keys()]);

  const move = useAction(async () => {
    const free = [TAKEAWAY, ...shown].filter((table) => table !== here && !others.has(table));
    const options = free.map((table) => ({ value: table, label: tableName(table) }));
    const to = await present<number>((onDone) => (
      <Sheet title={t('tables.moveTitle')} onClose={() => onDone(null)}>
        {free.length > 0 ? (
          <Choices label={t('tables.moveTitle')} options={options} value={undefined} onChange={onDone} />
        ) : (
          <Text>{t('tables.noneFree')}</Text>
        )}
      </Sheet>
    ));
    if (to !== null) onMove(to);
  });

  // A tap on a tile changes no other table, so it prices none.
  const otherTotals = useMemo(
    () =>
      new Map(
        [...others].map(([table, other]) => [
          table,
          totalWords(attempt(() => priceDraft(other.draft, business, 0))),
        ]),
      ),
    [others, business],
  );
  const ownTotal = isBlank(draft) ? '' : totalWords(bill);

  function choose(table: number) {
    if (table !== here) switchTo(table);
    else if (!isBlank(draft)) move();
  }

  if (shown.length === 0) return null;
  const options = [TAKEAWAY, ...shown].map((table) => ({
    value: table,
    label: shortName(table),
    name: tableName(table),
    detail: table === here ? ownTotal : otherTotals.get(table),
  }));
  return <ChipRow label={t('tables.title')} options={options} value={here} onChange={choose} />;
}
