import { router, useRoute, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { parkUnfinished } from '@/data/sales/drafts';
import { t } from '@/i18n';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/controls/button';
import { notify, showError } from '@/ui/overlays/notice';
import { UiProvider } from '@/ui/provider';
import { ScrollScreen } from '@/ui/screen';
import { useAction } from '@/ui/use-action';
import { Trouble } from './trouble';

export const routerSettings = { screenErrorBoundary: ScreenCrash };

/** In place of one screen. The others, and the tab bar, go on working. */
function ScreenCrash({ error, retry }: ErrorBoundaryProps) {
  const write = useWrite();
  const { name } = useRoute();
  const leave = useAction(async () => {
    // If the bill itself is the cause, it must not come back with every New bill.
    const parked = name === 'editor' && (await write(parkUnfinished).catch(showError));
    router.dismissTo('/');
    if (parked) notify(t('recovery.draftParked'));
  });
  return (
    <Crash error={error} retry={retry}>
      {name !== 'index' && <Button kind="tinted" label={t('common.goToBills')} onPress={leave} />}
    </Crash>
  );
}

/** For what is drawn outside the screens, such as a sheet. Trying again starts the app over. */
export function AppCrash(props: ErrorBoundaryProps) {
  return (
    <UiProvider>
      <Crash {...props} />
    </UiProvider>
  );
}

function Crash({ error, retry, children }: ErrorBoundaryProps & { children?: ReactNode }) {
  return (
    <ScrollScreen
      tab
      title={t('common.appName')}
      footer={
        <>
          <Button label={t('common.tryAgain')} onPress={retry} />
          {children}
        </>
      }
    >
      <Trouble
        title={t('recovery.crashTitle')}
        body={t('recovery.crashBody')}
        notes={[t('recovery.crashDetail', { detail: error.message })]}
      />
    </ScrollScreen>
  );
}
