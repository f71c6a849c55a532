import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '@/i18n';
import { Button, IconButton } from '@/ui/button';
import { ShieldAfterLoss } from '@/ui/double-tap-shield';
import { layout, Row, useWide } from '@/ui/layout';
import { useCovered } from '@/ui/overlay';
import { SearchButton } from '@/ui/search-box';
import { TextGrowth } from '@/ui/text';
import { colors, growth, space } from '@/ui/theme';
import { useBackCloses } from '@/widgets/use-back-closes';
import { LineList, type LineListProps } from './line-list';
import { ProductSearch } from './product-search';
import { quantitiesOf } from './quantity-badge';
import { Tiles } from './tiles';

const BILL_PANE_WIDTH = 420;

interface Props extends LineListProps {
  /** What stands above the lines. */
  children: ReactNode;
}

/** The bill's lines and the products to add: one above the other on a phone, side by side in a wide window. */
export function Workspace({ children, ...list }: Props) {
  const { draft, actions } = list;
  const { width } = useWindowDimensions();
  const [searching, setSearching] = useState(false);
  useBackCloses(searching, () => setSearching(false));
  const [wide, covered] = [useWide(), useCovered()];
  const quantities = quantitiesOf(draft.lines);

  return (
    <View style={[layout.fill, wide && styles.panes]}>
      {(wide || !searching) && (
        <View style={wide ? styles.billPane : layout.fill}>
          <TextGrowth value={growth.bar}>{children}</TextGrowth>
          <LineList {...list} />
          <ShieldAfterLoss count={draft.lines.length} />
        </View>
      )}
      <View style={[styles.shelf, wide || searching ? layout.fill : styles.lowShelf]}>
        {searching ? (
          <ProductSearch quantities={quantities} actions={actions} onClose={() => setSearching(false)} />
        ) : (
          <>
            <TextGrowth value={growth.bar}>
              <Row gap="xs" style={styles.bar}>
                <SearchButton label={t('editor.addItem')} onPress={() => setSearching(true)} />
                <IconButton icon="barcode" color="primary" label={t('barcode.scan')} onPress={actions.scan} />
                <Button kind="outlined" label={t('editor.newItem')} onPress={() => actions.addNew()} />
              </Row>
            </TextGrowth>
            <Tiles
              quantities={quantities}
              width={wide ? width - BILL_PANE_WIDTH : width}
              onAdd={actions.addProduct}
            />
          </>
        )}
      </View>
      <ShieldAfterLoss count={Number(covered)} />
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row-reverse' },
  billPane: { width: BILL_PANE_WIDTH },
  shelf: { backgroundColor: colors.ground },
  lowShelf: { maxHeight: '48%' },
  bar: { paddingHorizontal: space.m, paddingTop: space.s, paddingBottom: space.xs },
});
