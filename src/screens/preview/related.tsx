import type { Sequel } from '@/data/bills';
import type { Bill } from '@/domain/bill';
import { dotted, formatMoneyShort } from '@/domain/format';
import { t } from '@/i18n';
import { Button } from '@/ui/button';
import { openBill } from '@/widgets/navigation';

/** The ways from a bill to its credit notes and back, and from an estimate to its bill. */
export function Related({ bill: { against, parentId }, sequels }: { bill: Bill; sequels: Sequel[] }) {
  return (
    <>
      {against && parentId && (
        <Button
          kind="outlined"
          label={t('returns.openBill', against)}
          onPress={() => openBill(parentId, 'replace')}
        />
      )}
      {sequels.map(({ id, kind, number, grandTotal }) => (
        <Button
          key={id}
          kind="outlined"
          label={dotted(t(`returns.sequel.${kind}`, { number }), formatMoneyShort(grandTotal))}
          onPress={() => openBill(id, 'replace')}
        />
      ))}
    </>
  );
}
