import { useWatch } from 'react-hook-form';
import { buyerOf, type Buyer, type Draft } from '@/domain/bill';
import { buyerForm, namedBuyerForm } from '@/domain/bill-forms';
import { stateOfGstin } from '@/domain/gstin';
import { t } from '@/i18n';
import { useCompany } from '@/state/shop';
import { TextField } from '@/ui/field';
import { FormSheet, keepsGstin, useSchemaForm, useSubmit } from '@/ui/form';
import { present, type Answers } from '@/ui/present';
import { StateField } from '@/ui/state-field';
import { Banner } from '@/ui/status';

type BuyerAnswer = Buyer & Pick<Draft, 'placeOfSupply' | 'customerId'>;

/** With `byLaw`, the name and the address must be given. */
export function askForBuyer(draft: Draft, { byLaw = false } = {}): Promise<BuyerAnswer | null> {
  return present<BuyerAnswer>((onDone) => <CustomerSheet draft={draft} byLaw={byLaw} onDone={onDone} />);
}

function CustomerSheet({ draft, byLaw, onDone }: { draft: Draft; byLaw: boolean } & Answers<BuyerAnswer>) {
  const company = useCompany();
  const form = useSchemaForm(byLaw ? namedBuyerForm : buyerForm, {
    ...buyerOf(draft),
    placeOfSupply: draft.placeOfSupply,
  });
  const { control } = form;
  const gstin = useWatch({ control, name: 'customerGstin' }).trim();
  const registered = company.gstin !== '' && gstin !== '';

  // The GSTIN fills in the place of supply, and the owner may then change it.
  function followGstin(typed: string) {
    const state = stateOfGstin(typed.trim());
    if (state !== stateOfGstin(gstin)) form.setValue('placeOfSupply', state);
  }

  const submit = useSubmit(form, async (buyer) => {
    if (!(await keepsGstin(buyer.customerGstin, draft.customerGstin))) return form.setFocus('customerGstin');
    onDone({
      ...buyer,
      // Another name is another customer, whom saving finds by that name.
      customerId: buyer.customerName === draft.customerName ? draft.customerId : null,
      placeOfSupply: buyer.placeOfSupply === company.stateCode ? null : buyer.placeOfSupply,
    });
  });

  return (
    <FormSheet
      title={t('editor.customer')}
      dirty={form.formState.isDirty}
      onClose={() => onDone(null)}
      onSubmit={submit}
    >
      {byLaw && <Banner tone="warning" text={t('errors.buyerDetailsRequired')} />}
      <TextField
        control={control}
        name="customerName"
        label={t('editor.customerName')}
        optional={!byLaw && !registered}
        autoFocus
        onSubmitEditing={submit}
      />
      <TextField
        control={control}
        name="customerPhone"
        label={t('editor.customerPhone')}
        keypad="phone"
        optional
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
          whenBlank={company.stateCode}
        />
      )}
    </FormSheet>
  );
}
