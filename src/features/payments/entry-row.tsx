import { StyleSheet } from 'react-native';
import type { NamedEntry } from '@/data/money/entries';
import { formatMoneyShort, joinWithDots } from '@/domain/base/format';
import { flowOf } from '@/domain/money/entry';
import { useLargeText } from '@/features/shared/use-large-text';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { ListRow } from '@/ui/controls/list';
import { Badge } from '@/ui/controls/status';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { openEntry } from './entry-sheet';
import { entryMethod, entryName, entrySubject } from './entry-summary';

/** An entry in a list of money. What went out has a minus, unless the list is `unsigned`. A tap opens it. */
export function EntryRow({ entry, unsigned }: { entry: NamedEntry; unsigned?: boolean }) {
  const stacked = useLargeText();
  const open = useAction(() => openEntry(entry.id));
  const voided = entry.voidedAt !== null;
  return (
    <ListRow
      title={[entryName(entry), entryMethod(entry), entry.billNumber].filter(Boolean).join(', ')}
      detail={joinWithDots(entrySubject(entry), formatDay(entry.date), entry.note)}
      stacked={stacked}
      onPress={open}
      right={
        <>
          <Text variant="strong" color={voided ? 'secondary' : 'ink'} style={voided && styles.struck}>
            {formatMoneyShort(unsigned ? Math.abs(entry.amount) : flowOf(entry))}
          </Text>
          {voided && <Badge tone="bad" label={t('entry.voided')} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
