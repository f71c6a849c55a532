import { useController, type FieldValues } from 'react-hook-form';
import { addDays, formatDayFirst, parseDay } from '@/domain/base/dates';
import { AppError, attempt } from '@/domain/base/errors';
import { t } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { TextField, type BoundField, type LabelProps } from '@/ui/forms/field';
import { Row } from '@/ui/layout';
import { useLargeText } from './use-large-text';

/** A date field. The date is typed day first, or stepped a day at a time. */
export function DayField<Values extends FieldValues>(props: BoundField<Values, string> & LabelProps) {
  // Beside large text, the buttons would cut the year off.
  const stacked = useLargeText();
  const { field } = useController({ control: props.control, name: props.name });

  function step(days: number) {
    const day = attempt(() => parseDay(field.value));
    if (!(day instanceof AppError)) field.onChange(formatDayFirst(addDays(day, days)));
  }

  const steps = (
    <>
      <IconButton icon="left" label={t('common.dayBefore')} onPress={() => step(-1)} />
      <IconButton icon="right" label={t('common.dayAfter')} onPress={() => step(1)} />
    </>
  );
  return (
    <>
      <TextField {...props} keypad="digits" right={stacked ? undefined : steps} />
      {stacked && <Row>{steps}</Row>}
    </>
  );
}
