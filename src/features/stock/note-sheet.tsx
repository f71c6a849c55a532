import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { addStockNotes, correctStockNote } from '@/data/stock/notes';
import { newId } from '@/device/system/ids';
import { chargesGst } from '@/domain/business/business';
import type { Product } from '@/domain/products/product';
import type { NoteMovement } from '@/domain/stock/movement';
import type { StockNote } from '@/domain/stock/stock';
import { stockNoteForm, stockNoteFormOf } from '@/domain/stock/stock-forms';
import { DayField } from '@/features/shared/day-field';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { useBusiness } from '@/state/setup';
import { useToday } from '@/state/use-today';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/controls/button';
import { Choices } from '@/ui/forms/choice';
import { TextField } from '@/ui/forms/field';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { notify, showError } from '@/ui/overlays/notice';
import { present } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { noteTitle, stockQuantityWords, unitWords } from './stock-words';

const REASONS = ['damaged', 'expired', 'home'] as const;

interface Props {
  product: Product;
  kind: StockNote['kind'];
  saved?: NoteMovement;
  onClose(): void;
}

/** Takes a new count, loss or cost, or corrects the `saved` note. */
export function showNote(product: Product, kind: StockNote['kind'], saved?: NoteMovement) {
  return present((onDone) => {
    const props = { product, kind, onClose: () => onDone(null) };
    const hasNothingToType = saved && (saved.voided || saved.figure === null);
    return hasNothingToType ? <PlainNote {...props} saved={saved} /> : <NoteForm {...props} saved={saved} />;
  });
}

function PlainNote({ product, saved, onClose }: Props & { saved: NoteMovement }) {
  return (
    <Sheet
      title={noteTitle(saved, product.unit)}
      onClose={onClose}
      footer={<VoidButton product={product} saved={saved} onClose={onClose} />}
    >
      <Text>
        {t(saved.voided ? 'stock.note.isVoided' : 'stock.note.isStop', { date: formatDay(saved.date) })}
      </Text>
    </Sheet>
  );
}

function VoidButton({
  product,
  saved,
  onClose,
}: Pick<Props, 'product' | 'onClose'> & { saved: NoteMovement }) {
  const write = useWrite();
  const setVoided = (voided: boolean) =>
    write((tx, { now }) => correctStockNote(tx, saved.id, { voidedAt: voided ? now : null }, now));
  const toggle = useAction(async () => {
    await setVoided(!saved.voided);
    onClose();
    if (saved.voided) return;
    notify(t('stock.note.wasVoided', { what: noteTitle(saved, product.unit) }), {
      label: t('common.undo'),
      onPress: () => void setVoided(false).catch(showError),
    });
  });
  return (
    <Button
      kind={saved.voided ? 'main' : 'danger'}
      label={t(saved.voided ? 'stock.note.unvoid' : 'stock.note.void')}
      onPress={toggle}
    />
  );
}

function NoteForm({ product, kind, saved, onClose }: Props) {
  const write = useWrite();
  const [id] = useState(newId);
  const form = useSchemaForm(stockNoteForm(kind), stockNoteFormOf(saved, useToday()));
  const { control } = form;
  const note = useWatch({ control, name: 'note' });
  const save = useSubmit(form, async (typed) => {
    await write((tx, { now }) =>
      saved
        ? correctStockNote(tx, saved.id, typed, now)
        : addStockNotes(tx, product.businessId, [{ ...typed, id, kind, productId: product.id }], now),
    );
    onClose();
  });
  const expected = !saved && product.inStock !== null && stockQuantityWords(product.inStock, product.unit);
  const costHint = t(chargesGst(useBusiness()) ? 'stock.form.costWithoutGst' : 'stock.form.costWithGst', {
    unit: unitWords(product.unit),
  });
  const reasons = REASONS.map((reason) => t(`stock.note.reasons.${reason}`));

  return (
    <FormSheet
      title={t(`stock.note.${kind}.title`, { name: product.name })}
      dirty={form.formState.isDirty}
      submitLabel={t('common.save')}
      onSubmit={save}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="figure"
        label={t(`stock.note.${kind}.figure`, { unit: unitWords(product.unit) })}
        hint={
          kind === 'cost' ? costHint : expected ? t('stock.note.expected', { quantity: expected }) : undefined
        }
        keypad="number"
        autoFocus={!saved}
        onSubmitEditing={() => save()}
      />
      {kind === 'loss' && (
        <Choices
          label={t('stock.note.why')}
          options={reasons.map((label) => ({ value: label, label }))}
          value={note}
          onChange={(reason) => form.setValue('note', reason, { shouldDirty: true })}
        />
      )}
      <DayField control={control} name="date" label={t(`stock.note.${kind}.date`)} />
      <TextField control={control} name="note" label={t('stock.note.note')} optional />
      {saved && <VoidButton product={product} saved={saved} onClose={onClose} />}
    </FormSheet>
  );
}
