import { searchKey, tidyLine, tidyLines } from './text';

test('pasted text is tidied', () => {
  expect(tidyLine(' Masala\u00a0\tTea\u0000\n')).toBe('Masala Tea');
  expect(tidyLines(' 12 Station Road \r\n\r\n Pune\n')).toBe('12 Station Road\nPune');
});

test.each([
  ['MASALA  Tea ', 'masala tea'],
  ['CAFÉ', 'cafe'],
  ['ЧАЙ', 'чай'],
  ['\u095bीरा', 'जीरा'],
  ['ज\u093cीरा', 'जीरा'],
  ['क्\u200dष', 'क्ष'],
  ['दूध ५००', 'दूध 500'],
])('%p is found by %p', (stored, typed) => {
  expect(searchKey(stored)).toBe(searchKey(typed));
});

test('a search keeps vowel signs and punctuation', () => {
  expect(searchKey('दाल')).not.toBe(searchKey('दिल'));
  expect(searchKey(`<b>&'%_`)).toBe(`<b>&'%_`);
});
