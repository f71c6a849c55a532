import { draftBillFor, resumeDerivedDraft } from '@/data/sales/derived-drafts';
import { keepDraft } from '@/data/sales/drafts';
import { billEstimate } from '@/data/sales/save-bill';
import { newId } from '@/device/system/ids';
import type { Bill } from '@/domain/sales/bill';
import { lacksBuyerDetails, lacksHsn } from '@/domain/sales/bill-rules';
import { priceDraft } from '@/domain/sales/draft';
import { useMayNumber } from '@/features/backup';
import { askForCodes } from '@/features/bills';
import { openBill, openEditor } from '@/features/shared/navigation';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/controls/button';
import { useAction } from '@/ui/use-action';

/**
 * Makes the bill in one tap, after asking for any missing codes. The editor opens instead if the buyer's details are
 * incomplete, or if a change to the business means that the owner has not seen this tax or total.
 */
export function MakeBill({ estimate }: { estimate: Bill }) {
  const business = useBusiness();
  const database = useDatabase();
  const write = useWrite();
  const mayNumber = useMayNumber();
  const make = useAction(async () => {
    const begun = await write((tx) => resumeDerivedDraft(tx, estimate), { quiet: true });
    if (begun) return openEditor(begun, 'replace');

    const draft = await database.read((db) => draftBillFor(db, estimate, newId()));
    const bill = priceDraft(draft, business, Date.now());
    const asQuoted =
      estimate.seller.scheme === business.scheme &&
      estimate.interState === bill.interState &&
      estimate.grandTotal === bill.grandTotal;
    if (!asQuoted || lacksBuyerDetails(bill)) {
      await write((tx, { now }) => keepDraft(tx, business.id, draft, { parked: false, now }), {
        quiet: true,
      });
      return openEditor(draft.id, 'replace');
    }
    const codes = lacksHsn(bill) ? (await askForCodes(bill))?.codes : [];
    if (!codes || !(await mayNumber())) return;
    const id = await write((tx, moment) => billEstimate(tx, estimate.id, moment, codes), { quiet: true });
    openBill(id, 'replace');
  });
  return <Button kind="tinted" label={t('kinds.makeBill')} onPress={make} />;
}
