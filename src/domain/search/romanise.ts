// Unicode lays out the nine Indic scripts alike, 128 code points apart, so one table spells them all in English letters.
const FIRST_CODE = 0x0900;
const BLOCK = 128;

const from = (first: number, letters: string) =>
  letters.split(' ').map((letter, at) => [first + at, letter] as const);

const VOWELS = new Map(from(0x05, 'a aa i ee u oo ri li e e e ai o o o au'));
const CONSONANTS = new Map(
  from(0x15, 'k kh g gh n ch chh j jh n t th d dh n t th d dh n n p ph b bh m y r r l l zh v sh sh s h'),
);
const VOWEL_SIGNS = new Map([...from(0x3e, 'aa i ee u oo ri ri e e e ai o o o au'), [0x4d, '']]);
/** Nasal marks, the visarga, and the Bengali, Gurmukhi and Malayalam letters that never take a vowel. */
const ENDINGS = new Map([...from(0x01, 'n n h'), [0x4e, 't'], [0x70, 'n'], ...from(0x7a, 'n n r l l k')]);

/** From Odia on, the unwritten "a" is always spoken. From Tamil on, a last nasal mark is an "m". */
const ODIA = 0x0b00;
const TAMIL = 0x0b80;

/** Stands for the "a" that follows a consonant which has no vowel sign. */
const UNWRITTEN = 'A';

function romaniseWord(word: string): string {
  let letters = '';
  // A search key has some vowel signs in two parts.
  for (const character of word.normalize('NFC')) {
    const place = (character.charCodeAt(0) - FIRST_CODE) % BLOCK;
    const sign = VOWEL_SIGNS.get(place);
    if (sign !== undefined) letters = letters.replace(/A$/, '') + sign;
    else if (CONSONANTS.has(place)) letters += CONSONANTS.get(place) + UNWRITTEN;
    else if (place >= 0x66 && place <= 0x6f) letters += place - 0x66;
    else if (place === 0x02 && word.charCodeAt(0) >= TAMIL) letters += 'M';
    else letters += VOWELS.get(place) ?? ENDINGS.get(place) ?? '';
  }
  letters = letters.replace(/M(?=[^pb])/g, 'n').replace(/n(?=[pb])/g, 'm');
  return (word.charCodeAt(0) < ODIA ? withoutSilentA(letters) : letters).toLowerCase();
}

/** The north drops that "a" at a word's end and between two syllables: नमक is namak, and कुरकुरे is kurkure. */
const withoutSilentA = (letters: string) =>
  letters.replace(/([aeiouA].*)A$/, '$1').replace(/([aeiouA][^aeiouA]h?)A(?=[^aeiouA]h?[aeiou])/g, '$1');

/** Takes a `searchKey`. Other scripts, such as Urdu, stay as they are. */
export const romanise = (text: string): string =>
  text.replace(/[\u0900-\u0963\u0966-\u0d7f]+/g, romaniseWord);
