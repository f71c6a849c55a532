import { AppError } from '@/domain/base/errors';
import { LONGEST_SIDE } from './photo-size';

async function shrunk(uri: string): Promise<HTMLCanvasElement> {
  const photo = new Image();
  await new Promise((onload, onerror) => Object.assign(photo, { onload, onerror, src: uri })).catch(
    (cause) => {
      throw new AppError('imageUnreadable', { cause });
    },
  );
  const scale = Math.min(1, LONGEST_SIDE / Math.max(photo.width, photo.height));
  const [width, height] = [Math.ceil(photo.width * scale), Math.ceil(photo.height * scale)];
  const context = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
  if (!context) throw new AppError('imageUnreadable');
  // A transparent picture is meant to lie on white.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(photo, 0, 0, width, height);
  return context.canvas;
}

export const shrunkBitmap = async (uri: string): Promise<ImageBitmap> => createImageBitmap(await shrunk(uri));

export async function photoToShow(uri: string): Promise<{ uri: string; width: number; height: number }> {
  const canvas = await shrunk(uri);
  return { uri: canvas.toDataURL('image/jpeg', 0.9), width: canvas.width, height: canvas.height };
}
