import {
  attachCustomer,
  latestPayment,
  markBill,
  payBill,
  switchMeans,
  undoOf,
  undoPayment,
} from '@/data/money/bill-payments';
import { sumOf } from '@/domain/base/amounts';
import { formatMoneyShort } from '@/domain/base/format';
import { isMarked, METHODS, type Mark, type Tender } from '@/domain/money/payments';
import type { Bill } from '@/domain/sales/bill';
import { pickCustomer } from '@/features/customers';
import { openCustomer } from '@/features/shared/navigation';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { useWrite } from '@/state/use-write';
import { showMenu } from '@/ui/overlays/menu';
import { present } from '@/ui/overlays/present';
import { useAction } from '@/ui/use-action';
import { askForChange } from './change-sheet';
import { TenderSheet } from './tender-sheet';
import { useExactTotalsOffer } from './use-exact-totals-offer';

/** All that can be done about the money on one saved bill. */
export function usePayment(bill: Bill) {
  const [database, write] = [useDatabase(), useWrite()];
  const offerExactTotals = useExactTotalsOffer();
  const { id, owed, customerId } = bill;

  async function attach(title: string): Promise<boolean> {
    const picked = await pickCustomer(title, bill);
    if (picked) await write((tx) => attachCustomer(tx, id, picked));
    return picked !== null;
  }

  const hasDebtor = async () => customerId !== null || attach(t('customers.whoPays'));

  async function mark(way: Mark) {
    if (way === 'later' && !(await hasDebtor())) return;
    await write((tx, moment) => markBill(tx, id, way, moment));
    if (way === 'later') await offerExactTotals(bill);
  }

  async function takePart(tender: Tender, receiptId: string): Promise<boolean> {
    if ((tender.cash ?? 0) + (tender.upi ?? 0) < owed && !(await hasDebtor())) return false;
    await write((tx, { now }) => payBill(tx, id, tender, { receiptId, now }));
    return true;
  }

  async function menu() {
    const latest = await database.read((db) => latestPayment(db, id));
    const undo = undoOf(bill, latest);
    await showMenu(t('pay.payment'), [
      ...METHODS.map(
        (means) =>
          owed > 0 &&
          bill.payLater && {
            label: t('pay.restBy', { amount: formatMoneyShort(owed), means: t(`pay.${means}`) }),
            run: () => mark(means),
          },
      ),
      owed > 0 && {
        label: t('pay.part'),
        run: () => present((onDone) => <TenderSheet owed={owed} onSubmit={takePart} onDone={onDone} />),
      },
      owed > 0 && { label: t('pay.change'), run: async () => (await askForChange(owed)) && mark('cash') },
      ...METHODS.map(
        (means) =>
          sumOf(latest.held, ({ amount }) => amount) > 0 &&
          latest.held.every((part) => part.means !== means) && {
            label: t(`pay.really.${means}`),
            run: () => write((tx, moment) => switchMeans(tx, id, means, moment)),
          },
      ),
      customerId !== null && { label: t('customers.open'), run: () => openCustomer(customerId) },
      {
        label: t(customerId ? 'customers.move' : 'customers.attach'),
        detail: t('customers.attachWhy'),
        run: () => attach(t('editor.customer')),
      },
      isMarked(bill) && {
        label: t(undo.paise > 0 ? 'pay.undo' : 'pay.undoLater'),
        detail:
          (undo.paise > 0 ? t('pay.undoTakes', { amount: formatMoneyShort(undo.paise) }) : t('pay.undoWhy')) +
          (undo.withRefund ? ` ${t('pay.undoRefund')}` : ''),
        refusal: undo.refused ? t('errors.paymentRefunded') : null,
        danger: true,
        run: () => write((tx, moment) => undoPayment(tx, id, moment)),
      },
    ]);
  }

  return { mark: useAction(mark), showMore: useAction(menu) };
}
