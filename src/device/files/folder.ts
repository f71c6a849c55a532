// The backup folder, through Android's Storage Access Framework. Files are copied in and out whole: expo-file-system
// does that off the UI thread and with every provider, whereas an open handle loses its descriptor to garbage
// collection.
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { newId } from '@/device/system/ids';
import { whileOutsideApp } from '@/device/system/outside-app';
import type { Folder, PickedFolder } from '@/domain/backup/folder';
import { AppError } from '@/domain/base/errors';
import { FOLDER_COPIES } from './cached-copies';
import { fillFile, readable } from './files';
import { hasCode } from './shared-files';

/** Only Android can keep a backup folder. On iOS, access to a picked folder ends when the app closes. */
export const canKeepFolder: boolean = Platform.OS === 'android';

/** Null when the owner picks nothing. */
export const pickFolder: (earlier: PickedFolder | null) => Promise<PickedFolder | null> = async () => {
  try {
    const directory = await whileOutsideApp(() => Directory.pickDirectoryAsync());
    return { place: directory.uri, name: nameOf(directory) };
  } catch (error) {
    if (hasCode(error, 'ERR_PICKER_CANCELLED')) return null;
    throw error;
  }
};

/** Whether the folder can be opened. Android has no prompt for this: lost access comes back only through the picker. */
export async function requestFolderAccess(place: string): Promise<boolean> {
  return (await openFolder(place)) !== null;
}

/** Whether the folder is closed only until the owner allows it again. On Android that looks like a deleted folder. */
export const awaitsPermission: (place: string) => Promise<boolean> = async () => false;

/** Null when the folder is deleted, on a card that was taken out, or no longer allowed. */
export async function openFolder(place: string): Promise<Folder | null> {
  const directory = new Directory(place);
  if (!directory.exists) return null;
  return {
    has: async (id) => new File(id).exists,
    listZips: async () =>
      directory
        .list()
        .filter((entry) => entry instanceof File)
        .filter((file) => (nameOf(file) ? /\.zip$/i.test(nameOf(file)) : file.type === 'application/zip'))
        .map((file) => ({ id: file.uri, name: nameOf(file) })),
    add: (name, produce) =>
      withCopy(name, async (copy) => {
        await fillFile(copy, produce);
        // Moved and not copied, because only a move tells which file it made, and a provider's listing cannot be
        // trusted to.
        await copy.move(directory);
        // Normalised, so that it equals the id that `listZips` gives for this file.
        return new File(copy.uri).uri;
      }),
    reading: (id, work) =>
      withCopy('read.zip', async (copy) => {
        await new File(id).copy(copy).catch((cause: unknown) => {
          throw new AppError('fileNotRead', { cause });
        });
        return work(readable(copy));
      }),
    remove: async (id) => new File(id).delete(),
  };
}

/**
 * The name, or blank. Only the URIs of the phone's own storage and cards contain it, as `volume:path`. Others
 * have ids.
 */
function nameOf({ uri, name }: File | Directory): string {
  return uri.startsWith('content://com.android.externalstorage.') ? name.replace(/^[^:]*:/, '') : '';
}

/** Runs `work` with a temporary file in the cache. Each has its own folder, since a copy that hung may end at any time. */
async function withCopy<T>(name: string, work: (copy: File) => Promise<T>): Promise<T> {
  const copies = new Directory(Paths.cache, FOLDER_COPIES, newId());
  copies.create({ intermediates: true });
  try {
    return await work(new File(copies, name));
  } finally {
    if (copies.exists) copies.delete();
  }
}
