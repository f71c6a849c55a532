import type { Bill } from '@/domain/bill';
import { AppError } from '@/domain/errors';
import { formatMoney, formatMoneyShort } from '@/domain/format';
import { taxOf } from '@/domain/gst';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { layout, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';

/** The live total, or why there is none. */
export function Total({ bill }: { bill: Bill | AppError }) {
  if (bill instanceof AppError && bill.code !== 'noLines') {
    return (
      <Text role="alert" variant="smallLabel" color="error" style={layout.fill}>
        {describeError(bill)}
      </Text>
    );
  }
  const [total, tax] = bill instanceof AppError ? [0, 0] : [bill.grandTotal, taxOf(bill)];
  return (
    <Stack aria-live="polite" style={layout.grow}>
      <Text variant="small">
        {tax > 0 ? t('editor.totalWithGst', { gst: formatMoney(tax) }) : t('editor.total')}
      </Text>
      <Text variant="total">{formatMoneyShort(total)}</Text>
    </Stack>
  );
}
