import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { AppError } from '@/domain/base/errors';
import { discardPhoto } from './camera';
import { LONGEST_SIDE } from './photo-size';

/** Given a file, the manipulator would decode all of it. expo-image decodes only as finely as it is asked to. */
async function saveShrunk(uri: string, base64: boolean) {
  const held: { release(): void }[] = [];
  const hold = <Native extends (typeof held)[number]>(native: Native) => (held.push(native), native);
  try {
    const small = hold(await Image.loadAsync({ uri }, { maxWidth: LONGEST_SIDE, maxHeight: LONGEST_SIDE }));
    const upright = hold(await hold(ImageManipulator.manipulate(small)).renderAsync());
    return await upright.saveAsync({ format: SaveFormat.JPEG, compress: 0.9, base64 });
  } catch (cause) {
    throw new AppError('imageUnreadable', { cause });
  } finally {
    held.forEach((native) => native.release());
    // `loadAsync` leaves a copy there, and cannot be told not to.
    await Image.clearDiskCache();
  }
}

/** Gives `read` a small JPEG of the photo, without a rotation tag, and then deletes it. */
export async function withShrunk<Result>(
  uri: string,
  read: (small: string) => Promise<Result>,
): Promise<Result> {
  const small = (await saveShrunk(uri, false)).uri;
  return read(small).finally(() => discardPhoto(small));
}

/** The photo as a data URI, which outlasts its file. */
export async function photoToShow(uri: string): Promise<{ uri: string; width: number; height: number }> {
  const { base64, width, height, uri: saved } = await saveShrunk(uri, true);
  discardPhoto(saved);
  return { uri: `data:image/jpeg;base64,${base64}`, width, height };
}
