import { Platform, type TextStyle } from 'react-native';

/** Light only: the owner reads it in sunlight, and the bill is paper. */
export const colors = {
  ink: '#14181B',
  secondary: '#444B52',
  primary: '#0B5D3B',
  warning: '#7A4100',
  error: '#A31515',
  white: '#FFFFFF',
  tint: '#E7F3EC',
  warningTint: '#FDF0DC',
  errorTint: '#FCE8E8',
  ground: '#F1F3F2',
  rule: '#E3E6E4',
  outline: '#7C858C',
  softOutline: '#C5CBC8',
  scrim: 'rgba(20, 24, 27, 0.5)',
} as const;

export type Color = keyof typeof colors;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const radius = { control: 12, card: 16, round: 999 } as const;

export const size = {
  touch: 48,
  mainAction: 56,
  /** The widest that a column of reading or typing gets. */
  column: 680,
  /** From this width a screen may put two panes side by side. */
  twoPanes: 840,
} as const;

export const font: TextStyle = {
  fontFamily: Platform.select({ web: 'Roboto, system-ui, sans-serif' }),
  fontVariant: ['tabular-nums'],
};

// Lines are tall enough for Devanagari's vowel signs.
export const type = {
  total: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 23, fontWeight: '700' },
  label: { fontSize: 16, lineHeight: 23, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 23 },
  smallLabel: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  small: { fontSize: 14, lineHeight: 20 },
} as const satisfies Record<string, TextStyle>;

/** The most that the owner's text size may enlarge text that is already large, bars that never scroll away, and lists that share a short screen. */
export const growth = { total: 1.4, title: 1.6, bar: 1.25, footer: 1.5, crowded: 1.5 } as const;

/** A size that follows the owner's text size. A phone does that by itself, but a browser only for sizes in rem. */
export function scalableSize(points: number, maxScale?: number): number {
  if (Platform.OS !== 'web') return points;
  const rem = `${points / 16}rem`;
  return (maxScale ? `min(${rem}, ${points * maxScale}px)` : rem) as unknown as number;
}
