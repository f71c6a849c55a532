import { router } from 'expo-router';
import { memo } from 'react';
import { BackupReminder, BackupStopped, LastNumberBanner, StorageWarning } from '@/features/backup';
import { BusinessSwitcher } from '@/features/business';
import { FutureDaysBanner } from '@/features/clock';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { FloatingButton } from '@/ui/controls/button';
import { Screen } from '@/ui/screen';
import { CounterOffer } from './counter-offer';
import { MonthlyCards } from './monthly-cards';
import { SearchableBills } from './searchable-bills';
import { SummaryCards } from './summary-cards';

// The router renders every open screen again at each step, and this one is under all the others.
export const BillsScreen = memo(function BillsScreen() {
  const business = useBusiness();
  return (
    <Screen tab title={<BusinessSwitcher />} actions={<BackupReminder />}>
      <SearchableBills key={business.id} businessId={business.id} role="customer">
        <SummaryCards />
        <FutureDaysBanner />
        <LastNumberBanner />
        <MonthlyCards />
        <BackupStopped />
        <StorageWarning />
        <CounterOffer />
      </SearchableBills>
      <FloatingButton label={t('bills.new')} onPress={() => router.navigate('/editor')} />
    </Screen>
  );
});
