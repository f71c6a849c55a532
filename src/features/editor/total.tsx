import { AppError } from '@/domain/base/errors';
import { formatMoney, formatMoneyShort } from '@/domain/base/format';
import { taxOf } from '@/domain/gst/tax';
import type { Bill } from '@/domain/sales/bill';
import { useLargeText } from '@/features/shared/use-large-text';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { Icon, type IconName } from '@/ui/controls/icon';
import { layout, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';

interface Props {
  bill: Bill | AppError;
  icon?: IconName;
  /** The amount stands beside its label. */
  inline?: boolean;
}

/** The live total, or why there is none. With an `icon` or large text it leaves out the tax, to stay narrow. */
export function Total({ bill, icon, inline }: Props) {
  const largeText = useLargeText();
  if (bill instanceof AppError && bill.code !== 'noLines') {
    return (
      <Text role="alert" variant="smallLabel" color="error" style={!icon && layout.fill}>
        {describeError(bill)}
      </Text>
    );
  }
  const [total, tax] = bill instanceof AppError ? [0, 0] : [bill.grandTotal, taxOf(bill)];
  const stated = bill instanceof AppError ? null : bill.supplierTotal;
  return (
    <Stack aria-live="polite" style={[layout.grow, inline && [layout.row, layout.between]]}>
      <Row gap="xs">
        <Text variant="small">
          {tax > 0 && !icon && !largeText
            ? t('editor.totalWithGst', { gst: formatMoney(tax) })
            : t('editor.total')}
        </Text>
        {icon && <Icon name={icon} color="primary" size={18} />}
      </Row>
      <Text variant="total">{formatMoneyShort(total)}</Text>
      {typeof stated === 'number' && stated !== total && (
        <Text variant="smallLabel" color="warning">
          {t('purchases.differs.live', { stated: formatMoneyShort(stated) })}
        </Text>
      )}
    </Stack>
  );
}
