import { useWatch } from 'react-hook-form';
import { drawQr } from '@/documents/views/payment-view';
import { upiSettings } from '@/domain/business/business-form';
import { TRIAL_PAISE, upiLink } from '@/domain/money/upi';
import { PayTo } from '@/features/shared/qr-code';
import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Switch } from '@/ui/forms/choice';
import { layout, Row } from '@/ui/layout';
import { notify } from '@/ui/overlays/notice';
import { present, type Answers } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { codeForUpiId } from './apply-payment-qr';
import type { BusinessFields } from './business-fields';

const QR_SIZE = 240;

/**
 * The "Put the amount in the QR" switch. It turns on only once a ₹1 trial has arrived, since some merchant
 * accounts refuse a code that their bank did not sign.
 */
export function AmountInQrSwitch({ form }: BusinessFields) {
  const [name, typed, scanned, tried] = useWatch({
    control: form.control,
    name: ['name', 'upiId', 'scanned', 'tried'],
  });
  const upiId = typed.trim();
  const { merchantCode, amountInQr } = upiSettings({ upiId, scanned, tried });

  const change = useAction(async (on: boolean) => {
    if (!on) return form.setValue('tried', null, { shouldDirty: true });
    if (!(await form.trigger('upiId', { shouldFocus: true }))) return;
    const code = await codeForUpiId(form.getValues('qrImage'), upiId);
    if (code?.hasReference) return notify(t('business.qrAsItIs'));
    const arrived = await runTrial({ name, upiId, merchantCode });
    if (arrived) form.setValue('tried', { upiId, merchantCode }, { shouldDirty: true });
    if (arrived === false) notify(t('business.trial.leftOff'));
  });

  if (upiId === '') return null;
  return (
    <Switch
      label={t('business.amountInQr')}
      hint={t('business.amountInQrHint')}
      value={amountInQr}
      onChange={change}
    />
  );
}

function runTrial(payee: Parameters<typeof upiLink>[0]): Promise<boolean | null> {
  // Shaped like a bill's number, and new each time, since a bank may refuse a reference that it has seen.
  const link = upiLink(payee, TRIAL_PAISE, `TRIAL-${String(Date.now()).slice(-8)}`);
  return present<boolean>((onDone) => <TrialSheet link={link} upiId={payee.upiId} onDone={onDone} />);
}

function TrialSheet({ link, upiId, onDone }: { link: string; upiId: string } & Answers<boolean>) {
  const payment = {
    caption: t('business.trial.scan'),
    qr: drawQr(link),
    upiLine: t('document.upiId', { id: upiId }),
  };
  return (
    <Sheet
      title={t('business.trial.title')}
      onClose={() => onDone(null)}
      footer={
        <Row wrap style={layout.stretch}>
          <Button
            kind="tinted"
            label={t('business.trial.failed')}
            onPress={() => onDone(false)}
            style={layout.grow}
          />
          <Button label={t('business.trial.arrived')} onPress={() => onDone(true)} style={layout.grow} />
        </Row>
      }
    >
      <Text color="secondary">{t('business.trial.how')}</Text>
      <PayTo payment={payment} size={QR_SIZE} />
    </Sheet>
  );
}
