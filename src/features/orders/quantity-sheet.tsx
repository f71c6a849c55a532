import { z } from 'zod';
import { ONE_UNIT, scale } from '@/domain/base/amounts';
import { requiredField } from '@/domain/base/fields';
import { formatQuantity } from '@/domain/base/format';
import { checkQuantity, parseQuantity } from '@/domain/base/typed-numbers';
import type { Product } from '@/domain/products/product';
import { stockQuantityWords } from '@/features/stock';
import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { TextField } from '@/ui/forms/field';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { present, type Answers } from '@/ui/overlays/present';

interface Props {
  product: Product;
  qtyMilli: number;
  supplier: object | null;
}

interface Answer {
  qtyMilli: number;
  changesSupplier: boolean;
}

/** It is typed in packs where the product has one, and given in the product's own unit. */
export function askForQuantity(props: Props): Promise<Answer | null> {
  return present<Answer>((onDone) => <QuantitySheet {...props} onDone={onDone} />);
}

const quantityForm = (each: number) =>
  z.object({ qtyMilli: requiredField((text) => checkQuantity(scale(parseQuantity(text), each, ONE_UNIT))) });

function QuantitySheet({ product, qtyMilli, supplier, onDone }: Props & Answers<Answer>) {
  const { name, unit, packUnit, packMilli } = product;
  const each = packMilli ?? ONE_UNIT;
  const form = useSchemaForm(quantityForm(each), {
    qtyMilli: formatQuantity(scale(qtyMilli, ONE_UNIT, each)),
  });
  const submit = useSubmit(form, (typed, then?: 'supplier') =>
    onDone({ ...typed, changesSupplier: then === 'supplier' }),
  );
  return (
    <FormSheet
      title={name}
      dirty={form.formState.isDirty}
      onClose={() => onDone(null)}
      onSubmit={() => submit()}
      secondary={
        <Button
          kind="outlined"
          label={t(supplier ? 'orders.otherSupplier' : 'orders.chooseSupplier')}
          onPress={() => submit('supplier')}
        />
      }
    >
      <TextField
        control={form.control}
        name="qtyMilli"
        label={t('orders.quantity')}
        hint={
          packMilli
            ? t('orders.packHolds', { pack: packUnit, quantity: stockQuantityWords(packMilli, unit) })
            : t('orders.inUnit', { unit })
        }
        keypad="number"
        autoFocus
        onSubmitEditing={() => submit()}
      />
    </FormSheet>
  );
}
