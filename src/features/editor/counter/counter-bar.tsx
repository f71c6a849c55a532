import { StyleSheet } from 'react-native';
import { hasTakenCard } from '@/data/money/counter-sale';
import { getBill, latestBill } from '@/data/sales/bills';
import { AppError } from '@/domain/base/errors';
import { joinWithDots, formatMoneyShort } from '@/domain/base/format';
import type { Bill } from '@/domain/sales/bill';
import { PrintButton } from '@/features/printing';
import { PaymentBadge } from '@/features/shared/payment-status';
import { useLargeText } from '@/features/shared/use-large-text';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { Button } from '@/ui/controls/button';
import { Touchable } from '@/ui/controls/touchable';
import { layout, Row, useWide } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Total } from '../total';
import type { Counter } from './use-counter';

export function CounterBar({ bill, counter: { sell } }: { bill: Bill | AppError; counter: Counter }) {
  const wide = useWide();
  const { id } = useBusiness();
  const takesCards = useRead(['takesCards', id], (db) => hasTakenCard(db, id)).data;
  const stacked = (useLargeText() || takesCards) && !wide;
  return (
    <Row wrap style={styles.bar}>
      <Touchable
        aria-label={t('pay.change')}
        accessibilityHint={bill instanceof AppError ? undefined : formatMoneyShort(bill.grandTotal)}
        onPress={() => sell('change')}
        style={styles.total}
      >
        <Total bill={bill} icon="calculator" inline={stacked} />
      </Touchable>
      <Row style={[styles.ways, wide && styles.underBill, stacked && styles.wholeWidth]}>
        <Button
          kind="outlined"
          label={t('pay.later')}
          onPress={() => sell('later')}
          style={[styles.way, layout.shrink]}
        />
        {takesCards && <Button label={t('pay.card')} onPress={() => sell('card')} style={styles.way} />}
        <Button label={t('pay.upi')} onPress={() => sell('upi')} style={styles.way} />
        <Button label={t('pay.cash')} onPress={() => sell('cash')} style={styles.way} />
      </Row>
    </Row>
  );
}

/** Opens the latest bill. While one is being saved it says so, and names none. */
export function LastBill({ saving, onOpen }: { saving: boolean; onOpen(id: string): void }) {
  const { id } = useBusiness();
  const last = useRead(['latestBill', id], (db) => latestBill(db, id)).data;
  if (saving) return <Text variant="small">{t('counter.saving')}</Text>;
  if (!last) return null;
  return (
    <Touchable onPress={() => onOpen(last.id)} style={[layout.end, layout.shrink]}>
      <Text variant="small">{t('counter.lastBill')}</Text>
      <Text variant="smallLabel" color="primary">
        {last.number}
      </Text>
    </Touchable>
  );
}

/** Shows the last sale on the empty counter, so that the owner can take the right amount and notice a wrong tap. */
export function LastSale({ saving }: { saving: boolean }) {
  const { id } = useBusiness();
  const today = useToday();
  const sale = useRead(['lastSale', id, today], async (db) => {
    const last = await latestBill(db, id);
    return last?.date === today ? getBill(db, last.id) : null;
  }).data;
  if (sale?.status !== 'final') return null;
  // It keeps its room while a bill is saved, so that the drafts below stay under the thumb.
  return (
    <Row wrap aria-hidden={saving} style={[styles.sale, saving && styles.unseen]}>
      <Text variant="label">
        {joinWithDots(
          t('counter.lastSale', { amount: formatMoneyShort(sale.grandTotal) }),
          sale.customerName,
        )}
      </Text>
      <PaymentBadge bill={sale} />
      <PrintButton what={{ bill: sale }} />
    </Row>
  );
}

const styles = StyleSheet.create({
  sale: { ...layout.between, paddingHorizontal: space.l, paddingTop: space.m },
  unseen: { opacity: 0, pointerEvents: 'none' },
  bar: { rowGap: 0 },
  total: { flexGrow: 1, flexShrink: 1 },
  // The buttons keep their places while the total grows, so that a thumb can learn them.
  ways: { ...layout.stretch, flexBasis: 214, flexShrink: 1, marginLeft: 'auto', gap: space.xs + 2 },
  underBill: { flexBasis: 388 },
  wholeWidth: { flexBasis: '100%' },
  way: { flexGrow: 1, paddingHorizontal: space.s },
});
