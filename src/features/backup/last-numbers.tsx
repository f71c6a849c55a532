import { useWatch } from 'react-hook-form';
import {
  largeJumpOf,
  nextAfter,
  parseLastNumber,
  saidOf,
  type AskedSeries,
  type LastNumbers,
} from '@/domain/backup/last-number';
import { lastNumberField, lastNumbersForm } from '@/domain/backup/last-number-form';
import { attempt } from '@/domain/base/errors';
import { formatCount, joinWithDots } from '@/domain/base/format';
import { formatNumber } from '@/domain/business/numbering';
import { t } from '@/i18n';
import { TextField } from '@/ui/forms/field';
import { Fold } from '@/ui/forms/fold';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { Stack } from '@/ui/layout';
import { ask } from '@/ui/overlays/dialog';
import type { Answers } from '@/ui/overlays/present';
import { Text } from '@/ui/text';

const isInUse = ({ kind, last, lastSaid }: AskedSeries) => kind === 'bill' || last > 0 || lastSaid > 0;

/** Asks how far each series went after the backup. Those that the backup never used are folded away. */
export function LastNumbersSheet({ asked, onDone }: { asked: AskedSeries[] } & Answers<LastNumbers>) {
  const form = useSchemaForm(
    lastNumbersForm(asked),
    Object.fromEntries(asked.map(({ lastSaid }, at) => [lastNumberField(at), String(lastSaid || '')])),
  );
  const { control, formState } = form;
  const typed = useWatch({ control });
  const submit = useSubmit(form, async (said) => (await confirmLargeJumps(asked, said)) && onDone(said));
  const fieldOf = (series: AskedSeries) => lastNumberField(asked.indexOf(series));
  const [inUse, unused] = [asked.filter(isInUse), asked.filter((series) => !isInUse(series))];
  const hasOneBillSeries = asked.filter(({ kind }) => kind === 'bill').length === 1;

  function field(series: AskedSeries) {
    const { businessName, name, kind } = series;
    const text = typed[fieldOf(series)]?.trim();
    const said = text ? attempt(() => parseLastNumber(text, series)) : null;
    return (
      <Stack key={fieldOf(series)} gap="xs">
        <TextField
          control={control}
          name={fieldOf(series)}
          label={
            kind === 'bill' && hasOneBillSeries
              ? t('backup.lastNumber.label')
              : t(`backup.lastNumber.labelOf.${kind}`, {
                  series: joinWithDots(businessName, name.slice(0, -1)),
                })
          }
          keypad="digits"
          autoFocus={series === asked[0]}
          onSubmitEditing={() => submit()}
        />
        {!(said instanceof Error) && (
          <Text aria-live="polite" variant="label" color="primary">
            {t('backup.lastNumber.next', { number: formatNumber(name, nextAfter(series, said)) })}
          </Text>
        )}
      </Stack>
    );
  }

  return (
    <FormSheet
      title={t('backup.lastNumber.title')}
      dirty={formState.isDirty}
      onClose={() => onDone(null)}
      onSubmit={submit}
    >
      <Text color="secondary">{t('backup.lastNumber.whereToLook')}</Text>
      {inUse.map(field)}
      {unused.length > 0 && (
        <Fold
          label={t('backup.lastNumber.otherSeries')}
          forceOpen={unused.some((series) => formState.errors[fieldOf(series)])}
        >
          {unused.map(field)}
        </Fold>
      )}
    </FormSheet>
  );
}

async function confirmLargeJumps(asked: AskedSeries[], said: LastNumbers): Promise<boolean> {
  for (const series of asked) {
    const last = saidOf(said, series);
    const jump = largeJumpOf(series, last);
    if (last === null || jump === null) continue;
    const [number, first] = [
      formatNumber(series.name, last),
      formatNumber(series.name, nextAfter(series, null)),
    ];
    const answer = await ask({
      title: t('backup.lastNumber.jumpTitle', { many: formatCount(jump) }),
      body: t('backup.lastNumber.jumpBody', { first, number }),
      choices: [
        { answer: 'correct', label: t('common.correctIt') },
        { answer: 'keep', label: t('backup.lastNumber.jumpYes', { number }) },
      ],
    });
    if (answer !== 'keep') return false;
  }
  return true;
}
