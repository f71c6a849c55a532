import { useEffect, useEffectEvent } from 'react';
import { changeSettings } from '@/data/settings';
import { pendingPickedImage, pickImage } from '@/device/images';
import type { InterruptedForm } from '@/domain/company';
import { useShop } from '@/state/shop';
import { useWrite } from '@/state/use-write';
import { showError } from '@/ui/notice';
import type { CompanyFields } from './types';

type Options = CompanyFields & { companyId: string | null; onPicked(image: string): unknown };

/** Opens the gallery. Android may kill the app meanwhile, so the form is stored first and restored on return. */
export function useGallery({ form, companyId, onPicked }: Options): () => Promise<void> {
  const { interruptedForm } = useShop().settings;
  const write = useWrite();
  const store = (interrupted: InterruptedForm | null) =>
    write((tx) => changeSettings(tx, { interruptedForm: interrupted }));

  const resume = useEffectEvent(async () => {
    if (interruptedForm?.companyId !== companyId) return;
    form.reset(interruptedForm.values, { keepDefaultValues: true });
    await store(null);
    const image = await pendingPickedImage();
    if (image) await onPicked(image);
  });
  useEffect(() => void resume().catch(showError), []);

  return async () => {
    await store({ companyId, values: form.getValues(), picking: 'qrImage' });
    const image = await pickImage().finally(() => store(null));
    if (image) await onPicked(image);
  };
}
