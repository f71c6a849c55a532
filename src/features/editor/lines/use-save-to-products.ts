import { useCallback } from 'react';
import {
  completeProduct,
  findNamesake,
  keepAsProduct,
  rememberSavesToProducts,
} from '@/data/products/keep-as-product';
import { formatMoneyShort } from '@/domain/base/format';
import { asProduct } from '@/domain/sales/as-product';
import type { DraftLine } from '@/domain/sales/bill';
import type { TaxMode } from '@/domain/sales/draft';
import { namesakeTitle } from '@/features/products';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { ask } from '@/ui/overlays/dialog';
import type { SaveToProducts } from './line-sheet';

/** Does what Save to Products says with a typed line. Gives the line to bill, or null if the owner backs out. */
export function useSaveToProducts() {
  const { id: businessId } = useBusiness();
  const database = useDatabase();
  const write = useWrite();

  return useCallback(
    async (
      line: DraftLine,
      saveToProducts: SaveToProducts,
      mode: TaxMode,
      barcode?: string,
    ): Promise<DraftLine | null> => {
      if (saveToProducts === 'turnedOff') await write((tx) => rememberSavesToProducts(tx, businessId, false));
      if (saveToProducts !== 'on') return line;

      const item = { ...line, barcode };
      const namesake = await database.read((db) => findNamesake(db, businessId, line.name));
      if (namesake) {
        const price = formatMoneyShort(namesake.ratePaise);
        const use = t(barcode ? 'namesake.giveCode' : 'namesake.use', { price });
        const answer = await ask({
          title: namesakeTitle(namesake),
          choices: [
            // A product has one barcode.
            ...(barcode && namesake.barcode ? [] : [{ answer: 'use' as const, label: use }]),
            { answer: 'once', label: t('namesake.once', { price: formatMoneyShort(line.ratePaise) }) },
            { answer: 'second', label: t('namesake.second') },
          ],
        });
        if (answer === null) return null;
        if (answer === 'once') return line;
        if (answer === 'use') {
          const billed = asProduct(line, namesake, mode);
          await write((tx, { now }) => completeProduct(tx, namesake.id, item, now));
          return { ...billed, productId: namesake.id };
        }
      }
      return { ...line, productId: await write((tx, moment) => keepAsProduct(tx, businessId, item, moment)) };
    },
    [businessId, database, write],
  );
}
