import { newId } from '@/device/system/ids';
import type { Folder, PickedFolder } from '@/domain/backup/folder';
import { AppError } from '@/domain/base/errors';
import { blobOf, readable } from './files.web';

const ACCESS = { mode: 'readwrite' } as const;

/** A directory handle, with the permission methods that TypeScript's DOM types lack. */
interface Handle extends FileSystemDirectoryHandle {
  queryPermission(access: typeof ACCESS): Promise<PermissionState>;
  requestPermission(access: typeof ACCESS): Promise<PermissionState>;
}

declare const showDirectoryPicker: (options: typeof ACCESS) => Promise<Handle>;

export const canKeepFolder: boolean = 'showDirectoryPicker' in globalThis;

/** Null when the owner picks nothing. Call it straight from a tap: a browser opens its picker only then. */
export async function pickFolder(earlier: PickedFolder | null): Promise<PickedFolder | null> {
  const handle = await showDirectoryPicker(ACCESS).catch((error: unknown) => {
    if (error instanceof DOMException && error.name === 'AbortError') return null;
    throw error;
  });
  if (!handle) return null;
  const known = earlier && (await handleAt(earlier.place));
  const place = known && (await handle.isSameEntry(known).catch(() => false)) ? earlier.place : newId();
  await withHandles((handles) => handles.put(handle, place));
  return { place, name: handle.name };
}

/** Asks for access again, which a browser may need on each visit. Call it straight from a tap. */
export async function requestFolderAccess(place: string): Promise<boolean> {
  await Promise.allSettled([handleAt(place).then((handle) => handle?.requestPermission(ACCESS))]);
  return (await openFolder(place)) !== null;
}

/** Whether the folder is closed only until the owner allows it again, as it may be on each visit. */
export async function awaitsPermission(place: string): Promise<boolean> {
  const directory = await handleAt(place);
  return directory !== undefined && (await directory.queryPermission(ACCESS)) !== 'granted';
}

/** Null when the folder is deleted or no longer allowed. */
export async function openFolder(place: string): Promise<Folder | null> {
  const directory = await handleAt(place);
  if (!directory || (await directory.queryPermission(ACCESS)) !== 'granted') return null;
  try {
    // Only using a handle shows whether its folder is still there.
    await directory.values().next();
  } catch {
    return null;
  }
  return {
    has: (id) =>
      directory.getFileHandle(id).then(
        () => true,
        () => false,
      ),
    async listZips() {
      const zips = [];
      for await (const { kind, name } of directory.values()) {
        if (kind === 'file' && /\.zip$/i.test(name)) zips.push({ id: name, name });
      }
      return zips;
    },
    async add(name, produce) {
      const contents = await blobOf(produce);
      const file = await directory.getFileHandle(name, { create: true });
      await contents.stream().pipeTo(await file.createWritable());
      return name;
    },
    async reading(id, work) {
      const file = await directory
        .getFileHandle(id)
        .then((handle) => handle.getFile())
        .catch((cause: unknown) => {
          throw new AppError('fileNotRead', { cause });
        });
      return work(readable(file));
    },
    remove: (id) => directory.removeEntry(id),
  };
}

const handleAt = (place: string) => withHandles<Handle | undefined>((handles) => handles.get(place));

/** A handle cannot be turned into text, and only IndexedDB can store one. */
function withHandles<T>(ask: (handles: IDBObjectStore) => IDBRequest<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open('paperless-billing-folders');
    opening.onupgradeneeded = () => opening.result.createObjectStore('handles');
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
      const transaction = opening.result.transaction('handles', 'readwrite');
      const request = ask(transaction.objectStore('handles'));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
      opening.result.close();
    };
  });
}
