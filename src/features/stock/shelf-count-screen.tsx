import { t } from '@/i18n';
import { Screen } from '@/ui/screen';

export function ShelfCountScreen() {
  return <Screen title={t('stock.title')}>{null}</Screen>;
}
