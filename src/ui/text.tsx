import { Text as NativeText, type TextProps } from 'react-native';
import { colors, font, type, type Color } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof type;
  color?: Color;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: Props) {
  const tone = color ?? (variant === 'small' ? 'secondary' : 'ink');
  return (
    <NativeText {...props} style={[font, type[variant], { color: colors[tone], textAlign: align }, style]} />
  );
}
