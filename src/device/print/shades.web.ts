import { domToCanvas } from 'modern-screenshot';
import type { View } from 'react-native';
import type { Shades } from '@/domain/sales/printer';

export const unitsPerDot = (): number => 1;

export async function captureShades(view: View): Promise<Shades> {
  if (!(view instanceof HTMLElement)) throw new Error('The view is not on the page');
  const canvas = await domToCanvas(view, { scale: 1, font: false, backgroundColor: 'white' });
  const { width, height } = canvas;
  const pixels = canvas.getContext('2d')?.getImageData(0, 0, width, height).data;
  if (!pixels) throw new Error('The canvas cannot be read');
  return { width, height, levels: new Uint8Array(width * height).map((_, at) => pixels[at * 4 + 1] ?? 255) };
}
