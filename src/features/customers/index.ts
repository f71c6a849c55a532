export { AccountNote } from './account-note';
export { CustomerChips, useSuggestions, useWhoIs } from './customer-suggestions';
export { pickCustomer } from './pick-customer';
