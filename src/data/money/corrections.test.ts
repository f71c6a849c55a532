import { saveCustomer } from '@/data/parties/customers';
import { mergeCustomers } from '@/data/parties/merge-customers';
import { salesOn } from '@/data/reports/reports';
import { cancelCreditNote } from '@/data/sales/credit-notes';
import { beginDuplicate } from '@/data/sales/derived-drafts';
import { findDraft } from '@/data/sales/drafts';
import { cancelBill, reviseBill, saveBill } from '@/data/sales/save-bill';
import { leavesUnmarked, restOfSplit } from '@/domain/money/bill-money';
import { draftOf } from '@/domain/sales/draft';
import { costing, openLedger } from '@test/support/ledger';
import { moveBill, undoPayLater } from './bill-payments';
import { correctEntry, correctSplit, restoreEntry, voidAsDue, voidEntries } from './correct-entry';
import { listEntryRevisions } from './entries';

let shop;
beforeEach(async () => void (shop = await openLedger()));

const correct = (id, changes) => shop.write((tx) => correctEntry(tx, id, changes, shop.now));
const neverHappened = (id) => shop.write((tx) => voidEntries(tx, [id], shop.now));
const cancel = ({ id }, how = null) => shop.write((tx) => cancelBill(tx, id, shop, how));
const cancelNote = ({ id }, refundWentBack) =>
  shop.write((tx) => cancelCreditNote(tx, id, { refundWentBack }, shop.now));
const edit = (bill, changes, how = null) =>
  shop.write((tx) => reviseBill(tx, { ...draftOf(bill), ...changes }, shop, how));
const move = ({ id }, customerId) => shop.write((tx) => moveBill(tx, id, customerId));
const bothDays = async () => [await shop.moneyOn('2027-01-06'), await shop.moneyOn('2027-01-07')];
const overpaymentOf = (command) =>
  command.then(
    () => null,
    (error) => error.overpayment,
  );

describe('an entry', () => {
  test('is corrected on its own day, and its earlier version is kept', async () => {
    const id = await shop.receive((await shop.onTab(500)).customerId, 500, { method: 'upi' });
    shop.nextDay();
    await Promise.all([1, 2].map(() => correct(id, { method: 'cash' })));
    expect(await bothDays()).toEqual([{ cash: 500 }, {}]);
    expect(await shop.read((db) => listEntryRevisions(db, id))).toMatchObject([
      { replacedAt: shop.now, entry: { method: 'upi' } },
    ]);
  });

  test.each([
    [{ date: '2027-01-07' }, 'dateInFuture'],
    [{ date: '2025-03-31' }, 'dateTooEarly'],
    [{ amount: 0 }, 'paymentNotPositive'],
    [{ amount: -100 }, 'paymentNotPositive'],
    [{ partyId: null }, 'dueNeedsCustomer'],
  ])('cannot be given %j', async (changes, code) => {
    const id = await shop.receive(await shop.customer('Asha'), 50);
    await expect(correct(id, changes)).rejects.toMatchObject({ code });
  });

  test('that was given to the wrong customer pays the right one’s bills', async () => {
    const [asha, ravi] = [await shop.onTab(100, 'Asha'), await shop.onTab(300, 'Ravi')];
    await correct(await shop.receive(asha.customerId, 250), { partyId: ravi.customerId });
    expect(await shop.owedOn(asha, ravi)).toEqual([100, 50]);
  });

  test('on a bill can go to another customer’s account, and come back to the bill', async () => {
    const [older, bill] = [
      await shop.onTab(70, 'Asha'),
      await shop.sell(100, { cash: 100 }, { customerName: 'Asha' }),
    ];
    const [ravi, [{ id }]] = [await shop.customer('Ravi'), await shop.entriesOn(bill)];
    await correct(id, { partyId: ravi });
    expect([await shop.balanceOf(ravi), await shop.owedOn(older, bill)]).toEqual([-100, [70, 100]]);
    await correct(id, { partyId: bill.customerId });
    expect([await shop.balanceOf(ravi), await shop.owedOn(older, bill)]).toEqual([0, [70, 0]]);
  });

  test('that was really less leaves the rest due', async () => {
    const bill = await shop.sell(300, { cash: 300 }, { customerName: 'Asha' });
    await correct((await shop.entriesOn(bill))[0].id, { amount: 20_000 });
    expect(await shop.balanceOf(bill.customerId)).toBe(100);
  });

  test('that shrinks gives up its newest allocations, and other payments keep theirs', async () => {
    const bills = [await shop.onTab(100), await shop.onTab(200), await shop.onTab(50)];
    const first = await shop.receive(bills[0].customerId, 300);
    await shop.receive(bills[0].customerId, 50);
    await correct(first, { amount: 15_000 });
    expect(await shop.owedOn(...bills)).toEqual([0, 150, 0]);
  });

  test('that is voided with the other half of its split leaves the bill unmarked, not due', async () => {
    const bill = await shop.sell(300, { cash: 100, card: 200 }, { customerName: 'Asha' });
    const ids = (await shop.entriesOn(bill)).map(({ id }) => id);
    await shop.write((tx) => voidEntries(tx, ids, shop.now));
    expect([await shop.balanceOf(bill.customerId), (await shop.get(bill.id)).payLater]).toEqual([0, false]);
  });

  test('that was voided by mistake comes back, with the settlement made with it', async () => {
    const { customerId } = await shop.onTab(505);
    const id = await shop.receive(customerId, 500, { settleRest: true });
    await neverHappened(id);
    expect([await shop.balanceOf(customerId), await shop.moneyOn()]).toEqual([505, {}]);
    shop.nextDay();
    await shop.write((tx) => restoreEntry(tx, id, shop.now));
    expect([await shop.balanceOf(customerId), await shop.moneyOn()]).toEqual([0, { cash: 500 }]);
  });
});

describe('a paid bill stays paid', () => {
  let bill;
  beforeEach(async () => {
    bill = await shop.onTab(200);
    await shop.receive(bill.customerId, 200);
    shop.nextDay();
  });
  const position = async () => [await shop.owedOn(bill), await shop.balanceOf(bill.customerId)];

  test('when an opening balance is set', async () => {
    const customer = await shop.customerOf(bill.customerId);
    await shop.write((tx) => saveCustomer(tx, { ...customer, opening: 50_000 }, shop.now));
    expect(await position()).toEqual([[0], 500]);
  });

  test('when a customer who has one is merged in', async () => {
    const other = await shop.customer('Office', 500);
    await shop.write((tx) => mergeCustomers(tx, other, bill.customerId, shop.now));
    expect(await position()).toEqual([[0], 500]);
  });

  test('when a forgotten bill is dated before it', async () => {
    await shop.sell(500, {}, { customerId: bill.customerId, date: '2027-01-02' });
    expect(await position()).toEqual([[0], 500]);
  });
});

describe('a bill that shrinks', () => {
  test('keeps one payment, which is corrected or voided whole', async () => {
    const bill = await shop.sell(300, { cash: 300 }, { customerName: 'Asha' });
    await edit(bill, { lines: costing(200) }, 'advance');
    const [{ id }] = await shop.entriesOn(bill);
    await correct(id, { method: 'upi' });
    expect([await shop.moneyOn(), await shop.balanceOf(bill.customerId)]).toEqual([{ upi: 300 }, -100]);
    await neverHappened(id);
    expect([await shop.moneyOn(), await shop.balanceOf(bill.customerId)]).toEqual([{}, 0]);
  });

  test('twice, and was only ever paid the last amount, leaves no advance', async () => {
    const bill = await shop.sell(300, { cash: 300 }, { customerName: 'Asha' });
    await edit(bill, { lines: costing(200) }, 'advance');
    await edit(bill, { lines: costing(150) }, 'neverPaid');
    expect([await shop.moneyOn(), await shop.balanceOf(bill.customerId)]).toEqual([{ cash: 150 }, 0]);
  });

  test('says how it was paid, and what else the customer owes', async () => {
    await shop.onTab(2000, 'Asha');
    const bill = await shop.sell(500, { upi: 500 }, { customerName: 'Asha' });
    expect(await overpaymentOf(shop.creditNote(bill.id, [{ qtyMilli: 1000 }]))).toMatchObject({
      paise: 50_000,
      methods: ['upi'],
      customer: { name: 'Asha', otherDues: 200_000 },
      mayBeNeverPaid: false,
    });
    await shop.creditNote(bill.id, [{ qtyMilli: 1000 }], 'advance');
    expect([await shop.balanceOf(bill.customerId), await shop.moneyOn()]).toEqual([1500, { upi: 500 }]);
  });

  test('can be edited after a later payment has been set against it', async () => {
    const bill = await shop.onTab(100);
    await shop.receive(bill.customerId, 100, { method: 'bank' });
    expect(await overpaymentOf(edit(bill, { lines: costing(80) }))).toMatchObject({
      paise: 2000,
      methods: ['bank'],
    });
    await edit(bill, { lines: costing(80) }, 'cash');
    expect([await shop.balanceOf(bill.customerId), await shop.moneyOn()]).toEqual([
      0,
      { cash: -20, bank: 100 },
    ]);
  });

  test('is replaced on its own day, and the payment can have been for the lower amount', async () => {
    const bill = await shop.sell(250, { cash: 250 });
    shop.nextDay();
    const id = await shop.write((tx) => beginDuplicate(tx, bill, { replacing: true }, shop));
    const copy = { ...(await shop.read((db) => findDraft(db, id))).draft, lines: costing(200) };
    await shop.write((tx) => saveBill(tx, shop.businessId, copy, shop, 'neverPaid'));
    expect(await shop.read((db) => salesOn(db, shop.businessId, '2027-01-06'))).toEqual({
      count: 1,
      total: 20_000,
    });
    expect(await bothDays()).toEqual([{ cash: 200 }, {}]);
    expect(await shop.get(copy.id)).toMatchObject({ number: 'TC-0002', owed: 0, paidBy: ['cash'] });
  });
});

describe('a cancelled bill', () => {
  test('that never happened leaves its own day, and today’s cash alone', async () => {
    const bill = await shop.sell(100, { cash: 100 });
    shop.nextDay();
    await cancel(bill, 'neverPaid');
    expect(await bothDays()).toEqual([{}, {}]);
  });

  test('has a refund that can be corrected', async () => {
    const bill = await shop.sell(100, { cash: 100 });
    await cancel(bill, 'upi');
    shop.nextDay();
    await correct((await shop.entriesOn(bill))[1].id, { method: 'cash' });
    expect(await bothDays()).toEqual([{}, {}]);
  });
});

describe('a cancelled credit note', () => {
  const returnOne = async (how) => {
    const bill = await shop.sell(590, { cash: 1180 }, { customerName: 'Asha', lines: costing(590, 2) });
    return [bill, await shop.creditNote(bill.id, [{ qtyMilli: 1000 }], how)];
  };
  const position = async (bill) => [
    await shop.owedOn(bill),
    await shop.balanceOf(bill.customerId),
    await shop.moneyOn(),
  ];

  test.each([
    ['kept as an advance', 'advance', true, [[0], 0, { cash: 1180 }]],
    ['whose refund never went back', 'cash', false, [[0], 0, { cash: 1180 }]],
    ['whose refund did go back', 'cash', true, [[590], 590, { cash: 590 }]],
  ])('%s', async (_, how, wentBack, expected) => {
    const [bill, note] = await returnOne(how);
    shop.nextDay();
    await cancelNote(note, wentBack);
    expect(await position(bill)).toEqual(expected);
  });
});

test('a refund on a bill that was moved is one entry, and lowering it by ₹100 raises cash by ₹100', async () => {
  const bill = await shop.sell(1000, { cash: 900 }, { customerName: 'Asha' });
  await shop.receive(bill.customerId, 100);
  await shop.creditNote(bill.id, [{ qtyMilli: 1000 }], 'cash');
  const ravi = await shop.customer('Ravi');
  await move(bill, ravi);
  await correct((await shop.entriesOn(bill))[1].id, { amount: -90_000 });
  expect([await shop.moneyOn(), await shop.owedOn(bill)]).toEqual([{ cash: 100 }, [0]]);
  expect([await shop.balanceOf(bill.customerId), await shop.balanceOf(ravi)]).toEqual([-100, 0]);
});

describe('a day', () => {
  test('before today’s first bill can be given to a forgotten bill, and its cash goes there', async () => {
    shop.nextDay();
    await shop.sell(10, { upi: 10 });
    expect(await shop.sell(100, { cash: 100 }, { date: '2027-01-06' })).toMatchObject({ number: 'TC-0002' });
    expect(await bothDays()).toEqual([{ cash: 100 }, { upi: 10 }]);
  });

  test('that is edited takes the sale’s payment along', async () => {
    shop.nextDay();
    await edit(await shop.sell(100, { cash: 100 }), { date: '2027-01-06' });
    expect(await bothDays()).toEqual([{ cash: 100 }, {}]);
  });

  test('cannot be edited out of the year that the number names', async () => {
    await shop.changeBusiness({ restartEachApril: true });
    await expect(edit(await shop.bill(), { date: '2026-03-31' })).rejects.toMatchObject({
      code: 'dateOtherYear',
    });
  });
});

describe('a settlement', () => {
  let bill;
  beforeEach(async () => void (bill = await shop.onTab(505)));

  test('stays behind when its bill moves, and becomes no advance', async () => {
    await shop.settle(bill.customerId, 5);
    const ravi = await shop.customer('Ravi');
    await move(bill, ravi);
    expect([await shop.balanceOf(bill.customerId), await shop.balanceOf(ravi)]).toEqual([0, 505]);
    await move(bill, bill.customerId);
    expect(await shop.balanceOf(bill.customerId)).toBe(500);
  });

  test('lapses with its bill, and is never refunded', async () => {
    await shop.receive(bill.customerId, 500, { settleRest: true });
    await shop.onTab(40);
    await cancel(bill, 'cash');
    expect([await shop.balanceOf(bill.customerId), await shop.moneyOn()]).toEqual([40, {}]);
  });

  test('that lapsed with a wrong return holds again when that is cancelled', async () => {
    await shop.receive(bill.customerId, 500, { settleRest: true });
    const note = await shop.creditNote(bill.id, [{ paise: 10_000 }], 'cash');
    expect(await shop.moneyOn()).toEqual({ cash: 405 });
    await cancelNote(note, false);
    expect(await shop.get(bill.id)).toMatchObject({ paid: 50_000, settled: 500, owed: 0 });
  });

  test('shrinks when its payment proves larger', async () => {
    await correct(await shop.receive(bill.customerId, 500, { settleRest: true }), { amount: 50_500 });
    expect(await shop.get(bill.id)).toMatchObject({ paid: 50_500, settled: 0, owed: 0 });
    expect(await shop.balanceOf(bill.customerId)).toBe(0);
  });

  test('is corrected like an entry, up to what is due', async () => {
    const id = await shop.settle(bill.customerId, 50);
    await correct(id, { amount: 500 });
    await expect(correct(id, { amount: 50_600 })).rejects.toMatchObject({ code: 'paymentTooLarge' });
    expect([await shop.balanceOf(bill.customerId), await shop.moneyOn()]).toEqual([500, {}]);
  });
});

test('undoing Pay later gives the account its money back', async () => {
  const bill = await shop.onTab(100);
  await shop.receive(bill.customerId, 60);
  await shop.write((tx) => undoPayLater(tx, bill.id));
  expect([await shop.owedOn(bill), await shop.balanceOf(bill.customerId)]).toEqual([[100], -60]);
});

test('a split payment moves to another day as one, and leaves a later payment behind', async () => {
  const bill = await shop.sell(600, { cash: 200, upi: 300 }, { customerName: 'Asha' });
  shop.now += 60_000;
  await shop.pay(bill.id, { card: 10_000 });
  shop.nextDay();
  const noted = await shop.entriesOn(bill);
  const [cash] = noted;
  const others = restOfSplit(cash, noted).map(({ id }) => id);
  await shop.write((tx) => correctSplit(tx, cash.id, { ...cash, date: '2027-01-07' }, others, shop.now));
  expect(await bothDays()).toEqual([{ card: 100 }, { cash: 200, upi: 300 }]);
});

describe('a cheque that bounces', () => {
  const wouldUnmark = async (bill) => {
    const noted = await shop.entriesOn(bill);
    return leavesUnmarked(
      bill,
      noted,
      noted.filter(({ method }) => method === 'cheque'),
    );
  };

  test('leaves its bill as a due, and no money on either day', async () => {
    const bill = await shop.sell(500, { cheque: 500 }, { customerName: 'Asha' });
    expect(await wouldUnmark(bill)).toBe(true);
    shop.nextDay();
    const [cheque] = await shop.entriesOn(bill);
    await shop.write((tx) => voidAsDue(tx, [cheque.id], bill.id, shop));
    expect([await shop.balanceOf(bill.customerId), ...(await bothDays())]).toEqual([500, {}, {}]);
    await shop.write((tx) => restoreEntry(tx, cheque.id, shop.now));
    expect([await shop.balanceOf(bill.customerId), ...(await bothDays())]).toEqual([0, { cheque: 500 }, {}]);
  });

  test.each([
    ['is on a tab', { cheque: 300 }, { customerName: 'Asha' }],
    ['keeps another payment', { cash: 200, cheque: 300 }, { customerName: 'Asha' }],
    ['has no customer', { cheque: 500 }, {}],
  ])('needs no question if the bill %s', async (_, tender, buyer) => {
    expect(await wouldUnmark(await shop.sell(500, tender, buyer))).toBe(false);
  });
});
