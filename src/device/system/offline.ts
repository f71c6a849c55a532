/** A phone has the whole app already, and its store updates it. */
export const keepAppOffline: () => Promise<void> = async () => {};
