import { useFormState, useWatch } from 'react-hook-form';
import type { Artwork } from '@/domain/company';
import { LANGUAGE_OPTIONS, t } from '@/i18n';
import { Button } from '@/ui/button';
import { ChoiceField, SwitchField } from '@/ui/choice';
import { Field, TextField } from '@/ui/field';
import { Fold } from '@/ui/fold';
import { StateField } from '@/ui/state-field';
import { PictureRow } from './picture-row';
import type { CompanyFields } from './types';
import type { Pictures } from './use-pictures';

type Props = CompanyFields & { pictures: Pictures };

export function MoreFields({ form, pictures }: Props) {
  const { control } = form;
  const { errors } = useFormState({ control });
  const gstin = useWatch({ control, name: 'gstin' }).trim();
  return (
    <Fold
      label={t('company.more')}
      forceOpen={pictures.pickingArtwork || Boolean(errors.nextNumber ?? errors.footer)}
    >
      <ArtworkField form={form} pictures={pictures} name="logo" />
      <ArtworkField form={form} pictures={pictures} name="signature" />
      <ChoiceField
        control={control}
        name="billLanguage"
        label={t('company.billLanguage')}
        options={[{ value: null, label: t('company.asTheApp') }, ...LANGUAGE_OPTIONS]}
      />
      <TextField control={control} name="nextNumber" label={t('company.nextNumber')} keypad="digits" />
      <SwitchField
        control={control}
        name="restartEachApril"
        label={t('company.restart')}
        hint={t('company.restartHint')}
      />
      <SwitchField
        control={control}
        name="roundToRupee"
        label={t('company.round')}
        hint={t('company.roundHint')}
      />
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

function ArtworkField({ form: { control }, pictures, name }: Props & { name: keyof Artwork }) {
  const source = useWatch({ control, name });
  const label = t(`company.${name}.label`);
  return (
    <Field label={label} hint={t(`company.${name}.hint`)} optional>
      {source ? (
        <PictureRow
          source={source}
          label={label}
          height={72}
          removeLabel={t(`company.${name}.remove`)}
          onRemove={() => pictures.remove(name)}
        />
      ) : (
        <Button
          kind="tinted"
          icon="picture"
          label={t(`company.${name}.add`)}
          onPress={() => pictures.choose(name)}
        />
      )}
    </Field>
  );
}
