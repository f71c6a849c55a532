import { AppError } from '@/domain/base/errors';
import type { ReadableFile } from '@/domain/base/long-work';
import { safeFileName } from './file-name';
import type { FileToSave, ProduceChunks, SavedFile } from './file-types';

// Long enough for the owner to answer a browser that asks where to save.
const KEEP_DOWNLOAD_MS = 10 * 60 * 1000;

export async function saveFile(
  { fileName, extension, mimeType }: FileToSave,
  produce: ProduceChunks,
): Promise<SavedFile> {
  const contents = await blobOf(produce, mimeType);
  return { handOver: async () => download(contents, `${safeFileName(fileName)}.${extension}`) };
}

export async function blobOf(produce: ProduceChunks, type?: string): Promise<Blob> {
  // The browser keeps blobs outside the page's memory, and on disk when they grow large.
  const parts: Blob[] = [];
  await produce((bytes) => parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])));
  return new Blob(parts, { type });
}

export function download(contents: Blob, name: string): void {
  const href = URL.createObjectURL(contents);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_DOWNLOAD_MS);
}

/** Call it from the tap, with no slow work before it: a browser opens its picker only then. */
export function pickFile(): Promise<ReadableFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  // Safari sends no events to an input that is outside the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? readable(file) : null);
    };
    input.click();
  });
}

export function readable(file: File): ReadableFile {
  return {
    name: file.name,
    size: file.size,
    async read(start, length) {
      try {
        return new Uint8Array(await file.slice(start, start + length).arrayBuffer());
      } catch (cause) {
        throw new AppError('fileNotRead', { cause });
      }
    },
  };
}
