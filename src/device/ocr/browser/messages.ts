import type { FoundLine, PhotoKind } from '@/domain/scanning/label-text';

export interface Request {
  /** The address of the recogniser's files. */
  folder: string;
  photo: ImageBitmap;
  kind: PhotoKind;
}

export type Answer = { share: number } | { lines: FoundLine[] } | { failure: string };
