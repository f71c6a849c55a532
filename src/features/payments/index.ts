export { askForChange } from './change-sheet';
export { askIfRefundWentBack, withGiveBack } from './give-back';
export { PaymentBar } from './payment-bar';
export { PaymentQr } from './payment-qr';
export { ReceiptSheet, type Purpose } from './receipt-sheet';
export { UnmarkedSheet } from './unmarked-sheet';
export { useExactTotalsOffer } from './use-exact-totals-offer';
