// Text found in a photo, whichever recogniser found it. Positions are pixels, with y growing downwards.

export interface Point {
  x: number;
  y: number;
}

/** Clockwise from where the text starts: top left, top right, bottom right, bottom left. */
export type Corners = readonly [Point, Point, Point, Point];

/** An upright rectangle, which is too tall when the text in it is tilted. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface FoundText {
  text: string;
  /** Null when the recogniser gave no position. */
  corners: Corners | null;
  /** From 0 to 1. Only the browser's recogniser gives it, and only for words. */
  sureness?: number;
}

export type PhotoKind = 'label' | 'list';

export interface FoundLine extends FoundText {
  words: FoundText[];
}

const distance = (a: Point, b: Point) => Math.hypot(b.x - a.x, b.y - a.y);

export const directionOf = (from: Point, to: Point) => Math.atan2(to.y - from.y, to.x - from.x);

export const centreOf = ([a, , c]: Corners): Point => ({ x: (a.x + c.x) / 2, y: (a.y + c.y) / 2 });

/** The height of the text's letters, at any tilt. */
export const sizeOf = ([a, b, , d]: Corners) => Math.min(distance(a, b), distance(a, d));

/** Clockwise on the screen, in radians. */
export function turn({ x, y }: Point, angle: number, about: Point): Point {
  const [dx, dy, cos, sin] = [x - about.x, y - about.y, Math.cos(angle), Math.sin(angle)];
  return { x: about.x + dx * cos - dy * sin, y: about.y + dx * sin + dy * cos };
}

export function mapCorners([a, b, c, d]: Corners, move: (point: Point) => Point): Corners {
  return [move(a), move(b), move(c), move(d)];
}

export function cornersOf({ x, y, width, height }: Box): Corners {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

/** The corners of text that runs at `tilt` and just fits `box`. Where none can, the box's own. */
export function cornersWithin(box: Box, tilt: number): Corners {
  const [cos, sin] = [Math.cos(tilt), Math.abs(Math.sin(tilt))];
  const width = (box.width * cos - box.height * sin) / Math.cos(2 * tilt);
  const height = (box.height * cos - box.width * sin) / Math.cos(2 * tilt);
  if (Math.abs(tilt) > Math.PI / 5 || width <= 0 || height <= 0) return cornersOf(box);
  const centre = centreOf(cornersOf(box));
  const upright = cornersOf({ x: centre.x - width / 2, y: centre.y - height / 2, width, height });
  return mapCorners(upright, (point) => turn(point, tilt, centre));
}

/** A point's position relative to the text: x along it from its start, and y down from its top. */
export const seenFrom = ([start, end]: Corners, point: Point) => {
  const { x, y } = turn(point, -directionOf(start, end), start);
  return { x: x - start.x, y: y - start.y };
};

/** How far past the end of `text` the middle of `other` is, or null if it is on another row. */
export function gapAfter(text: Corners, other: Corners): number | null {
  const { x, y } = seenFrom(text, centreOf(other));
  return y >= 0 && y <= distance(text[0], text[3]) ? x - distance(text[0], text[1]) : null;
}

/** Whether the middle of `other` lies on `text`. */
export function covers(text: Corners, other: Corners): boolean {
  const gap = gapAfter(text, other);
  return gap !== null && gap <= 0 && gap >= -distance(text[0], text[1]);
}
