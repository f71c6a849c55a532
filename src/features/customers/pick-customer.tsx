import { useState } from 'react';
import { saveCustomer } from '@/data/parties/customers';
import { BLANK_CUSTOMER } from '@/domain/parties/customer';
import type { Role } from '@/domain/parties/role';
import { debtorForm } from '@/domain/sales/bill-forms';
import { wordsFor } from '@/i18n/roles';
import { useBusiness } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { TextField } from '@/ui/forms/field';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { present, type Answers } from '@/ui/overlays/present';
import { CustomerChips, useSuggestions, useWhoIs } from './customer-suggestions';

const personForm = debtorForm.pick({ customerName: true, customerPhone: true });

interface Props {
  title: string;
  role: Role;
  /** One who should not be offered. */
  except?: string | null;
  /** A phone to start from. */
  phone?: string;
}

/** The id of someone known in that role, or of one who is added now. A known one without a phone takes the one typed. */
export function pickCustomer(props: Props): Promise<string | null> {
  return present<string>((onDone) => <PickSheet {...props} onDone={onDone} />);
}

function PickSheet({ title, role, except, phone: customerPhone = '', onDone }: Props & Answers<string>) {
  const t = wordsFor(role);
  const [{ id: businessId }, write] = [useBusiness(), useWrite()];
  const whoIs = useWhoIs(role);
  const form = useSchemaForm(personForm, { customerName: '', customerPhone });
  const [query, setQuery] = useState(customerPhone);
  const suggestions = useSuggestions(query, true, () => form.setFocus('customerName'), role);

  const submit = useSubmit(form, async ({ customerName: name, customerPhone: phone }) => {
    const person = await whoIs({ name, phone });
    if (person === null) return;
    if (person !== 'new' && (person.phone || !phone)) return onDone(person.id);
    const id = await write(async (tx, { now, newId }) => {
      const customer = person === 'new' ? { ...BLANK_CUSTOMER, name, id: newId(), businessId, role } : person;
      await saveCustomer(tx, { ...customer, phone }, now);
      return customer.id;
    });
    onDone(id);
  });

  return (
    <FormSheet title={title} dirty={form.formState.isDirty} onClose={() => onDone(null)} onSubmit={submit}>
      <TextField
        control={form.control}
        name="customerName"
        label={t('editor.customerName')}
        autoFocus={customerPhone !== ''}
        onChangeText={setQuery}
        onSubmitEditing={submit}
      />
      <CustomerChips customers={suggestions} except={except} onPick={({ id }) => onDone(id)} />
      <TextField
        control={form.control}
        name="customerPhone"
        label={t('editor.customerPhone')}
        keypad="phone"
        optional
        onChangeText={(typed) => !form.getValues('customerName') && setQuery(typed)}
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
