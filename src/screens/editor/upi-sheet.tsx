import { useWindowDimensions } from 'react-native';
import { nextBillNumber } from '@/data/bills';
import type { Bill } from '@/domain/bill';
import { formatMoneyShort } from '@/domain/format';
import { t } from '@/i18n';
import { useCompany } from '@/state/shop';
import { useReadOnce } from '@/state/use-read';
import { Button } from '@/ui/button';
import { DoubleTapShield } from '@/ui/double-tap-shield';
import { present, type Answers } from '@/ui/present';
import { Sheet } from '@/ui/sheet';
import { Pending } from '@/ui/status';
import { PaymentQr } from '@/widgets/payment-qr';

const LARGEST_QR = 320;

/** Shows the QR for a bill that is not saved yet. True once the owner has seen the money arrive. */
export async function showUpiQr(bill: Bill): Promise<boolean> {
  return (await present<true>((onDone) => <UpiSheet bill={bill} onDone={onDone} />)) === true;
}

function UpiSheet({ bill, onDone }: { bill: Bill } & Answers<true>) {
  const company = useCompany();
  const { width } = useWindowDimensions();
  const number = useReadOnce((db) => nextBillNumber(db, company, bill.date));
  return (
    <Sheet
      title={t('counter.upiTitle', { amount: formatMoneyShort(bill.grandTotal) })}
      onClose={() => onDone(null)}
      footer={
        <>
          <Button label={t('counter.received')} onPress={() => onDone(true)} />
          <DoubleTapShield />
        </>
      }
    >
      {number.data ? (
        <PaymentQr paise={bill.grandTotal} note={number.data} size={Math.min(width * 0.85, LARGEST_QR)} />
      ) : (
        <Pending {...number} />
      )}
    </Sheet>
  );
}
