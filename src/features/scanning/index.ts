export { CameraSheet } from './camera-sheet';
export { LabelScanner, type Scan } from './label-scanner';
export { ReaderRow } from './reader-row';
export { scanOneBarcode } from './scan-one-barcode';
export { ScannerKeys } from './scanner-keys';
