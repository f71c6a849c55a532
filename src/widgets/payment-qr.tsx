import { getPayee } from '@/data/companies';
import { paymentView } from '@/documents/payment-view';
import { t } from '@/i18n';
import { useCompany } from '@/state/shop';
import { useRead } from '@/state/use-read';
import { layout, Stack } from '@/ui/layout';
import { Pending } from '@/ui/status';
import { Text } from '@/ui/text';
import { PayTo } from './qr-code';

interface Props {
  paise: number;
  /** The bill's number. */
  note?: string;
  size: number;
}

/** The active company's QR, for a customer to scan off the screen. */
export function PaymentQr({ paise, note, size }: Props) {
  const { id } = useCompany();
  const payee = useRead(['payee', id], (db) => getPayee(db, id));
  if (!payee.data) return <Pending {...payee} />;
  const payment = paymentView(payee.data, paise, note);
  return (
    <Stack gap="s" style={layout.centred}>
      {!payment?.qr && <Text color="secondary">{t('counter.noQr')}</Text>}
      {payment && <PayTo payment={payment} size={size} />}
    </Stack>
  );
}
