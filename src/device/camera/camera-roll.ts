import { launchImageLibraryAsync } from 'expo-image-picker';
import { whileOutsideApp } from '@/device/system/outside-app';
import { AppError } from '@/domain/base/errors';

/** A copy of a gallery picture at its full size, or null when cancelled. Give it to `discardPhoto` afterwards. */
export async function pickPhoto(): Promise<string | null> {
  try {
    const { assets } = await whileOutsideApp(() =>
      // At any lower quality, the picker decodes the whole photo to compress it.
      launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 }),
    );
    return assets?.[0]?.uri ?? null;
  } catch (cause) {
    throw new AppError('imageUnreadable', { cause });
  }
}
