import { markForgottenBills } from '@/data/money/bill-payments';
import { listAllUnmarked } from '@/data/regulars/rounds';
import { sumOf } from '@/domain/base/amounts';
import type { Day } from '@/domain/base/dates';
import { formatMoneyShort } from '@/domain/base/format';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/controls/status';
import { confirm } from '@/ui/overlays/dialog';
import { useAction } from '@/ui/use-action';

interface Props {
  until: Day;
  /** How many of them the customer in hand has. If that is all, their card says enough. */
  shownBelow: number;
}

/** Every customer's bills with no payment noted, which no balance counts, and one way to put them all on tabs. */
export function UnmarkedBanner({ until, shownBelow }: Props) {
  const [{ id }, write] = [useBusiness(), useWrite()];
  const bills = useRead(['allUnmarked', id, until], (db) => listAllUnmarked(db, id, until)).data ?? [];
  const words = { count: bills.length, amount: formatMoneyShort(sumOf(bills, (bill) => bill.owed)) };
  const putOnTabs = useAction(async () => {
    const [title, body] = [t('sending.allLaterTitle', words), t('sending.allLaterBody')];
    if (!(await confirm({ title, body, yes: t('sending.putOnTabs'), no: t('common.back') }))) return;
    const marks = bills.map((bill) => ({ id: bill.id, mark: 'later' as const }));
    await write((tx, moment) => markForgottenBills(tx, marks, moment));
  });
  return (
    bills.length > shownBelow && (
      <Banner tone="warning" text={t('customers.unmarked', words)}>
        <Button kind="outlined" label={t('customers.allLater')} onPress={putOnTabs} />
      </Banner>
    )
  );
}
