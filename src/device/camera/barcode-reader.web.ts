// ZXing, from a file that the build puts beside the app. Its default would load that from a CDN.
import { RECOGNITION_FILES } from '@/device/ocr/recognition-files.web';

const LOOK_EVERY_MS = 120;
const LONGEST_SIDE = 1280;
const overrides = { locateFile: (name: string) => `${RECOGNITION_FILES}/${name}` };

/** Reports each barcode in view, again and again, until `signal` aborts. */
export async function watchForBarcodes(
  video: HTMLVideoElement,
  onBarcode: (code: string) => void,
  signal: AbortSignal,
): Promise<void> {
  const { prepareZXingModule, readBarcodes } = await import('zxing-wasm/reader');
  prepareZXingModule({ overrides });
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', { willReadFrequently: true });

  while (context && !signal.aborted) {
    const scale = Math.min(1, LONGEST_SIDE / Math.max(video.videoWidth, video.videoHeight));
    const [width, height] = [Math.round(video.videoWidth * scale), Math.round(video.videoHeight * scale)];
    if (width > 0) {
      Object.assign(canvas, { width, height });
      context.drawImage(video, 0, 0, width, height);
      const found = await readBarcodes(context.getImageData(0, 0, width, height), {
        formats: ['EAN13', 'EAN8', 'UPCA', 'UPCE', 'Code128', 'Code39', 'ITF14'],
      });
      if (!signal.aborted) found.forEach(({ text }) => onBarcode(text));
    }
    await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS));
  }
}
