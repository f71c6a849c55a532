import { useWatch } from 'react-hook-form';
import { stateOfGstin } from '@/domain/gstin';
import { t } from '@/i18n';
import { ChoiceField, SwitchField, type Option } from '@/ui/choice';
import { TextField } from '@/ui/field';
import type { CompanyFields } from './types';

/** A GSTIN brings two more questions with it, and makes the address required. */
export function GstFields({ form: { control } }: CompanyFields) {
  const [typed, composition] = useWatch({ control, name: ['gstin', 'composition'] });
  const gstin = typed.trim();
  const state = stateOfGstin(gstin);
  const modes: Option<boolean | null>[] = [
    { value: true, label: t('company.pricesInclude') },
    { value: false, label: t('company.gstExtra') },
  ];
  return (
    <>
      <TextField
        control={control}
        name="gstin"
        label={t('company.gstin')}
        hint={state ? t(`states.${state}`) : t('company.gstinHint')}
        keypad="code"
        optional
      />
      {gstin !== '' && !composition && (
        <ChoiceField
          control={control}
          name="gstInclusiveDefault"
          label={t('company.gstMode')}
          options={modes}
        />
      )}
      {gstin !== '' && (
        <SwitchField
          control={control}
          name="composition"
          label={t('company.composition')}
          hint={t('company.compositionHint')}
        />
      )}
      <TextField
        control={control}
        name="address"
        label={t('company.address')}
        keypad="lines"
        optional={gstin === ''}
      />
    </>
  );
}
