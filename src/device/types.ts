// What the phone's files and their browser twins have in common.
import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { WriteChunk } from '@/domain/base/long-work';

export interface OpenDriverOptions {
  /** Called when another browser tab holds the database. Opening goes on once that tab closes. */
  onWaiting(): void;
}

export interface SharedName {
  /** Any text, without an extension. */
  fileName: string;
  /** The heading of the share sheet. */
  title: string;
}

export interface PdfDocument extends SharedName {
  html: string;
}

export interface WhatsAppMessage {
  text: string;
  /** An Indian mobile number, or null to let the owner choose the chat. */
  phone: string | null;
}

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

export interface FileToSave extends SharedName {
  extension: string;
  mimeType: string;
}

export type Produce = (write: WriteChunk) => Promise<unknown> | void;

export interface SavedFile {
  /** Opens the share sheet, or in a browser downloads the file. Neither can tell whether the owner kept it. */
  handOver(): Promise<void>;
}

/** What came of asking for the phone's fingerprint, face or PIN. `fault` is a phone that could not ask. */
export type OwnerCheck = 'passed' | 'refused' | 'lockout' | 'noScreenLock' | 'fault';
