import { useWatch } from 'react-hook-form';
import { sumOf } from '@/domain/base/amounts';
import { AppError } from '@/domain/base/errors';
import type { Draft } from '@/domain/sales/bill';
import { discountForm, discountFormOf } from '@/domain/sales/bill-forms';
import { netOf } from '@/domain/totals';
import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { ChoiceField } from '@/ui/forms/choice-field';
import { TextField } from '@/ui/forms/field';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import type { Answers } from '@/ui/overlays/present';

export function DiscountSheet({ draft, onDone }: { draft: Draft } & Answers<Pick<Draft, 'discount'>>) {
  const form = useSchemaForm(discountForm, discountFormOf(draft.discount));
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const types = [
    { value: 'percent', label: t('editor.percent') },
    { value: 'amount', label: t('editor.amount') },
  ] as const;

  const submit = useSubmit(form, (discount) => {
    // With no lines yet there is nothing to hold it against. The total says so if it proves too large.
    if (discount.type === 'amount' && draft.lines.length > 0 && discount.paise > sumOf(draft.lines, netOf)) {
      throw new AppError('discountTooLarge', { field: 'value' });
    }
    onDone({ discount });
  });

  return (
    <FormSheet
      title={t('editor.discount')}
      dirty={Boolean(form.formState.dirtyFields.value)}
      onClose={() => onDone(null)}
      onSubmit={submit}
      secondary={
        draft.discount.type !== 'none' && (
          <Button
            kind="danger"
            label={t('common.remove')}
            onPress={() => onDone({ discount: { type: 'none' } })}
          />
        )
      }
    >
      <ChoiceField control={control} name="type" label={t('editor.discountOnBill')} options={types} />
      <TextField
        control={control}
        name="value"
        label={t(type === 'percent' ? 'editor.discountPercent' : 'editor.discountAmount')}
        keypad="number"
        autoFocus
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
