// Android: ML Kit, with its models inside the app.
import TextRecognition, {
  TextRecognitionScript,
  type TextElement,
} from '@react-native-ml-kit/text-recognition';
import { withShrunk } from '@/device/camera/shrink';
import { cornersOf, covers, type FoundLine, type FoundText } from '@/domain/scanning/label-text';
import type { OnProgress } from './reader-types';

/** Any Devanagari letter but र, which is what a misread rupee sign looks like. */
const HINDI_LETTER = /[अ-यल-ह]/u;

/** A Hindi syllable other than those that spell "rupees" or come from misreading the rupee sign. */
const HINDI_WORD = /(?!रु|रू|रे|है)[अ-ह][ँ-्]/u;

type Read = (uri: string, onProgress?: OnProgress) => Promise<FoundLine[]>;

/** The lines of text in a photo, in reading order. */
export const readText: Read = (uri) => withShrunk(uri, inBothScripts);

/** The lines of a price list. They come from one model, so that no price is read twice or loses its place. */
export const readListText: Read = (uri) => withShrunk(uri, inOneScript);

async function inBothScripts(uri: string): Promise<FoundLine[]> {
  // ML Kit reads one script per call. The calls run in turn, since each holds the whole photo in memory.
  const latin = await linesIn(uri, TextRecognitionScript.LATIN);
  const devanagari = await linesIn(uri, TextRecognitionScript.DEVANAGARI);
  const hindi = devanagari.filter(({ text }) => HINDI_LETTER.test(text));
  // The Latin model makes nonsense of a Hindi line, so the Devanagari model's reading of that line replaces it.
  const hindiAt = ({ corners }: FoundLine) =>
    hindi.find((line) => line.corners && corners && covers(line.corners, corners));
  return [...new Set([...latin.map((line) => hindiAt(line) ?? line), ...hindi])];
}

async function inOneScript(uri: string): Promise<FoundLine[]> {
  // The Devanagari model reads Latin letters too.
  const lines = await linesIn(uri, TextRecognitionScript.DEVANAGARI);
  const inHindi = lines.some(({ text }) => HINDI_WORD.test(text));
  return inHindi ? lines : linesIn(uri, TextRecognitionScript.LATIN);
}

async function linesIn(uri: string, script: TextRecognitionScript): Promise<FoundLine[]> {
  const { blocks } = await TextRecognition.recognize(uri, script);
  return blocks
    .flatMap(({ lines }) => lines)
    .map((line) => ({ ...placed(line), words: line.elements.map(placed) }));
}

function placed({ text, cornerPoints, frame }: TextElement): FoundText {
  const upright = frame && cornersOf({ ...frame, x: frame.left, y: frame.top });
  return { text, corners: cornerPoints ?? upright ?? null };
}
