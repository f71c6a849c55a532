import { fitsWhatsApp, openWhatsApp, shareText } from '@/device/share/share';
import { t } from '@/i18n';
import { confirm } from '@/ui/overlays/dialog';

/** Says that WhatsApp is missing, and offers the phone's own share sheet. */
export function offerOtherApp(): Promise<boolean> {
  return confirm({
    title: t('preview.noWhatsApp'),
    body: t('preview.noWhatsAppBody'),
    yes: t('preview.otherApp'),
    no: t('common.close'),
  });
}

/** Opens WhatsApp with the text ready. The owner sends it; nothing is ever sent by itself. False if no app was opened. */
export async function textToWhatsApp(text: string, phone: string): Promise<boolean> {
  if (await openWhatsApp({ text, phone: phone || null })) return true;
  const elsewhere = await offerOtherApp();
  if (elsewhere) await shareText(text);
  return elsewhere;
}

/** For a text that can grow long. It is never cut: where a link cannot carry all of it, the PDF is offered. */
export async function wholeTextToWhatsApp(
  text: string,
  phone: string,
  sharePdf: () => Promise<boolean>,
): Promise<boolean> {
  if (fitsWhatsApp({ text, phone })) return textToWhatsApp(text, phone);
  const asPdf = await confirm({
    title: t('preview.tooLongForText'),
    body: t('preview.tooLongForTextBody'),
    yes: t('preview.pdf'),
    no: t('common.close'),
  });
  return asPdf && sharePdf();
}
