import { fitsWhatsApp, shareText } from '@/device/share/share';
import { orderText } from '@/documents/text/order-text';
import type { Business } from '@/domain/business/business';
import type { AskedFor } from '@/domain/orders/order';
import { textToWhatsApp } from '@/features/shared/whatsapp';

/** Opens WhatsApp with the order ready, or the share sheet if a link cannot carry it all. */
export async function writeOrder(
  { name, phone }: { name: string; phone: string },
  lines: AskedFor[],
  business: Business,
): Promise<void> {
  const text = orderText(name, lines, business);
  if (fitsWhatsApp({ text, phone })) await textToWhatsApp(text, phone);
  else await shareText(text);
}
