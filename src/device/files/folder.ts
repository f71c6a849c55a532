// Android's Storage Access Framework. Its files are copied in and out whole: the library does that off the
// screen's thread and with every provider, whereas a handle on one loses its descriptor to garbage collection.
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { whileOutsideApp } from '@/device/system/outside-app';
import type { Folder, PickedFolder } from '@/domain/backup/folder';
import { AppError } from '@/domain/base/errors';
import { emptied, FOLDER_COPIES } from './cached-copies';
import { fillFile, readable } from './files';
import { hasCode } from './shared-files';

/** On iOS, access to a picked folder ends when the app closes. */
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

/** Whether the folder is in reach after asking for it. Android gives access back only through the picker. */
export async function askForFolder(place: string): Promise<boolean> {
  return (await openFolder(place)) !== null;
}

/** Null when it is out of reach: deleted, on a card that was taken out, or no longer allowed. */
export async function openFolder(place: string): Promise<Folder | null> {
  const directory = new Directory(place);
  if (!directory.exists) return null;
  return {
    listZips: async () =>
      directory
        .list()
        .filter((entry) => entry instanceof File)
        .filter((file) => (nameOf(file) ? /\.zip$/i.test(nameOf(file)) : file.type === 'application/zip'))
        .map((file) => ({ id: file.uri, name: nameOf(file) })),
    add: (name, produce) =>
      withCopy(name, async (copy) => {
        await fillFile(copy, produce);
        // A move says which file it made. A copy does not, and a provider's listing cannot be trusted to tell.
        await copy.move(directory);
        // Spelled as a listing spells it.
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

/** Only the phone's own storage and its cards spell out names, as `volume:path`. Other providers use ids. */
function nameOf({ uri, name }: File | Directory): string {
  return uri.startsWith('content://com.android.externalstorage.') ? name.replace(/^[^:]*:/, '') : '';
}

/** Lends a path in the cache, to one caller at a time. */
async function withCopy<T>(name: string, work: (copy: File) => Promise<T>): Promise<T> {
  const copies = emptied(FOLDER_COPIES);
  copies.create();
  try {
    return await work(new File(copies, name));
  } finally {
    emptied(FOLDER_COPIES);
  }
}
