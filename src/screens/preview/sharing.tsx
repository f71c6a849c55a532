import { useRef } from 'react';
import type { View } from 'react-native';
import { changeSettings } from '@/data/settings';
import { shareAsImage } from '@/device/capture';
import { printPage, sharePdf } from '@/device/pdf';
import { hasWhatsApp, sendsFilesToWhatsApp } from '@/device/share';
import { billHtml, type PrintChoice } from '@/documents/bill-html';
import { billText } from '@/documents/bill-text';
import type { BillView } from '@/documents/bill-view';
import { t } from '@/i18n';
import { useShop } from '@/state/shop';
import { useWrite } from '@/state/use-write';
import type { MenuItem } from '@/ui/menu';
import { present } from '@/ui/present';
import { offerOtherApp, textToWhatsApp } from '@/widgets/whatsapp';
import { PrintSheet } from './print-sheet';

/** WhatsApp shrinks a picture to fit its longer side, so a taller bill could not be read. */
const MOST_LINES_IN_IMAGE = 20;

const nameOf = (view: BillView) => ({ fileName: view.fileName, title: `${view.title} ${view.number}` });
const shareAsPdf = (view: BillView) => sharePdf({ ...nameOf(view), html: billHtml(view) });
const shareAsText = (view: BillView, phone: string) => textToWhatsApp(billText(view), phone);

/** The ways to hand a bill over, for a menu. `paperRef` goes on the `BillPaper` that becomes the image. */
export function useSharing(view: BillView, phone: string) {
  const paperRef = useRef<View>(null);
  const lastPaper = useShop().settings.paper;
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
