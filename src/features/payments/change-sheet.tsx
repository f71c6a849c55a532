import { useForm, useWatch } from 'react-hook-form';
import { AppError, attempt } from '@/domain/base/errors';
import { formatForTyping, formatMoneyShort } from '@/domain/base/format';
import { parseAmount } from '@/domain/base/typed-numbers';
import { likelyCash } from '@/domain/money/payment-forms';
import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { DoubleTapShield } from '@/ui/controls/double-tap-shield';
import { Choices } from '@/ui/forms/choice';
import { TextField } from '@/ui/forms/field';
import { layout, Row } from '@/ui/layout';
import { present, type Answers } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';

/**
 * Works out the change, and resolves to the cash that the business keeps: what is `owed`, or less as a part payment.
 * With `otherWay`, the owner can leave for that instead, and it resolves to its `answer`.
 */
export function askForChange<const Other extends string = never>(
  owed: number,
  otherWay?: OtherWay<Other>,
): Promise<number | Other | null> {
  return present<number | Other>((onDone) => <ChangeSheet owed={owed} otherWay={otherWay} onDone={onDone} />);
}

interface OtherWay<Other> {
  answer: Other;
  label: string;
}

function ChangeSheet<Other>({
  owed,
  otherWay,
  onDone,
}: { owed: number; otherWay?: OtherWay<Other> } & Answers<number | Other>) {
  const { control, setValue, setError, clearErrors } = useForm({ defaultValues: { given: '' } });
  const typed = useWatch({ control, name: 'given' });
  const given = attempt(() => (typed.trim() ? parseAmount(typed) : owed));
  const change = given instanceof AppError ? 0 : given - owed;

  function finish() {
    if (given instanceof AppError) return setError('given', { message: given.message });
    onDone(Math.min(given, owed));
  }

  const part = { taken: formatMoneyShort(owed + change), rest: formatMoneyShort(-change) };

  return (
    <Sheet
      title={t('pay.change')}
      onClose={() => onDone(null)}
      footer={
        <>
          <Button label={change < 0 ? t('pay.takePart', part) : t('pay.paidInCash')} onPress={finish} />
          <DoubleTapShield />
        </>
      }
    >
      <Figure label={t('pay.toPay')} paise={owed} />
      <Choices
        label={t('pay.likelyCash')}
        options={likelyCash(owed).map((value) => ({ value, label: formatMoneyShort(value) }))}
        value={given instanceof AppError ? undefined : given}
        onChange={(paise) => {
          clearErrors();
          setValue('given', formatForTyping(paise));
        }}
      />
      <TextField
        control={control}
        name="given"
        label={t('pay.cashGiven')}
        keypad="number"
        placeholder="₹"
        onChangeText={() => clearErrors()}
      />
      {!(given instanceof AppError) && (
        <Figure large label={t(change < 0 ? 'pay.short' : 'pay.cashToReturn')} paise={Math.abs(change)} />
      )}
      {otherWay && <Button kind="outlined" label={otherWay.label} onPress={() => onDone(otherWay.answer)} />}
    </Sheet>
  );
}

function Figure({ label, paise, large }: { label: string; paise: number; large?: boolean }) {
  return (
    <Row wrap aria-live="polite" style={layout.between}>
      <Text variant="label">{label}</Text>
      <Text variant={large ? 'total' : 'title'}>{formatMoneyShort(paise)}</Text>
    </Row>
  );
}
