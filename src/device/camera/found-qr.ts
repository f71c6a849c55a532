export interface Point {
  x: number;
  y: number;
}

export interface FoundQr {
  text: string;
  /** In the picture's pixels, from its top left. Empty if the scanner did not say. */
  corners: Point[];
}

/**
 * The part of a picture that holds the corners, with a margin of that share of their span. It lies within the picture,
 * or Android would throw.
 */
export function cropAround(corners: Point[], picture: { width: number; height: number }, share: number) {
  const span = (values: number[], end: number) => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const margin = (high - low) * share;
    const start = Math.max(0, Math.round(low - margin));
    return [start, Math.min(end, Math.round(high + margin)) - start] as const;
  };
  const [originX, width] = span(
    corners.map(({ x }) => x),
    picture.width,
  );
  const [originY, height] = span(
    corners.map(({ y }) => y),
    picture.height,
  );
  return width > 0 && height > 0 ? { originX, originY, width, height } : null;
}
