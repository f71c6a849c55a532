import { listenForBrowserBack } from '@/device/leave-guard';
import { t } from '@/i18n';
import { DatabaseProvider, useStartup } from '@/state/database';
import { applyLanguage } from '@/state/language';
import { NotYet } from './not-yet';
import { OpenShop } from './open-shop';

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
  if (startup.stage === 'failed') return <NotYet error={startup.error} refetch={startup.retry} />;
  return <NotYet text={startup.stage === 'waitingForOtherTab' ? t('common.otherTab') : undefined} />;
}
