import goods from '@/domain/search/everyday-goods.json';
import { hsnField } from './fields';
import { isFalseCode } from './hsn';
import { filedQuantity, UNIT_NAMES } from './unit-codes';

test('a code beyond its chapter’s last heading is false, and no real one is', () => {
  const FALSE = ['1234', '8550', '8571', '0000', '0900', '7701', '07323931', '9901', '997011'];
  const REAL = ['0101', '8549', '85171300', '9807', '996331', '9999', '2109', '20311000', ''];
  expect([...FALSE, ...REAL].filter(isFalseCode)).toEqual(FALSE);
  const suggested = JSON.stringify(goods).match(/(?<="hsn":")\d+/g);
  expect(suggested.filter(isFalseCode)).toEqual([]);
});

test('a false code can still be saved, since the portal’s list changes', () => {
  expect(hsnField.parse('1234')).toBe('1234');
});

test.each(Object.entries(UNIT_NAMES))('%s is known by its code and by its name', (code, name) => {
  for (const unit of [code, name, name.toLowerCase(), `${code}-${name}`])
    expect(filedQuantity(unit, 1500)).toEqual({ unitCode: code, qtyMilli: 1500 });
});

test.each([
  ['Carton', 'CTN', 3],
  ['क्विंटल', 'QTL', 3],
  ['Sq. Metres', 'SQM', 3],
  ['bunch', 'BUN', 3],
  ['tons', 'TON', 3],
  ['किलो', 'KGS', 3],
  ['mtrs', 'MTR', 3],
  ['per kg', 'KGS', 3],
  ['100 g', 'GMS', 300],
  ['plate', 'OTH', 3],
  ['10 plates', 'OTH', 3],
  ['', 'OTH', 3],
])('3 of "%s" are filed as %s, %d', (unit, unitCode, count) => {
  expect(filedQuantity(unit, 3000)).toEqual({ unitCode, qtyMilli: count * 1000 });
});
