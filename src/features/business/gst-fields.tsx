import { useWatch } from 'react-hook-form';
import { stateOfGstin } from '@/domain/gst/gstin';
import { t } from '@/i18n';
import type { Option } from '@/ui/forms/choice';
import { ChoiceField, SwitchField } from '@/ui/forms/choice-field';
import { TextField } from '@/ui/forms/field';
import type { BusinessFields } from './business-fields';

/** A GSTIN brings two more questions with it, and makes the address required. */
export function GstFields({ form: { control } }: BusinessFields) {
  const [typed, composition] = useWatch({ control, name: ['gstin', 'composition'] });
  const gstin = typed.trim();
  const state = stateOfGstin(gstin);
  const modes: Option<boolean | null>[] = [
    { value: true, label: t('business.pricesInclude') },
    { value: false, label: t('business.gstExtra') },
  ];
  return (
    <>
      <TextField
        control={control}
        name="gstin"
        label={t('business.gstin')}
        hint={state ? t(`states.${state}`) : t('business.gstinHint')}
        keypad="code"
        optional
      />
      {gstin !== '' && !composition && (
        <ChoiceField
          control={control}
          name="gstInclusiveDefault"
          label={t('business.gstMode')}
          options={modes}
        />
      )}
      {gstin !== '' && (
        <SwitchField
          control={control}
          name="composition"
          label={t('business.composition')}
          hint={t('business.compositionHint')}
        />
      )}
      <TextField
        control={control}
        name="address"
        label={t('business.address')}
        keypad="lines"
        optional={gstin === ''}
      />
    </>
  );
}
