import { createCanvas, Path2D } from '@napi-rs/canvas';
import encodeQR from 'qr';

export const UPI_LINK = 'upi://pay?pa=teacorner@examplebank&pn=Tea%20Corner';

/** The code in the middle of a white picture, as a payment app saves it. */
export function qrPicture(width: number, height: number, text = UPI_LINK): string {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  const modules = encodeQR(text, 'raw');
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

/** A cup on a coloured disc. */
export function logoPicture(colour = '#b5451b'): string {
  const canvas = createCanvas(300, 300);
  const context = canvas.getContext('2d');
  context.fillStyle = colour;
  context.fill(new Path2D('M0 150a150 150 0 1 0 300 0 150 150 0 1 0-300 0'));
  Object.assign(context, { strokeStyle: 'white', lineWidth: 14, lineCap: 'round', lineJoin: 'round' });
  context.stroke(new Path2D('M80 130h120v40a60 55 0 0 1-120 0zM200 140c50 0 45 55-8 55M120 70v30m40-30v30'));
  return canvas.toDataURL('image/png');
}

/** Three times as wide as it is tall, in the middle of a picture of that height. */
export function signaturePicture(height = 200): string {
  const canvas = createCanvas(600, height);
  const context = canvas.getContext('2d');
  context.translate(0, (height - 200) / 2);
  Object.assign(context, { strokeStyle: '#1b2f8a', lineWidth: 7, lineCap: 'round' });
  context.stroke(
    new Path2D('M30 160C120 0 190 10 130 110S60 190 200 110s20 70 80 10 30 50 90-10 0 80 70 10 60 0 130-30'),
  );
  return canvas.toDataURL('image/png');
}

/** A screenshot of three screens' length, with the code on a card near its top. */
export function screenshotPicture(): string {
  const canvas = createCanvas(1080, 7200);
  const context = canvas.getContext('2d');
  context.fillStyle = '#3b1a78';
  context.fillRect(0, 0, 1080, 7200);
  context.fillStyle = 'white';
  context.fillRect(140, 380, 800, 1100);
  context.fillStyle = 'black';
  encodeQR(UPI_LINK, 'raw').forEach((row, y) =>
    row.forEach((dark, x) => dark && context.fillRect(400 + x * 8, 500 + y * 8, 8, 8)),
  );
  context.font = '48px sans-serif';
  context.fillText('teacorner@examplebank', 270, 1300);
  return canvas.toDataURL('image/png');
}
