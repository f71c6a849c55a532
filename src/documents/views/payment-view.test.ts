import decodeQR from 'qr/decode.js';
import { billHtml } from '@/documents/html/bill-html';
import { billText } from '@/documents/text/bill-text';
import { aBill, NO_PAYEE, UNREGISTERED } from '@test/support/bills';
import { billView } from './bill-view';

const PICTURE = 'data:image/png;base64,AAAA';
const PAYEE = {
  ...NO_PAYEE,
  name: 'Tea Corner',
  upiId: 'teacorner@examplebank',
  qrImage: PICTURE,
  amountInQr: true,
};
/** Of a bill for ₹32. */
const viewOf = (status = {}, payee = PAYEE) => billView({ ...aBill(), ...status }, payee);

function scan({ side, path }) {
  const width = side * 4;
  const data = new Uint8Array(width * width * 3).fill(255);
  for (const [, x, y, length] of path.matchAll(/M(\d+) (\d+)h(\d+)/g)) {
    for (let row = y * 4; row < y * 4 + 4; row++) {
      const start = (row * width + x * 4) * 3;
      data.fill(0, start, start + length * 12);
    }
  }
  return decodeQR({ width, height: width, data });
}

test.each([
  [{}, '32.00', 'Scan to pay ₹32'],
  [{ paid: 1050, payLater: true, owed: 2150 }, '21.50', 'Scan to pay ₹21.50'],
])('the QR asks for what is still owed (%j)', (status, amount, caption) => {
  const { payment } = viewOf(status);
  expect(payment.caption).toBe(caption);
  expect(scan(payment.qr)).toBe(
    `upi://pay?pa=teacorner@examplebank&pn=Tea%20Corner&am=${amount}&cu=INR&tn=TC-0001`,
  );
});

test('the owner’s own picture stands until the amount is turned on', () => {
  expect(viewOf({}, { ...PAYEE, amountInQr: false }).payment.qr).toEqual({ image: PICTURE });
});

test('a UPI ID with no picture is drawn without an amount', () => {
  const { payment } = viewOf({}, { ...PAYEE, qrImage: null, amountInQr: false });
  expect(payment.caption).toBe('Scan to pay');
  expect(scan(payment.qr)).toBe('upi://pay?pa=teacorner@examplebank&pn=Tea%20Corner&cu=INR');
});

test.each([
  ['Pay later', { payLater: true }, ['*Balance due: ₹32.00*']],
  ['paid in full', { paid: 3200, owed: 0 }, ['Amount paid: 32.00', '*Balance due: ₹0.00*']],
  [
    'refunded beyond its own payments',
    { paid: -1000, credited: 3200, payLater: true, owed: 1000 },
    ['Given back, more than was paid: 10.00', 'Credit notes: 32.00', '*Balance due: ₹10.00*'],
  ],
  [
    'settled in every way',
    { paid: 1500, credited: 1600, settled: 60, payLater: true, owed: 40 },
    ['Amount paid: 15.00', 'Credit notes: 16.00', 'Settled for less: 0.60', '*Balance due: ₹0.40*'],
  ],
])('a bill that is %s runs from its total to its balance', (_, status, rows) => {
  expect(billText(viewOf(status))).toContain(`*Total: ₹32.00*\n\n${rows.join('\n')}`);
});

test.each([{}, { status: 'cancelled', paid: 3200, owed: 0 }])('%j says nothing of a balance', (status) => {
  expect(viewOf(status).balance).toBeNull();
});

describe('a bill on a tab', () => {
  const onTab = { payLater: true, tabBalance: { date: '2027-01-06', earlierDue: 50_000, totalDue: 53_200 } };
  const figures = 'Earlier due: 500.00\nDue on this bill: 32.00\n*Total due: ₹532.00*';

  test('keeps the account as it stood, and says so once it has been paid', () => {
    expect(billText(viewOf(onTab))).toContain(`Your account on 6 Jan 2027\n${figures}`);
    expect(billText(viewOf({ ...onTab, paid: 3200, owed: 0 }))).toContain(
      `Your account as it stood on 6 Jan 2027. It has changed since.\n${figures}`,
    );
  });

  test.each(['a4', 'a5', 'roll80', 'roll58'])('prints it on %s', (paper) => {
    expect(billHtml(viewOf(onTab), { paper })).toMatch(/Earlier due[^]*500.00[^]*Total due[^]*₹532.00/);
  });

  test('asks for nothing once it is cancelled', () => {
    expect(viewOf({ ...onTab, status: 'cancelled' }).tab).toBeNull();
  });
});

test('a bill paid in full has no QR and no UPI ID', () => {
  const view = viewOf({ paid: 3200, owed: 0 });
  expect(view.payment).toBeNull();
  expect(billText(view) + billHtml(view)).not.toContain('teacorner@');
});

test('without a GSTIN there is a place to sign only with a signature, and one copy only', () => {
  const bill = aBill({}, UNREGISTERED);
  expect(billView(bill, PAYEE).signatory).toBeNull();
  const signed = billView(bill, PAYEE, { logo: null, signature: PICTURE });
  expect(signed.signatory).toMatchObject({ signedFor: 'For Tea Corner', signature: PICTURE });
  expect(billHtml(signed, { copies: ['original', 'duplicate'] }).match(/<article>/g)).toHaveLength(1);
});
