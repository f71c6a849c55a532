import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PALETTES } from '@/documents/views/palette';
import { columnWidths, type BillPicture } from '@/documents/views/picture-view';
import type { BillView } from '@/documents/views/types';
import { colors } from '@/ui/theme';
import { Closing } from './closing';
import { Grid } from './grid';
import { HEADS } from './heads';
import { box, Paper, useRule, Words } from './ink';

const MARGIN = 32;
const GUTTER = 24;
const GAPS = { standard: 16, boxed: 8, compact: 6 };

interface Props {
  view: BillView;
  picture: BillPicture;
  /** How much to shrink or enlarge a sheet of this size. Its height is 0 until it has been laid out. */
  scaleFor(width: number, height: number): number;
  onMeasured?(): void;
  /** Called for each logo, signature or QR picture that has been drawn. */
  onLoaded?(): void;
}

/** The bill as its page looks, in plain views, since a phone cannot turn HTML or a PDF into a picture. */
export function BillSheet({ view, picture, scaleFor, onMeasured, onLoaded }: Props) {
  const { layout, colour } = view.look;
  const [height, setHeight] = useState(0);
  const width = picture.tables.length * (picture.tableWidth + GUTTER) - GUTTER + 2 * MARGIN;
  const scale = scaleFor(width, height);
  return (
    <Paper value={{ ...PALETTES[colour], layout, onLoaded }}>
      <View style={[styles.frame, { width: width * scale, height: height * scale }]}>
        <View
          testID="bill-sheet"
          onLayout={({ nativeEvent }) => {
            setHeight(nativeEvent.layout.height);
            onMeasured?.();
          }}
          style={[styles.sheet, { width, gap: GAPS[layout], transform: [{ scale }] }]}
        >
          <Contents view={view} picture={picture} />
        </View>
      </View>
    </Paper>
  );
}

function Contents({ view, picture: { tables, place, isLast } }: Pick<Props, 'view' | 'picture'>) {
  const rule = useRule();
  const Head = HEADS[view.look.layout];
  const widths = columnWidths(view.wide.items);
  return (
    <>
      <Words type="strong" align="center">
        {view.declaration}
      </Words>
      <Words type="title" align="center" color={colors.error}>
        {view.stamp}
      </Words>
      <Head view={view} />
      <View style={styles.tables}>
        {tables.map((table, index) => (
          <View key={index} style={[box.fill, rule('Top', 'Left', 'Right')]}>
            <Grid table={table} widths={widths} />
          </View>
        ))}
      </View>
      {isLast && <Closing view={view} wide={tables.length > 1} />}
      <Words type="quiet" align="center">
        {isLast ? view.footer : null}
      </Words>
      <Words type="lead" align="right">
        {place}
      </Words>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.white },
  sheet: { position: 'absolute', top: 0, left: 0, padding: MARGIN, transformOrigin: 'top left' },
  tables: { flexDirection: 'row', alignItems: 'flex-start', gap: GUTTER },
});
