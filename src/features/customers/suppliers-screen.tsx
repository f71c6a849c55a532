import { t } from '@/i18n';
import { Screen } from '@/ui/screen';

export function SuppliersScreen() {
  return <Screen title={t('suppliers.title')}>{null}</Screen>;
}
