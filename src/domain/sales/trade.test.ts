import { BLANK_BUSINESS_FORM, businessForm } from '@/domain/business/business-form';
import { looksMistyped, parseBuyerGstin, parseGstin } from '@/domain/gst/gstin';
import { BLANK_CUSTOMER } from '@/domain/parties/customer';
import { orderFor } from '@/domain/parties/terms';
import { aBill, aLine, COMPOSITION } from '@test/support/bills';
import { fieldErrors, refusalOf } from '@test/support/refusal';
import { NO_ORDER } from './bill';
import { blankLineForm, lineForm } from './bill-forms';
import { serialsIn, withoutSerials, withSerial } from './serials';

test('rupees come off a line after its percent, and before its tax', () => {
  const line = aLine({
    ratePaise: 50_000,
    qtyMilli: 2000,
    gstBp: 1800,
    discountBp: 1000,
    discountPaise: 10_000,
  });
  expect(aBill({ lines: [line] })).toMatchObject({
    discountTotal: 20_000,
    taxableTotal: 80_000,
    grandTotal: 94_400,
  });
  expect(refusalOf(() => aBill({ lines: [{ ...line, discountPaise: 90_001 }] }))).toBe(
    'lineDiscountTooLarge',
  );
  const typed = { ...blankLineForm('Tea'), ratePaise: '15', discountPaise: '15.01' };
  expect(fieldErrors(lineForm({ taxed: false, gstInclusive: false }), typed)).toEqual({
    discountPaise: 'lineDiscountTooLarge',
  });
});

test('only a buyer with a GSTIN, of a seller who charges GST, is taken as an SEZ', () => {
  expect(aBill({ sez: true })).toMatchObject({ sez: false, igst: 0 });
  expect(aBill({ sez: true, customerGstin: '27ABCDE1234F1Z0' }, COMPOSITION)).toMatchObject({
    sez: false,
    interState: false,
  });
});

test.each(['27MUMZ01234A1DZ', '0717UNO00123UNZ'])('%s can buy, but not sell', (gstin) => {
  expect(looksMistyped(parseBuyerGstin(gstin.toLowerCase()))).toBe(false);
  expect(refusalOf(() => parseGstin(gstin))).toBe('gstinInvalid');
});

test.each([
  ['IMEI 356938035643809, SN:R58M-12AB34', ['356938035643809', 'R58M-12AB34']],
  ['Size 42, warranty until 06/01/2028', []],
])('the serial numbers in %p are %p', (note, serials) => expect(serialsIn(note)).toEqual(serials));

test.each([
  ['IMEI 356938035643809, 356938035643817', ''],
  ['Blue, SN:R58M-12AB34, warranty 1 year', 'Blue, warranty 1 year'],
  ['Size 42;1,500 W', 'Size 42;1,500 W'],
  ['1,500 W; SN 12345678', '1,500 W'],
])('without its serial numbers, %p is %p', (note, rest) => expect(withoutSerials(note)).toBe(rest));

test('a second scan adds to the first, unless it is the same', () => {
  expect(['111111', '222222', '111111'].reduce(withSerial, '')).toBe('111111, 222222');
});

test('a bill takes its customer’s days of credit, and keeps nothing of another customer’s order', () => {
  const customer = { ...BLANK_CUSTOMER, id: 'traders', creditDays: 30 };
  const order = { poNumber: '114', creditDays: 7, shipTo: 'Gate 2' };
  expect(orderFor({ ...NO_ORDER, customerId: null }, customer).creditDays).toBe(30);
  expect(orderFor({ ...order, customerId: null }, customer)).toEqual(order);
  expect(orderFor({ ...order, customerId: 'clinic' }, customer)).toEqual({ ...NO_ORDER, creditDays: 30 });
});

test('a bank account needs both its number and its IFSC', () => {
  const typed = { ...BLANK_BUSINESS_FORM, name: 'Tea Corner', accountNumber: '0012 3456 7890' };
  expect(fieldErrors(businessForm, typed)).toEqual({ ifsc: 'required' });
  expect(fieldErrors(businessForm, { ...typed, ifsc: 'SBINO001234' })).toEqual({ ifsc: 'ifscInvalid' });
  expect(businessForm.parse({ ...typed, ifsc: 'sbin0001234' })).toMatchObject({
    accountNumber: '001234567890',
    ifsc: 'SBIN0001234',
  });
});
