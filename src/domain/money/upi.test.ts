import fc from 'fast-check';
import { MAX_PAISE } from '@/domain/base/limits';
import { parseUpiId } from '@/domain/base/upi-id';
import { BLANK_BUSINESS_FORM, businessForm, businessFormOf } from '@/domain/business/business-form';
import { parseUpiCode, upiLink } from './upi';

const TEA = { name: 'Tea Corner', upiId: 'teacorner@examplebank', merchantCode: '' };
const tag = (id: string, value: string) => `${id}${String(value.length).padStart(2, '0')}${value}`;
const bharatQr = (...more: string[]) =>
  [
    '000201010211',
    tag('26', tag('00', 'A000000524') + tag('01', TEA.upiId)),
    tag('52', '5812'),
    ...more,
  ].join('');

describe('a link', () => {
  test('keeps @ bare and writes spaces as %20', () => {
    expect(upiLink(TEA, 3200, 'TC-0001')).toBe(
      'upi://pay?pa=teacorner@examplebank&pn=Tea%20Corner&am=32.00&cu=INR&tn=TC-0001',
    );
  });

  test('to a merchant has their code, and the bill’s number as its reference', () => {
    expect(upiLink({ ...TEA, merchantCode: '5812' }, 11_248_005, 'TC-0001')).toBe(
      'upi://pay?pa=teacorner@examplebank&pn=Tea%20Corner&mc=5812&tr=TC-0001&am=112480.05&cu=INR&tn=TC-0001',
    );
  });

  test('for no one bill has no note', () => {
    expect(upiLink(TEA, 5)).toBe('upi://pay?pa=teacorner@examplebank&pn=Tea%20Corner&am=0.05&cu=INR');
  });

  test('pays its account its amount, whatever the shop is called', () => {
    const name = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('A&pa=other@bank&am=1', '100% #1 + more', 'चाय'.repeat(26), 'half \ud83c'),
    );
    fc.assert(
      fc.property(name, fc.integer({ min: 1, max: MAX_PAISE }), (name, paise) => {
        const link = upiLink({ ...TEA, name, merchantCode: '5812' }, paise, 'TC-0001');
        const { searchParams } = new URL(link);
        expect(searchParams.getAll('pa')).toEqual([TEA.upiId]);
        expect(searchParams.getAll('am').map((am) => Number(am.replace('.', '')))).toEqual([paise]);
        expect(parseUpiCode(link)).toEqual({
          upiId: TEA.upiId,
          merchantCode: '5812',
          hasAmount: true,
          hasReference: false,
        });
        expect(link.length).toBeLessThan(420);
      }),
    );
  });
});

describe('reading a code', () => {
  test.each([
    ['upi://pay?pa=teacorner@examplebank&pn=Tea%20Corner', '', false],
    [' UPI://PAY/?PN=Tea+Corner&PA=teacorner%40examplebank&MC=5812\n', '5812', false],
    ['upi://pay?pn=Shop #1, 100% Tea & Co&pa=teacorner@examplebank&mc=5812&sign=MEUC+/==', '5812', false],
    ['upi://pay?pn=Tea&amp;pa=teacorner@examplebank&amp;mc=0000', '0000', false],
    ['upi://pay?pa=teacorner@examplebank&mc=null&am=&mam=1', '', false],
    ['upi://pay?pa=teacorner@examplebank&am=0.00', '', false],
    ['upi://pay?pa=teacorner@examplebank&am=32.00', '', true],
    [bharatQr(), '5812', false],
    [bharatQr(tag('54', '32.00')), '5812', true],
  ])('%s', (text, merchantCode, hasAmount) => {
    expect(parseUpiCode(text)).toEqual({ upiId: TEA.upiId, merchantCode, hasAmount, hasReference: false });
  });

  test.each([
    [tag('27', tag('00', 'A000000524') + tag('01', 'STQ0042')), true],
    [tag('62', tag('07', '12345678')), true],
    [tag('27', tag('00', 'A000000524')) + tag('62', tag('05', '***') + tag('08', 'Tea')), false],
  ])('a Bharat QR with %s has a reference: %p', (more, hasReference) => {
    expect(parseUpiCode(bharatQr(more))).toMatchObject({ upiId: TEA.upiId, hasReference });
  });

  test.each([
    '',
    'teacorner@examplebank',
    'https://example.com/?pa=teacorner@examplebank',
    'upi://mandate?pa=teacorner@examplebank',
    'upi://pay?pn=Tea',
    'upi://pay?xpa=teacorner@examplebank',
    'upi://pay?pa=teacorner@examplebank%26am=1',
    'upi://pay?pa=teacorner@examplebank&pa=other@examplebank',
    bharatQr().slice(0, 45),
    bharatQr().replace('A000000524', 'A000000677'),
  ])('%p names no account', (text) => {
    expect(parseUpiCode(text)).toBeNull();
  });

  test('never throws on a damaged code, and gives only what the form would accept', () => {
    const scrap = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 6 }),
      fc.constantFrom('&', '%', '%4', '%00', '=', '#', '@', '&pa=', '&mc=', '99', '00', '\ud83c'),
    );
    const edits = fc.array(fc.tuple(fc.nat(120), fc.nat(4), scrap), { maxLength: 4 });
    const whole = fc.constantFrom(upiLink({ ...TEA, merchantCode: '5812' }, 3200, 'TC-0001'), bharatQr());
    const outcomes = new Set<boolean>();
    fc.assert(
      fc.property(whole, edits, (code, edits) => {
        const text = edits.reduce(
          (text, [at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut),
          code,
        );
        const read = parseUpiCode(text);
        outcomes.add(read === null);
        if (!read) return;
        expect(parseUpiId(read.upiId)).toBe(read.upiId);
        expect(read.merchantCode).toMatch(/^(\d{4})?$/);
        expect(parseUpiCode(upiLink({ ...read, name: '' }, 100))).toEqual({ ...read, hasAmount: true });
      }),
      { numRuns: 2000 },
    );
    expect(outcomes.size).toBe(2);
  });
});

describe('the business form', () => {
  const account = { upiId: TEA.upiId, merchantCode: '5812' };
  const form = { ...BLANK_BUSINESS_FORM, name: TEA.name, upiId: TEA.upiId, scanned: account, tried: account };

  test.each([
    ['as it was tried', {}, '5812', true],
    ['in capitals', { upiId: ' TeaCorner@ExampleBank ' }, '5812', true],
    ['before a trial', { tried: null }, '5812', false],
    ['changed', { upiId: 'other@examplebank' }, '', false],
    ['cleared', { upiId: '' }, '', false],
    ['tried without its merchant code', { tried: TEA }, '5812', false],
  ])('with the UPI ID %s', (_, changes, merchantCode, amountInQr) => {
    const input = businessForm.parse({ ...form, ...changes });
    expect(input).toMatchObject({ merchantCode, amountInQr });
    expect(businessForm.parse(businessFormOf(input))).toEqual(input);
  });
});
