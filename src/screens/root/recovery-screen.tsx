import type { ErrorCode } from '@/domain/errors';
import { t } from '@/i18n';
import { DatabaseProvider } from '@/state/database';
import type { Unusable } from '@/state/startup';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/dialog';
import { Stack } from '@/ui/layout';
import { UiProvider } from '@/ui/provider';
import { ScrollScreen } from '@/ui/screen';
import { useAction } from '@/ui/use-action';
import { useImportBackup } from '@/widgets/backup-actions';
import { Trouble } from './trouble';

const TROUBLES: Partial<Record<ErrorCode, 'damaged' | 'newer'>> = {
  databaseDamaged: 'damaged',
  databaseNewer: 'newer',
};

/** Stands in for the whole app while the shop's database cannot be used. */
export function RecoveryScreen(unusable: Unusable) {
  return (
    <DatabaseProvider database={unusable.next}>
      <UiProvider>
        <Choices {...unusable} />
      </UiProvider>
    </DatabaseProvider>
  );
}

function Choices({ error, moveOn, retry }: Unusable) {
  const trouble = TROUBLES[error.code] ?? 'unavailable';
  const importBackup = useImportBackup(moveOn);
  const startAgain = useAction(async () => {
    const sure = await confirm({
      title: t('recovery.startTitle'),
      body: t('recovery.startBody'),
      yes: t('recovery.start'),
      no: t('recovery.notNow'),
      danger: true,
    });
    if (sure) await moveOn();
  });
  // Otherwise the data is most likely whole, and a backup would be a step back.
  const damaged = trouble === 'damaged';

  return (
    <ScrollScreen
      tab
      title={t('common.appName')}
      footer={
        <>
          {!damaged && <Button label={t('common.tryAgain')} onPress={retry} />}
          <Button kind={damaged ? undefined : 'tinted'} label={t('backup.import')} onPress={importBackup} />
          {damaged && <Button kind="tinted" label={t('common.tryAgain')} onPress={retry} />}
        </>
      }
    >
      <Stack gap="s">
        <Trouble
          title={t(`recovery.${trouble}.title`)}
          body={t(`recovery.${trouble}.body`)}
          notes={[t('recovery.kept'), t('recovery.whereIsBackup')]}
        />
        {trouble !== 'newer' && <Button kind="plain" label={t('recovery.noBackup')} onPress={startAgain} />}
      </Stack>
    </ScrollScreen>
  );
}
