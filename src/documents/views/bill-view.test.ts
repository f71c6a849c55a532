import { billText } from '@/documents/text/bill-text';
import { t } from '@/i18n';
import { aBill, aLine, AWKWARD_NAMES, COMPOSITION, NO_PAYEE, UNREGISTERED } from '@test/support/bills';
import { billView } from './bill-view';

const PAYEE = { name: 'Tea Corner', upiId: 'teacorner@examplebank', qrImage: 'data:image/png;base64,AAAA' };
const viewOf = (...bill: Parameters<typeof aBill>) => billView(aBill(...bill), NO_PAYEE);
const printed = (rows) => rows.map(({ label, value }) => `${label} ${value}`);

describe('the view', () => {
  test('of two teas', () => {
    const view = viewOf();
    expect(view).toMatchObject({
      title: 'Tax Invoice',
      number: 'TC-0001',
      date: '6 Jan 2027',
      fileName: 'TC-0001 Tea Corner',
      stamp: null,
      seller: { details: ['12 Station Road, Pune, Maharashtra\u00a0(27)'], gstin: 'GSTIN 27AAAAA0000A1Z2' },
      buyer: { name: 'Cash customer', details: [] },
      lines: [{ name: 'Masala Tea', quantityAndRate: '2 × ₹15', detail: null, gross: '30.00' }],
      total: { label: 'Total', value: '₹32.00' },
    });
    expect(printed(view.facts)).toEqual(['Place of supply Maharashtra (27)', 'Reverse charge No']);
    expect(printed(view.summary)).toEqual([
      'Subtotal 30.00',
      'Taxable value 30.00',
      'CGST 2.5% 0.75',
      'SGST 2.5% 0.75',
      'Round-off +0.50',
    ]);
  });

  test('gives the GST inside a price below the total, and takes nothing off', () => {
    const view = viewOf({
      gstInclusive: true,
      lines: [aLine({ ratePaise: 11_800, gstBp: 1800, hsn: '8544' })],
    });
    expect(view.lines[0].detail).toBe('HSN/SAC 8544');
    expect(view.summary).toEqual([]);
    expect(printed(view.breakUp.rows)).toEqual(['Taxable value 100.00', 'CGST 9% 9.00', 'SGST 9% 9.00']);
  });

  test('shows stored figures, even where today’s rules would give others', () => {
    const bill = aBill();
    const stored = { ...bill, cgst: 76, grandTotal: 3300, lines: [{ ...bill.lines[0], cgst: 76 }] };
    const { summary, wide, total } = billView(stored, NO_PAYEE);
    expect(printed([...summary, ...wide.summary, total])).toEqual(
      expect.arrayContaining(['CGST 2.5% 0.76', 'CGST 0.76', 'Total ₹33.00']),
    );
  });

  test('is in the language that the bill was saved in, whatever the app’s', () => {
    expect(billView({ ...aBill(), language: 'hi' }, NO_PAYEE)).toMatchObject({
      language: 'hi',
      labels: { number: 'इनवॉइस नं.' },
    });
  });

  test('says UTGST in a union territory', () => {
    const view = viewOf({}, { stateCode: '04', gstin: '04AAAAA0000A1Z2' });
    expect(printed(view.summary)).toContain('UTGST 2.5% 0.75');
    expect(JSON.stringify(view)).not.toContain('SGST');
  });

  test('does not repeat a state that the address names', () => {
    expect(viewOf({}, { address: 'Pune\nmaharashtra 411001' }).seller.details).toEqual([
      'Pune',
      'maharashtra 411001',
    ]);
  });

  test.each([
    ['Bill', UNREGISTERED, 500, null],
    [
      'Bill of Supply',
      COMPOSITION,
      500,
      'Composition taxable person, not eligible to collect tax on supplies',
    ],
    ['Bill of Supply', {}, 0, null],
  ])('of a %s has no tax (%#)', (title, seller, gstBp, declaration) => {
    const view = viewOf({ gstInclusive: true, lines: [aLine({ gstBp })] }, seller);
    expect(view).toMatchObject({ title, declaration });
    expect(JSON.stringify(view)).not.toMatch(/GST(?!IN)|Taxable/);
  });

  test.each([
    [{ status: 'cancelled' }, { stamp: 'CANCELLED', number: 'TC-0001' }],
    [
      { status: 'draft', number: null },
      { stamp: 'DRAFT', number: 'Draft' },
    ],
    [{ kind: 'creditNote' }, { title: 'Credit Note' }],
    [{ kind: 'estimate' }, { title: 'Estimate' }],
  ])('asks for no money on %j', (changes, expected) => {
    expect(billView({ ...aBill(), ...changes }, PAYEE)).toMatchObject({ ...expected, payment: null });
  });

  test('says “Scan to pay” only with a QR', () => {
    const upiLine = 'UPI ID teacorner@examplebank';
    expect(
      [PAYEE, { ...PAYEE, qrImage: null, qrLost: true }, NO_PAYEE].map(
        (payee) => billView(aBill(), payee).payment,
      ),
    ).toEqual([
      { caption: 'Scan to pay', qr: { image: PAYEE.qrImage }, upiLine },
      { caption: null, qr: null, upiLine },
      null,
    ]);
  });

  test.each(AWKWARD_NAMES)('keeps %s as it was typed', (name) => {
    const view = viewOf({ lines: [aLine({ name, unit: name, worthPaise: 1500 })] }, { name });
    expect(view.signatory.signedFor).toBe(`For ${name}`);
    expect(billText(view)).toContain(`${name}, ₹15 worth, 1 ${name} at ₹15 = 15.00`);
  });

  test.each(['{{rate}}', '{{amount}}', '{{quantity}}'])('keeps a unit named %s', (unit) => {
    const [line] = viewOf({ lines: [aLine({ unit, worthPaise: 2000 })] }).lines;
    expect(line.quantityAndRate).toBe(`₹20 worth, 1 ${unit} at ₹15`);
  });
});

test.each([
  [0, 'Zero Rupees Only'],
  [100, 'One Rupee Only'],
  [5, 'Zero Rupees And Five Paise Only'],
  [2850, 'Twenty Eight Rupees And Fifty Paise Only'],
  [11_248_007, 'One Lakh Twelve Thousand Four Hundred Eighty Rupees And Seven Paise Only'],
  [99_000_000_029, 'Ninety Nine Crore Rupees And Twenty Nine Paise Only'],
  [100_000_000_000, 'One Hundred Crore Rupees Only'],
])('%p paise in words', (paise, words) => {
  expect(t.amountInWords(paise)).toBe(words);
});

test('each line says how it is taxed when the lines differ', () => {
  const lines = [aLine({ gstBp: 1800, fixedInclusive: true }), aLine({ gstBp: 1800 })];
  expect(viewOf({ lines }).lines.map((line) => line.detail)).toEqual(['incl. GST 18%', 'GST 18%']);
});
