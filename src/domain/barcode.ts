import { AppError } from './errors';
import { latinDigits } from './text';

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
