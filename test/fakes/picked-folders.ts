// Android's Storage Access Framework. A picked folder's files are in `phone.files`, under /card or /cloud.
import { codedError, phone } from './phone';

const CARD = 'content://com.android.externalstorage.documents';
const CLOUD = 'content://com.example.cloud';

export const isContentUri = (uri: string) => uri.startsWith('content://');

function documentId(path: string) {
  if (path.startsWith('/cloud/')) return `doc%3D${Buffer.from(path).toString('hex')}`;
  return encodeURIComponent(path.replace('/card/', '1A2B-3C4D:'));
}

export function contentUri(folder: string, file?: string) {
  const tree = `${folder.startsWith('/cloud/') ? CLOUD : CARD}/tree/${documentId(folder)}`;
  return file ? `${tree}/document/${documentId(file)}` : `${tree}/`;
}

/** Without the owner's leave, a provider answers as if nothing were there. */
export function contentPath(uri: string) {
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
export function arriving(bytes: Buffer): Buffer {
  if (phone.folderFault === 'cut') return bytes.subarray(0, bytes.length / 2);
  const copy = Buffer.from(bytes);
  if (phone.folderFault === 'garbled') copy[80]! ^= 0xff;
  return copy;
}
