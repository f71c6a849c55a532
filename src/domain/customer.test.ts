import { aCompany } from '@test/support/bills';
import { buyerOf } from './bill';
import { BLANK_CUSTOMER, buyerFor } from './customer';
import { blankDraft } from './draft';

const local = { ...BLANK_CUSTOMER, name: 'Clinic' };
const blank = blankDraft('draft', aCompany());
const forTraders = {
  ...blank,
  customerName: 'Traders',
  customerPhone: '9876543210',
  customerGstin: '29ABCDE1234F1ZW',
  customerAddress: 'Mysuru',
  placeOfSupply: '29',
};
const clinicAlone = { ...buyerOf(blank), customerName: 'Clinic', placeOfSupply: null };

test('a customer who is picked, or typed over another, keeps nothing of the other’s, nor their IGST', () => {
  expect(buyerFor(local, forTraders)).toEqual(clinicAlone);
  expect(buyerFor(local, forTraders, { ...forTraders, customerName: 'clinic' })).toEqual(clinicAlone);
});

test('a state that the owner chose, and what they typed, stay', () => {
  expect(buyerFor(local, { ...blank, placeOfSupply: '24' }).placeOfSupply).toBe('24');
  const typed = { ...clinicAlone, customerPhone: '9876500000', placeOfSupply: '24' };
  expect(buyerFor({ ...local, phone: '9876511111' }, forTraders, typed)).toEqual(typed);
});

test('their GSTIN fills in the place of supply', () => {
  expect(buyerFor({ ...local, gstin: '29ABCDE1234F1ZW' }, blank).placeOfSupply).toBe('29');
});
