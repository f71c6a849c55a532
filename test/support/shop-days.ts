// Random days in a shop, done twice: through the app, and in a model simple enough to check by eye.
import { attachCustomer, payBill, unmarkBill } from '@/data/bill-payments';
import { mergeCustomers, saveCustomer } from '@/data/customers';
import { receivePayment, refundAdvance, reverseReceipt, waive } from '@/data/receipts';
import { cancelBill, reviseBill, saveBill } from '@/data/save-bill';
import { dayInIndia } from '@/domain/dates';
import { draftOf, duplicateOf } from '@/domain/draft';
import { aLine } from './bills';
import { seeded } from './random';
import { TestShop } from './shop';

const sum = (figures) => figures.reduce((total, figure) => total + figure, 0);

/**
 * Knows nothing of how receipts are set against bills. A customer owes their opening balance, plus what is
 * left of their Pay later bills, less all that they have paid on account.
 */
class Model {
  /** id → { total, customer, later, held: [{ day, means, amount }], live } */
  bills = new Map();
  /** id → what they owe apart from bills */
  accounts = new Map();
  takings = new Map();

  take(day, means, amount) {
    this.takings.set(`${day} ${means}`, (this.takings.get(`${day} ${means}`) ?? 0) + amount);
  }
  takeOnBill(bill, day, means, amount) {
    bill.held.push({ day, means, amount });
    this.take(day, means, amount);
  }
  charge(customer, amount) {
    this.accounts.set(customer, this.accounts.get(customer) + amount);
  }
  held = (bill) => sum(bill.held.map(({ amount }) => amount));
  balanceOf(customer) {
    const tab = [...this.bills.values()].filter(
      (bill) => bill.live && bill.later && bill.customer === customer,
    );
    return this.accounts.get(customer) + sum(tab.map((bill) => bill.total - this.held(bill)));
  }
}

export async function liveShopDays(seed, steps, afterEachStep = async () => undefined) {
  const random = seeded(seed);
  const shop = await TestShop.open();
  const model = new Model();
  const receipts = [];
  const done = {};
  const today = () => dayInIndia(shop.now);
  const anyCustomer = () => random.pick([...model.accounts.keys()]);
  const anyMeans = () => random.pick(['cash', 'upi']);
  const anyLines = () =>
    Array.from({ length: random.between(1, 3) }, () =>
      aLine({
        qtyMilli: random.pick([1000, 3000, 250]),
        ratePaise: random.between(500, 20_000),
        gstBp: random.pick([0, 500, 1800]),
        hsn: random.pick(['', '0902', '9963']),
        fixedInclusive: random.chance(50),
      }),
    );

  async function anyBill(wanted = () => true) {
    const ids = [...model.bills.keys()].filter((id) => model.bills.get(id).live).slice(-6);
    const saved = (await Promise.all(ids.map((id) => shop.get(id)))).filter(wanted);
    const bill = saved.length > 0 ? random.pick(saved) : null;
    return [bill, bill && model.bills.get(bill.id)];
  }

  /**
   * The owner is told how much goes back, and hands that over or keeps it as an advance. The model takes
   * from the app only how much of the bill had been met by receipts and waivers.
   */
  function giveBack(bill, { settled, waived }, how) {
    const excess = Math.max(0, model.held(bill) + settled + waived - bill.total);
    const lapsed = Math.min(excess, waived);
    const fromReceipts = Math.min(excess - lapsed, settled);
    const fromBill = excess - lapsed - fromReceipts;
    if (bill.customer) model.charge(bill.customer, lapsed + (how === 'advance' ? -fromBill : fromReceipts));
    if (how !== 'advance') {
      model.take(today(), how, -fromReceipts);
      return model.takeOnBill(bill, today(), how, -fromBill);
    }
    const cash = Math.min(
      fromBill,
      Math.max(0, sum(bill.held.filter(({ means }) => means === 'cash').map(({ amount }) => amount))),
    );
    bill.held.push(
      { day: today(), means: 'cash', amount: -cash },
      { day: today(), means: 'upi', amount: cash - fromBill },
    );
  }
  const anyWayBack = (bill) => (bill.customer && random.chance(50) ? 'advance' : anyMeans());
  const receipt = (customerId, amount) => ({ receiptId: shop.newId(), customerId, amount, now: shop.now });

  const actions = {
    async addCustomer() {
      const [id, opening] = [shop.newId(), random.pick([0, 0, 12_000, -5000])];
      const details = { name: `Customer ${id.slice(-4)}`, phone: '', gstin: '', address: '', opening };
      await shop.write((tx) => saveCustomer(tx, { ...details, id, companyId: shop.companyId }, shop.now));
      model.accounts.set(id, opening);
    },
    async sell() {
      const customer = random.chance(70) ? anyCustomer() : null;
      const bill = await shop.bill({
        customerId: customer,
        lines: anyLines(),
        placeOfSupply: random.pick([null, null, '29']),
      });
      model.bills.set(bill.id, { total: bill.grandTotal, customer, later: false, held: [], live: true });
      if (random.chance(80)) await actions.pay();
    },
    async pay() {
      const [saved, bill] = await anyBill(({ owed }) => owed > 1);
      if (!saved) return false;
      const part = random.between(1, saved.owed - 1);
      const inFull = [{ cash: saved.owed }, { upi: saved.owed }, { cash: part, upi: saved.owed - part }];
      const tender = random.pick(bill.customer ? [...inFull, {}, {}, {}, { upi: part }] : inFull);
      await shop.write((tx) => payBill(tx, saved.id, tender, { receiptId: shop.newId(), now: shop.now }));
      for (const [means, amount] of Object.entries(tender)) model.takeOnBill(bill, today(), means, amount);
      if (sum(Object.values(tender)) < saved.owed) bill.later = true;
    },
    async unmark() {
      const [saved, bill] = await anyBill();
      if (!saved) return false;
      await shop.write((tx) => unmarkBill(tx, saved.id, shop));
      for (const { day, means, amount } of bill.held) model.take(day, means, -amount);
      if (saved.waived) model.charge(bill.customer, saved.waived);
      Object.assign(bill, { held: [], later: false });
    },
    async edit() {
      const latest = [...model.bills.keys()].at(-1);
      const [saved, bill] = await anyBill(
        ({ id, settled, credited }) => id === latest && !settled && !credited,
      );
      if (!saved) return false;
      const how = anyWayBack(bill);
      await shop.write((tx) => reviseBill(tx, { ...draftOf(saved), lines: anyLines() }, shop, how));
      bill.total = (await shop.get(saved.id)).grandTotal;
      giveBack(bill, saved, how);
    },
    async cancel() {
      const [saved, bill] = await anyBill(({ credited }) => !credited);
      if (!saved) return false;
      const how = anyWayBack(bill);
      await shop.write((tx) => cancelBill(tx, saved.id, shop, how));
      Object.assign(bill, { total: 0, live: false });
      giveBack(bill, saved, how);
    },
    async cancelAndDuplicate() {
      const [saved, bill] = await anyBill(({ credited }) => !credited);
      if (!saved) return false;
      const [how, copy] = [
        anyWayBack(bill),
        { ...duplicateOf(saved, shop.newId()), parentId: saved.id, lines: anyLines() },
      ];
      await shop.write((tx) => saveBill(tx, shop.companyId, copy, shop, how));
      model.bills.set(saved.id, { live: false });
      model.bills.set(copy.id, Object.assign(bill, { total: (await shop.get(copy.id)).grandTotal }));
      giveBack(bill, saved, how);
    },
    async attach() {
      const [saved, bill] = await anyBill(({ waived }) => !waived);
      if (!saved) return false;
      bill.customer = anyCustomer();
      await shop.write((tx) => attachCustomer(tx, saved.id, bill.customer));
    },
    async receive() {
      const [given, means] = [receipt(anyCustomer(), random.between(1, 30_000)), anyMeans()];
      await shop.write((tx) => receivePayment(tx, given, means));
      model.charge(given.customerId, -given.amount);
      model.take(today(), means, given.amount);
      receipts.push({ ...given, means, day: today() });
    },
    async refund() {
      const customer = [...model.accounts.keys()].find((id) => model.balanceOf(id) < 0);
      if (!customer) return false;
      const [given, means] = [receipt(customer, random.between(1, -model.balanceOf(customer))), anyMeans()];
      await shop.write((tx) => refundAdvance(tx, given, means));
      model.charge(customer, given.amount);
      model.take(today(), means, -given.amount);
      receipts.push({ ...given, amount: -given.amount, means, day: today() });
    },
    async waive() {
      const customer = anyCustomer();
      if (model.balanceOf(customer) <= 0) return false;
      const given = receipt(customer, random.between(1, Math.min(900, model.balanceOf(customer))));
      await shop.write((tx) => waive(tx, given));
      model.charge(customer, -given.amount);
    },
    async reverse() {
      if (receipts.length === 0) return false;
      const [{ receiptId, customerId, amount, means, day }] = receipts.splice(
        random.between(0, receipts.length - 1),
        1,
      );
      await shop.write((tx) => reverseReceipt(tx, receiptId, shop.now));
      model.charge(customerId, amount);
      model.take(day, means, -amount);
    },
    async merge() {
      const [from, into] = [anyCustomer(), anyCustomer()];
      if (from === into || model.accounts.size < 3) return false;
      await shop.write((tx) => mergeCustomers(tx, from, into, shop.now));
      model.charge(into, model.accounts.get(from));
      model.accounts.delete(from);
      for (const bill of model.bills.values()) if (bill.customer === from) bill.customer = into;
      for (const given of receipts) if (given.customerId === from) given.customerId = into;
    },
  };

  for (let count = 0; count < 3; count++) await actions.addCustomer();
  const often = ['sell', 'sell', 'sell', 'sell', 'receive', 'edit', ...Object.keys(actions)];
  for (let step = 0; step < steps; step++) {
    shop.now += random.between(1, 180) * 60_000;
    const name = random.pick(often);
    if ((await actions[name]()) !== false) done[name] = (done[name] ?? 0) + 1;
    await afterEachStep(shop, model, `seed ${seed}, step ${step}: ${name}`);
  }
  return { shop, model, untried: Object.keys(actions).filter((name) => !done[name]) };
}
