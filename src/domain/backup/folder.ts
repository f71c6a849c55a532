// A folder of the owner's, outside the app.
import type { ReadableFile, WriteChunk } from '@/domain/base/long-work';

export interface PickedFolder {
  /** Finds it again. Picking the same folder gives the same place. */
  place: string;
  /** Empty where the phone does not tell. */
  name: string;
}

export interface FolderFile {
  id: string;
  /** Empty where the phone does not tell. */
  name: string;
}

export interface Folder {
  listZips(): Promise<FolderFile[]>;
  /** Makes a new file of what `produce` gives, and resolves to its id. */
  add(name: string, produce: (write: WriteChunk) => Promise<void>): Promise<string>;
  /** The file can be read until `work` ends. */
  reading<T>(id: string, work: (file: ReadableFile) => Promise<T>): Promise<T>;
  remove(id: string): Promise<void>;
}
