import { useMemo, useState } from 'react';
import { findByBarcode } from '@/data/products/products';
import { giveBarcode, keepShelfCount, saveShelfCount, sightProduct } from '@/data/stock/shelf-count';
import { tapFeedback } from '@/device/system/haptics';
import { ONE_UNIT } from '@/domain/base/amounts';
import { dayInIndia } from '@/domain/base/dates';
import {
  EMPTY_SHELF,
  withCount,
  withMore,
  withoutCode,
  withoutProduct,
  withStep,
  withUnknownCode,
  type ShelfCount,
} from '@/domain/stock/shelf-count';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { showError } from '@/ui/overlays/notice';
import { createStore } from '@/ui/store';

export type Shelf = ReturnType<typeof useShelf>;

/** The count in hand. Each change is stored at once, so a killed app loses none of it. */
export function useShelf(kept: ShelfCount) {
  const { id: businessId } = useBusiness();
  const database = useDatabase();
  const write = useWrite();
  const [store] = useState(() => createStore(kept));

  return useMemo(() => {
    function change(to: (shelf: ShelfCount) => ShelfCount) {
      const shelf = to(store.get());
      store.set(shelf);
      write((tx) => keepShelfCount(tx, businessId, shelf), { quiet: true }).catch(showError);
    }
    const today = () => dayInIndia(Date.now());
    const sight = (productId: string) => database.read((db) => sightProduct(db, productId, today()));

    return {
      get: store.get,
      useValue: store.useValue,

      async scan(code: string) {
        const seen = await database.read(async (db) => {
          const product = await findByBarcode(db, businessId, code);
          return product && sightProduct(db, product.id, today());
        });
        if (seen) tapFeedback();
        change((shelf) => (seen ? withMore(shelf, seen, ONE_UNIT) : withUnknownCode(shelf, code)));
      },

      async count(productId: string, qtyMilli: number) {
        const seen = await sight(productId);
        change((shelf) => withCount(shelf, seen, qtyMilli));
      },

      /** Counts an unknown code's scans as this product, which takes the code unless it has one. */
      async identify(code: string, { id, barcode }: { id: string; barcode: string }) {
        if (!barcode) await write((tx, { now }) => giveBarcode(tx, id, code, now));
        const seen = await sight(id);
        change((shelf) => {
          const times = shelf.unknown.find((each) => each.code === code)?.times ?? 0;
          return withMore(withoutCode(shelf, code), seen, times * ONE_UNIT);
        });
      },

      step: (productId: string, units: number) =>
        change((shelf) => withStep(shelf, productId, units * ONE_UNIT)),
      remove: (productId: string) => change((shelf) => withoutProduct(shelf, productId)),
      dropCode: (code: string) => change((shelf) => withoutCode(shelf, code)),
      save: () => write((tx, moment) => saveShelfCount(tx, businessId, store.get(), moment)),
      discard: () => write((tx) => keepShelfCount(tx, businessId, EMPTY_SHELF)),
    };
  }, [businessId, database, store, write]);
}
