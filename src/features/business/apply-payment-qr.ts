import { readQr } from '@/device/camera/qr';
import { parseUpiCode, sameUpiId, type UpiCode } from '@/domain/money/upi';
import { t } from '@/i18n';
import { ask, confirm } from '@/ui/overlays/dialog';
import { notify } from '@/ui/overlays/notice';
import type { BusinessFields } from './business-fields';

function doubtAbout(text: string | null, code: UpiCode | null) {
  if (text === null) return 'none';
  if (code === null) return 'notUpi';
  return code.hasAmount ? 'hasAmount' : null;
}

/** Sets a picture as the form's payment QR, and fills in the UPI ID that it contains. */
export async function applyPaymentQr(form: BusinessFields['form'], image: string): Promise<void> {
  const text = await readQr(image);
  const code = text === null ? null : parseUpiCode(text);
  const doubt = doubtAbout(text, code);
  if (doubt && !(await confirmDoubtfulQr(doubt))) return;
  form.setValue('qrImage', image, { shouldDirty: true });
  if (!code) return;

  const { upiId, merchantCode } = code;
  const typed = form.getValues('upiId').trim();
  if (typed && !sameUpiId(typed, upiId) && !(await confirmReplaceUpiId(typed, upiId))) return;
  form.setValue('scanned', { upiId, merchantCode }, { shouldDirty: true });
  form.setValue('upiId', upiId, { shouldDirty: true, shouldValidate: true });
  if (!typed) notify(t('business.upiIdRead', { id: upiId }));
}

async function confirmDoubtfulQr(doubt: NonNullable<ReturnType<typeof doubtAbout>>): Promise<boolean> {
  const answer = await ask({
    title: t(`business.qrDoubt.${doubt}`),
    body: t(`business.qrDoubt.${doubt}Why`),
    choices: [
      { answer: 'drop', label: t('business.qrDoubt.drop') },
      { answer: 'use', label: t('business.qrDoubt.use') },
    ],
  });
  return answer === 'use';
}

function confirmReplaceUpiId(typed: string, read: string): Promise<boolean> {
  return confirm({
    title: t('business.otherUpiId'),
    body: t('business.otherUpiIdWhy', { typed, read }),
    yes: t('business.useReadUpiId'),
    no: t('business.keepUpiId'),
  });
}
