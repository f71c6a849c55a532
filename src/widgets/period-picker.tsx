import { formatDayFirst, type Period } from '@/domain/dates';
import { NAMED_PERIODS, periodForm, type PeriodName } from '@/domain/periods';
import { t } from '@/i18n';
import { formatPeriod } from '@/i18n/dates';
import { useToday } from '@/state/use-today';
import { Choices } from '@/ui/choice';
import { DayField } from '@/ui/day-field';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/form';
import { Stack } from '@/ui/layout';
import { showMenu } from '@/ui/menu';
import { present, type Answers } from '@/ui/present';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';

interface Props {
  /** The periods that are one tap away. The rest are under "Other". */
  first: PeriodName[];
  value: Period;
  onChange(period: Period): void;
}

export function PeriodPicker({ first, value, onChange }: Props) {
  const today = useToday();
  const periodOf = (name: PeriodName) => NAMED_PERIODS[name](today);
  const chosen = first.find((name) => periodOf(name).from === value.from && periodOf(name).to === value.to);

  async function typeDates() {
    const typed = await present<Period>((onDone) => <DatesSheet period={value} onDone={onDone} />);
    if (typed) onChange(typed);
  }

  const showOthers = useAction(() =>
    showMenu(t('periods.title'), [
      ...(Object.keys(NAMED_PERIODS) as PeriodName[]).map(
        (name) =>
          !first.includes(name) && { label: t(`periods.${name}`), run: () => onChange(periodOf(name)) },
      ),
      { label: t('periods.dates'), run: typeDates },
    ]),
  );

  return (
    <Stack gap="xs">
      <Choices<PeriodName | 'other'>
        label={t('periods.title')}
        options={[...first, 'other' as const].map((name) => ({ value: name, label: t(`periods.${name}`) }))}
        value={chosen ?? 'other'}
        onChange={(name) => (name === 'other' ? showOthers() : onChange(periodOf(name)))}
      />
      <Text variant="small">{formatPeriod(value)}</Text>
    </Stack>
  );
}

function DatesSheet({ period, onDone }: { period: Period } & Answers<Period>) {
  const form = useSchemaForm(periodForm, {
    from: formatDayFirst(period.from),
    to: formatDayFirst(period.to),
  });
  const submit = useSubmit(form, (typed) => onDone(typed));
  return (
    <FormSheet title={t('periods.dates')} dirty={false} onClose={() => onDone(null)} onSubmit={submit}>
      <DayField control={form.control} name="from" label={t('periods.from')} />
      <DayField control={form.control} name="to" label={t('periods.to')} />
    </FormSheet>
  );
}
