import { useWatch } from 'react-hook-form';
import { t } from '@/i18n';
import { TextField } from '@/ui/forms/field';
import type { BusinessFields } from './business-fields';

/** One field, until something is typed in it. */
export function BankFields({ form: { control } }: BusinessFields) {
  const begun = useWatch({ control, name: ['accountNumber', 'ifsc', 'bankName', 'accountHolder'] }).some(
    Boolean,
  );
  return (
    <>
      <TextField
        control={control}
        name="accountNumber"
        label={t('business.accountNumber')}
        hint={t('business.accountHint')}
        keypad="code"
        optional
      />
      {begun && (
        <>
          <TextField control={control} name="ifsc" label={t('document.bank.ifsc')} keypad="code" />
          <TextField control={control} name="bankName" label={t('business.bankName')} optional />
          <TextField control={control} name="accountHolder" label={t('business.accountHolder')} optional />
        </>
      )}
    </>
  );
}
