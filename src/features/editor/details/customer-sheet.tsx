import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { chargesGst } from '@/domain/business/business';
import { stateOfGstin } from '@/domain/gst/gstin';
import type { Draft } from '@/domain/sales/bill';
import { isWithSupplier, rulesOf } from '@/domain/sales/kinds';
import { CustomerChips, useSuggestions } from '@/features/customers';
import { wordsFor } from '@/i18n/roles';
import { useBusiness } from '@/state/setup';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/controls/status';
import { SwitchField } from '@/ui/forms/choice-field';
import { TextField } from '@/ui/forms/field';
import { FormSheet } from '@/ui/forms/form';
import { StateField } from '@/ui/forms/state-field';
import type { Answers } from '@/ui/overlays/present';
import type { DraftActions } from '../use-draft';
import { useBuyerForm, type BuyerAnswer, type Need } from './use-buyer-form';

export function askForBuyer(
  { sheets, current }: DraftActions,
  need: Need = 'optional',
): Promise<BuyerAnswer | null> {
  return sheets.present<BuyerAnswer>({ name: 'customer' }, (onDone) => (
    <CustomerSheet draft={current()} need={need} onDone={onDone} />
  ));
}

function CustomerSheet({ draft, need, onDone }: { draft: Draft; need: Need } & Answers<BuyerAnswer>) {
  const business = useBusiness();
  const { form, loadedId, followName, followGstin, pick, submit, remove } = useBuyerForm(draft, need, onDone);
  const { role } = rulesOf(draft);
  const t = wordsFor(role);
  const byLaw = need === 'byLaw';
  const [query, setQuery] = useState('');
  const suggestions = useSuggestions(query, need === 'forDue', () => form.setFocus('customerName'), role);
  const { control } = form;
  const gstin = useWatch({ control, name: 'customerGstin' }).trim();
  // Only a sale's place of supply and its buyer's details are the business's to get right.
  const registered = business.gstin !== '' && gstin !== '' && !isWithSupplier(draft);

  return (
    <FormSheet
      title={t(need === 'forDue' ? 'customers.whoPays' : 'editor.customer')}
      dirty={form.formState.isDirty}
      onClose={() => onDone(null)}
      onSubmit={submit}
      secondary={
        need === 'optional' && (draft.customerId || draft.customerName) ? (
          <Button kind="danger" label={t('common.remove')} onPress={remove} />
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
        onChangeText={(typed) => {
          setQuery(typed);
          followName(typed);
        }}
        onSubmitEditing={submit}
      />
      <CustomerChips customers={suggestions} except={need === 'forDue' ? null : loadedId} onPick={pick} />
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
          whenBlank={stateOfGstin(gstin) ?? business.stateCode}
        />
      )}
      {registered && chargesGst(business) && (
        <SwitchField control={control} name="sez" label={t('editor.sez')} hint={t('editor.sezHint')} />
      )}
    </FormSheet>
  );
}
