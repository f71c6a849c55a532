export { RATE_OPTIONS, priceModeOptions } from './item-options';
export { gstWords, namesakeTitle, productDetail } from './item-words';
export { useCategories } from './use-categories';
