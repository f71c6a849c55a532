import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { getCompanyForEditing, saveCompany } from '@/data/companies';
import { BLANK_COMPANY_FORM, companyForm, companyFormOf } from '@/domain/company';
import { newId } from '@/device/ids';
import { t } from '@/i18n';
import { useShop } from '@/state/shop';
import { useReadOnce } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/field';
import { keepsGstin, useSchemaForm, useSubmit } from '@/ui/form';
import { FormScreen, goBack, Screen } from '@/ui/screen';
import { Pending } from '@/ui/status';
import { useFormGuard } from '@/widgets/use-form-guard';
import { GstFields } from './gst-fields';
import { MoreFields } from './more-fields';
import { PaymentFields } from './payment-fields';
import { RemoveCompany } from './remove-company';
import { usePictures } from './use-pictures';

type Existing = Awaited<ReturnType<typeof getCompanyForEditing>> & { id: string };

export function CompanyScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const existing = useReadOnce(async (db) =>
    id ? { id, ...(await getCompanyForEditing(db, id, Date.now())) } : null,
  );
  if (existing.data !== undefined) return <CompanyEditor existing={existing.data} />;
  return (
    <Screen title={t('company.edit')}>
      <Pending {...existing} />
    </Screen>
  );
}

function CompanyEditor({ existing }: { existing: Existing | null }) {
  const isFirst = useShop().company === null;
  const [id] = useState(() => existing?.id ?? newId());
  const form = useSchemaForm(companyForm, existing ? companyFormOf(existing.input) : BLANK_COMPANY_FORM);
  const release = useFormGuard(form.formState.isDirty);
  const write = useWrite();
  const pictures = usePictures(form, existing?.id ?? null);
  const { control } = form;

  const save = useSubmit(form, async (input) => {
    if (!(await keepsGstin(input.gstin, existing?.input.gstin ?? ''))) return form.setFocus('gstin');
    await write((tx, moment) => saveCompany(tx, id, input, moment));
    release();
    // The first company opens the app by itself.
    if (existing) goBack();
    else if (!isFirst) router.dismissTo('/');
  });

  return (
    <FormScreen
      title={t(existing ? 'company.edit' : 'company.new')}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <TextField
        control={control}
        name="name"
        label={t('company.name')}
        hint={existing ? undefined : t('company.nameHint')}
        autoFocus={!existing}
      />
      <TextField
        control={control}
        name="billPrefix"
        label={t('company.prefix')}
        hint={t('company.prefixHint')}
        keypad="code"
        optional
      />
      <GstFields form={form} />
      <TextField control={control} name="phone" label={t('company.phone')} keypad="phone" optional />
      <PaymentFields form={form} pictures={pictures} qrLost={existing?.qrLost ?? false} />
      <MoreFields form={form} pictures={pictures} />
      {existing && <RemoveCompany {...existing} name={existing.input.name} onRemoving={release} />}
    </FormScreen>
  );
}
