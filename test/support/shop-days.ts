// Random days in a shop, through the app's own commands: every kind of act, corrections too, in any order.
import { moveBill, undoPayLater } from '@/data/money/bill-payments';
import { correctEntry, restoreEntry, voidEntries } from '@/data/money/correct-entry';
import { receivePayment, refundAdvance, settleForLess } from '@/data/money/receipts';
import { getCustomer, saveCustomer } from '@/data/parties/customers';
import { mergeCustomers } from '@/data/parties/merge-customers';
import { cancelCreditNote, getReturnable } from '@/data/sales/credit-notes';
import { cancelBill, reviseBill, saveBill } from '@/data/sales/save-bill';
import { addDays, dayInIndia } from '@/domain/base/dates';
import { Overpaid } from '@/domain/money/overpayment';
import { METHODS } from '@/domain/money/payments';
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

export async function liveShopDays(seed, steps, afterEachStep = async () => undefined, driver = undefined) {
  const random = seeded(seed);
  const shop = await TestShop.open({}, driver);
  const [customers, bills, notes, done] = [[], [], [], new Set()];
  const hasNotes = ({ id }) => notes.some((note) => note.parentId === id);
  const anyCustomer = () => random.pick(customers);
  const anyMethod = () => random.pick(METHODS);
  const balanceOf = async (id) => (await shop.read((db) => getCustomer(db, id))).balance;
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
    const recent = await Promise.all(bills.slice(-8).map((id) => shop.get(id)));
    const fitting = recent.filter((bill) => bill.status === 'final' && wanted(bill));
    return fitting.length > 0 ? random.pick(fitting) : null;
  }

  async function anyEntry(wanted) {
    const query = 'select id from entries where serial > (select max(serial) - 12 from entries)';
    const recent = (await shop.read((db) => db.driver.query(query, []))).flat();
    const fitting = (await Promise.all(recent.map((id) => shop.entry(id)))).filter(wanted);
    return fitting.length > 0 ? random.pick(fitting) : null;
  }

  /** Runs a command that may leave a bill overpaid, and answers with any choice that it offers. */
  function answering(command) {
    return command(null).catch((error) => {
      if (!(error instanceof Overpaid)) throw error;
      const { customer, mayBeNeverPaid } = error.overpayment;
      return command(
        random.pick([anyMethod(), customer && 'advance', mayBeNeverPaid && 'neverPaid'].filter(Boolean)),
      );
    });
  }

  const onAccount = (partyId, amount) => ({ id: shop.newId(), partyId, amount, method: anyMethod() });

  const actions = {
    async addCustomer() {
      const [id, opening] = [shop.newId(), random.pick([0, 0, 12_000, -5000])];
      const details = { name: `Customer ${id.slice(-4)}`, phone: '', gstin: '', address: '', opening };
      await shop.write((tx) => saveCustomer(tx, { ...details, id, businessId: shop.businessId }, shop.now));
      customers.push(id);
    },
    async changeOpening() {
      const customer = await shop.read((db) => getCustomer(db, anyCustomer()));
      await shop.write((tx) =>
        saveCustomer(tx, { ...customer, opening: random.pick([0, 7000, -3000]) }, shop.now),
      );
    },
    async sell() {
      const customerId = random.chance(70) ? anyCustomer() : null;
      const bill = await shop.bill({
        customerId,
        lines: anyLines(),
        placeOfSupply: random.pick([null, null, '29']),
        ...(customerId && random.pick([null, null, REGISTERED_BUYER, LARGE_SALE])),
      });
      bills.push(bill.id);
      if (random.chance(80)) await actions.pay();
      if (bill.customerAddress && random.chance(40)) await actions.takeBack(({ id }) => id === bill.id);
    },
    async pay() {
      const bill = await anyBill(({ owed }) => owed > 1);
      if (!bill) return false;
      const { owed } = bill;
      const part = random.between(1, owed - 1);
      const inFull = [{ cash: owed }, { [anyMethod()]: owed }, { cash: part, upi: owed - part }];
      await shop.pay(bill.id, random.pick(bill.customerId ? [...inFull, {}, {}, {}, { upi: part }] : inFull));
    },
    async undoPayLater() {
      const bill = await anyBill(({ payLater }) => payLater);
      return bill !== null && shop.write((tx) => undoPayLater(tx, bill.id));
    },
    async edit() {
      const bill = await anyBill((each) => each.id === bills.at(-1) && !hasNotes(each));
      if (!bill) return false;
      const edited = {
        ...draftOf(bill),
        lines: anyLines(),
        ...(random.chance(20) && { customerId: anyCustomer() }),
      };
      await answering((how) => shop.write((tx) => reviseBill(tx, edited, shop, how)));
    },
    async cancel() {
      const bill = await anyBill((each) => !hasNotes(each));
      return bill !== null && answering((how) => shop.write((tx) => cancelBill(tx, bill.id, shop, how)));
    },
    async cancelAndDuplicate() {
      const bill = await anyBill((each) => !hasNotes(each));
      if (!bill) return false;
      const copy = {
        ...duplicateOf(bill, shop.newId()),
        parentId: bill.id,
        date: bill.date,
        lines: anyLines(),
      };
      if (random.chance(20)) copy.customerId = anyCustomer();
      await answering((how) => shop.write((tx) => saveBill(tx, shop.businessId, copy, shop, how)));
      bills.push(copy.id);
    },
    async takeBack(wanted = undefined) {
      const bill = await anyBill(wanted);
      if (!bill) return false;
      const { soFar } = await shop.read((db) => getReturnable(db, bill.id));
      const credits = bill.lines.map((line, position) => {
        const left = remainderOf(line, soFar[position]);
        const [qtyMilli, paise] = [random.between(0, left.qtyMilli), random.between(0, left.paise)];
        return { ...NO_CREDIT, ...random.pick([{}, { qtyMilli }, { qtyMilli: left.qtyMilli }, { paise }]) };
      });
      if (credits.every(({ qtyMilli, paise }) => !qtyMilli && !paise)) return false;
      notes.push(await answering((how) => shop.creditNote(bill.id, credits, how)));
    },
    async cancelNote() {
      const [note, refundWentBack] = [notes.pop(), random.chance(50)];
      return (
        note !== undefined && shop.write((tx) => cancelCreditNote(tx, note.id, { refundWentBack }, shop.now))
      );
    },
    async estimate() {
      await shop.bill({ kind: 'estimate', customerId: anyCustomer(), lines: anyLines() });
    },
    async move() {
      const bill = await anyBill();
      return bill !== null && shop.write((tx) => moveBill(tx, bill.id, anyCustomer()));
    },
    async receive() {
      const payment = {
        ...onAccount(anyCustomer(), random.between(1, 30_000)),
        settleRest: random.chance(15),
      };
      await shop.write((tx) => receivePayment(tx, payment, shop));
    },
    async refund() {
      for (const id of customers) {
        const advance = -(await balanceOf(id));
        if (advance > 0)
          return shop.write((tx) => refundAdvance(tx, onAccount(id, random.between(1, advance)), shop));
      }
      return false;
    },
    async settle() {
      const id = anyCustomer();
      const most = Math.min(900, await balanceOf(id));
      return most > 0 && shop.write((tx) => settleForLess(tx, onAccount(id, random.between(1, most)), shop));
    },
    async correct() {
      const entry = await anyEntry(({ method, voidedAt }) => method !== 'settlement' && !voidedAt);
      if (!entry) return false;
      const change = random.pick([
        { method: anyMethod() },
        { amount: Math.sign(entry.amount) * random.between(1, 30_000) },
        { date: addDays(dayInIndia(shop.now), -random.between(0, 3)) },
        { partyId: anyCustomer() },
      ]);
      await shop.write((tx) => correctEntry(tx, entry.id, change, shop.now));
    },
    async void() {
      const entry = await anyEntry(({ voidedAt }) => !voidedAt);
      return entry !== null && shop.write((tx) => voidEntries(tx, [entry.id], shop.now));
    },
    async restore() {
      const entry = await anyEntry(({ voidedAt }) => voidedAt);
      return entry !== null && shop.write((tx) => restoreEntry(tx, entry.id, shop.now));
    },
    async merge() {
      const [from, into] = [anyCustomer(), anyCustomer()];
      if (from === into || customers.length < 3) return false;
      await shop.write((tx) => mergeCustomers(tx, from, into, shop.now));
      customers.splice(customers.indexOf(from), 1);
    },
  };

  for (let count = 0; count < 3; count++) await actions.addCustomer();
  const often = ['sell', 'sell', 'sell', 'sell', 'receive', 'edit', 'takeBack', ...Object.keys(actions)];
  for (let step = 0; step < steps; step++) {
    shop.now += random.between(1, 180) * 60_000;
    const name = random.pick(often);
    if ((await actions[name]()) !== false) done.add(name);
    await afterEachStep(shop, `seed ${seed}, step ${step}: ${name}`);
  }
  return { shop, untried: Object.keys(actions).filter((name) => !done.has(name)) };
}
