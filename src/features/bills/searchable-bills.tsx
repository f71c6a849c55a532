import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { listBills, type BillCursor, type BillRow } from '@/data/sales/bill-list';
import type { Role } from '@/domain/parties/role';
import { wordsFor } from '@/i18n/roles';
import { usePagedRead } from '@/state/use-read';
import { Button, IconButton } from '@/ui/controls/button';
import { Message } from '@/ui/controls/status';
import { ListSearch } from '@/ui/forms/search-box';
import { layout, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useAction } from '@/ui/use-action';
import { BillList } from './bill-list';
import { DraftRows, useDrafts } from './draft-rows';
import { askForFilter, filterWords, type ListFilter } from './list-filter';

interface Props {
  businessId: string;
  /** Sales, or purchases. */
  role: Role;
  /** Stands above the search. */
  children?: ReactNode;
}

/** The search, the filter, the drafts and the saved documents. */
export function SearchableBills({ businessId, role, children }: Props) {
  const t = wordsFor(role);
  const [query, setQuery] = useState('');
  const [narrowed, setNarrowed] = useState<ListFilter>({});
  const filter = { businessId, role, query, ...narrowed };
  const narrowing = filterWords(narrowed);
  const narrow = useAction(async () => setNarrowed((await askForFilter(narrowed, role)) ?? narrowed));
  const bills = usePagedRead<BillRow, BillCursor>(['bills', filter], (db, after) =>
    listBills(db, filter, after),
  );
  const allDrafts = useDrafts(businessId, role, query);
  const drafts = narrowing ? [] : allDrafts;
  const empty =
    query || narrowing ? (
      <Message text={query ? t('common.nothingMatches', { query }) : t('filters.none')} />
    ) : (
      <Message icon="bill" text={t('bills.empty')} />
    );
  return (
    <BillList
      paged={bills}
      empty={drafts.length > 0 ? null : empty}
      header={
        <>
          <Stack gap="s" style={styles.top}>
            {children}
            <ListSearch
              label={t('bills.search')}
              onSearch={setQuery}
              right={<IconButton icon="filter" label={t('filters.title')} onPress={narrow} />}
            />
            {narrowing !== '' && (
              <Row>
                <Text variant="smallLabel" color="primary" style={layout.fill}>
                  {narrowing}
                </Text>
                <Button kind="tinted" label={t('filters.clear')} onPress={() => setNarrowed({})} />
              </Row>
            )}
          </Stack>
          <DraftRows drafts={drafts} role={role} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ top: { paddingHorizontal: space.l } });
