import { aLine } from '@test/support/bills';
import { asProduct } from './as-product';

const dal = { name: 'Dal', ratePaise: 12_000, unit: 'kg', gstBp: 500, hsn: '0713', fixedInclusive: true };
const bill = (typed) =>
  asProduct(aLine({ ratePaise: 100, gstBp: 1800, ...typed }), dal, { taxed: true, gstInclusive: false });

test.each([
  [{ qtyMilli: 2000, unit: 'pcs' }, 2000],
  [{ qtyMilli: 250_000, unit: 'g' }, 250],
  [{ worthPaise: 6000 }, 500],
])('%j is billed at the product’s price, rate and code', (typed, qtyMilli) => {
  expect(bill(typed)).toMatchObject({ ...dal, qtyMilli });
});

test('litres of something sold by the kg are refused', () => {
  expect(() => bill({ unit: 'litre' })).toThrow('unitMismatch');
});
