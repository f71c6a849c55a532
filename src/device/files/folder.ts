// The backup folder, through Android's Storage Access Framework. Every request to it goes through the app's own module,
// because one that hung in expo-file-system would freeze the app or its share sheet. Files are copied in and out whole.
import { requireNativeModule } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { newId } from '@/device/system/ids';
import { whileOutsideApp } from '@/device/system/outside-app';
import type { Folder, PickedFolder } from '@/domain/backup/folder';
import { AppError } from '@/domain/base/errors';
import { FOLDER_COPIES } from './cached-copies';
import { fillFile, readable } from './files';
import { hasCode } from './shared-files';

/** The app's own module, in modules/backup-folder. Folders and files are given by their URIs. */
export interface BackupFolderModule {
  hasFolder(tree: string): Promise<boolean>;
  hasFile(file: string): Promise<boolean>;
  /** The files, without the folders. */
  list(tree: string): Promise<{ uri: string; name: string }[]>;
  /** Makes an empty file. */
  create(tree: string, name: string, mimeType: string): Promise<string>;
  copy(from: string, into: string): Promise<void>;
  remove(file: string): Promise<void>;
}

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
  const provider = requireNativeModule<BackupFolderModule>('BackupFolder');
  if (!(await provider.hasFolder(place))) return null;
  return {
    has: (id) => provider.hasFile(id),
    listZips: async () =>
      (await provider.list(place))
        .filter(({ name }) => /\.zip$/i.test(name))
        .map(({ uri, name }) => ({ id: idOf(uri), name })),
    add: (name, produce) =>
      withCopy(name, async (copy) => {
        await fillFile(copy, produce);
        const uri = await provider.create(place, name, 'application/zip');
        try {
          await provider.copy(copy.uri, uri);
        } catch (error) {
          await Promise.allSettled([provider.remove(uri)]);
          throw error;
        }
        return idOf(uri);
      }),
    reading: (id, work) =>
      withCopy('read.zip', async (copy) => {
        await provider.copy(id, copy.uri).catch((cause: unknown) => {
          throw new AppError('fileNotRead', { cause });
        });
        return work(readable(copy));
      }),
    remove: (id) => provider.remove(id),
  };
}

/** The URI as expo-file-system spells it, which is how format 1 recorded its backups. This asks no provider. */
const idOf = (uri: string) => new File(uri).uri;

/**
 * The name, or blank. Only the URIs of the phone's own storage and cards contain it, as `volume:path`. Others
 * have ids.
 */
function nameOf({ uri, name }: Directory): string {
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
