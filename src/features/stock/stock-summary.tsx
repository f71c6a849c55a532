import { StyleSheet } from 'react-native';
import { formatMoneyShort, joinWithDots } from '@/domain/base/format';
import { chargesGst } from '@/domain/business/business';
import type { Product } from '@/domain/products/product';
import { marginOf } from '@/domain/stock/margin';
import { costOf, isLow } from '@/domain/stock/stock';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { Badge, Banner } from '@/ui/controls/status';
import { layout, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';
import { stockQuantityWords, unitWords } from './stock-words';

/** What is left, and what one of it costs and earns. */
export function StockSummary({ product }: { product: Product }) {
  const business = useBusiness();
  const { inStock, warnAt, unit } = product;
  const [cost, margin] = [costOf(product), marginOf(product, business)];
  const loses = margin !== null && margin.paise < 0;
  const worth = inStock !== null && inStock > 0 ? costOf(product, inStock) : null;
  const about = joinWithDots(
    worth !== null && t('stock.worth', { amount: formatMoneyShort(worth) }),
    warnAt !== null && t('stock.warnsAt', { quantity: stockQuantityWords(warnAt, unit) }),
  );
  return (
    <Stack gap="s" style={styles.summary}>
      <Stack>
        <Row wrap>
          <Text variant={inStock === null ? 'title' : 'total'} style={layout.shrink}>
            {inStock === null
              ? t('stock.notKept')
              : t('stock.have', { quantity: stockQuantityWords(inStock, unit) })}
          </Text>
          {isLow(product) && <Badge tone="warning" label={t('stock.runningLow')} />}
        </Row>
        {inStock !== null && about ? <Text variant="small">{about}</Text> : null}
      </Stack>
      {inStock !== null && inStock < 0 && <Banner tone="warning" text={t('stock.belowZero')} />}
      <Stack gap="xs" style={styles.money}>
        <Row wrap gap="m" style={[layout.between, layout.top]}>
          <Figure
            label={t('stock.form.cost')}
            value={cost === null ? t('stock.noCost') : formatMoneyShort(cost)}
          />
          <Figure label={t('item.price')} value={formatMoneyShort(product.ratePaise)} />
          {margin && (
            <Figure
              label={t(loses ? 'stock.youLose' : 'stock.youEarn')}
              value={`${formatMoneyShort(Math.abs(margin.paise))} (${Math.round(Math.abs(margin.bp) / 100)}%)`}
              bad={loses}
            />
          )}
        </Row>
        <Text variant="small">
          {t(chargesGst(business) ? 'stock.perUnitWithoutGst' : 'stock.perUnit', { unit: unitWords(unit) })}
        </Text>
      </Stack>
    </Stack>
  );
}

function Figure({ label, value, bad }: { label: string; value: string; bad?: boolean }) {
  return (
    <Stack style={layout.shrink}>
      <Text variant="small">{label}</Text>
      <Text variant="strong" color={bad ? 'error' : 'ink'}>
        {value}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: space.l, paddingBottom: space.s },
  money: { padding: space.m, borderRadius: radius.control, backgroundColor: colors.ground },
});
