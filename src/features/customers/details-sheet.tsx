import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { findSamePerson, saveCustomer } from '@/data/parties/customers';
import { newId } from '@/device/system/ids';
import { AppError } from '@/domain/base/errors';
import { chargesGst } from '@/domain/business/business';
import {
  BLANK_CUSTOMER,
  mergeConflicts,
  withBlanksFilled,
  type Customer,
  type CustomerDetails,
} from '@/domain/parties/customer';
import { customerForm, customerFormOf } from '@/domain/parties/customer-form';
import type { Role } from '@/domain/parties/role';
import { confirmBuyerGstin } from '@/features/shared/buyer-gstin';
import { wordsFor } from '@/i18n/roles';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { SwitchField } from '@/ui/forms/choice-field';
import { TextField } from '@/ui/forms/field';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { present, type Answers } from '@/ui/overlays/present';
import { useWhoIs } from './customer-suggestions';

/** Gives the id of the customer or the supplier. */
export function addCustomer(role: Role): Promise<string | null> {
  return present<string>((onDone) => <DetailsSheet role={role} customer={null} onDone={onDone} />);
}

export function editCustomer(customer: Customer): Promise<string | null> {
  return present<string>((onDone) => (
    <DetailsSheet role={customer.role} customer={customer} onDone={onDone} />
  ));
}

/** The known customer lacks the phone that was typed, and can take it without anything typed being lost. */
const onlyAddsPhone = (typed: CustomerDetails, known: Customer) =>
  typed.phone !== '' && !known.phone && typed.opening === 0 && mergeConflicts(typed, known).length === 0;

function DetailsSheet({
  role,
  customer,
  onDone,
}: { role: Role; customer: Customer | null } & Answers<string>) {
  const t = wordsFor(role);
  const business = useBusiness();
  const [database, write] = [useDatabase(), useWrite()];
  const whoIs = useWhoIs(role);
  const [id] = useState(() => customer?.id ?? newId());
  const form = useSchemaForm(customerForm, customerFormOf(customer ?? BLANK_CUSTOMER));
  const { control } = form;
  const hasGstin = useWatch({ control, name: 'gstin' }).trim() !== '';
  const hasOpening = useWatch({ control, name: 'opening' }).trim() !== '';

  async function namesakeAfterRenaming(details: CustomerDetails) {
    const same = await database.read((db) => findSamePerson(db, business.id, details, role));
    return same && same.id !== id ? same : 'new';
  }

  const submit = useSubmit(form, async (details) => {
    if (!(await confirmBuyerGstin(details.gstin, customer?.gstin ?? '', business, role)))
      return form.setFocus('gstin');
    const person = customer ? await namesakeAfterRenaming(details) : await whoIs(details);
    if (person === null) return;
    if (person !== 'new' && !customer && onlyAddsPhone(details, person)) {
      await write((tx, { now }) => saveCustomer(tx, withBlanksFilled(person, details), now));
      return onDone(person.id);
    }
    if (person !== 'new')
      throw new AppError(`${role}Known`, { field: 'name', params: { name: person.name } });
    await write((tx, { now }) => saveCustomer(tx, { ...details, id, businessId: business.id, role }, now));
    onDone(id);
  });

  return (
    <FormSheet
      title={t(customer ? 'customers.edit' : 'customers.add')}
      dirty={form.formState.isDirty}
      onClose={() => onDone(null)}
      onSubmit={submit}
      submitLabel={t('common.save')}
    >
      <TextField control={control} name="name" label={t('editor.customerName')} autoFocus={!customer} />
      <TextField control={control} name="phone" label={t('editor.customerPhone')} keypad="phone" optional />
      <TextField
        control={control}
        name="opening"
        label={t('customers.opening')}
        hint={t('customers.openingHint')}
        keypad="number"
        placeholder="₹"
        optional
      />
      {hasOpening && (
        <SwitchField control={control} name="openingIsAdvance" label={t('customers.openingIsAdvance')} />
      )}
      <TextField control={control} name="gstin" label={t('editor.customerGstin')} keypad="code" optional />
      {hasGstin && role === 'customer' && chargesGst(business) && (
        <SwitchField control={control} name="sez" label={t('editor.sez')} hint={t('editor.sezHint')} />
      )}
      <TextField
        control={control}
        name="address"
        label={t('editor.customerAddress')}
        keypad="lines"
        optional
      />
      <TextField
        control={control}
        name="creditDays"
        label={t('document.creditDays')}
        hint={t('customers.creditDaysHint')}
        keypad="digits"
        optional
      />
    </FormSheet>
  );
}
