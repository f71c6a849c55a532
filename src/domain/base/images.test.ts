import { createCanvas } from '@napi-rs/canvas';
import { isCompletePng } from './images';

test('a PNG is whole however its base64 is padded, and not once it is cut short', () => {
  const pictures = Array.from({ length: 40 }, (_, index) =>
    createCanvas(index + 1, index + 1).toDataURL('image/png'),
  );
  expect(new Set(pictures.map((uri) => /=*$/.exec(uri)[0]))).toEqual(new Set(['', '=', '==']));
  expect(pictures.filter(isCompletePng)).toEqual(pictures);
  expect(pictures.map((uri) => uri.slice(0, -4)).filter(isCompletePng)).toEqual([]);
  expect(isCompletePng(createCanvas(1, 1).toDataURL('image/jpeg'))).toBe(false);
});
