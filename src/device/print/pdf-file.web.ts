import { safeFileName } from '@/device/files/file-name';
import { AppError } from '@/domain/base/errors';
import type { PdfDocument } from './pdf-document';

let worker: Worker | undefined;
let latest: { html: string; file: Promise<File> } | undefined;

/** One at a time. The latest is kept, so that a PDF made ahead of a tap is ready for it. */
export function pdfFile(pdf: PdfDocument): Promise<File> {
  if (latest?.html !== pdf.html)
    latest = { html: pdf.html, file: Promise.allSettled([latest?.file]).then(() => makeFile(pdf)) };
  return latest.file;
}

async function makeFile(pdf: PdfDocument): Promise<File> {
  try {
    return new File([await render(pdf)], `${safeFileName(pdf.fileName)}.pdf`, { type: 'application/pdf' });
  } catch (cause) {
    // The next try starts afresh.
    worker?.terminate();
    worker = undefined;
    if (latest?.html === pdf.html) latest = undefined;
    throw new AppError('pdfNotMade', { cause });
  }
}

function render(pdf: PdfDocument): Promise<Uint8Array<ArrayBuffer>> {
  return new Promise((resolve, reject) => {
    worker ??= new Worker(new URL('./pdf-worker', window.location.href));
    worker.onerror = reject;
    worker.onmessage = ({ data }) => (typeof data === 'string' ? reject(new Error(data)) : resolve(data));
    worker.postMessage(pdf);
  });
}
