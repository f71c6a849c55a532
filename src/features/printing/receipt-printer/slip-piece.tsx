import { useEffect, useRef, useState } from 'react';
import { Image, StyleSheet, Text, View, type TextStyle } from 'react-native';
import { unitsPerDot } from '@/device/print/shades';
import { QR_DOTS } from '@/documents/escpos/raster';
import type { DrawnBlock, SlipType } from '@/documents/escpos/slip';

// Every size here is in the printer's dots. Below 20, the marks of Indian scripts run together.
const TYPES = {
  small: { size: 20, weight: '400' },
  body: { size: 24, weight: '400' },
  strong: { size: 24, weight: '700' },
  title: { size: 28, weight: '700' },
  large: { size: 36, weight: '700' },
} as const;

const PICTURES = {
  logo: { width: 256, height: 128, alignSelf: 'center' },
  signature: { width: 192, height: 72, alignSelf: 'flex-end' },
  qr: { width: QR_DOTS, height: QR_DOTS, alignSelf: 'center' },
} as const;

const DASH = { length: 6, every: 12 };

/** A phone puts views on the screen a frame or two after React has made them. */
const SETTLE_MS = 50;
/** A picture that never says that it has loaded must not stop the printer for good. */
const PICTURE_MS = 5000;

const dots = (count: number) => count * unitsPerDot();

interface Props {
  blocks: DrawnBlock[];
  across: number;
  onReady(view: View): void;
}

/** A piece of a slip in black on white, with one pixel for each of the printer's dots. */
export function SlipPiece({ blocks, across, onReady }: Props) {
  const paper = useRef<View>(null);
  const [loading, setLoading] = useState(() => blocks.some(({ kind }) => kind === 'picture'));
  useEffect(() => {
    const timer = setTimeout(() => paper.current && onReady(paper.current), loading ? PICTURE_MS : SETTLE_MS);
    return () => clearTimeout(timer);
  }, [loading, onReady]);
  return (
    <View
      ref={paper}
      collapsable={false}
      style={[styles.paper, { width: dots(across), paddingHorizontal: dots(2) }]}
    >
      {blocks.map((block, index) => (
        <Block key={index} block={block} across={across} onLoaded={() => setLoading(false)} />
      ))}
    </View>
  );
}

function Block({ block, across, onLoaded }: { block: DrawnBlock; across: number; onLoaded(): void }) {
  switch (block.kind) {
    case 'gap':
      return <View style={{ height: dots(10) }} />;
    case 'rule':
      return <Rule dashes={block.solid ? 0 : across / DASH.every} />;
    case 'text':
      return (
        <View style={block.framed && { borderWidth: dots(3), padding: dots(4) }}>
          <Words text={block.text} type={block.type} style={{ textAlign: block.align }} />
        </View>
      );
    case 'pair':
      // A figure that does not fit beside its label goes under it, whole.
      return (
        <View style={[styles.pair, { columnGap: dots(12) }]}>
          <Words text={block.label} type={block.type} style={styles.label} />
          <Words text={block.value} type={block.type} style={styles.value} />
        </View>
      );
    case 'picture': {
      const { width, height, alignSelf } = PICTURES[block.role];
      return (
        <Image
          source={{ uri: block.uri }}
          resizeMode="contain"
          fadeDuration={0}
          onLoadEnd={onLoaded}
          style={{ width: dots(width), height: dots(height), marginVertical: dots(6), alignSelf }}
        />
      );
    }
  }
}

/** Each dash is a view, since the platforms draw a dashed border differently, and off the grid of dots. */
function Rule({ dashes }: { dashes: number }) {
  const line = { height: dots(2), marginVertical: dots(10) };
  if (dashes === 0) return <View style={[line, styles.ink]} />;
  return (
    <View style={[line, styles.dashes, { gap: dots(DASH.every - DASH.length) }]}>
      {Array.from({ length: dashes }, (_, index) => (
        <View key={index} style={[styles.ink, { width: dots(DASH.length) }]} />
      ))}
    </View>
  );
}

/** It has no line height of its own, so that a script with tall marks gets the room that its font asks for. */
function Words({ text, type, style }: { text: string; type: SlipType; style: TextStyle }) {
  const { size, weight } = TYPES[type];
  return (
    <Text
      allowFontScaling={false}
      style={[styles.words, { fontSize: dots(size), fontWeight: weight, paddingVertical: dots(1) }, style]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  paper: { position: 'absolute', backgroundColor: 'white', direction: 'ltr' },
  ink: { backgroundColor: 'black' },
  dashes: { flexDirection: 'row' },
  words: { color: 'black', fontVariant: ['tabular-nums'] },
  pair: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  label: { maxWidth: '100%' },
  value: { flexGrow: 1, maxWidth: '100%', textAlign: 'right' },
});
