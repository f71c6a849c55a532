import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { listBills, type BillCursor, type BillRow } from '@/data/sales/bill-list';
import { BackupReminder, BackupStopped, LastNumberBanner, StorageWarning } from '@/features/backup';
import { BusinessSwitcher } from '@/features/business';
import { FutureDaysBanner } from '@/features/clock';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { usePagedRead } from '@/state/use-read';
import { Button, FloatingButton, IconButton } from '@/ui/controls/button';
import { Message } from '@/ui/controls/status';
import { ListSearch } from '@/ui/forms/search-box';
import { layout, Row, Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useAction } from '@/ui/use-action';
import { BillList } from './bill-list';
import { CounterOffer } from './counter-offer';
import { DraftRows, useDrafts } from './draft-rows';
import { askForFilter, filterWords, type ListFilter } from './filter-sheet';
import { MonthlyCards } from './monthly-cards';
import { SummaryCards } from './summary-cards';

export function BillsScreen() {
  const business = useBusiness();
  return (
    <Screen tab title={<BusinessSwitcher />} actions={<BackupReminder />}>
      <Bills key={business.id} businessId={business.id} />
      <FloatingButton label={t('bills.new')} onPress={() => router.navigate('/editor')} />
    </Screen>
  );
}

function Bills({ businessId }: { businessId: string }) {
  const [query, setQuery] = useState('');
  const [narrowed, setNarrowed] = useState<ListFilter>({});
  const filter = { businessId, query, ...narrowed };
  const narrowing = filterWords(narrowed);
  const narrow = useAction(async () => setNarrowed((await askForFilter(narrowed)) ?? narrowed));
  const bills = usePagedRead<BillRow, BillCursor>(['bills', filter], (db, after) =>
    listBills(db, filter, after),
  );
  const allDrafts = useDrafts(businessId, query);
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
            <SummaryCards />
            <FutureDaysBanner />
            <LastNumberBanner />
            <MonthlyCards />
            <BackupStopped />
            <StorageWarning />
            <CounterOffer />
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
          <DraftRows drafts={drafts} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ top: { paddingHorizontal: space.l } });
