// The browser: Tesseract, from files that the build puts beside the app. Its defaults would load them from a CDN.
import type { Bbox, Line, Worker } from 'tesseract.js';

import { AppError } from '@/domain/errors';
import { cornersOf, mapCorners, turn, type FoundLine, type Point } from '@/domain/label-text';

import { tiltOfText } from './ocr-tilt';
import { RECOGNITION_FILES as FILES } from './recognition-files.web';

const SPARSE_TEXT = '11';
/** Otsu's suits blur and light print on a dark ground. Sauvola's suits a shadow. */
const THRESHOLDS = { otsu: '0', sauvola: '2' };
/** Out of 100. Tesseract also finds "words" in edges and patterns. */
const LEAST_CONFIDENCE = 70;
/** Tesseract's remarks would otherwise be logged as errors. */
const QUIET = 'debug_file /dev/null';
const TILT_SAMPLE_SIDE = 640;

/** Kept for as long as the page is open, so that later labels need no network. */
let starting: Promise<Worker> | undefined;

function reader(): Promise<Worker> {
  starting ??= new Promise<Worker>((resolve, reject) => {
    // A language that fails to load is reported only to `errorHandler`.
    const options = {
      workerPath: `${FILES}/worker.min.js`,
      corePath: FILES,
      langPath: FILES,
      errorHandler: reject,
    };
    import('tesseract.js')
      .then(({ createWorker, OEM }) => createWorker(['eng', 'hin'], OEM.LSTM_ONLY, options, QUIET))
      .then(resolve, reject);
  }).catch((cause) => {
    starting = undefined;
    throw new AppError('readerNotLoaded', { cause });
  });
  return starting;
}

export function prepareToRead(): void {
  // `readText` tries again, and reports a failure.
  reader().catch(console.warn);
}

export async function readText(uri: string): Promise<FoundLine[]> {
  const photo = Object.assign(new Image(), { src: uri });
  const [worker] = await Promise.all([reader(), photo.decode()]);
  const { canvas, toPhoto } = straighten(photo);

  let best: Line[] = [];
  for (const threshold of Object.values(THRESHOLDS)) {
    const lines = await linesIn(worker, canvas, threshold);
    if (sureLetters(lines) > sureLetters(best)) best = lines;
  }

  const placed = ({ text, bbox: { x0, y0, x1, y1 } }: { text: string; bbox: Bbox }) => ({
    // The English model has no rupee sign.
    text: text.trim().replaceAll('¥', '₹'),
    corners: mapCorners(cornersOf({ x: x0, y: y0, width: x1 - x0, height: y1 - y0 }), toPhoto),
  });
  return best.map((line) => ({ ...placed(line), words: line.words.map(placed) }));
}

async function linesIn(worker: Worker, canvas: HTMLCanvasElement, threshold: string): Promise<Line[]> {
  const settings = { rotateAuto: false, tessedit_pageseg_mode: SPARSE_TEXT, thresholding_method: threshold };
  const { data } = await worker.recognize(canvas, settings, { text: false, blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs.flatMap((paragraph) => paragraph.lines))
    .filter((line) => sureLetters([line]) > 0);
}

const sureLetters = (lines: Line[]) =>
  lines
    .flatMap((line) => line.words)
    .reduce((sum, word) => sum + (word.confidence >= LEAST_CONFIDENCE ? word.text.length : 0), 0);

function newPen(width: number, height: number) {
  const pen = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
  if (!pen) throw new AppError('imageUnreadable');
  pen.imageSmoothingQuality = 'high';
  return pen;
}

/** Tesseract misreads text that is more than a few degrees off level. */
function straighten(photo: HTMLImageElement) {
  const { naturalWidth: width, naturalHeight: height } = photo;
  const scale = Math.min(1, TILT_SAMPLE_SIDE / Math.max(width, height));
  const sample = newPen(width * scale, height * scale);
  sample.drawImage(photo, 0, 0, sample.canvas.width, sample.canvas.height);
  const tilt = tiltOfText(sample.getImageData(0, 0, sample.canvas.width, sample.canvas.height));

  const [cos, sin] = [Math.cos(tilt), Math.abs(Math.sin(tilt))];
  const pen = newPen(width * cos + height * sin, height * cos + width * sin);
  const { canvas } = pen;
  const centre = { x: canvas.width / 2, y: canvas.height / 2 };
  // The corners that turning uncovers take the colour of the photo's own.
  pen.drawImage(photo, 0, 0, 1, 1, 0, 0, canvas.width, canvas.height);
  pen.translate(centre.x, centre.y);
  pen.rotate(-tilt);
  pen.drawImage(photo, -width / 2, -height / 2);

  function toPhoto(point: Point): Point {
    const { x, y } = turn(point, tilt, centre);
    return { x: x - centre.x + width / 2, y: y - centre.y + height / 2 };
  }
  return { canvas, toPhoto };
}
