import { useController, type Control } from 'react-hook-form';
import { quantityWithUnit } from '@/documents/line-view';
import type { BillLine } from '@/domain/bill';
import type { Credit, ReturnForm } from '@/domain/credit-note';
import { AppError, attempt } from '@/domain/errors';
import { dotted, formatMoneyShort, formatQuantity } from '@/domain/format';
import { taxOf } from '@/domain/gst';
import { ONE_UNIT } from '@/domain/money';
import { parseQuantity } from '@/domain/typed-numbers';
import { t } from '@/i18n';
import { IconButton } from '@/ui/button';
import { TextField } from '@/ui/field';

interface Props {
  control: Control<ReturnForm, unknown, unknown>;
  position: number;
  line: BillLine;
  left: Credit;
  byAmount: boolean;
}

export function ReturnLine({ control, position, line, left, byAmount }: Props) {
  const name = `lines.${position}.typed` as const;
  const { field } = useController({ control, name });

  function step(units: number) {
    const typed = attempt(() => parseQuantity(field.value));
    const qtyMilli = Math.min((typed instanceof AppError ? 0 : typed) + units * ONE_UNIT, left.qtyMilli);
    field.onChange(qtyMilli > 0 ? formatQuantity(qtyMilli) : '');
  }

  if ((byAmount ? left.paise : left.qtyMilli) === 0) return null;
  const most = byAmount ? formatMoneyShort(left.paise) : quantityWithUnit({ ...line, ...left }, t);
  const limit = t(byAmount && taxOf(line) > 0 ? 'returns.leftWithGst' : 'returns.left', { most });
  return (
    <TextField
      control={control}
      name={name}
      label={t(byAmount ? 'returns.amountOf' : 'returns.quantityOf', { name: line.name })}
      hint={dotted(limit, !byAmount && t('returns.soldAt', { rate: formatMoneyShort(line.ratePaise) }))}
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
  );
}
