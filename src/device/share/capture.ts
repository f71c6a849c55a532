import type { RefObject } from 'react';
import { Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { newSharedFile, openShareSheet } from '@/device/files/shared-files';
import { AppError } from '@/domain/base/errors';
import type { SharedName } from './share-types';

/** Shares all of a view as a PNG, even what is scrolled out of sight. It needs `collapsable={false}`. */
export async function shareAsImage(
  view: RefObject<View | null>,
  { fileName, title }: SharedName,
): Promise<void> {
  await openShareSheet(await writeImage(view, fileName), 'image/png', title);
}

async function writeImage(view: RefObject<View | null>, fileName: string): Promise<string> {
  try {
    const file = newSharedFile(fileName, 'png');
    // iOS's usual way of drawing leaves a tall view blank.
    const useRenderInContext = Platform.OS === 'ios';
    const base64 = await captureRef(view, { format: 'png', result: 'base64', useRenderInContext });
    file.write(base64, { encoding: 'base64' });
    return file.uri;
  } catch (cause) {
    throw new AppError('imageFailed', { cause });
  }
}
