import { setTables } from '@/data/business/businesses';
import { tablesForm } from '@/domain/sales/tables-form';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { Icon } from '@/ui/controls/icon';
import { ActionRow } from '@/ui/controls/list';
import { TextField } from '@/ui/forms/field';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { present, type Answers } from '@/ui/overlays/present';

export function TablesRow() {
  const { id, tables } = useBusiness();
  return (
    <ActionRow
      title={t('tables.title')}
      detail={tables > 0 ? t('tables.count', { count: tables }) : t('tables.hint')}
      right={<Icon name="right" color="secondary" />}
      onPress={() => void present((onDone) => <TablesSheet businessId={id} count={tables} onDone={onDone} />)}
    />
  );
}

function TablesSheet({ businessId, count, onDone }: { businessId: string; count: number } & Answers<never>) {
  const form = useSchemaForm(tablesForm, { tables: count > 0 ? String(count) : '' });
  const write = useWrite();
  const save = useSubmit(form, async ({ tables }) => {
    await write((tx) => setTables(tx, businessId, tables));
    onDone(null);
  });
  return (
    <FormSheet
      title={t('tables.title')}
      dirty={form.formState.isDirty}
      onClose={() => onDone(null)}
      onSubmit={save}
    >
      <TextField
        control={form.control}
        name="tables"
        label={t('tables.howMany')}
        hint={t('tables.howManyHint')}
        keypad="digits"
        autoFocus
        onSubmitEditing={save}
      />
    </FormSheet>
  );
}
