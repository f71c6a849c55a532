import { correctCode, type FalseCode } from '@/data/reports/false-codes';
import { codeForm } from '@/domain/gst/fields';
import { HsnField } from '@/features/shared/hsn-field';
import { withProgress } from '@/features/shared/progress';
import { t } from '@/i18n';
import { useWrite } from '@/state/use-write';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import type { Answers } from '@/ui/overlays/present';
import { Text } from '@/ui/text';

/** Puts right one item's HSN/SAC code on all its bills in the export. */
export function CodeSheet({ wrong, onDone }: { wrong: FalseCode } & Answers<true>) {
  const write = useWrite();
  const form = useSchemaForm(codeForm, { hsn: wrong.hsn });
  const submit = useSubmit(form, async ({ hsn }) => {
    const corrected = await withProgress(t('accountant.correcting'), (task) =>
      write((tx, { now }) => correctCode(tx, wrong, hsn, now, task)).then(() => true),
    );
    if (corrected) onDone(true);
  });
  return (
    <FormSheet
      title={t('accountant.correctCode', { code: wrong.hsn })}
      submitLabel={t('common.save')}
      dirty={form.formState.isDirty}
      onClose={() => onDone(null)}
      onSubmit={submit}
    >
      <HsnField control={form.control} name="hsn" label={t('item.hsnOf', { name: wrong.name })} autoFocus />
      <Text color="secondary">{t('accountant.correctsBills', { count: wrong.billIds.length })}</Text>
    </FormSheet>
  );
}
