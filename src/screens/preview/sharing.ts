import { sharePdf } from '@/device/pdf';
import { hasWhatsApp, sendsFilesToWhatsApp } from '@/device/share';
import { billHtml } from '@/documents/bill-html';
import { billText } from '@/documents/bill-text';
import type { BillView } from '@/documents/bill-view';
import { offerOtherApp, textToWhatsApp } from '@/widgets/whatsapp';

export function shareAsPdf(view: BillView): Promise<void> {
  return sharePdf({ html: billHtml(view), fileName: view.fileName, title: `${view.title} ${view.number}` });
}

export function shareAsText(view: BillView, phone: string): Promise<void> {
  return textToWhatsApp(billText(view), phone);
}

/** A share sheet cannot be aimed at one app, so the owner picks WhatsApp in it. A browser can send only the text. */
export async function shareToWhatsApp(view: BillView, phone: string): Promise<void> {
  if (!sendsFilesToWhatsApp) return shareAsText(view, phone);
  if ((await hasWhatsApp()) || (await offerOtherApp())) await shareAsPdf(view);
}
