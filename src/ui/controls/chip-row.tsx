import { FlatList, StyleSheet, View } from 'react-native';
import type { Option } from '@/ui/forms/choice';
import { Text, TextGrowth } from '@/ui/text';
import { colors, growth, radius, space } from '@/ui/theme';
import { Touchable } from './touchable';

export interface ChipOption<Value> extends Option<Value> {
  /** What a screen reader says, if not the label. */
  name?: string;
  /** A second line, which also makes the chip stand out. */
  detail?: string;
}

interface Props<Value> {
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | undefined;
  /** Also called when the chosen chip is tapped again. */
  onChange(value: Value): void;
}

/** Radio buttons in one row that scrolls sideways, for options that the owner may have many of. */
export function ChipRow<Value>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <TextGrowth value={growth.bar}>
        <FlatList
          horizontal
          data={options}
          extraData={value}
          keyExtractor={(option) => String(option.value)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.row}
          renderItem={({ item }) => <Chip {...item} chosen={item.value === value} onChange={onChange} />}
        />
      </TextGrowth>
    </View>
  );
}

type ChipProps<Value> = ChipOption<Value> & Pick<Props<Value>, 'onChange'> & { chosen: boolean };

function Chip<Value>({ value, label, name = label, detail, chosen, onChange }: ChipProps<Value>) {
  const color = chosen ? 'white' : 'ink';
  return (
    <Touchable
      role="radio"
      aria-label={name}
      accessibilityHint={detail}
      aria-checked={chosen}
      onPress={() => onChange(value)}
      style={[styles.chip, Boolean(detail) && styles.marked, chosen && styles.chosen]}
    >
      <Text variant="smallLabel" color={color} align="center">
        {label}
      </Text>
      {detail ? (
        <Text variant="small" color={color} align="center">
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.s, paddingHorizontal: space.m, paddingBottom: space.xs },
  chip: {
    minWidth: 60,
    paddingHorizontal: space.s,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.white,
  },
  marked: { borderColor: colors.primary, backgroundColor: colors.tint },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
});
