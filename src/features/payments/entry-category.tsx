import { categoryForm, sameCategory } from '@/domain/cash-book/expenses';
import { t } from '@/i18n';
import { categoryName, categoryNamed } from '@/i18n/expense-categories';
import { Choices } from '@/ui/forms/choice';
import { Field, TextField } from '@/ui/forms/field';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { present, type Answers } from '@/ui/overlays/present';
import { useAction } from '@/ui/use-action';

interface Props {
  offered: string[];
  value: string;
  onChange(category: string): void;
}

/** What an expense was for: one of those offered, or one that is typed. */
export function EntryCategory({ offered, value, onChange }: Props) {
  const others = offered.map((each) => (sameCategory(each, value) ? value : each));
  const shown = others.includes(value) ? others : [value, ...others];
  const choose = useAction(async (category: string | null) => {
    const chosen = category ?? (await present<string>((onDone) => <NewCategorySheet onDone={onDone} />));
    if (chosen !== null) onChange(chosen);
  });
  const label = t('cashBook.expense.category');
  return (
    <Field label={label}>
      <Choices
        label={label}
        options={[
          ...shown.map((each) => ({ value: each, label: categoryName(each) })),
          { value: null, label: t('cashBook.expense.new') },
        ]}
        value={value}
        onChange={choose}
      />
    </Field>
  );
}

function NewCategorySheet({ onDone }: Answers<string>) {
  const form = useSchemaForm(categoryForm, { name: '' });
  const submit = useSubmit(form, ({ name }) => onDone(categoryNamed(name)));
  return (
    <FormSheet
      title={t('cashBook.expense.newTitle')}
      dirty={form.formState.isDirty}
      onClose={() => onDone(null)}
      onSubmit={submit}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('cashBook.expense.category')}
        placeholder={t('cashBook.expense.example')}
        onSubmitEditing={() => submit()}
        autoFocus
      />
    </FormSheet>
  );
}
