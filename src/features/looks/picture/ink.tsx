// What a bill's picture is drawn with. It stands for paper, so nothing in it follows the owner's text size.
import { createContext, use } from 'react';
import { Image, StyleSheet, Text, type ImageStyle, type StyleProp, type TextStyle } from 'react-native';
import { fromTheLeft } from '@/documents/text/message';
import { PALETTES, type Palette } from '@/documents/views/palette';
import type { Row } from '@/documents/views/types';
import type { Layout } from '@/domain/business/look';
import { colors, font } from '@/ui/theme';

export const Paper = createContext<Palette & { layout: Layout; onLoaded?(): void }>({
  ...PALETTES.green,
  layout: 'standard',
});

const TYPES = StyleSheet.create({
  name: { fontSize: 27, lineHeight: 38, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  lead: { fontSize: 16, lineHeight: 23, fontWeight: '700' },
  strong: { fontWeight: '700' },
  body: {},
  quiet: { color: colors.secondary },
  heading: { fontSize: 12, lineHeight: 18, fontWeight: '500', color: colors.secondary },
  note: { fontSize: 11.5, lineHeight: 15, color: colors.secondary },
});

interface WordsProps {
  children: string | null | undefined;
  type?: keyof typeof TYPES;
  align?: TextStyle['textAlign'];
  color?: string;
}

export function Words({ children, type = 'body', align = 'left', color }: WordsProps) {
  if (!children) return null;
  return (
    <Text
      allowFontScaling={false}
      style={[styles.words, TYPES[type], { textAlign: align }, !!color && { color }]}
    >
      {fromTheLeft(children)}
    </Text>
  );
}

export function Lines({ lines }: { lines: string[] }) {
  return lines.map((line, index) => (
    <Words key={index} type="quiet">
      {line}
    </Words>
  ));
}

export function Labelled({ label, value, align, type }: Row & Pick<WordsProps, 'align' | 'type'>) {
  return (
    <>
      <Words type="heading" align={align}>
        {label}
      </Words>
      <Words type={type} align={align}>
        {value}
      </Words>
    </>
  );
}

export function Inline({ label, value }: Row) {
  return (
    <Text allowFontScaling={false} style={[styles.words, TYPES.quiet]}>
      {label} <Words type="strong">{value}</Words>
    </Text>
  );
}

export function Art({ uri, style }: { uri: string; style: StyleProp<ImageStyle> }) {
  const { onLoaded } = use(Paper);
  return <Image source={{ uri }} resizeMode="contain" fadeDuration={0} onLoadEnd={onLoaded} style={style} />;
}

/** The boxed layout's rule on these sides of a view. The other layouts have none. */
export function useRule() {
  const { layout, primary } = use(Paper);
  return (...sides: ('Top' | 'Right' | 'Bottom' | 'Left')[]) =>
    layout === 'boxed' && {
      borderColor: primary,
      ...Object.fromEntries(sides.map((side) => [`border${side}Width`, 1])),
    };
}

export const box = StyleSheet.create({
  row: { flexDirection: 'row' },
  split: { flexDirection: 'row', gap: 24 },
  fill: { flex: 1 },
  padded: { paddingVertical: 6, paddingHorizontal: 9 },
});

const styles = StyleSheet.create({
  words: { ...font, fontSize: 14, lineHeight: 20, color: colors.ink },
});
