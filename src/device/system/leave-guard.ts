/** A phone gives an app no chance to ask before it is closed. */
export const useWarnBeforeUnload: (active: boolean) => void = () => {};

// A phone's Back already goes through the router.
export const listenForBrowserBack: () => void = () => {};
export const useBrowserBack: (active: boolean, onBack: () => void) => void = () => {};
