// The browser's PDF engine uses no font of the device, so it can draw only what the app's own fonts have.
import FONTS from './pdf-fonts.json';

const IN_A_FONT = FONTS.map(({ characters }) => characters).join('');
const LETTER_WITHOUT_FONT = new RegExp(`(?![${IN_A_FONT}])\\p{L}`, 'gu');
/** Spaces, joiners and marks are left aside, since they are nothing to see on their own. */
const SEEN_WITHOUT_FONT = new RegExp(`(?![${IN_A_FONT}])[\\p{L}\\p{N}\\p{P}\\p{S}]`, 'gu');

/** Each letter, sign and emoji of the page that has no font, once. */
export const charactersWithoutFont = (html: string): string[] => [...new Set(html.match(SEEN_WITHOUT_FONT))];

/** The engine would draw nothing for a letter that has no font, and a reader would not see that it is missing. */
export const markMissingLetters = (html: string) => html.replace(LETTER_WITHOUT_FONT, '\uFFFD');
