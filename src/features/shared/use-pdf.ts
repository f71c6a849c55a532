import { useEffect } from 'react';
import { missingFromPdf, preparePdf, printPage, sharePdf } from '@/device/print/pdf';
import type { PdfDocument } from '@/device/print/pdf-document';
import { t } from '@/i18n';
import { ask } from '@/ui/overlays/dialog';

/** Long enough for the screen to be drawn first, and shorter than it takes to reach a button. */
const SETTLED_MS = 200;

/**
 * Gives the action that shares what a screen shows as a PDF. A browser shares only within a few seconds of a tap, so
 * there the file is made as soon as the screen is still.
 */
export function usePdf(pdfOf: () => PdfDocument): () => Promise<boolean> {
  useEffect(() => prepareWhenStill(pdfOf));
  return () => sendPdf(pdfOf());
}

/** Shares the PDF, after asking about whatever it cannot show. False if the owner chose not to share it. */
export async function sendPdf(pdf: PdfDocument): Promise<boolean> {
  if (!(await acceptsMissing(pdf))) return false;
  await sharePdf(pdf);
  return true;
}

/** Asked about once while the app is open, or an emoji in the footer would put a question on every bill. */
const accepted = new Set<string>();
const MOST_SHOWN = 12;

async function acceptsMissing(pdf: PdfDocument): Promise<boolean> {
  const missing = missingFromPdf(pdf);
  if (missing.every((character) => accepted.has(character))) return true;
  const characters = missing.slice(0, MOST_SHOWN).join(' ') + (missing.length > MOST_SHOWN ? ' …' : '');
  const answer = await ask({
    title: t('preview.notInPdf', { characters }),
    body: t('preview.notInPdfBody'),
    choices: [
      { answer: 'share', label: t('preview.shareWithout') },
      { answer: 'print', label: t('preview.printInstead') },
      { answer: 'close', label: t('common.close') },
    ],
  });
  if (answer === 'print') await printPage(pdf, 'a4');
  if (answer === 'share') for (const character of missing) accepted.add(character);
  return answer === 'share';
}

/** For an effect: it gives the function that calls this off. */
export function prepareWhenStill(pdfOf: () => PdfDocument): () => void {
  const timer = setTimeout(() => preparePdf(pdfOf), SETTLED_MS);
  return () => clearTimeout(timer);
}
