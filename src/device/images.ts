import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';

import { AppError } from '@/domain/errors';

const MAX_BYTES = 5 * 1024 * 1024;
const MAX_SIDE = 800;

/** A gallery image as a PNG data URI, or null when cancelled. The browser has no crop step. */
export async function pickImage(): Promise<string | null> {
  // The crop is saved at this quality, and at 1 a photo within the limit can grow past it.
  const options = { mediaTypes: 'images', allowsEditing: true, quality: 0.9 } as const;
  return imageFromPick(await launchImageLibraryAsync(options).catch(unreadable));
}

/** The image that was picked while Android had closed the app to free memory. Given only once. */
export async function pendingPickedImage(): Promise<string | null> {
  const result = await getPendingResultAsync().catch(unreadable);
  if (result && 'code' in result) unreadable(result);
  return result && imageFromPick(result);
}

/** A camera shot as a PNG data URI. */
export function imageFromPhoto(uri: string): Promise<string> {
  return shrinkToPng(uri).catch(unreadable);
}

async function imageFromPick(result: ImagePickerResult) {
  const asset = result.assets?.[0];
  if (!asset) return null;
  if ((asset.fileSize ?? 0) > MAX_BYTES) throw new AppError('imageTooLarge');
  return imageFromPhoto(asset.uri);
}

async function shrinkToPng(uri: string) {
  const context = ImageManipulator.manipulate(uri);
  // Measured after decoding, because the picker's own size can be 0 or ignore the photo's rotation.
  let image = await context.renderAsync();
  try {
    const { width, height } = image;
    const scale = MAX_SIDE / Math.max(width, height);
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
    // A decoded photo takes tens of megabytes.
    image.release();
    context.release();
  }
}

function unreadable(cause: unknown): never {
  throw new AppError('imageUnreadable', { cause });
}
