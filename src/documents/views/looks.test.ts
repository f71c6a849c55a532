import { billHtml } from '@/documents/html/bill-html';
import { receiptHtml } from '@/documents/html/receipt-html';
import { NO_ARTWORK } from '@/domain/business/business';
import { COLOURS, LAYOUTS } from '@/domain/business/look';
import { aBill, aBusiness, aLine, NO_PAYEE } from '@test/support/bills';
import { billView } from './bill-view';
import { PALETTES } from './palette';
import { billPictures } from './picture-view';
import { receiptView } from './receipt-view';

const viewOf = (...bill: Parameters<typeof aBill>) => billView(aBill(...bill), NO_PAYEE);

/** WCAG's relative luminance. */
function luminance(hex: string) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(COLOURS)('%s has a contrast of 4.5 with white and with its tint', (colour) => {
  const { primary, tint } = PALETTES[colour];
  for (const ground of ['#FFFFFF', tint])
    expect((luminance(ground) + 0.05) / (luminance(primary) + 0.05)).toBeGreaterThanOrEqual(4.5);
});

test('a receipt takes the business’s colour', () => {
  const entry = { date: '2027-01-06', amount: 100, note: '', method: 'cash' } as const;
  const view = receiptView({ entry, bill: null, customer: null }, aBusiness({ colour: 'blue' }), entry.date);
  expect(receiptHtml(view, NO_ARTWORK)).toContain(PALETTES.blue.primary);
});

test.each(LAYOUTS)('the %s layout prints every further detail', (layout) => {
  const page = billHtml({
    ...viewOf({ notes: 'Before noon' }, { layout }),
    against: 'Against TC-0000',
    shipTo: { label: 'Ship to', details: ['Godown 7'] },
    facts: ['PO-1', 'Fact 2', 'Fact 3'].map((value) => ({ label: 'Fact', value })),
    bank: { label: 'Bank', rows: [{ label: 'IFSC', value: 'EXMP0001234' }] },
    terms: { label: 'Terms', lines: ['No returns'] },
  });
  for (const words of [
    'Invoice no.',
    'TC-0000',
    'Godown 7',
    'PO-1',
    'Fact 3',
    'EXMP0001234',
    'No returns',
    'noon',
  ])
    expect(page).toContain(words);
});

describe('what users typed', () => {
  test('has no direction control, and no pile of marks, anywhere on the page', () => {
    const text = `a\u202Eb${'\u0301\u200D'.repeat(20)}c`;
    const page = billHtml(
      viewOf(
        {
          customerName: text,
          customerAddress: text,
          notes: text,
          lines: [aLine({ name: text, unit: text })],
        },
        { name: text, address: text, footer: text },
      ),
    );
    expect(page.split('<body')[1]).not.toMatch(/\u202E|(\u0301\u200D){5}/);
  });

  test('is fenced in when it is Urdu, and otherwise left alone', () => {
    const names = ['دال', 'क़िस्में', 'ಕೊಂಕಣಿ'.normalize('NFD'), 'ஸ்ரீ'];
    const { lines } = viewOf({ lines: names.map((name) => aLine({ name })) });
    expect(lines.map(({ name }) => name)).toEqual(['\u2068دال\u2069', ...names.slice(1)]);
  });
});

test.each([
  [1, [1]],
  [60, [2]],
  [150, [2, 2]],
  [500, [2, 2, 2, 2, 2, 2]],
])('the pictures of %i lines hold each line once, and the totals last', (count, columns) => {
  const view = viewOf({ lines: Array(count).fill(aLine()) });
  const pictures = billPictures(view);
  expect(pictures.map(({ tables }) => tables.length)).toEqual(columns);
  expect(pictures.flatMap(({ tables }) => tables.flatMap(({ rows }) => rows))).toEqual(view.wide.items.rows);
  expect(pictures.filter(({ isLast }) => isLast)).toEqual(pictures.slice(-1));
});
