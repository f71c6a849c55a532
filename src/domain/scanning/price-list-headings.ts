// What the headings of a list of prices mean, in a file or on a photo.
// Each is listed whole, so that no unknown price is taken for the selling one.
import { searchKey } from '@/domain/base/text';
import { gstUnitOf } from '@/domain/products/units';

// Square brackets name a branch, as in "Price [Main]".
const NOISE =
  /\[(?!.*(pur|cost|buy|whole|mrp|gst|tax)).*?\]|\b(mandatory( field)?|required|optional|default|in (rs|inr|rupees)|rs|inr|rupees)\b/g;

/** "Item Name*\n(mandatory field)" and "itemName" are both "item name". A percent sign is a word. */
export function headingKey(heading: string | number): string {
  const spaced = String(heading)
    .slice(0, 100)
    .replace(/([a-z])([A-Z][a-z])/g, '$1 $2');
  return searchKey(spaced)
    .replace(/\b(\p{L})\.(?=\p{L}\b)/gu, '$1')
    .replace(/([\u0900-\u097f])\.(?=[\u0900-\u097f])/g, '$1')
    .replace(/%/g, ' % ')
    .replace(NOISE, ' ')
    .replace(/[^\p{L}\p{M}\p{N}%]+/gu, ' ')
    .replace(/ (रु|रुपये|रुपए|in)( में)? ?$/, '')
    .trim();
}

/** Whole headings, as `headingKey` gives them. */
export const either = (...patterns: string[]): RegExp => new RegExp(`^(?:${patterns.join('|')})$`);

/** Headings with one of these among their words. */
export const mentioning = (...patterns: string[]): RegExp => new RegExp(`(^| )(${patterns.join('|')})( |$)`);

export const isAmong = (headings: RegExp[], key: string): boolean => headings.some((one) => one.test(key));

export const PRICE = '(price|rate|daam|dam|bhav|bhaav|kimat|keemat|दाम|भाव|कीमत|मूल्य|रेट|दर|प्राइस|किंमत)';
export const SELLING =
  '(sales?|sell|selling|retail|our|s|bikri|फुटकर|बिक्री|विक्रय|सेल|खुदरा|बेचने|हमारा|हमारी)( का| की)?';
export const TAX = '(gst|tax|taxes|gst tax|tax gst|जीएसटी|जी एस टी|टैक्स|कर)';
export const WITH =
  '(incl?|including|inclusive|included|includes|excl?|ex|excluding|exclusive|excluded|with|without|before|after|plus|extra)';
const NEW = '(new|revised|updated|latest|today( s)?|naya|नया|नई|नयी|नए|आज का)';
const MRP = '(mrp|m r p|max(imum)? retail price|एमआरपी|एम आर पी|अधिकतम खुदरा मूल्य)( price| rate)?';
const QUINTAL = '(quintal|qtl|क्विंटल)';
const BASIS = `( (per|प्रति) (\\d+ )?(sq )?\\S+| (each|unit|kg|ltr|litre|mtr|dozen|pcs?|piece|किलो|किग्रा|${QUINTAL})| \\d+ ?(g|gms?|kg|ml|ग्राम))?`;
// "Price includes GST" heads a Yes or No.
const AFTER_PRICE = `${BASIS}( (?!includes)${WITH}( of)?( all)?( ${TAX})?| ${TAX} (${WITH}|सहित|अलग|रहित))?`;

export const OFFER_HEADING = either(`(offer|special|discounted|ऑफर) ${PRICE}${AFTER_PRICE}`);

/** The surest first. */
export const SELLING_HEADINGS = [
  either(`${NEW} ${SELLING} ?${PRICE}${AFTER_PRICE}`),
  either(
    `((unit|item|product) )?${SELLING} ?${PRICE}( sp| ?1)?${AFTER_PRICE}`,
    `${PRICE} (sales?|selling|retail|बिक्री)`,
    'sp( selling price)?',
    'selling',
  ),
  either('retail', 'फुटकर', 'खुदरा'),
  either(`(${NEW} ${PRICE}|${PRICE} ${NEW})${AFTER_PRICE}`),
  either(`((unit|item|product|shop|counter|customer|final|variant) )?(price|दाम|कीमत|मूल्य)${AFTER_PRICE}`),
  either('sale', 'बिक्री'),
  either(`((unit|item|list|current|regular|standard|std) )?${PRICE}( ${PRICE})?${AFTER_PRICE}`),
  // Last, because a file fills it only for what is on offer.
  OFFER_HEADING,
];

export const MRP_HEADINGS = [either(`${NEW} ${MRP}${AFTER_PRICE}`), either(`${MRP}${AFTER_PRICE}`)];

export const COST_HEADING = mentioning(
  'purchases?|purc?|cost|buy(ing)?|landing|landed|ptr|pts|supplier|vendor|खरीदी?|क्रय|लागत',
  `p ${PRICE}`,
);

const OTHER_FIGURE = mentioning(
  'whole ?sale|ws?|dealer|trade|distributor|retailer|stockist|थोक',
  'old|previous|पुराना|पुरानी|पिछला',
  `([csi]?gst|${TAX}|cess|vat|disc|discount|margin)( की)? (rate|दर|रेट)`,
  '%',
);

/** Whatever it heads, that is not what a customer pays today. */
export const isNeverSelling = (key: string): boolean => COST_HEADING.test(key) || OTHER_FIGURE.test(key);

/** What a price is for: a unit in "Rate/Kg" and "Price per plate", or a size in "Rate per 100g". */
export interface Basis {
  unit?: string;
  size?: string;
}

const COUNTED_WORD = /(?:(?:^| )(per|प्रति))? (\d[\d ]*)?((?:sq )?[\p{L}\p{M}]*)/gu;
const IS_QUINTAL = either(QUINTAL);

export function basisIn(key: string): Basis {
  for (const [, per, count = '1', unit = ''] of key.matchAll(COUNTED_WORD)) {
    const code = gstUnitOf(unit);
    if (!per && code === 'OTH' && !IS_QUINTAL.test(unit)) continue;
    if (Number(count) !== 1) return { size: count + unit };
    if (unit && unit !== 'item' && code !== 'NOS') return { unit };
  }
  return {};
}
