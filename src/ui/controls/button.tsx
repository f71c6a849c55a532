import { memo } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '@/ui/text';
import { colors, radius, size, space, type Color } from '@/ui/theme';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const LABEL_COLOR = {
  main: 'white',
  tinted: 'primary',
  outlined: 'primary',
  plain: 'primary',
  danger: 'error',
} as const satisfies Record<string, Color>;

export type ButtonKind = keyof typeof LABEL_COLOR;

interface Props {
  label: string;
  onPress(): void;
  kind?: ButtonKind;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export const Button = memo(function Button({ label, onPress, kind = 'main', icon, style }: Props) {
  return (
    <Touchable onPress={onPress} style={[styles.button, styles[kind], style]}>
      {icon && <Icon name={icon} color={LABEL_COLOR[kind]} size={20} />}
      <Text
        variant={kind === 'main' ? 'strong' : 'label'}
        color={LABEL_COLOR[kind]}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
});

export const IconButton = memo(function IconButton({
  label,
  icon,
  color,
  onPress,
}: {
  label: string;
  icon: IconName;
  color?: Color;
  onPress(): void;
}) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.icon}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
});

/** A list's main action, over its lower corner. */
export function FloatingButton(props: Pick<Props, 'label' | 'onPress'>) {
  return <Button {...props} icon="plus" style={styles.floating} />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
  main: { minHeight: size.mainAction, backgroundColor: colors.primary, borderRadius: radius.card },
  tinted: { backgroundColor: colors.tint },
  outlined: { backgroundColor: colors.white, borderWidth: 1, borderColor: colors.primary },
  plain: {},
  danger: { backgroundColor: colors.errorTint },
  icon: { alignItems: 'center' },
  floating: {
    position: 'absolute',
    right: space.l,
    bottom: space.l,
    paddingHorizontal: 20,
    boxShadow: '0 2px 6px rgba(0, 0, 0, 0.25)',
  },
});
