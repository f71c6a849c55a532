// The migration works out format 1's stored figures afresh, which would hide a backup whose figures disagree.
// So they are checked first, in the tables and names of that format.
import type { Driver } from '@/data/db/driver';
import { AppError } from '@/domain/base/errors';

const paidBy = (method: string) => `total(amount) filter (where means = '${method}')`;

const BILL_AT_FAULT = `select number from bills
  where (paidCash, paidUpi, waived) <>
      (select ${paidBy('cash')}, ${paidBy('upi')}, ${paidBy('waiver')} from payments where billId = bills.id)
    or credited <> (select total(grandTotal) from bills as note
      where note.parentId = bills.id and +note.kind = 'creditNote' and note.status = 'final')
    or kind = 'bill' and owed <> (status = 'final') * (grandTotal - credited) - paidCash - paidUpi - waived - settled
    or settled < 0 or settled > 0 and not payLater`;

const FAULTS = {
  payments: `select 1 from payments where date(date, '+0 days') is not date
      or iif(means = 'waiver', reason in ('payment', 'refund'), reason = 'waiver')
    union all select 1 from payments where reason = 'move' group by receiptId, date, means having sum(amount) <> 0`,
  customers: `select 1 from customers
    where ((select total(amount) from payments where customerId = customers.id) - opening - account, balance + account) <>
      (select total(settled), total(owed) filter (where payLater and owed > 0) from bills where customerId = customers.id)`,
  companies: `select 1 from companies where (select total(total) from receivables where companyId = companies.id) <>
    (select total(max(balance, 0)) from customers where companyId = companies.id)`,
  revisions: `select 1 from revisions where not json_valid(bill)`,
  settings: `select 1 from settings where interruptedForm is not null and not json_valid(interruptedForm)`,
};

/** Refuses a bill whose figures do not add up. Gives the name of any other table that is at fault. */
export async function findFormat1Fault(driver: Driver): Promise<string | null> {
  const [bill] = await driver.query(`${BILL_AT_FAULT} limit 1`, []);
  if (bill) throw new AppError('backupTotals', { params: { number: String(bill[0]) } });
  for (const [table, fault] of Object.entries(FAULTS)) {
    if ((await driver.query(`${fault} limit 1`, [])).length > 0) return table;
  }
  return null;
}
