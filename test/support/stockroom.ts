// A shop that keeps stock, spoken of in rupees and whole units. Unless it is given one, it has no GSTIN.
import { setKeepsStock } from '@/data/business/businesses';
import type { Driver } from '@/data/db/driver';
import { addOwnMoney } from '@/data/money/own-money';
import { getProduct } from '@/data/products/products';
import { addStockNotes } from '@/data/stock/notes';
import { costOf } from '@/domain/stock/stock';
import { aLine, UNREGISTERED } from './bills';
import { openLedger } from './ledger';

export async function openStockroom(business = UNREGISTERED, driver?: Driver) {
  const shop = await openLedger(business, driver);
  await shop.write((tx) => setKeepsStock(tx, shop.businessId, true));
  const productOf = (id) => shop.read((db) => getProduct(db, id));
  const sugar = await shop.addProduct({ name: 'Sugar', unit: 'kg', ratePaise: 4400 });

  async function note(kind, figure, more = {}) {
    const added = { id: shop.newId(), productId: sugar, kind, figure, ...more };
    await shop.write((tx) => addStockNotes(tx, shop.businessId, [added], shop.now));
    return added.id;
  }

  const kilos = (count, rupees = 44, more = {}) =>
    aLine({
      productId: sugar,
      name: 'Sugar',
      unit: 'kg',
      qtyMilli: count * 1000,
      ratePaise: rupees * 100,
      ...more,
    });

  return Object.assign(shop, {
    sugar,
    kilos,
    productOf,
    supplier: (name, opening = 0) => shop.customer(name, opening, 'supplier'),
    count: (units, more = {}) => note('count', units === null ? null : units * 1000, more),
    lose: (units, more = {}) => note('loss', units * 1000, more),
    typeCost: (rupees, more = {}) => note('cost', rupees * 100, more),
    buy: (lines, more = {}) =>
      shop.bill({ kind: 'purchase', customerName: 'Sugar mill', gstInclusive: false, lines, ...more }),
    async spend(rupees, more = {}) {
      const money = {
        id: shop.newId(),
        purpose: 'expense',
        amount: rupees * 100,
        method: 'cash',
        ...more,
      } as const;
      await shop.write((tx) => addOwnMoney(tx, shop.businessId, money, shop));
      return money.id;
    },
    async stockOf(id = sugar) {
      const { inStock } = await productOf(id);
      return inStock === null ? null : inStock / 1000;
    },
    async costOf(id = sugar) {
      const paise = costOf(await productOf(id));
      return paise === null ? null : paise / 100;
    },
  });
}
