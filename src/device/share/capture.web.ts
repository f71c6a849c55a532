import { domToPng } from 'modern-screenshot';
import type { View } from 'react-native';
import { safeFileName } from '@/device/files/file-name';
import { AppError } from '@/domain/base/errors';
import type { CapturedImage } from './share-types';
import { shareFiles } from './share.web';

export async function captureImage(view: View, fileName: string): Promise<CapturedImage> {
  try {
    if (!(view instanceof HTMLElement)) throw new Error('The view is not on the page');
    const dataUri = await domToPng(view, { scale: devicePixelRatio, font: false });
    return { fileName, base64: dataUri.slice(dataUri.indexOf(',') + 1) };
  } catch (cause) {
    throw new AppError('imageFailed', { cause });
  }
}

/** A browser's share sheet takes them all at once. */
export function shareImages(images: CapturedImage[], title: string): Promise<void> {
  return shareFiles(images.map(fileOf), title);
}

function fileOf({ fileName, base64 }: CapturedImage): File {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  return new File([bytes], `${safeFileName(fileName)}.png`, { type: 'image/png' });
}
