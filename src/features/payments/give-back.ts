import { roleOfEntry, type Entry } from '@/domain/money/entry';
import { Overpaid, type GiveBack, type Overpayment } from '@/domain/money/overpayment';
import { anotherWayQuestion, overpaymentQuestion, wentBackQuestion } from '@/i18n/give-back-questions';
import { ask } from '@/ui/overlays/dialog';

async function askWhereItGoes(billNumber: string | null, overpayment: Overpayment): Promise<GiveBack | null> {
  const answer = await ask(overpaymentQuestion(billNumber, overpayment));
  if (answer !== 'anotherWay') return answer === 'back' ? null : answer;
  const method = await ask(anotherWayQuestion(overpayment));
  return method === null || method === 'back' ? askWhereItGoes(billNumber, overpayment) : method;
}

/**
 * Runs a write that may leave a bill overpaid. If it would, the write rolls back, the owner is asked where the
 * excess goes, and the write runs again with the answer. False if they back out.
 */
export async function withGiveBack(
  billNumber: string | null,
  write: (how: GiveBack | null) => Promise<unknown>,
): Promise<boolean> {
  try {
    await write(null);
    return true;
  } catch (error) {
    if (!(error instanceof Overpaid)) throw error;
    const how = await askWhereItGoes(billNumber, error.overpayment);
    if (how) await write(how);
    return how !== null;
  }
}

/** Before a credit note is cancelled. Null if the owner backs out. */
export async function askIfRefundWentBack(
  noteNumber: string | null,
  refunds: Entry[],
): Promise<boolean | null> {
  const [first] = refunds;
  if (!first) return false;
  const answer = await ask(wentBackQuestion(noteNumber, refunds, roleOfEntry(first)));
  return answer === null || answer === 'back' ? null : answer === 'yes';
}
