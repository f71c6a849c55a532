// What happens in a shop, and the slips that an owner makes in noting it. To cover a new kind of record, add an act
// here or in `stock-acts.ts`, and its figures to `figuresOf`. An act uses only the app's commands, and knows nothing of how they work.
import { markBill, moveBill, payBill, undoPayLater } from '@/data/money/bill-payments';
import { correctEntry, restoreEntry, voidEntries } from '@/data/money/correct-entry';
import { receivePayment, refundAdvance, settleForLess } from '@/data/money/receipts';
import { cancelCreditNote, listRefundsFor } from '@/data/sales/credit-notes';
import { cancelBill, saveBill } from '@/data/sales/save-bill';
import { addDays, type Day } from '@/domain/base/dates';
import { METHODS } from '@/domain/money/payments';
import { duplicateOf } from '@/domain/sales/draft';
import { aLine } from '../bills';
import type { seeded } from '../random';
import type { openStockroom } from '../stockroom';

export type Books = Awaited<ReturnType<typeof openStockroom>> & {
  /** The bill that now stands for each sale. */
  billOf: Map<string, string>;
};

export interface Act {
  /** What the owner looks at while noting it, and so puts right first: a sale's id, or `ALL`. */
  looksAt?: string;
  /** Absent if it never happened. */
  note?(books: Books): Promise<unknown>;
  /** Each notes it wrongly, and gives the way to put that right. */
  slips: Record<string, (books: Books) => Promise<() => Promise<unknown>>>;
}
export const ALL = 'all';

export interface Scene {
  id: string;
  today: Day;
  random: ReturnType<typeof seeded>;
  /** The books without slips, from which an act learns what is possible. */
  truth: Books;
  customers: string[];
  suppliers: string[];
  products: string[];
  purchases: { id: string; left: number }[];
  sales: { id: string; left: number; paidAtOnce: boolean; customerId: string | null }[];
  /** The customers who have been let off something. */
  letOff: Set<string>;
}

export const other = ({ random }: Scene, choices, right) =>
  random.pick(choices.filter((each) => each !== right));
export const correct = (books: Books, id, details) =>
  books.write((tx) => correctEntry(tx, id, details, books.now));
export const voidIt = (books: Books, id) => books.write((tx) => voidEntries(tx, [id], books.now));

/** A payment, a refund or a settlement on a party's account. */
export function onAccount(scene: Scene, command, partyId, amount, { sign = 1, hasMethod = true } = {}): Act {
  const { id, random, today } = scene;
  const right = { id, partyId, amount, date: today, method: random.pick(METHODS) };
  const note = (books: Books, wrong = {}) => books.write((tx) => command(tx, { ...right, ...wrong }, books));
  const slip = (field, value) => async (books: Books) => {
    await note(books, { [field]: value });
    return () => correct(books, id, { [field]: field === 'amount' ? sign * amount : right[field] });
  };
  return {
    note,
    slips: {
      ...(hasMethod && { method: slip('method', other(scene, METHODS, right.method)) }),
      amount: slip('amount', random.between(1, 2 * amount)),
      customer: slip(
        'partyId',
        other(scene, scene.suppliers.includes(partyId) ? scene.suppliers : scene.customers, partyId),
      ),
      day: slip('date', addDays(today, -random.between(1, 3))),
      async twice(books) {
        await note(books);
        await note(books, { id: `${id} again` }).catch(() => undefined);
        const isThere = await books.entry(`${id} again`).catch(() => null);
        return async () => isThere && voidIt(books, `${id} again`);
      },
      async voided(books) {
        await note(books);
        await voidIt(books, id);
        return () => books.write((tx) => restoreEntry(tx, id, books.now));
      },
    },
  };
}

export const lineIn = ({ random, products }: Scene) => ({
  productId: random.pick(products),
  ratePaise: random.between(10, 200) * 100,
  gstBp: random.pick([0, 500, 1800]),
  hsn: '0902',
});

function sale(scene: Scene, happened = true): Act {
  const { id, random, today } = scene;
  const customerId = random.chance(80) ? random.pick(scene.customers) : null;
  const method = random.pick(METHODS);
  const line = lineIn(scene);
  const how = customerId ? random.pick(['full', 'part', 'later', 'later']) : 'full';
  const right = {
    customerId,
    date: today,
    count: random.between(1, 4),
    method,
    how,
    productId: line.productId,
  };
  const linesOf = ({ count, productId }) => [aLine({ ...line, productId, qtyMilli: count * 1000 })];
  const payment = `${id} paid`;

  async function note(books: Books, wrong = {}) {
    const told = { ...right, ...wrong };
    const { owed } = await books.bill({
      id,
      customerId: told.customerId,
      date: told.date,
      lines: linesOf(told),
    });
    books.billOf.set(id, id);
    const tender = { full: { [told.method]: owed }, part: { [told.method]: 500 }, later: {} }[told.how];
    await books.write((tx) => payBill(tx, id, { id: payment, tender }, books));
  }
  /** Cancel and duplicate. What was paid in full was the right total. */
  async function replace(books: Books) {
    const copy = { ...duplicateOf(await books.get(id), `${id} again`), parentId: id };
    const draft = { ...copy, customerId, date: today, lines: linesOf(right) };
    await books.write((tx) =>
      saveBill(tx, books.businessId, draft, books, how === 'full' ? 'neverPaid' : 'advance'),
    );
    books.billOf.set(id, draft.id);
    if (how === 'full') await correct(books, payment, { amount: (await books.get(draft.id)).grandTotal });
  }
  const slip = (wrong, putRight) => async (books: Books) => {
    await note(books, wrong);
    return () => putRight(books);
  };

  if (!happened) {
    const cancel = (books: Books) =>
      books.write((tx) => cancelBill(tx, id, books, how === 'later' ? 'advance' : 'neverPaid'));
    return { slips: { 'never happened': slip({}, cancel) } };
  }
  scene.sales.push({ id, left: right.count, paidAtOnce: how === 'full', customerId });
  const stranger = { customerId: other(scene, scene.customers, customerId) };
  return {
    note,
    slips: {
      quantity: slip({ count: other(scene, [1, 2, 3, 4, 10], right.count) }, replace),
      product: slip({ productId: other(scene, scene.products, line.productId) }, replace),
      day: slip({ date: addDays(today, -random.between(1, 3)) }, replace),
      'customer, replaced': slip(stranger, replace),
      'customer, moved': slip(stranger, (books) => books.write((tx) => moveBill(tx, id, customerId))),
      ...(how !== 'later' && {
        method: slip({ method: other(scene, METHODS, method) }, (books) =>
          correct(books, payment, { method }),
        ),
      }),
      ...(how === 'later' && {
        'marked paid': slip({ how: 'full' }, async (books) => {
          await voidIt(books, payment);
          await books.write((tx) => markBill(tx, id, 'later', books));
        }),
      }),
      ...(how === 'full' &&
        customerId && {
          'marked Pay later': slip({ how: 'later' }, async (books) => {
            await books.write((tx) => undoPayLater(tx, id));
            await books.write((tx) => markBill(tx, id, method, books, today));
          }),
        }),
    },
  };
}

/** Money goes back over the counter only for a bill that was paid there. A tab is credited. */
function goodsBack(scene: Scene, happened = true): Act | null {
  const { random, today } = scene;
  // A settlement lapses with the bill that it stands on, and a slip can decide which bill that is.
  const isSafe = (sold) => sold.paidAtOnce || !scene.letOff.has(sold.customerId);
  const sold = random.pick([null, ...scene.sales.filter((each) => each.left > 0 && isSafe(each))]);
  if (!sold) return null;
  const method = random.pick(METHODS);
  const how = !sold.customerId || (sold.paidAtOnce && random.chance(60)) ? method : 'advance';
  const note = (books: Books, way = how) =>
    books.creditNote(books.billOf.get(sold.id)!, [{ qtyMilli: 1000 }], way);
  const refundSlip = (way, details) => async (books: Books) => {
    const { id } = await note(books, way);
    const [refund] = await books.read((db) => listRefundsFor(db, id));
    return () => (details ? correct(books, refund.id, details) : voidIt(books, refund.id));
  };

  if (!happened) {
    async function neverHappened(books: Books) {
      const { id } = await note(books);
      return () => books.write((tx) => cancelCreditNote(tx, id, { refundWentBack: false }, books.now));
    }
    return { looksAt: sold.id, slips: { 'never happened': neverHappened } };
  }
  sold.left--;
  const slips =
    how === 'advance'
      ? sold.paidAtOnce && { 'marked refunded': refundSlip(method, null) }
      : { method: refundSlip(other(scene, METHODS, method), { method, date: today }) };
  return { looksAt: sold.id, note, slips: slips || {} };
}

async function customerWith(scene: Scene, sign: number) {
  const { id, balance } = await scene.truth.customerOf(scene.random.pick(scene.customers));
  return sign * balance > 0 ? { id, amount: scene.random.between(1, sign * balance) } : null;
}

/** Null when it cannot happen now. */
export type Acts = Record<string, (scene: Scene) => Act | null | Promise<Act | null>>;

export const MONEY_ACTS: Acts = {
  sale,
  'false sale': (scene) => sale(scene, false),
  return: goodsBack,
  'false return': (scene) => goodsBack(scene, false),
  payment: (scene) =>
    onAccount(scene, receivePayment, scene.random.pick(scene.customers), scene.random.between(1, 600) * 100),
  async refund(scene) {
    const customer = await customerWith(scene, -1);
    return customer && onAccount(scene, refundAdvance, customer.id, customer.amount, { sign: -1 });
  },
  async settlement(scene) {
    const customer = await customerWith(scene, 1);
    if (!customer) return null;
    scene.letOff.add(customer.id);
    const amount = Math.min(customer.amount, 5000);
    return { ...onAccount(scene, settleForLess, customer.id, amount, { hasMethod: false }), looksAt: ALL };
  },
};
