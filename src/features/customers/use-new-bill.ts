import { beginBillFor } from '@/data/regulars/usual-order';
import { getBill } from '@/data/sales/bills';
import { saveMarkedBill } from '@/data/sales/save-bill';
import { AppError, attempt } from '@/domain/base/errors';
import { formatMoneyShort } from '@/domain/base/format';
import type { Draft } from '@/domain/sales/bill';
import { firstLineWithoutRate, lacksBuyerDetails, lacksHsn } from '@/domain/sales/bill-rules';
import { priceDraft } from '@/domain/sales/draft';
import { useMayNumber } from '@/features/backup';
import { openBill, openEditor } from '@/features/shared/navigation';
import { orderWords } from '@/features/shared/order-words';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { notify } from '@/ui/overlays/notice';
import { useAction } from '@/ui/use-action';
import type { CustomerPage } from './read-page';

/** New bill on a customer's page, and their usual order if they have one. */
export function useNewBill({ customer, usual }: CustomerPage) {
  const [business, write, mayNumber] = [useBusiness(), useWrite(), useMayNumber()];

  const edit = useAction(async (like: Draft | null) =>
    openEditor(await write((tx, moment) => beginBillFor(tx, customer, like, moment)), 'push'),
  );

  const putOnTab = useAction(async (draft: Draft) => {
    if (!(await mayNumber())) return;
    const { id, number } = await write(async (tx, moment) => {
      const own = { ...draft, id: moment.newId() };
      await saveMarkedBill(tx, business.id, own, 'later', moment);
      return getBill(tx, own.id);
    });
    notify(t('usual.saved', { number, name: customer.name }), {
      label: t('usual.open'),
      onPress: () => openBill(id, 'push'),
    });
  });

  function offer({ draft, onTab }: NonNullable<typeof usual>) {
    const bill = attempt(() => priceDraft(draft, business, 0));
    if (bill instanceof AppError) return null;
    // The editor asks for whatever the law needs and the order lacks.
    const atOnce = onTab && firstLineWithoutRate(bill) < 0 && !lacksBuyerDetails(bill) && !lacksHsn(bill);
    return {
      label: t(atOnce ? 'usual.onTab' : 'usual.inEditor', { amount: formatMoneyShort(bill.grandTotal) }),
      items: orderWords(draft),
      run: () => (atOnce ? putOnTab(draft) : edit(draft)),
    };
  }

  return { begin: () => edit(null), usual: usual && offer(usual) };
}
