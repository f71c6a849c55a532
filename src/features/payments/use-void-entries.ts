import type { Db } from '@/data/db/database';
import { voidAsDue, voidEntries } from '@/data/money/correct-entry';
import { listEntriesOn, type NamedEntry } from '@/data/money/entries';
import { listRefundsOn } from '@/data/money/entry-reads';
import { getBill } from '@/data/sales/bills';
import { sumOf } from '@/domain/base/amounts';
import { formatMoneyShort } from '@/domain/base/format';
import { leavesUnmarked } from '@/domain/money/bill-money';
import { roleOfEntry, type Entry } from '@/domain/money/entry';
import type { Bill } from '@/domain/sales/bill';
import { wordsFor } from '@/i18n/roles';
import { useDatabase } from '@/state/database';
import { useWrite } from '@/state/use-write';
import { ask } from '@/ui/overlays/dialog';

/**
 * Voids one entry, or the parts of one split payment. Money that never came was probably never given back, so it
 * asks about any refund on the same bill. False if the owner backs out.
 */
export function useVoidEntries(): (entries: Entry[]) => Promise<boolean> {
  const [database, write] = [useDatabase(), useWrite()];
  return async (entries) => {
    const billId = entries.find(({ purpose, amount }) => purpose === 'bill' && amount > 0)?.billId;
    const refunds = billId ? await database.read((db) => listRefundsOn(db, billId)) : [];
    const answer = refunds.length > 0 ? await askAboutRefunds(refunds) : 'wentBack';
    if (answer === null || answer === 'back') return false;
    const voided = [...entries, ...(answer === 'neither' ? refunds : [])];
    const ids = voided.map(({ id }) => id);

    const bounced = billId ? await database.read((db) => findBounced(db, billId, voided)) : null;
    const owing = bounced && (await askIfStillOwed(bounced));
    if (bounced && !owing) return false;
    await write((tx, moment) =>
      bounced && owing === 'due'
        ? voidAsDue(tx, ids, bounced.bill.id, moment)
        : voidEntries(tx, ids, moment.now),
    );
    return true;
  };
}

interface Bounced {
  bill: Bill;
  cheque: NamedEntry;
}

/** Cash and UPI are voided after a wrong tap. A cheque has more likely bounced, and its bill must not be forgotten. */
async function findBounced(db: Db, billId: string, voided: Entry[]): Promise<Bounced | null> {
  const [bill, noted] = [await getBill(db, billId), await listEntriesOn(db, billId)];
  const cheque = noted.find(({ id, method }) => method === 'cheque' && voided.some((each) => each.id === id));
  return cheque && leavesUnmarked(bill, noted, voided) ? { bill, cheque } : null;
}

function askIfStillOwed({ bill, cheque }: Bounced) {
  const t = wordsFor(roleOfEntry(cheque));
  const amount = formatMoneyShort(bill.paid + bill.owed);
  return ask({
    title: t('entry.stillOwedTitle', { name: cheque.partyName, amount, number: bill.number }),
    body: t('entry.stillOwedBody'),
    choices: [
      { answer: 'due', label: t('entry.stillOwed') },
      { answer: 'unmarked', label: t('entry.leaveUnmarked') },
    ],
  });
}

function askAboutRefunds(refunds: Entry[]) {
  const t = wordsFor(roleOfEntry(refunds[0]!));
  const amount = formatMoneyShort(sumOf(refunds, (refund) => -refund.amount));
  return ask({
    title: t('entry.refundTitle', { amount }),
    body: t('entry.refundBody'),
    choices: [
      { answer: 'neither', label: t('entry.refundNever') },
      { answer: 'wentBack', label: t('entry.refundWentBack', { amount }) },
      { answer: 'back', label: t('common.back'), kind: 'plain' },
    ],
  });
}
