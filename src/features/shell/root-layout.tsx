import { watchBrowserStorage } from '@/device/system/browser-storage';
import { listenForBrowserBack } from '@/device/system/leave-guard';
import { ClockProvider } from '@/features/clock';
import { t } from '@/i18n';
import { DatabaseProvider } from '@/state/database';
import { applyLanguage } from '@/state/language';
import { useStartup } from '@/state/startup';
import { AppNavigator } from './app-navigator';
import { PlaceholderScreen } from './placeholder-screen';
import { RecoveryScreen } from './recovery-screen';

listenForBrowserBack();
watchBrowserStorage();
// Uses the phone's language until the owner's own choice has been read.
applyLanguage(null);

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
