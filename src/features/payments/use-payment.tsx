import { markBill, moveBill, payBill, undoPayLater } from '@/data/money/bill-payments';
import { correctEntry, voidEntries } from '@/data/money/correct-entry';
import { listLiveEntries, onBill } from '@/data/money/entries';
import { formatMoneyShort } from '@/domain/base/format';
import { isMarked, EVERYDAY_METHODS, type Mark, type Tender } from '@/domain/money/payments';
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
    if (picked) await write((tx) => moveBill(tx, id, picked));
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
    await write((tx, moment) => payBill(tx, id, { id: receiptId, tender }, moment));
    return true;
  }

  async function menu() {
    const noted = await database.read((db) => listLiveEntries(db, onBill(id)));
    const latest = noted.filter(({ amount }) => amount > 0).at(-1);
    await showMenu(t('pay.payment'), [
      ...EVERYDAY_METHODS.map(
        (method) =>
          owed > 0 &&
          bill.payLater && {
            label: t('pay.restBy', { amount: formatMoneyShort(owed), method: t(`pay.${method}`) }),
            run: () => mark(method),
          },
      ),
      owed > 0 && {
        label: t('pay.part'),
        run: () => present((onDone) => <TenderSheet owed={owed} onSubmit={takePart} onDone={onDone} />),
      },
      owed > 0 && { label: t('pay.change'), run: async () => (await askForChange(owed)) && mark('cash') },
      ...EVERYDAY_METHODS.map(
        (method) =>
          latest !== undefined &&
          latest.method !== method && {
            label: t(`pay.really.${method}`),
            run: () => write((tx, { now }) => correctEntry(tx, latest.id, { method }, now)),
          },
      ),
      customerId !== null && { label: t('customers.open'), run: () => openCustomer(customerId) },
      {
        label: t(customerId ? 'customers.move' : 'customers.attach'),
        detail: t('customers.attachWhy'),
        run: () => attach(t('editor.customer')),
      },
      isMarked(bill) && {
        label: t(latest ? 'pay.undo' : 'pay.undoLater'),
        detail: latest ? t('pay.undoTakes', { amount: formatMoneyShort(latest.amount) }) : t('pay.undoWhy'),
        danger: true,
        run: () =>
          write((tx, { now }) => (latest ? voidEntries(tx, [latest.id], now) : undoPayLater(tx, id))),
      },
    ]);
  }

  return { mark: useAction(mark), showMore: useAction(menu) };
}
