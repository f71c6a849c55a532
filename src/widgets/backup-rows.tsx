import { t } from '@/i18n';
import { useShop } from '@/state/shop';
import { ActionRow, SectionHeading } from '@/ui/list';
import { useExportBackup, useImportBackup, useUndoImport } from './backup-actions';
import { formatInstant } from './backup-words';

export function BackupRows() {
  const { lastBackupAt, lastImport } = useShop().settings;
  const exportBackup = useExportBackup();
  const importBackup = useImportBackup();
  const undoImport = useUndoImport();
  return (
    <>
      <SectionHeading>{t('backup.heading')}</SectionHeading>
      <ActionRow
        title={t('backup.export')}
        detail={
          lastBackupAt === null ? t('backup.never') : t('backup.last', { when: formatInstant(lastBackupAt) })
        }
        onPress={exportBackup}
      />
      <ActionRow title={t('backup.import')} detail={t('backup.importHint')} onPress={importBackup} />
      {lastImport?.replacedData && (
        <ActionRow
          title={t('backup.undo')}
          detail={t('backup.undoHint', { when: formatInstant(lastImport.at) })}
          onPress={undoImport}
        />
      )}
    </>
  );
}
