// Turns the reading model's scores into words. For each step along a line it scores a blank, every character of its
// Chinese and Latin alphabet, and a space.

/** `from` and `to` are shares of the line's length. */
export interface ReadWord {
  text: string;
  from: number;
  to: number;
  /** From 0 to 1: that of its least sure letter or digit. */
  sureness: number;
}

/** The model seldom puts a space first, having learnt mostly on Chinese. */
const MIN_SPACE_SCORE = { anywhere: 0.1, beforeCapital: 0.002 };
const LOOKALIKES: Record<string, string> = { '¥': '₹', '—': '-', '·': '.', '…': '..', '。': '.', '×': 'x' };
/** Stands for a character that no Indian label has. It is most often a rupee sign, a mark, or Hindi. */
const FOREIGN = '\ufffd';

/** The model's alphabet, from its list of one character to a line, as what each is on an Indian label. */
export function alphabetOf(list: string): string[] {
  const characters = list.split(/\r?\n/).filter(Boolean);
  const plain = (character: string) =>
    LOOKALIKES[character] ?? (/^[!-~é]+$/.test(character) ? character : FOREIGN);
  return ['', ...characters.map((character) => plain(character.normalize('NFKC'))), ' '];
}

export function decodeLine(scores: Float32Array, alphabet: string[]): ReadWord[] {
  const steps = scores.length / alphabet.length;
  const letters: { text: string; step: number; score: number; space: number }[] = [];
  let [last, space] = [0, 1];
  for (let step = 0; step < steps; step++) {
    const row = scores.subarray(step * alphabet.length, (step + 1) * alphabet.length);
    let best = 0;
    for (let at = 1; at < row.length; at++) if (row[at]! > row[best]!) best = at;
    const [text, score] = [alphabet[best]!, row[best]!];
    if (text.trim() === '') space = Math.max(space, row.at(-1)!);
    else if (best === last) letters.at(-1)!.score = Math.max(letters.at(-1)!.score, score);
    else {
      letters.push({ text, step, score, space });
      space = 0;
    }
    last = best;
  }

  const words: ReadWord[] = [];
  for (const [index, { text, step, score, space: spaceScore }] of letters.entries()) {
    const place = /[a-z][A-Z]/.test(letters[index - 1]?.text + text) ? 'beforeCapital' : 'anywhere';
    // A gap of a line's height is a space, whatever the model says.
    if (spaceScore >= MIN_SPACE_SCORE[place] || step - letters[index - 1]!.step > 7)
      words.push({ text: '', from: Math.max(0, step - 0.7) / steps, to: 0, sureness: 1 });
    const word = words.at(-1)!;
    const mayBeSign = !/[\p{L}\d]$/u.test(word.text) && /\d/.test(letters[index + 1]?.text ?? '');
    const shown = mayBeSign && (/[?#$]/.test(text) || (/[FTZ]/.test(text) && score < 0.9)) ? '₹' : text;
    word.text += shown;
    word.to = Math.min(steps, step + 1.7) / steps;
    if (/[\p{L}\d]/u.test(shown)) word.sureness = Math.min(word.sureness, score);
  }
  return words.map(withoutForeign).filter(({ text }) => text !== '');
}

function withoutForeign(word: ReadWord): ReadWord {
  const text = word.text.replace(/(?<![\d\ufffd])\ufffd(?=\d)/g, '₹');
  if (!text.includes(FOREIGN)) return { ...word, text };
  return { ...word, text: text.replaceAll(FOREIGN, ''), sureness: 0 };
}
