import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/controls/icon';
import { Touchable } from '@/ui/controls/touchable';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';
import type { LabelProps } from './field';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChoicesProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  ref?: Ref<View>;
}

/** A group of radio buttons, for a few options that are all in view. */
export function Choices<Value>({ label, options, value, onChange, ref }: ChoicesProps<Value>) {
  return (
    <View ref={ref} role="radiogroup" aria-label={label} tabIndex={-1} style={styles.choices}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.choice, chosen && styles.chosen]}
          >
            <Text variant={chosen ? 'strong' : 'label'} color={chosen ? 'white' : 'ink'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

interface SwitchProps extends Omit<LabelProps, 'optional'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so that it is easy to hit. */
export function Switch({ label, hint, value, onChange, style }: SwitchProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={style}
    >
      <Row gap="m">
        <View style={layout.fill}>
          <Text variant="label">{label}</Text>
          {hint ? <Text variant="small">{hint}</Text> : null}
        </View>
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb}>{value && <Icon name="check" color="primary" size={16} />}</View>
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  choice: {
    flexGrow: 1,
    minWidth: 48,
    maxWidth: '100%',
    paddingHorizontal: space.s,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
  track: { width: 52, padding: space.xs, borderRadius: radius.round, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.primary, alignItems: 'flex-end' },
  thumb: {
    ...layout.centred,
    width: 24,
    height: 24,
    borderRadius: radius.round,
    backgroundColor: colors.white,
  },
});
