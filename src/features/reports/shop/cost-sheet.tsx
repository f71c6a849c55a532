import { useState } from 'react';
import { addStockNotes } from '@/data/stock/notes';
import { newId } from '@/device/system/ids';
import { isPieces } from '@/domain/products/product';
import { costForm } from '@/domain/reports/profit';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { TextField } from '@/ui/forms/field';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import type { Answers } from '@/ui/overlays/present';

interface Props extends Answers<never> {
  product: { id: string; name: string; unit: string };
}

/** A product's first cost, which counts for its earlier sales too. */
export function CostSheet({ product: { id: productId, name, unit }, onDone }: Props) {
  const [business, write] = [useBusiness(), useWrite()];
  const [id] = useState(newId);
  const form = useSchemaForm(costForm, { figure: '' });
  const submit = useSubmit(form, async ({ figure }) => {
    await write((tx, { now }) =>
      addStockNotes(tx, business.id, [{ id, productId, kind: 'cost', figure }], now),
    );
    onDone(null);
  });
  const each = isPieces(unit) ? t('profit.costOfOne') : t('profit.costPerUnit', { unit });
  return (
    <FormSheet
      title={name}
      dirty={form.formState.isDirty}
      submitLabel={t('common.save')}
      onClose={() => onDone(null)}
      onSubmit={submit}
    >
      <TextField
        autoFocus
        control={form.control}
        name="figure"
        keypad="number"
        label={t('profit.costPrice')}
        hint={business.scheme === 'regular' ? `${each} ${t('profit.costWithoutGst')}` : each}
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
