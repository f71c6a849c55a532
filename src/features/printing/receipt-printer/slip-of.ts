import { getArtwork, getPayee } from '@/data/business/businesses';
import type { Db } from '@/data/db/database';
import type { Slip } from '@/documents/escpos/slip';
import { billSlip, closingSlip, kitchenSlip, receiptSlip, testSlip } from '@/documents/escpos/slips';
import { billView } from '@/documents/views/bill-view';
import type { Roll } from '@/domain/sales/printer';
import type { Printable } from '../printable';

export async function slipOf(db: Db, what: Printable, roll: Roll): Promise<Slip> {
  if ('receipt' in what) return receiptSlip(what.receipt, what.artwork);
  if ('closing' in what) return closingSlip(what.closing, Date.now());
  if ('kitchen' in what) return kitchenSlip(what.kitchen, Date.now());
  if ('testFor' in what) return testSlip(what.testFor, roll);
  const { bill } = what;
  return billSlip(billView(bill, await getPayee(db, bill.businessId), await getArtwork(db, bill.seller)));
}
