import { StyleSheet } from 'react-native';
import { isLiveBill, type Bill } from '@/domain/bill';
import { isMarked } from '@/domain/payments';
import { t } from '@/i18n';
import { Button, IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { layout, Row } from '@/ui/layout';
import { Badge } from '@/ui/status';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { AccountNote } from '@/widgets/account-note';
import { standingWords } from '@/widgets/standing';
import { usePayment } from './use-payment';

/** How the bill stands, and one tap to mark whatever is unmarked. */
export function PaymentBar({ bill }: { bill: Bill }) {
  const { mark, showMore } = usePayment(bill);
  if (!isLiveBill(bill)) return null;
  const standing = standingWords(bill);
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
