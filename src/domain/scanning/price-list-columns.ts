// Which of the numbers on a row of a photographed list are its prices, going by the words above them.
import {
  basisIn,
  either,
  headingKey,
  isAmong,
  isNeverSelling,
  MRP_HEADINGS,
  OFFER_HEADING,
  PRICE,
  SELLING_HEADINGS,
  type Basis,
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
  /** What sets it apart, for the name: "Half", or a quantity. */
  kinds: string[];
  unit: string | undefined;
}

const QUANTITY = either('qty|quantity|packing|(pack )?size|weight|wt', 'मात्रा|वजन');
/** A quantity beside "Rate", but a price for one beside "Kg". */
const PIECES = either('pcs|pieces|nos|pack', 'नग');
const AMOUNT = either('amount|total', 'रकम');
const NO_PRICE = either('(item )?code|hsn|stock|gst|disc|discount|(you )?save|savings?', 'छूट|बचत');
/** Of two on a row, the earlier is what a customer pays. */
const PRICES = [OFFER_HEADING, ...SELLING_HEADINGS, ...MRP_HEADINGS];
/** As in "All rates per kg" and "Sweets (per kg)". */
const BASIS_IN_TITLE = new RegExp(`(${PRICE}s?( are)?|^|\\() ?(per |प्रति |/).*`, 'i');

const rankOf = (key: string) => PRICES.findIndex((pattern) => pattern.test(key));
const isOtherFigure = (key: string) => isAmong([AMOUNT, NO_PRICE], key) || isNeverSelling(key);

export const headsQuantity = (text: string): boolean => QUANTITY.test(headingKey(text));

export function isKnownHeading(text: string): boolean {
  const key = headingKey(text);
  return isAmong(PRICES, key) || isOtherFigure(key);
}

/** The figures that a customer may pay: one, or one for each kind, such as Half and Full. */
function sellingAmong<Figure extends Keyed>(figures: Figure[]): Figure[] {
  const bestRank = Math.min(...figures.map(({ key }) => rankOf(key)).filter((rank) => rank >= 0));
  const prices = figures.filter(({ key }) => !isOtherFigure(key) && rankOf(key) <= bestRank);
  return prices.length > 0 ? prices : figures.slice(-1);
}

function basisOf({ price, key }: Keyed, title: string): Basis {
  if (price.unit) return { unit: price.unit };
  const own = isAmong(PRICES, key) ? basisIn(key) : {};
  return (own.unit ?? own.size) ? own : basisIn(headingKey(BASIS_IN_TITLE.exec(title)?.[0] ?? ''));
}

/** `title` is that of the row's section, which may say what its prices are for. */
export function offersIn<Figure extends Headed>(row: Figure[], title: string): Offer<Figure>[] {
  const keyed = row.map((figure) => ({ ...figure, key: headingKey(figure.heading ?? '') }));
  // Without a heading of its own, a further number is the next column's serial number, or has lost its name.
  const headed = keyed.filter(
    ({ heading }, at) => heading && row.findIndex((one) => one.heading === heading) === at,
  );
  const figures = headed.length > 1 ? headed : keyed.slice(0, 1);
  const has = (headings: RegExp[]) => figures.some(({ key }) => isAmong(headings, key));
  const quantities = figures.filter(({ key }) => QUANTITY.test(key) || (PIECES.test(key) && has(PRICES)));
  const selling = sellingAmong(figures.filter((figure) => !quantities.includes(figure)));
  const hasKinds = selling.length > 1;

  return selling.map((figure) => {
    const { unit, size } = basisOf(figure, hasKinds ? '' : title);
    const kind = size ?? (hasKinds ? figure.heading : undefined);
    // A rate beside an amount is for one, whatever the quantity.
    const isForQuantity = !unit && !size && !(has(PRICES) && has([AMOUNT]));
    const counts = quantities.map(({ text }) => text).filter((count) => isForQuantity && count !== '1');
    return { figure, unit, kinds: kind ? [...counts, kind] : counts };
  });
}
