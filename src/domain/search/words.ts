import { searchKey } from '@/domain/base/text';
import { gstUnitOf, type GstUnit } from '@/domain/products/units';
import { romanise } from './romanise';

const PRINTED_UNITS: Partial<Record<GstUnit, string>> = { KGS: 'kg', GMS: 'g', LTR: 'l', MLT: 'ml' };
/** Looking a unit up is slow, and a list of names has few. */
const printedUnits = new Map<string, string | undefined>();

/** "500 gram", "500gm" and "500 ग्राम" all become 500g. */
const withPrintedSizes = (key: string) =>
  key.replace(/(\d) ?([a-z\u0900-\u0963]+)/g, (size, digit: string, unit: string) => {
    if (!printedUnits.has(unit)) printedUnits.set(unit, PRINTED_UNITS[gstUnitOf(unit)]);
    const printed = printedUnits.get(unit);
    return printed ? digit + printed : size;
  });

/** The words of a name or a search, in English letters and without punctuation. D'Souza and 1.5kg are one word each. */
export function wordsOf(text: string): string[] {
  const key = withPrintedSizes(searchKey(text));
  if (/^[a-z\d ]*$/.test(key)) return key ? key.split(' ') : [];
  return (
    romanise(key)
      .replace(/['’]/g, '')
      .match(/(?:\d\.(?=\d)|[\p{L}\p{M}\p{N}])+/gu) ?? []
  );
}

export const hasDigit = (word: string): boolean => /\d/.test(word);

/** As dictation writes a lone letter: Parle-G comes as "पारले जी". */
const LETTER_NAMES = new Map(
  Object.entries({ b: 'bi', c: 'si', d: 'di', g: 'ji', p: 'pi', t: 'ti', v: 'vi' }),
);

/** One key for the usual spellings of a word: jeera, jira and zeera, or Aashirvaad and ashirwad. */
export function soundOf(word: string): string {
  return (
    LETTER_NAMES.get(word) ??
    word
      .replace(/(.[^aiosu])s$/, '$1')
      .replace(/c?ch+/g, 'C')
      .replace(/c(?=[eiy])/g, 's')
      .replace(/qu/g, 'kv')
      .replace(/[cq]/g, 'k')
      .replace(/x/g, 'ks')
      .replace(/ph/g, 'f')
      .replace(/w/g, 'v')
      .replace(/z/g, 'j')
      .replace(/([bdgjkrst])h/g, '$1')
      .replace(/ee|\By/g, 'i')
      .replace(/oo/g, 'u')
      .replace(/oa/g, 'o')
      .replace(/(.)\1+/g, '$1')
  );
}

const UNVOICED: Record<string, string> = { b: 'p', d: 't', g: 'k', j: 's', C: 's' };

/** A sound in which k and g, or t and d, are alike. Tamil writes each pair with one letter. */
export const unvoiced = (sound: string): string => sound.replace(/[bdgjC]/g, (letter) => UNVOICED[letter]!);

/** A sound's consonants, which are all that English spelling and its Hindi have in common: brown and ब्राउन. */
export const outlineOf = (sound: string): string =>
  unvoiced(sound)
    .replace(/^[aeiou]/, 'A')
    .replace(/ov(?![aeiou])|[aeiouh]/g, '');

/** Whether one letter added, dropped or changed, or two swapped, turns one word into the other. */
export function isOneSlip(one: string, other: string): boolean {
  if (Math.abs(one.length - other.length) > 1) return false;
  let start = 0;
  while (start < one.length && one[start] === other[start]) start++;
  let [end, otherEnd] = [one.length, other.length];
  while (end > start && otherEnd > start && one[end - 1] === other[otherEnd - 1]) {
    end--;
    otherEnd--;
  }
  if (end - start <= 1 && otherEnd - start <= 1) return true;
  const isPair = end - start === 2 && otherEnd === end;
  return isPair && one[start] === other[start + 1] && one[start + 1] === other[start];
}

const FILLERS = new Set('ka kaa ki kee ke and of wala wali wale vaalaa vaalee vaale'.split(' '));

/** A word that is said and seldom written in a name, as in "sarson ka tel". */
export const isFiller = (word: string): boolean => FILLERS.has(word);
