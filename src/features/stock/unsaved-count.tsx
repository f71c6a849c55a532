import { router } from 'expo-router';
import { getShelfCount } from '@/data/stock/shelf-count';
import { isEmptyShelf } from '@/domain/stock/shelf-count';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { Icon } from '@/ui/controls/icon';
import { ActionRow } from '@/ui/controls/list';

/** A shelf count that was left, or that a restart cut short. */
export function UnsavedCount() {
  const { id } = useBusiness();
  const shelf = useRead(['shelfCount', id], (db) => getShelfCount(db, id)).data;
  if (!shelf || isEmptyShelf(shelf)) return null;
  return (
    <ActionRow
      title={t('stock.shelf.resume')}
      detail={t('stock.shelf.soFar', { count: shelf.counted.length })}
      left={<Icon name="warning" color="warning" />}
      right={<Icon name="right" color="secondary" />}
      onPress={() => router.navigate('/shelf-count')}
    />
  );
}
