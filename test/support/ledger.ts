// A shop that is spoken of in rupees. Unless it is given one, it has no GSTIN.
import type { Driver } from '@/data/db/driver';
import { listEntriesOn } from '@/data/money/entries';
import { receivePayment, settleForLess } from '@/data/money/receipts';
import { takingsIn } from '@/data/money/takings';
import { readAccount } from '@/data/parties/accounts';
import { getCustomer, saveCustomer } from '@/data/parties/customers';
import { BLANK_CUSTOMER } from '@/domain/parties/customer';
import type { Role } from '@/domain/parties/role';
import { aLine, UNREGISTERED } from './bills';
import { noonOn, TestShop } from './shop';

export const costing = (rupees, count = 1) => [aLine({ ratePaise: rupees * 100, qtyMilli: count * 1000 })];

export async function openLedger(business = UNREGISTERED, driver?: Driver) {
  const shop = await TestShop.open(business, driver);
  const customerOf = (id) => shop.read((db) => getCustomer(db, id));

  async function onAccount(command, partyId, rupees, more) {
    const entry = { id: shop.newId(), partyId, amount: rupees * 100, method: 'cash', ...more };
    await shop.write((tx) => command(tx, entry, shop));
    return entry.id;
  }

  return Object.assign(shop, {
    onAccount,
    /** The shop opens on 6 January. */
    nextDay: (day = '2027-01-07') => void (shop.now = noonOn(day)),
    async customer(name, opening = 0, role: Role = 'customer') {
      const customer = {
        ...BLANK_CUSTOMER,
        name,
        role,
        opening: opening * 100,
        id: shop.newId(),
        businessId: shop.businessId,
      };
      await shop.write((tx) => saveCustomer(tx, customer, shop.now));
      return customer.id;
    },
    async sell(rupees, tender, more = {}) {
      const bill = await shop.bill({ lines: costing(rupees), ...more });
      await shop.pay(
        bill.id,
        Object.fromEntries(Object.entries(tender).map(([method, part]) => [method, part * 100])),
      );
      return shop.get(bill.id);
    },
    onTab(rupees, customerName = 'Second floor office') {
      return this.sell(rupees, {}, { customerName });
    },
    receive: (partyId, rupees, more = {}) => onAccount(receivePayment, partyId, rupees, more),
    settle: (partyId, rupees) => onAccount(settleForLess, partyId, rupees, {}),
    customerOf,
    balanceOf: async (id) => (await customerOf(id)).balance / 100,
    accountOf: (id) => shop.read(async (db) => readAccount(db, await getCustomer(db, id))),
    owedOn: (...bills) => Promise.all(bills.map(async ({ id }) => (await shop.get(id)).owed / 100)),
    entriesOn: ({ id }) => shop.read((db) => listEntriesOn(db, id)),
    /** Only the methods that have any. */
    async moneyOn(day = '2027-01-06') {
      const takings = await shop.read((db) => takingsIn(db, shop.businessId, { from: day, to: day }));
      return Object.fromEntries(
        Object.entries(takings).flatMap(([method, paise]) => (paise ? [[method, paise / 100]] : [])),
      );
    },
  });
}
