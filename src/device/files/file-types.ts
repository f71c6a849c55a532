import type { SharedName } from '@/device/share/share-types';
import type { WriteChunk } from '@/domain/base/long-work';

export interface FileToSave extends SharedName {
  extension: string;
  mimeType: string;
}

export type ProduceChunks = (write: WriteChunk) => Promise<unknown> | void;

export interface SavedFile {
  /** Opens the share sheet, or in a browser downloads the file. Neither can tell whether the owner kept it. */
  handOver(): Promise<void>;
}
