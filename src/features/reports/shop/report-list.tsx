import type { QueryKey } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import type { Db } from '@/data/db/database';
import type { Period } from '@/domain/base/dates';
import { PeriodPicker } from '@/features/shared/period-picker';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { PagedList, type Paged } from '@/ui/controls/list';
import { Message } from '@/ui/controls/status';
import { layout, Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { ReportRow, type ReportLine } from '../report-row';

/** Like `useRead`, but it never gives one period's figures while another's are being read. */
export function useReport<T>(key: QueryKey, read: (db: Db, businessId: string) => Promise<T>) {
  const { id } = useBusiness();
  const wanted = JSON.stringify([id, ...key]);
  const { data, ...status } = useRead(['shopReport', wanted], async (db) => ({
    wanted,
    figures: await read(db, id),
  }));
  return { ...status, data: data?.wanted === wanted ? data.figures : undefined };
}

/** The chosen period, and the control that changes it. */
export function usePeriod(initial: Period): [Period, ReactNode] {
  const [period, setPeriod] = useState(initial);
  return [
    period,
    <Stack key="period" style={layout.gutter}>
      <PeriodPicker first={['today', 'thisMonth', 'lastMonth']} value={period} onChange={setPeriod} />
    </Stack>,
  ];
}

/** Rows that were read all at once. */
export const allOf = <Item,>(read: Omit<Paged<Item>, 'rows' | 'readMore'>, rows: Item[] | undefined) => ({
  ...read,
  rows,
  readMore() {},
});

interface Props<Item> {
  title: string;
  detail?: string;
  above?: ReactNode;
  paged: Paged<Item>;
  lineOf(item: Item): ReportLine;
  below?: ReactNode;
  empty: string;
  footer?: ReactNode;
}

/** A screen of figures, of which only those in view are drawn. */
export function ReportList<Item extends { id: string }>(props: Props<Item>) {
  const { above, paged, lineOf, below, empty, ...screen } = props;
  return (
    <Screen {...screen}>
      <PagedList
        paged={paged}
        ListHeaderComponent={<>{above}</>}
        ListFooterComponent={<>{below}</>}
        empty={<Message text={empty} />}
        renderItem={({ item }) => <ReportRow {...lineOf(item)} />}
      />
    </Screen>
  );
}
