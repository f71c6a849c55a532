// PP-OCRv4: one model finds the lines of print, and another reads each.
import type * as Onnx from 'onnxruntime-web';
import { alphabetOf, decodeLine, type ReadWord } from './decode-line';
import { textBoxesIn, type TextBox } from './text-boxes';

/** In pixels: the height of a line as the reading model takes it. */
export const LINE_HEIGHT = 48;
/** The detecting model takes sides that are multiples of this. */
const GRID = 32;
/** Its memory grows with what it sees at once, so a large picture is looked at in bands that overlap. */
const BAND = { pixels: 1280 * 1280, overlap: 2 * GRID };

export interface Paddle {
  /** Looks at the photo with its longer side scaled to `side`. The boxes are in the photo's own pixels. */
  find(photo: OffscreenCanvas, side: number): Promise<TextBox[]>;
  read(line: OffscreenCanvas): Promise<ReadWord[]>;
}

export function newContext(width: number, height: number): OffscreenCanvasRenderingContext2D {
  const canvas = new OffscreenCanvas(Math.max(1, Math.round(width)), Math.max(1, Math.round(height)));
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.imageSmoothingQuality = 'high';
  return context;
}

/** Both models take a plane each of blue, green and red, from -1 to 1. */
function planesOf({ data }: ImageData): Float32Array {
  const count = data.length / 4;
  const planes = new Float32Array(3 * count);
  for (let plane = 0; plane < 3; plane++)
    for (let at = 0; at < count; at++) planes[plane * count + at] = data[at * 4 + 2 - plane]! / 127.5 - 1;
  return planes;
}

export async function startPaddle(
  onnx: typeof Onnx,
  files: { finder: ArrayBuffer; reader: ArrayBuffer; alphabet: string },
): Promise<Paddle> {
  const start = (model: ArrayBuffer) => onnx.InferenceSession.create(model, { logSeverityLevel: 3 });
  const [finder, reader] = [await start(files.finder), await start(files.reader)];
  const alphabet = alphabetOf(files.alphabet);

  async function run(model: Onnx.InferenceSession, picture: ImageData) {
    const x = new onnx.Tensor('float32', planesOf(picture), [1, 3, picture.height, picture.width]);
    return (await model.run({ x }))[model.outputNames[0]!]!.data as Float32Array;
  }

  async function scoresOf(context: OffscreenCanvasRenderingContext2D) {
    const { width, height } = context.canvas;
    const scores = new Float32Array(width * height);
    const rows = Math.floor(BAND.pixels / width / GRID) * GRID;
    for (let done = 0; done < height;) {
      const top = Math.max(0, done - 2 * BAND.overlap);
      const bottom = Math.min(height, top + rows);
      const band = await run(finder, context.getImageData(0, top, width, bottom - top));
      const from = top === 0 ? 0 : BAND.overlap;
      scores.set(band.subarray(from * width), (top + from) * width);
      done = bottom;
    }
    return scores;
  }

  return {
    async find(photo, side) {
      const scale = side / Math.max(photo.width, photo.height);
      const padded = (length: number) => Math.ceil(Math.round(length * scale) / GRID) * GRID;
      const context = newContext(padded(photo.width), padded(photo.height));
      context.drawImage(photo, 0, 0, photo.width * scale, photo.height * scale);
      const boxes = textBoxesIn(await scoresOf(context), context.canvas.width);
      return boxes.map(({ centre, length, thickness, angle }) => ({
        centre: { x: centre.x / scale, y: centre.y / scale },
        length: length / scale,
        thickness: thickness / scale,
        angle,
      }));
    },
    read: async (line) =>
      decodeLine(
        await run(reader, line.getContext('2d')!.getImageData(0, 0, line.width, line.height)),
        alphabet,
      ),
  };
}
