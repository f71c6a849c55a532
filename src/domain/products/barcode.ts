import { AppError } from '@/domain/base/errors';
import { latinDigits } from '@/domain/base/text';

export function parseBarcode(text: string): string {
  const code = latinDigits(text).replace(/\s/g, '');
  if (!/^[!-~]{1,64}$/.test(code)) throw new AppError('barcodeInvalid');
  return code;
}

/** A 12-digit UPC is the same product as the 13-digit EAN with a zero in front, and scanners give either. */
export function equivalentBarcodes(code: string): string[] {
  if (/^\d{12}$/.test(code)) return [code, `0${code}`];
  return /^0\d{12}$/.test(code) ? [code, code.slice(1)] : [code];
}

/** Whether this is an EAN-13 barcode with a correct check digit. */
export const isEan = (code: string): boolean =>
  /^\d{13}$/.test(code) &&
  [...code].reduce((sum, digit, at) => sum + Number(digit) * (at % 2 ? 3 : 1), 0) % 10 === 0;

/** Whether a search was typed by a barcode scanner, which gives long runs of digits, and not by a person. */
export const looksScanned = (typed: string): boolean => /^\d{8,}$/.test(typed.trim());

/** Whether a search could be a barcode with letters, such as XYZ-999. It could as well be part of a name. */
export const mayBeCode = (typed: string): boolean => /^(?=.*\d)[!-~]{5,}$/.test(typed);

const SHORTEST_JOINED_CODE = 5;

/**
 * A keyboard scanner types after whatever is in the box, so its code is some ending of the text. `possible` has the
 * endings to look up, longest first. `likely` is the one to take for a code even if no product has it.
 */
export function codesAtEnd(typed: string): { possible: string[]; likely?: string } {
  const digits = /\d{8,}$/.exec(typed)?.[0];
  const likely = digits && isEan(digits.slice(-13)) ? digits.slice(-13) : digits;
  // The end of a whole code must not be taken for another product's shorter one.
  if ((likely && isEan(likely)) || /^\d+$/.test(typed)) return { possible: [typed], likely };
  const last = typed.split(' ').at(-1)!;
  const endings = [...last].map((_, start) => last.slice(start));
  return {
    possible: [typed, ...endings.filter((code) => code.length >= SHORTEST_JOINED_CODE && mayBeCode(code))],
    likely,
  };
}

/** A camera reports a code on every frame, and can lose it for a few. */
const GONE_AFTER_MS = 1500;

/** Makes a filter for camera scans, by which a barcode counts again only after it has been out of view. */
export function newSightings(): (code: string, now: number) => boolean {
  const lastSeen = new Map<string, number>();
  return (code, now) => {
    const before = lastSeen.get(code) ?? -Infinity;
    lastSeen.set(code, now);
    return now - before > GONE_AFTER_MS;
  };
}
