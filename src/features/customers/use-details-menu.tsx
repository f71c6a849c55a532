import { mergeCustomers } from '@/data/parties/merge-customers';
import type { Customer } from '@/domain/parties/customer';
import { openCustomer } from '@/features/shared/navigation';
import { t } from '@/i18n';
import { useWrite } from '@/state/use-write';
import { confirm } from '@/ui/overlays/dialog';
import type { MenuItem } from '@/ui/overlays/menu';
import { present } from '@/ui/overlays/present';
import { editCustomer } from './details-sheet';
import { MergeSheet } from './merge-sheet';

/** The items under a customer's More that are about who they are, rather than their money. */
export function useDetailsMenu(customer: Customer): () => Promise<(MenuItem | false)[]> {
  const write = useWrite();

  async function merge() {
    const into = await present<Customer>((onDone) => <MergeSheet from={customer} onDone={onDone} />);
    if (!into) return;
    const names = { from: customer.name, into: into.name };
    const question = { title: t('customers.mergeTitle', names), body: t('customers.mergeBody', names) };
    if (!(await confirm({ ...question, yes: t('customers.mergeIt'), no: t('common.back'), danger: true })))
      return;
    await write((tx, { now }) => mergeCustomers(tx, customer.id, into.id, now), { quiet: true });
    openCustomer(into.id, 'replace');
  }

  return async () => [
    { label: t('customers.edit'), run: () => editCustomer(customer) },
    { label: t('customers.merge'), run: merge },
  ];
}
