import { Image } from 'expo-image';
import { getPayee } from '@/data/companies';
import { t } from '@/i18n';
import { useCompany } from '@/state/shop';
import { useRead } from '@/state/use-read';
import { layout, Stack } from '@/ui/layout';
import { Pending } from '@/ui/status';
import { Text } from '@/ui/text';

interface Props {
  paise: number;
  /** The bill's number. */
  note?: string;
  size: number;
}

/** The active company's QR, for a customer to scan off the screen. */
export function PaymentQr({ size }: Props) {
  const { id } = useCompany();
  const payee = useRead(['payee', id], (db) => getPayee(db, id));
  if (!payee.data) return <Pending {...payee} />;
  const { qrImage, upiId } = payee.data;
  return (
    <Stack gap="s" style={layout.centred}>
      {qrImage ? (
        <Image
          source={qrImage}
          accessibilityLabel={t('document.scanToPay')}
          contentFit="contain"
          style={{ width: size, height: size }}
        />
      ) : (
        <Text color="secondary">{t('counter.noQr')}</Text>
      )}
      {upiId ? <Text variant="label">{t('document.upiId', { id: upiId })}</Text> : null}
    </Stack>
  );
}
