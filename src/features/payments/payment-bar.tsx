import { StyleSheet } from 'react-native';
import { isMarked } from '@/domain/money/payments';
import { isLiveBill, type Bill } from '@/domain/sales/bill';
import { AccountNote } from '@/features/customers';
import { paymentStatusWords } from '@/features/shared/payment-status';
import { t } from '@/i18n';
import { Button, IconButton } from '@/ui/controls/button';
import { Icon } from '@/ui/controls/icon';
import { Badge } from '@/ui/controls/status';
import { Touchable } from '@/ui/controls/touchable';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { usePayment } from './use-payment';

/** How the bill stands, and one tap to mark whatever is unmarked. */
export function PaymentBar({ bill }: { bill: Bill }) {
  const { mark, showMore } = usePayment(bill);
  if (!isLiveBill(bill)) return null;
  const standing = paymentStatusWords(bill);
  const unmarked = bill.owed > 0 && !bill.payLater;
  return (
    <>
      <AccountNote bill={bill} />
      {standing && (
        <Touchable onPress={showMore}>
          <Row wrap style={layout.between}>
            <Badge {...standing} large />
            <Row gap="xs">
              <Text variant="label" color="primary">
                {t('pay.payment')}
              </Text>
              <Icon name="down" color="primary" size={20} />
            </Row>
          </Row>
        </Touchable>
      )}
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
          {!isMarked(bill) && (
            <IconButton icon="calculator" color="primary" label={t('pay.otherWays')} onPress={showMore} />
          )}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ way: { flexGrow: 1, minWidth: 76, paddingHorizontal: space.s } });
