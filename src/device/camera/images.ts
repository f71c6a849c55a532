import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import { whileOutsideApp } from '@/device/system/outside-app';
import { AppError } from '@/domain/base/errors';
import { cropAround } from './found-qr';
import { findQr } from './qr';

const MAX_BYTES = 5 * 1024 * 1024;
/** A logo or a signature is printed small, and every PDF carries it. */
const MAX_SIDE = { qr: 800, artwork: 400 };
/** A code is looked for at this size, at which one in a phone's whole screenshot is still sharp. */
const SEARCH_SIDE = 1600;

type Purpose = keyof typeof MAX_SIDE;

/** A gallery image as a PNG data URI, or null when cancelled. A QR is cropped to its code. */
export async function pickImage(purpose: Purpose = 'qr'): Promise<string | null> {
  // Without `allowsEditing`: when its crop fails, Android crashes.
  const options = { mediaTypes: 'images' } as const;
  return imageFromPick(
    await whileOutsideApp(() => launchImageLibraryAsync(options)).catch(throwUnreadable),
    purpose,
  );
}

/** The image that was picked while Android had closed the app to free memory. Given only once. */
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
  const crop = purpose === 'qr' ? await placeOfCode(uri) : null;
  const { base64 } = (await shrink(uri, MAX_SIDE[purpose], { crop, base64: true })).saved;
  if (!base64) throw new Error('The image was saved without its data');
  return `data:image/png;base64,${base64}`;
}

/** The scanner is given a copy, because iOS would report corners that ignore the photo's rotation. */
async function placeOfCode(uri: string) {
  const { saved, whole } = await shrink(uri, SEARCH_SIDE);
  const scale = whole.width / saved.width;
  const corners = (await findQr(saved))?.corners ?? [];
  return cropAround(
    corners.map(({ x, y }) => ({ x: x * scale, y: y * scale })),
    whole,
  );
}

async function shrink(
  uri: string,
  maxSide: number,
  { crop, base64 = false }: { crop?: ReturnType<typeof cropAround>; base64?: boolean } = {},
) {
  const context = ImageManipulator.manipulate(uri);
  if (crop) context.crop(crop);
  // Measured after decoding, because the picker's own size can be 0 or ignore the photo's rotation.
  let image = await context.renderAsync();
  try {
    const { width, height } = image;
    const scale = maxSide / Math.max(width, height);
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
