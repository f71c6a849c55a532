import { getCustomer } from '@/data/parties/customers';
import { nameKey } from '@/domain/parties/customer';
import type { Draft } from '@/domain/sales/bill';
import { t } from '@/i18n';
import { useRead } from '@/state/use-read';
import { Text } from '@/ui/text';

/** Says whose account a bill is on, when that is not the name printed on it. */
export function AccountNote({
  bill: { customerId, customerName },
}: {
  bill: Pick<Draft, 'customerId' | 'customerName'>;
}) {
  return customerId && <Note id={customerId} printed={customerName} />;
}

function Note({ id, printed }: { id: string; printed: string }) {
  const customer = useRead(['accountOf', id], (db) => getCustomer(db, id)).data;
  if (customer?.id !== id || nameKey(customer.name) === nameKey(printed)) return null;
  return <Text variant="small">{t('customers.onAccountOf', { name: customer.name })}</Text>;
}
