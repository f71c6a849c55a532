import { setKeepsStock } from '@/data/business/businesses';
import { changeProduct } from '@/data/products/products';
import { addStockNotes } from '@/data/stock/notes';
import { aLine } from '@test/support/bills';
import type { App } from './app';
import { installDatabase } from './database-file';
import { seededDatabase } from './seed';

export const SOAP_CODE = '8901234567890';
const TWO_DAYS_MS = 2 * 86_400_000;

const GOODS = [
  { name: 'Sugar', unit: 'kg', ratePaise: 4400, stock: 10, cost: 38, warnAt: 5 },
  { name: 'Soap', unit: 'pcs', ratePaise: 4000, stock: 3, cost: 31, warnAt: 5, barcode: SOAP_CODE },
  {
    name: 'Aashirvaad Whole Wheat Atta with Multigrains 5 kg',
    unit: 'pcs',
    ratePaise: 31_500,
    stock: 0,
    cost: 280,
  },
  { name: 'Salt', unit: 'pcs', ratePaise: 2800, stock: 40, cost: 22 },
];

/** A kirana without a GSTIN that counted its goods two days ago, and bought a bag of sugar. Ends on the Bills tab. */
export async function openStockedShop(app: App) {
  const file = await seededDatabase(
    { name: 'Sharma Stores', prefix: 'SS' },
    [],
    Date.now() - TWO_DAYS_MS,
    async (shop) => {
      await shop.write((tx) => setKeepsStock(tx, shop.businessId, true));
      const ids = [];
      for (const { stock, cost, warnAt, ...item } of GOODS) {
        const productId = await shop.addProduct({ ...item, gstBp: null, hsn: '' });
        ids.push(productId);
        const notes = [
          { id: shop.newId(), productId, kind: 'count', figure: stock * 1000 },
          { id: shop.newId(), productId, kind: 'cost', figure: cost * 100 },
        ] as const;
        await shop.write(async (tx) => {
          await addStockNotes(tx, shop.businessId, [...notes], shop.now);
          if (warnAt) await changeProduct(tx, productId, { warnAt: warnAt * 1000 }, shop.now);
        });
      }
      await shop.addProduct({ name: 'Tea', gstBp: null, hsn: '' });
      const bag = {
        productId: ids[0],
        name: 'Sugar',
        unit: 'bag',
        packMilli: 50_000,
        ratePaise: 200_000,
        gstBp: null,
      };
      await shop.bill({
        kind: 'purchase',
        customerName: 'Sugar mill',
        lines: [aLine({ ...bag, qtyMilli: 1000 })],
      });
    },
  );
  await installDatabase(app.page, file);
  await app.page.goto('/');
}
