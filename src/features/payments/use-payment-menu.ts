import { moveBill, undoPayLater } from '@/data/money/bill-payments';
import { correctEntry } from '@/data/money/correct-entry';
import { sumOf } from '@/domain/base/amounts';
import { formatMoneyShort } from '@/domain/base/format';
import { latestPayment } from '@/domain/money/bill-money';
import type { Entry } from '@/domain/money/entry';
import { EVERYDAY_METHODS } from '@/domain/money/payments';
import { isLiveBill, type Bill } from '@/domain/sales/bill';
import { rulesOf } from '@/domain/sales/kinds';
import { openCustomer } from '@/features/shared/navigation';
import { wordsFor } from '@/i18n/roles';
import { useWrite } from '@/state/use-write';
import { showMenu, type MenuItem } from '@/ui/overlays/menu';
import { useAction } from '@/ui/use-action';
import { openEntry } from './entry-sheet';
import { entrySummary } from './entry-summary';
import { useTakePayment } from './use-take-payment';
import { useVoidEntries } from './use-void-entries';

type Items = (MenuItem | false)[];

const isFromAccount = ({ purpose, voidedAt }: Entry) => purpose === 'account' && voidedAt === null;

/** Shows a document's entries, each of which opens, and all that can be done about a live bill's money. */
export function usePaymentMenu(bill: Bill, entries: Entry[]): () => Promise<void> {
  const [write, take, voidEntries] = [useWrite(), useTakePayment(bill), useVoidEntries()];
  const { id, owed, customerId, payLater } = bill;
  const latest = latestPayment(entries);
  const { role } = rulesOf(bill);
  const t = wordsFor(role);

  const waysToPay = (): Items => [
    ...EVERYDAY_METHODS.map(
      (method) =>
        payLater && {
          label: t('pay.restBy', { amount: formatMoneyShort(owed), method: t(`pay.${method}`) }),
          run: () => take.mark(method),
        },
    ),
    { label: t('pay.otherMethods'), run: take.byAnyMethod },
    { label: t('pay.part'), run: take.inParts },
    role === 'customer' && { label: t('pay.change'), run: take.withChange },
  ];

  const wrongTaps = (): Items => [
    ...EVERYDAY_METHODS.map((method) => {
      const wrong = latest.find((entry) => entry.method === (method === 'cash' ? 'upi' : 'cash'));
      return (
        wrong !== undefined && {
          label: t(`pay.really.${method}`),
          run: () => write((tx, { now }) => correctEntry(tx, wrong.id, { method }, now)),
        }
      );
    }),
    latest.length > 0
      ? {
          label: t('pay.undo'),
          detail: t('pay.undoTakes', { amount: formatMoneyShort(sumOf(latest, ({ amount }) => amount)) }),
          danger: true,
          run: () => voidEntries(latest),
        }
      : payLater && {
          label: t('pay.undoLater'),
          detail: t('pay.undoWhy'),
          danger: true,
          run: () => write((tx) => undoPayLater(tx, id)),
        },
  ];

  const whoseBill = (): Items => [
    {
      label: t(customerId ? 'customers.move' : 'customers.attach'),
      detail: t(entries.some(isFromAccount) ? 'pay.moveLeaves' : 'customers.attachWhy'),
      run: () => take.attach(t('editor.customer')),
    },
    customerId !== null && {
      label: t('customers.detach'),
      refusal: payLater ? t('customers.detachDue') : null,
      run: () => write((tx) => moveBill(tx, id, null)),
    },
  ];

  const live = isLiveBill(bill);
  return useAction(() =>
    showMenu(t('pay.payment'), [
      ...(live && owed > 0 ? waysToPay() : []),
      ...entries.map((entry) => ({ ...entrySummary(entry), run: () => openEntry(entry.id, id) })),
      ...(live ? wrongTaps() : []),
      customerId !== null && { label: t('customers.open'), run: () => openCustomer(customerId) },
      ...(live ? whoseBill() : []),
    ]),
  );
}
