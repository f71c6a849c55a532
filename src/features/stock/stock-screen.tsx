import { useLocalSearchParams } from 'expo-router';
import { getProduct } from '@/data/products/products';
import { listMovements, type MovementCursor } from '@/data/stock/movements';
import { isNote, type Movement } from '@/domain/stock/movement';
import { openBill } from '@/features/shared/navigation';
import { t } from '@/i18n';
import { usePagedRead, useRead } from '@/state/use-read';
import { Button } from '@/ui/controls/button';
import { PagedList } from '@/ui/controls/list';
import { Message } from '@/ui/controls/status';
import { layout, Row } from '@/ui/layout';
import { OpeningScreen } from '@/ui/opening-screen';
import { Screen } from '@/ui/screen';
import { useAction } from '@/ui/use-action';
import { MovementRow } from './movement-row';
import { showNote } from './note-sheet';
import { StockSummary } from './stock-summary';

export function StockScreen() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const read = useRead(['stockOf', id], (db) => getProduct(db, id));
  const movements = usePagedRead<Movement, MovementCursor>(['movements', id], (db, after) =>
    listMovements(db, id, after),
  );
  const show = useAction(showNote);
  const product = read.data;
  if (!product) {
    return <OpeningScreen title={t('stock.title')} {...read} />;
  }

  const open = (movement: Movement) =>
    isNote(movement) ? show(product, movement.kind, movement) : openBill(movement.id, 'push');
  const footer = (
    <Row style={layout.stretch}>
      {product.inStock !== null && (
        <Button
          kind="tinted"
          label={t('stock.addLoss')}
          onPress={() => show(product, 'loss')}
          style={layout.half}
        />
      )}
      <Button label={t('stock.addCount')} onPress={() => show(product, 'count')} style={layout.half} />
    </Row>
  );
  return (
    <Screen title={product.name} footer={footer}>
      <PagedList
        paged={movements}
        extraData={product}
        contentContainerStyle={null}
        ListHeaderComponent={<StockSummary product={product} />}
        empty={<Message icon="box" text={t('stock.noMovements')} />}
        renderItem={({ item }) => (
          <MovementRow movement={item} unit={product.unit} onPress={() => open(item)} />
        )}
      />
    </Screen>
  );
}
