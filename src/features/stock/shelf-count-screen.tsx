import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { findScannedCode } from '@/data/products/find-order';
import { getShelfCount } from '@/data/stock/shelf-count';
import { codesAtEnd } from '@/domain/products/barcode';
import type { Product } from '@/domain/products/product';
import { isEmptyShelf, type Counted, type ShelfCount } from '@/domain/stock/shelf-count';
import { ScannerKeys } from '@/features/scanning';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import { useReadOnce } from '@/state/use-read';
import { Button } from '@/ui/controls/button';
import { Banner, Message } from '@/ui/controls/status';
import { SearchBox } from '@/ui/forms/search-box';
import { layout, Row, Stack } from '@/ui/layout';
import { OpeningScreen } from '@/ui/opening-screen';
import { showError } from '@/ui/overlays/notice';
import { present } from '@/ui/overlays/present';
import { Screen } from '@/ui/screen';
import { space } from '@/ui/theme';
import { useAction } from '@/ui/use-action';
import { typeCount } from './shelf/count-sheet';
import { ShelfCamera } from './shelf/shelf-camera';
import { CountedRow, UnknownCode } from './shelf/shelf-rows';
import { ShelfSearch } from './shelf/shelf-search';
import { useFinishShelf } from './shelf/use-finish-shelf';
import { useShelf } from './shelf/use-shelf';

export function ShelfCountScreen() {
  const { id } = useBusiness();
  const kept = useReadOnce((db) => getShelfCount(db, id));
  if (kept.data) return <Counting kept={kept.data} />;
  return <OpeningScreen title={t('stock.shelf.title')} {...kept} />;
}

function Counting({ kept }: { kept: ShelfCount }) {
  const business = useBusiness();
  const database = useDatabase();
  const shelf = useShelf(kept);
  const count = shelf.useValue();
  const save = useFinishShelf(shelf, count);
  const [query, setQuery] = useState('');
  /** The unknown code whose product is being looked for. */
  const [identifying, identify] = useState<string | null>(null);

  const scan = (code: string) => void shelf.scan(code).catch(showError);
  const openCamera = useAction(() =>
    present((onDone) => <ShelfCamera shelf={shelf} onClose={() => onDone(null)} />),
  );
  const type = useCallback((product: Counted) => typeCount(shelf, product), [shelf]);

  /** A scanner that works as a keyboard types the code and then Enter. The box empties at once, for the next. */
  async function submit(typed: string) {
    const isScan = codesAtEnd(typed).likely !== undefined;
    if (isScan) setQuery('');
    const code = await database.read((db) => findScannedCode(db, business.id, typed));
    if (!code) return;
    if (!isScan) setQuery('');
    await shelf.scan(code);
  }

  const choose = useAction(async (product: Product) => {
    if (identifying) await shelf.identify(identifying, product);
    else if (!(await typeCount(shelf, { ...product, productId: product.id }))) return;
    identify(null);
    setQuery('');
  });

  const searching = query.trim() !== '' || identifying !== null;
  const hasCounts = count.counted.length > 0;
  const footer = !searching && (
    <Row style={layout.stretch}>
      <Button
        kind={hasCounts ? 'tinted' : 'main'}
        icon="barcode"
        label={t('barcode.scan')}
        onPress={openCamera}
        style={layout.half}
      />
      {hasCounts && <Button label={t('common.save')} onPress={save} style={layout.half} />}
    </Row>
  );
  return (
    <Screen
      title={t('stock.shelf.title')}
      detail={hasCounts ? t('stock.shelf.soFar', { count: count.counted.length }) : undefined}
      footer={footer}
    >
      <ScannerKeys onScan={scan} />
      <Stack gap="s" style={styles.search}>
        <SearchBox
          label={t('products.search')}
          value={query}
          onChangeText={setQuery}
          blurOnSubmit={false}
          onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text.trim()).catch(showError)}
        />
        {identifying && (
          <Banner tone="neutral" text={t('stock.shelf.which', { code: identifying })}>
            <Button kind="outlined" label={t('common.cancel')} onPress={() => identify(null)} />
          </Banner>
        )}
      </Stack>
      {searching ? (
        <ShelfSearch query={query} count={count} onChoose={choose} />
      ) : (
        <FlatList
          data={count.counted}
          keyExtractor={({ productId }) => productId}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={
            <>
              {count.unknown.map((each) => (
                <UnknownCode key={each.code} shelf={shelf} scan={each} onIdentify={identify} />
              ))}
            </>
          }
          ListEmptyComponent={
            isEmptyShelf(count) ? <Message icon="barcode" text={t('stock.shelf.empty')} /> : null
          }
          renderItem={({ item }) => <CountedRow shelf={shelf} counted={item} onType={type} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.l, paddingBottom: space.s } });
