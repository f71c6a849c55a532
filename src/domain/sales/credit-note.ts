import { ONE_UNIT, roundToRupee, scale, sumOf } from '@/domain/base/amounts';
import { checkBookDay, dayInIndia, financialYearOf, formatDayFirst, type Day } from '@/domain/base/dates';
import { AppError } from '@/domain/base/errors';
import { formatMoneyShort, formatQuantity } from '@/domain/base/format';
import { addTax, lessTax, taxOf, totalOf, type TaxParts } from '@/domain/gst/tax';
import { unpaid } from '@/domain/money/payments';
import { taxTotals } from '@/domain/totals';
import { isLiveBill, type Bill, type BillLine } from './bill';
import { isWithSupplier, returnKindOf } from './kinds';

/** What is credited of one line: a quantity that came back, and an amount off its price, GST included. */
export interface Credit {
  qtyMilli: number;
  paise: number;
}

export const NO_CREDIT: Credit = { qtyMilli: 0, paise: 0 };

export interface Return {
  /** Becomes the note's id, so that saving it twice makes one note. */
  id: string;
  /** One for each line of the bill. */
  credits: Credit[];
  /** The positions of the lines whose goods cannot be sold again. */
  spoiled?: number[];
  notes: string;
  /** Today, unless it is given. */
  date?: Day;
}

/** What the line comes to after discounts. It includes GST only if the line's rate does. */
const valueOf = (line: BillLine) => (line.inclusive ? totalOf(line) : line.taxable);

const isNothing = ({ qtyMilli, paise }: Credit) => qtyMilli === 0 && paise === 0;

/** For each line of a bill, what its notes have credited, oldest first. */
export type Credited = Credit[][];

export function creditedSoFar(bill: Bill, notes: Bill[]): Credited {
  const taken = notes.flatMap((note) => note.lines);
  return bill.lines.map((_, position) =>
    taken
      .filter((line) => line.returnOf === position)
      .map(({ qtyMilli, worthPaise }) => ({ qtyMilli, paise: qtyMilli === 0 ? (worthPaise ?? 0) : 0 })),
  );
}

/** The line's figures times `taken ÷ whole`. */
function shareOf(line: BillLine, taken: number, whole: number): TaxParts {
  const share = (figure: number) => scale(figure, taken, whole);
  const tax = { cgst: share(line.cgst), sgst: share(line.sgst), igst: share(line.igst) };
  return { ...tax, taxable: share(valueOf(line)) - (line.inclusive ? taxOf(tax) : 0) };
}

/**
 * All that `credits` take off the line together. Each note is worth the difference between this with it and
 * without it. Rounding therefore never adds up, and a line that is returned in parts nets to exactly zero.
 */
function creditedPart(line: BillLine, credits: Credit[]): TaxParts {
  if (!credits[0]) return addTax([]);
  const byAmount = credits[0].paise > 0;
  const change = credits.findIndex(({ paise }) => paise > 0 !== byAmount);
  const alike = change < 0 ? credits : credits.slice(0, change);
  const { qtyMilli, paise } = addCredits(alike);
  // An amount includes its GST, so it comes to just what was typed.
  const taken = byAmount
    ? shareOf({ ...line, inclusive: true }, paise, totalOf(line))
    : shareOf(line, qtyMilli, line.qtyMilli);
  // Goods that come back after their price was lowered are worth the lower price.
  const rest = { ...line, ...lessTax(line, taken), qtyMilli: line.qtyMilli - qtyMilli };
  return addTax([taken, creditedPart(rest, credits.slice(alike.length))]);
}

const addCredits = (credits: Credit[]): Credit => ({
  qtyMilli: sumOf(credits, (credit) => credit.qtyMilli),
  paise: sumOf(credits, (credit) => credit.paise),
});

/** The most that can still be credited, as a quantity or as an amount. */
export function remainderOf(line: BillLine, soFar: Credit[] = []): Credit {
  return {
    qtyMilli: line.qtyMilli - addCredits(soFar).qtyMilli,
    paise: totalOf(line) - totalOf(creditedPart(line, soFar)),
  };
}

export function checkCredit({ qtyMilli, paise }: Credit, left: Credit): void {
  if (
    ![qtyMilli, paise].every((figure) => Number.isSafeInteger(figure) && figure >= 0) ||
    (qtyMilli && paise)
  )
    throw new AppError('quantityInvalid');
  if (qtyMilli > left.qtyMilli)
    throw new AppError('returnTooLarge', { params: { most: formatQuantity(left.qtyMilli) } });
  if (paise > left.paise)
    throw new AppError('returnTooLarge', { params: { most: formatMoneyShort(left.paise) } });
}

type Rounded = Pick<Bill, 'grandTotal' | 'roundOff'>;

/** Compares totals before rounding, since notes that equal a rounded total can still leave some paise to return. */
export function isWhollyCredited(bill: Rounded, notes: Rounded[]): boolean {
  const exact = ({ grandTotal, roundOff }: Rounded) => grandTotal - roundOff;
  return exact(bill) > 0 && sumOf(notes, exact) === exact(bill);
}

/** Section 34: after 30 November following the sale's financial year, a note no longer lowers the tax. */
export function isTooLateForTax(sale: Day, today: Day): boolean {
  return today > `${financialYearOf(sale) + 1}-11-30`;
}

/**
 * How a credit is printed. A quantity is shown at its full price, less any discount from the bill or an earlier
 * note. Where quantity × rate is not that price, the line is printed as an amount, like "₹20 worth".
 */
function printedAs(line: BillLine, { qtyMilli, paise }: Credit, parts: TaxParts, late: boolean) {
  const total = totalOf(parts);
  if (paise > 0) return { qtyMilli, worthPaise: paise, discountBp: 0, inclusive: true, gross: total };
  // A plain refund shows no GST, so the GST that was extra becomes part of its rate.
  const repriced = late && !line.inclusive && taxOf(line) > 0;
  const ratePaise = repriced ? scale(total, ONE_UNIT, qtyMilli) : line.ratePaise;
  const byWorth = line.worthPaise !== null;
  const price = byWorth ? scale(line.gross, qtyMilli, line.qtyMilli) : scale(qtyMilli, ratePaise, ONE_UNIT);
  const gross = Math.max(price, valueOf({ ...line, ...parts }));
  const worthPaise = byWorth || gross !== price ? gross : null;
  return { qtyMilli, ratePaise, worthPaise, discountBp: repriced ? 0 : line.discountBp, gross };
}

/** A credit note is never dated before its bill. */
function noteDay(bill: Bill, chosen: Day | undefined, today: Day): Day {
  if (!chosen || chosen === today) return bill.date > today ? bill.date : today;
  if (chosen < bill.date)
    throw new AppError('dateBeforeBill', { field: 'date', params: { date: formatDayFirst(bill.date) } });
  return checkBookDay(chosen, today);
}

/** A purchase has its supplier's round-off, which its returns together must match and never pass. */
function roundedLike({ rounded, grandTotal, roundOff }: Bill, exact: number): number {
  if (exact === grandTotal - roundOff) return grandTotal;
  return Math.min(grandTotal, rounded ? roundToRupee(exact) : exact);
}

/** The credit note, or a purchase's return, with its figures. `soFar` is what the bill's live notes have taken. */
export function priceReturn(bill: Bill, soFar: Credited, given: Return, now: number): Bill {
  if (!isLiveBill(bill)) throw new AppError('billCancelled');
  const { id, credits, notes } = given;
  const date = noteDay(bill, given.date, dayInIndia(now));
  const late = !isWithSupplier(bill) && isTooLateForTax(bill.date, date);
  const lines: BillLine[] = [];
  let exactSoFar = 0;

  for (const [position, line] of bill.lines.entries()) {
    const [earlier = [], credit = NO_CREDIT] = [soFar[position], credits[position]];
    checkCredit(credit, remainderOf(line, earlier));
    const before = creditedPart(line, earlier);
    exactSoFar += totalOf(before);
    if (isNothing(credit)) continue;

    const taxed = lessTax(creditedPart(line, [...earlier, credit]), before);
    exactSoFar += totalOf(taxed);
    const parts = late ? { taxable: totalOf(taxed), cgst: 0, sgst: 0, igst: 0 } : taxed;
    const gstBp = late ? null : line.gstBp;
    // Rupees off a whole line are not those off a part of it. The note's own discount row has that share.
    const printed = { ...printedAs(line, credit, parts, late), discountPaise: 0 };
    const spoiled = given.spoiled?.includes(position) ?? false;
    lines.push({ ...line, ...parts, ...printed, returnOf: position, gstBp, spoiled });
  }
  if (lines.length === 0) throw new AppError('nothingReturned');

  const subtotal = sumOf(lines, (line) => line.gross);
  const grandTotal = roundedLike(bill, exactSoFar) - bill.credited;
  return {
    ...bill,
    ...unpaid(0),
    id,
    kind: returnKindOf(bill),
    supplierTotal: null,
    parentId: bill.id,
    against: { number: bill.number ?? '', date: bill.date },
    status: 'draft',
    number: null,
    date,
    issuedAt: now,
    revision: 0,
    discount: { type: 'none' },
    creditDays: null,
    notes,
    lines,
    subtotal,
    discountTotal: subtotal - sumOf(lines, valueOf),
    ...taxTotals(lines),
    roundOff: grandTotal - sumOf(lines, totalOf),
    grandTotal,
  };
}

/** The parts of a credit: off what the bill still owes, off what was settled for less, and money already paid. */
export function splitCredit(credit: number, { owed, settled }: Pick<Bill, 'owed' | 'settled'>) {
  const offDue = Math.min(credit, owed);
  const offSettled = Math.min(credit - offDue, settled);
  return { offDue, offSettled, overpaid: credit - offDue - offSettled };
}
