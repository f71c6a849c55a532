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
    if (label === 'Subtotal' || label === 'Taxable value') expect(paise(value)).toBe(running);
    else running += paise(value);
  }
  expect(paise(total.value)).toBe(running);
}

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
  forAnyView(({ summary }) => {
    for (const { label, value } of summary.filter((row) => /^[CSI]GST/.test(row.label))) {
      const [, rate, base] = /^\w+ (.+)%(?: on (.+))?$/.exec(label);
      const taxable = base ? paise(base) : valueAt(summary, 'Taxable value');
      expectNear(paise(value), (taxable * Number(rate)) / 100, 1.2);
    }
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
  forAnyView(({ wide: { items, taxes, summary }, total }) => {
    if (!taxes) return;
    expect(sum(column(items, 'Amount')) + valueAt(summary, 'Round-off')).toBe(paise(total.value));
    expect(
      sum(column(items, 'Discount')) + valueAt(summary, 'Discount') + valueAt(summary, 'Item discounts'),
    ).toBe(0);
    expect(sum(column(items, 'Taxable'))).toBe(valueAt(summary, 'Taxable value'));
    for (const head of ['Taxable', 'CGST', 'SGST', 'IGST'])
      expect(sum(column(taxes, head))).toBe(valueAt(summary, head));
  }));
