import { domToPng } from 'modern-screenshot';
import type { View } from 'react-native';
import { safeFileName } from '@/device/files/file-name';
import { AppError } from '@/domain/base/errors';
import type { CapturedImage } from './share-types';
import { shareFiles } from './share.web';

/** Each element's styles are copied one by one, and copying all of them takes longer than a tap allows for sharing. */
const STYLES_IN_USE =
  /^(display|position|top|right|bottom|left|z-index|(min-|max-)?(width|height)|box-sizing|(margin|padding)-(top|right|bottom|left)|flex-.*|(row|column)-gap|align-(items|self)|justify-content|border-(top|right|bottom|left)-.*|background-(color|image|size|position|repeat)|color|opacity|font-(family|size|weight|variant-numeric)|line-height|text-align|white-space-collapse|overflow-(x|y|wrap)|transform(-origin)?)$/;

export async function captureImage(view: View, fileName: string): Promise<CapturedImage> {
  try {
    if (!(view instanceof HTMLElement)) throw new Error('The view is not on the page');
    const includeStyleProperties = Array.from(getComputedStyle(view)).filter((name) =>
      STYLES_IN_USE.test(name),
    );
    const dataUri = await domToPng(view, { scale: devicePixelRatio, font: false, includeStyleProperties });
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
