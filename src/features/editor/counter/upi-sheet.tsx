import { useWindowDimensions } from 'react-native';
import { nextBillNumber } from '@/data/sales/bills';
import { formatMoneyShort } from '@/domain/base/format';
import type { Bill } from '@/domain/sales/bill';
import { PaymentQr } from '@/features/payments';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useReadOnce } from '@/state/use-read';
import { Button } from '@/ui/controls/button';
import { DoubleTapShield } from '@/ui/controls/double-tap-shield';
import { Pending } from '@/ui/controls/status';
import { present, type Answers } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';

const LARGEST_QR = 320;

/** Shows the QR for a bill that is not saved yet. True once the owner has seen the money arrive. */
export async function showUpiQr(bill: Bill): Promise<boolean> {
  return (await present<true>((onDone) => <UpiSheet bill={bill} onDone={onDone} />)) === true;
}

function UpiSheet({ bill, onDone }: { bill: Bill } & Answers<true>) {
  const business = useBusiness();
  const { width } = useWindowDimensions();
  const number = useReadOnce((db) => nextBillNumber(db, business, bill.date));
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
