import { useWatch } from 'react-hook-form';
import { drawQr } from '@/documents/payment-view';
import { upiSettings } from '@/domain/company';
import { TRIAL_PAISE, upiLink } from '@/domain/upi';
import { t } from '@/i18n';
import { Button } from '@/ui/button';
import { Switch } from '@/ui/choice';
import { layout, Row } from '@/ui/layout';
import { notify } from '@/ui/notice';
import { present, type Answers } from '@/ui/present';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { PayTo } from '@/widgets/qr-code';
import type { CompanyFields } from './types';

const QR_SIZE = 240;

/** It turns on only once ₹1 has arrived, since some merchant accounts refuse a code that their bank did not sign. */
export function AmountSwitch({ form }: CompanyFields) {
  const [name, typed, scanned, tried] = useWatch({
    control: form.control,
    name: ['name', 'upiId', 'scanned', 'tried'],
  });
  const upiId = typed.trim();
  const { merchantCode, amountInQr } = upiSettings({ upiId, scanned, tried });

  const change = useAction(async (on: boolean) => {
    if (!on) return form.setValue('tried', null, { shouldDirty: true });
    if (!(await form.trigger('upiId', { shouldFocus: true }))) return;
    const arrived = await runTrial({ name, upiId, merchantCode });
    if (arrived) form.setValue('tried', { upiId, merchantCode }, { shouldDirty: true });
    if (arrived === false) notify(t('company.trial.leftOff'));
  });

  if (upiId === '') return null;
  return (
    <Switch
      label={t('company.amountInQr')}
      hint={t('company.amountInQrHint')}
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
    caption: t('company.trial.scan'),
    qr: drawQr(link),
    upiLine: t('document.upiId', { id: upiId }),
  };
  return (
    <Sheet
      title={t('company.trial.title')}
      onClose={() => onDone(null)}
      footer={
        <Row wrap style={layout.stretch}>
          <Button
            kind="tinted"
            label={t('company.trial.failed')}
            onPress={() => onDone(false)}
            style={layout.grow}
          />
          <Button label={t('company.trial.arrived')} onPress={() => onDone(true)} style={layout.grow} />
        </Row>
      }
    >
      <Text color="secondary">{t('company.trial.how')}</Text>
      <PayTo payment={payment} size={QR_SIZE} />
    </Sheet>
  );
}
