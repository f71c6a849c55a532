import { encodeForLink } from '@/domain/base/text';
import type { WhatsAppMessage } from './share-types';

export function appLink({ text, phone }: WhatsAppMessage): string {
  return `whatsapp://send?${phone ? `phone=${withCountryCode(phone)}&` : ''}text=${encodeForLink(text)}`;
}

export function webLink({ text, phone }: WhatsAppMessage): string {
  return `https://wa.me/${phone ? withCountryCode(phone) : ''}?text=${encodeForLink(text)}`;
}

function withCountryCode(phone: string) {
  return `91${phone.replace(/\D/g, '').slice(-10)}`;
}
