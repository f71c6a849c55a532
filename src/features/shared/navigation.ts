import { router } from 'expo-router';

type How = 'navigate' | 'push' | 'replace' | 'dismissTo';

/** The preview of a bill or a draft. */
export function openBill(id: string, how: How = 'navigate'): void {
  router[how]({ pathname: '/bill', params: { id } });
}

/** The editor on a draft or a saved bill; without an id, on the bill being typed. */
export function openEditor(id?: string, how: How = 'navigate'): void {
  router[how]({ pathname: '/editor', params: id ? { id } : {} });
}

export function openCustomer(id: string, how: How = 'navigate'): void {
  router[how]({ pathname: '/customer', params: { id } });
}

export function openReturn(billId: string): void {
  router.navigate({ pathname: '/return', params: { id: billId } });
}

/** Every bill that repeats monthly, or one customer's. */
export function openMonthlyBills(customerId: string | null = null): void {
  router.push({ pathname: '/monthly', params: customerId ? { customer: customerId } : {} });
}

/** Send to all, for the customers' accounts or for the monthly bills that have been made. */
export function openSending(what: 'accounts' | 'bills', how: How = 'navigate'): void {
  router[how]({ pathname: '/sending', params: { what } });
}

const NEW_PURCHASE = { pathname: '/editor', params: { kind: 'purchase' } } as const;

export function openNewPurchase(): void {
  router.navigate(NEW_PURCHASE);
}

/** In place of the purchase that is shown. */
export function openNextPurchase(): void {
  router.replace(NEW_PURCHASE);
}

/** A product's movements, counts and costs. */
export function openStock(productId: string): void {
  router.push({ pathname: '/stock', params: { id: productId } });
}
