// These run in the page.

export function promiseToKeepStorage() {
  // A blank page has no storage.
  if (navigator.storage) navigator.storage.persisted = navigator.storage.persist = async () => true;
}

/** A test's browser never offers to install. This offer is accepted, after which the storage is kept. */
export function offerToInstall() {
  async function prompt() {
    navigator.storage.persist = async () => true;
    return { outcome: 'accepted' };
  }
  dispatchEvent(Object.assign(new Event('beforeinstallprompt', { cancelable: true }), { prompt }));
}

export function poseAsIphone() {
  Object.assign(navigator, { standalone: false });
  delete window.showDirectoryPicker;
}
