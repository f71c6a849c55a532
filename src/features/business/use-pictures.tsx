import { useEffect, useEffectEvent } from 'react';
import { changeSettings } from '@/data/business/settings';
import { imageFromPhoto, pendingPickedImage, pickImage } from '@/device/camera/images';
import type { InterruptedForm, PictureField } from '@/domain/business/business-form';
import { CameraSheet } from '@/features/scanning';
import { t } from '@/i18n';
import { useSetup } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { confirm } from '@/ui/overlays/dialog';
import { showError } from '@/ui/overlays/notice';
import { present } from '@/ui/overlays/present';
import { useAction } from '@/ui/use-action';
import { applyPaymentQr, removePaymentQr } from './apply-payment-qr';
import type { BusinessFields } from './business-fields';

export type Pictures = ReturnType<typeof usePictures>;

const purposeOf = (field: PictureField) => (field === 'qrImage' ? 'qr' : 'artwork');

const confirmChooseAgain = () =>
  confirm({
    title: t('business.pictureLost'),
    body: t('business.pictureLostWhy'),
    yes: t('business.chooseAgain'),
    no: t('business.chooseLater'),
  });

/** Picks the form's pictures. Android may kill the app while the gallery is open, so the form is stored meanwhile. */
export function usePictures(form: BusinessFields['form'], businessId: string | null) {
  const { interruptedForm } = useSetup().settings;
  const write = useWrite();
  const store = (interrupted: InterruptedForm | null) =>
    write((tx) => changeSettings(tx, { interruptedForm: interrupted }));

  async function take(field: PictureField, image: string | null) {
    if (!image) return;
    if (field === 'qrImage') await applyPaymentQr(form, image);
    else form.setValue(field, image, { shouldDirty: true });
  }

  const choose = useAction(async (picking: PictureField) => {
    await store({ businessId, values: form.getValues(), picking });
    await take(picking, await pickImage(purposeOf(picking)).finally(() => store(null)));
  });

  const resume = useEffectEvent(async () => {
    if (interruptedForm?.businessId !== businessId) return;
    const { values, picking } = interruptedForm;
    // An earlier release may have stored the form, with fewer fields.
    form.reset({ ...form.getValues(), ...values }, { keepDefaultValues: true });
    await store(null);
    const image = await pendingPickedImage(purposeOf(picking));
    if (image) await take(picking, image);
    else if (await confirmChooseAgain()) choose(picking);
  });
  useEffect(() => void resume().catch(showError), []);

  const photographQr = useAction(async () => {
    const image = await present<string>((onDone) => (
      <CameraSheet
        title={t('business.qr')}
        hint={t('business.qrCameraHint')}
        onPhoto={async (uri) => onDone(await imageFromPhoto(uri))}
        onClose={() => onDone(null)}
      />
    ));
    await take('qrImage', image);
  });

  const remove = useAction((field: PictureField) =>
    field === 'qrImage' ? removePaymentQr(form) : form.setValue(field, null, { shouldDirty: true }),
  );

  const pickingArtwork = interruptedForm !== null && purposeOf(interruptedForm.picking) === 'artwork';

  return { choose, photographQr, remove, pickingArtwork };
}
