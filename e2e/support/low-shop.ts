// A kirana with two suppliers, and some products that are running out.
import type { Page } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { setKeepsStock } from '@/data/business/businesses';
import { products } from '@/data/schema';
import { addStockNotes } from '@/data/stock/notes';
import { aLine } from '@test/support/bills';
import { noonOn, type TestShop } from '@test/support/shop';
import { installDatabase } from './database-file';
import { seededDatabase } from './seed';

async function trade(shop: TestShop) {
  await shop.write((tx) => setKeepsStock(tx, shop.businessId, true));
  async function product(name: string, unit: string, rupees: number, warnAt: number) {
    const productId = await shop.addProduct({ name, unit, ratePaise: rupees * 100, gstBp: null });
    await shop.write((tx) =>
      tx
        .update(products)
        .set({ warnAt: warnAt * 1000 })
        .where(eq(products.id, productId)),
    );
    return (units: number, price = rupees, more = {}) =>
      aLine({ productId, name, unit, gstBp: null, qtyMilli: units * 1000, ratePaise: price * 100, ...more });
  }
  const sugar = await product('Sugar', 'kg', 44, 10);
  const dal = await product('Toor Dal', 'kg', 160, 5);
  const soap = await product('Sandalwood and turmeric bathing soap, family pack of four', 'pcs', 120, 3);
  const { productId } = (await product('Matches', 'pcs', 2, 20))(1);
  const count = { id: shop.newId(), productId, kind: 'count', figure: 12_000 } as const;
  await shop.write((tx) => addStockNotes(tx, shop.businessId, [count], shop.now));

  async function buy(customerName: string, customerPhone: string, ...lines) {
    const { id } = await shop.bill({
      kind: 'purchase',
      customerName,
      customerPhone,
      supplierNumber: 'M/88',
      lines,
    });
    await shop.pay(id, {});
  }
  await buy('Sugar mill', '9876500001', sugar(1, 2000, { unit: 'bag', packMilli: 50_000 }), dal(10, 140));
  await buy('Gupta Agencies', '9876500002', soap(12, 100));
  shop.now = noonOn('2027-01-05');
  await shop.bill({ lines: [sugar(42), dal(6), soap(12)] });
}

/** On the Products tab, on 6 January, a week after it opened. */
export async function openLowShop(page: Page) {
  await page.clock.setSystemTime(noonOn('2027-01-06'));
  const business = { name: 'Asha Kirana', prefix: 'AK', upiId: 'ashakirana@upi' };
  await installDatabase(page, await seededDatabase(business, [], noonOn('2026-12-31'), trade));
  await page.goto('/');
  await page.getByRole('tab', { name: 'Products' }).click();
}
