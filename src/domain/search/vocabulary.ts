import { hasDigit, isOneSlip, outlineOf, soundOf } from './words';

/** How far a name's word is from a typed one. A name's distance is the sum over the typed words. */
export const DISTANCE = {
  same: 1,
  /** The whole word in another spelling or script, or a synonym. */
  alike: 2,
  start: 5,
  soundStart: 6,
  /** Only the vowels differ. */
  vowelSlip: 8,
  slip: 9,
  inside: 11,
  guess: 12,
};

/** A word of the names. Each place is a name's position in the list, followed by the word's bit in that name. */
export interface Word {
  text: string;
  sound: string;
  outline: string;
  places: number[];
}

export type Likeness = [word: Word, distance: number];

const SHORTEST_GUESS = 4;
const SHORTEST_SLIP = 5;
/** Words with fewer consonants share them by chance, as dal and tel do. */
const TELLING_OUTLINE = 4;

/** The different words of a list of names. They are far fewer than the names, so a search compares only them. */
export class Vocabulary {
  private readonly byText = new Map<string, Word>();
  private readonly bySound = new Map<string, Word[]>();
  private readonly byOutline = new Map<string, Word[]>();
  private readonly spoken: Word[] = [];
  /** Sizes, models and phones. They are matched as written, because 250g is no slip for 200g. */
  private readonly figures: Word[] = [];

  add(text: string): Word {
    const known = this.byText.get(text);
    if (known) return known;
    const sound = hasDigit(text) ? '' : soundOf(text);
    const word = { text, sound, outline: sound && outlineOf(sound), places: [] };
    this.byText.set(text, word);
    (sound ? this.spoken : this.figures).push(word);
    if (sound) file(this.bySound, sound, word);
    if (word.outline.length >= TELLING_OUTLINE) file(this.byOutline, word.outline, word);
    return word;
  }

  sounding(sound: string): Likeness[] {
    return (this.bySound.get(sound) ?? []).map((word) => [word, DISTANCE.alike]);
  }

  /** The words that are the whole of what was typed. Unlike `near`, it reads no list. */
  whole(typed: string): Likeness[] {
    const same = this.byText.get(typed);
    const alike = hasDigit(typed) ? [] : this.sounding(soundOf(typed));
    return same ? [[same, DISTANCE.same], ...alike] : alike;
  }

  /** The same for typed words that a name may write as one, which also forgives their vowels. */
  joined(typed: string): Likeness[] {
    const alike = hasDigit(typed) ? [] : (this.byOutline.get(outlineOf(soundOf(typed))) ?? []);
    return [...this.whole(typed), ...alike.map((word): Likeness => [word, DISTANCE.vowelSlip])];
  }

  near(typed: string): Likeness[] {
    const found = this.whole(typed);
    const isNumber = /^[\d.]+$/.test(typed);
    for (const word of this.figures) {
      const at = word.text.length > typed.length ? word.text.indexOf(typed) : -1;
      if (at < 0) continue;
      // 250 is all of the number in 250g.
      const isSize = at === 0 && isNumber && word.text[typed.length]! > '9';
      found.push([word, at > 0 ? DISTANCE.inside : isSize ? DISTANCE.alike : DISTANCE.start]);
    }
    if (hasDigit(typed)) return found;

    const sound = typed.length > 1 ? soundOf(typed) : typed;
    const outline = typed.length >= SHORTEST_GUESS ? outlineOf(sound) : '';
    for (const word of this.spoken) {
      const distance = distanceOf(word, typed, sound, outline);
      if (distance) found.push([word, distance]);
    }
    return found;
  }
}

function file(words: Map<string, Word[]>, key: string, word: Word): void {
  if (words.has(key)) words.get(key)!.push(word);
  else words.set(key, [word]);
}

function distanceOf(word: Word, typed: string, sound: string, outline: string): number {
  const at = word.text.indexOf(typed);
  if (at === 0) return DISTANCE.start;
  if (typed.length > 2 && sound.length > 1 && word.sound.startsWith(sound)) return DISTANCE.soundStart;
  const longer = Math.max(sound.length, word.sound.length);
  const slipped = longer >= SHORTEST_GUESS && (isOneSlip(sound, word.sound) || isOneSlip(typed, word.text));
  const sameOutline = outline.length > 1 && outline === word.outline;
  if (sameOutline && outline.length >= TELLING_OUTLINE) return DISTANCE.vowelSlip;
  if (slipped && longer >= SHORTEST_SLIP) return sameOutline ? DISTANCE.vowelSlip : DISTANCE.slip;
  if (at > 0) return DISTANCE.inside;
  if (slipped && sameOutline) return DISTANCE.guess;
  return slipped || sameOutline ? DISTANCE.guess + 1 : 0;
}
