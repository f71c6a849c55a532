import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { chargesGst } from '@/domain/business/business';
import { DEFAULT_UNIT, type Product } from '@/domain/products/product';
import { openStock } from '@/features/shared/navigation';
import { unitWords } from '@/features/stock';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { Icon } from '@/ui/controls/icon';
import { ActionRow } from '@/ui/controls/list';
import { TextField } from '@/ui/forms/field';
import { Fold } from '@/ui/forms/fold';
import { layout, Row, Rule, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import type { ProductForm } from './product-form';

export function StockFields({ form, saved }: { form: ProductForm; saved: Product | null }) {
  const business = useBusiness();
  const { control, formState } = form;
  const [typedUnit, typedStock] = useWatch({ control, name: ['unit', 'inStock'] });
  const unit = unitWords(typedUnit.trim() || DEFAULT_UNIT);
  const stops = saved !== null && saved.inStock !== null && typedStock.trim() === '';
  const figure = { control, keypad: 'number', optional: true } as const;
  return (
    <>
      <Stack gap="xs">
        <Row wrap gap="m" style={styles.pair}>
          <TextField
            {...figure}
            name="inStock"
            label={t('stock.form.inStock')}
            placeholder={unit}
            style={layout.half}
          />
          <TextField
            {...figure}
            name="warnAt"
            label={t('stock.form.warnAt')}
            placeholder={unit}
            style={layout.half}
          />
        </Row>
        <Text variant="small" color={stops ? 'warning' : undefined}>
          {t(stops ? 'stock.form.stops' : 'stock.form.hint')}
        </Text>
      </Stack>
      <TextField
        {...figure}
        name="costPaise"
        label={t('stock.form.cost')}
        placeholder="₹"
        hint={t(chargesGst(business) ? 'stock.form.costWithoutGst' : 'stock.form.costWithGst', { unit })}
      />
      {saved && (
        <View style={styles.edgeToEdge}>
          <Rule />
          <ActionRow
            title={t('stock.form.history')}
            detail={t('stock.form.historyHint')}
            right={<Icon name="right" color="secondary" />}
            onPress={() => openStock(saved.id)}
          />
        </View>
      )}
      <Fold
        label={t('stock.form.pack')}
        startOpen={Boolean(saved?.packUnit)}
        forceOpen={Boolean(formState.errors.packUnit ?? formState.errors.packMilli)}
      >
        <Row wrap gap="m" style={styles.pair}>
          <TextField
            control={control}
            name="packUnit"
            label={t('stock.form.packUnit')}
            placeholder={t('stock.form.packExample')}
            keypad="plain"
            style={layout.half}
          />
          <TextField
            control={control}
            name="packMilli"
            label={t('stock.form.packHolds', { unit })}
            keypad="number"
            style={layout.half}
          />
        </Row>
      </Fold>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-end' },
  edgeToEdge: { marginHorizontal: -space.l },
});
