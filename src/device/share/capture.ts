import { Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { newSharedFile, openShareSheet } from '@/device/files/shared-files';
import { AppError } from '@/domain/base/errors';
import type { CapturedImage } from './share-types';

/** All of a view as a PNG at the screen's density, even out of sight. It needs `collapsable={false}`. */
export async function captureImage(view: View, fileName: string): Promise<CapturedImage> {
  try {
    // iOS's usual way of drawing leaves a tall view blank.
    const useRenderInContext = Platform.OS === 'ios';
    const base64 = await captureRef(
      { current: view },
      { format: 'png', result: 'base64', useRenderInContext },
    );
    return { fileName, base64 };
  } catch (cause) {
    throw new AppError('imageFailed', { cause });
  }
}

/** The share sheet takes one file, and does not tell when it was cancelled. So `wantsNext` is asked in between. */
export async function shareImages(
  images: CapturedImage[],
  title: string,
  wantsNext: (number: number) => Promise<boolean>,
): Promise<void> {
  for (const [index, image] of images.entries()) {
    if (index > 0 && !(await wantsNext(index + 1))) return;
    await openShareSheet(writeImage(image), 'image/png', title);
  }
}

function writeImage({ fileName, base64 }: CapturedImage): string {
  try {
    const file = newSharedFile(fileName, 'png');
    file.write(base64, { encoding: 'base64' });
    return file.uri;
  } catch (cause) {
    throw new AppError('imageFailed', { cause });
  }
}
