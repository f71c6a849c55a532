/** A phone gives an app no chance to ask before it is closed. */
export const useWarnBeforeUnload: (active: boolean) => void = () => {};
