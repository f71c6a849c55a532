// iOS: Apple Vision. Despite the wrapper's name, app.config.ts builds it without ML Kit.
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { recognizeText, type TextElement, type TextLine } from 'expo-mlkit-ocr';
import { discardPhoto } from '@/device/camera/camera';
import {
  centreOf,
  cornersOf,
  cornersWithin,
  directionOf,
  type FoundLine,
} from '@/domain/scanning/label-text';

export function preloadRecogniser(): void {}

export async function readText(uri: string): Promise<FoundLine[]> {
  const upright = await saveUpright(uri);
  const { blocks } = await recognizeText(upright).finally(() => discardPhoto(upright));
  const lines = blocks.flatMap((block) => block.lines);
  // The wrapper gives only upright boxes, so the tilt is taken from the line that has the most words.
  const [wordiest] = [...lines].sort((a, b) => b.elements.length - a.elements.length);
  const tilt = wordiest ? tiltOf(wordiest) : 0;
  const placed = ({ text, boundingBox }: TextElement) => ({
    text,
    corners: cornersWithin(boundingBox, tilt),
  });
  return lines.map((line) => ({ ...placed(line), words: line.elements.map(placed) }));
}

export const readListText = (uri: string) => readText(uri);

function tiltOf({ elements }: TextLine) {
  const centres = elements.map(({ boundingBox }) => centreOf(cornersOf(boundingBox)));
  const [first, last] = [centres[0], centres.at(-1)];
  return first && last ? directionOf(first, last) : 0;
}

/**
 * Saves a copy without a rotation tag. The wrapper scales its boxes by the stored width and height, which that
 * tag swaps.
 */
async function saveUpright(uri: string) {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 })).uri;
  } finally {
    image.release();
    context.release();
  }
}
