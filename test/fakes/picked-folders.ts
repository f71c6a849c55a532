// Android's Storage Access Framework. A picked folder's files are in `phone.files`, under /card or /cloud.
import { basename, dirname } from 'node:path/posix';
import type { BackupFolderModule } from '@/device/files/folder';
import { codedError, phone } from './phone';

const CARD = 'content://com.android.externalstorage.documents';
const CLOUD = 'content://com.example.cloud';

export const isContentUri = (uri: string) => uri.startsWith('content://');

function documentId(path: string) {
  if (path.startsWith('/cloud/')) return `doc%3D${Buffer.from(path).toString('hex')}`;
  return encodeURIComponent(path.replace('/card/', '1A2B-3C4D:'));
}

function contentUri(folder: string, file?: string) {
  const tree = `${folder.startsWith('/cloud/') ? CLOUD : CARD}/tree/${documentId(folder)}`;
  return file ? `${tree}/document/${documentId(file)}` : `${tree}/`;
}

/** Without the owner's leave, a provider answers as if nothing were there. */
function contentPath(uri: string) {
  const paths = [...uri.matchAll(/\/(?:tree|document)\/([^/]+)/g)].map(([, id]) =>
    uri.startsWith(CLOUD)
      ? Buffer.from(id!.replace('doc%3D', ''), 'hex').toString()
      : decodeURIComponent(id!).replace('1A2B-3C4D:', '/card/'),
  );
  return phone.allowedFolders.has(paths[0]!) ? paths.at(-1)! : '/forbidden';
}

export async function pickDirectoryAsync() {
  if (!phone.pickedFolder)
    throw codedError('ERR_PICKER_CANCELLED', 'The file picker was cancelled by the user');
  const path = `/${phone.folderProvider}/${phone.pickedFolder}`;
  phone.folders.add(path);
  phone.allowedFolders.add(path);
  return { uri: contentUri(path) };
}

/** What a copy leaves in a picked folder. */
function arriving(bytes: Buffer): Buffer {
  if (phone.folderFault === 'cut') return bytes.subarray(0, bytes.length / 2);
  const copy = Buffer.from(bytes);
  if (phone.folderFault === 'garbled') copy[80]! ^= 0xff;
  return copy;
}

const pathOf = (uri: string) =>
  isContentUri(uri) ? contentPath(uri) : decodeURIComponent(new URL(uri).pathname);

/** A request that the provider leaves unanswered holds up no other. */
async function answer(request: keyof BackupFolderModule) {
  if (!phone.unansweredRequests.includes(request)) return;
  phone.hungRequests++;
  await new Promise(() => {});
}

/** After modules/backup-folder. */
export const nativeBackupFolder: BackupFolderModule = {
  async hasFolder(tree) {
    await answer('hasFolder');
    return phone.folders.has(contentPath(tree));
  },
  async hasFile(file) {
    await answer('hasFile');
    return phone.files.has(contentPath(file));
  },
  async list(tree) {
    await answer('list');
    const folder = contentPath(tree);
    if (!phone.folders.has(folder)) throw new Error(`Could not list ${tree}`);
    if (phone.failingListings > 0 && phone.failingListings--) return [];
    return [...phone.files.keys()]
      .filter((path) => dirname(path) === folder)
      .map((path) => ({ uri: contentUri(folder, path), name: basename(path) }));
  },
  async create(tree, name) {
    await answer('create');
    const folder = contentPath(tree);
    if (!phone.folders.has(folder) || phone.diskFull) throw new Error(`Could not create ${name}`);
    phone.files.set(`${folder}/${name}`, { bytes: Buffer.alloc(0) });
    return contentUri(folder, `${folder}/${name}`);
  },
  async copy(from, into) {
    await answer('copy');
    const [bytes, target, leavesApp] = [
      phone.files.get(pathOf(from))?.bytes,
      pathOf(into),
      isContentUri(into),
    ];
    if (!bytes) throw new Error(`Could not read ${from}`);
    if (leavesApp ? !phone.files.has(target) : !phone.folders.has(dirname(target)))
      throw new Error(`Could not write ${into}`);
    if (!phone.diskFull) phone.files.set(target, { bytes: leavesApp ? arriving(bytes) : bytes });
    if (phone.diskFull || (leavesApp && phone.folderFault === 'cut'))
      throw new Error('ENOSPC (No space left on device)');
  },
  async remove(file) {
    await answer('remove');
    if (!phone.files.delete(contentPath(file))) throw new Error(`Could not delete ${file}`);
  },
};
