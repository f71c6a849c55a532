import { parseHsn } from '@/domain/gst/fields';
import { refusalOf } from '@test/support/refusal';
import { parsePhone, parseUpiId } from './fields';

test.each([
  '9876543210',
  '+91 98765-43210',
  '919876543210',
  '098765 43210',
  '९८७६५४३२१०',
  // As copied from a contacts app.
  '\u202a+91\u00a098765\u201143210\u202c',
])('the phone number %p', (typed) => {
  expect(parsePhone(typed)).toBe('9876543210');
});

test('ten digits that begin with 91 are a whole number', () => {
  expect(parsePhone('9198765432')).toBe('9198765432');
});

test('an HSN keeps its leading zero, and a UPI ID its case', () => {
  expect(['0902', '0902 10', '0902.10.20'].map(parseHsn)).toEqual(['0902', '090210', '09021020']);
  expect(parseUpiId(' Tea.Corner-1@examplebank ')).toBe('Tea.Corner-1@examplebank');
});

test.each([
  [parsePhone, '987654321', 'phoneInvalid'],
  [parsePhone, '98765432101', 'phoneInvalid'],
  [parsePhone, '+9198765432', 'phoneInvalid'],
  [parsePhone, '+44 9876543210', 'phoneInvalid'],
  [parseHsn, '09', 'hsnInvalid'],
  [parseHsn, '09021', 'hsnInvalid'],
  [parseHsn, '0902102030', 'hsnInvalid'],
  [parseUpiId, 'teacorner', 'upiIdInvalid'],
  [parseUpiId, 'tea@bank&am=1', 'upiIdInvalid'],
])('%p refuses %p', (parse, typed, code) => {
  expect(refusalOf(() => parse(typed))).toBe(code);
});
