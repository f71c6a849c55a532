// What the line's sheet adds on a purchase.
import { useWatch, type Control } from 'react-hook-form';
import { quantityWithUnit } from '@/documents/views/line-view';
import { ONE_UNIT, scale } from '@/domain/base/amounts';
import { formatMoneyShort } from '@/domain/base/format';
import { isPieces } from '@/domain/products/product';
import type { DraftLine } from '@/domain/sales/bill';
import type { LineForm } from '@/domain/sales/bill-forms';
import { t } from '@/i18n';
import { Switch } from '@/ui/forms/choice';
import { TextField } from '@/ui/forms/field';
import { layout, Row } from '@/ui/layout';

interface Props {
  control: Control<LineForm, unknown, unknown>;
  /** Its unit is then the product's, and is not typed. */
  hasProduct: boolean;
  becomesProduct: boolean;
  onPacked(inPacks: boolean): void;
}

export function BoughtFields({ control, hasProduct, becomesProduct, onPacked }: Props) {
  const [unit, inPacks, pack] = useWatch({ control, name: ['unit', 'inPacks', 'packUnit'] });
  return (
    <>
      {!hasProduct && (
        <Row gap="m" style={layout.top}>
          {becomesProduct && (
            <TextField
              control={control}
              name="sellingPaise"
              label={t('purchases.sellingPrice')}
              hint={priceIsFor('purchases.youGet', unit)}
              placeholder="₹"
              keypad="number"
              style={layout.fill}
            />
          )}
          <TextField
            control={control}
            name="unit"
            label={t('item.unit')}
            keypad="plain"
            style={layout.fill}
          />
        </Row>
      )}
      {(hasProduct || becomesProduct) && (
        <Switch label={t('purchases.pack.on')} value={inPacks} onChange={onPacked} />
      )}
      {inPacks && (
        <Row gap="m" style={layout.top}>
          <TextField
            control={control}
            name="packUnit"
            label={t('purchases.pack.name')}
            keypad="plain"
            style={layout.fill}
          />
          <TextField
            control={control}
            name="packSize"
            label={t('purchases.pack.size', { unit, pack })}
            keypad="number"
            style={layout.fill}
          />
        </Row>
      )}
    </>
  );
}

/** Under a price, since a bag's price typed for a kilo is the likeliest slip. */
export const priceIsFor = (words: 'purchases.youPay' | 'purchases.youGet', unit: string): string =>
  t(words, { unit: unit && !isPieces(unit) ? unit : t('purchases.piece') });

/** "That is 100 kg, at ₹40 each." Blank for a line that is not in packs. */
export function packWords(
  line: Pick<DraftLine, 'qtyMilli' | 'ratePaise' | 'packMilli'>,
  unit: string,
): string {
  const { qtyMilli, ratePaise, packMilli } = line;
  if (!packMilli) return '';
  return t('purchases.pack.comesTo', {
    quantity: quantityWithUnit({ qtyMilli: scale(qtyMilli, packMilli, ONE_UNIT), unit }, t),
    price: formatMoneyShort(scale(ratePaise, ONE_UNIT, packMilli)),
  });
}
