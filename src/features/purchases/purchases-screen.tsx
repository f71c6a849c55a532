import { SearchableBills } from '@/features/bills';
import { openNewPurchase } from '@/features/shared/navigation';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { Button } from '@/ui/controls/button';
import { Screen } from '@/ui/screen';

export function PurchasesScreen() {
  const { id } = useBusiness();
  return (
    <Screen
      title={t('purchases.title')}
      footer={<Button icon="plus" label={t('kinds.new.purchase')} onPress={() => openNewPurchase()} />}
    >
      <SearchableBills businessId={id} role="supplier" />
    </Screen>
  );
}
