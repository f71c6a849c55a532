import type { DerivedDocument } from '@/data/sales/bills';
import { joinWithDots, formatMoneyShort } from '@/domain/base/format';
import type { Bill } from '@/domain/sales/bill';
import { rulesOf } from '@/domain/sales/kinds';
import { openBill } from '@/features/shared/navigation';
import { wordsFor } from '@/i18n/roles';
import { Button } from '@/ui/controls/button';

/** Links from a bill to its credit notes and back, and from an estimate or a cancelled bill to the bill made from it. */
export function Related({ bill, derived }: { bill: Bill; derived: DerivedDocument[] }) {
  const { against, parentId } = bill;
  const t = wordsFor(rulesOf(bill).role);
  return (
    <>
      {against && parentId && (
        <Button
          kind="outlined"
          label={t('returns.openBill', against)}
          onPress={() => openBill(parentId, 'replace')}
        />
      )}
      {derived.map(({ id, kind, number, grandTotal }) => (
        <Button
          key={id}
          kind="outlined"
          label={joinWithDots(t(`returns.child.${kind}`, { number }), formatMoneyShort(grandTotal))}
          onPress={() => openBill(id, 'replace')}
        />
      ))}
    </>
  );
}
