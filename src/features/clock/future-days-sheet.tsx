import { useState } from 'react';
import { z } from 'zod';
import type { FutureDay } from '@/data/clock/future-days';
import { moveFutureDays } from '@/data/clock/move-future-days';
import { checkBookDay, formatDayFirst, parseDay, type Day } from '@/domain/base/dates';
import { requiredField } from '@/domain/base/fields';
import { joinWithDots } from '@/domain/base/format';
import { DayField } from '@/features/shared/day-field';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { useBusiness } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { ask } from '@/ui/overlays/dialog';
import { notify } from '@/ui/overlays/notice';
import type { Answers } from '@/ui/overlays/present';
import { Text } from '@/ui/text';

const NUMBERS_SHOWN = 6;

function contentsOf({ numbers, entries, counts }: FutureDay): string {
  const more = numbers.length - NUMBERS_SHOWN;
  return joinWithDots(
    numbers.slice(0, NUMBERS_SHOWN).join(', '),
    more > 0 && t('changes.more', { more }),
    entries > 0 && t('clock.payments', { count: entries }),
    counts > 0 && t('clock.counts', { count: counts }),
  );
}

export function FutureDaysSheet({ days, today, onDone }: { days: FutureDay[]; today: Day } & Answers<never>) {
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
