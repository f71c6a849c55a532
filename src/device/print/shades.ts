import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Shades } from '@/domain/sales/printer';
import { bytesOfBase64, pngShades } from './png-shades';

/** A view is captured at the screen's own density, so it must be laid out at this many units to a dot. */
export const unitsPerDot = (): number => 1 / PixelRatio.get();

/**
 * A view's pixels, even out of sight. It needs `collapsable={false}` and a white ground. The green of a pixel is near
 * enough to its brightness.
 */
export async function captureShades(view: View): Promise<Shades> {
  const target = { current: view };
  if (Platform.OS === 'ios') {
    const png = await captureRef(target, { format: 'png', result: 'base64', useRenderInContext: true });
    return pngShades(bytesOfBase64(png));
  }
  // Android alone has this form, which needs no decoding: "width:height|" and then red, green, blue and alpha.
  const [size = '', base64 = ''] = (await captureRef(target, { format: 'raw', result: 'base64' })).split('|');
  const [width = 0, height = 0] = size.split(':').map(Number);
  const pixels = atob(base64);
  const levels = new Uint8Array(width * height);
  for (let at = 0; at < levels.length; at++) levels[at] = pixels.charCodeAt(at * 4 + 1);
  return { width, height, levels };
}
