import { memo } from 'react';
import { useController, type Control } from 'react-hook-form';
import { quantityWithUnit } from '@/documents/views/line-view';
import { formatMoneyShort, formatQuantity, joinWithDots } from '@/domain/base/format';
import { taxOf } from '@/domain/gst/tax';
import type { Bill, BillLine } from '@/domain/sales/bill';
import type { Credit } from '@/domain/sales/credit-note';
import { isBlankCredit, stepQuantity, type ReturnForm } from '@/domain/sales/return-form';
import { t } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { Switch } from '@/ui/forms/choice';
import { TextField } from '@/ui/forms/field';
import { Stack } from '@/ui/layout';
import { returnWords } from './return-words';

interface Props {
  control: Control<ReturnForm, unknown, unknown>;
  position: number;
  line: BillLine;
  left: Credit;
  byAmount: boolean;
  bill: Bill;
  /** Whether what comes back goes into stock. Null where none is kept. */
  sellable: boolean | null;
  setSellable(position: number, sellable: boolean): void;
}

export const ReturnLine = memo(function ReturnLine({
  control,
  position,
  line,
  left,
  byAmount,
  bill,
  sellable,
  setSellable,
}: Props) {
  const name = `lines.${position}.typed` as const;
  const { field } = useController({ control, name });
  const step = (direction: 1 | -1) =>
    field.onChange(stepQuantity(field.value, direction, line, left.qtyMilli));

  if ((byAmount ? left.paise : left.qtyMilli) === 0) return null;
  const most = byAmount
    ? formatMoneyShort(left.paise)
    : line.isCharge
      ? formatQuantity(left.qtyMilli)
      : quantityWithUnit({ ...line, ...left }, t);
  const limit = t(byAmount && taxOf(line) > 0 ? 'returns.leftWithGst' : 'returns.left', { most });
  const words = returnWords(bill);
  return (
    <Stack gap="xs">
      <TextField
        control={control}
        name={name}
        label={t(byAmount ? 'returns.amountOf' : `${words}.quantityOf`, { name: line.name })}
        hint={joinWithDots(
          line.note,
          limit,
          !byAmount && t(`${words}.soldAt`, { rate: formatMoneyShort(line.ratePaise) }),
        )}
        keypad="number"
        placeholder={byAmount ? '₹' : '0'}
        right={
          !byAmount && (
            <>
              <IconButton
                icon="minus"
                color="primary"
                label={t('returns.less', { name: line.name })}
                onPress={() => step(-1)}
              />
              <IconButton
                icon="plus"
                color="primary"
                label={t('returns.more', { name: line.name })}
                onPress={() => step(1)}
              />
            </>
          )
        }
      />
      {sellable !== null && !byAmount && !isBlankCredit(field.value) && (
        <Switch
          label={t('stock.sellable', { name: line.name })}
          hint={t(sellable ? 'stock.backInStock' : 'stock.notBackInStock')}
          value={sellable}
          onChange={(value) => setSellable(position, value)}
        />
      )}
    </Stack>
  );
});
