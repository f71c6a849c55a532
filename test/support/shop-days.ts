// Random days in a shop, done twice: through the app, and in a model simple enough to check by eye.
import { attachCustomer, payBill, switchMeans, undoPayment, unmarkBill } from '@/data/money/bill-payments';
import { receivePayment, refundAdvance, reverseReceipt, waive } from '@/data/money/receipts';
import { saveCustomer } from '@/data/parties/customers';
import { mergeCustomers } from '@/data/parties/merge-customers';
import { cancelCreditNote, getReturnable } from '@/data/sales/credit-notes';
import { cancelBill, reviseBill, saveBill } from '@/data/sales/save-bill';
import { dayInIndia } from '@/domain/base/dates';
import { NO_CREDIT, remainderOf } from '@/domain/sales/credit-note';
import { draftOf, duplicateOf } from '@/domain/sales/draft';
import { aLine } from './bills';
import { seeded } from './random';
import { TestShop } from './shop';

const REGISTERED_BUYER = {
  customerName: 'Traders',
  customerGstin: '29ABCDE1234F1ZW',
  customerAddress: 'Mysuru',
};

const LARGE_SALE = {
  ...REGISTERED_BUYER,
  customerGstin: '',
  placeOfSupply: '29',
  lines: [aLine({ qtyMilli: 3000, ratePaise: 3_333_333, gstBp: 1800, hsn: '8517' })],
};

const sum = (figures) => figures.reduce((total, figure) => total + figure, 0);

/**
 * A customer owes their opening balance, plus what is left of their Pay later bills, less all that they have
 * paid on account. Of the app it learns only each bill's and each credit note's total.
 */
class Model {
  /** id → { total, customer, later, day, held: [{ day, means, amount }], taps, live, settled, waived } */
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
  empty(bill) {
    for (const { day, means, amount } of bill.held) this.take(day, means, -amount);
    Object.assign(bill, { held: [], taps: [], clearCacheFolder: true });
  }
  charge(customer, amount) {
    this.accounts.set(customer, this.accounts.get(customer) + amount);
  }
  held = (bill) => sum(bill.held.map(({ amount }) => amount));
  tabOf = (customer) =>
    [...this.bills.values()].filter((bill) => bill.live && bill.later && bill.customer === customer);
  balanceOf(customer) {
    return (
      this.accounts.get(customer) + sum(this.tabOf(customer).map((bill) => bill.total - this.held(bill)))
    );
  }

  // No balance needs what follows. It decides only how much is handed back when a bill shrinks.
  owedOn = (bill) => bill.total - this.held(bill) - bill.settled - bill.waived;
  /** Spreads `paise` over the bills in turn, as far as `room` lets each take. */
  spread(bills, field, paise, room) {
    let rest = Math.abs(paise);
    for (const bill of bills) {
      const part = Math.min(rest, room(bill));
      bill[field] += Math.sign(paise) * part;
      rest -= part;
    }
  }
  /** Receipts meet the oldest dues, and come off the newest when they are reversed. */
  settle() {
    for (const [customer, owes] of this.accounts) {
      const tab = this.tabOf(customer);
      const spare = -owes - sum(tab.map((bill) => bill.settled + bill.waived));
      if (spare > 0) this.spread(tab, 'settled', spare, this.owedOn);
      else this.spread(tab.reverse(), 'settled', spare, (bill) => bill.settled);
    }
  }
}

export async function liveShopDays(seed, steps, afterEachStep = async () => undefined, driver = undefined) {
  const random = seeded(seed);
  const shop = await TestShop.open({}, driver);
  const model = new Model();
  const receipts = [];
  const notes = [];
  const notesOn = (billId) => notes.filter((note) => note.parentId === billId);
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

  /** The excess is handed over or kept as an advance. A waiver was never money, so it just lapses. */
  function giveBack(bill, how) {
    const { settled, waived } = bill;
    const excess = Math.max(0, model.held(bill) + settled + waived - bill.total);
    const lapsed = Math.min(excess, waived);
    const fromReceipts = Math.min(excess - lapsed, settled);
    const fromBill = excess - lapsed - fromReceipts;
    if (how === 'advance' && fromBill > 0) bill.taps = [];
    Object.assign(bill, { settled: settled - fromReceipts, waived: waived - lapsed });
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
      await shop.write((tx) => saveCustomer(tx, { ...details, id, businessId: shop.businessId }, shop.now));
      model.accounts.set(id, opening);
    },
    async sell() {
      const customer = random.chance(70) ? anyCustomer() : null;
      const bill = await shop.bill({
        customerId: customer,
        lines: anyLines(),
        placeOfSupply: random.pick([null, null, '29']),
        ...(customer && random.pick([null, null, REGISTERED_BUYER, LARGE_SALE])),
      });
      model.bills.set(bill.id, {
        total: bill.grandTotal,
        customer,
        later: false,
        day: today(),
        held: [],
        taps: [],
        live: true,
        settled: 0,
        waived: 0,
      });
      if (random.chance(80)) await actions.pay();
      model.settle();
      if (bill.customerAddress && random.chance(40)) await actions.takeBack(({ id }) => id === bill.id);
    },
    async pay() {
      const [saved, bill] = await anyBill(({ id }) => model.owedOn(model.bills.get(id)) > 1);
      if (!saved) return false;
      const owed = model.owedOn(bill);
      const part = random.between(1, owed - 1);
      const inFull = [{ cash: owed }, { upi: owed }, { cash: part, upi: owed - part }];
      const tender = random.pick(bill.customer ? [...inFull, {}, {}, {}, { upi: part }] : inFull);
      await shop.write((tx) => payBill(tx, saved.id, tender, { receiptId: shop.newId(), now: shop.now }));
      const parts = Object.entries(tender);
      for (const [means, amount] of parts) model.takeOnBill(bill, today(), means, amount);
      if (parts.length > 0) bill.taps.push(bill.held.slice(-parts.length));
      if (sum(Object.values(tender)) < owed) bill.later = true;
    },
    async undoTap() {
      const [saved, bill] = await anyBill(({ id }) => model.bills.get(id).taps.length > 0);
      if (!saved || model.held(bill) === 0) return false;
      const wasRefunded = model.held({ held: bill.taps.at(-1) }) > model.held(bill);
      const others = bill.held.filter((part) => part.amount > 0 && !bill.taps.at(-1).includes(part));
      if (wasRefunded && (bill.clearCacheFolder || others.length > 0)) return false;
      await shop.write((tx) => undoPayment(tx, saved.id, shop));
      for (const { day, means, amount } of bill.taps.pop()) model.takeOnBill(bill, day, means, -amount);
      if (model.held(bill) < 0) model.empty(bill);
    },
    async correctMeans() {
      const [saved, bill] = await anyBill(({ id }) => model.bills.get(id).taps.length > 0);
      if (!saved) return false;
      const means = anyMeans();
      await shop.write((tx) => switchMeans(tx, saved.id, means, shop));
      for (const part of bill.taps.at(-1)) {
        model.take(part.day, part.means, -part.amount);
        model.take(part.day, (part.means = means), part.amount);
      }
    },
    async unmark() {
      const [saved, bill] = await anyBill();
      if (!saved) return false;
      await shop.write((tx) => unmarkBill(tx, saved.id, shop));
      model.empty(bill);
      if (bill.waived) model.charge(bill.customer, bill.waived);
      Object.assign(bill, { later: false, settled: 0, waived: 0 });
    },
    async edit() {
      const latest = [...model.bills.keys()].at(-1);
      const [saved, bill] = await anyBill(
        ({ id, settled }) => id === latest && !settled && !notesOn(id).length,
      );
      if (!saved) return false;
      const how = anyWayBack(bill);
      await shop.write((tx) => reviseBill(tx, { ...draftOf(saved), lines: anyLines() }, shop, how));
      bill.total = (await shop.get(saved.id)).grandTotal;
      giveBack(bill, how);
    },
    async cancel() {
      const [saved, bill] = await anyBill(({ id }) => !notesOn(id).length);
      if (!saved) return false;
      const how = anyWayBack(bill);
      await shop.write((tx) => cancelBill(tx, saved.id, shop, how));
      Object.assign(bill, { total: 0, live: false });
      giveBack(bill, how);
    },
    async cancelAndDuplicate() {
      const [saved, bill] = await anyBill(({ id }) => !notesOn(id).length);
      if (!saved) return false;
      const [how, copy] = [
        anyWayBack(bill),
        { ...duplicateOf(saved, shop.newId()), parentId: saved.id, lines: anyLines() },
      ];
      await shop.write((tx) => saveBill(tx, shop.businessId, copy, shop, how));
      model.bills.set(saved.id, { live: false });
      model.bills.set(
        copy.id,
        Object.assign(bill, { total: (await shop.get(copy.id)).grandTotal, day: today(), taps: [] }),
      );
      giveBack(bill, how);
    },
    async takeBack(wanted = undefined) {
      const [saved, bill] = await anyBill(wanted);
      if (!saved) return false;
      const { soFar } = await shop.read((db) => getReturnable(db, saved.id));
      const credits = saved.lines.map((line, position) => {
        const left = remainderOf(line, soFar[position]);
        const [qtyMilli, paise] = [random.between(0, left.qtyMilli), random.between(0, left.paise)];
        return { ...NO_CREDIT, ...random.pick([{}, { qtyMilli }, { qtyMilli: left.qtyMilli }, { paise }]) };
      });
      if (credits.every(({ qtyMilli, paise }) => !qtyMilli && !paise)) return false;
      const how = anyWayBack(bill);
      notes.push(await shop.creditNote(saved.id, credits, how));
      bill.total -= notes.at(-1).grandTotal;
      giveBack(bill, how);
    },
    async cancelNote() {
      const note = notes.pop();
      if (!note) return false;
      await shop.write((tx) => cancelCreditNote(tx, note.id));
      model.bills.get(note.parentId).total += note.grandTotal;
    },
    async estimate() {
      await shop.bill({ kind: 'estimate', customerId: anyCustomer(), lines: anyLines() });
    },
    async attach() {
      const [saved, bill] = await anyBill(({ waived }) => !waived);
      if (!saved) return false;
      Object.assign(bill, { customer: anyCustomer(), settled: 0 });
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
      model.spread(model.tabOf(customer), 'waived', given.amount, model.owedOn);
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
  const often = ['sell', 'sell', 'sell', 'sell', 'receive', 'edit', 'takeBack', ...Object.keys(actions)];
  for (let step = 0; step < steps; step++) {
    shop.now += random.between(1, 180) * 60_000;
    const name = random.pick(often);
    if ((await actions[name]()) !== false) done[name] = (done[name] ?? 0) + 1;
    model.settle();
    await afterEachStep(shop, model, `seed ${seed}, step ${step}: ${name}`);
  }
  return { shop, model, untried: Object.keys(actions).filter((name) => !done[name]) };
}
