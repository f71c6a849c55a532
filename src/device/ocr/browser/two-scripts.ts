// Chooses, word by word, between a line's Latin reading and its Hindi one.
import type { ReadWord } from './decode-line';

const SURE_LATIN = 0.9;
const SURE_HINDI = 0.8;
const HINDI_LETTER = /[\u0904-\u0939]/;

const overlap = (a: ReadWord, b: ReadWord) => Math.min(a.to, b.to) - Math.max(a.from, b.from);
const widthOf = (words: ReadWord[]) => words.reduce((sum, { from, to }) => sum + to - from, 0);

export const hasHindi = (words: ReadWord[]): boolean => words.some(({ text }) => HINDI_LETTER.test(text));

/** Whether the Latin reading is unsure, or passes over much of the line. */
export const isUnsure = (latin: ReadWord[]): boolean =>
  latin.some(({ sureness }) => sureness < SURE_LATIN) || widthOf(latin) < 0.5;

/** PP-OCR may pass over a Hindi word without any doubt, as in "38/किलो". `length` is in the line's heights. */
export const leavesAnEnd = (latin: ReadWord[], length: number): boolean =>
  Math.max(latin[0]?.from ?? 1, 1 - (latin.at(-1)?.to ?? 0)) * length > 0.9;

/** Tesseract reads ₹ as र, and makes Hindi digits of English letters. */
const isHindi = ({ text }: ReadWord, amongHindi: boolean) =>
  HINDI_LETTER.test(text.replace(/^र(?=\d|$)/, '')) || (amongHindi && /^\D*[\u0966-\u096f]\D*$/.test(text));

/** `amongHindi` says that the photo is known to have Hindi, so that a less sure word is believed. */
export function merged(latin: ReadWord[], hindi: ReadWord[], amongHindi: boolean): ReadWord[] {
  const under = (word: ReadWord) =>
    latin.filter((other) => overlap(word, other) > 0.4 * Math.min(widthOf([word]), widthOf([other])));
  // PP-OCR can be sure of a letter or two that it sees in part of a Hindi word, and pass over the rest.
  const isPartlyRead = (word: ReadWord) =>
    word.sureness >= SURE_HINDI &&
    widthOf(under(word)) < 0.65 * widthOf([word]) &&
    under(word).every(({ text }) => !/\d/.test(text));
  const beats = (word: ReadWord, by = 0) =>
    isPartlyRead(word) ||
    under(word).every(
      ({ text, sureness }) =>
        !/[a-z\d]/i.test(text) || word.text.includes(text) || sureness < word.sureness + by,
    );
  const words = hindi.filter((word) => isHindi(word, amongHindi));
  const isSure = (word: ReadWord) =>
    beats(word) && (amongHindi ? word.sureness >= 0.5 : word.sureness >= SURE_HINDI && word.text.length >= 3);
  // Beside a sure Hindi word, an unsure one is still better than a gap in the name.
  const taken = words.some(isSure)
    ? words.filter((word) => beats(word, HINDI_LETTER.test(word.text) && word.text.length > 1 ? 0.7 : 0.2))
    : [];
  const replaced = taken.flatMap(under);
  return [...latin.filter((word) => !replaced.includes(word)), ...taken].sort((a, b) => a.from - b.from);
}
