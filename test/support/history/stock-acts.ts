// What happens in a shop that keeps stock, and the slips that an owner makes in noting it.
import { payBill } from '@/data/money/bill-payments';
import { restoreEntry } from '@/data/money/correct-entry';
import { addOwnMoney } from '@/data/money/own-money';
import { receivePayment } from '@/data/money/receipts';
import { cancelCreditNote } from '@/data/sales/credit-notes';
import { draftBillFor } from '@/data/sales/derived-drafts';
import { cancelBill, reviseBill, saveBill } from '@/data/sales/save-bill';
import { addStockNotes, correctStockNote } from '@/data/stock/notes';
import { addDays } from '@/domain/base/dates';
import { OWN_PURPOSES } from '@/domain/money/entry';
import { METHODS } from '@/domain/money/payments';
import { draftOf } from '@/domain/sales/draft';
import { aLine } from '../bills';
import {
  correct,
  lineIn,
  onAccount,
  other,
  voidIt,
  type Act,
  type Acts,
  type Books,
  type Scene,
} from './acts';

const earlier = ({ today, random }: Scene) => addDays(today, -random.between(1, 3));

/** Notes it with what is `wrong`, and gives the way to put that right. */
const slipOf = (note) => (wrong, putRight) => async (books: Books) => {
  await note(books, wrong);
  return () => putRight(books);
};

function purchase(scene: Scene, happened = true): Act {
  const { id, random, today, suppliers, products } = scene;
  const [count, paidAtOnce, method] = [random.between(2, 20), random.chance(40), random.pick(METHODS)];
  const right = {
    ...lineIn(scene),
    qtyMilli: count * 1000,
    unit: 'box',
    packMilli: random.pick([1000, 12_000, 50_000]),
    date: today,
    customerId: random.pick(suppliers),
    customerGstin: random.pick(['', '27ABCDE1234F1Z0', '29ABCDE1234F1ZW']),
  };
  const detailsOf = ({ date, customerId, customerGstin, ...line }) => ({
    date,
    customerId,
    customerGstin,
    lines: [aLine(line)],
  });
  const payment = `${id} paid`;

  async function note(books: Books, wrong = {}) {
    const { owed } = await books.bill({ id, kind: 'purchase', ...detailsOf({ ...right, ...wrong }) });
    books.billOf.set(id, id);
    await books.write((tx) =>
      payBill(tx, id, { id: payment, tender: paidAtOnce ? { [method]: owed } : {} }, books),
    );
  }
  const excess = paidAtOnce ? 'neverPaid' : 'advance';
  /** What was paid at once was the right total. */
  const putRightBy = (save) => async (books: Books) => {
    await save(books, await books.get(id));
    if (paidAtOnce)
      await correct(books, payment, { amount: (await books.get(books.billOf.get(id)!)).grandTotal });
  };
  const edit = putRightBy((books, wrong) =>
    books.write((tx) => reviseBill(tx, { ...draftOf(wrong), ...detailsOf(right) }, books, excess)),
  );
  const replace = putRightBy((books, wrong) =>
    books.write(async (tx) => {
      const draft = { ...(await draftBillFor(tx, wrong, `${id} again`)), ...detailsOf(right) };
      await saveBill(tx, books.businessId, draft, books, excess);
      books.billOf.set(id, draft.id);
    }),
  );
  const slip = slipOf(note);

  if (!happened)
    return {
      slips: {
        'never happened': slip({}, (books) => books.write((tx) => cancelBill(tx, id, books, excess))),
      },
    };
  scene.purchases.push({ id, left: count });
  const wrongs = {
    quantity: { qtyMilli: count * 10_000 },
    price: { ratePaise: right.ratePaise + 900 },
    pack: { packMilli: 5000 },
    product: { productId: other(scene, products, right.productId) },
    day: { date: earlier(scene) },
    supplier: { customerId: other(scene, suppliers, right.customerId) },
    GSTIN: { customerGstin: right.customerGstin ? '' : '27ABCDE1234F1Z0' },
  };
  const slips = Object.entries(wrongs).map(([name, wrong]) => [
    name,
    slip(wrong, random.pick([edit, replace])),
  ]);
  return { note, slips: Object.fromEntries(slips) };
}

/** Goods go back to the supplier, or the supplier lowers the price. */
function purchaseReturn({ random, purchases }: Scene, happened = true): Act | null {
  const bought = random.pick([null, ...purchases.filter(({ left }) => left > 1)]);
  if (!bought) return null;
  const credit = random.pick([{ qtyMilli: 1000 }, { paise: 100 }]);
  const note = (books: Books) => books.creditNote(books.billOf.get(bought.id)!, [credit], 'advance');
  async function neverHappened(books: Books) {
    const { id } = await note(books);
    return () => books.write((tx) => cancelCreditNote(tx, id, { refundWentBack: false }, books.now));
  }
  if (!happened) return { looksAt: bought.id, slips: { 'never happened': neverHappened } };
  bought.left--;
  return { looksAt: bought.id, note, slips: {} };
}

/** Goods leave with a challan, and may be billed at once. */
function challan(scene: Scene, happened = true): Act {
  const { id, random, customers } = scene;
  const line = { ...lineIn(scene), qtyMilli: random.between(1, 6) * 1000 };
  const [customerId, isBilled] = [random.pick(customers), happened && random.chance(60)];
  const billFor = (books: Books, source, billId, changes = {}) =>
    books.write(async (tx) => {
      const draft = await draftBillFor(tx, source, billId);
      await saveBill(tx, books.businessId, { ...draft, lines: [aLine({ ...line, ...changes })] }, books);
    });

  async function note(books: Books, wrong = {}) {
    const made = await books.bill({
      id,
      kind: 'challan',
      customerId,
      lines: [aLine({ ...line, ...(!isBilled && wrong) })],
    });
    if (isBilled) await billFor(books, made, `${id} billed`, wrong);
  }
  async function putRight(books: Books) {
    if (isBilled) return billFor(books, await books.get(`${id} billed`), `${id} billed again`);
    const draft = { ...draftOf(await books.get(id)), lines: [aLine(line)] };
    return books.write((tx) => reviseBill(tx, draft, books));
  }
  const slip = slipOf(note);
  if (!happened)
    return {
      slips: { 'never happened': slip({}, (books) => books.write((tx) => cancelBill(tx, id, books))) },
    };
  return {
    note,
    slips: {
      quantity: slip({ qtyMilli: 30_000 }, putRight),
      product: slip({ productId: other(scene, scene.products, line.productId) }, putRight),
    },
  };
}

function stockNote(scene: Scene, kind: string, happened = true): Act {
  const { id, random, today, products } = scene;
  const right = {
    id,
    kind,
    productId: random.pick(products),
    date: today,
    figure: random.between(1, 60) * 500,
  };
  const note = (books: Books, wrong = {}) =>
    books.write((tx) => addStockNotes(tx, books.businessId, [{ ...right, ...wrong }], books.now));
  const change = (changes) => (books: Books) =>
    books.write((tx) => correctStockNote(tx, id, changes, books.now));
  const slip = slipOf(note);
  if (!happened) return { slips: { 'never happened': slip({}, change({ voidedAt: 1 })) } };
  return {
    note,
    slips: {
      figure: slip({ figure: right.figure * 10 }, change({ figure: right.figure })),
      day: slip({ date: earlier(scene) }, change({ date: today })),
      async voided(books) {
        await note(books);
        await change({ voidedAt: 1 })(books);
        return () => change({ voidedAt: null })(books);
      },
    },
  };
}

function ownMoney(scene: Scene, purpose: string, happened = true): Act {
  const { id, random, today } = scene;
  const method = purpose.endsWith('Bank') ? 'cash' : random.pick(METHODS);
  const category = purpose === 'expense' ? random.pick(['Tea', 'Rent']) : '';
  const right = { id, purpose, method, category, date: today, amount: random.between(1, 500) * 100 };
  const note = (books: Books, wrong = {}) =>
    books.write((tx) => addOwnMoney(tx, books.businessId, { ...right, ...wrong }, books));
  const wrongIn = (field, value) =>
    slipOf(note)({ [field]: value }, (books) => correct(books, id, { [field]: right[field] }));
  if (!happened) return { slips: { 'never happened': slipOf(note)({}, (books) => voidIt(books, id)) } };
  return {
    note,
    slips: {
      amount: wrongIn('amount', right.amount * 10),
      day: wrongIn('date', earlier(scene)),
      ...(purpose === 'expense' && {
        method: wrongIn('method', other(scene, METHODS, method)),
        category: wrongIn('category', 'Wages'),
      }),
      async voided(books) {
        await note(books);
        await voidIt(books, id);
        return () => books.write((tx) => restoreEntry(tx, id, books.now));
      },
    },
  };
}

const seldomFalse = (scene: Scene) => scene.random.chance(75);

export const STOCK_ACTS: Acts = {
  purchase,
  'false purchase': (scene) => purchase(scene, false),
  'purchase return': (scene) => purchaseReturn(scene, seldomFalse(scene)),
  'supplier payment': (scene) =>
    onAccount(scene, receivePayment, scene.random.pick(scene.suppliers), scene.random.between(1, 900) * 100),
  challan: (scene) => challan(scene, seldomFalse(scene)),
  count: (scene) => stockNote(scene, 'count', seldomFalse(scene)),
  loss: (scene) => stockNote(scene, 'loss', seldomFalse(scene)),
  cost: (scene) => stockNote(scene, 'cost', seldomFalse(scene)),
  expense: (scene) => ownMoney(scene, 'expense', seldomFalse(scene)),
  'own money': (scene) => ownMoney(scene, scene.random.pick(OWN_PURPOSES)),
};
