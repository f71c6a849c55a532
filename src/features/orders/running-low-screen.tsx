import { t } from '@/i18n';
import { Screen } from '@/ui/screen';

export function RunningLowScreen() {
  return <Screen title={t('orders.title')}>{null}</Screen>;
}
