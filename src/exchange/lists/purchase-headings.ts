// The headings of a supplier's list, where they are not those of a product list. Here a bare Rate is what is paid.
import {
  anyHeading,
  PRICE,
  SELLING,
  SELLING_HEADINGS,
  TAX,
  WITH,
} from '@/domain/scanning/price-list-headings';
import { PRODUCT_HEADINGS } from './product-headings';

const QUANTITY = '(qty|qnty|quantity|मात्रा|संख्या)';
const DISCOUNT = '((trade|cash) )?(disc?|discount|छूट)';
const BUYING = '(purchase|purc?|p|cost|buying|dealer|trade|wholesale|supplier|खरीद|क्रय|लागत|थोक)';
const AFTER_PRICE = `( (per )?(unit|kg|pcs?|piece|bag|box|case))?( ${WITH}( of)? ${TAX})?`;

const OWN = {
  quantity: [
    anyHeading(`(billed|bill|invoice|supplied) ${QUANTITY}`),
    anyHeading(`(total )?${QUANTITY}( (in )?(pcs|nos|kgs?))?`),
    anyHeading('pcs', 'nos', 'pieces', 'नग'),
  ],
  free: [anyHeading(`(free|foc|scheme)( ${QUANTITY})?`, 'मुफ्त')],
  selling: [anyHeading(`${SELLING} ?${PRICE}`, 'sp')],
  price: [
    anyHeading(`(${BUYING} ?${PRICE}|(unit )?cost|ptr|लागत)${AFTER_PRICE}`),
    ...SELLING_HEADINGS,
    anyHeading(`((basic|net) )?${PRICE}${AFTER_PRICE}`),
  ],
  discountPercent: [anyHeading(`${DISCOUNT} (%|percent|pct)`, `% ${DISCOUNT}`)],
  /** In rupees, unless the cell or the row's amount shows that it is a percent. */
  discount: [anyHeading(`${DISCOUNT}( (amount|amt|value))?`)],
  total: [
    ...PRODUCT_HEADINGS.total,
    anyHeading('(line|item) total', 'amt', 'value', 'रकम', 'राशि'),
    anyHeading('taxable( (value|amount|amt))?'),
  ],
};

// Given twice, so that they come first and also replace a product list's.
export const PURCHASE_HEADINGS = Object.assign({ ...OWN }, PRODUCT_HEADINGS, OWN) as Record<
  PurchaseRole,
  RegExp[]
>;

export type PurchaseRole = keyof typeof OWN | keyof typeof PRODUCT_HEADINGS;

/** The columns that a purchase is filled from. */
export const PURCHASE_ROLES: PurchaseRole[] = [
  ...(Object.keys(OWN) as PurchaseRole[]),
  ...(['name', 'brand', 'variant', 'variant2', 'variant3', 'unit', 'barcode', 'code', 'hsn'] as const),
  ...(['mrp', 'gst', 'cgst', 'sgst', 'inclusive'] as const),
];
