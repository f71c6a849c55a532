import { formatDayFirst, type Period } from '@/domain/base/dates';
import { periodForm } from '@/domain/base/period-form';
import { NAMED_PERIODS, samePeriod, type PeriodName } from '@/domain/base/periods';
import { t } from '@/i18n';
import { formatPeriod } from '@/i18n/dates';
import { useToday } from '@/state/use-today';
import { Icon } from '@/ui/controls/icon';
import { Touchable } from '@/ui/controls/touchable';
import { Choices } from '@/ui/forms/choice';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { layout, Row, Stack } from '@/ui/layout';
import { showMenu } from '@/ui/overlays/menu';
import { present, type Answers } from '@/ui/overlays/present';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { DayField } from './day-field';

interface Props {
  /** The periods that are one tap away. The rest open from the dates. */
  first: PeriodName[];
  value: Period;
  onChange(period: Period): void;
}

export function PeriodPicker({ first, value, onChange }: Props) {
  const today = useToday();
  const periodOf = (name: PeriodName) => NAMED_PERIODS[name](today);
  const chosen = first.find((name) => samePeriod(periodOf(name), value));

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
    <Stack>
      <Choices
        label={t('periods.title')}
        options={first.map((name) => ({ value: name, label: t(`periods.${name}`) }))}
        value={chosen}
        onChange={(name) => onChange(periodOf(name))}
      />
      <Touchable aria-label={t('periods.other')} accessibilityHint={formatPeriod(value)} onPress={showOthers}>
        <Row gap="xs">
          <Text variant="label" color="primary" style={layout.shrink}>
            {formatPeriod(value)}
          </Text>
          <Icon name="down" color="primary" size={20} />
        </Row>
      </Touchable>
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
