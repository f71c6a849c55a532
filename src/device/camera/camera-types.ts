import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface CameraAccess {
  state: 'asking' | 'granted' | 'denied';
  ask(): void;
  /** Null in the browser, which cannot open its own settings. */
  openSettings: (() => void) | null;
}

export interface CameraHandle {
  /** Resolves to a `file://` or data URI. Call it only after `onReady`. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  style?: StyleProp<ViewStyle>;
  onReady?(): void;
  /** Called again and again for as long as a barcode is in view. */
  onBarcode?(code: string): void;
  onError?(error: unknown): void;
}
