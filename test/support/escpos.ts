// A receipt printer's side of ESC/POS: it turns bytes back into dots.
import { createCanvas } from '@napi-rs/canvas';
import decodeQR from 'qr/decode.js';

/** One string for each row of dots, with 1 for black. */
export type Paper = string[];

/** What small printers can hold of one picture. */
const LARGEST_BAND = 8192;

/** The slips that were cut off the roll. A byte that is no command would print as rubbish, so it throws. */
export function printedSlips(received: ArrayLike<number>): Paper[] {
  const bytes = Buffer.from(Array.from(received));
  const slips: Paper[] = [];
  let paper: Paper = [];
  for (let at = 0; at < bytes.length;) {
    const command = bytes.toString('hex', at, at + 4);
    if (bytes[at] === 0) at += 1;
    else if (command.startsWith('1b40')) [paper, at] = [[], at + 2];
    else if (command.startsWith('1b64')) at += 3;
    else if (command === '1d564200') {
      slips.push(paper);
      [paper, at] = [[], at + 4];
    } else if (command === '1d763000' && at + 8 <= bytes.length) {
      const [rowBytes, rows] = [bytes.readUInt16LE(at + 4), bytes.readUInt16LE(at + 6)];
      if (rowBytes * rows > LARGEST_BAND) throw new Error(`A band of ${rows} rows overruns the printer`);
      at += 8;
      for (let row = 0; row < rows; row++, at += rowBytes)
        paper.push(
          [...bytes.subarray(at, at + rowBytes)].map((byte) => byte.toString(2).padStart(8, '0')).join(''),
        );
    } else if (bytes.length - at < 8 && [0x1b, 0x1d].includes(bytes[at])) break;
    else throw new Error(`Rubbish at byte ${at}: ${command}`);
  }
  return slips;
}

export const widthsOf = (paper: Paper) => [...new Set(paper.map((row) => row.length))];

/** What is beyond the head's reach, on each side. */
const MARGIN = 32;

function canvasOf(paper: Paper) {
  const canvas = createCanvas(paper[0].length + 2 * MARGIN, paper.length + 2 * MARGIN);
  const context = canvas.getContext('2d');
  const image = context.createImageData(canvas.width, canvas.height);
  const { data, width } = image;
  data.fill(255);
  paper.forEach((row, y) => {
    for (let x = 0; x < row.length; x++) {
      const at = ((y + MARGIN) * width + x + MARGIN) * 4;
      if (row[x] === '1') data.fill(0, at, at + 3);
    }
  });
  context.putImageData(image, 0, 0);
  return { canvas, image };
}

export const pngOf = (paper: Paper): Buffer => canvasOf(paper).canvas.toBuffer('image/png');

/** Scans the foot of the slip, as much as a camera would take in. */
export function qrOn(paper: Paper): string {
  const { width, height, data } = canvasOf(paper.slice(-800)).image;
  return decodeQR({ width, height, data: new Uint8Array(data) });
}
