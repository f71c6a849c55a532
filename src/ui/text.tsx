import { createContext, use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { colors, font, growing, growth, type, type Color } from './theme';

type Variant = keyof typeof type;
type Align = 'center' | 'right';

interface Props extends TextProps {
  variant?: Variant;
  color?: Color;
  align?: Align;
}

/** Limits how far the text within grows with the owner's text size, so that a bar leaves room for the content. */
export const TextGrowth = createContext<number | undefined>(undefined);

const OWN_LIMITS: Partial<Record<Variant, number>> = growth;

/** Each look is made once: a browser turns it into a class, and would work a plain object out at every draw. */
const looks = new Map<string, TextStyle>();

function lookOf(variant: Variant, color: Color, textAlign?: Align, atMost?: number): TextStyle {
  const key = [variant, color, textAlign, atMost].join();
  if (!looks.has(key)) {
    const { fontSize, lineHeight } = type[variant];
    const sizes = { fontSize: growing(fontSize, atMost), lineHeight: growing(lineHeight, atMost) };
    const look = { ...font, ...type[variant], ...sizes, color: colors[color], textAlign };
    looks.set(key, StyleSheet.create({ look }).look);
  }
  return looks.get(key)!;
}

export function Text({ variant = 'body', color, align, style, ...props }: Props) {
  const atMost = use(TextGrowth) ?? OWN_LIMITS[variant];
  const look = lookOf(variant, color ?? (variant === 'small' ? 'secondary' : 'ink'), align, atMost);
  return <NativeText {...props} maxFontSizeMultiplier={atMost} style={[look, style]} />;
}
