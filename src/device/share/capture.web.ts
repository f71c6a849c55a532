import { domToBlob } from 'modern-screenshot';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { safeFileName } from '@/device/files/file-name';
import { AppError } from '@/domain/base/errors';
import type { SharedName } from './share-types';
import { shareFile } from './share.web';

/** The image's width in pixels, whatever the screen's, so that it stays sharp when zoomed. */
const WIDTH = 1080;

export async function shareAsImage(
  view: RefObject<View | null>,
  { fileName, title }: SharedName,
): Promise<void> {
  const file = new File([await draw(view.current)], `${safeFileName(fileName)}.png`, { type: 'image/png' });
  await shareFile(file, title);
}

async function draw(element: unknown): Promise<Blob> {
  try {
    if (!(element instanceof HTMLElement)) throw new Error('The view is not on the page');
    return await domToBlob(element, { scale: WIDTH / element.offsetWidth, font: false });
  } catch (cause) {
    throw new AppError('imageFailed', { cause });
  }
}
