import { moveMonths } from './months';

test.each([
  ['Tuition, December 2026', '2027-01', 'Tuition, January 2027'],
  ['Fees for DEC', '2027-02', 'Fees for FEB'],
  ['fees dec-26', '2027-01', 'fees jan-27'],
  ['Rent Dec’26', '2027-05', 'Rent May’27'],
  ['Tiffin, Nov 2026', '2027-02', 'Tiffin, Jan 2027'],
  ['Nov–Dec 2026', '2027-01', 'Dec–Jan 2027'],
  ['Milk 1 Dec to 31 Dec', '2027-02', 'Milk 1 Feb to 28 Feb'],
  ['Up to 31st December', '2027-04', 'Up to 30th April'],
  ['Class 10 Dec', '2027-01', 'Class 10 Jan'],
  ['Dec 15 test', '2027-01', 'Jan 15 test'],
  ['Dec 2026-27', '2027-01', 'Jan 2026-27'],
  ['Sept', '2027-01', 'Oct'],
  ['दिसंबर 2026 की फ़ीस', '2027-01', 'जनवरी 2027 की फ़ीस'],
  ['फीस दिसम्बर २०२६', '2027-02', 'फीस फ़रवरी २०२७'],
  ['टिफ़िन दिस. 2026', '2027-01', 'टिफ़िन जन॰ 2027'],
  ['फरवरी', '2027-01', 'मार्च'],
])('%s, written in December 2026, reads in %s as %s', (text, month, moved) => {
  expect(moveMonths(text, '2026-12', month)).toBe(moved);
});

test.each(['Marathi, Junior batch', 'Decoration', 'Mayonnaise 2026', 'जन औषधि', 'अगरबत्ती', 'नवरत्न तेल'])(
  '%s names no month',
  (text) => expect(moveMonths(text, '2026-12', '2027-01')).toBe(text),
);

test('in a note, "may" can be a verb', () => {
  expect(moveMonths('For May. You may pay by UPI.', '2027-05', '2027-06', { prose: true })).toBe(
    'For June. You may pay by UPI.',
  );
});
