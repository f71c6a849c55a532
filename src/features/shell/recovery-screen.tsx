import { useState } from 'react';
import { lacksRoom } from '@/data/db/sqlite-errors';
import { askForFolder } from '@/device/files/folder';
import type { ErrorCode } from '@/domain/base/errors';
import { useImportBackup, useFolderRestore } from '@/features/backup';
import { withProgress } from '@/features/shared/progress';
import { t } from '@/i18n';
import { DatabaseProvider } from '@/state/database';
import type { Unusable } from '@/state/startup';
import { Button } from '@/ui/controls/button';
import { Stack } from '@/ui/layout';
import { confirm } from '@/ui/overlays/dialog';
import { UiProvider } from '@/ui/provider';
import { ScrollScreen } from '@/ui/screen';
import { useAction } from '@/ui/use-action';
import { Trouble } from './trouble';

type Kind = keyof typeof WAYS_OUT;

const TROUBLES: Partial<Record<ErrorCode, Kind>> = {
  databaseDamaged: 'damaged',
  databaseNewer: 'newer',
};

/** A backup is a step back, so it comes first only when the data cannot be had. */
const WAYS_OUT = {
  damaged: ['repair', 'retry'],
  beyondRepair: ['restore', 'retry'],
  newer: ['retry', 'restore'],
  unavailable: ['retry', 'restore'],
} as const;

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

function Choices({ error, backupPlace, repair, moveOn, retry }: Unusable) {
  const [trouble, setTrouble] = useState<Kind>(TROUBLES[error.code] ?? 'unavailable');
  const importBackup = useImportBackup(moveOn);
  const { offerAll } = useFolderRestore(moveOn);
  const restoreDaily = useAction(async (place: string) => {
    await askForFolder(place);
    await offerAll(place);
  });
  const tryRepair = useAction(async () => {
    try {
      if ((await withProgress(t('recovery.repairing'), repair)) === null) return;
    } catch (failure) {
      if (lacksRoom(failure)) throw failure;
      return setTrouble('beyondRepair');
    }
    await moveOn();
  });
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
  const ways = {
    repair: { label: t('recovery.repair'), onPress: tryRepair },
    retry: { label: t('common.tryAgain'), onPress: retry },
    restore: { label: t('backup.import'), onPress: importBackup },
  };
  const [main, other] = WAYS_OUT[trouble];
  const restores = trouble !== 'damaged';

  return (
    <ScrollScreen
      tab
      title={t('common.appName')}
      footer={
        <>
          <Button {...ways[main]} />
          <Button kind="tinted" {...ways[other]} />
        </>
      }
    >
      <Stack gap="s">
        <Trouble
          title={t(`recovery.${trouble}.title`)}
          body={t(`recovery.${trouble}.body`)}
          notes={[t('recovery.kept'), ...(restores ? [t('recovery.whereIsBackup')] : [])]}
        />
        {restores && backupPlace !== undefined && (
          <Button kind="plain" label={t('recovery.dailyBackups')} onPress={() => restoreDaily(backupPlace)} />
        )}
        {restores && trouble !== 'newer' && (
          <Button kind="plain" label={t('recovery.noBackup')} onPress={startAgain} />
        )}
      </Stack>
    </ScrollScreen>
  );
}
