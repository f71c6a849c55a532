const MAX_DEGREES = 30;
const STEP_DEGREES = 0.5;
/** Out of 255. Any weaker contrast is grain or shading. */
const MIN_CONTRAST = 16;

type Picture = Pick<ImageData, 'data' | 'width' | 'height'>;

/** Where brightness changes from left to right, as it does at each stroke of a letter. */
function strokesIn({ data, width, height }: Picture) {
  const green = (x: number, y: number) => data[(y * width + x) * 4 + 1] ?? 0;
  const strokes = [];
  for (let y = 0; y < height; y++) {
    for (let x = 2; x < width; x++) {
      if (Math.abs(green(x, y) - green(x - 2, y)) >= MIN_CONTRAST) strokes.push({ x, y });
    }
  }
  return strokes;
}

/** How far the text is turned clockwise, in radians: the angle at which its strokes fall into the sharpest rows. */
export function tiltOfText(picture: Picture): number {
  const strokes = strokesIn(picture);
  const { width, height } = picture;
  let best = { tilt: 0, sharpness: 0 };
  for (let degrees = -MAX_DEGREES; degrees <= MAX_DEGREES; degrees += STEP_DEGREES) {
    const tilt = (degrees * Math.PI) / 180;
    const [cos, sin] = [Math.cos(tilt), Math.sin(tilt)];
    const rows = new Uint32Array(height + 2 * width);
    for (const { x, y } of strokes) {
      const row = Math.round(y * cos - x * sin) + width;
      rows[row] = (rows[row] ?? 0) + 1;
    }
    const sharpness = rows.reduce((sum, count, row) => sum + (count - (rows[row - 2] ?? 0)) ** 2, 0);
    if (sharpness > best.sharpness) best = { tilt, sharpness };
  }
  return best.tilt;
}
