// How a customer's days of credit and SEZ status pass to a bill, and back from one.
import { NO_ORDER, orderOf, type Draft, type Order } from '@/domain/sales/bill';
import { changeKey } from '@/domain/sales/detail-changes';
import type { Customer, CustomerTerms } from './customer';

/** The draft's order once its buyer is this customer, or with null someone new. One customer's order is not another's. */
export function orderFor(draft: Order & Pick<Draft, 'customerId'>, customer: Customer | null): Order {
  if (draft.customerId === (customer?.id ?? null)) return orderOf(draft);
  const kept = draft.customerId === null ? orderOf(draft) : NO_ORDER;
  return { ...kept, creditDays: kept.creditDays ?? customer?.creditDays ?? null };
}

/**
 * The customer's terms once the draft is saved. What the draft only repeats from an `earlier` version, or from the
 * bill that it copies, says nothing new. Nor does a bill without a due date.
 */
export function termsAfter(
  customer: Customer,
  draft: CustomerTerms & Pick<Draft, 'customerGstin' | 'remember'>,
  earlier: CustomerTerms | null,
): CustomerTerms {
  const isNew = (field: keyof CustomerTerms) =>
    draft[field] !== earlier?.[field] &&
    draft.remember?.[changeKey({ subject: customer, field, to: String(draft[field]) })] !== false;
  const isTheirGstin = customer.gstin !== '' && draft.customerGstin === customer.gstin;
  return {
    creditDays: (isNew('creditDays') ? draft.creditDays : null) ?? customer.creditDays,
    sez: isTheirGstin && isNew('sez') ? draft.sez : customer.sez,
  };
}
