import type { Ref } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { liveRegion } from './live-region';
import { colors, size, space } from './theme';

interface Props extends ViewProps {
  ref?: Ref<View>;
  gap?: keyof typeof space;
}

export function Stack({ gap, style, ...props }: Props) {
  return <View {...props} {...liveRegion(props)} style={[gap && gaps[gap], style]} />;
}

/** With `wrap`, large text moves its children onto more lines. */
export function Row({ gap = 's', wrap, style, ...props }: Props & { wrap?: boolean }) {
  return (
    <View {...props} {...liveRegion(props)} style={[layout.row, gaps[gap], wrap && layout.wrap, style]} />
  );
}

/** Whether the window has room for two panes side by side. */
export const useWide = (): boolean => useWindowDimensions().width >= size.twoPanes;

export function Rule() {
  return <View style={layout.rule} />;
}

const gaps = StyleSheet.create({
  xs: { gap: space.xs },
  s: { gap: space.s },
  m: { gap: space.m },
  l: { gap: space.l },
  xl: { gap: space.xl },
});

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  /** Fills its place whatever it holds. A browser then lays out its content and the rest of the screen apart. */
  pane: { flex: 1, ...Platform.select<object>({ web: { contain: 'strict' } }) },
  grow: { flexGrow: 1 },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  top: { alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  between: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  gutter: { paddingHorizontal: space.l },
  padded: { padding: space.l },
  inset: { padding: space.s + 2 },
  stretch: { alignItems: 'stretch' },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  rule: { height: 1, backgroundColor: colors.rule },
});
