// The browser: Tesseract, from files that the build puts beside the app. Its defaults would load them from a CDN.
import type { Bbox, Line, Worker } from 'tesseract.js';
import { AppError } from '@/domain/base/errors';
import { cornersOf, mapCorners, turn, type FoundLine, type Point } from '@/domain/scanning/label-text';
import { inkOf, type Ink } from './ink';
import { phrasesOf, type Phrase } from './phrases';
import { RECOGNITION_FILES as FILES } from './recognition-files.web';
import { tiltOfText } from './tilt';

const SPARSE_TEXT = '11';
const ONE_LINE = '7';
/** Reads a line even where Tesseract would find none, as in a single Hindi word. */
const RAW_LINE = '13';
const LATIN_LETTERS = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ';
/**
 * Tesseract's ways of turning a photo black and white. Otsu's suits blur and light print on dark. Sauvola's
 * suits shadows.
 */
const THRESHOLDS = { otsu: '0', sauvola: '2' };
/** Out of 100. Tesseract also finds "words" in edges and patterns. */
const MIN_CONFIDENCE = 70;
/** Silences Tesseract's diagnostics, which would otherwise be logged as errors. */
const QUIET = 'debug_file /dev/null';
const TILT_SAMPLE_SIDE = 640;
/** In pixels. A price list's longer side is scaled to this, so that 50 megapixels take no longer to read than two. */
const LIST_SIDE = 2000;
/** A phrase is read at each of these heights in pixels, until one reading is sure. */
const PHRASE = { heights: [36, 48, 26], margin: 14, minConfidence: 40, sureConfidence: 92 };

type MapPoint = (point: Point) => Point;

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

export function preloadRecogniser(): void {
  // A failure is only logged here: `readText` tries again, and reports it to the owner.
  reader().catch(console.warn);
}

export async function readText(uri: string): Promise<FoundLine[]> {
  const [worker, photo] = await Promise.all([reader(), load(uri)]);
  const { context, toPhoto } = straighten(photo, 1);

  let best: Line[] = [];
  for (const threshold of Object.values(THRESHOLDS)) {
    const lines = await linesIn(worker, context.canvas, SPARSE_TEXT, threshold);
    if (countConfidentLetters(lines) > countConfidentLetters(best)) best = lines;
  }
  return best.filter((line) => countConfidentLetters([line]) > 0).map((line) => placedLine(line, toPhoto));
}

export async function readListText(uri: string): Promise<FoundLine[]> {
  const [worker, photo] = await Promise.all([reader(), load(uri)]);
  const { context, toPhoto } = straighten(
    photo,
    LIST_SIDE / Math.max(photo.naturalWidth, photo.naturalHeight),
  );
  const ink = inkOf(context.getImageData(0, 0, context.canvas.width, context.canvas.height));

  const found: FoundLine[] = [];
  for (const phrase of phrasesOf(ink)) found.push(...(await readPhrase(worker, phrase, ink, toPhoto)));
  return found;
}

async function readPhrase(worker: Worker, phrase: Phrase, ink: Ink, toPhoto: MapPoint): Promise<FoundLine[]> {
  if (phrase.kind === 'rupeeSign') {
    const sign = { text: '₹', corners: mapCorners(cornersOf(phrase), toPhoto) };
    return [{ ...sign, words: [sign] }];
  }
  let best = { found: [] as FoundLine[], confidence: PHRASE.minConfidence };
  for (const height of PHRASE.heights) {
    const { canvas, toList } = cutOut(phrase, ink, height);
    let [line] = await linesIn(worker, canvas, ONE_LINE, THRESHOLDS.otsu);
    if (phrase.kind === 'hindi' && (!line || /[a-z]/i.test(line.text)))
      [line] = await linesIn(worker, canvas, RAW_LINE, THRESHOLDS.otsu, LATIN_LETTERS);
    if (line && line.confidence > best.confidence)
      best = { found: [placedLine(line, (point) => toPhoto(toList(point)))], confidence: line.confidence };
    if (best.confidence >= PHRASE.sureConfidence) break;
  }
  return best.found;
}

async function load(uri: string): Promise<HTMLImageElement> {
  const photo = Object.assign(new Image(), { src: uri });
  await photo.decode().catch((cause) => {
    throw new AppError('imageUnreadable', { cause });
  });
  return photo;
}

async function linesIn(
  worker: Worker,
  canvas: HTMLCanvasElement,
  layout: string,
  threshold: string,
  excludedCharacters = '',
) {
  const settings = {
    rotateAuto: false,
    tessedit_pageseg_mode: layout,
    thresholding_method: threshold,
    tessedit_char_blacklist: excludedCharacters,
  };
  const { data } = await worker.recognize(canvas, settings, { text: false, blocks: true });
  return (data.blocks ?? []).flatMap((block) => block.paragraphs.flatMap((paragraph) => paragraph.lines));
}

function placedLine(line: Line, toPhoto: MapPoint): FoundLine {
  const placed = ({ text, bbox: { x0, y0, x1, y1 } }: { text: string; bbox: Bbox }) => ({
    // The English model has no rupee sign.
    text: text.trim().replaceAll('¥', '₹'),
    corners: mapCorners(cornersOf({ x: x0, y: y0, width: x1 - x0, height: y1 - y0 }), toPhoto),
  });
  return { ...placed(line), words: line.words.map(placed) };
}

const countConfidentLetters = (lines: Line[]) =>
  lines
    .flatMap((line) => line.words)
    .reduce((sum, word) => sum + (word.confidence >= MIN_CONFIDENCE ? word.text.length : 0), 0);

function newCanvasContext(width: number, height: number) {
  const context = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
  if (!context) throw new AppError('imageUnreadable');
  context.imageSmoothingQuality = 'high';
  return context;
}

/** Tesseract misreads text that is more than a few degrees off level. */
function straighten(photo: HTMLImageElement, zoom: number) {
  const { naturalWidth: width, naturalHeight: height } = photo;
  const scale = Math.min(1, TILT_SAMPLE_SIDE / Math.max(width, height));
  const sample = newCanvasContext(width * scale, height * scale);
  sample.drawImage(photo, 0, 0, sample.canvas.width, sample.canvas.height);
  const tilt = tiltOfText(sample.getImageData(0, 0, sample.canvas.width, sample.canvas.height));

  const [cos, sin] = [Math.cos(tilt), Math.abs(Math.sin(tilt))];
  const context = newCanvasContext((width * cos + height * sin) * zoom, (height * cos + width * sin) * zoom);
  const { canvas } = context;
  const centre = { x: canvas.width / 2, y: canvas.height / 2 };
  // Fills the corners that rotating uncovers with the colour of the photo's first pixel.
  context.drawImage(photo, 0, 0, 1, 1, 0, 0, canvas.width, canvas.height);
  context.translate(centre.x, centre.y);
  context.rotate(-tilt);
  context.scale(zoom, zoom);
  context.drawImage(photo, -width / 2, -height / 2);

  function toPhoto(point: Point): Point {
    const { x, y } = turn(point, tilt, centre);
    return { x: (x - centre.x) / zoom + width / 2, y: (y - centre.y) / zoom + height / 2 };
  }
  return { context, toPhoto };
}

/** The phrase alone, black on white. */
function cutOut(phrase: Phrase, { width, strength }: Ink, height: number) {
  const [left, top] = [phrase.x - 1, phrase.y - 1];
  const patch = new ImageData(phrase.width + 2, phrase.height + 2);
  for (const at of phrase.blots.flatMap((blot) => blot.pixels)) {
    // Each pixel is copied with its neighbours, which hold the soft edge of the stroke.
    for (const near of [at, at - 1, at + 1, at - width, at + width]) {
      const [x, y] = [(near % width) - left, Math.floor(near / width) - top];
      patch.data[(y * patch.width + x) * 4 + 3] = strength[near] ?? 0;
    }
  }
  const source = newCanvasContext(patch.width, patch.height);
  source.putImageData(patch, 0, 0);

  const { margin } = PHRASE;
  const zoom = height / patch.height;
  const context = newCanvasContext(patch.width * zoom + 2 * margin, height + 2 * margin);
  context.fillStyle = 'white';
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
  context.drawImage(source.canvas, margin, margin, patch.width * zoom, height);
  const toList = ({ x, y }: Point) => ({ x: left + (x - margin) / zoom, y: top + (y - margin) / zoom });
  return { canvas: context.canvas, toList };
}
