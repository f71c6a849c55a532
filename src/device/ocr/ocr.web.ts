// The browser: PP-OCRv4 and Tesseract's Hindi, in a worker, from files that the build puts beside the app.
import { shrunkBitmap } from '@/device/camera/shrink.web';
import { AppError } from '@/domain/base/errors';
import type { FoundLine, PhotoKind } from '@/domain/scanning/label-text';
import type { Answer, Request } from './browser/messages';
import { fetchReaderFiles } from './reader-files.web';
import type { OnProgress } from './reader-types';

/** Kept for as long as the page is open, since its models take seconds to start. */
let running: { worker: Worker; folder: string } | undefined;
let latest: Promise<unknown> | undefined;

async function readInWorker(photo: ImageBitmap, kind: PhotoKind, onProgress?: OnProgress) {
  try {
    running ??= {
      folder: await fetchReaderFiles(),
      worker: new Worker(new URL('./browser/worker.web', window.location.href)),
    };
    const { worker, folder } = running;
    return await new Promise<FoundLine[]>((resolve, reject) => {
      worker.onerror = reject;
      worker.onmessage = ({ data }: MessageEvent<Answer>) => {
        if ('share' in data) onProgress?.(data.share);
        else if ('lines' in data) resolve(data.lines);
        else reject(new Error(data.failure));
      };
      const request: Request = { folder: new URL(folder, window.location.href).href, photo, kind };
      worker.postMessage(request, [photo]);
    });
  } catch (cause) {
    // The next try starts afresh.
    running?.worker.terminate();
    running = undefined;
    throw new AppError('readerNotLoaded', { cause });
  }
}

/** One photo at a time. */
async function read(uri: string, kind: PhotoKind, onProgress?: OnProgress): Promise<FoundLine[]> {
  const photo = await shrunkBitmap(uri);
  const lines = Promise.allSettled([latest]).then(() => readInWorker(photo, kind, onProgress));
  latest = lines;
  return lines;
}

export const readText = (uri: string, onProgress?: OnProgress) => read(uri, 'label', onProgress);
export const readListText = (uri: string, onProgress?: OnProgress) => read(uri, 'list', onProgress);
