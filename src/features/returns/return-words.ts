import type { Bill } from '@/domain/sales/bill';
import { isWithSupplier } from '@/domain/sales/kinds';

/** Where the texts are that differ between a customer's return and a return to a supplier. */
export const returnWords = (bill: Pick<Bill, 'kind'>) =>
  isWithSupplier(bill) ? 'stock.toSupplier' : 'returns';
