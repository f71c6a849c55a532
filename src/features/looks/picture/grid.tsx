import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Cell, Table } from '@/documents/views/types';
import { colors } from '@/ui/theme';
import { box, Paper, useRule, Words } from './ink';

interface Props {
  table: Table;
  /** Null for a column that takes a share of the spare width. */
  widths: (number | null)[];
}

export function Grid({ table: { columns, rows }, widths }: Props) {
  const { layout, primary, tint } = use(Paper);
  const rule = useRule();
  const compact = layout === 'compact';

  const cells = (row: Cell[], isHeading: boolean) =>
    row.map(({ text, note }, index) => {
      const { kind } = columns[index]!;
      const [width, align] = [widths[index], kind === 'figure' ? 'right' : 'left'] as const;
      const type = isHeading ? 'heading' : kind === 'name' && !compact ? 'strong' : 'body';
      return (
        <View
          key={index}
          style={[
            styles.cell,
            compact && styles.close,
            width ? { width } : box.fill,
            index > 0 && rule('Left'),
          ]}
        >
          <Words type={type} align={align} color={isHeading ? primary : undefined}>
            {text}
          </Words>
          <Words type="note" align={align}>
            {note}
          </Words>
        </View>
      );
    });

  const headings = columns.map(({ heading }) => ({ text: heading }));
  const headingStyle = compact ? { borderBottomWidth: 1, borderColor: primary } : { backgroundColor: tint };
  return (
    <View>
      <View style={[box.row, headingStyle, rule('Bottom')]}>{cells(headings, true)}</View>
      {rows.map((row, index) => (
        <View key={index} style={[styles.row, index === rows.length - 1 && rule('Bottom')]}>
          {cells(row, false)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.rule, overflow: 'hidden' },
  cell: { paddingVertical: 4, paddingHorizontal: 5 },
  close: { paddingVertical: 1 },
});
