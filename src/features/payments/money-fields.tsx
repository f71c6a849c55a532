// The fields that every form of money shares.
import type { FieldValues } from 'react-hook-form';
import { DayField } from '@/features/shared/day-field';
import { t } from '@/i18n';
import { TextField, type BoundField, type TextFieldProps } from '@/ui/forms/field';

export function AmountField<Values extends FieldValues>(props: Omit<TextFieldProps<Values>, 'label'>) {
  return <TextField {...props} label={t('customers.amount')} keypad="number" placeholder="₹" />;
}

export function PaymentDayField<Values extends FieldValues>(props: BoundField<Values, string>) {
  return <DayField {...props} label={t('entry.date')} />;
}

export function NoteField<Values extends FieldValues>(props: BoundField<Values, string>) {
  return (
    <TextField
      {...props}
      label={t('entry.note')}
      placeholder={t('entry.noteExample')}
      keypad="plain"
      optional
    />
  );
}
