import type { Database } from '@/data/db/database';
import { findSameNumber } from '@/data/purchases/supplier-numbers';
import { formatMoneyShort } from '@/domain/base/format';
import type { Draft } from '@/domain/sales/bill';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { Banner } from '@/ui/controls/status';
import { ask } from '@/ui/overlays/dialog';

type Earlier = NonNullable<Awaited<ReturnType<typeof findSameNumber>>>;

const earlierWords = ({ supplierNumber, number, date, grandTotal }: Earlier) =>
  t('purchases.twice.body', {
    supplierNumber,
    number,
    day: formatDay(date),
    amount: formatMoneyShort(grandTotal),
  });

/** Says so while the number is typed, before any item has been entered in vain. */
export function SameNumberWarning({ draft }: { draft: Draft }) {
  const { id } = useBusiness();
  const { data: earlier } = useRead(['sameNumber', draft.id, draft.customerId, draft.supplierNumber], (db) =>
    findSameNumber(db, id, draft),
  );
  return earlier ? <Banner tone="warning" text={earlierWords(earlier)} /> : null;
}

/** False if the supplier's number is on another purchase, and the owner goes back to check. */
export async function acceptsSupplierNumber(
  database: Database,
  businessId: string,
  draft: Draft,
): Promise<boolean> {
  const earlier = await database.read((db) => findSameNumber(db, businessId, draft));
  if (!earlier) return true;
  const answer = await ask({
    title: t('purchases.twice.title'),
    body: earlierWords(earlier),
    choices: [
      { answer: 'check', label: t('purchases.twice.check') },
      { answer: 'save', label: t('purchases.twice.save') },
    ],
  });
  return answer === 'save';
}
