import { t } from '@/i18n';
import { Screen } from '@/ui/screen';

export function ProfitScreen() {
  return <Screen title={t('profit.title')}>{null}</Screen>;
}
