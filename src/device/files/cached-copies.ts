// A backup passes through the app's cache on its way in or out, and is not encrypted.
import { Directory, Paths } from 'expo-file-system';
import { pruneOldShares } from './shared-files';

/** expo-document-picker's own name for it. */
export const PICKED_COPIES = 'DocumentPicker';
export const FOLDER_COPIES = 'folder';

/** Deletes that folder of the cache, and gives its path. */
export function emptied(name: string): Directory {
  const copies = new Directory(Paths.cache, name);
  if (copies.exists) copies.delete();
  return copies;
}

/** For start-up, and it never fails. A shared file keeps its day: another app may still be uploading it. */
export async function clearCachedCopies(): Promise<void> {
  const steps = [() => emptied(PICKED_COPIES), () => emptied(FOLDER_COPIES), pruneOldShares];
  await Promise.allSettled(steps.map(async (step) => step()));
}
