import { deleteCustomer, isUnused } from '@/data/parties/delete-customer';
import { mergeCustomers } from '@/data/parties/merge-customers';
import { formatPhone } from '@/domain/base/format';
import { mergeConflicts, nameKey, type ContactDetail, type Customer } from '@/domain/parties/customer';
import { openCustomer } from '@/features/shared/navigation';
import { wordsFor } from '@/i18n/roles';
import { useDatabase } from '@/state/database';
import { useWrite } from '@/state/use-write';
import { ask, confirm } from '@/ui/overlays/dialog';
import type { MenuItem } from '@/ui/overlays/menu';
import { present } from '@/ui/overlays/present';
import { goBack } from '@/ui/screen';
import { phoneOrNone } from './customer-words';
import { editCustomer } from './details-sheet';
import { MergeSheet } from './merge-sheet';

/** The items under a customer's More that are about who they are, rather than their money. */
export function useDetailsMenu(customer: Customer): () => Promise<(MenuItem | false)[]> {
  const t = wordsFor(customer.role);
  const [database, write] = [useDatabase(), useWrite()];

  async function merge() {
    const into = await present<Customer>((onDone) => <MergeSheet from={customer} onDone={onDone} />);
    const taken = into && (await askWhichToKeep(customer, into));
    if (!into || !taken || !(await confirmMerge(customer, into))) return;
    await write((tx, { now }) => mergeCustomers(tx, customer.id, into.id, now, taken), { quiet: true });
    openCustomer(into.id, 'replace');
  }

  async function remove() {
    const question = {
      title: t('customers.deleteTitle', { name: customer.name }),
      body: t('customers.deleteBody'),
    };
    if (!(await confirm({ ...question, yes: t('customers.delete'), no: t('common.back'), danger: true })))
      return;
    await write((tx) => deleteCustomer(tx, customer.id), { quiet: true });
    goBack();
  }

  return async () => [
    { label: t('customers.edit'), run: () => editCustomer(customer) },
    { label: t('customers.merge'), run: merge },
    (await database.read((db) => isUnused(db, customer.id))) && {
      label: t('customers.delete'),
      danger: true,
      run: remove,
    },
  ];
}

/** The details that `into` takes from the other in place of their own. Null if the owner backs out. */
async function askWhichToKeep(from: Customer, into: Customer): Promise<ContactDetail[] | null> {
  const t = wordsFor(into.role);
  const taken: ContactDetail[] = [];
  for (const field of mergeConflicts(from, into)) {
    const label = (one: Customer) =>
      t('customers.keepDetail', { value: field === 'phone' ? formatPhone(one.phone) : one[field] });
    const answer = await ask({
      title: t(`customers.whichToKeep.${field}`, { name: into.name }),
      body: t('customers.otherIsDropped'),
      choices: [
        { answer: 'into', label: label(into), kind: 'tinted' },
        { answer: 'from', label: label(from) },
        { answer: 'back', label: t('common.back'), kind: 'plain' },
      ],
    });
    if (answer === null || answer === 'back') return null;
    if (answer === 'from') taken.push(field);
  }
  return taken;
}

function confirmMerge(from: Customer, into: Customer): Promise<boolean> {
  const t = wordsFor(into.role);
  const namesakes = nameKey(from.name) === nameKey(into.name);
  const unbroken = (phone: string) => phoneOrNone(phone).replaceAll(' ', '\u00a0');
  const shown = ({ name, phone }: Customer) => (namesakes ? `${name} (${unbroken(phone)})` : name);
  const names = { from: shown(from), into: shown(into) };
  return confirm({
    title: t('customers.mergeTitle', names),
    body: t('customers.mergeBody', { into: into.name }),
    yes: t('customers.mergeIt'),
    no: t('common.back'),
    danger: true,
  });
}
