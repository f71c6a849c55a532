// The data that imports and Undos have set aside, and the way back to each.
import { deleteCopy, listOnlyInCopy } from '@/data/backup/kept-copies';
import { bringBack, planBringBack } from '@/data/backup/replace';
import { getSettings, type Settings } from '@/data/business/settings';
import type { KeptCopy } from '@/data/schema';
import { AppError } from '@/domain/base/errors';
import { withProgress } from '@/features/shared/progress';
import { t } from '@/i18n';
import { useDailyBackup } from '@/state/daily-backup';
import { useDatabase } from '@/state/database';
import { useSetup } from '@/state/setup';
import { useRefresh } from '@/state/use-write';
import { ActionRow } from '@/ui/controls/list';
import { ask, confirm } from '@/ui/overlays/dialog';
import { notify } from '@/ui/overlays/notice';
import { useAction } from '@/ui/use-action';
import { formatInstant } from './describe-backup';
import { describeChange, describeChanges } from './describe-changes';
import { useReplaceData } from './use-replace-data';

/** The copy that the last import replaced, unless something has replaced the books since. */
const undoCopyOf = ({ keptCopies: [newest], lastImport }: Settings) =>
  newest?.by === 'import' && newest.at === lastImport?.at ? newest : undefined;

export function KeptCopyRows() {
  const { settings } = useSetup();
  const offer = useOfferCopy();
  return settings.keptCopies.map((copy) => {
    const words = copy === undoCopyOf(settings) ? 'undo' : 'bringBack';
    const when = formatInstant(copy.at);
    const last = copy.lastChange
      ? t('backup.copy.lastChange', { change: describeChange(copy.lastChange) })
      : undefined;
    return (
      <ActionRow
        key={copy.file}
        title={words === 'undo' ? t('backup.undo.action') : t('backup.copy.row', { when })}
        detail={words === 'undo' ? t('backup.copy.hint', { when }) : last}
        onPress={() => offer(copy, words)}
      />
    );
  });
}

/** Says that the backup is restored, with Undo if it replaced anything. */
export function useAnnounceRestore() {
  const [database, offer] = [useDatabase(), useOfferCopy()];
  return async () => {
    const settings = await database.read(getSettings);
    // The last number is also asked for after a repair.
    if (!settings.lastImport) return;
    const copy = undoCopyOf(settings);
    notify(t('backup.restored'), copy && { label: t('common.undo'), onPress: () => offer(copy, 'undo') });
  };
}

function useOfferCopy() {
  const [database, replaceData, offerDelete] = [useDatabase(), useReplaceData(), useOfferDelete()];
  const { aside } = useDailyBackup();
  return useAction(async (copy: KeptCopy, words: 'undo' | 'bringBack') => {
    const { file, at } = copy;
    const plan = await withProgress(t('backup.copy.checking'), async (task) => {
      const planned = await planBringBack(database, file);
      await task.progress(1);
      return planned;
    }).catch((error: unknown) => {
      if (error instanceof AppError && error.code === 'copyUnreadable') return 'unreadable' as const;
      throw error;
    });
    if (plan === 'unreadable') return offerDelete(copy);
    if (!plan) return;

    const { removed } = plan;
    const answer = await ask({
      title: t(`backup.${words}.title`),
      body: [
        t('backup.copy.goesBack', { when: formatInstant(at) }),
        removed.count > 0
          ? t('backup.copy.removes', { changes: describeChanges(removed) })
          : t('backup.copy.removesNone'),
      ].join('\n\n'),
      choices: [
        { answer: 'yes', label: t(`backup.${words}.action`) },
        { answer: 'no', label: t('backup.keepData') },
        { answer: 'delete', label: t('backup.copy.delete'), kind: 'plain' },
      ],
    });
    if (answer === 'delete') await offerDelete(copy);
    if (answer !== 'yes') return;
    const done = await replaceData(t(`backup.${words}.doing`), (task) =>
      aside(() => bringBack(database, { file, plan, now: Date.now() }, task)),
    );
    if (done) notify(t(`backup.${words}.done`));
  });
}

/** A copy is as large as the books, so a full phone may need its room. */
function useOfferDelete() {
  const [database, refresh] = [useDatabase(), useRefresh()];
  return async ({ file, at }: KeptCopy) => {
    const only = await listOnlyInCopy(database, file);
    const sure = await confirm({
      title: t('backup.copy.deleteTitle', { when: formatInstant(at) }),
      body: !only
        ? t('errors.copyUnreadable')
        : only.count > 0
          ? t('backup.copy.deleteLoses', { changes: describeChanges(only) })
          : t('backup.copy.deleteLosesNone'),
      yes: t('backup.copy.deleteForGood'),
      no: t('backup.keepData'),
      danger: true,
    });
    if (!sure) return;
    await deleteCopy(database, file);
    await refresh();
  };
}
