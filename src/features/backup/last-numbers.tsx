import { useFormState, useWatch } from 'react-hook-form';
import { lastNumberField, parseLastNumber, type OpenSeries, type UsedNumber } from '@/domain/backup/restore';
import { dayInIndia } from '@/domain/base/dates';
import { attempt } from '@/domain/base/errors';
import { joinWithDots } from '@/domain/base/format';
import { formatNumber } from '@/domain/business/numbering';
import { t } from '@/i18n';
import { formatDayShort } from '@/i18n/dates';
import { TextField } from '@/ui/forms/field';
import { Fold } from '@/ui/forms/fold';
import type { Form } from '@/ui/forms/form';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';

interface Props {
  form: Form<Record<string, string>, Record<string, UsedNumber>>;
  asked: OpenSeries[];
  madeAt: number;
}

const isInUse = ({ kind, highestUsed }: OpenSeries) => kind === 'bill' || highestUsed > 0;

/** Asks how far each series went after the backup. Those that the backup never used are folded away. */
export function LastNumbers({ form: { control }, asked, madeAt }: Props) {
  const typed = useWatch({ control });
  const { errors } = useFormState({ control });
  const fieldOf = (series: OpenSeries) => lastNumberField(asked.indexOf(series));
  const [inUse, unused] = [asked.filter(isInUse), asked.filter((series) => !isInUse(series))];

  function question(series: OpenSeries) {
    const field = fieldOf(series);
    const last = attempt(() => parseLastNumber(typed[field] ?? '', series));
    const name = joinWithDots(series.businessName, series.name.slice(0, -1));
    return (
      <Stack key={field} gap="xs">
        <Text variant="strong">{questionAbout(series, madeAt)}</Text>
        <TextField
          control={control}
          name={field}
          label={
            inUse.length === 1 && isInUse(series)
              ? t('backup.lastNumber')
              : t('backup.lastNumberOf', { name })
          }
          hint={t('backup.lastNumberHint')}
          keypad="digits"
        />
        {typeof last === 'number' && (
          <Text aria-live="polite" variant="label" color="primary">
            {t('backup.nextNumber', { number: formatNumber(series.name, last + 1) })}
          </Text>
        )}
      </Stack>
    );
  }

  return (
    <>
      {inUse.map(question)}
      {unused.length > 0 && (
        <Fold label={t('backup.otherSeries')} forceOpen={unused.some((series) => errors[fieldOf(series)])}>
          {unused.map(question)}
        </Fold>
      )}
    </>
  );
}

function questionAbout({ kind, name, highestUsed, date }: OpenSeries, madeAt: number): string {
  if (!date) return t(`backup.madeAny.${kind}`, { day: formatDayShort(dayInIndia(madeAt)) });
  return t(`backup.madeAfter.${kind}`, {
    number: formatNumber(name, highestUsed),
    day: formatDayShort(date),
  });
}
