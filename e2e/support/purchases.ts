import { setKeepsStock } from '@/data/business/businesses';
import { addStockNotes } from '@/data/stock/notes';
import type { App } from './app';
import { installDatabase } from './database-file';
import { seededDatabase, type Business } from './seed';

/** On Products, with Sugar at ₹44 a kg that last cost ₹38, and Tata Salt that has no cost. */
export async function openKirana(app: App, business: Business = { name: 'Gupta Kirana', prefix: 'GK' }) {
  const salt = { name: 'Tata Salt 1kg', price: '28', gst: business.gstin && '0%' };
  const database = await seededDatabase(business, [salt], Date.now(), async (shop) => {
    const gstBp = business.gstin ? 500 : null;
    const productId = await shop.addProduct({ name: 'Sugar', unit: 'kg', ratePaise: 4400, gstBp });
    await shop.write(async (tx) => {
      await setKeepsStock(tx, shop.businessId, true);
      await addStockNotes(
        tx,
        shop.businessId,
        [{ id: shop.newId(), productId, kind: 'cost', figure: 3800 }],
        shop.now,
      );
    });
  });
  await installDatabase(app.page, database);
  await app.page.goto('/');
  await app.openTab('Products');
}
