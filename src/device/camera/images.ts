import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import { Platform } from 'react-native';
import { whileOutsideApp } from '@/device/system/outside-app';
import { AppError } from '@/domain/base/errors';

const MAX_BYTES = 5 * 1024 * 1024;
/** A logo or a signature is printed small, and every PDF carries it. */
const MAX_SIDE = { qr: 800, artwork: 400 };

type Purpose = keyof typeof MAX_SIDE;

/** A gallery image as a PNG data URI, or null when cancelled. The browser has no crop step. */
export async function pickImage(purpose: Purpose = 'qr'): Promise<string | null> {
  // iOS crops only to a square, which would cut the ends off a signature.
  const allowsEditing = purpose === 'qr' || Platform.OS !== 'ios';
  // The crop is saved at this quality, and at 1 a photo within the limit can grow past it.
  const options = { mediaTypes: 'images', allowsEditing, quality: 0.9 } as const;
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
  return shrinkToPng(uri, MAX_SIDE[purpose]).catch(throwUnreadable);
}

async function imageFromPick(result: ImagePickerResult, purpose: Purpose) {
  const asset = result.assets?.[0];
  if (!asset) return null;
  if ((asset.fileSize ?? 0) > MAX_BYTES) throw new AppError('imageTooLarge');
  return imageFromPhoto(asset.uri, purpose);
}

async function shrinkToPng(uri: string, maxSide: number) {
  const context = ImageManipulator.manipulate(uri);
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
    const { base64 } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
    if (!base64) throw new Error('The image was saved without its data');
    return `data:image/png;base64,${base64}`;
  } finally {
    // Released at once, because a decoded photo takes tens of megabytes.
    image.release();
    context.release();
  }
}

function throwUnreadable(cause: unknown): never {
  throw new AppError('imageUnreadable', { cause });
}
