export { CameraSheet } from './camera-sheet';
export { LabelScanner, type Scan } from './label-scanner';
