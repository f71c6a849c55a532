export { showNote } from './note-sheet';
export { StockCards } from './stock-cards';
export { StockLabel } from './stock-label';
export { leftWords, stockQuantityWords, unitWords } from './stock-words';
export { UnsavedCount } from './unsaved-count';
