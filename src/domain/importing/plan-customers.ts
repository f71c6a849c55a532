import { partOf, type Task } from '@/domain/base/long-work';
import { nameKey, type Customer, type CustomerDetails } from '@/domain/parties/customer';
import type { ListedCustomer } from './listed';
import { isChange, matchRows, remembered, type Change, type Pass, type Plan } from './matching';
import { paced } from './paced';

export async function planCustomers(
  listed: readonly ListedCustomer[],
  known: readonly Customer[],
  task: Task,
): Promise<Plan<CustomerDetails>> {
  const keyOf = remembered(nameKey);
  const namesakes = new Map<string, { all: number; withoutPhone: number }>();
  await paced(known, partOf(task, 0, 0.2), ({ name, phone }) => {
    const { all = 0, withoutPhone = 0 } = namesakes.get(keyOf(name)) ?? {};
    namesakes.set(keyOf(name), { all: all + 1, withoutPhone: withoutPhone + Number(!phone) });
  });
  const withPhone = ({ name, phone }: ListedCustomer | Customer) => [`${keyOf(name)}\n${phone ?? ''}`];

  const passes: Pass<ListedCustomer, Customer>[] = [
    { ofRow: withPhone, ofKnown: withPhone },
    {
      ofRow: ({ name, phone }) => (phone ? [] : [keyOf(name)]),
      ofKnown: ({ name }) => (namesakes.get(keyOf(name))!.all === 1 ? [keyOf(name)] : []),
    },
    // A wrong guess would send one person another's dues, while a customer who is added twice can be merged. So one
    // without a phone takes the row's only if they have no dues to misplace, or the row has their opening balance.
    {
      ofRow: ({ name, phone, opening }) => (phone ? [keyOf(name), `${keyOf(name)}\n${opening}`] : []),
      ofKnown({ name, phone, balance, opening }) {
        if (phone || namesakes.get(keyOf(name))!.withoutPhone > 1) return [];
        return opening !== 0 ? [`${keyOf(name)}\n${opening}`] : balance === 0 ? [keyOf(name)] : [];
      },
    },
  ];
  const matches = await matchRows(listed, known, passes, partOf(task, 0.2, 0.8));

  const changes: Change<CustomerDetails>[] = [];
  await paced(listed, partOf(task, 0.8, 1), (entry) => {
    const before = matches.get(entry) ?? null;
    const after = {
      name: entry.name,
      phone: entry.phone ?? before?.phone ?? '',
      gstin: entry.gstin ?? before?.gstin ?? '',
      address: entry.address ?? before?.address ?? '',
      opening: entry.opening ?? before?.opening ?? 0,
      creditDays: before?.creditDays ?? null,
      sez: before?.sez ?? false,
    };
    const change = { row: entry.row, before, after };
    if (isChange<CustomerDetails>(change)) changes.push(change);
  });
  return { changes, problems: [], questions: [] };
}
