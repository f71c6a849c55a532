import { getBusiness } from '@/data/business/businesses';
import type { Db } from '@/data/db/database';
import type { Customer } from '@/domain/parties/customer';
import { orderFor } from '@/domain/parties/terms';
import type { Draft } from '@/domain/sales/bill';
import { blankDraft } from '@/domain/sales/draft';

/** An empty bill for a customer, or an empty purchase from a supplier. */
export async function draftFor(db: Db, customer: Customer, id: string): Promise<Draft> {
  const blank = blankDraft(
    id,
    await getBusiness(db, customer.businessId),
    customer.role === 'supplier' ? 'purchase' : 'bill',
  );
  return {
    ...blank,
    ...orderFor(blank, customer),
    customerId: customer.id,
    customerName: customer.name,
    customerPhone: customer.phone,
    customerGstin: customer.gstin,
    customerAddress: customer.address,
    sez: customer.sez,
  };
}
