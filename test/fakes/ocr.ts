// The native halves of both recognisers. Each exists only on the platform that links it.
import { Platform } from 'react-native';
import { pathOf } from './file-system';
import { decoded } from './images';
import { codedError, phone, type PrintedLine } from './phone';

function needPhoto(uri: string) {
  if (!uri.startsWith('file://') || !phone.files.has(pathOf(uri)))
    throw codedError('IMAGE_LOAD_FAILED', `Failed to load image from: ${uri}`);
  decoded(phone.files.get(pathOf(uri))?.image);
  if (phone.recogniserBroken) throw codedError('RECOGNITION_FAILED', 'Text recognition failed');
}

/** Lays the label out from the top, with square letters, and turns it by `phone.labelTilt`. */
function layOut<Shape>(
  shape: (text: string, corners: { x: number; y: number }[], line: PrintedLine) => Shape,
) {
  const angle = (phone.labelTilt * Math.PI) / 180;
  const turned = ([x, y]: number[]) => ({
    x: Math.round(1000 + x * Math.cos(angle) - y * Math.sin(angle)),
    y: Math.round(1000 + x * Math.sin(angle) + y * Math.cos(angle)),
  });
  return phone.label.map((line, index) => {
    const { text, size, left = 0, top = index * 150 } = line;
    const place = (part: string, at: number) => {
      const [x0, x1, y1] = [left + at * size, left + (at + part.length) * size, top + size];
      return shape(
        part,
        [
          [x0, top],
          [x1, top],
          [x1, y1],
          [x0, y1],
        ].map(turned),
        line,
      );
    };
    return {
      ...place(text, 0),
      elements: [...text.matchAll(/\S+/g)].map((word) => place(word[0], word.index)),
    };
  });
}

function boxAround(corners: { x: number; y: number }[]) {
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

const withoutHindi = (text: string) => text.replace(/\p{Script=Devanagari}/gu, 'e');

export const mlKit = {
  async recognize(uri: string, script: string) {
    if (Platform.OS !== 'android') throw new Error('The package does not seem to be linked');
    needPhoto(uri);
    const lines = layOut((text, cornerPoints, { lacks = [] }) => {
      const { x: left, y: top, width, height } = boxAround(cornerPoints);
      const found = {
        text: script === 'Devanagari' ? text : withoutHindi(text),
        frame: { left, top, width, height },
        cornerPoints,
      };
      for (const part of lacks) delete found[part];
      return found;
    });
    return { blocks: lines.map((line) => ({ lines: [line] })) };
  },
};

export function vision() {
  if (Platform.OS !== 'ios') throw new Error("Cannot find native module 'ExpoMlkitOcr'");
  return {
    async recognizeText(uri: string) {
      needPhoto(uri);
      const lines = layOut((text, corners) => ({
        text: withoutHindi(text),
        boundingBox: boxAround(corners),
      }));
      return { blocks: [{ lines }] };
    },
  };
}
