import type { SharedName } from '@/device/share/share-types';

export interface PdfDocument extends SharedName {
  html: string;
}
