import { billSlip } from '@/documents/escpos/slips';
import { billHtml } from '@/documents/html/bill-html';
import { billText } from '@/documents/text/bill-text';
import { LAYOUTS } from '@/domain/business/look';
import { chargeFor } from '@/domain/sales/draft';
import { aBill, aLine, NO_PAYEE } from '@test/support/bills';
import { billView } from './bill-view';

const bill = aBill(
  {
    customerName: 'Example Mission',
    customerGstin: '0717UNO00123UNZ',
    sez: true,
    poNumber: 'PO/114',
    creditDays: 15,
    shipTo: 'Gate 2',
    lines: [
      aLine({ note: 'IMEI 356938035643809', discountPaise: 500 }),
      chargeFor({ name: 'Packing', ratePaise: 2000 }),
    ],
  },
  { terms: 'No returns' },
);
const payee = { ...NO_PAYEE, accountNumber: '001234567890', ifsc: 'EXMP0001234' };
const view = billView(bill, payee);

test.each([
  ...LAYOUTS.flatMap((layout) =>
    ['a4', 'a5'].map((paper) => [
      `${layout} ${paper}`,
      billHtml(billView({ ...bill, layout }, payee), { paper }),
    ]),
  ),
  ['roll', billHtml(view, { paper: 'roll58' })],
  ['slip', JSON.stringify(billSlip(view))],
  ['message', billText(view)],
])('the %s has all that a business needs', (_, printed) => {
  const ofOrder = ['UIN 0717UNO00123UNZ', 'SEZ UNIT', 'PO/114', '21 Jan 2027', 'Gate 2'];
  const ofLines = ['IMEI 356938035643809', '₹5 off', 'Packing'];
  const ofSeller = ['001234567890', 'EXMP0001234', 'No returns'];
  expect([...ofOrder, ...ofLines, ...ofSeller].filter((text) => !printed.includes(text))).toEqual([]);
});

test('a charge has no quantity', () => {
  expect(billText(view)).toContain('Packing = 20.00');
});

test('an estimate gives the days to pay, since its bill has no date yet', () => {
  expect(billView({ ...bill, kind: 'estimate' }, payee)).toMatchObject({
    facts: [{ value: 'PO/114' }, { label: 'Days to pay', value: '15' }],
    bank: null,
    declaration: null,
  });
});
