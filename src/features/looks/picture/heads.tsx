// Everything above the items, in each layout. They follow `documents/html/layouts`.
import { use, type ComponentType } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { inTwos, partyLines, referenceOf } from '@/documents/views/reference';
import type { BillView, Row } from '@/documents/views/types';
import { joinWithDots } from '@/domain/base/format';
import type { Layout } from '@/domain/business/look';
import { Art, box, Inline, Labelled, Lines, Paper, useRule, Words } from './ink';

interface Props {
  view: BillView;
}

function Letterhead({ view: { logo, seller } }: Props) {
  const { primary, layout } = use(Paper);
  const compact = layout === 'compact';
  return (
    <View style={styles.letterhead}>
      {logo && <Art uri={logo} style={layout === 'standard' ? styles.logo : styles.smallLogo} />}
      <View style={box.fill}>
        <Words type={layout === 'standard' ? 'name' : 'title'} color={primary}>
          {seller.name}
        </Words>
        <Lines lines={compact ? [joinWithDots(...seller.details)] : seller.details} />
        <Words type="strong">{seller.gstin}</Words>
      </View>
    </View>
  );
}

function Title({ view, align }: Props & { align: 'center' | 'right' }) {
  return (
    <>
      <Words type="title" align={align}>
        {view.title}
      </Words>
      <Words type="heading" align={align}>
        {view.copyLabels?.original}
      </Words>
      <Words type="strong" align={align}>
        {view.against}
      </Words>
    </>
  );
}

function Parties({ view: { buyer, shipTo, labels }, style }: Props & { style?: StyleProp<ViewStyle> }) {
  return (
    <>
      <View style={[box.fill, style]}>
        <Labelled label={labels.buyer} value={buyer.name} type="lead" />
        <Lines lines={buyer.details} />
      </View>
      {shipTo && (
        <View style={[box.fill, style]}>
          <Words type="heading">{shipTo.label}</Words>
          <Lines lines={shipTo.details} />
        </View>
      )}
    </>
  );
}

const inline = (rows: Row[]) => rows.map((row) => <Inline key={row.label} {...row} />);

function RuledHeader({ view, style }: Props & { style: ViewStyle }) {
  return (
    <View style={[box.split, style, { borderColor: use(Paper).primary }]}>
      <View style={box.fill}>
        <Letterhead view={view} />
      </View>
      <View style={styles.end}>
        <Title view={view} align="right" />
        {inline(referenceOf(view))}
      </View>
    </View>
  );
}

function Standard({ view }: Props) {
  return (
    <>
      <RuledHeader view={view} style={styles.header} />
      <View style={box.split}>
        <Parties view={view} />
        {inTwos(view.facts).map((facts, index) => (
          <View key={index} style={styles.facts}>
            {facts.map((fact) => (
              <View key={fact.label}>
                <Labelled {...fact} align="right" />
              </View>
            ))}
          </View>
        ))}
      </View>
    </>
  );
}

function Boxed({ view }: Props) {
  const rule = useRule();
  const cell = [box.padded, rule('Right', 'Bottom')];
  return (
    <>
      <View>
        <Title view={view} align="center" />
      </View>
      <View style={rule('Top', 'Left')}>
        <View style={box.row}>
          <View style={[styles.half, cell]}>
            <Letterhead view={view} />
          </View>
          <View style={styles.half}>
            {inTwos([...referenceOf(view), ...view.facts]).map((facts, index) => (
              <View key={index} style={styles.cells}>
                {facts.map((fact) => (
                  <View key={fact.label} style={[box.fill, cell]}>
                    <Labelled {...fact} type="strong" />
                  </View>
                ))}
              </View>
            ))}
          </View>
        </View>
        <View style={box.row}>
          <Parties view={view} style={cell} />
        </View>
      </View>
    </>
  );
}

function Compact({ view }: Props) {
  return (
    <>
      <RuledHeader view={view} style={styles.closeHeader} />
      <View>
        {inline(partyLines(view))}
        <View style={styles.along}>{inline(view.facts)}</View>
      </View>
    </>
  );
}

export const HEADS: Record<Layout, ComponentType<Props>> = {
  standard: Standard,
  boxed: Boxed,
  compact: Compact,
};

const styles = StyleSheet.create({
  letterhead: { flexDirection: 'row', gap: 14 },
  logo: { width: 96, height: 80 },
  smallLogo: { width: 64, height: 52 },
  header: { paddingBottom: 16, borderBottomWidth: 2 },
  closeHeader: { paddingBottom: 5, borderBottomWidth: 1.5 },
  end: { alignItems: 'flex-end', maxWidth: '45%' },
  facts: { gap: 8, maxWidth: '24%' },
  half: { width: '50%' },
  cells: { flexDirection: 'row', flexGrow: 1 },
  along: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14 },
});
