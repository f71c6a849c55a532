import { countChanges } from '@/data/backup/changes';
import { getBusiness } from '@/data/business/businesses';
import { getCustomer } from '@/data/parties/customers';
import { mergeCustomers } from '@/data/parties/merge-customers';
import { readStatement } from '@/data/parties/statement';
import { changeProduct } from '@/data/products/products';
import { cancelBill } from '@/data/sales/save-bill';
import { statementHtml } from '@/documents/html/statement-html';
import { statementText } from '@/documents/text/statement-text';
import { statementView } from '@/documents/views/statement-view';
import { aLine, NO_PAYEE, UNREGISTERED } from '@test/support/bills';
import { noonOn, TestShop } from '@test/support/shop';
import { likelyRound, listTurns, tick } from './rounds';
import { findUsualOrder } from './usual-order';

const DECEMBER = { from: '2026-12-01', to: '2026-12-31' };
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const STATEMENTS = { what: 'statements', period: DECEMBER } as const;
const REMINDERS = { what: 'reminders' } as const;

let shop: TestShop;
beforeEach(async () => {
  shop = await TestShop.open(UNREGISTERED);
  shop.now = noonOn('2026-12-10');
});

const chai = (cups: number, changes = {}) =>
  aLine({ name: 'Chai', ratePaise: 1000, qtyMilli: cups * 1000, ...changes });

async function onTab(customerName: string, ...lines) {
  const bill = await shop.bill({ customerName, lines });
  await shop.pay(bill.id, {});
  return bill;
}

const viewOf = (customerId: string, period = DECEMBER) =>
  shop.read(async (db) => {
    const [customer, business] = [await getCustomer(db, customerId), await getBusiness(db, shop.businessId)];
    return statementView(await readStatement(db, customer, period), customer, business, NO_PAYEE);
  });

describe('a statement', () => {
  test('opens with what was had, less returns and without cancelled bills', async () => {
    const { id, customerId } = await onTab('Asha', chai(40), chai(1, { name: '<b>Bun', ratePaise: 1500 }));
    await onTab('Asha', chai(4), chai(1, { ratePaise: 1200 }));
    await shop.creditNote(id, [{ qtyMilli: 2000 }, {}]);
    const mistake = await onTab('Asha', chai(7));
    await shop.write((tx) => cancelBill(tx, mistake.id, shop));
    const view = await viewOf(customerId);
    expect(statementText(view).split('\n\n')[1]).toBe(
      'Chai 42 × ₹10 = ₹420\n<b>Bun 1 × ₹15 = ₹15\nChai 1 × ₹12 = ₹12\nTotal: ₹447',
    );
    expect(statementHtml(view).replace(/<[^>]*>|\s+/g, ' ')).toMatch(
      /Chai +42 +10.00 +420.00 +&#60;b&#62;Bun/,
    );
  });

  test('adds up with discounts, "₹20 worth" and a return from an earlier month', async () => {
    const { id, customerId } = await onTab('Asha', chai(3, { name: 'Samosa' }));
    shop.now = noonOn('2027-01-04');
    await shop.creditNote(id, [{ qtyMilli: 1000 }]);
    const dal = aLine({ name: 'Dal', unit: 'kg', ratePaise: 70_000, qtyMilli: 29, worthPaise: 2000 });
    await onTab('Asha', chai(10, { discountBp: 1000 }), dal);
    expect((await viewOf(customerId, JANUARY)).had.lines).toEqual([
      'Chai 10 × ₹10 = ₹100',
      'Dal 0.029 kg: ₹20',
      'Samosa (returned) 1 × ₹10 = −₹10',
      'GST, discounts and round-off: −₹10',
      'Total: ₹100',
    ]);
  });

  test('bills the total of what was had, and gets from there to the balance', async () => {
    const { id, customerId } = await onTab('Asha', chai(10));
    await shop.creditNote(id, [{ qtyMilli: 1000 }]);
    await shop.pay(id, { cash: 4000 });
    await shop.bill({ customerName: 'Asha', lines: [chai(2)] });
    const text = statementText(await viewOf(customerId));
    expect(text).toContain('Chai 11 × ₹10 = ₹110\nTotal: ₹110');
    expect(text).toContain(
      'Billed, less returns: ₹110.00\nLeft out, payment not noted: ₹20.00\nPaid or settled: ₹40.00\n*Balance due: ₹50.00*',
    );
  });

  test('names the bills with no payment noted, which its balance leaves out', async () => {
    const { customerId } = await onTab('Asha', chai(2));
    await shop.bill({ customerName: 'Asha', lines: [chai(3)] });
    const view = await viewOf(customerId);
    expect(statementText(view)).toContain(
      '*Balance due: ₹20.00*\n\nNot in this balance, as no payment is noted:\n10 Dec, Bill TC-0002: ₹30',
    );
    expect(statementHtml(view)).toContain('Bill TC-0002: ₹30');
  });
});

describe('Send to all', () => {
  const turns = async (round, today: string) =>
    (await shop.read((db) => listTurns(db, shop.businessId, round, today))).map(
      ({ name, state }) => `${name} ${state}`,
    );
  const open = (round, id: string, day: string) =>
    shop.write((tx) => tick(tx, shop.businessId, round, { id, state: 'opened' }, day));
  const likely = (today: string) => shop.read((db) => likelyRound(db, shop.businessId, today));

  test('has everyone with a tab or an unmarked bill in the period, and reminds only those who owe', async () => {
    await onTab('Owes', chai(1));
    await shop.pay((await onTab('Cleared', chai(1))).id, { cash: 1000 });
    await shop.bill({ customerName: 'Unmarked', lines: [chai(1)] });
    await shop.pay((await shop.bill({ customerName: 'Cash', lines: [chai(1)] })).id, { cash: 1000 });
    shop.now = noonOn('2027-01-01');
    await onTab('New', chai(1));
    expect(await likely('2027-01-01')).toEqual(STATEMENTS);
    expect(await likely('2027-01-30')).toEqual({ what: 'statements', period: JANUARY });
    expect(await turns(STATEMENTS, '2027-01-01')).toEqual([
      'Cleared waiting',
      'Owes waiting',
      'Unmarked waiting',
    ]);
    expect(await turns(REMINDERS, '2027-01-01')).toEqual(['New waiting', 'Owes waiting']);
  });

  test('goes on with the round that was last in hand, though it was gone through before', async () => {
    const [asha, ravi] = [await onTab('Asha', chai(1)), await onTab('Ravi', chai(1))];
    await open(REMINDERS, asha.customerId, '2026-12-15');
    for (const { customerId } of [asha, ravi]) await open(STATEMENTS, customerId, '2027-01-01');
    await open(REMINDERS, asha.customerId, '2027-01-01');
    expect(await likely('2027-01-01')).toEqual(REMINDERS);
  });

  test('goes on where it stopped, and only the ticks of a finished month last', async () => {
    const [asha, ravi] = [await onTab('Asha', chai(1)), await onTab('Ravi', chai(1))];
    const changes = await shop.read(countChanges);
    await open(STATEMENTS, asha.customerId, '2026-12-15');
    await open(STATEMENTS, ravi.customerId, '2026-12-31');
    await open(REMINDERS, asha.customerId, '2027-01-01');
    expect(await shop.read(countChanges)).toBe(changes);
    expect(await likely('2027-01-02')).toEqual(REMINDERS);
    expect(await turns(REMINDERS, '2027-01-02')).toEqual(['Asha opened', 'Ravi waiting']);
    expect(await turns(REMINDERS, '2027-01-20')).toEqual(['Asha waiting', 'Ravi waiting']);
    expect(await turns(STATEMENTS, '2027-01-20')).toEqual(['Asha waiting', 'Ravi opened']);
    await shop.write((tx) => mergeCustomers(tx, ravi.customerId, asha.customerId, shop.now));
    expect(await turns(STATEMENTS, '2027-01-20')).toEqual(['Asha waiting']);
  });
});

test('the usual order is the commonest of late, at today’s price, and never of a deleted product', async () => {
  const productId = await shop.addProduct({ name: 'Chai', ratePaise: 1000 });
  const { customerId } = await onTab('Asha', chai(2, { productId }));
  const usual = () => shop.read(async (db) => findUsualOrder(db, await getCustomer(db, customerId)));
  expect(await usual()).toBeNull();
  await onTab('Asha', chai(2, { productId }));
  await onTab('Asha', chai(5, { productId }));
  shop.now += 1000;
  await shop.addProduct({ name: 'Chai', ratePaise: 1200 }, productId);
  expect(await usual()).toMatchObject({
    onTab: true,
    draft: { customerId, lines: [{ qtyMilli: 2000, ratePaise: 1200 }] },
  });
  await shop.write((tx) => changeProduct(tx, productId, { archived: true }, shop.now));
  expect(await usual()).toBeNull();
});
