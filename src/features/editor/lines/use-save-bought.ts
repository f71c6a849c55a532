import { useCallback } from 'react';
import { completeProduct, findNamesake } from '@/data/products/keep-as-product';
import { keepBoughtProduct } from '@/data/purchases/new-products';
import { AppError } from '@/domain/base/errors';
import { boughtAs } from '@/domain/purchases/bought';
import type { DraftLine } from '@/domain/sales/bill';
import { namesakeTitle } from '@/features/products';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { ask } from '@/ui/overlays/dialog';
import type { AsSold } from './line-sheet';

/** Makes a product of a line typed on a purchase, or finds the one that it is. Null if the owner backs out. */
export function useSaveBought() {
  const { id: businessId } = useBusiness();
  const database = useDatabase();
  const write = useWrite();

  return useCallback(
    async (line: DraftLine, { unit, ratePaise }: AsSold, barcode?: string): Promise<DraftLine | null> => {
      const namesake = await database.read((db) => findNamesake(db, businessId, line.name));
      // A product has one barcode, so another code is another product.
      if (namesake && !(barcode && namesake.barcode)) {
        const answer = await ask({
          title: namesakeTitle(namesake),
          choices: [
            { answer: 'use', label: t('purchases.useProduct') },
            { answer: 'second', label: t('namesake.second') },
          ],
        });
        if (answer === null) return null;
        if (answer === 'use') {
          const bought = boughtAs(namesake, line, unit);
          await write((tx, { now }) => completeProduct(tx, namesake.id, { ...line, barcode }, now));
          return bought;
        }
      }
      if (ratePaise === null) throw new AppError('required', { field: 'sellingPaise' });
      const item = { ...line, unit, ratePaise, fixedInclusive: null, barcode };
      const { id } = await write((tx, moment) => keepBoughtProduct(tx, businessId, item, moment));
      return { ...line, productId: id };
    },
    [businessId, database, write],
  );
}
