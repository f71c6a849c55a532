import { useWatch } from 'react-hook-form';
import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/controls/status';
import { Field, TextField } from '@/ui/forms/field';
import { layout, Row } from '@/ui/layout';
import { AmountInQrSwitch } from './amount-in-qr-switch';
import type { BusinessFields } from './business-fields';
import { PictureRow } from './picture-row';
import type { Pictures } from './use-pictures';

export function PaymentFields({
  form,
  pictures,
  qrLost,
}: BusinessFields & { pictures: Pictures; qrLost: boolean }) {
  const { control } = form;
  const qrImage = useWatch({ control, name: 'qrImage' });
  return (
    <>
      <Field label={t('business.qr')} hint={t('business.qrHint')} optional>
        {qrLost && !qrImage && <Banner tone="warning" text={t('business.qrLost')} />}
        {qrImage ? (
          <PictureRow
            source={qrImage}
            label={t('business.qr')}
            height={160}
            onRemove={() => pictures.remove('qrImage')}
          />
        ) : (
          <Row wrap>
            <Button
              kind="tinted"
              icon="picture"
              label={t('business.fromGallery')}
              onPress={() => pictures.choose('qrImage')}
              style={layout.grow}
            />
            <Button
              kind="tinted"
              icon="camera"
              label={t('business.fromCamera')}
              onPress={pictures.photographQr}
              style={layout.grow}
            />
          </Row>
        )}
      </Field>
      <TextField
        control={control}
        name="upiId"
        label={t('business.upiId')}
        placeholder="name@bank"
        keypad="address"
        optional
      />
      <AmountInQrSwitch form={form} />
    </>
  );
}
