import { correctBill } from '@/data/save-bill';
import type { Bill } from '@/domain/bill';
import type { Correction } from '@/domain/bill-forms';
import { t } from '@/i18n';
import { useWrite } from '@/state/use-write';
import { present } from '@/ui/present';
import { CodesSheet } from './codes-sheet';

/** Lets the owner put right a saved bill's HSN codes or its buyer's GSTIN. */
export function useCorrection() {
  const write = useWrite();
  return (bill: Bill) =>
    present<Correction>((onDone) => (
      <CodesSheet
        title={t('preview.correct')}
        explanation={t('preview.correctWhy')}
        submitLabel={t('common.save')}
        bill={bill}
        onSubmit={(correction) => write((tx, { now }) => correctBill(tx, bill.id, correction, now))}
        onDone={onDone}
      />
    ));
}
