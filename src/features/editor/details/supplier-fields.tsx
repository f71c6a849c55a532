import { useWatch, type Control } from 'react-hook-form';
import type { Draft } from '@/domain/sales/bill';
import type { DetailsForm } from '@/domain/sales/bill-forms';
import { SameNumberWarning } from '@/features/purchases';
import { t } from '@/i18n';
import { TextField } from '@/ui/forms/field';

/** What is copied from the supplier's own bill. */
export function SupplierFields({
  control,
  draft,
}: {
  control: Control<DetailsForm, unknown, unknown>;
  draft: Draft;
}) {
  const supplierNumber = useWatch({ control, name: 'supplierNumber' });
  return (
    <>
      <TextField
        control={control}
        name="supplierNumber"
        label={t('purchases.supplierNumber')}
        keypad="code"
        optional
      />
      <SameNumberWarning draft={{ ...draft, supplierNumber }} />
      <TextField
        control={control}
        name="supplierTotal"
        label={t('purchases.supplierTotal')}
        hint={t('purchases.supplierTotalHint')}
        placeholder="₹"
        keypad="number"
        optional
      />
    </>
  );
}
