// The native half of expo-file-system. The library's own JavaScript, with its URI handling, runs on top.
import { randomUUID } from 'node:crypto';
import { dirname } from 'node:path/posix';
import { codedError, phone, type FakeFile } from './phone';
import { isContentUri, pickDirectoryAsync } from './picked-folders';

/**
 * On Android the library asks a folder's provider on the JavaScript thread, or on the thread that most of Expo's
 * asynchronous calls share. Even its `copy` and `move` look at both ends there first. So a folder that hung would stop
 * the app, and any such call fails the test, even if the app catches the error.
 */
export function pathOf(uri: string) {
  if (!isContentUri(uri)) return decodeURIComponent(uri.replace(/^file:\/\/|\/$/g, ''));
  console.error(`expo-file-system would wait for ${uri} on a thread that the app needs`);
  throw new Error('The app is frozen');
}

function needSpace() {
  if (phone.diskFull) throw codedError('ERR_UNEXPECTED', 'ENOSPC (No space left on device)');
}

/** Stores a file under a random name, as the native modules do with their results. */
export function writeToCache(extension: string, file: FakeFile) {
  needSpace();
  const path = `/cache/${randomUUID()}.${extension}`;
  phone.files.set(path, file);
  return `file://${path}`;
}

class FileSystemPath {
  constructor(public uri: string) {}
  validatePath() {}
}

class FileHandle {
  offset = 0;

  constructor(
    private file: FakeFile,
    private mode: string,
  ) {
    phone.openFiles++;
  }

  readBytes(length: number) {
    if (!this.mode.includes('r')) throw new Error('File opened write-only');
    const bytes = Uint8Array.from(this.file.bytes.subarray(this.offset, this.offset + length));
    this.offset += bytes.length;
    return bytes;
  }

  writeBytes(bytes: Uint8Array) {
    if (this.mode === 'r') throw new Error('File opened read-only');
    needSpace();
    this.file.bytes = Buffer.concat([this.file.bytes.subarray(0, this.offset), bytes]);
    this.offset += bytes.length;
  }

  close() {
    phone.openFiles--;
  }
}

class FileSystemFile extends FileSystemPath {
  get exists() {
    return phone.files.has(pathOf(this.uri));
  }

  get size() {
    return phone.files.get(pathOf(this.uri))?.bytes?.length ?? 0;
  }

  create({ overwrite = false } = {}) {
    needSpace();
    const path = pathOf(this.uri);
    if (!phone.folders.has(dirname(path))) throw new Error(`${path} has no parent`);
    if (phone.files.has(path) && !overwrite) throw new Error(`${path} already exists`);
    phone.files.set(path, { bytes: Buffer.alloc(0) });
  }

  write(content: string, { encoding = 'utf8' }: { encoding?: 'utf8' | 'base64' } = {}) {
    this.create({ overwrite: true });
    phone.files.set(pathOf(this.uri), { bytes: Buffer.from(content, encoding) });
  }

  open(mode = 'rw') {
    const file = phone.files.get(pathOf(this.uri));
    if (!file) throw new Error(`${this.uri} does not exist`);
    return new FileHandle(file, mode);
  }

  delete() {
    if (!phone.files.delete(pathOf(this.uri))) throw new Error(`${this.uri} does not exist`);
  }

  async move(destination: FileSystemPath, { overwrite = false } = {}) {
    const [from, to] = [pathOf(this.uri), pathOf(destination.uri)];
    const file = phone.files.get(from);
    if (!file) throw new Error(`${from} does not exist`);
    if (!phone.folders.has(dirname(to))) throw new Error('Destination does not exist');
    if (phone.files.has(to) && !overwrite) throw new Error('Destination already exists');
    if (to.split('/').some((name) => Buffer.byteLength(name) > 255)) throw new Error('File name too long');
    phone.files.delete(from);
    phone.files.set(to, file);
    this.uri = destination.uri;
  }
}

class FileSystemDirectory extends FileSystemPath {
  get exists() {
    return phone.folders.has(pathOf(this.uri));
  }

  create({ intermediates = false, idempotent = false } = {}) {
    needSpace();
    let path = pathOf(this.uri);
    if (this.exists && !idempotent) throw new Error(`${path} already exists`);
    if (!intermediates && !phone.folders.has(dirname(path))) throw new Error(`${path} has no parent`);
    for (; path !== '/'; path = dirname(path)) phone.folders.add(path);
  }

  listAsRecords() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return [...phone.folders, ...phone.files.keys()]
      .filter((path) => dirname(path) === pathOf(this.uri))
      .map((path) => ({
        isDirectory: phone.folders.has(path),
        uri: encodeURI(`file://${path}`),
      }));
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const entries of [phone.folders, phone.files]) {
      for (const path of entries.keys()) {
        if (`${path}/`.startsWith(`${pathOf(this.uri)}/`)) entries.delete(path);
      }
    }
  }
}

export const nativeFileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  pickDirectoryAsync,
  cacheDirectory: 'file:///cache/',
  documentDirectory: 'file:///documents/',
};

export const expoDocumentPicker = {
  async getDocumentAsync() {
    if (!phone.document) return { canceled: true, assets: null };
    needSpace();
    const { name, bytes } = phone.document;
    const path = `/cache/DocumentPicker/${randomUUID()}`;
    phone.folders.add(dirname(path));
    phone.files.set(path, { bytes: Buffer.from(bytes) });
    return { canceled: false, assets: [{ name, uri: `file://${path}` }] };
  },
};
