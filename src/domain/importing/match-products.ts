import { partOf, type Task } from '@/domain/base/long-work';
import { equivalentBarcodes, looksScanned } from '@/domain/products/barcode';
import { DEFAULT_UNIT, productKey, type Product } from '@/domain/products/product';
import { canonicalUnit } from '@/domain/products/units';
import type { ListedProduct } from './listed';
import { matchRows, remembered, type Pass } from './matching';
import { paced } from './paced';

/** Excel takes a barcode for a number, and drops its leading zeros. */
export const withoutLeadingZeros = (barcode: string): string => barcode.replace(/^0+(?=\d+$)/, '');

type ProductPass = Pass<ListedProduct, Product>;

const ANY = '\t';

/** Of several namesakes a row takes the closest: its twin, then one at its price, then one that is in use. */
const CLOSEST_FIRST: { ofRow(entry: ListedProduct): unknown[]; ofKnown(known: Product): unknown[] }[] = [
  {
    ofRow: (row) => [row.name, row.pricePaise, row.gstBp, row.hsn, row.category, row.inclusive, row.archived],
    ofKnown: (one) => [
      one.name,
      one.ratePaise,
      one.gstBp,
      one.hsn,
      one.category,
      one.fixedInclusive,
      one.archived,
    ],
  },
  { ofRow: ({ pricePaise }) => [pricePaise], ofKnown: ({ ratePaise }) => [ratePaise] },
  { ofRow: () => [false], ofKnown: ({ archived }) => [archived] },
  { ofRow: () => [], ofKnown: () => [] },
];

/** A row is the product that it was exported from, or else the one with its barcode, or else one of its name. */
export async function matchProducts(listed: readonly ListedProduct[], known: readonly Product[], task: Task) {
  const [nameOf, unitOf] = [remembered(productKey), remembered(canonicalUnit)];
  const names = new Set<string>();
  await paced(known.length > 0 ? listed : [], partOf(task, 0, 0.1), ({ name }) => names.add(nameOf(name)));

  /** A namesake with another barcode or another unit is another product. One sold by the piece takes any unit. */
  const byName = (ownUnit: boolean, closeness: (typeof CLOSEST_FIRST)[number]): ProductPass => ({
    ofRow(entry) {
      const { name, unit, barcode } = entry;
      if (ownUnit && !unit) return [];
      const sold = unit ? unitOf(ownUnit ? unit : DEFAULT_UNIT) : ANY;
      const key = [nameOf(name), ...closeness.ofRow(entry), sold].join('\n');
      return (barcode ? [withoutLeadingZeros(barcode), ''] : [ANY]).map((code) => `${key}\n${code}`);
    },
    ofKnown(one) {
      if (!names.has(nameOf(one.name))) return [];
      const key = [nameOf(one.name), ...closeness.ofKnown(one)].join('\n');
      const codes = [withoutLeadingZeros(one.barcode), ANY];
      return [unitOf(one.unit), ANY].flatMap((unit) => codes.map((code) => `${key}\n${unit}\n${code}`));
    },
  });

  const passes: ProductPass[] = [
    // A row that was copied to make a new product has the old one's id too.
    {
      ofRow: ({ exported, name }) => (exported ? [exported.id + name] : []),
      ofKnown: ({ id, name }) => [id + name],
    },
    { ofRow: ({ exported }) => (exported ? [exported.id] : []), ofKnown: ({ id }) => [id] },
    {
      ofRow: ({ barcode }) => (barcode ? equivalentBarcodes(barcode) : []),
      ofKnown: ({ barcode }) => (barcode ? [barcode] : []),
    },
    // Leading zeros are ignored only in long barcodes: an owner's own codes, such as 12 and 012, may be two products.
    {
      ofRow: ({ barcode }) => (barcode && looksScanned(barcode) ? [barcode] : []),
      ofKnown: ({ barcode }) => (barcode ? [withoutLeadingZeros(barcode)] : []),
    },
    // Rows with a unit go first, since a row without one could take the only product that fits them.
    ...[true, false].flatMap((ownUnit) => CLOSEST_FIRST.map((closeness) => byName(ownUnit, closeness))),
  ];
  return matchRows(listed, known, passes, partOf(task, 0.1, 1));
}
