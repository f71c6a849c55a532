// A corrected detail stays corrected.
import { moveBill } from '@/data/money/bill-payments';
import { listCustomers } from '@/data/parties/customer-list';
import { getCustomer, saveCustomer } from '@/data/parties/customers';
import { deleteCustomer } from '@/data/parties/delete-customer';
import { mergeCustomers } from '@/data/parties/merge-customers';
import { getProduct } from '@/data/products/products';
import { changeKey, isOpenQuestion, withRespelling } from '@/domain/sales/detail-changes';
import { draftOf } from '@/domain/sales/draft';
import { aLine, UNREGISTERED } from '@test/support/bills';
import { TestShop } from '@test/support/shop';
import { findDetailChanges, findSource, withCorrections } from './corrections';
import { beginDuplicate, draftBillFor, draftLike, hasChangedDraft } from './derived-drafts';
import { findDraft, keepDraft, listDrafts } from './drafts';
import { billEstimate, cancelBill, correctBill, reviseBill } from './save-bill';

const [MISTYPED, IN_PUNE, IN_MYSURU] = ['27ABCDE1234F1ZW', '27ABCDE1234F1Z0', '29ABCDE1234F1ZW'];
const SHARMA = { customerName: 'Sharma', customerGstin: IN_MYSURU, customerAddress: 'Market Road' };
const [OLD_PHONE, NEW_PHONE] = ['9876500001', '9876500002'];

let shop;
beforeEach(async () => void (shop = await TestShop.open()));

const later = () => void (shop.now += 60_000);
const customer = (id) => shop.read((db) => getCustomer(db, id));
const product = (id) => shop.read((db) => getProduct(db, id));
const drafts = () => shop.read((db) => listDrafts(db, shop.businessId));
const park = (draft) =>
  shop.write((tx) => keepDraft(tx, shop.businessId, draft, { parked: true, now: shop.now }));
const copyOf = (bill) => shop.read((db) => draftLike(db, bill, shop.newId()));
const makeBill = async (estimate) => shop.get(await shop.write((tx) => billEstimate(tx, estimate.id, shop)));

async function editCustomer(id, changes) {
  later();
  const known = await customer(id);
  await shop.write((tx) => saveCustomer(tx, { ...known, ...changes }, shop.now));
}

const questionsOn = (draft) =>
  shop.read(async (db) =>
    (await findDetailChanges(db, draft, await findSource(db, draft))).filter((change) =>
      isOpenQuestion(change, draft),
    ),
  );

/** Gives every question the same answer. Without one, there must be no question. */
async function answered(draft, answer) {
  const questions = await questionsOn(draft);
  expect(questions.length > 0).toBe(answer !== undefined);
  const answers = Object.fromEntries(questions.map((change) => [changeKey(change), answer]));
  return { ...draft, remember: { ...draft.remember, ...answers } };
}

async function edit(bill, changes, answer = undefined) {
  later();
  const draft = await answered({ ...draftOf(bill), ...changes }, answer);
  await shop.write((tx) => reviseBill(tx, draft, shop));
  return shop.get(bill.id);
}

async function beginReplacing(bill) {
  const id = await shop.write((tx) => beginDuplicate(tx, bill, { replacing: true }, shop));
  return (await shop.read((db) => findDraft(db, id))).draft;
}

async function replace(bill, changes, answer = undefined) {
  later();
  return shop.bill(await answered({ ...(await beginReplacing(bill)), ...changes }, answer));
}

describe.each([
  ['Edit', edit],
  ['Cancel and duplicate', replace],
])('after %s', (_, putRight) => {
  test('a mistyped GSTIN is corrected unasked, for the customer, an older estimate and a duplicate', async () => {
    const sale = { ...SHARMA, customerGstin: MISTYPED };
    const [estimate, older, bill] = [
      await shop.bill({ ...sale, kind: 'estimate' }),
      await shop.bill(sale),
      await shop.bill(sale),
    ];
    const right = { customerGstin: IN_MYSURU, igst: 75, cgst: 0 };
    expect(await putRight(bill, { customerGstin: IN_MYSURU })).toMatchObject(right);

    expect((await customer(bill.customerId)).gstin).toBe(IN_MYSURU);
    expect(await makeBill(estimate)).toMatchObject(right);
    expect(await shop.bill(await copyOf(older))).toMatchObject(right);
    expect(await shop.get(older.id)).toEqual(older);
  });

  test.each([
    [true, IN_PUNE],
    [false, IN_MYSURU],
  ])(
    'another valid GSTIN is asked about, and the answer %s leaves the customer with %s',
    async (answer, gstin) => {
      const estimate = await shop.bill({ ...SHARMA, kind: 'estimate' });
      const bill = await putRight(await shop.bill(SHARMA), { customerGstin: IN_PUNE }, answer);
      expect((await customer(bill.customerId)).gstin).toBe(gstin);
      expect((await makeBill(estimate)).customerGstin).toBe(gstin);
      // A second branch's bill is duplicated for that branch, with no second question.
      expect(await answered(await copyOf(bill), undefined)).toMatchObject({ customerGstin: IN_PUNE });
    },
  );

  test.each([
    ['851712', undefined, '851712'],
    ['8504', true, '8504'],
    ['8504', false, '8517'],
  ])('the code 8517 changed to %s, answered %s, leaves the product with %s', async (hsn, answer, kept) => {
    const productId = await shop.addProduct({ hsn: '8517' });
    const lines = [aLine({ productId, hsn: '8517' })];
    const estimate = await shop.bill({ lines, kind: 'estimate' });
    const bill = await putRight(await shop.bill({ lines }), { lines: [aLine({ productId, hsn })] }, answer);
    expect((await product(productId)).hsn).toBe(kept);
    expect((await makeBill(estimate)).lines[0].hsn).toBe(kept);
    expect((await copyOf(bill)).lines[0].hsn).toBe(hsn);
  });

  test('a changed rate is asked about, and a changed phone is not', async () => {
    const productId = await shop.addProduct();
    const bill = await shop.bill({
      customerName: 'Asha',
      customerPhone: OLD_PHONE,
      lines: [aLine({ productId })],
    });
    await putRight(
      await putRight(bill, { customerPhone: NEW_PHONE }),
      { lines: [aLine({ productId, gstBp: 1800 })] },
      true,
    );
    expect((await customer(bill.customerId)).phone).toBe(NEW_PHONE);
    expect((await product(productId)).gstBp).toBe(1800);
  });

  test('a namesake to whom the bill was moved does not take its printed details', async () => {
    const other = await shop.bill({ customerName: 'Sharma' });
    const bill = await shop.bill({ ...SHARMA, customerPhone: OLD_PHONE });
    await shop.write((tx) => moveBill(tx, bill.id, other.customerId));
    await putRight(await shop.get(bill.id), { notes: 'Delivered' });
    expect(await customer(other.customerId)).toMatchObject({ phone: '', gstin: '', address: '' });
  });
});

test('a save that is refused changes no customer', async () => {
  const bill = await shop.bill({ ...SHARMA, customerGstin: MISTYPED });
  await shop.pay(bill.id, { cash: bill.grandTotal });
  await expect(edit(bill, { customerGstin: IN_MYSURU, lines: [aLine({ ratePaise: 100 })] })).rejects.toThrow(
    'refundUndecided',
  );
  expect((await customer(bill.customerId)).gstin).toBe(MISTYPED);
});

test('what is corrected in a customer’s or a product’s own form reaches estimates and parked drafts', async () => {
  const productId = await shop.addProduct({ hsn: '8517' });
  const estimate = await shop.bill({
    ...SHARMA,
    kind: 'estimate',
    lines: [aLine({ productId, hsn: '8517' })],
  });
  await park(await copyOf(estimate));
  await editCustomer(estimate.customerId, { name: 'Sharma Traders', gstin: IN_PUNE, address: 'Pune' });
  await shop.addProduct({ hsn: '8504' }, productId);

  const right = {
    customerName: 'Sharma Traders',
    customerGstin: IN_PUNE,
    customerAddress: 'Pune',
    lines: [{ hsn: '8504' }],
  };
  const [{ draft, updatedAt }] = await drafts();
  expect(await shop.read((db) => withCorrections(db, draft, updatedAt))).toMatchObject(right);
  expect(await makeBill(estimate)).toMatchObject({ ...right, igst: 0 });
});

test('a correction on an old bill reaches a customer who has been renamed since', async () => {
  const bill = await shop.bill({ ...SHARMA, customerGstin: '29ABCDE1234F1ZA' });
  await editCustomer(bill.customerId, { name: 'Mysuru Traders' });
  await shop.write((tx) => correctBill(tx, bill.id, { customerGstin: IN_MYSURU, codes: [] }, shop.now));
  expect(await customer(bill.customerId)).toMatchObject({ name: 'Mysuru Traders', gstin: IN_MYSURU });
});

test('a respelled name reaches the customer, but not one to whom the bill was only moved', async () => {
  const [rahul, bill] = [
    await shop.bill({ customerName: 'Rahul' }),
    await shop.bill({ customerName: 'Anta' }),
  ];
  async function respell(customerName) {
    const saved = await shop.get(bill.id);
    const remember = withRespelling(saved, await customer(saved.customerId), customerName);
    await edit(saved, { customerName, remember });
    return (await customer(saved.customerId)).name;
  }
  expect(await respell('Anita')).toBe('Anita');
  await shop.write((tx) => moveBill(tx, bill.id, rahul.customerId));
  expect(await respell('Aneeta')).toBe('Rahul');
});

test('a former GSTIN that is used again on purpose stays on that estimate’s bill', async () => {
  const { customerId } = await shop.bill(SHARMA);
  await editCustomer(customerId, { gstin: IN_PUNE });
  later();
  const estimate = await shop.bill({ ...SHARMA, customerId, kind: 'estimate' });
  expect((await makeBill(estimate)).customerGstin).toBe(IN_MYSURU);
});

describe('the place of supply', () => {
  const IN_MAHARASHTRA = { gstin: '27AAAAA0000A1Z2', stateCode: '27', scheme: 'regular' };
  const IN_KARNATAKA = { gstin: '29AAAAA0000A1ZY', stateCode: '29' };

  test.each([
    ['adds', UNREGISTERED],
    ['changes', IN_KARNATAKA],
  ])('follows the buyer after the business %s its GSTIN', async (_, before) => {
    shop = await TestShop.open(before);
    const sale = { ...SHARMA, lines: [aLine({ productId: await shop.addProduct() })] };
    const [bill, estimate, draft] = [
      await shop.bill(sale),
      await shop.bill({ ...sale, kind: 'estimate' }),
      await shop.draft(sale),
    ];
    await shop.changeBusiness(IN_MAHARASHTRA);
    for (const saved of [
      await shop.bill(draft),
      await shop.bill(await copyOf(bill)),
      await makeBill(estimate),
    ])
      expect(saved).toMatchObject({ placeOfSupply: '29', igst: 75, cgst: 0 });
  });

  test('stays where the owner put it', async () => {
    const overTheCounter = await shop.bill({ ...SHARMA, placeOfSupply: '27' });
    const right = { placeOfSupply: '27', igst: 0 };
    expect(await edit(overTheCounter, { notes: 'Collected' })).toMatchObject(right);
    expect(await shop.bill(await copyOf(overTheCounter))).toMatchObject(right);
  });
});

describe.each([
  ['estimate', (source) => shop.read((db) => draftBillFor(db, source, shop.newId()))],
  ['bill', beginReplacing],
])('a parked draft that was begun from the %s', (kind, begin) => {
  const fitting = (ratePaise) => [aLine({ ratePaise, gstBp: 1800 })];
  let source, begun;
  beforeEach(async () => {
    source = await shop.bill({ ...SHARMA, kind, lines: fitting(6_000_000) });
    begun = await begin(source);
    await park(begun);
  });

  test('takes its new figures when it is edited', async () => {
    await edit(source, { lines: fitting(5_400_000) });
    await expect(shop.bill(begun)).rejects.toThrow('draftOutdated');
    const [{ draft, parked }] = await drafts();
    expect(parked).toBe(true);
    expect((await shop.bill(draft)).grandTotal).toBe(6_372_000);
  });

  test('is asked about before an edit only if it has changes of its own', async () => {
    const isChanged = () => shop.read((db) => hasChangedDraft(db, source));
    await editCustomer(source.customerId, { address: 'Palace Road' });
    expect(await isChanged()).toBe(false);
    await park({ ...begun, lines: fitting(100) });
    expect(await isChanged()).toBe(true);
  });

  test('takes a corrected code, and keeps its own changes', async () => {
    await park({ ...begun, lines: fitting(100) });
    const correction = { customerGstin: IN_MYSURU, codes: [{ hsn: '9954' }] };
    await shop.write((tx) => correctBill(tx, source.id, correction, shop.now));
    expect((await shop.bill((await drafts())[0].draft)).lines).toMatchObject([
      { ratePaise: 100, hsn: '9954' },
    ]);
  });

  test.each([
    ['cancelled', () => shop.write((tx) => cancelBill(tx, source.id, shop))],
    ['billed another way', () => shop.bill({ ...begun, id: shop.newId() })],
  ])('goes when it is %s', async (_, happen) => {
    await happen();
    expect(await drafts()).toEqual([]);
    await expect(shop.bill(begun)).rejects.toThrow('draftOutdated');
  });
});

test.each([
  ['a customer', { customerName: 'Sunl' }],
  ['nobody', {}],
])('a parked replacement follows its bill from %s to another, and other drafts stay', async (_, buyer) => {
  const [bill, other] = [await shop.bill(buyer), await shop.bill({ customerName: 'Sunil' })];
  const [replacement, copy] = [await beginReplacing(bill), await copyOf(bill)];
  await park(copy);
  await shop.write((tx) => moveBill(tx, bill.id, other.customerId));
  const saved = async ({ id }) => shop.bill((await shop.read((db) => findDraft(db, id))).draft);
  expect((await saved(replacement)).customerId).toBe(other.customerId);
  expect((await saved(copy)).customerId).toBe(bill.customerId);
});

test('a GSTIN that was never the buyer’s comes off a bill and its customer, unless it decided the tax', async () => {
  async function takeOff(bill) {
    const { remember } = await answered({ ...draftOf(bill), customerGstin: '' }, true);
    await shop.write((tx) => correctBill(tx, bill.id, { customerGstin: '', codes: [], remember }, shop.now));
  }
  const local = await shop.bill({ ...SHARMA, customerName: 'Gupta', customerGstin: IN_PUNE });
  await takeOff(local);
  expect(await shop.get(local.id)).toEqual({ ...local, customerGstin: '', revision: 1 });
  expect((await customer(local.customerId)).gstin).toBe('');
  await expect(takeOff(await shop.bill(SHARMA))).rejects.toThrow('gstinOtherState');
});

test('a Ramesh with a phone is not put on the tab of a Ramesh without one, unless the owner says so', async () => {
  const first = await shop.bill({ customerName: 'Ramesh' });
  const second = await shop.bill({ customerName: 'Ramesh', customerPhone: OLD_PHONE });
  expect(second.customerId).not.toBe(first.customerId);
  await shop.bill({ customerName: 'Ramesh', customerPhone: NEW_PHONE, customerId: first.customerId });
  expect((await customer(first.customerId)).phone).toBe(NEW_PHONE);
});

test('a merge keeps the details that the owner chose, and older estimates take them', async () => {
  const from = await shop.bill({ ...SHARMA, customerPhone: NEW_PHONE, kind: 'estimate' });
  const into = await shop.bill({
    customerName: 'Sharma & Co',
    customerPhone: OLD_PHONE,
    customerAddress: 'Mysuru',
  });
  await shop.write((tx) => mergeCustomers(tx, from.customerId, into.customerId, shop.now, ['phone']));
  expect(await customer(into.customerId)).toMatchObject({
    phone: NEW_PHONE,
    gstin: IN_MYSURU,
    address: 'Mysuru',
  });
  expect(await makeBill(from)).toMatchObject({
    customerName: 'Sharma & Co',
    customerPhone: NEW_PHONE,
    customerAddress: 'Mysuru',
  });
});

test('only an unused customer can be deleted, and a draft for them can still be saved', async () => {
  const [bill, other] = [
    await shop.bill({ customerName: 'Sunl' }),
    await shop.bill({ customerName: 'Sunil' }),
  ];
  const remove = () => shop.write((tx) => deleteCustomer(tx, bill.customerId));
  await shop.pay(bill.id, { cash: 500 });
  await park(await copyOf(bill));
  await expect(remove()).rejects.toThrow('customerInUse');
  await shop.write((tx) => moveBill(tx, bill.id, other.customerId));
  await editCustomer(bill.customerId, { opening: 100 });
  await expect(remove()).rejects.toThrow('customerInUse');
  await editCustomer(bill.customerId, { opening: 0 });
  await remove();

  const { rows } = await shop.read((db) =>
    listCustomers(db, { businessId: shop.businessId, query: '' }, null),
  );
  expect(rows).toMatchObject([{ name: 'Sunil' }]);
  const [{ draft }] = await drafts();
  expect(draft.customerId).toBeNull();
  expect((await shop.bill(draft)).customerName).toBe('Sunl');
});
