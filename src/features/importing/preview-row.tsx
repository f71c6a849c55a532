import { StyleSheet, View } from 'react-native';
import { joinWithDots } from '@/domain/base/format';
import type { Change, RowProblem } from '@/domain/importing/matching';
import { t } from '@/i18n';
import { describeRowProblem } from '@/i18n/errors';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/theme';

interface Props<Details> {
  item: Change<Details> | RowProblem;
  facts(details: Details): string[];
}

export function PreviewRow<Details extends { name: string }>({ item, facts }: Props<Details>) {
  const failed = 'error' in item;
  return (
    <View accessible style={styles.row}>
      <Text variant="label" color={failed ? (item.cellOnly ? 'warning' : 'error') : 'ink'}>
        {failed ? joinWithDots(t('sheets.row', { row: item.row }), item.name) : item.after.name}
      </Text>
      <Text variant="small">{failed ? describeRowProblem(item) : describeChange(item, facts)}</Text>
      {failed && item.cellOnly && <Text variant="small">{t('sheets.restComesIn')}</Text>}
    </View>
  );
}

/** Every detail of a new product or customer, but only what changes of an existing one. */
function describeChange<Details extends { name: string }>(
  { before, after }: Change<Details>,
  facts: Props<Details>['facts'],
) {
  if (!before) return joinWithDots(...facts(after));
  const was = [before.name, ...facts(before)];
  const blank = t('sheets.blank');
  return joinWithDots(
    ...[after.name, ...facts(after)].map(
      (now, at) => now !== was[at] && `${was[at] || blank} → ${now || blank}`,
    ),
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
});
