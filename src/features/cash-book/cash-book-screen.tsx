import { t } from '@/i18n';
import { Screen } from '@/ui/screen';

export function CashBookScreen() {
  return <Screen title={t('cashBook.title')}>{null}</Screen>;
}
