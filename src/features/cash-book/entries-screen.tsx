import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { readCashDay } from '@/data/cash-book/cash-book';
import { listExpenses, totalOfExpenses } from '@/data/cash-book/expenses';
import type { NamedEntry } from '@/data/money/entries';
import { listTakings, totalOfTakings, type TakingCursor } from '@/data/money/takings';
import { addDays } from '@/domain/base/dates';
import { formatMoneyShort } from '@/domain/base/format';
import type { DrawerCount } from '@/domain/cash-book/cash-book';
import { EntryRow } from '@/features/payments';
import { t } from '@/i18n';
import { formatDay, formatPeriod } from '@/i18n/dates';
import { categoryName } from '@/i18n/expense-categories';
import { useBusiness } from '@/state/setup';
import { usePagedRead, useRead } from '@/state/use-read';
import { ListRow, PagedList, type Paged } from '@/ui/controls/list';
import { Banner, Message } from '@/ui/controls/status';
import { layout, Row, Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useOpenCount } from './count-sheet';
import { lastOpened, type DrawerList, type ExpenseList, type MoneyList } from './entry-lists';

export function EntriesScreen() {
  const [list] = useState(lastOpened);
  if (!list) return <Redirect href="/reports" />;
  if ('money' in list) return <Money {...list.money} />;
  return 'expenses' in list ? <Expenses {...list.expenses} /> : <Drawer {...list.drawer} />;
}

function Money({ title, ...list }: MoneyList) {
  const filter = { ...list, businessId: useBusiness().id };
  const paged = usePagedRead<NamedEntry, TakingCursor>(['takings', filter], (db, after) =>
    listTakings(db, filter, after),
  );
  const total = useRead(['takingsTotal', filter], (db) => totalOfTakings(db, filter)).data;
  return (
    <Entries
      title={title}
      detail={formatPeriod(list.period)}
      paged={paged}
      total={total}
      unsigned={!!list.flow}
    />
  );
}

function Expenses(list: ExpenseList) {
  const filter = { ...list, businessId: useBusiness().id };
  const paged = usePagedRead<NamedEntry, TakingCursor>(['expenses', filter], (db, after) =>
    listExpenses(db, filter, after),
  );
  const total = useRead(['expensesTotal', filter], (db) => totalOfExpenses(db, filter)).data;
  const title = list.category === undefined ? t('cashBook.expense.list') : categoryName(list.category);
  return <Entries title={title} detail={formatPeriod(list.period)} paged={paged} total={total} unsigned />;
}

function Drawer({ day, figure }: DrawerList) {
  const businessId = useBusiness().id;
  const cash = useRead(['cashDay', businessId, day], (db) => readCashDay(db, businessId, day)).data;
  const paged = usePagedRead<NamedEntry, TakingCursor>(
    ['drawer', businessId, day, figure],
    async (db, after) => {
      const { lastCount } = await readCashDay(db, businessId, day);
      const period = {
        from: lastCount ? addDays(lastCount.date, 1) : '',
        to: figure === 'closing' ? day : addDays(day, -1),
      };
      return listTakings(db, { businessId, period, method: 'cash' }, after);
    },
  );
  return (
    <Entries
      title={t(`cashBook.behind.${figure}`)}
      detail={formatDay(day)}
      paged={paged}
      total={cash?.[figure]}
      start={cash && <StartingPoint count={cash.lastCount} />}
    />
  );
}

function StartingPoint({ count }: { count: DrawerCount | null }) {
  const open = useOpenCount();
  return count ? (
    <ListRow
      title={t('cashBook.count.countedOn', { day: formatDay(count.date) })}
      right={<Text variant="strong">{formatMoneyShort(count.paise)}</Text>}
      onPress={() => open(count.date)}
    />
  ) : (
    <Stack style={layout.gutter}>
      <Banner tone="neutral" text={t('cashBook.sinceTheStart')} />
    </Stack>
  );
}

interface Props {
  title: string;
  detail: string;
  paged: Paged<NamedEntry>;
  total: number | undefined;
  /** Where all the money went the same way, and the title says which. */
  unsigned?: boolean;
  /** What the entries are added to. */
  start?: ReactElement;
}

function Entries({ title, detail, paged, total, unsigned, start }: Props) {
  return (
    <Screen
      title={title}
      detail={detail}
      footer={
        <Row wrap style={layout.between}>
          <Text variant="label">{t('cashBook.total')}</Text>
          <Text variant="total">{total === undefined ? '…' : formatMoneyShort(total)}</Text>
        </Row>
      }
    >
      <PagedList
        paged={paged}
        ListHeaderComponent={start}
        empty={start ? null : <Message text={t('cashBook.nothing')} />}
        renderItem={({ item }) => <EntryRow entry={item} unsigned={unsigned} />}
      />
    </Screen>
  );
}
