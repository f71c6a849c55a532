import { formatMoneyShort } from '@/domain/base/format';
import { t } from '@/i18n';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

interface Props {
  label?: string;
  /** Undefined while it is being read. */
  paise: number | undefined;
  format?(paise: number): string;
}

/** What a list adds up to, in its screen's footer. */
export function Total({ label = t('profit.total'), paise, format = formatMoneyShort }: Props) {
  return (
    <Row wrap style={layout.between}>
      <Text variant="label" style={layout.shrink}>
        {label}
      </Text>
      <Text variant="total">{paise === undefined ? '…' : format(paise)}</Text>
    </Row>
  );
}
