/** No test can answer the browser's picker, so a private folder stands in, with a leave that can lapse. */
export function standInForPicker() {
  window.showDirectoryPicker = async () =>
    (await navigator.storage.getDirectory()).getDirectoryHandle('Backups', { create: true });
  FileSystemHandle.prototype.queryPermission = async () => (sessionStorage.lapsed ? 'prompt' : 'granted');
  FileSystemHandle.prototype.requestPermission = async () => (sessionStorage.clear(), 'granted');
}
