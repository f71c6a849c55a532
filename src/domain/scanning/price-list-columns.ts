// Which of the numbers on a row of a photographed list are its prices, going by the words above them.
import {
  priceBasisIn,
  anyHeading,
  headingKey,
  matchesAny,
  isNeverSelling,
  MRP_HEADINGS,
  OFFER_HEADING,
  PRICE,
  SELLING_HEADINGS,
  type PriceBasis,
} from './price-list-headings';
import type { WrittenPrice } from './price-list-words';

interface Headed {
  text: string;
  price: WrittenPrice;
  heading: string | undefined;
}

type Keyed = Headed & { key: string };

interface Offer<Figure> {
  figure: Figure;
  /** What tells this price from the row's others, to add to the name: "Half", or a quantity. */
  kinds: string[];
  unit: string | undefined;
}

const QUANTITY = anyHeading('qty|quantity|packing|(pack )?size|weight|wt', 'मात्रा|वजन');
/** This heading means a quantity beside a "Rate" column, but the price of one piece beside a "Kg" column. */
const PIECES = anyHeading('pcs|pieces|nos|pack', 'नग');
const AMOUNT = anyHeading('amount|total', 'रकम');
const NO_PRICE = anyHeading('(item )?code|hsn|stock|gst|disc|discount|(you )?save|savings?', 'छूट|बचत');
/** Price headings in order of preference: of two on a row, the earlier is what a customer pays. */
const PRICES = [OFFER_HEADING, ...SELLING_HEADINGS, ...MRP_HEADINGS];
/** As in "All rates per kg" and "Sweets (per kg)". */
const BASIS_IN_TITLE = new RegExp(`(${PRICE}s?( are)?|^|\\() ?(per |प्रति |/).*`, 'i');

const rankOf = (key: string) => PRICES.findIndex((pattern) => pattern.test(key));
const isOtherFigure = (key: string) => matchesAny([AMOUNT, NO_PRICE], key) || isNeverSelling(key);

export const headsQuantity = (text: string): boolean => QUANTITY.test(headingKey(text));

export const isMrpHeading = (text: string): boolean => matchesAny(MRP_HEADINGS, headingKey(text));

/** Whether the figures under a heading are not prices. A list's only column may be its prices, though headed "Cost". */
export function headsOtherFigures(text: string, listTexts: string[]): boolean {
  const key = headingKey(text);
  return (
    NO_PRICE.test(key) ||
    (isNeverSelling(key) && listTexts.some((other) => matchesAny(PRICES, headingKey(other))))
  );
}

export function isKnownHeading(text: string): boolean {
  const key = headingKey(text);
  return matchesAny(PRICES, key) || isOtherFigure(key);
}

/** The figures that a customer may pay: one, or one for each kind, such as Half and Full. */
function sellingAmong<Figure extends Keyed>(figures: Figure[]): Figure[] {
  const bestRank = Math.min(...figures.map(({ key }) => rankOf(key)).filter((rank) => rank >= 0));
  const prices = figures.filter(({ key }) => !isOtherFigure(key) && rankOf(key) <= bestRank);
  return prices.length > 0 ? prices : figures.slice(-1);
}

function basisOf({ price, key }: Keyed, title: string): PriceBasis {
  if (price.unit) return { unit: price.unit };
  const own = matchesAny(PRICES, key) ? priceBasisIn(key) : {};
  return (own.unit ?? own.size) ? own : priceBasisIn(headingKey(BASIS_IN_TITLE.exec(title)?.[0] ?? ''));
}

/** The prices at which a row's item is sold. `title` heads the row's section, and may give their unit. */
export function sellingPricesIn<Figure extends Headed>(row: Figure[], title: string): Offer<Figure>[] {
  const keyed = row.map((figure) => ({ ...figure, key: headingKey(figure.heading ?? '') }));
  // A further number with no heading of its own is the next column's serial number, or a price whose name was not read.
  const headed = keyed.filter(
    ({ heading }, at) => heading && row.findIndex((one) => one.heading === heading) === at,
  );
  const figures = headed.length > 1 ? headed : keyed.slice(0, 1);
  const has = (headings: RegExp[]) => figures.some(({ key }) => matchesAny(headings, key));
  const quantities = figures.filter(({ key }) => QUANTITY.test(key) || (PIECES.test(key) && has(PRICES)));
  const selling = sellingAmong(figures.filter((figure) => !quantities.includes(figure)));
  const hasKinds = selling.length > 1;

  return selling.map((figure) => {
    const { unit, size } = basisOf(figure, hasKinds ? '' : title);
    const kind = size ?? (hasKinds ? figure.heading : undefined);
    // When a row has both a rate and an amount, the rate is for one unit, whatever the quantity.
    const isForQuantity = !unit && !size && !(has(PRICES) && has([AMOUNT]));
    const counts = quantities.map(({ text }) => text).filter((count) => isForQuantity && count !== '1');
    return { figure, unit, kinds: kind ? [...counts, kind] : counts };
  });
}
