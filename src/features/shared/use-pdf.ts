import { useEffect } from 'react';
import { preparePdf, sharePdf } from '@/device/print/pdf';
import type { PdfDocument } from '@/device/print/pdf-document';

/** Long enough for the screen to be drawn first, and shorter than it takes to reach a button. */
const SETTLED_MS = 200;

/**
 * Gives the action that shares what a screen shows as a PDF. A browser shares only within a few seconds of a tap, so
 * there the file is made as soon as the screen is still.
 */
export function usePdf(pdfOf: () => PdfDocument): () => Promise<void> {
  useEffect(() => prepareWhenStill(pdfOf));
  return () => sharePdf(pdfOf());
}

/** For an effect: it gives the function that calls this off. */
export function prepareWhenStill(pdfOf: () => PdfDocument): () => void {
  const timer = setTimeout(() => preparePdf(pdfOf), SETTLED_MS);
  return () => clearTimeout(timer);
}
