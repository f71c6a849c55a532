import { findDetailChanges, suggestCorrection } from '@/data/sales/corrections';
import { correctBill } from '@/data/sales/save-bill';
import type { Bill } from '@/domain/sales/bill';
import { withCodes, type Correction } from '@/domain/sales/bill-forms';
import { checkCorrectedGstin } from '@/domain/sales/bill-rules';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { useWrite } from '@/state/use-write';
import { present } from '@/ui/overlays/present';
import { askToRemember } from './ask-to-remember';
import { CodesSheet } from './codes-sheet';

/** Lets the owner put right a saved bill's HSN codes or its buyer's GSTIN. */
export function useCorrection() {
  const write = useWrite();
  const database = useDatabase();

  async function save(bill: Bill, correction: Correction) {
    const { customerGstin, codes } = correction;
    // Refused first, so that the owner is not asked about a change that cannot be made.
    checkCorrectedGstin(bill, customerGstin);
    const corrected = { ...bill, customerGstin, lines: withCodes(bill.lines, codes) };
    const answers = await askToRemember(await database.read((db) => findDetailChanges(db, corrected, bill)));
    if (answers) await write((tx, { now }) => correctBill(tx, bill.id, { ...correction, ...answers }, now));
    return answers !== null;
  }

  return async (bill: Bill) => {
    const suggested = await database.read((db) => suggestCorrection(db, bill));
    return present<Correction>((onDone) => (
      <CodesSheet
        title={t('preview.correct')}
        explanation={t('preview.correctWhy')}
        submitLabel={t('common.save')}
        bill={suggested}
        onSubmit={(correction) => save(bill, correction)}
        onDone={onDone}
      />
    ));
  };
}
