// One item of an order: which of the products that its name fits can be sold as it was said, and how much of each.
import { ONE_UNIT, RUPEE } from '@/domain/base/amounts';
import { AppError, attempt } from '@/domain/base/errors';
import { parseMeasure, type Measure, type MeasuredItem } from '@/domain/products/measure';
import type { Product } from '@/domain/products/product';
import { gstUnitOf, measureOf, sizeOf } from '@/domain/products/units';
import type { SaidQuantity } from './said-quantity';
import { wordsOf } from './words';

export interface OrderLine extends Measure {
  product: Product;
}

/** Above these a bare figure is no count. "20 dhaniya" is likelier ₹20 than 20 kg, and "jeera 100" is the 100g packet. */
const MOST_WITHOUT_UNIT = { loose: 9, packets: 49 };

/** "6 ande" counts eggs, and "2 pav" counts packets of them. */
const FEWEST_PIECES = 6;
/** Small packets add up to a weight only so far: "1 kg chicken" is not ten of Chicken Masala 100g. */
const SMALL_PACKET = { under: 500, most: 4 };

export const isLoose = ({ unit }: Product): boolean => sizeOf(unit) !== undefined;

/** A weight or volume in its smallest unit, as "500 g". */
function amountOf({ figure, unit = '' }: Pick<SaidQuantity, 'figure' | 'unit'>) {
  const measure = measureOf(unit);
  return measure && { small: measure.small, amount: figure * measure.size };
}

/** What the product's name says that one packet holds. */
function contentsOf({ name }: Product): { small: string; amount: number } | undefined {
  const text = wordsOf(name).join(' ');
  const [, pieces] = /(?:^| )(\d+) ?(?:pcs?|pieces?)\b/.exec(text) ?? [];
  if (pieces) return { small: 'pcs', amount: Number(pieces) };
  const [, figure, unit] = /([\d.]+)(kg|g|l|ml)\b/.exec(text) ?? [];
  return amountOf({ figure: Number(figure), unit });
}

/** As packets print it: half a kilo is 500g, and 1000 ml is 1l. Empty when no size was said. */
export function sizesOf(quantity: SaidQuantity): string[] {
  const said = amountOf(quantity.packet ?? quantity);
  if (!said) return [];
  const large = { g: 'kg', ml: 'l' }[said.small];
  return [`${Math.round(said.amount)}${said.small}`, ...(large ? [`${said.amount / 1000}${large}`] : [])];
}

/** A quantity as `parseMeasure` reads it. `exact` if one packet is just what was asked for. */
type Sale = { text: string; exact?: boolean } | null;

const packets = (count: number): Sale =>
  Number.isInteger(count) ? { text: `${count}`, exact: count === 1 } : null;

function looseSale(product: Product, { figure, of, unit }: SaidQuantity): Sale {
  if (of === 'rupees') return { text: `₹${figure}` };
  if (of === 'measure') return { text: `${Number(figure.toFixed(3))} ${unit}` };
  const isCount = figure <= MOST_WITHOUT_UNIT.loose || sizeOf(product.unit)!.size === 1;
  return of === 'units' && isCount ? { text: `${figure}` } : null;
}

function countedSale(product: Product, quantity: SaidQuantity): Sale {
  const { figure, of, packet } = quantity;
  const contents = contentsOf(product);
  const holding = (said: ReturnType<typeof amountOf>) =>
    said && said.small === contents?.small ? Number((said.amount / contents.amount).toFixed(6)) : NaN;

  if (packet) {
    const fits = packet.unit ? holding(amountOf(packet)) === 1 : product.ratePaise === packet.figure * RUPEE;
    return fits ? packets(figure) : null;
  }
  if (of === 'measure') {
    const count = holding(amountOf(quantity));
    return count > SMALL_PACKET.most && contents!.amount < SMALL_PACKET.under ? null : packets(count);
  }
  // Lemons are sold for any sum, and a sealed packet is not.
  if (of === 'rupees')
    return packets((figure * RUPEE) / product.ratePaise) ?? (contents ? null : { text: `₹${figure}` });

  const pieces = of === 'dozens' ? figure * 12 : figure;
  if (gstUnitOf(product.unit) === 'DOZ') return { text: `${of === 'units' ? figure : pieces / 12}` };
  if (!contents) return { text: `${pieces}` };
  const countsPieces = of === 'dozens' || of === 'pieces' || (of === 'units' && pieces >= FEWEST_PIECES);
  if (contents.small === 'pcs' && countsPieces) return packets(pieces / contents.amount);
  if (of === 'units' && figure > MOST_WITHOUT_UNIT.packets) return null;
  return Number.isInteger(pieces) ? { text: `${pieces}` } : null;
}

/**
 * A line for each product that can be sold so, as soap cannot by the litre. `products` and the lines are both the
 * likeliest first.
 */
export function linesFor(
  products: Product[],
  quantity: SaidQuantity | null,
  measured: (product: Product) => MeasuredItem,
): OrderLine[] {
  if (!quantity) return products.map((product) => ({ product, qtyMilli: ONE_UNIT, worthPaise: null }));
  const sales = products.flatMap((product) => {
    const sale = isLoose(product) ? looseSale(product, quantity) : countedSale(product, quantity);
    const measure = sale && attempt(() => parseMeasure(sale.text, measured(product)));
    return measure && !(measure instanceof AppError)
      ? [{ line: { product, ...measure }, exact: sale.exact }]
      : [];
  });
  const [nearest] = products;
  if (nearest && isLoose(nearest)) {
    // "20 aloo" is unclear about potatoes. It does not mean 20 of Aloo Bhujia.
    if (quantity.of === 'units' && sales[0]?.line.product !== nearest) return [];
  } else sales.sort((one, other) => Number(other.exact ?? false) - Number(one.exact ?? false));
  return sales.map(({ line }) => line);
}
