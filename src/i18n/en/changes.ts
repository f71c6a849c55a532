export const changes = {
  acts: {
    saved: 'Saved',
    edited: 'Edited',
    cancelled: 'Cancelled',
    payment: 'Payment',
    refund: 'Refund',
    settlement: 'Settled for less',
    entryCorrected: 'Payment corrected',
    draft: 'Draft',
    business: 'Business details',
    bill: 'Change to a bill',
    customer: 'Customers',
    product: 'Products',
    other: 'Other change',
  },
  more: 'and {{more}} more',
};
