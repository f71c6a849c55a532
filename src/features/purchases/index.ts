export { CostRises } from './cost-rises';
export { fillFromList } from './fill-from-list';
export { acceptsSupplierNumber, SameNumberWarning } from './same-number';
