import { getPayee } from '@/data/business/businesses';
import { paymentView } from '@/documents/views/payment-view';
import { PayTo } from '@/features/shared/qr-code';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { Pending } from '@/ui/controls/status';
import { layout, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';

interface Props {
  paise: number;
  /** The bill's number. */
  note?: string;
  size: number;
}

/** The active business's QR, for a customer to scan off the screen. */
export function PaymentQr({ paise, note, size }: Props) {
  const { id } = useBusiness();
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
