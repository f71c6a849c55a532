import { readQr } from '@/device/qr';
import { parseUpiCode, sameUpiId, type UpiCode } from '@/domain/upi';
import { t } from '@/i18n';
import { ask, confirm } from '@/ui/dialog';
import { notify } from '@/ui/notice';
import type { CompanyFields } from './types';

function doubtAbout(text: string | null, code: UpiCode | null) {
  if (text === null) return 'none';
  if (code === null) return 'notUpi';
  return code.hasAmount ? 'hasAmount' : null;
}

/** Puts a picture on the form as the payment QR, and the account that it names as the UPI ID. */
export async function takeQr(form: CompanyFields['form'], image: string): Promise<void> {
  const text = await readQr(image);
  const code = text === null ? null : parseUpiCode(text);
  const doubt = doubtAbout(text, code);
  if (doubt && !(await usesAnyway(doubt))) return;
  form.setValue('qrImage', image, { shouldDirty: true });
  if (!code) return;

  const { upiId, merchantCode } = code;
  const typed = form.getValues('upiId').trim();
  if (typed && !sameUpiId(typed, upiId) && !(await replacesUpiId(typed, upiId))) return;
  form.setValue('scanned', { upiId, merchantCode }, { shouldDirty: true });
  form.setValue('upiId', upiId, { shouldDirty: true, shouldValidate: true });
  if (!typed) notify(t('company.upiIdRead', { id: upiId }));
}

async function usesAnyway(doubt: NonNullable<ReturnType<typeof doubtAbout>>): Promise<boolean> {
  const answer = await ask({
    title: t(`company.qrDoubt.${doubt}`),
    body: t(`company.qrDoubt.${doubt}Why`),
    choices: [
      { answer: 'drop', label: t('company.qrDoubt.drop') },
      { answer: 'use', label: t('company.qrDoubt.use') },
    ],
  });
  return answer === 'use';
}

function replacesUpiId(typed: string, read: string): Promise<boolean> {
  return confirm({
    title: t('company.otherUpiId'),
    body: t('company.otherUpiIdWhy', { typed, read }),
    yes: t('company.useReadUpiId'),
    no: t('company.keepUpiId'),
  });
}
