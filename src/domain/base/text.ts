const DEVANAGARI_ZERO = 0x0966;

export function latinDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

/** One line of a name: no control characters and single spaces. */
export function tidyLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

export function tidyLines(text: string): string {
  return text.split('\n').map(tidyLine).filter(Boolean).join('\n');
}

/** By code points, so that an emoji is never cut in half. */
export function firstCharacters(text: string, count: number): string {
  return [...text].slice(0, count).join('');
}

/** For a value in a link. Half an emoji, left by a length limit, would make `encodeURIComponent` throw. */
export function encodeForLink(text: string): string {
  return encodeURIComponent(text.replace(/\p{Cs}/gu, ''));
}

/**
 * What searches compare, because SQLite folds case for ASCII only. It also drops what keyboards
 * disagree on: accents, the nukta, joiners and the script of digits.
 */
export function searchKey(text: string): string {
  // A fast path: most text is tidy ASCII, and an import calls this for every cell.
  if (!/[^ -~]|^ | $| {2}/.test(text)) return text.toLowerCase();
  const bare = text.normalize('NFKD').replace(/[\u0300-\u036f]|\u093c|\u200c|\u200d/g, '');
  return tidyLine(latinDigits(bare).toLowerCase());
}

export const DIRECTION_CONTROLS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
export const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

export const hasRightToLeft = (text: string): boolean => RIGHT_TO_LEFT.test(text);

/**
 * Someone's own words, made safe to stand beside figures: Urdu is fenced in, so that it draws no number into its own
 * direction, and pasted direction controls are dropped. Other text stays as it is.
 */
export function isolate(text: string): string {
  return text
    .replace(DIRECTION_CONTROLS, '')
    .replace(/.+/g, (line) => (hasRightToLeft(line) ? `\u2068${line}\u2069` : line));
}
