import { useEffect, useEffectEvent } from 'react';
import { changeSettings } from '@/data/settings';
import { imageFromPhoto, pendingPickedImage, pickImage } from '@/device/images';
import type { InterruptedForm, PictureField } from '@/domain/company';
import { t } from '@/i18n';
import { useShop } from '@/state/shop';
import { useWrite } from '@/state/use-write';
import { showError } from '@/ui/notice';
import { present } from '@/ui/present';
import { useAction } from '@/ui/use-action';
import { CameraSheet } from '@/widgets/camera-sheet';
import { takeQr } from './take-qr';
import type { CompanyFields } from './types';

export type Pictures = ReturnType<typeof usePictures>;

const purposeOf = (field: PictureField) => (field === 'qrImage' ? 'qr' : 'artwork');

/** Fills the form's pictures. Android may kill the app under the gallery, so the form is stored meanwhile. */
export function usePictures(form: CompanyFields['form'], companyId: string | null) {
  const { interruptedForm } = useShop().settings;
  const write = useWrite();
  const store = (interrupted: InterruptedForm | null) =>
    write((tx) => changeSettings(tx, { interruptedForm: interrupted }));

  async function take(field: PictureField, image: string | null) {
    if (!image) return;
    if (field === 'qrImage') await takeQr(form, image);
    else form.setValue(field, image, { shouldDirty: true });
  }

  const resume = useEffectEvent(async () => {
    if (interruptedForm?.companyId !== companyId) return;
    const { values, picking } = interruptedForm;
    form.reset(values, { keepDefaultValues: true });
    await store(null);
    await take(picking, await pendingPickedImage(purposeOf(picking)));
  });
  useEffect(() => void resume().catch(showError), []);

  const choose = useAction(async (picking: PictureField) => {
    await store({ companyId, values: form.getValues(), picking });
    await take(picking, await pickImage(purposeOf(picking)).finally(() => store(null)));
  });

  const photographQr = useAction(async () => {
    const image = await present<string>((onDone) => (
      <CameraSheet
        title={t('company.qr')}
        hint={t('company.qrCameraHint')}
        onPhoto={async (uri) => onDone(await imageFromPhoto(uri))}
        onClose={() => onDone(null)}
      />
    ));
    await take('qrImage', image);
  });

  const remove = (field: PictureField) => form.setValue(field, null, { shouldDirty: true });

  const pickingArtwork = interruptedForm !== null && purposeOf(interruptedForm.picking) === 'artwork';

  return { choose, photographQr, remove, pickingArtwork };
}
