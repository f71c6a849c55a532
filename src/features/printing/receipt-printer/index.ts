// Only `features/later` may import this folder, so that it stays out of the app's start.
export { PrinterSheet } from './printer-sheet';
export { print } from './queue';
