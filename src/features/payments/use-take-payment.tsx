import { markBill, moveBill, payBill, type BillPayment } from '@/data/money/bill-payments';
import { refundUnused } from '@/data/money/refund-unused';
import { newId } from '@/device/system/ids';
import { dayInIndia, type Day } from '@/domain/base/dates';
import { totalOf } from '@/domain/money/bill-money';
import { checkWithin, tenderFor, type Mark } from '@/domain/money/payments';
import type { Bill } from '@/domain/sales/bill';
import { rulesOf } from '@/domain/sales/kinds';
import { pickCustomer } from '@/features/customers';
import { wordsFor } from '@/i18n/roles';
import { useWrite } from '@/state/use-write';
import { present } from '@/ui/overlays/present';
import { askForChange } from './change-sheet';
import { methodActions, MoneySheet } from './money-sheet';
import { askPaymentDay } from './payment-day';
import { askForTender, restWords } from './tender-sheet';
import { useExactTotalsOffer } from './use-exact-totals-offer';

/** The ways to note money on a saved bill or purchase, or to note that some went back. */
export function useTakePayment(bill: Bill) {
  const write = useWrite();
  const offerExactTotals = useExactTotalsOffer();
  const { id, owed, customerId } = bill;
  const { role } = rulesOf(bill);
  const t = wordsFor(role);

  async function attach(title: string): Promise<boolean> {
    const picked = await pickCustomer({
      title,
      role,
      except: customerId,
      phone: customerId ? '' : bill.customerPhone,
    });
    if (picked) await write((tx) => moveBill(tx, id, picked));
    return picked !== null;
  }

  const hasDebtor = async () => customerId !== null || attach(t('customers.whoPays'));

  async function accept(payment: BillPayment): Promise<boolean> {
    if (totalOf(payment.tender) < owed && !(await hasDebtor())) return false;
    await write((tx, moment) => payBill(tx, id, payment, moment));
    return true;
  }

  const withDay = (take: (day: Day) => Promise<unknown>) => async () => {
    const day = await askPaymentDay(bill);
    if (day) await take(day);
  };

  async function mark(way: Mark) {
    if (way !== 'later') return withDay((day) => write((tx, moment) => markBill(tx, id, way, moment, day)))();
    if (!(await hasDebtor())) return;
    await write((tx, moment) => markBill(tx, id, way, moment));
    if (role === 'customer') await offerExactTotals(bill);
  }

  const byAnyMethod = withDay((day) =>
    present((onDone) => (
      <MoneySheet
        title={t('customers.receive')}
        suggested={owed}
        day={day}
        actions={methodActions()}
        hint={(amount) => (amount === null ? undefined : restWords(owed, amount, t))}
        onSubmit={async ({ amount, ...payment }, method) => {
          checkWithin(amount, owed, 'amount');
          if (await accept({ ...payment, tender: tenderFor(method, amount) })) onDone(null);
        }}
        onClose={() => onDone(null)}
      />
    )),
  );

  const withChange = withDay(async (date) => {
    const cash = await askForChange(owed);
    if (cash !== null) await accept({ id: newId(), tender: tenderFor('cash', cash), date });
  });

  const giveBack = (unused: number) =>
    present((onDone) => (
      <MoneySheet
        title={t('pay.giveBack')}
        suggested={unused}
        day={dayInIndia(Date.now())}
        actions={methodActions()}
        onSubmit={async (money, method) => {
          await write((tx, moment) => refundUnused(tx, id, { ...money, method }, moment));
          onDone(null);
        }}
        onClose={() => onDone(null)}
      />
    ));

  const inParts = withDay((day) => askForTender({ role, owed, day, accept }));

  return { attach, mark, byAnyMethod, inParts, withChange, giveBack };
}
