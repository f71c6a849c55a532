// Headings as `headingKey` gives them.
import {
  COST_HEADING,
  either,
  isAmong,
  isNeverSelling,
  mentioning,
  MRP_HEADINGS,
  PRICE,
  SELLING,
  SELLING_HEADINGS,
  TAX,
  WITH,
} from '@/domain/scanning/price-list-headings';

const THING =
  '(items?|products?|goods|articles?|services?|dish|menu item|stock item|material|saman|samaan|maal)';
const VASTU = '(सामान|वस्तु|उत्पाद|आइटम|प्रोडक्ट|माल|चीज|मद)';
const RATE = '( (rate|slab|percent|percentage|pct|per|की दर|दर|रेट|प्रतिशत))?( in)?( %)?';

export const PRODUCT_HEADINGS = {
  name: [
    either(
      `${THING} ?(service )?name`,
      `name of (the )?${THING}`,
      `${VASTU}( का| की)? नाम`,
      `${THING}( ka)? naam`,
    ),
    either('name', 'naam', 'नाम', 'नाव', 'name नाम', 'नाम name'),
    either(
      `${THING}( service| ${VASTU})?`,
      `${VASTU}( ${THING})?`,
      `(${THING} )?title`,
      'particulars?',
      'menu',
    ),
    either(`(${THING} )?(description|desc|details)( of ${THING})?`, 'विवरण'),
  ],
  price: SELLING_HEADINGS,
  /** Beside a price, it takes that one's place in the rows of sizes. */
  variantPrice: [either('(variation|variant) price')],
  /** Beside a sale price that is filled in only during an offer. */
  regularPrice: [either('regular price')],
  mrp: MRP_HEADINGS,
  gst: [
    either(
      `((sales?|output|total|applicable) )?${TAX}(?=.)${RATE}`,
      `(% |rate of )${TAX}`,
      `intra state tax rate( %)?`,
    ),
    either(`((sales?|output|total|applicable) )?${TAX}`, `(igst|integrated tax|inter state tax)${RATE}`),
    either(`(intra state )?${TAX} (name|group|category|class|code)`),
  ],
  cgst: [either(`(cgst|central tax|सीजीएसटी)${RATE}`)],
  sgst: [either(`(sgst|utgst|sgst utgst|state (ut )?tax|एसजीएसटी)${RATE}`)],
  inclusive: [
    either(
      `(is )?((sales?|selling) )?(prices? )?(${TAX} ${WITH}( ${WITH})?( in price)?|${WITH}( of)?( ${TAX})?)( y n| yes no)?`,
      `(${SELLING} )?(${PRICE} )?${TAX} (type|mode)`,
      `(${SELLING} )?${PRICE} includes ${TAX}`,
      `(${PRICE} में )?${TAX} (सहित|शामिल)( है)?`,
    ),
  ],
  hsn: [either('(item )?(hsn|sac|एच ?एस ?एन)( (or )?sac)?( ?(code|no|number|कोड))?')],
  unit: [
    either(
      '((base|primary|usage|sales?|selling|measuring) )?units?( x| name| type| of measure(ment)?)?',
      'uom',
      'uqc',
    ),
    either('इकाई', 'यूनिट', 'per'),
  ],
  barcode: [
    either(
      '((item|product|variant) )?(bar ?code|ean( ?13)?|upc|gtin)( (no|number|code))?',
      'बारकोड',
      'gtin upc ean or isbn',
    ),
  ],
  variant: [
    either('option ?1 value', 'variants?( name)?', 'variation( name)?'),
    either('size( or variant)?', 'pack(ing| size)?', '(net )?(weight|wt)', 'साइज( या किस्म)?', 'पैकिंग', 'वजन'),
  ],
  variant2: [either('option ?2 value', 'colou?r', 'रंग')],
  variant3: [either('option ?3 value')],
  /** Tells two products of one name apart, and then goes before it. */
  brand: [either('brand( name)?', 'ब्रांड'), either('(company|manufacturer)( name)?', 'make', 'mfr', 'कंपनी')],
  /** Shows whether the GST is in rupees. */
  total: [either('(total|net|gross|final) (amount|amt|value)', 'total', 'amount', 'कुल( रकम| राशि)?')],
  /** Shared by the variants of one product, of which only the first has the name. */
  handle: [either('handle')],
  /** Tells two products of one name apart. */
  code: [either('(item|product) (code|id)', '(variant )?sku', 'code')],
  status: [either('status')],
};

export type ProductRole = keyof typeof PRODUCT_HEADINGS;

const KNOWN = Object.values(PRODUCT_HEADINGS).flat();
const LIKE_A_PRICE = mentioning(`${PRICE}\\d?`, 'sp|offer|selling', `${SELLING} amount`);
const STOCK_VALUE = mentioning('(stock|closing|inventory) (value|amount)', 'valuation');
const STOCK_MOVEMENT = either('closing|balance', 'शेष');
const BARE_RATE = either('rate', 'रेट', 'दर');
const BARE_SALE = either('sale', 'बिक्री');

const maySell = (key: string) => LIKE_A_PRICE.test(key) && !isNeverSelling(key) && !isAmong(KNOWN, key);

export function misleadingHeadings(keys: string[]): RegExp[] {
  const has = (pattern: RegExp) => keys.some((key) => pattern.test(key));
  const noPrices = [
    // Stock is valued at cost, so Rate is the cost unless that has a column of its own.
    ...(has(STOCK_VALUE) && !has(COST_HEADING) ? [BARE_RATE] : []),
    // In a stock register, Sale is how many were sold.
    ...(has(STOCK_MOVEMENT) ? [BARE_SALE] : []),
  ];
  const hasPrice = keys.some((key) => isAmong(SELLING_HEADINGS, key) && !isAmong(noPrices, key));
  // The MRP must not win only because the selling price has an unknown heading.
  return !hasPrice && keys.some(maySell) ? [...noPrices, ...MRP_HEADINGS] : noPrices;
}
