import { parseHsn } from '@/domain/gst/fields';
import { refusalOf } from '@test/support/refusal';
import { parsePhone } from './fields';
import { formatPhone } from './format';
import { parseUpiId } from './upi-id';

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
  [parsePhone, '0987654321', 'phoneInvalid'],
  [parsePhone, '+44 20', 'phoneInvalid'],
  [parsePhone, '447700900123', 'phoneInvalid'],
  [parseHsn, '09', 'hsnInvalid'],
  [parseHsn, '09021', 'hsnInvalid'],
  [parseHsn, '0902102030', 'hsnInvalid'],
  [parseUpiId, 'teacorner', 'upiIdInvalid'],
  [parseUpiId, 'tea@bank&am=1', 'upiIdInvalid'],
])('%p refuses %p', (parse, typed, code) => {
  expect(refusalOf(() => parse(typed))).toBe(code);
});

test.each([
  ['0091 98765 43210', '9876543210', '98765 43210'],
  ['+971 50-123 4567', '+971501234567', '+971501234567'],
  ['+65 6123 4567', '+6561234567', '+6561234567'],
  ['1800-123-4567', '18001234567', '1800 123 4567'],
  ['1800 11 2211', '1800112211', '1800 112 211'],
  ['1800 1234', '18001234', '1800 1234'],
])('the phone number %s is stored as %s, and can be typed as it is shown', (typed, stored, shown) => {
  expect([parsePhone(typed), formatPhone(stored), parsePhone(shown)]).toEqual([stored, shown, stored]);
});
