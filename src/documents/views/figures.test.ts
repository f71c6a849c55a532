import fc from 'fast-check';
import { sumOf } from '@/domain/base/amounts';
import { anyBill, NO_PAYEE } from '@test/support/bills';
import { billView } from './bill-view';

// A reader with a calculator: these tests know nothing of a bill but what is printed on it.

const paise = (printed: string) => Number(printed.replace('−', '-').replace(/[₹,.]/g, '')) + 0;
const decimal = (printed: string) => parseFloat(printed.replace(/[₹,]/g, ''));
const sum = (printed: string[]) => sumOf(printed, paise);
const valueAt = (rows, label: string) =>
  sum(rows.filter((row) => row.label.startsWith(label)).map((row) => row.value));

const records = ({ columns, rows }) =>
  rows.map((row) => Object.fromEntries(row.map((cell, index) => [columns[index].heading, cell])));
const column = (table, heading: string) => records(table).map((record) => record[heading]?.text ?? '0.00');

function expectNear(actual: number, expected: number, paiseOff: number) {
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(paiseOff + 0.001);
}

/** Goes down the rows: the two that restate the sum must match it, and every other is added. */
function expectRunningSum(start: number, rows, total) {
  let running = start;
  for (const { label, value } of rows) {
    const percent = /^Discount (.+)%$/.exec(label);
    if (percent) expectNear(-paise(value), (running * Number(percent[1])) / 100, 0.5);
    if (paise(value) < 0) expect(label).toMatch(/discount|Round-off/i);
    if (label === 'Subtotal' || label === 'Taxable value') expect(paise(value)).toBe(running);
    else running += paise(value);
  }
  expect(paise(total.value)).toBe(running);
}

/** The taxable value and each tax, which are printed either above the total or below it. */
const taxRowsOf = ({ summary, breakUp }) =>
  [...summary, ...(breakUp?.rows ?? [])].filter(({ label }) => /^([CSI]GST|Taxable value)/.test(label));

const forAnyView = (check) =>
  fc.assert(
    fc.property(anyBill, (bill) => check(billView(bill, NO_PAYEE))),
    { numRuns: 500 },
  );

test('in the narrow layout, lines multiply out and run down to the total', () =>
  forAnyView(({ lines, summary, total }) => {
    for (const { quantityAndRate, gross } of lines) {
      const [quantity, rate = '₹1'] = quantityAndRate.split(' × ');
      expectNear(paise(gross), decimal(quantity) * decimal(rate) * 100, 0.5);
    }
    expectRunningSum(sum(lines.map((line) => line.gross)), summary, total);
  }));

test('in the narrow layout, each tax is its rate of its taxable value, within a paisa or two however long the bill', () =>
  forAnyView((view) => {
    const rows = taxRowsOf(view);
    for (const { label, value } of rows.filter((row) => /^[CSI]GST/.test(row.label))) {
      const [, rate, base] = /^\w+ (.+)%(?: on (.+))?$/.exec(label);
      const taxable = base ? paise(base) : valueAt(rows, 'Taxable value');
      expectNear(paise(value), (taxable * Number(rate)) / 100, 1.2);
    }
  }));

test('in every layout, the taxable value, the taxes and the round-off make the total', () =>
  forAnyView((view) => {
    if (!view.wide.taxes) return;
    for (const printed of [view, view.wide]) {
      const parts = sum(taxRowsOf(printed).map((row) => row.value));
      expect(parts + valueAt(printed.summary, 'Round-off')).toBe(paise(view.total.value));
    }
  }));

test('where only some prices include GST, what is added is the tax of the other rows', () =>
  forAnyView(({ wide: { items, summary, breakUp } }) => {
    if (!breakUp) return;
    const extra = records(items).filter(({ Rate, GST }) => !Rate.note && GST.text !== '0%');
    const total = (heading: string) => sum(extra.map((record) => record[heading].text));
    const added = summary.filter(({ label }) => label.startsWith('GST extra on '));
    expect(added.map(({ label, value }) => [paise(label.split(' on ')[1]), paise(value)])).toEqual(
      extra.length > 0 ? [[total('Taxable'), total('Amount') - total('Taxable')]] : [],
    );
  }));

test('on the page, each row works out, and the rows run down to the total', () =>
  forAnyView(({ wide, total }) => {
    const grosses = records(wide.items).map(({ Item, Qty, Rate, Discount, Taxable, GST, Amount }) => {
      const afterDiscounts = Taxable && !Rate.note ? Taxable : Amount;
      const gross = paise(afterDiscounts.text) + paise(Discount?.text ?? '0');
      expectNear(
        gross,
        Item.note.includes('worth') ? decimal(Item.note) * 100 : decimal(Qty.text) * paise(Rate.text),
        0.5,
      );
      // A line takes the growth in its rate's running tax, so each half can be almost a paisa off its own.
      if (GST) expectNear(paise(Amount.text), paise(Taxable.text) * (1 + decimal(GST.text) / 100), 2.8);
      return gross;
    });
    expectRunningSum(sumOf(grosses, Number), wide.summary, total);
  }));

test('on the page, the columns, the tax table and the summary agree', () =>
  forAnyView(({ wide, total }) => {
    const { items, taxes, summary } = wide;
    if (!taxes) return;
    expect(sum(column(items, 'Amount')) + valueAt(summary, 'Round-off')).toBe(paise(total.value));
    expect(
      sum(column(items, 'Discount')) + valueAt(summary, 'Discount') + valueAt(summary, 'Item discounts'),
    ).toBe(0);
    expect(sum(column(items, 'Taxable'))).toBe(valueAt(taxRowsOf(wide), 'Taxable value'));
    for (const head of ['Taxable', 'CGST', 'SGST', 'IGST'])
      expect(sum(column(taxes, head))).toBe(valueAt(taxRowsOf(wide), head));
  }));
