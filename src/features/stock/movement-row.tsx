import { formatMoneyShort, joinWithDots } from '@/domain/base/format';
import { isNote, type Movement } from '@/domain/stock/movement';
import { useLargeText } from '@/features/shared/use-large-text';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { ListRow } from '@/ui/controls/list';
import { Badge } from '@/ui/controls/status';
import { Text } from '@/ui/text';
import { changeWords, differenceWords, noteTitle, stockQuantityWords } from './stock-words';

function wordsOf(movement: Movement, unit: string) {
  const day = formatDay(movement.date);
  if (isNote(movement)) {
    const { kind, change, note } = movement;
    const found = kind === 'count' && change !== null && differenceWords(change, unit);
    return { title: noteTitle(movement, unit), detail: joinWithDots(day, found, note) };
  }
  const { kind, party, number, costPaise } = movement;
  const cost = costPaise !== null && t('stock.moved.at', { cost: formatMoneyShort(costPaise) });
  return { title: joinWithDots(t(`stock.moved.${kind}`), party), detail: joinWithDots(day, number, cost) };
}

interface Props {
  movement: Movement;
  unit: string;
  onPress(): void;
}

export function MovementRow({ movement, unit, onPress }: Props) {
  const { change, after } = movement;
  const figures = (
    <>
      {isNote(movement) && movement.voided && <Badge tone="bad" label={t('stock.note.voided')} />}
      {change ? (
        <Text variant="strong" color={change > 0 ? 'primary' : 'ink'}>
          {changeWords(change, unit)}
        </Text>
      ) : null}
      {after !== null && (
        <Text variant="small">{t('stock.left', { quantity: stockQuantityWords(after, unit) })}</Text>
      )}
    </>
  );
  return <ListRow {...wordsOf(movement, unit)} right={figures} stacked={useLargeText()} onPress={onPress} />;
}
