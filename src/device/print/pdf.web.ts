import { safeFileName } from '@/device/files/file-name';
import { shareFiles } from '@/device/share/share.web';
import { AppError } from '@/domain/base/errors';
import { charactersWithoutFont } from './pdf-characters';
import type { PdfDocument } from './pdf-document';
import { pdfFile } from './pdf-file.web';

let frame: HTMLIFrameElement | undefined;
let printing: Promise<void> | undefined;

/** Starts on the file ahead of a tap. If that fails, the tap tries again and says why. */
export function preparePdf(pdfOf: () => PdfDocument): void {
  pdfFile(pdfOf()).catch(() => undefined);
}

/** The characters that the file would not show. */
export const missingFromPdf = ({ html }: PdfDocument): string[] => charactersWithoutFont(html);

/** Opens the share sheet with the file, or downloads it. */
export async function sharePdf(pdf: PdfDocument): Promise<void> {
  await shareFiles([await pdfFile(pdf)], pdf.title);
}

/** Opens the print dialog, which starts from the paper size in the page's CSS. A second tap gets the promise of the first. */
export function printPage(page: PdfDocument): Promise<void> {
  return (printing ??= print(page).finally(() => (printing = undefined)));
}

async function print({ html, fileName }: PdfDocument) {
  const appTitle = document.title;
  try {
    const page = await loadFrame(html);
    // Browsers suggest a title as the file's name: some the frame's, some the tab's.
    document.title = page.document.title = safeFileName(fileName);
    page.print();
  } catch (cause) {
    throw new AppError('printFailed', { cause });
  } finally {
    document.title = appTitle;
  }
}

async function loadFrame(html: string): Promise<Window> {
  // The frame stays until the next print, since on phones `print()` returns before the page is read.
  frame?.remove();
  const next = (frame = document.createElement('iframe'));
  next.setAttribute('sandbox', 'allow-same-origin allow-modals');
  next.setAttribute('aria-hidden', 'true');
  next.tabIndex = -1;
  next.style.cssText = 'position:fixed;width:0;height:0;border:0';
  next.srcdoc = html;
  await new Promise((resolve) => {
    // Within the load event Chromium would put printing off until the title has been restored.
    next.onload = () => setTimeout(resolve);
    document.body.append(next);
  });
  if (!next.contentWindow) throw new Error('The print frame has no window');
  return next.contentWindow;
}
