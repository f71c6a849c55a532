import { hasChangedDraft } from '@/data/sales/derived-drafts';
import type { Bill } from '@/domain/sales/bill';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { confirm } from '@/ui/overlays/dialog';

/** Saving an edit starts any draft of that document afresh, so it asks first if the draft has changes of its own. */
export function useAcceptsRestart(): (edited: Bill) => Promise<boolean> {
  const database = useDatabase();
  return async (edited) =>
    !(await database.read((db) => hasChangedDraft(db, edited))) ||
    confirm({
      title: t('editor.restartTitle', { number: edited.number }),
      body: t('editor.restartBody', { number: edited.number }),
      yes: t('editor.restartYes'),
      no: t('common.back'),
    });
}
