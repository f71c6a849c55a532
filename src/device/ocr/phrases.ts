// Cuts a level price list into its names and prices. Given the whole page, Tesseract reads dotted leaders as
// letters, and passes over a short price that stands alone.
import { median } from '@/domain/base/median';
import type { Box } from '@/domain/scanning/label-text';
import type { InkBlot, Ink } from './ink';
import { hasHeadline, isRupeeSign } from './shapes';

interface Run extends Box {
  blots: InkBlot[];
}

export interface Phrase extends Run {
  kind: 'rupeeSign' | 'hindi' | 'any';
}

/** The height of the smallest readable letter, in pixels. */
const MIN_LETTER_HEIGHT = 9;
/** A photo of a busy wall has thousands of patches, and each phrase takes a moment to read. */
const MAX_PHRASES = 400;
const MIN_LEADER_DOTS = 3;

const rightOf = (box: Box) => box.x + box.width;
const bottomOf = (box: Box) => box.y + box.height;
const middleOf = (box: Box) => box.y + box.height / 2;
const gapBetween = (a: Box, b: Box) => Math.max(a.x, b.x) - Math.min(rightOf(a), rightOf(b));
const sharedHeight = (a: Box, b: Box) => Math.min(bottomOf(a), bottomOf(b)) - Math.max(a.y, b.y);

function joined(blots: InkBlot[]): Run {
  const [x, y] = [Math.min(...blots.map((blot) => blot.x)), Math.min(...blots.map((blot) => blot.y))];
  const [width, height] = [Math.max(...blots.map(rightOf)) - x, Math.max(...blots.map(bottomOf)) - y];
  return { x, y, width, height, blots };
}

/** Strings blots together from left to right. None follows one that ended more than `reach` before it. */
function chains(
  blots: InkBlot[],
  reach: number,
  follows: (last: InkBlot, next: InkBlot) => boolean,
): InkBlot[][] {
  const all: InkBlot[][] = [];
  let open: InkBlot[][] = [];
  for (const blot of [...blots].sort((a, b) => a.x - b.x)) {
    open = open.filter((chain) => chain.slice(-2).some((last) => blot.x - rightOf(last) <= reach));
    const chain = open.find((each) => each.slice(-2).some((last) => follows(last, blot)));
    if (chain) chain.push(blot);
    else {
      all.push([blot]);
      open.push(all.at(-1)!);
    }
  }
  return all;
}

/**
 * Finds the leaders: rows of dots or dashes that join a name to its price. The dots on the i's of "Mini Idli"
 * are not one.
 */
function leadersAmong(marks: InkBlot[], letters: InkBlot[], size: number): Set<InkBlot> {
  const inLine = (last: InkBlot, next: InkBlot) =>
    Math.abs(middleOf(last) - middleOf(next)) <= size / 8 && gapBetween(last, next) <= size;
  const besideLetter = (mark: InkBlot) =>
    letters.some(
      (letter) => gapBetween(letter, mark) < -mark.width / 2 && sharedHeight(letter, mark) > -size / 3,
    );
  return new Set(
    chains(marks, size, inLine)
      .filter((chain) => chain.length >= MIN_LEADER_DOTS)
      .map((chain) => chain.filter((mark) => !besideLetter(mark)))
      .filter((chain) => chain.length >= MIN_LEADER_DOTS)
      .flat(),
  );
}

function splitAtRupeeSigns(run: InkBlot[], signs: Set<InkBlot>): InkBlot[][] {
  const starts = [...run.keys()].filter((at) => at === 0 || signs.has(run[at]!) || signs.has(run[at - 1]!));
  return starts.map((start, index) => run.slice(start, starts[index + 1]));
}

/** Runs of letters with their dots and vowel signs, and without leaders, ruled lines or borders. */
export function phrasesOf({ blots, width: pictureWidth }: Ink): Phrase[] {
  const size = median(blots.map(({ height }) => height).filter((height) => height >= MIN_LETTER_HEIGHT));
  const print = blots.filter(
    ({ width, height, pixels }) =>
      pixels.length >= 4 && height < size * 4 && width < Math.max(size * 1.5, height * 10),
  );
  const isLetter = ({ height }: InkBlot) => height >= Math.max(MIN_LETTER_HEIGHT, size * 0.45);
  const [letters, marks] = [print.filter(isLetter), print.filter((blot) => !isLetter(blot))];

  const signs = new Set(letters.filter((letter) => isRupeeSign(letter, pictureWidth)));
  const runs = chains(
    letters,
    size * 4,
    (last, next) =>
      sharedHeight(last, next) > Math.min(last.height, next.height) / 2 &&
      gapBetween(last, next) < Math.max(size, last.height, next.height) * 1.2,
  )
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_PHRASES)
    .flatMap((run) => splitAtRupeeSigns(run, signs))
    .map(joined);

  const leaders = leadersAmong(marks, letters, size);
  for (const mark of marks.filter((each) => !leaders.has(each))) {
    const near = runs.filter(
      (run) =>
        !signs.has(run.blots[0]!) &&
        gapBetween(run, mark) < run.height * 0.7 &&
        sharedHeight(run, mark) > -run.height / 4,
    );
    near.sort((a, b) => sharedHeight(b, mark) - sharedHeight(a, mark))[0]?.blots.push(mark);
  }

  function kindOf(run: InkBlot[]): Phrase['kind'] {
    if (signs.has(run[0]!)) return 'rupeeSign';
    return run.filter(isLetter).every((letter) => hasHeadline(letter, pictureWidth)) ? 'hindi' : 'any';
  }
  return runs.map((run) => ({ ...joined(run.blots), kind: kindOf(run.blots) }));
}
