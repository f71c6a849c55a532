// The headings of a product list's columns, in the form that `headingKey` gives.
import {
  COST_HEADING,
  anyHeading,
  headingContaining,
  MRP_HEADINGS,
  PRICE,
  SELLING,
  SELLING_HEADINGS,
  TAX,
  WITH,
} from '@/domain/scanning/price-list-headings';

const PRODUCT =
  '(items?|products?|goods|articles?|services?|dish|menu item|stock item|material|saman|samaan|maal)';
const PRODUCT_IN_HINDI = '(सामान|वस्तु|उत्पाद|आइटम|प्रोडक्ट|माल|चीज|मद)';
const RATE = '( (rate|slab|percent|percentage|pct|per|की दर|दर|रेट|प्रतिशत))?( in)?( %)?';

export const PRODUCT_HEADINGS = {
  name: [
    anyHeading(
      `${PRODUCT} ?(service )?name`,
      `name of (the )?${PRODUCT}`,
      `${PRODUCT_IN_HINDI}( का| की)? नाम`,
      `${PRODUCT}( ka)? naam`,
    ),
    anyHeading('name', 'naam', 'नाम', 'नाव', 'name नाम', 'नाम name'),
    anyHeading(
      `${PRODUCT}( service| ${PRODUCT_IN_HINDI})?`,
      `${PRODUCT_IN_HINDI}( ${PRODUCT})?`,
      `(${PRODUCT} )?title`,
      'particulars?',
      'menu',
    ),
    anyHeading(`(${PRODUCT} )?(description|desc|details)( of ${PRODUCT})?`, 'विवरण'),
  ],
  price: SELLING_HEADINGS,
  /** Replaces the price in the rows that are a product's variants. */
  variantPrice: [anyHeading('(variation|variant) price')],
  /** The usual price, in files whose sale price is filled in only during an offer. */
  regularPrice: [anyHeading('regular price')],
  mrp: MRP_HEADINGS,
  gst: [
    anyHeading(
      `((sales?|output|total|applicable) )?${TAX}(?=.)${RATE}`,
      `(% |rate of )${TAX}`,
      `intra state tax rate( %)?`,
    ),
    anyHeading(`((sales?|output|total|applicable) )?${TAX}`, `(igst|integrated tax|inter state tax)${RATE}`),
    anyHeading(`(intra state )?${TAX} (name|group|category|class|code)`),
  ],
  cgst: [anyHeading(`(cgst|central tax|सीजीएसटी)${RATE}`)],
  sgst: [anyHeading(`(sgst|utgst|sgst utgst|state (ut )?tax|एसजीएसटी)${RATE}`)],
  inclusive: [
    anyHeading(
      `(is )?((sales?|selling) )?(prices? )?(${TAX} ${WITH}( ${WITH})?( in price)?|${WITH}( of)?( ${TAX})?)( y n| yes no)?`,
      `(${SELLING} )?(${PRICE} )?${TAX} (type|mode)`,
      `(${SELLING} )?${PRICE} includes ${TAX}`,
      `(${PRICE} में )?${TAX} (सहित|शामिल)( है)?`,
    ),
  ],
  hsn: [anyHeading('(item )?(hsn|sac|एच ?एस ?एन)( (or )?sac)?( ?(code|no|number|कोड))?')],
  unit: [
    anyHeading(
      '((base|primary|usage|sales?|selling|measuring) )?units?( x| name| type| of measure(ment)?)?',
      'uom',
      'uqc',
    ),
    anyHeading('इकाई', 'यूनिट', 'per'),
  ],
  barcode: [
    anyHeading(
      '((item|product|variant) )?(bar ?code|ean( ?13)?|upc|gtin)( (no|number|code))?',
      'बारकोड',
      'gtin upc ean or isbn',
    ),
  ],
  category: [anyHeading('((item|product|menu) )?categor(y|ies)( name)?', 'श्रेणी', 'कैटेगरी')],
  variant: [
    anyHeading('option ?1 value', 'variants?( name)?', 'variation( name)?'),
    anyHeading('size', 'pack(ing| size)?', '(net )?(weight|wt)', 'साइज', 'पैकिंग', 'वजन'),
  ],
  variant2: [anyHeading('option ?2 value', 'colou?r', 'रंग')],
  variant3: [anyHeading('option ?3 value')],
  /** Goes before the name where two brands have a product of the same name. */
  brand: [
    anyHeading('brand( name)?', 'ब्रांड'),
    anyHeading('(company|manufacturer)( name)?', 'make', 'mfr', 'कंपनी'),
  ],
  /** Shows whether the GST is in rupees. */
  total: [anyHeading('(total|net|gross|final) (amount|amt|value)', 'total', 'amount', 'कुल( रकम| राशि)?')],
  /** A web shop's key for a product. Its variants share it, and only the first has the name. */
  handle: [anyHeading('handle')],
  /** Tells two products of one name apart. */
  code: [anyHeading('(item|product) (code|id)', '(variant )?sku', 'code')],
  status: [anyHeading('status')],
};

export type ProductRole = keyof typeof PRODUCT_HEADINGS;

const STOCK_VALUE = headingContaining('(stock|closing|inventory) (value|amount)', '^(valuation|value)$');
const STOCK_MOVEMENT = anyHeading('closing|balance', 'शेष');
const BARE_RATE = anyHeading('rate', 'रेट', 'दर');
const BARE_SALE = anyHeading('sale', 'बिक्री');

export function misleadingHeadings(keys: string[]): RegExp[] {
  const has = (pattern: RegExp) => keys.some((key) => pattern.test(key));
  return [
    // Stock is valued at cost, so Rate is the cost unless that has a column of its own.
    ...(has(STOCK_VALUE) && !has(COST_HEADING) ? [BARE_RATE] : []),
    // In a stock register, Sale is how many were sold.
    ...(has(STOCK_MOVEMENT) ? [BARE_SALE] : []),
  ];
}
