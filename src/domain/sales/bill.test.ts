import { aBill, aLine, COMPOSITION, UNREGISTERED } from '@test/support/bills';
import { refusalOf } from '@test/support/refusal';
import { titleOf } from './bill';
import { checkComplete, editLock, lacksHsn } from './bill-rules';
import { draftOf, duplicateOf } from './draft';

const customerGstin = '27ABCDE1234F1Z0';
const named = { customerName: 'Example Traders', customerAddress: 'Pune' };
const atRates = (...rates) => rates.map((gstBp) => aLine({ gstBp }));

test.each([
  ['bill', {}, UNREGISTERED],
  ['billOfSupply', {}, COMPOSITION],
  ['billOfSupply', { lines: atRates(0, 0) }, {}],
  ['invoiceCumBillOfSupply', { lines: atRates(0, 500) }, {}],
  ['taxInvoice', { lines: atRates(0, 500), customerGstin }, {}],
  ['taxInvoice', {}, {}],
  ['creditNote', { kind: 'creditNote' }, {}],
  ['estimate', { kind: 'estimate' }, UNREGISTERED],
])('the title %s (%#)', (title, draft, seller) => {
  expect(titleOf(aBill(draft, seller))).toBe(title);
});

describe('pricing a draft', () => {
  test.each([UNREGISTERED, COMPOSITION])('the $scheme scheme charges no GST', (seller) => {
    expect(aBill({}, seller)).toMatchObject({
      cgst: 0,
      sgst: 0,
      igst: 0,
      grandTotal: 3000,
      lines: [{ gstBp: null }],
    });
  });

  test('IGST applies exactly when the place of supply is another state', () => {
    expect(aBill()).toMatchObject({ placeOfSupply: '27', cgst: 75, igst: 0 });
    expect(aBill({ placeOfSupply: '27' })).toMatchObject({ interState: false, cgst: 75, igst: 0 });
    expect(aBill({ placeOfSupply: '29' })).toMatchObject({ interState: true, cgst: 0, igst: 150 });
  });

  test.each([true, false])('a product’s own price mode overrides the bill’s (%p)', (gstInclusive) => {
    const lines = [true, false, null].map((fixedInclusive) => aLine({ fixedInclusive }));
    expect(aBill({ lines, gstInclusive }).lines.map((line) => line.inclusive)).toEqual([
      true,
      false,
      gstInclusive,
    ]);
  });

  test('a bill opened again prices the same, and its duplicate is dated afresh', () => {
    const bill = aBill({ date: '2027-01-02', placeOfSupply: '29', discount: { type: 'amount', paise: 100 } });
    expect(aBill(draftOf(bill))).toEqual(bill);
    expect(duplicateOf(bill, 'copy')).toEqual({ ...draftOf(bill), id: 'copy', date: null });
  });
});

const worth = (ratePaise) => [aLine({ ratePaise })];

test.each([
  ['just under ₹50,000', { lines: worth(4_999_999) }, {}, null],
  ['₹50,000 to nobody', { lines: worth(5_000_000) }, {}, 'buyerDetailsRequired'],
  ['₹50,000 to a named buyer', { lines: worth(5_000_000), ...named }, {}, null],
  ['₹50,000 without a GSTIN', { lines: worth(5_000_000) }, UNREGISTERED, null],
  [
    'a buyer’s GSTIN without an address',
    { ...named, customerAddress: '', customerGstin },
    {},
    'buyerDetailsRequired',
  ],
  ['a rate not chosen', { lines: atRates(500, null) }, {}, 'gstRateRequired'],
  ['a rate not chosen or needed', { lines: atRates(null) }, COMPOSITION, null],
])('whether a bill is complete: %s', (_, draft, seller, code) => {
  expect(refusalOf(() => checkComplete(aBill(draft, seller)))).toBe(code);
});

test('HSN codes are asked for only when the buyer has a GSTIN', () => {
  const drafts = [{}, { customerGstin }, { customerGstin, lines: [aLine({ hsn: '0902' })] }];
  expect(drafts.map((draft) => lacksHsn(aBill(draft)))).toEqual([false, true, false]);
});

test.each([
  ['final', true, undefined],
  ['final', false, 'notLatestBill'],
  ['draft', false, undefined],
  ['cancelled', true, 'billCancelled'],
])('the lock on a %s bill (latest: %p)', (status, isLatest, code) => {
  expect(
    editLock({ ...aBill(), status }, { isLatest, hasDerived: false, sellerNow: aBill().seller })?.code,
  ).toBe(code);
});
