/** React Native hands a keyboard's keys only to a text box, so on a phone a scanner works in Add item alone. */
export function watchScannerKeys(_takes: (typed: string) => boolean): () => void {
  return () => {};
}
