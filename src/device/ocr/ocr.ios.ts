// iOS: Apple Vision. Despite the wrapper's name, app.config.ts builds it without ML Kit.
import { recognizeText, type TextElement, type TextLine } from 'expo-mlkit-ocr';
import { withShrunk } from '@/device/camera/shrink';
import {
  centreOf,
  cornersOf,
  cornersWithin,
  directionOf,
  type FoundLine,
} from '@/domain/scanning/label-text';

export async function readText(uri: string): Promise<FoundLine[]> {
  // The copy has no rotation tag, which would swap the width and height that the wrapper scales its boxes by.
  const { blocks } = await withShrunk(uri, recognizeText);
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
