import { StyleSheet, View } from 'react-native';
import { formatMoneyShort } from '@/domain/base/format';
import { useLargeText } from '@/features/shared/use-large-text';
import { ListRow } from '@/ui/controls/list';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';

export interface ReportLine {
  title: string;
  detail?: string;
  /** Null where there is no figure, and `note` says why. */
  paise: number | null;
  /** Under the figure. */
  note?: string;
  /** The largest figure in its list. With it, the row has a bar of its share of that. */
  most?: number;
  onPress(): void;
}

export function ReportRow({ paise, note, most, ...row }: ReportLine) {
  const share = most && paise && paise > 0 ? paise / most : 0;
  return (
    <View>
      <ListRow
        {...row}
        stacked={useLargeText()}
        right={
          <>
            {paise !== null && <Text variant="strong">{formatMoneyShort(paise)}</Text>}
            {note ? (
              <Text variant="small" color={paise === null ? 'warning' : 'secondary'} align="right">
                {note}
              </Text>
            ) : null}
          </>
        }
      />
      {share > 0 && (
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${100 * share}%` }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', left: space.l, right: space.l, bottom: space.xs, pointerEvents: 'none' },
  bar: { minWidth: space.xs, height: space.xs, borderRadius: radius.round, backgroundColor: colors.primary },
});
