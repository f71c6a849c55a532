export { RATE_OPTIONS, priceModeOptions } from './item-options';
export { gstWords, productDetail } from './item-words';
