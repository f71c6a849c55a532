import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { KnownProduct } from '@/data/scanning/price-list';
import { attempt } from '@/domain/base/errors';
import { formatMoneyShort } from '@/domain/base/format';
import { parseAmount } from '@/domain/base/typed-numbers';
import { DEFAULT_UNIT } from '@/domain/products/product';
import type { ListedItem } from '@/domain/scanning/price-list';
import { unitAfterImport, type PriceListForm, type TickedItem } from '@/domain/scanning/price-list-form';
import { t } from '@/i18n';
import { TickBox } from '@/ui/controls/tick-box';
import { Touchable } from '@/ui/controls/touchable';
import { TextField } from '@/ui/forms/field';
import type { Form } from '@/ui/forms/form';
import { layout, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { size, space, type } from '@/ui/theme';

interface Props extends Pick<Form<PriceListForm, TickedItem[]>, 'control' | 'setValue'> {
  index: number;
  /** What the photo said. A row that the owner added has none. */
  read: ListedItem | undefined;
  known: KnownProduct | undefined;
  repeat: boolean;
  /** Gives the unit a box, on a second line with the price. */
  withUnit: boolean;
}

function describeExistingProduct(known: KnownProduct, newPaise: unknown, listedUnit: string): string {
  const { archived, ratePaise, unit } = known;
  const old = { price: formatMoneyShort(ratePaise), unit };
  if (archived) return t('priceList.archived', old);
  return ratePaise === newPaise && unit === unitAfterImport(known, listedUnit)
    ? t('priceList.same')
    : t('priceList.known', old);
}

/** Memoised, so that typing in one row of a long list draws only that row again. */
export const ItemRow = memo(function ItemRow(props: Props) {
  const { control, setValue, index, read, known, repeat, withUnit } = props;
  const { ticked, ratePaise, unit, isMrp } = useWatch({ control, name: `rows.${index}` });
  const paise = attempt(() => parseAmount(ratePaise));
  const number = index + 1;
  const setTicked = (value: boolean) => setValue(`rows.${index}.ticked`, value, { shouldDirty: true });
  // Typing in a row ticks it, since an unticked row is not saved.
  const tick = () => setTicked(true);
  const price = (
    <TextField
      control={control}
      name={`rows.${index}.ratePaise`}
      label={t('priceList.price', { number })}
      hint={!withUnit && unit ? t('item.per', { unit }) : undefined}
      placeholder="₹"
      keypad="number"
      onChangeText={tick}
      style={layout.fill}
    />
  );

  return (
    <Stack gap="xs">
      <Row style={layout.top}>
        <Touchable
          role="checkbox"
          aria-label={t('priceList.tick', { number })}
          aria-checked={ticked}
          onPress={() => setTicked(!ticked)}
          style={styles.tick}
        >
          <TickBox ticked={ticked} />
        </Touchable>
        <TextField
          control={control}
          name={`rows.${index}.name`}
          label={t('priceList.name', { number })}
          onChangeText={tick}
          style={styles.name}
        />
        {!withUnit && price}
      </Row>
      {withUnit && (
        <Row style={[layout.top, styles.note]}>
          {price}
          <TextField
            control={control}
            name={`rows.${index}.unit`}
            label={t('priceList.unit', { number })}
            placeholder={known?.unit ?? DEFAULT_UNIT}
            onChangeText={tick}
            style={layout.fill}
          />
        </Row>
      )}
      {isMrp && (
        <Text variant="small" style={styles.note}>
          {t('item.mrp')}
        </Text>
      )}
      {!ticked && read?.doubt && !read.alternativePaise && (
        <Text variant="smallLabel" color="warning" style={styles.note}>
          {t(`priceList.doubts.${read.doubt}`)}
        </Text>
      )}
      {repeat && (
        <Text role="alert" variant="smallLabel" color="error" style={styles.note}>
          {t('priceList.repeat')}
        </Text>
      )}
      {read?.alternativePaise && paise === read.ratePaise ? (
        <Text variant="smallLabel" color="warning" style={styles.note}>
          {t('priceList.doubt', { price: formatMoneyShort(read.alternativePaise) })}
        </Text>
      ) : null}
      {ticked && known && !repeat && (
        <Text variant="smallLabel" color="primary" style={styles.note}>
          {describeExistingProduct(known, paise, unit)}
        </Text>
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  // Level with the boxes, and reaching into the margin to leave the name more room.
  tick: {
    alignItems: 'center',
    marginTop: type.smallLabel.lineHeight + space.xs,
    marginLeft: -space.m,
    marginRight: -space.s,
  },
  name: { flex: 2.3 },
  note: { marginLeft: size.touch - space.m },
});
