// Nothing to do on a phone, where the whole app is installed and the store updates it.
export const keepAppOffline: () => Promise<void> = async () => {};
export const takeUpdate: () => Promise<void> = async () => {};
export const reloadIfOnline: () => void = () => {};
