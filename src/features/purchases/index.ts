export { CostRises } from './cost-rises';
export { CountedLater } from './counted-later';
export { fillFromList } from './fill-from-list';
export { acceptsSupplierNumber, SameNumberWarning } from './same-number';
