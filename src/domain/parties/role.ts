/** Customers and suppliers share one ledger. A balance above zero is what a customer owes, or a supplier is owed. */
export const ROLES = ['customer', 'supplier'] as const;
export type Role = (typeof ROLES)[number];
