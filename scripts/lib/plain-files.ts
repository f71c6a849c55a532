// What long work needs, where there is no phone and no screen.
import { openAsBlob } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import type { ReadableFile, Task } from '@/domain/base/long-work';

export const UNWATCHED: Task = { signal: new AbortController().signal, progress: async () => undefined };

/** npm runs a script in the project's folder, and says in INIT_CWD where it was called from. */
export async function fileAt(given: string): Promise<ReadableFile> {
  const file = path.resolve(process.env.INIT_CWD ?? '', given);
  if (!(await stat(file)).isFile()) throw new Error(`${file} is not a file.`);
  const blob = await openAsBlob(file);
  return {
    name: path.basename(file),
    size: blob.size,
    read: async (start, length) => new Uint8Array(await blob.slice(start, start + length).arrayBuffer()),
  };
}
