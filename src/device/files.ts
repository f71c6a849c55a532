import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { AppError, type ErrorCode } from '@/domain/errors';
import type { ReadableFile, WriteChunk } from '@/domain/long-work';

import { safeFileName } from './file-name';
import { newShareFolder, openShareSheet, pruneOldShares } from './shared-files';
import type { FileToSave, SavedFile } from './types';

/** Writes what `produce` gives, piece by piece. If that fails or is cancelled, no part of the file is left. */
export async function saveFile(
  { fileName, extension, mimeType, title }: FileToSave,
  produce: (write: WriteChunk) => Promise<void> | void,
): Promise<SavedFile> {
  const { file, handle } = failingAs('fileNotWritten', () => {
    pruneOldShares();
    const file = new File(newShareFolder(), `${safeFileName(fileName)}.${extension}`);
    file.create({ overwrite: true });
    return { file, handle: file.open(FileMode.WriteOnly) };
  });
  try {
    await produce((bytes) => failingAs('fileNotWritten', () => handle.writeBytes(bytes)));
  } catch (error) {
    file.delete();
    throw error;
  } finally {
    handle.close();
  }
  return { handOver: () => openShareSheet(file.uri, mimeType, title) };
}

/** Null when the owner picks nothing. The file can be read until the next one is picked. */
export async function pickFile(): Promise<ReadableFile | null> {
  try {
    const earlierCopies = new Directory(Paths.cache, 'DocumentPicker');
    if (earlierCopies.exists) earlierCopies.delete();
    // Providers disagree on MIME types, and only a copy is sure to allow reading out of order.
    const picked = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
    if (!picked) return null;
    const file = new File(picked.uri);
    return {
      name: picked.name,
      size: file.size,
      read: async (start, length) => failingAs('fileNotRead', () => readRange(file, start, length)),
    };
  } catch (cause) {
    throw new AppError('fileNotRead', { cause });
  }
}

function readRange(file: File, start: number, length: number) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

function failingAs<T>(code: ErrorCode, work: () => T): T {
  try {
    return work();
  } catch (cause) {
    throw new AppError(code, { cause });
  }
}
