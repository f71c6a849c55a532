// What the headings of a price list mean, in a file or on a photo. Headings are matched whole, so that an unknown kind
// of price is never taken for the selling price.
import { searchKey } from '@/domain/base/text';
import { gstUnitOf } from '@/domain/products/units';

// Parts of a heading to ignore. Square brackets usually name a branch, as in "Price [Main]".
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

/** A pattern that matches any of these as a whole heading, in the form that `headingKey` gives. */
export const anyHeading = (...patterns: string[]): RegExp => new RegExp(`^(?:${patterns.join('|')})$`);

/** A pattern that matches headings with any of these among their words. */
export const headingContaining = (...patterns: string[]): RegExp =>
  new RegExp(`(^| )(${patterns.join('|')})( |$)`);

export const matchesAny = (headings: RegExp[], key: string): boolean => headings.some((one) => one.test(key));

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
// What may follow the word for price. Not "includes": "Price includes GST" heads a column of Yes and No.
const AFTER_PRICE = `${BASIS}( (?!includes)${WITH}( of)?( all)?( ${TAX})?| ${TAX} (${WITH}|सहित|अलग|रहित))?`;

export const OFFER_HEADING = anyHeading(`(offer|special|discounted|ऑफर) ${PRICE}${AFTER_PRICE}`);

/** Headings of the selling price, the most reliable first. */
export const SELLING_HEADINGS = [
  anyHeading(`${NEW} ${SELLING} ?${PRICE}${AFTER_PRICE}`),
  anyHeading(
    `((unit|item|product) )?${SELLING} ?${PRICE}( sp| ?1)?${AFTER_PRICE}`,
    `${PRICE} (sales?|selling|retail|बिक्री)`,
    'sp( selling price)?',
    'selling',
  ),
  anyHeading('retail', 'फुटकर', 'खुदरा'),
  anyHeading(`(${NEW} ${PRICE}|${PRICE} ${NEW})${AFTER_PRICE}`),
  anyHeading(`((unit|item|product|shop|counter|customer|final|variant) )?(price|दाम|कीमत|मूल्य)${AFTER_PRICE}`),
  anyHeading('sale', 'बिक्री'),
  anyHeading(`((unit|item|list|current|regular|standard|std) )?${PRICE}( ${PRICE})?${AFTER_PRICE}`),
  // Last, because a file fills it only for what is on offer.
  OFFER_HEADING,
];

export const MRP_HEADINGS = [anyHeading(`${NEW} ${MRP}${AFTER_PRICE}`), anyHeading(`${MRP}${AFTER_PRICE}`)];

export const COST_HEADING = headingContaining(
  'purchases?|purc?|cost|buy(ing)?|landing|landed|ptr|pts|supplier|vendor|खरीदी?|क्रय|लागत',
  `p ${PRICE}`,
);

const OTHER_FIGURE = headingContaining(
  'whole ?sale|ws?|dealer|trade|distributor|retailer|stockist|थोक',
  'old|previous|पुराना|पुरानी|पिछला',
  `([csi]?gst|${TAX}|cess|vat|disc|discount|margin)( की)? (rate|दर|रेट)`,
  '%',
);

/** Whether the heading is of a cost, a wholesale or old price, or a tax: never what a customer pays today. */
export const isNeverSelling = (key: string): boolean => COST_HEADING.test(key) || OTHER_FIGURE.test(key);

/** What a price is for: a unit in "Rate/Kg" and "Price per plate", or a size in "Rate per 100g". */
export interface PriceBasis {
  unit?: string;
  size?: string;
}

const COUNTED_WORD = /(?:(?:^| )(per|प्रति))? (\d[\d ]*)?((?:sq )?[\p{L}\p{M}]*)/gu;
const IS_QUINTAL = anyHeading(QUINTAL);

export function priceBasisIn(key: string): PriceBasis {
  for (const [, per, count = '1', unit = ''] of key.matchAll(COUNTED_WORD)) {
    const code = gstUnitOf(unit);
    if (!per && code === 'OTH' && !IS_QUINTAL.test(unit)) continue;
    if (Number(count) !== 1) return { size: count + unit };
    if (unit && unit !== 'item' && code !== 'NOS') return { unit };
  }
  return {};
}
