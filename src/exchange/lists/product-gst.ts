// Reads a product's GST rate from columns that may hold the full rate, its CGST and SGST halves, or the tax in rupees.
import { HUNDRED_PERCENT, RUPEE, scale } from '@/domain/base/amounts';
import { AppError, attempt } from '@/domain/base/errors';
import { GST_RATES } from '@/domain/gst/tax';
import { tryReadAmount, readGstRate } from '@/exchange/sheets/cells';
import type { SheetRow } from '@/exchange/sheets/layout';
import { SAMPLED_ROWS, type Cell } from '@/exchange/sheets/sheet';
import type { ProductRole } from './product-headings';

type Row = SheetRow<ProductRole>;
type Column = (role: ProductRole) => Cell[];

interface Gst {
  gstBp: number | null;
  /** The row's total shows that the GST comes on top of the price. */
  isExtra: boolean;
}

const TAXES = ['gst', 'cgst', 'sgst'] as const;
const SHARES = { gst: 1, cgst: 2, sgst: 2 };
const SUMMED = ['price', ...TAXES, 'total'] as const;

export function gstReader(column: Column): (row: Row) => Gst {
  const addsUp = totalsAddTax(column);
  const inRupees = new Set(
    TAXES.filter((role) => holdsTaxAmounts(column(role).slice(0, SAMPLED_ROWS), SHARES[role])),
  );
  return (row) => {
    const added = addsUp ? addedTax(SUMMED.map((role) => row.read(role, String) ?? '')) : null;
    if (!added) return { gstBp: writtenRate(row, addsUp ? new Set() : inRupees), isExtra: false };
    if (added.gstBp === undefined) throw new AppError('rowTaxAmount');
    return { gstBp: added.gstBp, isExtra: true };
  };
}

function writtenRate(row: Row, inRupees: Set<ProductRole>): number | null {
  const rate = (role: keyof typeof SHARES) =>
    row.read(role, (cell) => {
      if (inRupees.has(role)) throw new AppError('rowTaxAmount');
      return readGstRate(cell, SHARES[role]);
    });
  const halves = [rate('cgst'), rate('sgst')];
  const whole = rate('gst');
  // A sheet with IGST, CGST and SGST columns has zeros in those that do not apply.
  const rates = [whole || null, ...(halves.some(Boolean) ? halves : [])].filter((one) => one !== null);
  if (new Set(rates).size > 1) throw new AppError('rowRatesDiffer');
  return rates[0] ?? whole ?? halves[0] ?? halves[1] ?? null;
}

/** Whether a column headed only "GST" has the tax in rupees. An amount such as 18 would otherwise be read as a rate. */
function holdsTaxAmounts(column: Cell[], share: number): boolean {
  const figures = [...new Set(column)].filter((cell) => /^[\d.,]+$/.test(String(cell)));
  const others = figures.filter((cell) => attempt(() => readGstRate(cell, share)) instanceof AppError);
  const isOther = new Set(others);
  return others.length >= 3 && column.filter((cell) => isOther.has(cell)).length * 2 > column.length;
}

/**
 * Reads a row's `SUMMED` cells as rupees. It gives a rate too if the tax plus a whole number of items makes the
 * total.
 */
function addedTax(cells: Cell[]): { paise: number; gstBp?: number } | null {
  const [price = 0, gst = 0, cgst = 0, sgst = 0, total = 0] = cells.map((cell) => tryReadAmount(cell) ?? 0);
  const paise = cgst + sgst || gst;
  if (!paise) return null;
  const taxable = price && Math.round((total - paise) / price) * price;
  if (Math.abs(taxable + paise - total) > RUPEE / 2) return { paise };
  // Each half may have been rounded.
  return {
    paise,
    gstBp: GST_RATES.find((rate) => Math.abs(scale(taxable, rate, HUNDRED_PERCENT) - paise) <= 1),
  };
}

function totalsAddTax(column: Column): boolean {
  if (column('total').length === 0) return false;
  const columns = SUMMED.map(column);
  const evidence = Array.from({ length: SAMPLED_ROWS }, (_, at) =>
    addedTax(columns.map((cells) => cells[at] ?? '')),
  )
    // Rows priced at ₹100 prove nothing: there the tax in rupees and the percentage are the same figure.
    .filter((tax) => tax && tax.paise !== tax.gstBp);
  return evidence.filter((tax) => tax?.gstBp).length * 2 > evidence.length;
}
