import { StyleSheet } from 'react-native';
import { listEntriesFor } from '@/data/money/entry-reads';
import { getCustomer } from '@/data/parties/customers';
import { sumOf } from '@/domain/base/amounts';
import { formatMoneyShort } from '@/domain/base/format';
import { latestPayment, unusedMoney } from '@/domain/money/bill-money';
import { roleOfEntry, type Entry } from '@/domain/money/entry';
import { isLiveBill, type Bill } from '@/domain/sales/bill';
import { isPayable, rulesOf } from '@/domain/sales/kinds';
import { AccountNote } from '@/features/customers';
import { paymentStatusWords } from '@/features/shared/payment-status';
import type { Translate } from '@/i18n';
import { formatDayShort } from '@/i18n/dates';
import { wordsFor } from '@/i18n/roles';
import { useRead } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { Button } from '@/ui/controls/button';
import { Icon } from '@/ui/controls/icon';
import { Badge, Banner } from '@/ui/controls/status';
import { Touchable } from '@/ui/controls/touchable';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useAction } from '@/ui/use-action';
import { openEntry } from './entry-sheet';
import { usePaymentMenu } from './use-payment-menu';
import { useTakePayment } from './use-take-payment';

/** How a document's money stands, the way to its entries, and one tap to mark a bill that is unmarked. */
export function PaymentBar({ bill }: { bill: Bill }) {
  const entries = useRead(['entriesFor', bill.id], (db) => listEntriesFor(db, bill.id)).data ?? [];
  const { role } = rulesOf(bill);
  const t = wordsFor(role);
  const take = useTakePayment(bill);
  const [mark, giveBack] = [useAction(take.mark), useAction(take.giveBack)];
  const showMenu = usePaymentMenu(bill, entries);
  const live = isLiveBill(bill);
  const today = useToday();
  const status = live ? paymentStatusWords(bill, today, t) : refundWords(entries, t);
  const unmarked = live && bill.owed > 0 && !bill.payLater;
  // A customer's account shows any such difference, as an advance or a due.
  const unused = isPayable(bill) && bill.customerId === null ? unusedMoney(bill, entries) : 0;
  const amount = formatMoneyShort(Math.abs(unused));
  const [latest] = live ? latestPayment(entries) : [];
  return (
    <>
      {live && <AccountNote bill={bill} />}
      {unused > 0 && (
        <Banner tone="warning" text={t('pay.unused', { amount })}>
          <Button kind="outlined" label={t('pay.giveUnused', { amount })} onPress={() => giveBack(unused)} />
        </Banner>
      )}
      {unused < 0 && <Banner tone="warning" text={t('pay.overRefunded', { amount })} />}
      {(status || (entries.length > 0 && !unmarked)) && (
        <Row wrap style={layout.between}>
          {status && <Badge {...status} large />}
          {latest && <PaidOn entry={latest} inFull={bill.owed === 0} />}
          <Touchable onPress={showMenu}>
            <Row gap="xs">
              <Text variant="label" color="primary">
                {t('pay.payment')}
              </Text>
              <Icon name="down" color="primary" size={20} />
            </Row>
          </Touchable>
        </Row>
      )}
      {unmarked && bill.customerId && <AdvanceNote customerId={bill.customerId} />}
      {unmarked && (
        <Row wrap style={layout.stretch}>
          {(['cash', 'upi', 'later'] as const).map((way) => (
            <Button
              key={way}
              kind="tinted"
              label={t(`pay.${way}`)}
              onPress={() => mark(way)}
              style={styles.way}
            />
          ))}
          {!status && (
            <Button kind="plain" label={t('pay.otherWays')} onPress={showMenu} style={styles.other} />
          )}
        </Row>
      )}
    </>
  );
}

/** Cash and UPI note the whole bill as money taken now, which is wrong for a customer who has paid ahead. */
function AdvanceNote({ customerId }: { customerId: string }) {
  const customer = useRead(['advanceOf', customerId], (db) => getCustomer(db, customerId)).data;
  if (customer?.id !== customerId || customer.balance >= 0) return null;
  const amount = formatMoneyShort(-customer.balance);
  return <Text variant="small">{wordsFor(customer.role)('pay.useAdvance', { amount })}</Text>;
}

/** For a cancelled bill or a credit note, which has nothing to pay. */
function refundWords(entries: Entry[], t: Translate): ReturnType<typeof paymentStatusWords> {
  const refunded = sumOf(entries, ({ amount, voidedAt }) => (amount < 0 && voidedAt === null ? -amount : 0));
  return refunded > 0
    ? { label: t('pay.refunded', { amount: formatMoneyShort(refunded) }), tone: 'neutral' }
    : null;
}

/** The day in whose money the payment counts. A tap opens the payment, to change it. */
function PaidOn({ entry, inFull }: { entry: Entry; inFull: boolean }) {
  const t = wordsFor(roleOfEntry(entry));
  const open = useAction(() => openEntry(entry.id, entry.billId ?? undefined));
  return (
    <Touchable onPress={open}>
      <Text variant="small">{t(inFull ? 'pay.paidOn' : 'pay.lastPaid')}</Text>
      <Row gap="xs">
        <Text variant="smallLabel" color="primary">
          {formatDayShort(entry.date)}
        </Text>
        <Icon name="edit" color="primary" size={16} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  way: { flexGrow: 1, minWidth: 56, paddingHorizontal: space.s },
  other: { paddingHorizontal: space.xs },
});
