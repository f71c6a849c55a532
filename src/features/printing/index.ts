export { PrintSheet } from './print-sheet';
export { PrintButton } from './print-button';
export { PrintStage } from './print-state';
export { PrinterRow } from './printer-row';
export { usePrint, usePrintNewBill, useWhenPrinted } from './use-printer';
