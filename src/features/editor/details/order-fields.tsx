import { useFormState, useWatch, type Control } from 'react-hook-form';
import { detailsForm, type DetailsForm } from '@/domain/sales/bill-forms';
import { dueDateOf } from '@/domain/sales/due-date';
import { isPayable } from '@/domain/sales/kinds';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { TextField } from '@/ui/forms/field';
import { Fold } from '@/ui/forms/fold';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

const termsForm = detailsForm.pick({ kind: true, date: true, creditDays: true });

export function OrderFields({
  control,
  open,
}: {
  control: Control<DetailsForm, unknown, unknown>;
  open: boolean;
}) {
  const { errors } = useFormState({ control });
  const terms = termsForm.safeParse(useWatch({ control })).data;
  const dueDate = terms && isPayable(terms) && dueDateOf(terms);
  return (
    <Fold
      label={t('editor.order')}
      startOpen={open}
      forceOpen={Boolean(errors.poNumber ?? errors.creditDays ?? errors.shipTo)}
    >
      <Row gap="m" style={layout.top}>
        <TextField
          control={control}
          name="poNumber"
          label={t('document.poNumber')}
          keypad="code"
          style={layout.fill}
        />
        <TextField
          control={control}
          name="creditDays"
          label={t('document.creditDays')}
          keypad="digits"
          style={layout.fill}
        />
      </Row>
      {dueDate && (
        <Text aria-live="polite" variant="label" color="primary">
          {t('editor.dueOn', { day: formatDay(dueDate) })}
        </Text>
      )}
      <TextField control={control} name="shipTo" label={t('editor.shipTo')} keypad="lines" optional />
    </Fold>
  );
}
