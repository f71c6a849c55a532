import { useWatch } from 'react-hook-form';
import { t } from '@/i18n';
import { Button } from '@/ui/button';
import { Field, TextField } from '@/ui/field';
import { layout, Row } from '@/ui/layout';
import { Banner } from '@/ui/status';
import { AmountSwitch } from './amount-switch';
import { PictureRow } from './picture-row';
import type { CompanyFields } from './types';
import type { Pictures } from './use-pictures';

export function PaymentFields({
  form,
  pictures,
  qrLost,
}: CompanyFields & { pictures: Pictures; qrLost: boolean }) {
  const { control } = form;
  const qrImage = useWatch({ control, name: 'qrImage' });
  return (
    <>
      <Field label={t('company.qr')} hint={t('company.qrHint')} optional>
        {qrLost && !qrImage && <Banner tone="warning" text={t('company.qrLost')} />}
        {qrImage ? (
          <PictureRow
            source={qrImage}
            label={t('company.qr')}
            height={160}
            onRemove={() => pictures.remove('qrImage')}
          />
        ) : (
          <Row wrap>
            <Button
              kind="tinted"
              icon="picture"
              label={t('company.fromGallery')}
              onPress={() => pictures.choose('qrImage')}
              style={layout.grow}
            />
            <Button
              kind="tinted"
              icon="camera"
              label={t('company.fromCamera')}
              onPress={pictures.photographQr}
              style={layout.grow}
            />
          </Row>
        )}
      </Field>
      <TextField
        control={control}
        name="upiId"
        label={t('company.upiId')}
        placeholder="name@bank"
        keypad="address"
        optional
      />
      <AmountSwitch form={form} />
    </>
  );
}
