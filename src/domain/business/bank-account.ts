/** Where a customer can transfer money. All blank when the business has given none. */
export interface BankAccount {
  accountNumber: string;
  ifsc: string;
  bankName: string;
  /** Blank when it is the business's name. */
  accountHolder: string;
}

export const NO_BANK_ACCOUNT: BankAccount = { accountNumber: '', ifsc: '', bankName: '', accountHolder: '' };

export function bankAccountOf({ accountNumber, ifsc, bankName, accountHolder }: BankAccount): BankAccount {
  return { accountNumber, ifsc, bankName, accountHolder };
}
