// Draws the app's icons into assets/ and public/. Run it after changing the drawing.
import { writeFileSync } from 'node:fs';
import { createCanvas, Path2D } from '@napi-rs/canvas';

const GREEN = '#0B5D3B';
// A bill with a torn foot and a rupee sign, on a grid of 32.
const PAPER = 'M7 4h18v24l-3-2-3 2-3-2-3 2-3-2-3 2z';
const RUPEE = 'M12 9.5h8M12 13h8M13 9.5h1.5a3.5 3.5 0 0 1 0 7H12.5l5.5 5';

/**
 * @param {string} file
 * @param {{ share: number, ground: boolean, side?: number }} look `share` is how much of the side the grid takes.
 */
function draw(file, { share, ground, side = 1024 }) {
  const canvas = createCanvas(side, side);
  const pen = canvas.getContext('2d');
  pen.fillStyle = pen.strokeStyle = GREEN;
  if (ground) pen.fillRect(0, 0, side, side);
  const [scale, margin] = [(side * share) / 32, (side * (1 - share)) / 2];
  pen.setTransform(scale, 0, 0, scale, margin, margin);
  pen.fillStyle = 'white';
  pen.fill(new Path2D(PAPER));
  pen.lineWidth = 1.7;
  pen.lineCap = pen.lineJoin = 'round';
  pen.stroke(new Path2D(RUPEE));
  writeFileSync(file, canvas.toBuffer('image/png'));
}

draw('assets/icon.png', { share: 0.85, ground: true });
// Android may cut away all but a circle in the middle.
draw('assets/adaptive-icon.png', { share: 0.6, ground: false });
for (const side of [192, 512]) draw(`public/icon-${side}.png`, { share: 0.75, ground: true, side });
