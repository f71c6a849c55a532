import { encodeForLink } from '@/domain/base/text';
import type { WhatsAppMessage } from './share-types';

/** Within what one WhatsApp message holds, and far within what Android passes from one app to another. */
const LONGEST_APP_LINK = 60_000;
/** What HTTP asks every server to accept. */
const LONGEST_WEB_LINK = 8000;

export const fitsAppLink = (message: WhatsAppMessage): boolean => appLink(message).length <= LONGEST_APP_LINK;
export const fitsWebLink = (message: WhatsAppMessage): boolean => webLink(message).length <= LONGEST_WEB_LINK;

export function appLink({ text, phone }: WhatsAppMessage): string {
  return `whatsapp://send?${phone ? `phone=${withCountryCode(phone)}&` : ''}text=${encodeForLink(text)}`;
}

export function webLink({ text, phone }: WhatsAppMessage): string {
  return `https://wa.me/${phone ? withCountryCode(phone) : ''}?text=${encodeForLink(text)}`;
}

/** A foreign number is stored with its own, after a plus. */
function withCountryCode(phone: string) {
  return (phone.startsWith('+') ? '' : '91') + phone.replace(/\D/g, '');
}
