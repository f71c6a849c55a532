import { changeSettings } from '@/data/business/settings';
import { printPage } from '@/device/print/pdf';
import { fitsWhatsApp, hasWhatsApp, sharesPdfs } from '@/device/share/share';
import { billHtml, type PrintChoice } from '@/documents/html/bill-html';
import { billText, coveringText } from '@/documents/text/bill-text';
import type { BillView } from '@/documents/views/bill-view';
import { shareAsImage } from '@/features/looks';
import { PrintSheet } from '@/features/printing';
import { usePdf } from '@/features/shared/use-pdf';
import { offerOtherApp, textToWhatsApp, wholeTextToWhatsApp } from '@/features/shared/whatsapp';
import { t } from '@/i18n';
import { useSetup } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import type { MenuItem } from '@/ui/overlays/menu';
import { notify } from '@/ui/overlays/notice';
import { present } from '@/ui/overlays/present';

const nameOf = (view: BillView) => ({ fileName: view.fileName, title: `${view.title} ${view.number}` });

/** The ways to hand a bill over, for a menu. */
export function useSharing(view: BillView, phone: string) {
  const lastPaper = useSetup().settings.paper;
  const write = useWrite();
  const shareAsPdf = usePdf(() => ({ ...nameOf(view), html: billHtml(view) }));

  /** A share sheet cannot be aimed at one app, so the owner picks WhatsApp in it. */
  async function shareToWhatsApp() {
    if (!(await hasWhatsApp()) && !(await offerOtherApp())) return;
    if (!(await shareAsPdf()) || sharesPdfs()) return;
    notify(t('preview.pdfDownloaded'));
    const text = billText(view);
    await textToWhatsApp(fitsWhatsApp({ text, phone }) ? text : coveringText(view), phone);
  }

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
    { label: t('preview.textOnly'), run: () => wholeTextToWhatsApp(billText(view), phone, shareAsPdf) },
    { label: t('preview.pdf'), run: shareAsPdf },
    { label: t('printing.asImage'), run: () => shareAsImage(view, nameOf(view).title) },
    { label: t('printing.print'), run: print },
  ];
  return { ways, shareToWhatsApp };
}
