import { StyleSheet, View } from 'react-native';
import { formatMoneyShort, joinWithDots } from '@/domain/base/format';
import { orderWords } from '@/features/shared/order-words';
import { t } from '@/i18n';
import { formatMonth } from '@/i18n/dates';
import { IconButton } from '@/ui/controls/button';
import { TickBox } from '@/ui/controls/tick-box';
import { Touchable } from '@/ui/controls/touchable';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/theme';
import type { Offer } from './offer';

interface Props {
  offer: Offer;
  /** Null for a bill whose month has not come. */
  onTick: ((ticked: boolean) => void) | null;
  onChange(): void;
}

export function OfferRow({ offer, onTick, onChange }: Props) {
  const { name, month, draft, bill, doubt, problem, ticked } = offer;
  const warning = problem || (doubt && t(`monthly.doubt.${doubt.why}`, { number: '', ...doubt }));
  const words = (
    <View style={layout.fill}>
      <Row wrap gap="xs" style={layout.between}>
        <Text variant="label" numberOfLines={2} style={layout.half}>
          {name}
        </Text>
        {bill && <Text variant="strong">{formatMoneyShort(bill.grandTotal)}</Text>}
      </Row>
      <Text variant="small" numberOfLines={2}>
        {joinWithDots(!onTick && formatMonth(month), orderWords(draft))}
      </Text>
      {warning && (
        <Text variant="smallLabel" color="warning">
          {warning}
        </Text>
      )}
    </View>
  );
  return (
    <Row gap="xs" style={styles.row}>
      {onTick && !problem ? (
        <Touchable role="checkbox" aria-checked={ticked} onPress={() => onTick(!ticked)} style={layout.fill}>
          <Row gap="m">
            <TickBox ticked={ticked} />
            {words}
          </Row>
        </Touchable>
      ) : (
        words
      )}
      <IconButton icon="edit" color="primary" label={t('monthly.changeFor', { name })} onPress={onChange} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: space.l,
    paddingRight: space.xs,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
});
