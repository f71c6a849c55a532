export { StockCards } from './stock-cards';
export { StockLabel } from './stock-label';
export { leftWords, stockQuantityWords } from './stock-words';
