import { formatMoneyShort, joinWithDots } from '@/domain/base/format';
import type { Bill } from '@/domain/sales/bill';
import { splitCredit } from '@/domain/sales/credit-note';
import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { layout, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { returnWords } from './return-words';

interface Props {
  bill: Bill;
  credit: number;
  /** What the customer owes apart from this bill. */
  otherDues: number;
  onSave(): void;
}

/** The credit, where it will go, and the button that makes the note. */
export function CreditTotal({ bill, credit, otherDues, onSave }: Props) {
  const { offDue, offSettled, overpaid } = splitCredit(credit, bill);
  const offOtherDues = Math.min(overpaid, otherDues);
  const parts = (
    [
      [bill.payLater ? 'offDue' : 'offBill', offDue],
      ['offSettled', offSettled],
      ['offOtherDues', offOtherDues],
      [bill.customerId ? 'backOrAdvance' : 'toGiveBack', overpaid - offOtherDues],
    ] as const
  ).filter(([, paise]) => paise > 0);
  const words = returnWords(bill);
  const only = parts.length === 1 ? parts[0]?.[0] : undefined;
  return (
    <>
      {parts.length > 1 && (
        <Text variant="small">
          {joinWithDots(
            ...parts.map(([part, paise]) => `${t(`${words}.${part}`)} ${formatMoneyShort(paise)}`),
          )}
        </Text>
      )}
      <Row wrap>
        <Stack aria-live="polite" style={layout.grow}>
          <Text variant="small">{t(`${words}.${only ?? 'credit'}`)}</Text>
          <Text variant="total">{formatMoneyShort(credit)}</Text>
        </Stack>
        <Button label={t(`${words}.save`)} onPress={onSave} style={layout.grow} />
      </Row>
    </>
  );
}
