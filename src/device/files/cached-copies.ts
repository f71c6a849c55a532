// Backups pass through the app's cache on their way in or out. They are not encrypted, so the copies are cleaned up.
import { Directory, Paths } from 'expo-file-system';
import { pruneOldShares } from './shared-files';

/** The cache folder into which expo-document-picker copies picked files. */
export const PICKED_COPIES = 'DocumentPicker';
export const FOLDER_COPIES = 'folder';

/** Deletes the named folder of the cache, and returns it for reuse. */
export function clearCacheFolder(name: string): Directory {
  const copies = new Directory(Paths.cache, name);
  if (copies.exists) copies.delete();
  return copies;
}

/** Runs at start-up and never fails. Shared files are kept for a day, since another app may still be uploading them. */
export async function clearCachedCopies(): Promise<void> {
  const steps = [
    () => clearCacheFolder(PICKED_COPIES),
    () => clearCacheFolder(FOLDER_COPIES),
    pruneOldShares,
  ];
  await Promise.allSettled(steps.map(async (step) => step()));
}
