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
import { ProblemCard } from './problem-card';

export const routerSettings = { screenErrorBoundary: ScreenCrash };

/** Shown in place of a screen that has crashed. The other screens and the tab bar go on working. */
function ScreenCrash({ error, retry }: ErrorBoundaryProps) {
  const write = useWrite();
  const { name } = useRoute();
  const leave = useAction(async () => {
    // The bill being typed may be the cause, so it becomes a saved draft and does not reopen with every New bill.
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

/** Shown after a crash outside any screen, such as in a sheet. Trying again starts the app over. */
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
      <ProblemCard
        title={t('recovery.crashTitle')}
        body={t('recovery.crashBody')}
        notes={[t('recovery.crashDetail', { detail: error.message })]}
      />
    </ScrollScreen>
  );
}
