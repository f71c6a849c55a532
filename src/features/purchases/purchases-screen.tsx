import { t } from '@/i18n';
import { Screen } from '@/ui/screen';

export function PurchasesScreen() {
  return <Screen title={t('purchases.title')}>{null}</Screen>;
}
