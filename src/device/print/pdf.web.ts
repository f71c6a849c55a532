import { safeFileName } from '@/device/files/file-name';
import { AppError } from '@/domain/base/errors';
import type { PdfDocument } from './pdf-document';

let frame: HTMLIFrameElement | undefined;
let printing: Promise<void> | undefined;

/** Opens the print dialog, whose "Save as PDF" makes the file. A second tap gets the promise of the first. */
export function sharePdf(pdf: PdfDocument): Promise<void> {
  return (printing ??= print(pdf).finally(() => (printing = undefined)));
}

/** The paper size is in the page's own CSS, which the browser's print dialog starts from. */
export const printPage = (page: PdfDocument) => sharePdf(page);

async function print({ html, fileName }: PdfDocument) {
  const appTitle = document.title;
  try {
    const page = await loadFrame(html);
    // Browsers suggest a title as the file's name: some the frame's, some the tab's.
    document.title = page.document.title = safeFileName(fileName);
    page.print();
  } catch (cause) {
    throw new AppError('pdfFailed', { cause });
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
