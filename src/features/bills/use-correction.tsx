import { suggestCorrection } from '@/data/sales/corrections';
import { correctBill } from '@/data/sales/save-bill';
import type { Bill } from '@/domain/sales/bill';
import type { Correction } from '@/domain/sales/bill-forms';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { useWrite } from '@/state/use-write';
import { present } from '@/ui/overlays/present';
import { CodesSheet } from './codes-sheet';

/** Lets the owner put right a saved bill's HSN codes or its buyer's GSTIN. */
export function useCorrection() {
  const write = useWrite();
  const database = useDatabase();
  return async (bill: Bill) => {
    const suggested = await database.read((db) => suggestCorrection(db, bill));
    return present<Correction>((onDone) => (
      <CodesSheet
        title={t('preview.correct')}
        explanation={t('preview.correctWhy')}
        submitLabel={t('common.save')}
        bill={suggested}
        onSubmit={(correction) => write((tx, { now }) => correctBill(tx, bill.id, correction, now))}
        onDone={onDone}
      />
    ));
  };
}
