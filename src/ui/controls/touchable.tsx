import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { onKey } from '@/ui/keys';
import { size } from '@/ui/theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: large enough for a thumb, and it shows the press. */
export function Touchable({ role = 'button', style, onPress, ...props }: Props) {
  return (
    <Pressable
      {...props}
      {...(role === 'button' ? null : onKey(' ', onPress))}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
