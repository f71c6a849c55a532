import { createCanvas } from '@napi-rs/canvas';
import encodeQR from 'qr';

export const UPI_LINK = 'upi://pay?pa=teacorner@examplebank&pn=Tea%20Corner';

/** The code in the middle of a white picture, as a payment app saves it. */
export function qrPicture(width: number, height: number): string {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  const modules = encodeQR(UPI_LINK, 'raw');
  const size = Math.floor((width * 0.9) / modules.length);
  const [left, top] = [width, height].map((side) => Math.round((side - size * modules.length) / 2));
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.fillStyle = 'black';
  modules.forEach((row, y) =>
    row.forEach((dark, x) => dark && context.fillRect(left + x * size, top + y * size, size, size)),
  );
  return canvas.toDataURL('image/png');
}
