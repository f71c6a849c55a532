import { withProgress } from '@/features/shared/progress';
import { t } from '@/i18n';
import { useDailyBackup } from '@/state/daily-backup';
import { useDatabase } from '@/state/database';
import { prepareExport } from '@/state/export-backup';
import { useRefresh } from '@/state/use-write';
import { useAction } from '@/ui/use-action';

export function useExportBackup() {
  const [database, refresh] = [useDatabase(), useRefresh()];
  const { aside } = useDailyBackup();
  return useAction(async () => {
    const handOver = await withProgress(t('backup.exporting'), (task) =>
      aside(() => prepareExport(database, task)),
    );
    if (!handOver) return;
    await handOver();
    await refresh();
  });
}
