import { useState } from 'react';
import { placeOrder } from '@/data/orders/orders';
import type { LowProduct, Supplier } from '@/data/orders/running-low';
import { getCustomer } from '@/data/parties/customers';
import { groupsOf } from '@/domain/base/groups';
import { askedFor } from '@/domain/orders/order';
import { pickCustomer } from '@/features/customers';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { useAction } from '@/ui/use-action';
import { askForQuantity } from './quantity-sheet';
import { writeOrder } from './write-order';

/** A low product, with what the owner has changed about its order. */
export interface Wanted extends LowProduct {
  qtyMilli: number;
  ticked: boolean;
}

export interface SupplierGroup {
  supplier: Supplier | null;
  rows: Wanted[];
  ticked: Wanted[];
}

type Change = Partial<Pick<Wanted, 'qtyMilli' | 'ticked' | 'supplier'>>;

export type OrderList = ReturnType<typeof useOrderList>;

/** The low products by supplier, the most urgent supplier first. Nothing is stored until an order is placed. */
export function useOrderList(low: LowProduct[], onPlaced: () => void) {
  const [business, database, write] = [useBusiness(), useDatabase(), useWrite()];
  const [changes, setChanges] = useState<Record<string, Change>>({});
  const wanted = low.map((row) => ({
    ...row,
    qtyMilli: row.suggestedMilli,
    ticked: true,
    ...changes[row.product.id],
  }));
  const groups = groupsOf(wanted, ({ supplier }) => supplier?.id)
    .map((rows): SupplierGroup => ({
      supplier: rows[0].supplier,
      rows,
      ticked: rows.filter((row) => row.ticked),
    }))
    .sort((a, b) => Number(!a.supplier) - Number(!b.supplier));

  const change = (rows: Wanted[], to: Change) =>
    setChanges((before) => ({
      ...before,
      ...Object.fromEntries(rows.map(({ product: { id } }) => [id, { ...before[id], ...to }])),
    }));

  async function chooseSupplier(rows: Wanted[]) {
    const except = rows[0]?.supplier?.id;
    const id = await pickCustomer({ title: t('orders.whoSupplies'), role: 'supplier', except });
    if (id) change(rows, { supplier: await database.read((db) => getCustomer(db, id)) });
  }

  return {
    groups,
    toggle: (row: Wanted) => change([row], { ticked: !row.ticked }),
    chooseSupplier: useAction(chooseSupplier),
    edit: useAction(async (row: Wanted) => {
      const answer = await askForQuantity(row);
      if (!answer) return;
      change([row], { qtyMilli: answer.qtyMilli, ticked: true });
      if (answer.changesSupplier) await chooseSupplier([row]);
    }),
    order: useAction(async ({ supplier, ticked }: SupplierGroup) => {
      // It is stored first, since a phone may close this app while WhatsApp is in front.
      const items = ticked.map(({ product, qtyMilli }) => ({ productId: product.id, qtyMilli }));
      await write((tx, moment) =>
        placeOrder(tx, business.id, { supplierId: supplier?.id ?? null, items }, moment),
      );
      onPlaced();
      const lines = ticked.map(({ product, qtyMilli }) => askedFor(product, qtyMilli));
      await writeOrder(supplier ?? { name: '', phone: '' }, lines, business);
    }),
  };
}
