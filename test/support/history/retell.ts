// One history of a shop, kept in two sets of books: as it happened, and with slips that are put right days later.
import { readCashMonth } from '@/data/cash-book/cash-book';
import { expensesByCategory } from '@/data/cash-book/expenses';
import { totalOwed, totalToCollect } from '@/data/parties/customers';
import { readGstReturn } from '@/data/reports/filings';
import { readProfit } from '@/data/reports/profit';
import { readReport } from '@/data/reports/reports';
import { addDays, dayInIndia } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import { aBusiness } from '../bills';
import { seeded } from '../random';
import { noonOn } from '../shop';
import { openStockroom } from '../stockroom';
import { ALL, MONEY_ACTS, type Books, type Scene } from './acts';
import { STOCK_ACTS } from './stock-acts';

const FIRST_DAY = '2027-01-06';
const DAYS = 8;
/** A slip may name a day before the first, and be put right after the last. */
const EVERY_DAY = Array.from({ length: DAYS + 8 }, (_, at) => addDays(FIRST_DAY, at - 3));
const ACTS_A_DAY = 7;
const ACTS = { ...MONEY_ACTS, ...STOCK_ACTS };
const OFTEN = ['sale', 'sale', 'sale', 'sale', 'payment', 'purchase', ...Object.keys(ACTS)];

async function openBooks() {
  const books: Books = Object.assign(await openStockroom(aBusiness()), { billOf: new Map() });
  const customers = [await books.customer('Asha'), await books.customer('Babu', 120)];
  customers.push(await books.customer('Charu', -50));
  const suppliers = [await books.supplier('Mill'), await books.supplier('Agency', 300)];
  const products = [await books.addProduct(), await books.addProduct(), await books.addProduct()];
  return { books, customers, suppliers, products };
}

/** All that the owner can read off the books, but for the trail and for which of a customer's bills holds their due. */
async function figuresOf(books: Books, { customers, suppliers, products }) {
  const whole = { from: EVERY_DAY[0], to: EVERY_DAY.at(-1)! };
  // `hasTakings` leads to the day's list, where a voided entry is still shown.
  const compared = (key, value) => (['due', 'hasTakings'].includes(key) ? undefined : value);
  const balances = await Promise.all([...customers, ...suppliers].map(books.balanceOf));
  const stock = await Promise.all(
    products.map(async (id) => [await books.stockOf(id), await books.costOf(id)]),
  );
  return books.read(async (db) => {
    const reports = {};
    for (const period of [whole, ...EVERY_DAY.map((day) => ({ from: day, to: day }))])
      reports[`${period.from} ${period.to}`] = await readReport(db, books.businessId, period);
    const profit = await readProfit(db, books.businessId, whole);
    const expenses = await expensesByCategory(db, books.businessId, whole);
    const cashBook = await readCashMonth(db, books.businessId, FIRST_DAY, whole.to);
    const { series: _numbers, ...gst } = await readGstReturn(db, { gstin: aBusiness().gstin, period: whole });
    const toCollect = await totalToCollect(db, books.businessId);
    const toPay = await totalOwed(db, books.businessId, 'supplier');
    return JSON.parse(
      JSON.stringify(
        { balances, toCollect, toPay, stock, profit, expenses, cashBook, reports, gst },
        compared,
      ),
    );
  });
}

export async function retell(
  seed: number,
  afterEachStep: (books: Books, step: string) => unknown = () => {},
) {
  const random = seeded(seed);
  const [{ books: truth, ...cast }, { books: told }] = [await openBooks(), await openBooks()];
  const world = { random, truth, ...cast, sales: [], purchases: [], letOff: new Set<string>() };
  const steps: string[] = [];
  let mistakes: { name: string; subject: string; foundOn: string; putRight(): Promise<unknown> }[] = [];

  async function step(name: string) {
    steps.push(name);
    await afterEachStep(told, `seed ${seed}, step ${steps.length}: ${name}`);
  }
  /** One that is refused waits for the others, as a settlement does for the due that it was made on. */
  async function putRight(isFound: (mistake: (typeof mistakes)[number]) => boolean) {
    for (const mistake of mistakes.filter(isFound)) {
      if (!mistakes.includes(mistake)) continue;
      mistakes = mistakes.filter((each) => each !== mistake);
      await orAfterPuttingRight(mistake.putRight);
      await step(`put right ${mistake.name}`);
    }
  }
  /** When the app refuses, the owner goes through the books and tries again. A second refusal fails the history. */
  async function orAfterPuttingRight(work: () => Promise<unknown>, retry = work) {
    try {
      await work();
    } catch (refusal) {
      if (!(refusal instanceof AppError)) throw refusal;
      await putRight(() => true);
      await retry();
    }
  }

  for (let at = 0; at < DAYS * ACTS_A_DAY; at++) {
    truth.now = told.now =
      noonOn(addDays(FIRST_DAY, Math.floor(at / ACTS_A_DAY))) + (at % ACTS_A_DAY) * 60_000;
    const [today, kind, id] = [dayInIndia(told.now), random.pick(OFTEN), `act ${at}`];
    await putRight(({ foundOn }) => foundOn <= today);
    const act = await ACTS[kind]({ ...world, id, today } satisfies Scene);
    if (!act) continue;
    await act.note?.(truth);
    await putRight(({ subject }) => act.looksAt === ALL || act.looksAt === subject);

    const slip =
      act.note && random.chance(50) ? undefined : random.pick([undefined, ...Object.keys(act.slips)]);
    const name = slip ? `${kind}: ${slip}` : kind;
    const rightly = async () => act.note?.(told);
    async function wrongly() {
      const foundOn = addDays(today, random.between(1, 4));
      const subject = act.looksAt && act.looksAt !== ALL ? act.looksAt : id;
      mistakes.push({ name, subject, foundOn, putRight: await act.slips[slip](told) });
    }
    await orAfterPuttingRight(slip ? wrongly : rightly, rightly);
    await step(name);
  }
  told.now = noonOn(EVERY_DAY.at(-1)!);
  await putRight(() => true);
  return {
    steps,
    books: { truth, told },
    truth: await figuresOf(truth, cast),
    told: await figuresOf(told, cast),
  };
}
