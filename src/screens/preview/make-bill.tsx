import { keepDraft } from '@/data/drafts';
import { billEstimate } from '@/data/save-bill';
import { draftBillFor, resumeSequelDraft } from '@/data/sequel-drafts';
import { newId } from '@/device/ids';
import type { Bill } from '@/domain/bill';
import { lacksBuyerDetails, lacksHsn } from '@/domain/bill-rules';
import { priceDraft } from '@/domain/draft';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { useCompany } from '@/state/shop';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/button';
import { useAction } from '@/ui/use-action';
import { askForCodes } from '@/widgets/codes-sheet';
import { openBill, openEditor } from '@/widgets/navigation';

/** One tap, unless a bill needs something that an estimate did not: missing codes are asked here, the rest in the editor. */
export function MakeBill({ estimate }: { estimate: Bill }) {
  const company = useCompany();
  const database = useDatabase();
  const write = useWrite();
  const make = useAction(async () => {
    const begun = await write((tx) => resumeSequelDraft(tx, estimate), { quiet: true });
    if (begun) return openEditor(begun, 'replace');

    const draft = await database.read((db) => draftBillFor(db, estimate, newId()));
    const bill = priceDraft(draft, company, Date.now());
    if (estimate.seller.scheme !== company.scheme || lacksBuyerDetails(bill)) {
      await write((tx, { now }) => keepDraft(tx, company.id, draft, { parked: false, now }), { quiet: true });
      return openEditor(draft.id, 'replace');
    }
    const codes = lacksHsn(bill) ? (await askForCodes(bill))?.codes : [];
    if (!codes) return;
    const id = await write((tx, moment) => billEstimate(tx, estimate.id, moment, codes), { quiet: true });
    openBill(id, 'replace');
  });
  return <Button kind="tinted" label={t('estimates.makeBill')} onPress={make} />;
}
