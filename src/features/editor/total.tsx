import { AppError } from '@/domain/base/errors';
import { formatMoney, formatMoneyShort } from '@/domain/base/format';
import { taxOf } from '@/domain/gst/tax';
import type { Bill } from '@/domain/sales/bill';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { Icon, type IconName } from '@/ui/controls/icon';
import { layout, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';

/** The live total, or why there is none. With an `icon` it is narrow, and leaves out the tax. */
export function Total({ bill, icon }: { bill: Bill | AppError; icon?: IconName }) {
  if (bill instanceof AppError && bill.code !== 'noLines') {
    return (
      <Text role="alert" variant="smallLabel" color="error" style={!icon && layout.fill}>
        {describeError(bill)}
      </Text>
    );
  }
  const [total, tax] = bill instanceof AppError ? [0, 0] : [bill.grandTotal, taxOf(bill)];
  return (
    <Stack aria-live="polite" style={layout.grow}>
      <Row gap="xs">
        <Text variant="small">
          {tax > 0 && !icon ? t('editor.totalWithGst', { gst: formatMoney(tax) }) : t('editor.total')}
        </Text>
        {icon && <Icon name={icon} color="primary" size={18} />}
      </Row>
      <Text variant="total">{formatMoneyShort(total)}</Text>
    </Stack>
  );
}
