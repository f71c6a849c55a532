import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { AppError } from '@/domain/base/errors';
import { stateOfGstin } from '@/domain/gst/gstin';
import { buyerFor, type ChosenBuyer, type Customer, type TypedBuyer } from '@/domain/parties/customer';
import { buyerOf, NO_BUYER, type Draft } from '@/domain/sales/bill';
import { buyerForm, debtorForm, namedBuyerForm } from '@/domain/sales/bill-forms';
import { CustomerChips, useSuggestions, useWhoIs } from '@/features/customers';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/controls/status';
import { TextField } from '@/ui/forms/field';
import { FormSheet, confirmGstin, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { StateField } from '@/ui/forms/state-field';
import { ask } from '@/ui/overlays/dialog';
import { present, type Answers } from '@/ui/overlays/present';

/** A due needs the customer's name, and the law may need their address too. */
const FORMS = { optional: buyerForm, forDue: debtorForm, byLaw: namedBuyerForm };
type Need = keyof typeof FORMS;

export function askForBuyer(draft: Draft, need: Need = 'optional'): Promise<ChosenBuyer | null> {
  return present<ChosenBuyer>((onDone) => <CustomerSheet draft={draft} need={need} onDone={onDone} />);
}

function CustomerSheet({ draft, need, onDone }: { draft: Draft; need: Need } & Answers<ChosenBuyer>) {
  const business = useBusiness();
  const whoIs = useWhoIs();
  const byLaw = need === 'byLaw';
  const form = useSchemaForm(FORMS[need], { ...buyerOf(draft), placeOfSupply: draft.placeOfSupply });
  /** Whose details were last put in the form. They stay the buyer for as long as the name and phone stay theirs. */
  const [loaded, setLoaded] = useState<ChosenBuyer>(draft);
  const [query, setQuery] = useState('');
  const suggestions = useSuggestions(query, need === 'forDue', () => form.setFocus('customerName'));
  const { control } = form;
  const gstin = useWatch({ control, name: 'customerGstin' }).trim();
  const registered = business.gstin !== '' && gstin !== '';

  // The GSTIN fills in the place of supply, and the owner may then change it.
  function followGstin(typed: string) {
    const state = stateOfGstin(typed.trim());
    if (state !== stateOfGstin(gstin)) form.setValue('placeOfSupply', state);
  }

  function finish(buyer: TypedBuyer, customerId: string | null) {
    const placeOfSupply = buyer.placeOfSupply === business.stateCode ? null : buyer.placeOfSupply;
    onDone({ ...buyer, customerId, placeOfSupply });
  }

  function take(customer: Customer, typed?: TypedBuyer) {
    const buyer = buyerFor(customer, loaded, typed);
    if (!byLaw || buyer.customerAddress) return finish(buyer, customer.id);
    setLoaded({ ...buyer, customerId: customer.id });
    form.reset(buyer, { keepDefaultValues: true });
    form.setFocus('customerAddress');
  }

  const submit = useSubmit(form, async (buyer) => {
    const { customerName: name, customerPhone: phone } = buyer;
    if (!(await confirmGstin(buyer.customerGstin, draft.customerGstin)))
      return form.setFocus('customerGstin');
    const unchanged = name === loaded.customerName && (!phone || phone === loaded.customerPhone);
    if (loaded.customerId && unchanged) return finish(buyer, loaded.customerId);
    const person = name || phone ? await whoIs({ name, phone }) : 'new';
    if (person === 'new') finish(buyer, null);
    else if (person && (await meansTheirGstin(person, buyer))) take(person, buyer);
  });

  return (
    <FormSheet
      title={t(need === 'forDue' ? 'customers.whoPays' : 'editor.customer')}
      dirty={form.formState.isDirty}
      onClose={() => onDone(null)}
      onSubmit={submit}
      secondary={
        need === 'optional' && (draft.customerId || draft.customerName) ? (
          <Button
            kind="danger"
            label={t('common.remove')}
            onPress={() => finish({ ...NO_BUYER, placeOfSupply: null }, null)}
          />
        ) : null
      }
    >
      {byLaw && <Banner tone="warning" text={t('errors.buyerDetailsRequired')} />}
      <TextField
        control={control}
        name="customerName"
        label={t('editor.customerName')}
        optional={need === 'optional' && !registered}
        autoFocus={need !== 'forDue'}
        onChangeText={setQuery}
        onSubmitEditing={submit}
      />
      <CustomerChips
        customers={suggestions}
        except={need === 'forDue' ? null : loaded.customerId}
        onPick={(customer) => take(customer, buyerForm.safeParse(form.getValues()).data)}
      />
      <TextField
        control={control}
        name="customerPhone"
        label={t('editor.customerPhone')}
        keypad="phone"
        optional
        onChangeText={(typed) => !form.getValues('customerName') && setQuery(typed)}
        onSubmitEditing={submit}
      />
      <TextField
        control={control}
        name="customerGstin"
        label={t('editor.customerGstin')}
        keypad="code"
        optional
        onChangeText={followGstin}
      />
      <TextField
        control={control}
        name="customerAddress"
        label={t('editor.customerAddress')}
        keypad="lines"
        optional={!byLaw && !registered}
      />
      {(byLaw || registered) && (
        <StateField
          control={control}
          name="placeOfSupply"
          label={t('document.placeOfSupply')}
          whenBlank={business.stateCode}
        />
      )}
    </FormSheet>
  );
}

/** A name alone must not put a namesake's GSTIN, and perhaps their state's tax, on the bill. */
async function meansTheirGstin({ name, phone, gstin }: Customer, typed: TypedBuyer): Promise<boolean> {
  if (!gstin || typed.customerGstin || (phone && phone === typed.customerPhone)) return true;
  const answer = await ask({
    title: t('customers.sameTitle'),
    body: t('customers.hasGstin', { name, gstin }),
    choices: [
      { answer: 'same', label: t('customers.use', { name }) },
      { answer: 'other', label: t('customers.someoneNew'), kind: 'outlined' },
    ],
  });
  if (answer === 'other') throw new AppError('customerKnown', { field: 'customerName', params: { name } });
  return answer === 'same';
}
