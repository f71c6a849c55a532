// Turns the detecting model's map of where print is into a turned box for each line.
import { median } from '@/domain/base/median';
import { turn, type Point } from '@/domain/scanning/label-text';

/** The core of a line of print. The model marks a line narrower than it is, so that neighbours do not touch. */
export interface TextBox {
  centre: Point;
  length: number;
  thickness: number;
  /** The direction of its length, clockwise in radians. The text may run either way along it. */
  angle: number;
}

const ORIGIN = { x: 0, y: 0 };
const MIN_PIXEL_SCORE = 0.3;
const MIN_BOX_SCORE = 0.5;
/** A shorter box, such as one round "50", has no direction of its own. */
const LONG_BOX = 3.5;

/** The ends of each run of marked pixels in every patch, which are all that its outline needs. */
function patchesIn(scores: Float32Array, width: number): Point[][] {
  const open = Uint8Array.from(scores, (score) => Number(score > MIN_PIXEL_SCORE));
  const patches: Point[][] = [];
  for (let seed = open.indexOf(1); seed >= 0; seed = open.indexOf(1, seed)) {
    const [waiting, ends] = [[seed], [] as Point[]];
    let [area, total] = [0, 0];
    for (let at = waiting.pop(); at !== undefined; at = waiting.pop()) {
      if (!open[at]) continue;
      const y = Math.floor(at / width);
      let from = at;
      while (from > y * width && open[from - 1]) from--;
      let to = from;
      for (; to < (y + 1) * width && open[to]; to++) {
        open[to] = 0;
        total += scores[to]!;
        if (open[to - width]) waiting.push(to - width);
        if (open[to + width]) waiting.push(to + width);
      }
      area += to - from;
      ends.push({ x: from - y * width, y }, { x: to - 1 - y * width, y });
    }
    if (area >= 12 && total / area >= MIN_BOX_SCORE) patches.push(ends);
  }
  return patches;
}

function boxAt(points: Point[], angle: number): TextBox {
  const level = points.map((point) => turn(point, -angle, ORIGIN));
  const span = (values: number[]) => [Math.min(...values), Math.max(...values) + 1] as const;
  const [[left, right], [top, bottom]] = [span(level.map(({ x }) => x)), span(level.map(({ y }) => y))];
  const centre = turn({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle, ORIGIN);
  return { centre, length: right - left, thickness: bottom - top, angle };
}

/** The direction in which the points spread most, from an eighth of a turn anticlockwise to three clockwise. */
function spreadOf(points: Point[]): number {
  const mean = (of: (point: Point) => number) =>
    points.reduce((sum, one) => sum + of(one), 0) / points.length;
  const [cx, cy] = [mean(({ x }) => x), mean(({ y }) => y)];
  const angle =
    Math.atan2(
      2 * mean(({ x, y }) => (x - cx) * (y - cy)),
      mean(({ x, y }) => (x - cx) ** 2 - (y - cy) ** 2),
    ) / 2;
  return angle < -Math.PI / 4 ? angle + Math.PI : angle;
}

function tightestBox(points: Point[], about: number, degrees: number): TextBox {
  const boxes = Array.from({ length: 4 * degrees + 1 }, (_, step) =>
    boxAt(points, about + ((step / 2 - degrees) * Math.PI) / 180),
  );
  return boxes.reduce((a, b) => (b.length * b.thickness < a.length * a.thickness ? b : a));
}

/** `scores` has one for each pixel, row by row. */
export function textBoxesIn(scores: Float32Array, width: number): TextBox[] {
  const patches = patchesIn(scores, width);
  const boxes = patches.map((points) => tightestBox(points, spreadOf(points), 8));
  const long = boxes.filter((box) => box.length >= LONG_BOX * box.thickness);
  const usual = median(long.map(({ angle }) => angle));
  return boxes
    .map((box, index) => {
      if (long.includes(box)) return box;
      const inLine = boxAt(patches[index]!, usual);
      // A short word that is plainly at an angle of its own, as a brand often is, keeps it.
      return box.length > 2 * box.thickness && inLine.thickness > 1.3 * box.thickness ? box : inLine;
    })
    .filter(({ length, thickness }) => Math.min(length, thickness) >= 2.5);
}
