import { useState } from 'react';
import { saveCustomer } from '@/data/parties/customers';
import { BLANK_CUSTOMER } from '@/domain/parties/customer';
import type { Bill } from '@/domain/sales/bill';
import { debtorForm } from '@/domain/sales/bill-forms';
import { t } from '@/i18n';
import { useWrite } from '@/state/use-write';
import { TextField } from '@/ui/forms/field';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { present, type Answers } from '@/ui/overlays/present';
import { CustomerChips, useSuggestions, useWhoIs } from './customer-suggestions';

const personForm = debtorForm.pick({ customerName: true, customerPhone: true });

/** The id of a known customer, or of one who is added now. A known one without a phone takes the one typed. */
export function pickCustomer(title: string, bill: Bill): Promise<string | null> {
  return present<string>((onDone) => <PickSheet title={title} bill={bill} onDone={onDone} />);
}

function PickSheet({ title, bill, onDone }: { title: string; bill: Bill } & Answers<string>) {
  const write = useWrite();
  const whoIs = useWhoIs();
  const customerPhone = bill.customerId ? '' : bill.customerPhone;
  const form = useSchemaForm(personForm, { customerName: '', customerPhone });
  const [query, setQuery] = useState(customerPhone);
  const suggestions = useSuggestions(query, true, () => form.setFocus('customerName'));

  const submit = useSubmit(form, async ({ customerName: name, customerPhone: phone }) => {
    const person = await whoIs({ name, phone });
    if (person === null) return;
    if (person !== 'new' && (person.phone || !phone)) return onDone(person.id);
    const id = await write(async (tx, { now, newId }) => {
      const customer =
        person === 'new' ? { ...BLANK_CUSTOMER, name, id: newId(), businessId: bill.businessId } : person;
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
      <CustomerChips customers={suggestions} except={bill.customerId} onPick={({ id }) => onDone(id)} />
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
