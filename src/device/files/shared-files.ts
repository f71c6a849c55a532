import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { whileOutsideApp } from '@/device/system/outside-app';
import { AppError } from '@/domain/base/errors';
import { safeFileName } from './file-name';

// The receiving app may read the file long after the share sheet has closed.
export const KEEP_SHARED_MS = 24 * 60 * 60 * 1000;

const sharedFolders = () => new Directory(Paths.cache, 'shared');

export function pruneOldShares(): void {
  const shared = sharedFolders();
  if (!shared.exists) return;
  for (const folder of shared.list()) {
    if (Math.abs(Date.now() - Number(folder.name)) > KEEP_SHARED_MS) folder.delete();
  }
}

/** A folder for each share, so that a newer file never replaces one that is being sent. */
function newShareFolder(): Directory {
  const folder = new Directory(sharedFolders(), String(Date.now()));
  folder.create({ intermediates: true, idempotent: true });
  return folder;
}

/** Where to write a file that is about to be shared. It makes room first. */
export function newSharedFile(name: string, extension: string): File {
  pruneOldShares();
  return new File(newShareFolder(), `${safeFileName(name)}.${extension}`);
}

export async function openShareSheet(uri: string, mimeType: string, dialogTitle: string): Promise<void> {
  try {
    await whileOutsideApp(() => shareAsync(uri, { mimeType, dialogTitle }));
  } catch (cause) {
    if (!hasCode(cause, 'ERR_SHARING_IN_PROGRESS')) throw new AppError('shareFailed', { cause });
  }
}

/** Whether the error is a native module's, with this code. */
export function hasCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
