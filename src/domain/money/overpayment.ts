import { AppError } from '@/domain/base/errors';
import type { Role } from '@/domain/parties/role';
import type { Method } from './payments';

/**
 * What becomes of money that a bill no longer needs. It is refunded by a method, or stays with the customer's
 * account, where it meets their other dues first. `neverPaid` lowers the payment itself, which was noted wrongly.
 */
export type GiveBack = Method | 'advance' | 'neverPaid';

export interface Overpayment {
  paise: number;
  /** With a supplier, it is the business that has paid too much. */
  role: Role;
  /** How the bill was paid. */
  methods: Method[];
  /** Null for a cash customer, who has no account to keep it on. */
  customer: { name: string; otherDues: number } | null;
  /** What the bill comes to now. */
  payable: number;
  mayBeNeverPaid: boolean;
}

/** Rolls back a command that needs the owner's `GiveBack`, and says what to ask. */
export class Overpaid extends AppError {
  constructor(readonly overpayment: Overpayment) {
    super('refundUndecided');
  }
}
