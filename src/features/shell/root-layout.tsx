import { watchBrowserStorage } from '@/device/system/browser-storage';
import { listenForBrowserBack } from '@/device/system/leave-guard';
import { ClockProvider } from '@/features/clock';
import { PlaceholderScreen } from '@/features/shared/placeholder-screen';
import { t } from '@/i18n';
import { DatabaseProvider } from '@/state/database';
import { useStartup } from '@/state/startup';
import { AppNavigator } from './app-navigator';
import { RecoveryScreen } from './recovery-screen';

listenForBrowserBack();
watchBrowserStorage();

export function RootLayout() {
  const startup = useStartup();
  if (startup.stage === 'open') {
    return (
      <DatabaseProvider database={startup.database}>
        <ClockProvider>
          <AppNavigator />
        </ClockProvider>
      </DatabaseProvider>
    );
  }
  if (startup.stage === 'unusable') return <RecoveryScreen {...startup} />;
  if (startup.stage === 'failed') return <PlaceholderScreen error={startup.error} refetch={startup.retry} />;
  return (
    <PlaceholderScreen text={startup.stage === 'waitingForOtherTab' ? t('common.otherTab') : undefined} />
  );
}
