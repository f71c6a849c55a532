import { findQr } from '@/device/camera/qr';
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
  const text = (await findQr({ uri: image }))?.text ?? null;
  const code = text === null ? null : parseUpiCode(text);
  const doubt = doubtAbout(text, code);
  if (doubt && !(await confirmDoubtfulQr(doubt))) return;
  form.setValue('qrImage', image, { shouldDirty: true });
  if (!code) return;
  if (code.hasReference) {
    // Neither its UPI ID alone nor a code drawn from that is sure to reach this business.
    form.setValue('tried', null, { shouldDirty: true });
    return notify(t('business.qrAsItIs'));
  }

  const { upiId, merchantCode } = code;
  const typed = form.getValues('upiId').trim();
  if (typed && !sameUpiId(typed, upiId) && !(await confirmReplaceUpiId(typed, upiId))) return;
  form.setValue('scanned', { upiId, merchantCode }, { shouldDirty: true });
  form.setValue('upiId', upiId, { shouldDirty: true, shouldValidate: true });
  if (!typed) notify(t('business.upiIdRead', { id: upiId }));
}

/** What a picture says, if its code pays this UPI ID. */
export async function codeForUpiId(image: string | null, upiId: string): Promise<UpiCode | null> {
  const found = image && (await findQr({ uri: image }));
  const code = found ? parseUpiCode(found.text) : null;
  return code && sameUpiId(code.upiId, upiId) ? code : null;
}

/** Takes away the picture, and the UPI ID that is in it. */
export async function removePaymentQr(form: BusinessFields['form']): Promise<void> {
  const { qrImage, upiId } = form.getValues();
  // Both go before the picture is read, so that even the quickest Save leaves no QR to its account.
  form.setValue('qrImage', null, { shouldDirty: true });
  form.setValue('upiId', '', { shouldDirty: true });
  if (!upiId.trim()) return;
  if (await codeForUpiId(qrImage, upiId)) return notify(t('business.upiIdRemoved', { id: upiId }));
  form.setValue('upiId', upiId, { shouldDirty: true });
  notify(t('business.upiIdStays', { id: upiId }));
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
