import { useRef } from 'react';
import type { View } from 'react-native';
import { changeSettings } from '@/data/business/settings';
import { printPage, sharePdf } from '@/device/print/pdf';
import { shareAsImage } from '@/device/share/capture';
import { hasWhatsApp, sendsFilesToWhatsApp } from '@/device/share/share';
import { billHtml, type PrintChoice } from '@/documents/html/bill-html';
import { billText } from '@/documents/text/bill-text';
import type { BillView } from '@/documents/views/bill-view';
import { PrintSheet } from '@/features/printing';
import { offerOtherApp, textToWhatsApp } from '@/features/shared/whatsapp';
import { t } from '@/i18n';
import { useSetup } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import type { MenuItem } from '@/ui/overlays/menu';
import { present } from '@/ui/overlays/present';

/** WhatsApp shrinks a picture to fit its longer side, so a taller bill could not be read. */
const MOST_LINES_IN_IMAGE = 20;

const nameOf = (view: BillView) => ({ fileName: view.fileName, title: `${view.title} ${view.number}` });
const shareAsPdf = (view: BillView) => sharePdf({ ...nameOf(view), html: billHtml(view) });
const shareAsText = (view: BillView, phone: string) => textToWhatsApp(billText(view), phone);

/** The ways to hand a bill over, for a menu. `paperRef` goes on the `BillPaper` that becomes the image. */
export function useSharing(view: BillView, phone: string) {
  const paperRef = useRef<View>(null);
  const lastPaper = useSetup().settings.paper;
  const write = useWrite();

  async function print() {
    const choice = await present<PrintChoice>((onDone) => (
      <PrintSheet view={view} lastPaper={lastPaper} onDone={onDone} />
    ));
    if (!choice) return;
    const { paper } = choice;
    await Promise.all([
      printPage({ ...nameOf(view), html: billHtml(view, choice) }, paper),
      paper !== lastPaper && write((tx) => changeSettings(tx, { paper })),
    ]);
  }

  const ways: MenuItem[] = [
    { label: t('preview.textOnly'), run: () => shareAsText(view, phone) },
    { label: t('preview.pdf'), run: () => shareAsPdf(view) },
    {
      label: t('printing.asImage'),
      refusal: view.lines.length > MOST_LINES_IN_IMAGE ? t('printing.tooLongForImage') : null,
      run: () => shareAsImage(paperRef, nameOf(view)),
    },
    { label: t('printing.print'), run: print },
  ];
  return { paperRef, ways };
}

/** A share sheet cannot be aimed at one app, so the owner picks WhatsApp in it. A browser can send only the text. */
export async function shareToWhatsApp(view: BillView, phone: string): Promise<void> {
  if (!sendsFilesToWhatsApp) return shareAsText(view, phone);
  if ((await hasWhatsApp()) || (await offerOtherApp())) await shareAsPdf(view);
}
