// The folder outside the app that the owner picked for daily backups.
import type { ReadableFile, WriteChunk } from '@/domain/base/long-work';

export interface PickedFolder {
  /** The key that opens the folder again. Picking the same folder gives the same key. */
  place: string;
  /** Blank where the phone does not reveal it. */
  name: string;
}

export interface FolderFile {
  id: string;
  name: string;
}

/** A place in the log of changes. Books that have this id at this serial have every change before it too. */
export interface ChangeMark {
  serial: number;
  id: string;
}

/** A backup that this installation wrote and read back. Format 1 recorded only `id` and `at`. */
export interface WrittenBackup {
  id: string;
  at: number;
  lastChange?: ChangeMark;
  tookMs?: number;
}

export interface Folder {
  /** Android also says no when it fails to look. */
  has(id: string): Promise<boolean>;
  listZips(): Promise<FolderFile[]>;
  /** Makes a new file of what `produce` gives, and resolves to its id. */
  add(name: string, produce: (write: WriteChunk) => Promise<void>): Promise<string>;
  /** The file can be read until `work` ends. */
  reading<T>(id: string, work: (file: ReadableFile) => Promise<T>): Promise<T>;
  remove(id: string): Promise<void>;
}
