import { t } from '@/i18n';
import { Screen } from '@/ui/screen';

export function StockScreen() {
  return <Screen title={t('stock.title')}>{null}</Screen>;
}
