import { listenForBrowserBack } from '@/device/leave-guard';
import { t } from '@/i18n';
import { DatabaseProvider } from '@/state/database';
import { applyLanguage } from '@/state/language';
import { useStartup } from '@/state/startup';
import { NotYet } from './not-yet';
import { OpenShop } from './open-shop';
import { RecoveryScreen } from './recovery-screen';

listenForBrowserBack();
// Until the owner's own choice has been read.
applyLanguage(null);

export function RootLayout() {
  const startup = useStartup();
  if (startup.stage === 'open') {
    return (
      <DatabaseProvider database={startup.database}>
        <OpenShop />
      </DatabaseProvider>
    );
  }
  if (startup.stage === 'unusable') return <RecoveryScreen {...startup} />;
  if (startup.stage === 'failed') return <NotYet error={startup.error} refetch={startup.retry} />;
  return <NotYet text={startup.stage === 'waitingForOtherTab' ? t('common.otherTab') : undefined} />;
}
