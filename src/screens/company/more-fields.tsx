import { useFormState, useWatch } from 'react-hook-form';
import { t } from '@/i18n';
import { TextField } from '@/ui/field';
import { Fold } from '@/ui/fold';
import { StateField } from '@/ui/state-field';
import type { CompanyFields } from './types';

export function MoreFields({ form: { control } }: CompanyFields) {
  const { errors } = useFormState({ control });
  const gstin = useWatch({ control, name: 'gstin' }).trim();
  return (
    <Fold label={t('company.more')} forceOpen={Boolean(errors.nextNumber ?? errors.footer)}>
      <TextField control={control} name="nextNumber" label={t('company.nextNumber')} keypad="digits" />
      {gstin === '' && <StateField control={control} name="stateCode" label={t('company.state')} optional />}
      <TextField
        control={control}
        name="footer"
        label={t('company.footer')}
        placeholder={t('company.footerExample')}
        keypad="lines"
        optional
      />
    </Fold>
  );
}
