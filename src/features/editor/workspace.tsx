import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { isWithSupplier } from '@/domain/sales/kinds';
import { useCategories } from '@/features/products';
import { useBackCloses } from '@/features/shared/use-back-closes';
import { useLargeText } from '@/features/shared/use-large-text';
import { useBusiness } from '@/state/setup';
import { ShieldAfterLoss } from '@/ui/controls/double-tap-shield';
import { layout, useWide } from '@/ui/layout';
import { useCovered } from '@/ui/overlays/overlay';
import { TextGrowth } from '@/ui/text';
import { colors, growth, space } from '@/ui/theme';
import { LineList, type LineListProps } from './lines/line-list';
import { HeldScans, type HeldScan } from './shelf/held-scans';
import { ProductSearch } from './shelf/product-search';
import { OnBill, quantitiesOf } from './shelf/quantity-badge';
import { Shelf } from './shelf/shelf';

const BILL_PANE_WIDTH = 420;
/** Below this height the tiles give up a row to the bill's lines. */
const TALL_PHONE = 720;

interface Props extends Omit<LineListProps, 'header'> {
  tableRow: ReactNode;
  /** The customer, the discount and the date. */
  details: ReactNode;
}

/** The bill's lines and the products to add: one above the other on a phone, side by side in a wide window. */
export function Workspace({ tableRow, details, ...list }: Props) {
  const { draft, actions } = list;
  const { width, height } = useWindowDimensions();
  const [searching, setSearching] = useState(false);
  useBackCloses(searching, () => setSearching(false));
  const [wide, covered] = [useWide(), useCovered()];

  const { held } = actions;
  // One customer's packets must not reach the next one's bill. They wait with their own, as on another table.
  const [heldByDraft] = useState(() => new Map<string, HeldScan[]>());
  useEffect(() => {
    held.set(heldByDraft.get(draft.id) ?? []);
    heldByDraft.delete(draft.id);
    return () => void (held.get().length > 0 && heldByDraft.set(draft.id, held.get()));
  }, [held, heldByDraft, draft.id]);
  const buying = isWithSupplier(draft);
  // Answering a held scan takes the focus, so the search then starts afresh, ready for a scanner's next code.
  const heldCount = held.useValue().length;
  const [search, setSearch] = useState({ key: 0, heldCount });
  if (!covered && search.heldCount !== heldCount)
    setSearch({ key: search.key + Number(heldCount < search.heldCount), heldCount });
  const heldScans = !covered && (
    <View style={styles.held}>
      <TextGrowth value={growth.bar}>
        <HeldScans held={held} onResolve={actions.resolveScan} />
      </TextGrowth>
    </View>
  );
  const onBill = useMemo(() => quantitiesOf(draft.lines), [draft.lines]);
  const business = useBusiness();
  const categories = useCategories(business.id);
  const [short, largeText] = [height < TALL_PHONE, useLargeText()];
  const crowded = short && !wide;
  const listGrowth = crowded ? growth.crowded : undefined;
  const chips = <TextGrowth value={growth.bar}>{details}</TextGrowth>;
  // Where they would leave the lines too little room, they scroll with them.
  const chipsScroll = crowded && (largeText || (business.tables > 0 && !buying));
  // With categories it has one height, so that their chips stay under the thumb however many tiles each has.
  const lowShelf =
    categories.length > 0
      ? ({ height: largeText ? '58%' : '48%' } as const)
      : ({ maxHeight: short && !largeText ? '41%' : '48%' } as const);

  return (
    <View style={[layout.fill, wide && styles.panes]}>
      {(wide || !searching) && (
        <View style={wide ? styles.billPane : layout.fill}>
          {tableRow}
          {!chipsScroll && chips}
          <TextGrowth value={listGrowth}>
            <LineList {...list} header={chipsScroll && chips} />
          </TextGrowth>
          <ShieldAfterLoss count={draft.lines.length} />
        </View>
      )}
      {!wide && heldScans}
      <View style={[styles.shelf, wide || searching ? layout.fill : lowShelf]}>
        {wide && heldScans}
        <OnBill value={onBill}>
          {searching ? (
            <ProductSearch
              buying={buying}
              key={search.key}
              actions={actions}
              onClose={() => setSearching(false)}
            />
          ) : (
            <TextGrowth value={listGrowth}>
              <Shelf
                width={wide ? width - BILL_PANE_WIDTH : width}
                categories={categories}
                buying={buying}
                actions={actions}
                setSearching={setSearching}
              />
            </TextGrowth>
          )}
        </OnBill>
      </View>
      <ShieldAfterLoss count={Number(covered)} />
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row-reverse' },
  billPane: { width: BILL_PANE_WIDTH },
  shelf: { backgroundColor: colors.ground },
  held: { paddingHorizontal: space.m },
});
