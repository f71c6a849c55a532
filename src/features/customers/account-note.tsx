import { findShownCustomer } from '@/data/parties/customers';
import { nameKey } from '@/domain/parties/customer';
import type { Draft } from '@/domain/sales/bill';
import { t } from '@/i18n';
import { useRead } from '@/state/use-read';
import { Text } from '@/ui/text';
import { nameWithPhone } from './customer-words';

/** Says whose account a bill is on, when the name printed on it is another, or is shared by two customers. */
export function AccountNote({
  bill: { customerId, customerName },
}: {
  bill: Pick<Draft, 'customerId' | 'customerName'>;
}) {
  return customerId && <Note id={customerId} printed={customerName} />;
}

function Note({ id, printed }: { id: string; printed: string }) {
  const customer = useRead(['accountOf', id], async (db) => (await findShownCustomer(db, id)) ?? null).data;
  if (customer?.id !== id) return null;
  if (!customer.hasNamesake && nameKey(customer.name) === nameKey(printed)) return null;
  const name = customer.hasNamesake ? nameWithPhone(customer) : customer.name;
  return <Text variant="small">{t('customers.onAccountOf', { name })}</Text>;
}
