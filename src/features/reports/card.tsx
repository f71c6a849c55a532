import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/controls/icon';
import { Touchable } from '@/ui/controls/touchable';
import { layout, Stack } from '@/ui/layout';
import { colors, radius, space } from '@/ui/theme';

interface Props {
  tone?: 'good' | 'bad' | 'warning' | 'neutral';
  /** Two stand side by side. */
  half?: boolean;
  onPress(): void;
  children: ReactNode;
}

/** A figure that opens what is behind it. */
export function Card({ tone = 'neutral', half, onPress, children }: Props) {
  return (
    <Touchable onPress={onPress} style={[styles.card, styles[tone], half && styles.half]}>
      <Stack style={[layout.grow, layout.shrink]}>{children}</Stack>
      <Icon name="right" color="secondary" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingLeft: space.m,
    paddingRight: space.xs,
    paddingVertical: space.s,
    borderRadius: radius.control,
  },
  half: { flexGrow: 1, minWidth: '48.5%' },
  good: { backgroundColor: colors.tint },
  bad: { backgroundColor: colors.errorTint },
  warning: { backgroundColor: colors.warningTint },
  neutral: { backgroundColor: colors.ground },
});
