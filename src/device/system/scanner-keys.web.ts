/** A key that comes later than this starts a new code. */
const LONGEST_PAUSE_MS = 1000;

/**
 * Offers what was typed outside any text box and ended with Enter, as a barcode scanner does. If it is taken, the Enter
 * does not also press the button that has the focus. Gives the function that stops watching.
 */
export function watchScannerKeys(takes: (typed: string) => boolean): () => void {
  let [typed, lastAt] = ['', 0];
  function onKeyDown(event: KeyboardEvent) {
    const inTextBox = (event.target as Element).matches('input, textarea');
    if (inTextBox || event.timeStamp - lastAt > LONGEST_PAUSE_MS) typed = '';
    if (inTextBox) return;
    lastAt = event.timeStamp;
    if (event.key.length === 1) typed += event.key;
    if (event.key !== 'Enter') return;
    if (takes(typed)) {
      event.preventDefault();
      event.stopPropagation();
    }
    typed = '';
  }
  window.addEventListener('keydown', onKeyDown, true);
  return () => window.removeEventListener('keydown', onKeyDown, true);
}
