import { launchImageLibraryAsync } from 'expo-image-picker';

import { AppError } from '@/domain/errors';

import { onErrand } from './errand';

/** A copy of a gallery picture at its full size, or null when cancelled. Give it to `discardPhoto` afterwards. */
export async function pickPhoto(): Promise<string | null> {
  try {
    const { assets } = await onErrand(() => launchImageLibraryAsync({ mediaTypes: 'images', quality: 0.9 }));
    return assets?.[0]?.uri ?? null;
  } catch (cause) {
    throw new AppError('imageUnreadable', { cause });
  }
}
