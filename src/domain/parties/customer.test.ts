import { buyerOf } from '@/domain/sales/bill';
import { blankDraft } from '@/domain/sales/draft';
import { aBill, aBusiness } from '@test/support/bills';
import { BLANK_CUSTOMER, buyerFor, mayBeTypo, nameKey, phoneFor } from './customer';

const local = { ...BLANK_CUSTOMER, name: 'Clinic' };
const blank = blankDraft('draft', aBusiness());
const forTraders = {
  ...blank,
  customerName: 'Traders',
  customerPhone: '9876543210',
  customerGstin: '29ABCDE1234F1ZW',
  customerAddress: 'Mysuru',
  placeOfSupply: '29',
};
const clinicAlone = { ...buyerOf(blank), customerName: 'Clinic', placeOfSupply: null, sez: false };

test('a customer who is picked, or typed over another, keeps nothing of the other’s, nor their IGST', () => {
  expect(buyerFor(local, forTraders)).toEqual(clinicAlone);
  expect(buyerFor(local, forTraders, { ...forTraders, customerName: 'clinic' })).toEqual(clinicAlone);
});

test('nor does a namesake', () => {
  const first = { ...forTraders, customerId: 'first', customerName: 'Clinic' };
  expect(buyerFor({ ...local, id: 'second' }, first, first)).toEqual(clinicAlone);
});

test('a state that the owner chose, and what they typed, stay', () => {
  expect(buyerFor(local, { ...blank, placeOfSupply: '24' }).placeOfSupply).toBe('24');
  const typed = { ...clinicAlone, customerPhone: '9876500000', placeOfSupply: '24' };
  expect(buyerFor({ ...local, phone: '9876511111' }, forTraders, typed)).toEqual(typed);
});

test('their GSTIN sets the place of supply afresh', () => {
  const buyer = buyerFor({ ...local, gstin: '29ABCDE1234F1ZW' }, { ...blank, placeOfSupply: '24' });
  expect(aBill(buyer).placeOfSupply).toBe('29');
});

test('a sale over the counter to a buyer from another state stays so when their name is typed again', () => {
  const overTheCounter = { ...forTraders, placeOfSupply: '27' };
  const traders = { ...local, name: 'Traders', gstin: forTraders.customerGstin };
  expect(
    buyerFor(traders, overTheCounter, { ...overTheCounter, customerName: 'TRADERS' }).placeOfSupply,
  ).toBe('27');
});

test('a bill is sent to its customer’s present phone, never to an old one or a namesake’s', () => {
  expect(phoneFor(forTraders, { ...local, phone: '9876500000' })).toBe('9876500000');
  expect(phoneFor(forTraders, local)).toBe('');
  expect(phoneFor(forTraders, { ...local, name: 'traders', phone: '9876500000' })).toBe('9876500000');
  expect(phoneFor(forTraders, { ...local, name: 'traders' })).toBe('');
  expect(phoneFor(blank, { ...local, phone: '9876500000' })).toBe('9876500000');
});

test.each([
  ['Aneeta', 'Anita', true],
  ['Pooja', 'Puja', true],
  ['Ramesh', 'Ramesh Kumar', true],
  ['Ram', 'Ramesh', false],
  ['Room 10', 'Room 101', false],
])('%s may be %s: %s', (typed, known, alike) => {
  expect(mayBeTypo(nameKey(typed), nameKey(known))).toBe(alike);
});
