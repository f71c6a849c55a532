import { createContext, use } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { colors, font, growing, growth, type, type Color } from './theme';

type Variant = keyof typeof type;

interface Props extends TextProps {
  variant?: Variant;
  color?: Color;
  align?: 'center' | 'right';
}

/** Limits how far the text within grows with the owner's text size, so that a bar leaves room for the content. */
export const TextGrowth = createContext<number | undefined>(undefined);

const OWN_LIMITS: Partial<Record<Variant, number>> = growth;

export function Text({ variant = 'body', color, align, style, ...props }: Props) {
  const tone = color ?? (variant === 'small' ? 'secondary' : 'ink');
  const atMost = use(TextGrowth) ?? OWN_LIMITS[variant];
  const { fontSize, lineHeight } = type[variant];
  const look: TextStyle = {
    ...font,
    ...type[variant],
    fontSize: growing(fontSize, atMost),
    lineHeight: growing(lineHeight, atMost),
    color: colors[tone],
    textAlign: align,
  };
  return <NativeText {...props} maxFontSizeMultiplier={atMost} style={[look, style]} />;
}
