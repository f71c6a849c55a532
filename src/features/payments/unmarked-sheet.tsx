import { useState } from 'react';
import { markForgottenBills } from '@/data/money/bill-payments';
import type { UnmarkedBill } from '@/data/parties/accounts';
import { sumOf } from '@/domain/base/amounts';
import { joinWithDots, formatMoneyShort } from '@/domain/base/format';
import { METHODS, type Mark } from '@/domain/money/payments';
import type { Role } from '@/domain/parties/role';
import { formatDay } from '@/i18n/dates';
import { wordsFor } from '@/i18n/roles';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/controls/button';
import { Choices } from '@/ui/forms/choice';
import { FormSheet } from '@/ui/forms/form';
import { Stack } from '@/ui/layout';
import type { Answers } from '@/ui/overlays/present';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';

/** More than a month of daily bills. Any beyond these are offered the next time. */
const AT_ONE_GO = 40;

/** Asks how each of a customer's unmarked bills was paid. One that gets no answer stays unmarked. */
export function UnmarkedSheet({
  role = 'customer',
  bills: all,
  onDone,
}: { role?: Role; bills: UnmarkedBill[] } & Answers<true>) {
  const t = wordsFor(role);
  const write = useWrite();
  const bills = all.slice(0, AT_ONE_GO);
  const [marks, setMarks] = useState<Record<string, Mark>>({});
  const ways = (['later', ...METHODS] as const).map((value) => ({ value, label: t(`pay.${value}`) }));

  const finish = useAction(async (otherwise?: Mark) => {
    const marked = bills.flatMap(({ id }) => {
      const mark = marks[id] ?? otherwise;
      return mark ? [{ id, mark }] : [];
    });
    await write((tx, moment) => markForgottenBills(tx, marked, moment));
    onDone(true);
  });

  const anyMarked = Object.keys(marks).length > 0;
  return (
    <FormSheet
      title={t('customers.unmarkedTitle')}
      dirty={anyMarked}
      onClose={() => onDone(null)}
      onSubmit={() => finish()}
      submitLabel={t(anyMarked ? 'common.done' : 'customers.skip')}
      secondary={
        <Button
          kind="outlined"
          label={t(anyMarked ? 'customers.restLater' : 'customers.allLater')}
          onPress={() => finish('later')}
        />
      }
    >
      <Text color="secondary">
        {t('customers.unmarked', {
          count: bills.length,
          amount: formatMoneyShort(sumOf(bills, (bill) => bill.owed)),
        })}{' '}
        {t('customers.unmarkedHow')}
      </Text>
      {bills.map(({ id, number, date, owed }) => (
        <Stack key={id} gap="xs">
          <Text variant="label">{joinWithDots(number, formatDay(date), formatMoneyShort(owed))}</Text>
          <Choices
            label={number}
            options={ways}
            value={marks[id]}
            onChange={(mark) => setMarks({ ...marks, [id]: mark })}
          />
        </Stack>
      ))}
    </FormSheet>
  );
}
