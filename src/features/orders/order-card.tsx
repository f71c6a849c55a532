import { StyleSheet, View } from 'react-native';
import { findShownCustomer } from '@/data/parties/customers';
import { deleteParkedDraft } from '@/data/sales/drafts';
import { joinWithDots } from '@/domain/base/format';
import type { SupplierOrder } from '@/domain/orders/order';
import { isItem } from '@/domain/sales/charges';
import { openEditor } from '@/features/shared/navigation';
import { orderWords } from '@/features/shared/order-words';
import { t } from '@/i18n';
import { formatDayShort } from '@/i18n/dates';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { Button, IconButton } from '@/ui/controls/button';
import { layout, Row, Stack } from '@/ui/layout';
import { confirm } from '@/ui/overlays/dialog';
import { showMenu } from '@/ui/overlays/menu';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';
import { useAction } from '@/ui/use-action';
import { writeOrder } from './write-order';

/** An order whose goods have not come. */
export function OrderCard({ order }: { order: SupplierOrder }) {
  const [business, write] = [useBusiness(), useWrite()];
  const { id, customerId, lines } = order;
  // Their phone may have been added or corrected since.
  const supplier = useRead(['orderedFrom', customerId], async (db) =>
    customerId ? ((await findShownCustomer(db, customerId)) ?? null) : null,
  ).data ?? { name: order.customerName, phone: order.customerPhone };
  const { name } = supplier;
  const title = name ? t('orders.orderedFrom', { name }) : t('orders.ordered');
  const items = t('orders.items', { count: lines.length });

  const drop = useAction(async () => {
    const sure = await confirm({
      title: t(name ? 'orders.dropTitle' : 'orders.dropTitleOfAnyone', { name, items }),
      body: t('orders.dropBody'),
      yes: t('orders.drop'),
      no: t('orders.keep'),
      danger: true,
    });
    if (sure) await write((tx) => deleteParkedDraft(tx, id));
  });
  const showMore = useAction(() =>
    showMenu(title, [
      { label: t('orders.writeAgain'), run: () => writeOrder(supplier, lines.filter(isItem), business) },
      { label: t('orders.drop'), danger: true, run: drop },
    ]),
  );

  return (
    <Stack gap="s" style={styles.card}>
      <View>
        <Text role="heading" aria-level={2} variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" numberOfLines={3}>
          {joinWithDots(formatDayShort(order.orderedOn), items, orderWords(order))}
        </Text>
      </View>
      <Row>
        <Button
          kind="outlined"
          label={t('orders.came')}
          onPress={() => openEditor(id, 'push')}
          style={layout.fill}
        />
        <IconButton icon="more" label={t('orders.moreAbout', { order: title })} onPress={showMore} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.m, borderRadius: radius.control, backgroundColor: colors.tint },
});
