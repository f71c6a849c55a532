import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import { bytesOfBase64 } from '@/device/print/png-shades';
import { whileOutsideApp } from '@/device/system/outside-app';
import { AppError } from '@/domain/base/errors';
import { cropAround } from './found-qr';
import { cornersOfMarks } from './marks';
import { findQr } from './qr';

const MAX_BYTES = 5 * 1024 * 1024;
/** A logo or a signature is printed small, and every PDF carries it. */
const MAX_SIDE = { qr: 800, artwork: 400 };
/** A code is looked for with the shorter side at this size, so that a screenshot of any length stays sharp. */
const SEARCH_SIDE = 1200;
/** A scanner needs four blank squares round a code, and a payment code is at least 29 squares wide. */
const MARGIN = { qr: 0.14, artwork: 0.03 };

type Purpose = keyof typeof MAX_SIDE;

/** A gallery image as a PNG data URI, or null when cancelled. It is cropped to its code, or to what is drawn on it. */
export async function pickImage(purpose: Purpose = 'qr'): Promise<string | null> {
  // Without `allowsEditing`: when its crop fails, Android crashes.
  const options = { mediaTypes: 'images' } as const;
  return imageFromPick(
    await whileOutsideApp(() => launchImageLibraryAsync(options)).catch(throwUnreadable),
    purpose,
  );
}

/**
 * The image that was picked while Android had closed the app to free memory. Given only once, and seldom: the picker
 * remembers what it asked for only if the app was closed in good order, and not if it was killed.
 */
export async function pendingPickedImage(purpose: Purpose = 'qr'): Promise<string | null> {
  const result = await getPendingResultAsync().catch(throwUnreadable);
  if (result && 'code' in result) throwUnreadable(result);
  return result && imageFromPick(result, purpose);
}

/** A camera shot as a PNG data URI. */
export function imageFromPhoto(uri: string, purpose: Purpose = 'qr'): Promise<string> {
  return toPng(uri, purpose).catch(throwUnreadable);
}

async function imageFromPick(result: ImagePickerResult, purpose: Purpose) {
  const asset = result.assets?.[0];
  if (!asset) return null;
  if ((asset.fileSize ?? 0) > MAX_BYTES) throw new AppError('imageTooLarge');
  return imageFromPhoto(asset.uri, purpose);
}

async function toPng(uri: string, purpose: Purpose) {
  const { corners, saved, whole } = await (purpose === 'qr' ? findCode(uri) : findMarks(uri));
  const scale = whole.width / saved.width;
  const inWhole = corners.map(({ x, y }) => ({ x: x * scale, y: y * scale }));
  const crop = cropAround(inWhole, whole, MARGIN[purpose]);
  const { base64 } = (await shrink(uri, MAX_SIDE[purpose], { crop, base64: true })).saved;
  if (!base64) throw new Error('The image was saved without its data');
  return `data:image/png;base64,${base64}`;
}

/** The scanner is given a copy, because iOS would report corners that ignore the photo's rotation. */
async function findCode(uri: string) {
  const copy = await shrink(uri, SEARCH_SIDE, { sideOf: Math.min });
  return { ...copy, corners: (await findQr(copy.saved))?.corners ?? [] };
}

async function findMarks(uri: string) {
  const copy = await shrink(uri, MAX_SIDE.artwork, { base64: true });
  try {
    return { ...copy, corners: cornersOfMarks(bytesOfBase64(copy.saved.base64 ?? '')) };
  } catch {
    // iOS may keep a small logo's palette, which is not read. The logo is then taken whole.
    return { ...copy, corners: [] };
  }
}

interface Shrinking {
  crop?: ReturnType<typeof cropAround>;
  base64?: boolean;
  /** Picks the side that is limited. */
  sideOf?(width: number, height: number): number;
}

async function shrink(uri: string, maxSide: number, { crop, base64 = false, sideOf = Math.max }: Shrinking) {
  const context = ImageManipulator.manipulate(uri);
  if (crop) context.crop(crop);
  // Measured after decoding, because the picker's own size can be 0 or ignore the photo's rotation.
  let image = await context.renderAsync();
  try {
    const { width, height } = image;
    const scale = maxSide / sideOf(width, height);
    if (scale < 1) {
      const scaled = (side: number) => Math.max(1, Math.round(side * scale));
      const original = image;
      image = await context.resize({ width: scaled(width), height: scaled(height) }).renderAsync();
      original.release();
    }
    return { saved: await image.saveAsync({ format: SaveFormat.PNG, base64 }), whole: { width, height } };
  } finally {
    // Released at once, because a decoded photo takes tens of megabytes.
    image.release();
    context.release();
  }
}

function throwUnreadable(cause: unknown): never {
  throw new AppError('imageUnreadable', { cause });
}
