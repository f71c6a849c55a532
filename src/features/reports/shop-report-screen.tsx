import { t } from '@/i18n';
import { Screen } from '@/ui/screen';

export function ShopReportScreen() {
  return <Screen title={t('profit.title')}>{null}</Screen>;
}
