import { AppError } from '@/domain/base/errors';
import { latinDigits } from '@/domain/base/text';

export function parseBarcode(text: string): string {
  const code = latinDigits(text).replace(/\s/g, '');
  if (!/^[!-~]{1,64}$/.test(code)) throw new AppError('barcodeInvalid');
  return code;
}

/** A 12-digit UPC is the same product as the 13-digit EAN with a zero in front, and scanners give either. */
export function spellingsOf(code: string): string[] {
  if (/^\d{12}$/.test(code)) return [code, `0${code}`];
  return /^0\d{12}$/.test(code) ? [code, code.slice(1)] : [code];
}

/** The 13 digits on a packet, of which the last checks the others. */
export const isEan = (code: string): boolean =>
  /^\d{13}$/.test(code) &&
  [...code].reduce((sum, digit, at) => sum + Number(digit) * (at % 2 ? 3 : 1), 0) % 10 === 0;

/** A scanner that types gives long runs of digits. A person searching by name does not. */
export const looksScanned = (typed: string): boolean => /^\d{8,}$/.test(typed.trim());

/** A code with letters in it, such as XYZ-999, or else part of a name. */
export const mayBeCode = (typed: string): boolean => /^(?=.*\d)[!-~]{5,}$/.test(typed);

/** A camera reports a code on every frame, and can lose it for a few. */
const GONE_AFTER_MS = 1500;

/** Tells a new sighting from the same one: a code counts again only after it has been out of view. */
export function newSightings(): (code: string, now: number) => boolean {
  const lastSeen = new Map<string, number>();
  return (code, now) => {
    const before = lastSeen.get(code) ?? -Infinity;
    lastSeen.set(code, now);
    return now - before > GONE_AFTER_MS;
  };
}
