export { LookRow } from './look-row';
export { shareAsImage } from './share-as-image';
