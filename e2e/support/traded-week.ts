import { setKeepsStock } from '@/data/business/businesses';
import { addOwnMoney } from '@/data/money/own-money';
import { settleForLess } from '@/data/money/receipts';
import { addStockNotes } from '@/data/stock/notes';
import { aLine } from '@test/support/bills';
import { noonOn, type TestShop } from '@test/support/shop';
import type { App } from './app';
import { installDatabase } from './database-file';
import { seededDatabase } from './seed';

const TODAY = '2027-01-15';

async function trade(shop: TestShop) {
  await shop.write((tx) => setKeepsStock(tx, shop.businessId, true));
  async function stocked(name: string, unit: string, rupees: number, count: number, cost?: number) {
    const productId = await shop.addProduct({ name, unit, ratePaise: rupees * 100 });
    const note = async (kind, figure) =>
      shop.write((tx) =>
        addStockNotes(tx, shop.businessId, [{ id: shop.newId(), productId, kind, figure }], shop.now),
      );
    await note('count', count * 1000);
    if (cost) await note('cost', cost * 100);
    const line = (units: number, each = rupees) =>
      aLine({ productId, name, unit, qtyMilli: units * 1000, ratePaise: each * 100 });
    return Object.assign(line, { lose: (units: number) => note('loss', units * 1000) });
  }
  async function sell(lines, more = {}, method = '') {
    const bill = await shop.bill({ lines, ...more });
    await shop.pay(bill.id, method ? { [method]: bill.grandTotal } : {});
    return bill;
  }
  const money = (rupees: number) => ({ id: shop.newId(), amount: rupees * 100, method: 'cash' as const });
  const spend = (rupees: number, category: string) =>
    shop.write((tx) =>
      addOwnMoney(tx, shop.businessId, { ...money(rupees), purpose: 'expense', category }, shop),
    );

  const sugar = await stocked('Sugar', 'kg', 44, 10, 38);
  const oil = await stocked('Cold-pressed groundnut oil, 5 litre family tin', 'pcs', 1100, 12, 900);
  const soap = await stocked('Soap', 'pcs', 30, 24);
  const salt = await stocked('Salt', 'kg', 25, 1, 20);
  await stocked('Pickle', 'pcs', 120, 15, 90);
  await sell([oil(2)], { customerName: 'Hotel Sagar', date: '2026-09-20' });

  shop.now = noonOn('2027-01-11');
  await sell([sugar(5), oil(1), salt(3)], {}, 'cash');
  shop.now = noonOn('2027-01-12');
  const delivery = aLine({ name: 'Delivery', ratePaise: 6000, isCharge: true });
  const mill = { kind: 'purchase', customerName: 'Sugar mill', customerGstin: '27ABCDE1234F1Z0' };
  await sell([sugar(50, 40), delivery], mill);
  const asha = await sell([sugar(10), oil(2)], { customerName: 'Asha' });
  shop.now = noonOn('2027-01-14');
  await shop.creditNote(asha.id, [{ qtyMilli: 2000 }]);
  await shop.write((tx) => settleForLess(tx, { ...money(10), partyId: asha.customerId }, shop));
  await spend(150, 'Tempo');
  await sugar.lose(1);
  shop.now = noonOn(TODAY);
  await sell([soap(4), oil(1)], {}, 'cash');
  await spend(20, 'Tea');
}

/** On the Bills tab of a kirana that charges 5% GST, on the Friday of a week with some of everything. */
export async function openTradedWeek(app: App) {
  await app.page.clock.setSystemTime(noonOn(TODAY));
  const business = { name: 'Gupta Kirana', prefix: 'GK', gstin: '27AAAAA0000A1Z2', address: 'Pune' };
  await installDatabase(app.page, await seededDatabase(business, [], noonOn('2027-01-04'), trade));
  await app.page.goto('/');
}
