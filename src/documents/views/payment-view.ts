import encodeQR from 'qr';
import { formatAmount, formatMoney, formatMoneyShort } from '@/domain/base/format';
import type { Payee } from '@/domain/business/business';
import { type PaymentStatus } from '@/domain/money/payments';
import { upiLink, type UpiAccount } from '@/domain/money/upi';
import { t as appLanguage, type Translate } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import type { Balance, Payment, Qr, Tab } from './types';

/** The blank squares that a scanner needs round a code. */
const QUIET_ZONE = 4;

/** As one path, which stays sharp on a screen, in a PDF and on a receipt printer. */
export function drawQr(text: string): Qr {
  const rows = encodeQR(text, 'raw', { border: QUIET_ZONE });
  const runs = rows.flatMap((row, y) =>
    [...row.map(Number).join('').matchAll(/1+/g)].map(
      ({ index, 0: { length } }) => `M${index} ${y}h${length}v1h-${length}z`,
    ),
  );
  return { side: rows.length, path: runs.join('') };
}

export const upiLineOf = ({ upiId }: UpiAccount, t: Translate): string | null =>
  upiId ? t('document.upiId', { id: upiId }) : null;

/** How to pay what is `owed`. The owner's own picture is shown as it is, since a merchant's QR can be signed. */
export function paymentView(
  payee: Payee,
  owed: number,
  billNumber?: string,
  t: Translate = appLanguage,
): Payment | null {
  const { upiId, qrImage, qrLost, amountInQr } = payee;
  const upiLine = upiLineOf(payee, t);
  if (amountInQr && upiId && owed > 0) {
    const caption = t('document.scanToPayAmount', { amount: formatMoneyShort(owed) });
    return { caption, qr: drawQr(upiLink(payee, owed, billNumber)), upiLine };
  }
  if (qrImage) return { caption: t('document.scanToPay'), qr: { image: qrImage }, upiLine };
  if (!upiLine) return null;
  // A lost picture is not redrawn, since it may have said more than the UPI ID.
  if (qrLost) return { caption: null, qr: null, upiLine };
  return { caption: t('document.scanToPay'), qr: drawQr(upiLink(payee, null)), upiLine };
}

/** From the total down to what is left. Null while the bill is unmarked: the app never assumes a payment. */
export function balanceView(bill: PaymentStatus, t: Translate): Balance | null {
  // More can have gone back on a bill than was taken on it, once it has left the account that paid it.
  const money = { amountPaid: Math.max(0, bill.paid), givenBack: Math.max(0, -bill.paid) };
  const parts = { ...money, credited: bill.credited, settled: bill.settled };
  const steps = (['amountPaid', 'givenBack', 'credited', 'settled'] as const)
    .filter((part) => parts[part] !== 0)
    .map((part) => ({ label: t(`document.${part}`), value: formatAmount(parts[part]) }));
  if (steps.length === 0 && !bill.payLater) return null;
  return { steps, due: { label: t('document.balanceDue'), value: formatMoney(bill.owed) } };
}

/** Null unless the customer already owed something when the bill went on their tab. */
export function tabView({ tabBalance, owed }: PaymentStatus, t: Translate): Tab | null {
  if (!tabBalance) return null;
  const { date, earlierDue, totalDue } = tabBalance;
  const owedThen = totalDue - earlierDue;
  return {
    caption: t(owed === owedThen ? 'document.tabOn' : 'document.tabAsItStood', { day: formatDay(date, t) }),
    steps: [
      { label: t('document.earlierDue'), value: formatAmount(earlierDue) },
      { label: t('document.thisBill'), value: formatAmount(owedThen) },
    ],
    due: { label: t('document.totalDue'), value: formatMoney(totalDue) },
  };
}
