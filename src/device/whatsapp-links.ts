import type { WhatsAppMessage } from './types';

export function appLink({ text, phone }: WhatsAppMessage): string {
  return `whatsapp://send?${phone ? `phone=${withCountryCode(phone)}&` : ''}text=${encode(text)}`;
}

export function webLink({ text, phone }: WhatsAppMessage): string {
  return `https://wa.me/${phone ? withCountryCode(phone) : ''}?text=${encode(text)}`;
}

function withCountryCode(phone: string) {
  return `91${phone.replace(/\D/g, '').slice(-10)}`;
}

// Half an emoji, left by a length limit, would make encodeURIComponent throw.
function encode(text: string) {
  return encodeURIComponent(text.replace(/\p{Cs}/gu, ''));
}
