import { useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { readRunningLow, type RunningLow } from '@/data/orders/running-low';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { Button } from '@/ui/controls/button';
import { ShieldAfterLoss } from '@/ui/controls/double-tap-shield';
import { Banner, Message, Pending } from '@/ui/controls/status';
import { layout, Row, Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { LowRow } from './low-row';
import { OrderCard } from './order-card';
import { useOrderList, type OrderList, type SupplierGroup, type Wanted } from './use-order-list';

/** More come by a button and not by scrolling, because they join the suppliers' groups further up. */
const AT_A_TIME = 100;

export function RunningLowScreen() {
  const [{ id }, today] = [useBusiness(), useToday()];
  const [most, setMost] = useState(AT_A_TIME);
  const read = useRead(['runningLow', id, today, most], (db) => readRunningLow(db, id, today, most));
  return (
    <Screen title={t('orders.title')}>
      {read.data ? <List {...read.data} onMore={() => setMost(most + AT_A_TIME)} /> : <Pending {...read} />}
    </Screen>
  );
}

type Item = { key: string } & ({ row: Wanted } | { heading: SupplierGroup } | { actions: SupplierGroup });

const itemsOf = (group: SupplierGroup): Item[] => [
  { key: `heading ${group.supplier?.id}`, heading: group },
  ...group.rows.map((row) => ({ key: row.product.id, row })),
  { key: `actions ${group.supplier?.id}`, actions: group },
];

function List({ orders, low, hasMore, onMore }: RunningLow & { onMore(): void }) {
  const scroller = useRef<FlatList<Item>>(null);
  const list = useOrderList(low, () => scroller.current?.scrollToOffset({ offset: 0, animated: false }));
  return (
    <>
      <FlatList
        ref={scroller}
        data={list.groups.flatMap(itemsOf)}
        initialNumToRender={12}
        windowSize={11}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Stack gap="s" style={layout.gutter}>
            {orders.map((order) => (
              <OrderCard key={order.id} order={order} />
            ))}
            {hasMore && (
              <Banner tone="neutral" text={t('orders.partial', { count: low.length })}>
                <Button kind="outlined" label={t('orders.showMore')} onPress={onMore} />
              </Banner>
            )}
          </Stack>
        }
        ListEmptyComponent={orders.length === 0 ? <Message icon="check" text={t('orders.empty')} /> : null}
        renderItem={({ item }) =>
          'row' in item ? (
            <LowRow
              row={item.row}
              onToggle={() => list.toggle(item.row)}
              onEdit={() => list.edit(item.row)}
            />
          ) : 'heading' in item ? (
            <Text role="heading" aria-level={2} variant="strong" style={styles.heading}>
              {item.heading.supplier?.name ?? t('orders.noSupplier')}
            </Text>
          ) : (
            <GroupActions group={item.actions} list={list} />
          )
        }
      />
      <ShieldAfterLoss count={low.length} />
    </>
  );
}

function GroupActions({ group, list }: { group: SupplierGroup; list: OrderList }) {
  const { supplier, ticked } = group;
  const items = t('orders.items', { count: ticked.length });
  return (
    <Row wrap style={styles.actions}>
      {ticked.length === 0 ? (
        <Text variant="small">{t('orders.noneTicked')}</Text>
      ) : supplier ? (
        <Button label={t('orders.order', { items })} onPress={() => list.order(group)} style={layout.grow} />
      ) : (
        <>
          <Button
            label={t('orders.chooseSupplier')}
            onPress={() => list.chooseSupplier(ticked)}
            style={layout.grow}
          />
          <Button
            kind="tinted"
            label={t('orders.share', { items })}
            onPress={() => list.order(group)}
            style={layout.grow}
          />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.l },
  heading: { paddingHorizontal: space.l, paddingTop: space.m, paddingBottom: space.xs },
  actions: { alignItems: 'stretch', paddingHorizontal: space.l, paddingVertical: space.s },
});
