import { formatQuantity } from '@/domain/base/format';
import { countedOf, type Sighting } from '@/domain/stock/shelf-count';
import { shelfCountForm } from '@/domain/stock/stock-forms';
import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { TextField } from '@/ui/forms/field';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { present, type Answers } from '@/ui/overlays/present';
import { unitWords } from '../stock-words';
import type { Shelf } from './use-shelf';

type Named = Pick<Sighting, 'productId' | 'name' | 'unit'>;

/** Asks for a product's whole count. False if the owner backs out. */
export async function typeCount(shelf: Shelf, product: Named): Promise<boolean> {
  const before = countedOf(shelf.get(), product.productId)?.qtyMilli;
  const answer = await present<number | 'remove'>((onDone) => (
    <CountSheet {...product} before={before} onDone={onDone} />
  ));
  if (answer === 'remove') shelf.remove(product.productId);
  else if (answer !== null && answer !== before) await shelf.count(product.productId, answer);
  return answer !== null;
}

function CountSheet({
  name,
  unit,
  before,
  onDone,
}: Named & { before?: number } & Answers<number | 'remove'>) {
  const form = useSchemaForm(shelfCountForm, {
    qtyMilli: before === undefined ? '' : formatQuantity(before),
  });
  const submit = useSubmit(form, ({ qtyMilli }) => onDone(qtyMilli));
  return (
    <FormSheet
      title={t('stock.note.count.title', { name })}
      dirty={form.formState.isDirty}
      onSubmit={submit}
      onClose={() => onDone(null)}
      secondary={
        before !== undefined && (
          <Button kind="danger" label={t('barcode.leaveOut')} onPress={() => onDone('remove')} />
        )
      }
    >
      <TextField
        control={form.control}
        name="qtyMilli"
        label={t('stock.note.count.figure', { unit: unitWords(unit) })}
        keypad="number"
        autoFocus
        onSubmitEditing={() => submit()}
      />
    </FormSheet>
  );
}
