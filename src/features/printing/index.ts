export { PrintSheet } from './print-sheet';
export { PrintButton } from './print-button';
export { PrinterRow } from './printer-row';
export { usePrint, usePrintNewBill, useWhenPrinted } from './use-printer';
