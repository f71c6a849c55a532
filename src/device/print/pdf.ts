import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { hasCode, newSharedFile, openShareSheet } from '@/device/files/shared-files';
import { whileOutsideApp } from '@/device/system/outside-app';
import { AppError } from '@/domain/base/errors';
import { PAGE_SIZES, type Paper } from '@/domain/sales/paper';
import type { PdfDocument } from './pdf-document';

function pageOptions(paper: Paper) {
  const { width, height, margin } = PAGE_SIZES[paper];
  return {
    width,
    height,
    // Android would otherwise apply the phone's font size.
    textZoom: 100,
    // Only iOS reads these; Android reads the page's own `@page` margins.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  };
}

export const PRINT_TIMEOUT_MS = 30_000;

let lastPrint: Promise<unknown> = Promise.resolve();
const sharesByHtml = new Map<string, Promise<void>>();

/** A phone's share sheet can open at any time, so its PDF is made only at the tap. */
export function preparePdf(_pdfOf: () => PdfDocument): void {}

/** A phone's PDF has the phone's own fonts, so it shows whatever the screen does. */
export const missingFromPdf = (_pdf: PdfDocument): string[] => [];

/** Resolves when the share sheet closes, which says nothing about whether the file was sent. */
export function sharePdf(document: PdfDocument): Promise<void> {
  // A second tap gets the promise of the first, so the PDF is made once.
  const share =
    sharesByHtml.get(document.html) ??
    writeAndShare(document).finally(() => sharesByHtml.delete(document.html));
  sharesByHtml.set(document.html, share);
  return share;
}

/**
 * Opens the system's print dialog with a finished file. Given HTML, Android may lose its WebView and never answer, and
 * expo-print then refuses every later print.
 */
export async function printPage(document: PdfDocument, paper: Paper): Promise<void> {
  try {
    // The file must outlast this call: Android reads it later, and crashes if it is gone.
    const uri = await writePdf(document, paper);
    await whileOutsideApp(() => printAsync({ uri }));
  } catch (cause) {
    // This is how iOS says that the owner closed the dialog.
    if (!hasCode(cause, 'ERR_PRINT_INCOMPLETE')) throw new AppError('printFailed', { cause });
  }
}

async function writeAndShare(document: PdfDocument) {
  const uri = await writePdf(document, 'a4').catch((cause: unknown) => {
    throw new AppError('pdfFailed', { cause });
  });
  await openShareSheet(uri, 'application/pdf', document.title);
}

function writePdf({ html, fileName }: PdfDocument, paper: Paper): Promise<string> {
  // expo-print hangs if two prints run at once, so each waits for the last.
  const written = lastPrint.then(async () => {
    const named = newSharedFile(fileName, 'pdf');
    const printed = await withTimeout(printToFileAsync({ html, ...pageOptions(paper) }));
    await new File(printed.uri).move(named, { overwrite: true });
    return named.uri;
  });
  lastPrint = Promise.allSettled([written]);
  return written;
}

function withTimeout<T>(print: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Printing timed out')), PRINT_TIMEOUT_MS);
    print.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
