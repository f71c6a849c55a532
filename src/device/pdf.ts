import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { AppError } from '@/domain/errors';

import { safeFileName } from './file-name';
import type { PdfDocument } from './types';

const A4 = {
  width: 595,
  height: 842,
  // Android would otherwise apply the phone's font size.
  textZoom: 100,
  // Only iOS reads these; Android reads the page's own `@page` margins.
  margins: { top: 36, right: 36, bottom: 36, left: 36 },
};
export const PRINT_TIMEOUT_MS = 30_000;
// The receiving app may read the file long after the share sheet has closed.
export const KEEP_SHARED_MS = 24 * 60 * 60 * 1000;

let lastPrint: Promise<unknown> = Promise.resolve();
const sharesByHtml = new Map<string, Promise<void>>();

/** Resolves when the share sheet closes, which says nothing about whether the file was sent. */
export function sharePdf(document: PdfDocument): Promise<void> {
  // A second tap joins the first.
  const share =
    sharesByHtml.get(document.html) ??
    printAndShare(document).finally(() => sharesByHtml.delete(document.html));
  sharesByHtml.set(document.html, share);
  return share;
}

async function printAndShare(document: PdfDocument) {
  // Two prints at once hang.
  const print = lastPrint.then(() => writePdf(document));
  lastPrint = Promise.allSettled([print]);
  const uri = await print;
  try {
    await shareAsync(uri, { mimeType: 'application/pdf', dialogTitle: document.title });
  } catch (cause) {
    if (!isSheetAlreadyOpen(cause)) throw new AppError('shareFailed', { cause });
  }
}

async function writePdf({ html, fileName }: PdfDocument): Promise<string> {
  try {
    const shared = new Directory(Paths.cache, 'shared');
    pruneOldShares(shared);
    const printed = await withTimeout(printToFileAsync({ html, ...A4 }));
    // A folder for each share, so that an edited bill never replaces a file that is being sent.
    const folder = new Directory(shared, String(Date.now()));
    folder.create({ intermediates: true, idempotent: true });
    const named = new File(folder, `${safeFileName(fileName)}.pdf`);
    await new File(printed.uri).move(named, { overwrite: true });
    return named.uri;
  } catch (cause) {
    throw new AppError('pdfFailed', { cause });
  }
}

function pruneOldShares(shared: Directory) {
  if (!shared.exists) return;
  for (const folder of shared.list()) {
    if (Date.now() - Number(folder.name) > KEEP_SHARED_MS) folder.delete();
  }
}

function withTimeout<T>(print: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Printing timed out')), PRINT_TIMEOUT_MS);
    print.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

function isSheetAlreadyOpen(error: unknown) {
  return error instanceof Error && 'code' in error && error.code === 'ERR_SHARING_IN_PROGRESS';
}
