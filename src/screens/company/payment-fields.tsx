import { Image } from 'expo-image';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { imageFromPhoto } from '@/device/images';
import { t } from '@/i18n';
import { Button } from '@/ui/button';
import { Field, TextField } from '@/ui/field';
import { layout, Row } from '@/ui/layout';
import { present } from '@/ui/present';
import { Banner } from '@/ui/status';
import { useAction } from '@/ui/use-action';
import { CameraSheet } from '@/widgets/camera-sheet';
import type { CompanyFields } from './types';
import { useGallery } from './use-gallery';

export function PaymentFields({
  form,
  companyId,
  qrLost,
}: CompanyFields & { companyId: string | null; qrLost: boolean }) {
  const { control } = form;
  const qrImage = useWatch({ control, name: 'qrImage' });
  const setQr = (image: string | null) => form.setValue('qrImage', image, { shouldDirty: true });
  const choose = useAction(useGallery({ form, companyId, onPicked: setQr }));
  const photograph = useAction(async () => {
    const image = await present<string>((onDone) => (
      <CameraSheet
        title={t('company.qr')}
        hint={t('company.qrCameraHint')}
        onPhoto={async (uri) => onDone(await imageFromPhoto(uri))}
        onClose={() => onDone(null)}
      />
    ));
    if (image) setQr(image);
  });

  return (
    <>
      <Field label={t('company.qr')} hint={t('company.qrHint')} optional>
        {qrLost && !qrImage && <Banner tone="warning" text={t('company.qrLost')} />}
        {qrImage ? (
          <Row gap="l" wrap>
            <Image
              source={qrImage}
              alt={t('company.qr')}
              accessibilityLabel={t('company.qr')}
              contentFit="contain"
              cachePolicy="none"
              style={styles.qr}
            />
            <Button kind="danger" label={t('common.remove')} onPress={() => setQr(null)} />
          </Row>
        ) : (
          <Row wrap>
            <Button
              kind="tinted"
              icon="picture"
              label={t('company.fromGallery')}
              onPress={choose}
              style={layout.grow}
            />
            <Button
              kind="tinted"
              icon="camera"
              label={t('company.fromCamera')}
              onPress={photograph}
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
    </>
  );
}

const styles = StyleSheet.create({ qr: { width: 160, height: 160 } });
