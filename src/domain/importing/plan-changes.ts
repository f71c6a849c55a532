// Compares the products or customers in an imported file with the stored ones. Null means that the file does not say.
import { HUNDRED_PERCENT, scale } from '@/domain/base/amounts';
import { groupsOf } from '@/domain/base/groups';
import { isSamePerson, nameKey, type Customer, type CustomerDetails } from '@/domain/parties/customer';
import { looksScanned, equivalentBarcodes } from '@/domain/products/barcode';
import { DEFAULT_UNIT, isPieces, productKey, type Product } from '@/domain/products/product';
import { isSameUnit } from '@/domain/products/units';
import type { Stock } from '@/domain/stock/stock';

export interface ListedProduct {
  /** The row's number, as a spreadsheet shows it. */
  row: number;
  name: string;
  pricePaise: number;
  mrpPaise: number | null;
  gstBp: number | null;
  hsn: string | null;
  inclusive: boolean | null;
  unit: string | null;
  barcode: string | null;
  category: string | null;
  archived: boolean;
}

export interface ListedCustomer {
  row: number;
  name: string;
  phone: string | null;
  gstin: string | null;
  address: string | null;
  opening: number | null;
}

export type ProductDetails = Omit<Product, 'id' | 'businessId' | keyof Stock>;

export interface Change<Details> {
  row: number;
  /** Null when the row adds a new product or customer. */
  before: (Details & { id: string }) | null;
  after: Details;
}

export function changedFields<Details extends object>(before: Details, after: Details): (keyof Details)[] {
  return (Object.keys(after) as (keyof Details)[]).filter((field) => before[field] !== after[field]);
}

interface Matching<Listed, Known, Details> {
  /** Ways to find the stored records that a row may refer to, the most reliable first. */
  finders: ((entry: Listed) => Known[] | undefined)[];
  merge(entry: Listed, known: Known | undefined): Details;
}

/** Matches rows to stored records. No two rows match the same record, and a row that changes nothing is left out. */
function plan<Listed extends { row: number }, Details extends object, Known extends Details & { id: string }>(
  listed: readonly Listed[],
  { finders, merge }: Matching<Listed, Known, Details>,
): Change<Details>[] {
  const matches = new Map<Listed, Known>();
  const taken = new Set<Known>();
  for (const find of finders) {
    for (const entry of listed) {
      const known = matches.has(entry) ? undefined : find(entry)?.find((one) => !taken.has(one));
      if (!known) continue;
      matches.set(entry, known);
      taken.add(known);
    }
  }
  return listed.flatMap((entry) => {
    const before = matches.get(entry);
    const after = merge(entry, before);
    return before && changedFields<Details>(before, after).length === 0
      ? []
      : [{ row: entry.row, before: before ?? null, after }];
  });
}

function indexBy<Known>(known: readonly Known[], keyOf: (one: Known) => string): Map<string, Known[]> {
  return new Map(groupsOf(known, keyOf).map((group) => [keyOf(group[0]), group]));
}

/** Nothing may be sold above its MRP. So if adding GST would take the price past it, the price already includes GST. */
function leavesNoRoomForGst({ pricePaise, mrpPaise }: ListedProduct, gstBp: number | null): boolean {
  if (!mrpPaise || !gstBp || pricePaise > mrpPaise) return false;
  // Worked back from the MRP: ₹84.75 is ₹100 without 18% GST, yet adding the GST to it rounds to just over ₹100.
  return pricePaise > scale(mrpPaise, HUNDRED_PERCENT, HUNDRED_PERCENT + gstBp);
}

/** Excel takes a barcode for a number, and drops its leading zeros. */
const withoutLeadingZeros = (barcode: string): string => barcode.replace(/^0+(?=\d+$)/, '');

function mergeProduct(entry: ListedProduct, known: Product | undefined): ProductDetails {
  const gstBp = entry.gstBp ?? known?.gstBp ?? null;
  const knownBarcode = known?.barcode ?? '';
  return {
    name: entry.name,
    ratePaise: entry.pricePaise,
    unit: entry.unit ?? known?.unit ?? DEFAULT_UNIT,
    gstBp,
    hsn: entry.hsn ?? known?.hsn ?? '',
    fixedInclusive: entry.inclusive ?? (leavesNoRoomForGst(entry, gstBp) || (known?.fixedInclusive ?? null)),
    barcode:
      entry.barcode && entry.barcode !== withoutLeadingZeros(knownBarcode) ? entry.barcode : knownBarcode,
    category: entry.category ?? known?.category ?? '',
    archived: entry.archived,
  };
}

type Matcher = (entry: ListedProduct, one: Product) => boolean;

const barcodeFits: Matcher = ({ barcode }, one) =>
  !barcode || !one.barcode || withoutLeadingZeros(barcode) === withoutLeadingZeros(one.barcode);

/** Rows with a unit are matched first, since a row without one could take the only product that fits them. */
const UNIT_FITS: Matcher[] = [
  ({ unit }, one) => unit !== null && isSameUnit(unit, one.unit),
  ({ unit }, one) => unit === null || isPieces(one.unit),
];

const CLOSEST_MATCH_FIRST: Matcher[] = [
  (entry, one) => changedFields(one, mergeProduct(entry, undefined)).length === 0,
  (entry, one) => changedFields(one, mergeProduct(entry, one)).length === 0,
  (_, one) => !one.archived,
  () => true,
];

export function planProducts(listed: readonly ListedProduct[], known: readonly Product[]) {
  const byBarcode = indexBy(known, (product) => product.barcode);
  const byExcelBarcode = indexBy(known, (product) => withoutLeadingZeros(product.barcode));
  const byName = indexBy(known, (product) => productKey(product.name));
  const named = new Map(listed.map((entry) => [entry, byName.get(productKey(entry.name))]));
  const sameNamed = (fits: Matcher[]) => (entry: ListedProduct) =>
    named.get(entry)?.filter((one) => fits.every((fit) => fit(entry, one)));
  return plan<ListedProduct, ProductDetails, Product>(listed, {
    finders: [
      ({ barcode }) =>
        barcode ? equivalentBarcodes(barcode).flatMap((code) => byBarcode.get(code) ?? []) : [],
      // Leading zeros are ignored only in long barcodes: an owner's own codes, such as 12 and 012, may be two products.
      ({ barcode }) => (barcode && looksScanned(barcode) ? byExcelBarcode.get(barcode) : []),
      ...UNIT_FITS.flatMap((unitFits) =>
        CLOSEST_MATCH_FIRST.map((isClose) => sameNamed([barcodeFits, unitFits, isClose])),
      ),
    ],
    merge: mergeProduct,
  });
}

/**
 * For a row whose phone is no namesake's. A wrong guess would send one person another's dues, while a customer who is
 * added twice can be merged. So one without a phone takes the row's only if they have no dues that it could misplace,
 * or the row shows the same opening balance.
 */
function onlyLikelyMatch({ name, phone, opening }: ListedCustomer, namesakes: Customer[]): Customer[] {
  const [one, ...others] = namesakes.filter((known) => isSamePerson(known, { name, phone: phone ?? '' }));
  if (!one || others.length > 0) return [];
  const isUnused = one.balance === 0 && one.opening === 0;
  return !phone || isUnused || (one.opening !== 0 && opening === one.opening) ? [one] : [];
}

export function planCustomers(listed: readonly ListedCustomer[], known: readonly Customer[]) {
  const byName = indexBy(known, (customer) => nameKey(customer.name));
  return plan<ListedCustomer, CustomerDetails, Customer>(listed, {
    finders: [
      ({ name, phone }) => byName.get(nameKey(name))?.filter((one) => one.phone === (phone ?? '')),
      (entry) => onlyLikelyMatch(entry, byName.get(nameKey(entry.name)) ?? []),
    ],
    merge: (entry, one) => ({
      name: entry.name,
      phone: entry.phone ?? one?.phone ?? '',
      gstin: entry.gstin ?? one?.gstin ?? '',
      address: entry.address ?? one?.address ?? '',
      opening: entry.opening ?? one?.opening ?? 0,
      creditDays: one?.creditDays ?? null,
      sez: one?.sez ?? false,
    }),
  });
}
