import { createContext, use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { liveRegion } from './live-region';
import { colors, font, scalableSize, growth, type, type Color } from './theme';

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

/**
 * Each style is created once: a browser turns it into a CSS class, but would convert a plain object at every
 * render.
 */
const styleCache = new Map<string, TextStyle>();

function textStyleOf(variant: Variant, color: Color, textAlign?: Align, maxScale?: number): TextStyle {
  const key = [variant, color, textAlign, maxScale].join();
  if (!styleCache.has(key)) {
    const { fontSize, lineHeight } = type[variant];
    const sizes = {
      fontSize: scalableSize(fontSize, maxScale),
      lineHeight: scalableSize(lineHeight, maxScale),
    };
    const textStyle = { ...font, ...type[variant], ...sizes, color: colors[color], textAlign };
    styleCache.set(key, StyleSheet.create({ textStyle }).textStyle);
  }
  return styleCache.get(key)!;
}

export function Text({ variant = 'body', color, align, style, ...props }: Props) {
  const maxScale = use(TextGrowth) ?? OWN_LIMITS[variant];
  const textStyle = textStyleOf(
    variant,
    color ?? (variant === 'small' ? 'secondary' : 'ink'),
    align,
    maxScale,
  );
  return (
    <NativeText
      {...props}
      {...liveRegion(props)}
      maxFontSizeMultiplier={maxScale}
      style={[textStyle, style]}
    />
  );
}
