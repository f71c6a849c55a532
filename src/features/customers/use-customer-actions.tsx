import { useState } from 'react';
import { getPayee } from '@/data/business/businesses';
import { findEntryLine, readAccount } from '@/data/parties/accounts';
import { listRepeats } from '@/data/regulars/repeats';
import { dial } from '@/device/system/dialler';
import { reminderText } from '@/documents/text/reminder-text';
import { dayInIndia } from '@/domain/base/dates';
import { formatPhone } from '@/domain/base/format';
import type { AccountRow } from '@/domain/parties/account';
import type { Customer } from '@/domain/parties/customer';
import { overdueOf } from '@/domain/sales/due-date';
import {
  openEntry,
  recordOnAccount,
  showReceipt,
  UnmarkedSheet,
  type AccountAction,
} from '@/features/payments';
import { openBill, openMonthlyBills } from '@/features/shared/navigation';
import { textToWhatsApp } from '@/features/shared/whatsapp';
import { wordsFor } from '@/i18n/roles';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { showMenu } from '@/ui/overlays/menu';
import { notify } from '@/ui/overlays/notice';
import { present } from '@/ui/overlays/present';
import { useAction } from '@/ui/use-action';
import { editCustomer } from './details-sheet';
import { readCustomerPage, type CustomerPage } from './read-page';
import { StatementSheet } from './statement-sheet';
import { useDetailsMenu } from './use-details-menu';

export type CustomerActions = ReturnType<typeof useCustomerActions>;

export function useCustomerActions(page: CustomerPage) {
  const { customer, unmarked } = page;
  const t = wordsFor(customer.role);
  const business = useBusiness();
  const database = useDatabase();
  const [recordedId, setRecordedId] = useState<string | null>(null);
  const recorded = useRead(['recorded', customer.id, recordedId], async (db) =>
    recordedId ? findEntryLine(db, customer.id, recordedId) : null,
  ).data;
  const detailsMenu = useDetailsMenu(customer);

  /** The balance leaves out unmarked bills, so the owner is asked about them first. Null if they back out. */
  async function afterMarking(): Promise<CustomerPage | null> {
    if (unmarked.length === 0) return page;
    const done = await present<true>((onDone) => (
      <UnmarkedSheet role={customer.role} bills={unmarked} onDone={onDone} />
    ));
    return done && database.read((db) => readCustomerPage(db, customer.id));
  }

  async function record(action: AccountAction, latest: Customer = customer) {
    const id = await recordOnAccount(action, latest);
    if (id && action !== 'settle') setRecordedId(id);
  }

  async function hasMonthlyBill() {
    const repeats = await database.read((db) => listRepeats(db, business.id));
    return repeats.some(({ customerId }) => customerId === customer.id);
  }

  return {
    call: useAction(async () => {
      if (!(await dial(customer.phone)))
        notify(t('usual.cannotCall', { phone: formatPhone(customer.phone) }));
    }),
    edit: useAction(() => editCustomer(customer)),
    markBills: useAction(afterMarking),
    openRow: useAction(({ id, method }: AccountRow) => (method ? openEntry(id) : openBill(id, 'push'))),
    /** The payment or refund that was just recorded here, whose receipt is offered. */
    recorded: recorded?.id === recordedId && !recorded.voided ? recorded : null,
    sendReceipt: useAction(showReceipt),
    receive: useAction(async () => {
      const latest = await afterMarking();
      if (latest) await record('receive', latest.customer);
    }),
    statement: useAction(async () => {
      const latest = await afterMarking();
      if (!latest) return;
      const read = await database.read(async (db) => ({
        account: await readAccount(db, latest.customer),
        payee: await getPayee(db, business.id),
      }));
      await present((onDone) => <StatementSheet customer={latest.customer} {...read} onDone={onDone} />);
    }),
    remind: useAction(async () => {
      const latest = await afterMarking();
      if (!latest) return;
      const overdue = overdueOf(latest.datedDues, dayInIndia(Date.now()));
      await textToWhatsApp(reminderText(latest.customer, business, overdue), customer.phone);
    }),
    showMore: useAction(async () =>
      showMenu(customer.name, [
        ...(await detailsMenu()),
        (await hasMonthlyBill()) && { label: t('monthly.change'), run: () => openMonthlyBills(customer.id) },
        customer.balance > 0 && { label: t('customers.settle'), run: () => record('settle') },
        customer.balance < 0 && { label: t('customers.refund'), run: () => record('refund') },
      ]),
    ),
  };
}
