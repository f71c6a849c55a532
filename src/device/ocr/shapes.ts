// Recognises the rupee sign and Hindi words by their shape, because Tesseract gets them wrong.
import type { InkBlot } from './ink';

/** A row of a blot's pixels. Each figure is a share of the blot's height or width. */
interface Slice {
  down: number;
  left: number;
  right: number;
  filled: number;
}

function slicesOf({ x, y, width, height, pixels }: InkBlot, pictureWidth: number): Slice[] {
  const slices = Array.from({ length: height }, (_, row) => ({
    down: (row + 0.5) / height,
    left: 1,
    right: 0,
    filled: 0,
  }));
  for (const at of pixels) {
    const [slice, column] = [slices[Math.floor(at / pictureWidth) - y]!, (at % pictureWidth) - x];
    slice.left = Math.min(slice.left, column / width);
    slice.right = Math.max(slice.right, (column + 1) / width);
    slice.filled += 1 / width;
  }
  return slices;
}

const between = (slices: Slice[], from: number, to: number) =>
  slices.filter(({ down }) => down >= from && down <= to);
const isBar = ({ filled }: Slice) => filled >= 0.8;

/**
 * ₹ has two bars, a bowl that returns to the left, and a leg that runs down to the right. Tesseract reads it as
 * 2 or 3.
 */
export function isRupeeSign(blot: InkBlot, pictureWidth: number): boolean {
  if (blot.width < blot.height * 0.4 || blot.width > blot.height) return false;
  const slices = slicesOf(blot, pictureWidth);
  return (
    between(slices, 0, 0.12).some(isBar) &&
    between(slices, 0.17, 0.4).some(isBar) &&
    between(slices, 0.42, 0.65).some(({ left }) => left <= 0.2) &&
    between(slices, 0.58, 0.75).some(({ right }) => right <= 0.65) &&
    between(slices, 0.9, 1).every(({ left, right }) => left >= 0.25 && right >= 0.5)
  );
}

/** Whether the blot has the line from which Hindi letters hang. Tesseract reads some short Hindi words as English. */
export function hasHeadline(blot: InkBlot, pictureWidth: number): boolean {
  return blot.width > blot.height && between(slicesOf(blot, pictureWidth), 0, 0.45).some(isBar);
}
