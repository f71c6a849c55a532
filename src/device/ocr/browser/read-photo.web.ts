import { median } from '@/domain/base/median';
import {
  cornersOf,
  covers,
  mapCorners,
  turn,
  type Corners,
  type FoundLine,
  type PhotoKind,
} from '@/domain/scanning/label-text';
import type { ReadWord } from './decode-line';
import type { ReadHindi } from './hindi.web';
import { LINE_HEIGHT, newContext, type Paddle } from './paddle.web';
import { withStacksCut } from './stacks';
import type { TextBox } from './text-boxes';
import { hasHindi, isUnsure, leavesAnEnd, merged } from './two-scripts';

export interface Models {
  paddle: Paddle;
  readHindi: ReadHindi;
}

interface Reading {
  box: TextBox;
  words: ReadWord[];
}

/** In pixels: the longer side at which lines are looked for. At the finer one, a brand's large letters fall apart. */
const SIDE = { fine: 1280, coarse: 480, finest: 2304 };
/** In pixels. Lines that are seen smaller than this run into one another. */
const CLEAR_LINE = 26;
/** Narrow letters are lost unless they are widened. */
const WIDER = 1.5;
/** In heights. On a label, a longer line is small print, and not worth a second reading. */
const LONGEST_NAME = 16;
/** A few letters that are less sure than this are a speck, or the dots that lead to a price. */
const SPECK = 0.25;
/** Tesseract is slow, so it gives up on a photo after this many lines in a row that are not Hindi. */
const HINDI_TRIES = { label: 8, list: 16 };
/** Each line takes a moment to read, and a patterned wall can have thousands. */
const MAX_LINES = 300;
/** The letters' share of the height of a line that was cut out. */
const LETTERS = 0.7;

/** A line's core, grown back by the rule by which the model learnt to shrink it. */
function grown({ length, thickness, ...place }: TextBox): TextBox {
  const margin = (1.6 * length * thickness) / (length + thickness);
  return { ...place, length: length + margin, thickness: thickness + margin };
}

const reversed = (box: TextBox): TextBox => ({ ...box, angle: box.angle + Math.PI });

function cutOut(
  photo: OffscreenCanvas,
  { centre, length, thickness, angle }: TextBox,
  { tall = 1, wide = 1 } = {},
) {
  const zoom = LINE_HEIGHT / thickness;
  const context = newContext(Math.min(2400, Math.max(16, length * zoom * wide)), LINE_HEIGHT * tall);
  const { width, height } = context.canvas;
  context.fillStyle = 'gray';
  context.fillRect(0, 0, width, height);
  context.translate(width / 2, height / 2);
  context.scale(width / length, zoom);
  context.rotate(-angle);
  context.drawImage(photo, -centre.x, -centre.y);
  return context.canvas;
}

function cornersAlong({ centre, length, thickness, angle }: TextBox, from = 0, to = 1): Corners {
  const height = thickness * LETTERS;
  const [x, y] = [centre.x + (from - 0.5) * length, centre.y - height / 2];
  return mapCorners(cornersOf({ x, y, width: (to - from) * length, height }), (at) =>
    turn(at, angle, centre),
  );
}

/** About how many letters were read surely. */
const weightOf = (readings: Reading[]) =>
  readings.flatMap(({ words }) => words).reduce((sum, { text, sureness }) => sum + text.length * sureness, 0);

function lineOf({ box, words }: Reading): FoundLine {
  return {
    text: words.map(({ text }) => text).join(' '),
    corners: cornersAlong(box, words[0]?.from, words.at(-1)?.to),
    words: words.map(({ text, from, to, sureness }) => ({
      text,
      corners: cornersAlong(box, from, to),
      sureness,
    })),
  };
}

/** The lines of a photo, whichever way up it is, in reading order. `onProgress` is given a share from 0 to 1. */
export async function readPhoto(
  { paddle, readHindi }: Models,
  photo: OffscreenCanvas,
  kind: PhotoKind,
  onProgress: (share: number) => void,
): Promise<FoundLine[]> {
  const find = async (side: number) =>
    (await paddle.find(photo, side))
      .map(grown)
      .sort((a, b) => b.length - a.length)
      .slice(0, MAX_LINES);
  async function read(box: TextBox): Promise<Reading> {
    const first = { box, words: await paddle.read(cutOut(photo, box)) };
    const isSmallPrint = kind === 'label' && box.length > LONGEST_NAME * box.thickness;
    if (isSmallPrint || !isUnsure(first.words)) return first;
    const second = { box, words: await paddle.read(cutOut(photo, box, { wide: WIDER })) };
    return weightOf([second]) > weightOf([first]) ? second : first;
  }
  async function readEitherWay(box: TextBox) {
    const [ahead, back] = [await read(box), await read(reversed(box))];
    return weightOf([back]) > 1.5 * weightOf([ahead]) + 1 ? back : ahead;
  }

  const longest = Math.max(photo.width, photo.height);
  let boxes = await find(SIDE.fine);
  const clearAt = (CLEAR_LINE * longest) / median(boxes.map(({ thickness }) => thickness));
  if (kind === 'list' && boxes.length > 0 && clearAt > 1.25 * SIDE.fine)
    boxes = await find(Math.min(SIDE.finest, clearAt));
  // The longest lines show which way up the photo is.
  const samples: Reading[] = [];
  for (const box of boxes.slice(0, 3)) samples.push(await readEitherWay(box));
  const facing = (a: number, b: number) => Math.cos(a - b);
  const votesFor = (angle: number) => weightOf(samples.filter(({ box }) => facing(box.angle, angle) > 0.7));
  const up = samples.map(({ box }) => box.angle).sort((a, b) => votesFor(b) - votesFor(a))[0] ?? 0;
  const readUpright = (box: TextBox) =>
    Math.abs(facing(box.angle, up)) < 0.5
      ? readEitherWay(box)
      : read(facing(box.angle, up) > 0 ? box : reversed(box));

  if (kind === 'list') boxes = withStacksCut(boxes, up);
  let readings: Reading[] = [];
  for (const box of boxes) {
    onProgress(0.1 + (0.6 * readings.length) / boxes.length);
    readings.push(samples.find((sample) => sample.box === box) ?? (await readUpright(box)));
  }

  if (kind === 'label') {
    const large = longest / 20;
    for (const box of (await find(SIDE.coarse)).filter(({ thickness }) => thickness > large)) {
      const whole = await readUpright(box);
      const parts = readings.filter((part) => covers(cornersAlong(box), cornersAlong(part.box)));
      if (weightOf([whole]) > weightOf(parts))
        readings = [...readings.filter((part) => !parts.includes(part)), whole];
    }
  }

  const hindi = new Map<Reading, ReadWord[]>();
  const inHindi = (reading: Reading, amongHindi: boolean) =>
    merged(reading.words, hindi.get(reading) ?? [], amongHindi);
  // On a label the largest print matters most. On a list, Hindi is where least was read for the line's length.
  const promise = (reading: Reading) =>
    kind === 'label'
      ? reading.box.thickness
      : (reading.box.length / reading.box.thickness - 1) / (1 + weightOf([reading]));
  const unsure = readings
    .filter(({ words, box }) => isUnsure(words) || leavesAnEnd(words, box.length / box.thickness))
    .sort((a, b) => promise(b) - promise(a));
  let [found, misses] = [0, 0];
  for (const reading of unsure) {
    if (misses >= HINDI_TRIES[kind]) break;
    onProgress(0.7 + (0.3 * hindi.size) / unsure.length);
    // Vowel signs stand above and below the letters.
    hindi.set(reading, await readHindi(cutOut(photo, reading.box, { tall: 1.15 })));
    [found, misses] = hasHindi(inHindi(reading, false)) ? [found + 1, 0] : [found, misses + 1];
  }

  const downwards = ({ box }: Reading) => turn(box.centre, -up, { x: 0, y: 0 }).y;
  return readings
    .map((reading) => ({ ...reading, words: inHindi(reading, found >= 2) }))
    .filter(({ words }) => words.some(({ text, sureness }) => text.length > 3 || sureness >= SPECK))
    .sort((a, b) => downwards(a) - downwards(b))
    .map(lineOf);
}
