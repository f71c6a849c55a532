import { LONGEST_NAME, synonymsOf } from './everyday-goods';
import { DISTANCE, Vocabulary, type Likeness } from './vocabulary';
import { isFiller, wordsOf } from './words';

export interface Match {
  /** The name's position in the list. */
  at: number;
  /** Less is nearer. */
  distance: number;
  /** The `DISTANCE` of the typed word that fits worst. */
  worst: number;
}

/** Every typed word is a word of the name, or its start, as written or by sound. So "chini" does not name Dalchini. */
export const isNamed = ({ worst }: Pick<Match, 'worst'>): boolean => worst <= DISTANCE.soundStart;

/** No slip had to be supposed, though a typed word may be inside a longer one, as a part of a phone is. */
export const isSure = (match: Pick<Match, 'worst'>): boolean =>
  isNamed(match) || match.worst === DISTANCE.inside;

const MAX_WORDS = 8;
/** A name's words are bits of a number. Any past this one share it. */
const LAST_BIT = 15;
/** Added unless the search says the whole name, sizes aside. It puts Sugar before Sugar Free. */
export const PART_OF_NAME = 2;

/** For each name, how near it is to one typed word (0 for not at all), and which of its words are that near. */
interface Hits {
  distances: Uint8Array;
  bits: Uint16Array;
}

/** Finds names as they are said: in any Indic script, by sound, despite punctuation or a slip, and by synonyms. */
export class NameIndex {
  private readonly vocabulary = new Vocabulary();
  private readonly keys: string[] = [];
  /** For each name, the bits of its words that are not sizes. */
  private readonly wordBits: number[] = [];

  /** People's names have no synonyms: Mr Kapoor is not camphor. */
  constructor(private readonly of: 'goods' | 'people') {}

  add(name: string): void {
    const words = wordsOf(name);
    let wordBits = 0;
    words.forEach((word, position) => {
      const bit = 1 << Math.min(position, LAST_BIT);
      this.vocabulary.add(word).places.push(this.keys.length, bit);
      if (!/^\d|^(kg|gm|ml|ltr|pcs)$/.test(word) && !isFiller(word)) wordBits |= bit;
    });
    this.keys.push(name.toLowerCase());
    this.wordBits.push(wordBits);
  }

  /** The best `limit` names that fit every word: the nearest first, and among equals the one with most `sales`. */
  search(query: string, limit: number, sales: readonly number[] = []): Match[] {
    const words = wordsOf(query).slice(0, MAX_WORDS);
    const hits = words.length > 0 ? this.hitsOf(words) : [this.holding(query.trim())];
    const optional = words.map((word) => isFiller(word) && !words.every(isFiller));
    const { keys, wordBits } = this;

    const best: (Match & { bits: number })[] = [];
    const precedes = (at: number, distance: number, bits: number, other: (typeof best)[number]) =>
      (distance - other.distance ||
        (sales[other.at] ?? 0) - (sales[at] ?? 0) ||
        (other.bits & 1) - (bits & 1) ||
        wordBits[at]! - wordBits[other.at]! ||
        (keys[at]! < keys[other.at]! ? -1 : 1)) < 0;

    const needed = hits[Math.max(0, optional.indexOf(false))]!.distances;
    names: for (let at = 0; at < keys.length; at++) {
      if (needed[at] === 0) continue;
      let distance = 0;
      let worst = 0;
      let bits = 0;
      for (let word = 0; word < hits.length; word++) {
        const own = hits[word]!.distances[at]!;
        if (optional[word] && (own === 0 || own > DISTANCE.start)) {
          distance += DISTANCE.alike;
          continue;
        }
        if (own === 0) continue names;
        distance += own;
        worst = Math.max(worst, own);
        bits |= hits[word]!.bits[at]!;
      }
      const isUnfinished = worst === DISTANCE.start || worst === DISTANCE.soundStart;
      if (isUnfinished || (wordBits[at]! & ~bits) !== 0) distance += PART_OF_NAME;

      let place = best.length;
      while (place > 0 && precedes(at, distance, bits, best[place - 1]!)) place--;
      if (place === limit) continue;
      best.splice(place, 0, { at, distance, worst, bits });
      if (best.length > limit) best.pop();
    }
    return best;
  }

  private hitsOf(words: string[]): Hits[] {
    const { vocabulary } = this;
    const hits = words.map((word) => this.mark(vocabulary.near(word)));
    words.forEach((word, first) => {
      // "parleg" is Parle-G.
      for (let cut = 1; cut < word.length; cut++) {
        const head = vocabulary.whole(word.slice(0, cut));
        if (head.length > 0 && !/^\d\d$/.test(word.slice(cut - 1, cut + 1)))
          this.markPhrase([head, this.endings(word.slice(cut), cut)], 'parted', hits.slice(first, first + 1));
      }
      for (let end = first + 1; end <= Math.min(words.length, first + LONGEST_NAME); end++) {
        const [said, theirs] = [words.slice(first, end), hits.slice(first, end)];
        // "kit kat" is KitKat.
        if (said.length > 1) for (const each of theirs) this.mark(vocabulary.joined(said.join('')), each);
        if (this.of === 'people' || isFiller(word) || isFiller(said.at(-1)!)) continue;
        for (const sounds of synonymsOf(said)) {
          const phrase = sounds.map((sound) => vocabulary.sounding(sound));
          this.markPhrase(phrase, 'synonym', theirs);
        }
      }
    });
    return hits;
  }

  /** What the rest of a joined word may be. After a long head, it need not be whole or right. */
  private endings(rest: string, headLength: number): Likeness[] {
    if (headLength < 4) return this.vocabulary.whole(rest);
    return this.vocabulary.near(rest).filter(([, distance]) => distance <= DISTANCE.slip);
  }

  private noHits(): Hits {
    return { distances: new Uint8Array(this.keys.length), bits: new Uint16Array(this.keys.length) };
  }

  private mark(words: Likeness[], hits = this.noHits()): Hits {
    for (const [{ places }, distance] of words) {
      for (let place = 0; place < places.length; place += 2)
        note(hits, places[place]!, distance, places[place + 1]!);
    }
    return hits;
  }

  /** Marks, in each of `targets`, the names that have every word of the phrase. A parted word's must be side by side. */
  private markPhrase(phrase: Likeness[][], sort: 'parted' | 'synonym', targets: Hits[]): void {
    if (phrase.some((words) => words.length === 0)) return;
    const [first = [], ...rest] = phrase;
    const others = rest.map((words) => this.mark(words));
    for (const [{ places }, own] of first) {
      names: for (let place = 0; place < places.length; place += 2) {
        const at = places[place]!;
        let bits = places[place + 1]!;
        let distance = Math.max(own, DISTANCE.alike);
        for (const other of others) {
          const fitting = other.bits[at]! & (sort === 'parted' ? bits << 1 : ~0);
          if (fitting === 0) continue names;
          bits |= fitting;
          distance = Math.max(distance, other.distances[at]!);
        }
        // A name ends with what the thing is, so "doodh" means Amul Milk sooner than Milk Bikis.
        if (sort === 'synonym' && Math.clz32(bits) > Math.clz32(this.wordBits[at]!)) distance++;
        for (const hits of targets) note(hits, at, distance, bits);
      }
    }
  }

  /** For a search without a letter or a digit, such as "%" or an emoji. */
  private holding(signs: string): Hits {
    const hits = this.noHits();
    this.keys.forEach((key, at) => key.includes(signs) && note(hits, at, DISTANCE.inside, 0));
    return hits;
  }
}

function note({ distances, bits }: Hits, at: number, distance: number, bit: number): void {
  const before = distances[at]!;
  if (before !== 0 && before < distance) return;
  bits[at] = before === distance ? bits[at]! | bit : bit;
  distances[at] = distance;
}
