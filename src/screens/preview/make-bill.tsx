import { keepDraft } from '@/data/drafts';
import { billEstimate } from '@/data/save-bill';
import { resumeSequelDraft } from '@/data/sequel-drafts';
import { newId } from '@/device/ids';
import type { Bill } from '@/domain/bill';
import { firstLineWithoutRate, lacksBuyerDetails, lacksHsn } from '@/domain/bill-rules';
import { billFromEstimate, priceDraft } from '@/domain/draft';
import { t } from '@/i18n';
import { useCompany } from '@/state/shop';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/button';
import { useAction } from '@/ui/use-action';
import { openBill, openEditor } from '@/widgets/navigation';

/** One tap, unless a bill needs something that an estimate did not: then the editor asks for it. */
export function MakeBill({ estimate }: { estimate: Bill }) {
  const company = useCompany();
  const write = useWrite();
  const make = useAction(async () => {
    const begun = await write((tx) => resumeSequelDraft(tx, estimate), { quiet: true });
    if (begun) return openEditor(begun, 'replace');

    const draft = billFromEstimate(estimate, newId());
    const bill = priceDraft(draft, company, Date.now());
    if (firstLineWithoutRate(bill) < 0 && !lacksBuyerDetails(bill) && !lacksHsn(bill)) {
      return openBill(
        await write((tx, moment) => billEstimate(tx, estimate.id, moment), { quiet: true }),
        'replace',
      );
    }
    await write((tx, { now }) => keepDraft(tx, company.id, draft, { parked: false, now }), { quiet: true });
    openEditor(draft.id, 'replace');
  });
  return <Button kind="tinted" label={t('estimates.makeBill')} onPress={make} />;
}
