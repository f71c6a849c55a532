import { receiptHtml } from '@/documents/html/receipt-html';
import { receiptText } from '@/documents/text/receipt-text';
import { NO_ARTWORK } from '@/domain/business/business';
import { aBusiness, UNREGISTERED } from '@test/support/bills';
import { receiptView } from './receipt-view';

const ASHA = { name: 'Asha <b>', address: '', phone: '', gstin: '', balance: -5000 };
const CHEQUE = { date: '2027-01-05', amount: 2_974_700, method: 'cheque', note: '<i>004512' };
const viewOf = (receipt, business = {}) =>
  receiptView(
    { entry: CHEQUE, bill: null, customer: ASHA, ...receipt },
    aBusiness({ ...UNREGISTERED, ...business }),
    '2027-01-06',
  );

test('a receipt has the payment’s day, and names the day of its balance', () => {
  expect(receiptText(viewOf({})).split('\n\n')).toEqual([
    'Tea Corner\nReceipt\n5 Jan 2027',
    'Received from: Asha <b>\n*Amount received: ₹29,747.00*\nMethod: Cheque\nNote: <i>004512',
    'Advance on 6 Jan 2027: ₹50.00',
    'Thank you.',
  ]);
});

test('a refund to a cash customer names its bill, and has no sign and no balance', () => {
  const entry = { ...CHEQUE, amount: -10_000, method: 'cash', note: '' };
  expect(
    receiptText(viewOf({ entry, bill: { number: 'TC-0001', date: '2027-01-02' }, customer: null })),
  ).toContain(
    'Refunded to: Cash customer\n*Amount refunded: ₹100.00*\nMethod: Cash\nFor bill: TC-0001 of 2 Jan 2027\n\nThank you.',
  );
});

test('the page is in the bill language, and keeps a name and a note as text', () => {
  const page = receiptHtml(viewOf({}, { billLanguage: 'hi' }), NO_ARTWORK);
  expect(page).toContain('<h2>रसीद</h2>');
  expect(page).toContain('004512');
  expect(page).not.toMatch(/<[bi]>/);
});
