import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { getBusinessForEditing, saveBusiness } from '@/data/business/businesses';
import { newId } from '@/device/system/ids';
import { BLANK_BUSINESS_FORM, businessForm, businessFormOf } from '@/domain/business/business-form';
import { useFormGuard } from '@/features/shared/use-form-guard';
import { t } from '@/i18n';
import { useSetup } from '@/state/setup';
import { useReadOnce } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/controls/button';
import { TextField } from '@/ui/forms/field';
import { confirmGstin, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { OpeningScreen } from '@/ui/opening-screen';
import { FormScreen, goBack } from '@/ui/screen';
import { GstFields } from './gst-fields';
import { MoreFields } from './more-fields';
import { PaymentFields } from './payment-fields';
import { RemoveBusiness } from './remove-business';
import { usePictures } from './use-pictures';

type Existing = Awaited<ReturnType<typeof getBusinessForEditing>> & { id: string };

export function BusinessScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const existing = useReadOnce(async (db) =>
    id ? { id, ...(await getBusinessForEditing(db, id, Date.now())) } : null,
  );
  if (existing.data !== undefined) return <BusinessEditor existing={existing.data} />;
  return <OpeningScreen title={t('business.edit')} {...existing} />;
}

function BusinessEditor({ existing }: { existing: Existing | null }) {
  const isFirst = useSetup().business === null;
  const [id] = useState(() => existing?.id ?? newId());
  const form = useSchemaForm(businessForm, existing ? businessFormOf(existing.input) : BLANK_BUSINESS_FORM);
  const release = useFormGuard(form.formState.isDirty);
  const write = useWrite();
  const pictures = usePictures(form, existing?.id ?? null);
  const { control } = form;

  const save = useSubmit(form, async (input) => {
    if (!(await confirmGstin(input.gstin, existing?.input.gstin ?? ''))) return form.setFocus('gstin');
    await write((tx, moment) => saveBusiness(tx, id, input, moment));
    release();
    // After the first business is saved, the router leaves the first-run screens by itself.
    if (existing) goBack();
    else if (!isFirst) router.dismissTo('/');
  });

  return (
    <FormScreen
      title={t(existing ? 'business.edit' : 'business.new')}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <TextField
        control={control}
        name="name"
        label={t('business.name')}
        hint={existing ? undefined : t('business.nameHint')}
        autoFocus={!existing}
      />
      <TextField
        control={control}
        name="billPrefix"
        label={t('business.prefix')}
        hint={t('business.prefixHint')}
        keypad="code"
        optional
      />
      <GstFields form={form} />
      <TextField control={control} name="phone" label={t('business.phone')} keypad="phone" optional />
      <PaymentFields form={form} pictures={pictures} qrLost={existing?.qrLost ?? false} />
      <MoreFields form={form} pictures={pictures} />
      {existing && <RemoveBusiness {...existing} name={existing.input.name} onRemoving={release} />}
    </FormScreen>
  );
}
