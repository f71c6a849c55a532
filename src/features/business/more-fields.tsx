import { useFormState, useWatch } from 'react-hook-form';
import type { Artwork } from '@/domain/business/business';
import { LANGUAGE_OPTIONS, t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { ChoiceField, SwitchField } from '@/ui/forms/choice-field';
import { Field, TextField } from '@/ui/forms/field';
import { Fold } from '@/ui/forms/fold';
import { StateField } from '@/ui/forms/state-field';
import { BankFields } from './bank-fields';
import type { BusinessFields } from './business-fields';
import { PictureRow } from './picture-row';
import type { Pictures } from './use-pictures';

type Props = BusinessFields & { pictures: Pictures };

export function MoreFields({ form, pictures }: Props) {
  const { control } = form;
  const { errors } = useFormState({ control });
  const gstin = useWatch({ control, name: 'gstin' }).trim();
  const bankError = errors.accountNumber ?? errors.ifsc ?? errors.bankName ?? errors.accountHolder;
  return (
    <Fold
      label={t('business.more')}
      forceOpen={
        pictures.pickingArtwork || Boolean(errors.nextNumber ?? errors.footer ?? errors.terms ?? bankError)
      }
    >
      <ArtworkField form={form} pictures={pictures} name="logo" />
      <ArtworkField form={form} pictures={pictures} name="signature" />
      <BankFields form={form} />
      <ChoiceField
        control={control}
        name="billLanguage"
        label={t('business.billLanguage')}
        options={[{ value: null, label: t('business.asTheApp') }, ...LANGUAGE_OPTIONS]}
      />
      <TextField control={control} name="nextNumber" label={t('business.nextNumber')} keypad="digits" />
      <SwitchField
        control={control}
        name="restartEachApril"
        label={t('business.restart')}
        hint={t('business.restartHint')}
      />
      <SwitchField
        control={control}
        name="roundToRupee"
        label={t('business.round')}
        hint={t('business.roundHint')}
      />
      {gstin === '' && <StateField control={control} name="stateCode" label={t('business.state')} optional />}
      <TextField
        control={control}
        name="terms"
        label={t('business.terms')}
        placeholder={t('business.termsExample')}
        keypad="lines"
        optional
      />
      <TextField
        control={control}
        name="footer"
        label={t('business.footer')}
        placeholder={t('business.footerExample')}
        keypad="lines"
        optional
      />
    </Fold>
  );
}

function ArtworkField({ form: { control }, pictures, name }: Props & { name: keyof Artwork }) {
  const source = useWatch({ control, name });
  const label = t(`business.${name}.label`);
  return (
    <Field label={label} hint={t(`business.${name}.hint`)} optional>
      {source ? (
        <PictureRow
          source={source}
          label={label}
          height={72}
          removeLabel={t(`business.${name}.remove`)}
          onRemove={() => pictures.remove(name)}
        />
      ) : (
        <Button
          kind="tinted"
          icon="picture"
          label={t(`business.${name}.add`)}
          onPress={() => pictures.choose(name)}
        />
      )}
    </Field>
  );
}
