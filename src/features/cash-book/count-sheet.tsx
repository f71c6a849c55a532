import { useWatch } from 'react-hook-form';
import { readCashDay } from '@/data/cash-book/cash-book';
import { countDrawer, removeDrawerCount } from '@/data/cash-book/drawer-counts';
import { formatDayFirst, type Day } from '@/domain/base/dates';
import { formatForTyping, formatMoneyShort } from '@/domain/base/format';
import { countForm, differenceOf, type CashDay, type DrawerCount } from '@/domain/cash-book/cash-book';
import { DayField } from '@/features/shared/day-field';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/controls/button';
import { DoubleTapShield } from '@/ui/controls/double-tap-shield';
import { Badge, Banner } from '@/ui/controls/status';
import { TextField } from '@/ui/forms/field';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { layout, Row, Stack } from '@/ui/layout';
import { notify, showError, withdrawUndo } from '@/ui/overlays/notice';
import { present } from '@/ui/overlays/present';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { describeDifference } from './difference';

/** Opens the day's count to be put right, or takes one if it has none. */
export function useOpenCount(): (day: Day) => void {
  const [database, { id }] = [useDatabase(), useBusiness()];
  return useAction(async (day: Day) => {
    // It would cover the sheet, and seem to be about the count.
    withdrawUndo();
    const cash = await database.read((db) => readCashDay(db, id, day));
    await present((onDone) => <CountSheet opened={cash} onClose={() => onDone(null)} />);
  });
}

function CountSheet({ opened, onClose }: { opened: CashDay; onClose(): void }) {
  const [write, { id: businessId }] = [useWrite(), useBusiness()];
  const before = opened.counted === null ? null : { date: opened.date, paise: opened.counted };
  const form = useSchemaForm(countForm, {
    amount: before ? formatForTyping(before.paise) : '',
    date: formatDayFirst(opened.date),
  });
  const { control } = form;
  const dirty = form.formState.isDirty;
  const counted = countForm.shape.amount.safeParse(useWatch({ control, name: 'amount' })).data ?? null;
  const day = countForm.shape.date.safeParse(useWatch({ control, name: 'date' })).data ?? opened.date;
  const cash = useRead(['cashDay', businessId, day], (db) => readCashDay(db, businessId, day)).data ?? opened;
  // A count that is being moved to a later day must not be compared with itself.
  const movesLater = before !== null && cash.lastCount?.date === before.date;

  const save = useSubmit(form, async ({ amount: paise, date }) => {
    if (dirty)
      await write((tx, { now }) => countDrawer(tx, businessId, { date, paise, was: before?.date }, now));
    onClose();
  });

  const remove = useAction(async (count: DrawerCount) => {
    await write((tx) => removeDrawerCount(tx, businessId, count.date));
    onClose();
    const back = { ...count, was: count.date };
    notify(t('cashBook.count.removed', { amount: formatMoneyShort(count.paise) }), {
      label: t('common.undo'),
      onPress: () => void write((tx, { now }) => countDrawer(tx, businessId, back, now)).catch(showError),
    });
  });

  return (
    <FormSheet
      title={t('cashBook.count.title')}
      dirty={dirty}
      onClose={onClose}
      onSubmit={save}
      submitLabel={t('common.save')}
      secondary={
        before && (
          <Row style={[layout.grow, layout.stretch]}>
            <Button
              kind="danger"
              label={t('cashBook.count.remove')}
              onPress={() => remove(before)}
              style={layout.grow}
            />
            <DoubleTapShield />
          </Row>
        )
      }
    >
      <TextField
        control={control}
        name="amount"
        label={t('cashBook.count.amount')}
        keypad="number"
        placeholder="₹"
        autoFocus={!before}
      />
      {!movesLater && <Comparison {...cash} counted={counted} />}
      <DayField control={control} name="date" label={t('cashBook.count.date')} />
      {cash.counted !== null && cash.date !== before?.date && (
        <Banner
          tone="warning"
          text={t('cashBook.count.replaces', { amount: formatMoneyShort(cash.counted) })}
        />
      )}
    </FormSheet>
  );
}

function Comparison(cash: CashDay) {
  if (!cash.lastCount) return <Banner tone="neutral" text={t('cashBook.count.firstWhy')} />;
  const difference = differenceOf(cash);
  return (
    <Stack gap="xs">
      <Row wrap style={layout.between}>
        <Text style={layout.shrink}>
          {t('cashBook.count.expected', { amount: formatMoneyShort(cash.closing) })}
        </Text>
        {difference !== null && <Badge {...describeDifference(difference)} />}
      </Row>
      {difference ? (
        <Text variant="small">
          {t(difference < 0 ? 'cashBook.count.shortWhy' : 'cashBook.count.extraWhy')}
        </Text>
      ) : null}
    </Stack>
  );
}
