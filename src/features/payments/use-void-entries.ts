import { voidEntries } from '@/data/money/correct-entry';
import { listRefundsOn } from '@/data/money/entry-reads';
import { sumOf } from '@/domain/base/amounts';
import { formatMoneyShort } from '@/domain/base/format';
import type { Entry } from '@/domain/money/entry';
import { t } from '@/i18n';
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
    const ids = [...entries, ...(answer === 'neither' ? refunds : [])].map(({ id }) => id);
    await write((tx, { now }) => voidEntries(tx, ids, now));
    return true;
  };
}

function askAboutRefunds(refunds: Entry[]) {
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
