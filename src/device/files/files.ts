import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { whileOutsideApp } from '@/device/system/outside-app';
import { AppError, type ErrorCode } from '@/domain/base/errors';
import type { ReadableFile } from '@/domain/base/long-work';
import { clearCacheFolder, PICKED_COPIES } from './cached-copies';
import type { FileToSave, ProduceChunks, SavedFile } from './file-types';
import { newSharedFile, openShareSheet } from './shared-files';

export async function saveFile(
  { fileName, extension, mimeType, title }: FileToSave,
  produce: ProduceChunks,
): Promise<SavedFile> {
  const file = rethrowAs('fileNotWritten', () => newSharedFile(fileName, extension));
  await fillFile(file, produce);
  return { handOver: () => openShareSheet(file.uri, mimeType, title) };
}

/** Writes what `produce` gives, piece by piece. If that fails or is cancelled, no part of the file is left. */
export async function fillFile(file: File, produce: ProduceChunks): Promise<void> {
  const handle = rethrowAs('fileNotWritten', () => {
    file.create({ overwrite: true });
    return file.open(FileMode.WriteOnly);
  });
  try {
    await produce((bytes) => rethrowAs('fileNotWritten', () => handle.writeBytes(bytes)));
  } catch (error) {
    file.delete();
    throw error;
  } finally {
    handle.close();
  }
}

/** Null when the owner picks nothing. The file can be read until the next one is picked, or the app starts again. */
export async function pickFile(): Promise<ReadableFile | null> {
  try {
    clearCacheFolder(PICKED_COPIES);
    // Providers disagree on MIME types, and only a copy is sure to allow reading out of order.
    const { assets } = await whileOutsideApp(() =>
      getDocumentAsync({ type: '*/*', copyToCacheDirectory: true }),
    );
    return assets?.[0] ? readable(new File(assets[0].uri), assets[0].name) : null;
  } catch (cause) {
    throw new AppError('fileNotRead', { cause });
  }
}

export function readable(file: File, name = file.name): ReadableFile {
  return {
    name,
    size: file.size,
    read: async (start, length) => rethrowAs('fileNotRead', () => readRange(file, start, length)),
  };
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

function rethrowAs<T>(code: ErrorCode, work: () => T): T {
  try {
    return work();
  } catch (cause) {
    throw new AppError(code, { cause });
  }
}
