import { getPayee } from '@/data/business/businesses';
import { voidEntries } from '@/data/money/correct-entry';
import { reminderText } from '@/documents/text/reminder-text';
import { entryWords } from '@/documents/views/statement-view';
import { formatMoneyShort } from '@/domain/base/format';
import type { AccountRow } from '@/domain/parties/account';
import type { Customer } from '@/domain/parties/customer';
import { ReceiptSheet, type Purpose } from '@/features/payments';
import { UnmarkedSheet } from '@/features/payments';
import { openBill } from '@/features/shared/navigation';
import { textToWhatsApp } from '@/features/shared/whatsapp';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { confirm } from '@/ui/overlays/dialog';
import { showMenu } from '@/ui/overlays/menu';
import { present } from '@/ui/overlays/present';
import { useAction } from '@/ui/use-action';
import { editCustomer } from './details-sheet';
import { readCustomerPage, type CustomerPage } from './read-page';
import { StatementSheet } from './statement-sheet';
import { useDetailsMenu } from './use-details-menu';

export type CustomerActions = ReturnType<typeof useCustomerActions>;

export function useCustomerActions(page: CustomerPage) {
  const { customer, unmarked } = page;
  const business = useBusiness();
  const database = useDatabase();
  const write = useWrite();
  const detailsMenu = useDetailsMenu(customer);

  /** A forgotten tap must lose no money, so unmarked bills come first. Null if the owner backs out. */
  async function afterMarking(): Promise<CustomerPage | null> {
    if (unmarked.length === 0) return page;
    const done = await present<true>((onDone) => <UnmarkedSheet bills={unmarked} onDone={onDone} />);
    return done && database.read((db) => readCustomerPage(db, customer.id));
  }

  const record = (purpose: Purpose, latest: Customer = customer) =>
    present((onDone) => <ReceiptSheet purpose={purpose} customer={latest} onDone={onDone} />);

  async function openEntry(entry: AccountRow) {
    if (!entry.method) return openBill(entry.id, 'push');
    const question = {
      title: t('customers.reverseTitle'),
      body: t('customers.reverseBody', {
        entry: entryWords(entry),
        amount: formatMoneyShort(Math.abs(entry.amount)),
      }),
    };
    if (await confirm({ ...question, yes: t('customers.reverse'), no: t('common.keepIt'), danger: true })) {
      await write((tx, { now }) => voidEntries(tx, [entry.id], now));
    }
  }

  return {
    edit: useAction(() => editCustomer(customer)),
    markBills: useAction(afterMarking),
    openEntry: useAction(openEntry),
    receive: useAction(async () => {
      const latest = await afterMarking();
      if (latest) await record('receive', latest.customer);
    }),
    statement: useAction(async () => {
      const latest = await afterMarking();
      const payee = await database.read((db) => getPayee(db, business.id));
      if (latest) await present((onDone) => <StatementSheet page={latest} payee={payee} onDone={onDone} />);
    }),
    remind: useAction(async () => {
      const latest = await afterMarking();
      if (latest) await textToWhatsApp(reminderText(latest.customer, business), customer.phone);
    }),
    showMore: useAction(async () =>
      showMenu(customer.name, [
        ...(await detailsMenu()),
        customer.balance > 0 && { label: t('customers.waive'), run: () => record('waive') },
        customer.balance < 0 && { label: t('customers.refund'), run: () => record('refund') },
      ]),
    ),
  };
}
