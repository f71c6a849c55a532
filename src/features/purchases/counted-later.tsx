import { router } from 'expo-router';
import { listCountedLater } from '@/data/purchases/counted-later';
import { t } from '@/i18n';
import { formatDayShort } from '@/i18n/dates';
import { useRead } from '@/state/use-read';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/controls/status';
import { Text } from '@/ui/text';

/** A supplier's bill is often dated days before its goods come, so a count in between would lose them unseen. */
export function CountedLater({ purchaseId }: { purchaseId: string }) {
  const counted = useRead(['countedLater', purchaseId], (db) => listCountedLater(db, purchaseId)).data ?? [];
  if (counted.length === 0) return null;
  const names = counted.map(({ name, date }) => `${name} (${formatDayShort(date)})`).join(', ');
  return (
    <Banner tone="warning" text={t('purchases.countedLater.title', { names })}>
      <Text variant="small">{t('purchases.countedLater.body')}</Text>
      <Button
        kind="outlined"
        label={t('purchases.countedLater.count')}
        onPress={() => router.navigate('/shelf-count')}
      />
    </Banner>
  );
}
