import { use, useState } from 'react';
import { z } from 'zod';
import { listFutureDays, moveFutureDays, type FutureDay } from '@/data/clock/future-days';
import { checkBookDay, dayInIndia, formatDayFirst, parseDay, type Day } from '@/domain/base/dates';
import { requiredField } from '@/domain/base/fields';
import { joinWithDots } from '@/domain/base/format';
import { DayField } from '@/features/shared/day-field';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { ClockContext } from '@/state/clock';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/controls/status';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { ask } from '@/ui/overlays/dialog';
import { notify } from '@/ui/overlays/notice';
import { present, type Answers } from '@/ui/overlays/present';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';

const NUMBERS_SHOWN = 6;

/** Shown for as long as anything carries a day that has not come. */
export function FutureDaysBanner() {
  const [{ id }, today, database, clock] = [useBusiness(), useToday(), useDatabase(), use(ClockContext)];
  const { data: days = [] } = useRead(['futureDays', id, today], (db) => listFutureDays(db, id, today));
  const fix = useAction(async () => {
    const now = dayInIndia(Date.now());
    // It may be today's date that is wrong, and then nothing must be moved.
    await clock.askingOnDoubt(() => database.read((db) => clock.check(db, now)));
    const latest = await database.read((db) => listFutureDays(db, id, now));
    if (latest.length > 0)
      await present((onDone) => <FutureDaysSheet days={latest} today={now} onDone={onDone} />);
  });
  if (!days[0]) return null;
  return (
    <Banner
      tone="warning"
      text={t('clock.future', { day: formatDay(days[0].date), today: formatDay(today) })}
    >
      <Button kind="outlined" label={t('clock.fix')} onPress={fix} />
    </Banner>
  );
}

function contentsOf({ numbers, entries, counts }: FutureDay): string {
  const more = numbers.length - NUMBERS_SHOWN;
  return joinWithDots(
    numbers.slice(0, NUMBERS_SHOWN).join(', '),
    more > 0 && t('changes.more', { more }),
    entries > 0 && t('clock.payments', { count: entries }),
    counts > 0 && t('clock.counts', { count: counts }),
  );
}

function FutureDaysSheet({ days, today, onDone }: { days: FutureDay[]; today: Day } & Answers<never>) {
  const [{ id }, write] = [useBusiness(), useWrite()];
  const [schema] = useState(() =>
    z.object({
      real: z.array(z.object({ day: requiredField((text) => checkBookDay(parseDay(text), today)) })),
    }),
  );
  const form = useSchemaForm(schema, { real: days.map(() => ({ day: formatDayFirst(today) })) });

  const submit = useSubmit(form, async ({ real }) => {
    const moves = real.map(({ day }, index) => ({ from: days[index]!.date, to: day }));
    const toRemake = await write((tx, { now }) => moveFutureDays(tx, id, moves, now));
    onDone(null);
    if (toRemake.length === 0) return notify(t('clock.moved'));
    await ask({
      title: t('clock.moved'),
      body: t('clock.remake', { numbers: toRemake.join(', ') }),
      choices: [{ answer: 'close', label: t('common.close') }],
    });
  });

  return (
    <FormSheet
      title={t('clock.fix')}
      dirty={form.formState.isDirty}
      onClose={() => onDone(null)}
      onSubmit={submit}
      submitLabel={t('clock.move')}
    >
      <Text color="secondary">{t('clock.explain', { today: formatDay(today) })}</Text>
      {days.map((day, index) => (
        <DayField
          key={day.date}
          control={form.control}
          name={`real.${index}.day`}
          label={t('clock.realDay', { day: formatDay(day.date) })}
          hint={contentsOf(day)}
        />
      ))}
    </FormSheet>
  );
}
