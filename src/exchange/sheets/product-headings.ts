// Headings as `headingKey` gives them. Each is listed whole, so that no unknown price is taken for the selling one.
import { either } from './layout';

const THING =
  '(items?|products?|goods|articles?|services?|dish|menu item|stock item|material|saman|samaan|maal)';
const VASTU = '(सामान|वस्तु|उत्पाद|आइटम|प्रोडक्ट|माल|चीज|मद)';
const PRICE = '(price|rate|daam|dam|bhav|bhaav|kimat|keemat|दाम|भाव|कीमत|मूल्य|रेट|दर|प्राइस|किंमत)';
const SELLING = '(sales?|sell|selling|retail|our|s|bikri|फुटकर|बिक्री|विक्रय|सेल|खुदरा|बेचने)( का| की)?';
const TAX = '(gst|tax|taxes|gst tax|tax gst|जीएसटी|जी एस टी|टैक्स|कर)';
const RATE = '( (rate|slab|percent|percentage|pct|per|की दर|दर|रेट|प्रतिशत))?( in)?( %)?';
const WITH =
  '(incl?|including|inclusive|included|includes|excl?|ex|excluding|exclusive|excluded|with|without|before|after|plus|extra)';
// "Price includes GST" heads a Yes or No.
const AFTER_PRICE = `( (per|प्रति) \\S+| (each|unit|kg|ltr|litre|mtr|dozen|pcs?|piece|किलो))?( (?!includes)${WITH}( of)?( all)?( ${TAX})?| ${TAX} (${WITH}|सहित|अलग|रहित))?`;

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
  price: [
    either(
      `((unit|item|product) )?${SELLING} ?${PRICE}${AFTER_PRICE}`,
      `${PRICE} (sales?|selling|retail|बिक्री)`,
      'sp',
      'selling',
    ),
    either(
      `((unit|item|product|our|shop|counter|customer|final|variant) )?(price|दाम|कीमत|मूल्य)${AFTER_PRICE}`,
    ),
    either(`((unit|item|list|new|regular|standard|std) )?${PRICE}( ${PRICE})?${AFTER_PRICE}`),
  ],
  /** Beside a price, it takes that one's place in the rows of sizes. */
  variantPrice: [either('(variation|variant) price')],
  /** Beside a sale price that is filled in only during an offer. */
  regularPrice: [either('regular price')],
  mrp: [either(`(mrp|m r p|max(imum)? retail price|एमआरपी|एम आर पी|अधिकतम खुदरा मूल्य)( price)?${AFTER_PRICE}`)],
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
      `${TAX} (type|mode|सहित|शामिल)`,
    ),
  ],
  hsn: [either('(item )?(hsn|sac|एचएसएन)( (or )?sac)?( ?(code|no|number|कोड))?')],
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
    either('size', 'pack(ing| size)?', '(net )?(weight|wt)', 'साइज', 'पैकिंग', 'वजन'),
  ],
  variant2: [either('option ?2 value', 'colou?r', 'रंग')],
  variant3: [either('option ?3 value')],
  /** Shared by the variants of one product, of which only the first has the name. */
  handle: [either('handle')],
  /** Tells two products of one name apart. */
  code: [either('(item|product) (code|id)', '(variant )?sku', 'code')],
  status: [either('status')],
};

export type ProductRole = keyof typeof PRODUCT_HEADINGS;
