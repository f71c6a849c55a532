import decodeQR from 'qr/decode.js';
import type { FoundQr, Point } from './found-qr';

/** The decoder refuses a longer side, which a scrolling screenshot has. */
const MAX_SIDE = 4096;

/**
 * The QR in a picture, or null. expo-camera's reader is not used, because it loads code from another
 * site.
 */
export async function findQr({ uri }: { uri: string }): Promise<FoundQr | null> {
  try {
    const image = Object.assign(new Image(), { src: uri });
    await image.decode();
    const scale = Math.min(1, MAX_SIDE / Math.max(image.width, image.height));
    const [width, height] = [Math.round(image.width * scale), Math.round(image.height * scale)];
    const context = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
    if (!context) return null;
    // A transparent background prints as white on the bill, but the decoder would read it as black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.drawImage(image, 0, 0, width, height);
    let corners: Point[] = [];
    const text = decodeQR(context.getImageData(0, 0, width, height), {
      effort: Infinity,
      timeLimit: 2000,
      pointsOnDetect: ({ bounds }) => (corners = bounds.map(({ x, y }) => ({ x: x / scale, y: y / scale }))),
    });
    return { text, corners };
  } catch {
    return null;
  }
}
