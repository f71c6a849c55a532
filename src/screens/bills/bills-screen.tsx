import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { listBills, type BillCursor, type BillRow } from '@/data/bill-list';
import { t } from '@/i18n';
import { useCompany } from '@/state/shop';
import { usePagedRead } from '@/state/use-read';
import { FloatingButton } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { SearchBox } from '@/ui/search-box';
import { Message } from '@/ui/status';
import { space } from '@/ui/theme';
import { BillList } from '@/widgets/bill-list';
import { CompanySwitcher } from './company-switcher';
import { CounterOffer } from './counter-offer';
import { DraftRows, useDrafts } from './draft-rows';
import { SummaryCards } from './summary-cards';

export function BillsScreen() {
  const company = useCompany();
  return (
    <Screen tab title={<CompanySwitcher />}>
      <Bills key={company.id} companyId={company.id} />
      <FloatingButton label={t('bills.new')} onPress={() => router.navigate('/editor')} />
    </Screen>
  );
}

function Bills({ companyId }: { companyId: string }) {
  const [query, setQuery] = useState('');
  const filter = { companyId, query };
  const bills = usePagedRead<BillRow, BillCursor>(['bills', filter], (db, after) =>
    listBills(db, filter, after),
  );
  const drafts = useDrafts(companyId, query);
  const empty = query ? (
    <Message text={t('common.nothingMatches', { query })} />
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
            <CounterOffer />
            <SearchBox label={t('bills.search')} value={query} onChangeText={setQuery} />
          </Stack>
          <DraftRows drafts={drafts} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ top: { paddingHorizontal: space.l } });
