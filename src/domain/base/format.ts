// Numbers are formatted by hand, because Intl's output on a phone varies with its operating system.

const MINUS = '−';

function split(value: number, places: number): [whole: string, fraction: string] {
  const digits = String(Math.abs(value)).padStart(places + 1, '0');
  return [digits.slice(0, -places), digits.slice(-places)];
}

/** Indian grouping: 1,12,480. */
export function formatCount(whole: number | string): string {
  return String(whole).replace(/\B(?=(\d\d)*\d{3}$)/g, ',');
}

/** 1,12,480.50 */
export function formatAmount(paise: number): string {
  const [rupees, fraction] = split(paise, 2);
  return `${paise < 0 ? MINUS : ''}${formatCount(rupees)}.${fraction}`;
}

/** +0.50 or −0.26 */
export function formatSigned(paise: number): string {
  return `${paise > 0 ? '+' : ''}${formatAmount(paise)}`;
}

/** ₹89.00 */
export function formatMoney(paise: number): string {
  return `${paise < 0 ? MINUS : ''}₹${formatAmount(Math.abs(paise))}`;
}

/** ₹89, or ₹89.50 where there are paise. */
export function formatMoneyShort(paise: number): string {
  return formatMoney(paise).replace(/\.00$/, '');
}

function shortest(value: number, places: number): string {
  const [whole, fraction] = split(value, places);
  return `${whole}.${fraction}`.replace(/\.?0*$/, '');
}

/** 2, or 0.25 */
export function formatQuantity(qtyMilli: number): string {
  return shortest(qtyMilli, 3);
}

/** 18%, or 0.125% for half of the quarter-percent rate. */
export function formatPercent(basisPoints: number): string {
  return `${shortest(basisPoints * 10, 3)}%`;
}

/** An amount or a percent as one would type it: 1250, or 12.50 */
export function formatForTyping(hundredths: number): string {
  return split(hundredths, 2).join('.').replace(/\.00$/, '');
}

/**
 * 98765 43210. No mobile number starts with a digit below 6, so such a number is a landline, and gets its
 * leading zero, unless it is toll-free.
 */
export function formatPhone(phone: string): string {
  if (phone.startsWith('1800')) return phone.replace(/^1800(\d{3}(?=\d{3}))?/, '1800 $1 ').replace('  ', ' ');
  return /^[1-5]/.test(phone) ? `0${phone}` : phone.replace(/^(\d{5})(\d{5})$/, '$1 $2');
}

/** TC-0042 · 6 Jan, leaving out what is blank. */
export function joinWithDots(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
