import { billView } from '@/documents/views/bill-view';
import { aBill, aLine, COMPOSITION, NO_PAYEE, UNREGISTERED } from '@test/support/bills';
import { billText, coveringText } from './bill-text';

const PAYEE = { ...NO_PAYEE, upiId: 'teacorner@examplebank' };
const textOf = (...bill: Parameters<typeof aBill>) => billText(billView(aBill(...bill), PAYEE));

test('a tax invoice has both parties with their GSTINs, the bill and the UPI ID', () => {
  const buyer = { customerName: 'Example Traders', customerGstin: '27ABCDE1234F1Z0' };
  expect(textOf(buyer, { footer: 'Visit again.' }).split('\n')).toEqual([
    'Tea Corner',
    '12 Station Road, Pune, Maharashtra\u00a0(27)',
    'GSTIN 27AAAAA0000A1Z2',
    '',
    'Tax Invoice TC-0001',
    '6 Jan 2027',
    '',
    'Billed to: Example Traders',
    'GSTIN 27ABCDE1234F1Z0',
    'Place of supply: Maharashtra (27)',
    'Reverse charge: No',
    '',
    'Masala Tea, 2 × ₹15 = 30.00',
    '',
    'Subtotal: 30.00',
    'Taxable value: 30.00',
    'CGST 2.5%: 0.75',
    'SGST 2.5%: 0.75',
    'Round-off: +0.50',
    '*Total: ₹32.00*',
    '',
    'UPI ID teacorner@examplebank',
    '',
    'Visit again.',
  ]);
});

test('a cancelled bill of supply says both', () => {
  const text = billText(billView({ ...aBill({}, COMPOSITION), status: 'cancelled' }, PAYEE));
  expect(text).toContain('*CANCELLED*\nComposition taxable person, not eligible to collect tax on supplies');
});

test('a line’s details, where to ship, the bank and the terms are not left out', () => {
  const text = billText({
    ...billView(aBill({ lines: [aLine({ hsn: '0902' })] }), PAYEE),
    shipTo: { label: 'Ship to', details: ['Gate 2'] },
    bank: { label: 'Bank', rows: [{ label: 'IFSC', value: 'EXMP0000001' }] },
    terms: { label: 'Terms', lines: ['No returns'] },
  });
  expect(text).toMatch(
    /Ship to:\nGate 2\n\nMasala Tea.*\n.*0902\n[^]*Bank\nIFSC: EXMP0000001\n\nTerms\nNo returns$/,
  );
});

test('the longest bill has every line, and its covering text only the total', () => {
  const view = billView(aBill({ lines: Array(500).fill(aLine()) }, UNREGISTERED), PAYEE);
  expect(billText(view).match(/Masala Tea/g)).toHaveLength(500);
  expect(coveringText(view)).toMatch(/TC-0001\n6 Jan 2027\n\n\*Total: ₹7,500\.00\*\n\nUPI ID/);
});

test('an Urdu name and unit are fenced in, on a line that starts from the left', () => {
  expect(textOf({ lines: [aLine({ name: 'چائے 250', unit: 'کلو', qtyMilli: 2000 })] }).split('\n')).toContain(
    '\u200E\u2068چائے 250\u2069, 2 \u2068کلو\u2069 × ₹15 = 30.00',
  );
});

test('pasted direction controls change nothing, wherever they were typed', () => {
  const typed = (name: string) =>
    textOf(
      { customerName: name, customerAddress: name, notes: name, lines: [aLine({ name, unit: name })] },
      { name, address: name, footer: name },
    );
  expect(typed('\u2069T\u202Ee\u2067a\u200F')).toBe(typed('Tea'));
});
