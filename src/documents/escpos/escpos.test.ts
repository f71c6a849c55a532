import { billHtml } from '@/documents/html/bill-html';
import { billView } from '@/documents/views/bill-view';
import { drawQr } from '@/documents/views/payment-view';
import type { Bill } from '@/domain/sales/bill';
import { aBill, aLine, NO_PAYEE } from '@test/support/bills';
import { printedSlips, qrOn, widthsOf } from '@test/support/escpos';
import { abandonSlip, slipCommands } from './commands';
import { leftToRight, ownDirection } from './direction';
import { qrRaster, rasterOf, type Raster } from './raster';
import { piecesOf, type SlipQr } from './slip';
import { billSlip } from './slips';

const bytesOf = (rasters: Raster[]) => Buffer.concat(slipCommands(rasters));
const wordsOn = (bill: Bill) => JSON.stringify(billSlip(billView(bill, NO_PAYEE)));
const grey = (level: number, width = 384, height = 100) => ({
  width,
  height,
  levels: new Uint8Array(width * height).fill(level),
});

test('a picture comes out dot for dot, even one that is a pixel short of the paper', () => {
  const shades = grey(255, 383, 130);
  for (let y = 0; y < 130; y++) shades.levels[y * 383 + y] = 0;
  const [paper] = printedSlips(bytesOf([rasterOf(shades, 384)]));
  expect(paper).toEqual(Array.from({ length: 130 }, (_, y) => `${'0'.repeat(y)}1`.padEnd(384, '0')));
});

test('a logo’s grey is half dots, and its white and black stay solid', () => {
  const inked = (level: number) =>
    printedSlips(bytesOf([rasterOf(grey(level), 384, true)]))[0]
      .join('')
      .replaceAll('0', '').length / 38_400;
  expect([0, 128, 250].map(inked)).toEqual([1, 0.5, 0]);
});

test.each([384, 576].flatMap((across) => [10, 150, 500].map((length) => [across, length])))(
  'on %i dots, a QR of %i letters has even squares and scans',
  (across, length) => {
    const link = `upi://pay?pa=${'a'.repeat(length)}@bank`;
    const qr = { kind: 'qr', ...drawQr(link) } as SlipQr;
    const [paper] = printedSlips(bytesOf([qrRaster(qr, across)]));
    const square = paper.length / qr.side;
    expect(square).toBeGreaterThanOrEqual(3);
    expect(paper.flatMap((row) => row.match(/1+/g) ?? []).filter((run) => run.length % square)).toEqual([]);
    expect([widthsOf(paper), qrOn(paper)]).toEqual([[across], link]);
  },
);

test('after a slip that broke off anywhere in a band, the next one is whole', () => {
  const black = bytesOf([rasterOf(grey(0, 576), 576)]);
  for (const cut of [20, 100, 4600, 4700]) {
    const slips = printedSlips(Buffer.concat([black.subarray(0, cut), ...abandonSlip(), black]));
    expect(slips).toEqual(printedSlips(black));
  }
});

test('a 500-line bill keeps every line, in small pieces', () => {
  const lines = Array.from({ length: 500 }, (_, index) => aLine({ name: `Item ${index}` }));
  const pieces = piecesOf(billSlip(billView(aBill({ lines }), NO_PAYEE)));
  expect(JSON.stringify(pieces).match(/Item \d+/g)).toEqual(lines.map(({ name }) => name));
  expect(pieces.filter((piece) => Array.isArray(piece) && piece.length > 24)).toEqual([]);
});

test('Urdu and pasted controls cannot reach the figures', () => {
  expect(leftToRight('2 کلو × ₹15')).toBe('\u200E2 \u2068کلو\u2069 × ₹15');
  expect(leftToRight('2 \u202Ekg\u2067 × ₹15')).toBe('\u200E2 kg × ₹15');
  expect(ownDirection('چائے 250')).toBe('\u200E\u2068چائے 250\u2069');
  expect(ownDirection('Tea \u202E250')).toBe('\u200ETea 250');
});

test('a charge stands on one row with its amount', () => {
  const lines = [aLine(), aLine({ name: 'Delivery', isCharge: true, ratePaise: 4000 })];
  const view = billView(aBill({ lines }), NO_PAYEE);
  expect(billSlip(view)).toContainEqual(
    expect.objectContaining({ label: '\u200EDelivery', value: '\u200E40.00' }),
  );
  expect(billHtml(view, { paper: 'roll58' })).toMatch(/Delivery<\/span>\s*<span>40\.00/);
});

describe('what a slip adds', () => {
  const sale = {
    ...aBill({
      lines: [aLine({ qtyMilli: 3000 }), aLine({ name: 'Bun', qtyMilli: 1000 })],
      discount: { type: 'percent', basisPoints: 1000 },
    }),
    date: '2027-01-06',
    issuedAt: Date.parse('2027-01-06T18:42:00+05:30'),
  };

  test.each(['Invoice no.', 'Date', '6 Jan 2027 · 6:42 pm', '2 items · 4 pcs', 'You saved ₹6.00'])(
    '%s is on it, and on the dialog’s roll',
    (words) => {
      expect(wordsOn(sale)).toContain(words);
      expect(billHtml(billView(sale, NO_PAYEE), { paper: 'roll58', copies: ['original'] })).toContain(words);
    },
  );

  test('a back-dated bill and a draft have no time', () => {
    expect(wordsOn({ ...sale, date: '2027-01-05' })).not.toContain('6:42');
    expect(wordsOn({ ...sale, status: 'draft' })).not.toContain('6:42');
  });

  test('nothing is saved without a discount, or on a credit note', () => {
    expect(wordsOn(aBill())).not.toContain('You saved');
    expect(wordsOn({ ...sale, kind: 'creditNote' })).not.toContain('You saved');
  });
});

test('a slip and the dialog’s roll carry every row that a view can have', () => {
  const plain = billView(aBill(), NO_PAYEE);
  const view = {
    ...plain,
    lines: [{ ...plain.lines[0], detail: 'IMEI 3569' }],
    facts: [{ label: 'PO number', value: 'PO-77' }],
    breakUp: { caption: 'In the total', rows: [{ label: 'IGST', value: '1.43' }] },
    shipTo: { label: 'Ship to', details: ['Gate 4'] },
    bank: { label: 'Bank details', rows: [{ label: 'IFSC', value: 'SBIN0001' }] },
    terms: { label: 'Terms', lines: ['No returns'] },
  };
  const rows = ['IMEI 3569', 'PO-77', '1.43', 'Gate 4', 'SBIN0001', 'No returns'];
  for (const printed of [
    JSON.stringify(billSlip(view)),
    billHtml(view, { paper: 'roll80', copies: ['original'] }),
  ])
    expect(rows.filter((row) => !printed.includes(row))).toEqual([]);
});
