// Tesseract's Hindi, for the lines that PP-OCR is unsure of. PP-OCR has no Devanagari, and makes Latin rubbish of it.
import type { Worker } from 'tesseract.js';
import type { ReadWord } from './decode-line';

export type ReadHindi = (line: OffscreenCanvas) => Promise<ReadWord[]>;

const ONE_LINE = '7';
/** Reads a line even where Tesseract would find none, as in a single Hindi word. */
const RAW_LINE = '13';
const SURE = 0.85;

const surenessOf = (words: ReadWord[]) =>
  words.reduce((sum, { sureness }) => sum + sureness, 0) / Math.max(1, words.length);

export function hindiReader(tesseract: Worker): ReadHindi {
  return async (line) => {
    const image = await line.convertToBlob();
    async function readAs(layout: string) {
      const settings = { rotateAuto: false, tessedit_pageseg_mode: layout };
      const { data } = await tesseract.recognize(image, settings, { text: false, blocks: true });
      return (data.blocks ?? [])
        .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines.flatMap(({ words }) => words)))
        .map(({ text, bbox, confidence }) => ({
          text: text.replace(/\p{Cf}/gu, ''),
          from: bbox.x0 / line.width,
          to: bbox.x1 / line.width,
          sureness: confidence / 100,
        }));
    }
    const first = await readAs(ONE_LINE);
    if (surenessOf(first) >= SURE) return first;
    const second = await readAs(RAW_LINE);
    return surenessOf(second) > surenessOf(first) ? second : first;
  };
}
