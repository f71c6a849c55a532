import { AppError, attempt } from '@/domain/base/errors';
import { latinDigits, tidyLine } from '@/domain/base/text';
import { parseAmount } from '@/domain/base/typed-numbers';

const anyOf = (...patterns: string[]) => `(?:${patterns.join('|')})`;
const pattern = (source: string) => new RegExp(source, 'u');
const WORD_START = String.raw`(?<![\p{L}\p{M}])`;
const WORD_END = String.raw`(?![\p{L}\p{M}])`;

const MRP = pattern(
  WORD_START +
    anyOf(
      String.raw`m[.,]? ?r[.,]? ?p`,
      String.raw`max(?:imum|\.)? ?retail ?price`,
      'अधिकतम खुदरा मूल्य',
      String.raw`एम\.? ?आर\.? ?पी`,
    ) +
    '(?: ?[/&] ?usp)?',
);
const TAX_NOTE = new RegExp(
  anyOf(
    String.raw`\binc[a-z]*\.? ?(?:of ?)?(?:all ?)?(?:tax(?:es)?|gst)`,
    String.raw`\(in[a-z. ]*\b(?:of|all)\b[a-z. ]*\)`,
    'सभी करों सहित',
  ),
  'gu',
);
const RUPEES = anyOf('₹', '₨', 'rs', 're', 'inr', 'रुपये', 'रु', 'रू');
/**
 * Common misreadings of the rupee sign. Letters and digits count only in some places, since they could also
 * start a batch number or the price.
 */
const MISREAD_SIGN = anyOf(
  '[¥%?<£€&]',
  'रे',
  'र',
  'हैं?',
  '[zxtf](?= )',
  String.raw`(?:[zxtf]|[237] )(?=[\d,]+(?:\.\d\d|/-))`,
);
const GAP = String.raw`[ .,:;=*()\[\]\-–]*`;
const NUMBER = String.raw`\d+(?:[.,]\d+)*`;

const AMOUNT = pattern(
  `^${GAP}(?:in )?(?<sign>${RUPEES}|${MISREAD_SIGN})?${GAP}(?<number>${NUMBER})(?<slashDash> ?/ ?[-=–])?(?<rest>.*)$`,
);
const NO_WORDS = pattern(`^${GAP}(?:only)?${GAP}$`);
const NO_AMOUNT_YET = pattern(`^${GAP}(?:in )?${anyOf(RUPEES, MISREAD_SIGN)}?${GAP}$`);
const PLAIN_PRICE = pattern(`^(?:${anyOf('price', 'मूल्य', 'कीमत')}${GAP})?(?=${RUPEES})`);
/** A unit-price caption with no figure after it. The next amount is probably that figure, and not the MRP. */
const UNIT_PRICE =
  /(?:\b(?:usp|unit (?:sale )?price)|^\D*(?:\bper|\/) ?(?:100 ?)?(?:k?g|ml|gram|gm|litre))\b\D*$/;
const SAVING = /\b(?:save|discount|worth)\b\D*$|^(?:get )?free\b/;
/** The MRP that follows is a free gift's. */
const GIFT = /\bworth\W*$/;
/** A reduced price beside the old one, whose stroke no recogniser sees. */
const REDUCED = pattern(String.raw`^${GAP}${RUPEES}?${GAP}${NUMBER}(?:/-)? (?=${RUPEES}|\d)`);
const HEADING = String.raw`\b(?:net|batch|b\.? ?no|lot|pkd|packed|mf[dg]|exp[a-z]*|use by|usp)\b`;
const OTHER_FIGURE = pattern(String.raw`${HEADING}\D*$`);
const BARGAIN = /\b(?:off|save|free|worth|cashback|discount|extra|usp|unit|per)\b|छूट|बचत|प्रति/;

const MEASURE = anyOf(
  ...[
    '[mk]?g(?:ms?|s|rams?)?',
    'kilo[a-z]*',
    'm?l',
    // A misread "ml".
    'mi',
    'ltr?s?',
    'lit(?:re|er)?s?',
    'cc',
    'oz',
    '[cm]?m',
    'mtrs?',
    'met(?:re|er)s?',
  ],
  ...['ग्राम', 'किलो[ऀ-ॿ]*', 'किग्रा', 'मिली', 'लीटर'],
);
const COUNT = anyOf(
  ...['n', 'u', 'pcs?', 'pieces?', 'nos?', 'units?', 'dozen', 'months?', 'days?', 'years?'],
  ...['tab[a-z]*', 'cap(?:sule)?s?', 'sachets?', 'sheets?'],
);
const MONTH = anyOf(
  'jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?',
  'aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?',
);
const WHOLE_PACK =
  anyOf(
    'pack[a-z]*|pkt|strip|bottle|box|pair|पैक(?:ेट)?|नग',
    '(?:1 ?)?(?:n|u|units?|pcs?|pieces?)',
    String.raw`\d+ ?(?:tab|cap)[a-z]*`,
  ) + WORD_END;
/** As on medicines: "MRP per strip of 10 tablets Rs. 32.50". */
const PACK_NOTE = pattern(
  String.raw`^${GAP}(?:per|for) ${WHOLE_PACK}(?: of \d+ ?\p{L}*)?(?=${GAP}${RUPEES})`,
);
/** What follows a number that is a weight, a count, a share, a date or a code. */
const NOT_MONEY = pattern(
  anyOf(
    `^[ .-]?${anyOf(MEASURE, COUNT, MONTH, 'off', 'x')}${WORD_END}`,
    String.raw`^ ?%`,
    String.raw`^(?!only|rs)\p{L}`,
    String.raw`^[-:']\w|^[^ (]\d`,
    String.raw`^ ?[-.,] ?\d|^\.o`,
  ),
);
/** "Per" or a slash, allowing for a misread slash and for a lost space after "per". */
const PER = anyOf(String.raw`p?[/|\\]`, `per(?=${WORD_END}|${MEASURE}${WORD_END})`, `प्रति${WORD_END}`);
const PER_UNIT = pattern(`^${GAP}${PER}(?! ?${anyOf(WHOLE_PACK, RUPEES, '$')})|^${MEASURE}${WORD_END}`);
/** A row that says only what the amount above it is for. */
const UNIT_ROW = pattern(String.raw`^${GAP}(?:${PER} ?\d* ?${MEASURE}${WORD_END}|${MEASURE}$)`);
/** What may follow a number that has no rupee sign, for it still to count as a price. */
const PRICE_ENDS = pattern(`^${GAP}${anyOf('$', 'only', RUPEES, PER, HEADING)}`);
/** More digits after whole rupees, which mean that the recogniser split one number at a gap. */
const MORE_DIGITS = pattern(String.raw`^ \d[\d.]*(?:$|/-| (?!${MEASURE}${WORD_END}))`);
/** A year, a month with its year, a barcode or a batch, unless a rupee sign says otherwise. */
const CODE = /^(?:(?:19|20)\d\d|(?:1[0-2]|[1-9])\.[23]\d|\d{6,})$/;
/** An amount below this is a price per gram or millilitre, and not an MRP. */
const MIN_MRP_PAISE = 100;

interface Amount {
  signed: boolean;
  number: string;
  /** Written in a way that only money is: with `/-`, or with round paise. */
  moneyLike: boolean;
  /** Nothing follows it. */
  alone: boolean;
}

function amountAt(text: string): Amount | null {
  const { sign, number, slashDash, rest = '' } = AMOUNT.exec(text)?.groups ?? {};
  if (!number || number.startsWith('0') || PER_UNIT.test(rest)) return null;
  if (!slashDash && (NOT_MONEY.test(rest) || (!sign && CODE.test(number)))) return null;
  if (!slashDash && !number.includes('.') && MORE_DIGITS.test(rest)) return null;
  const moneyLike = Boolean(slashDash) || /[.,][05]0$/.test(number);
  if (!sign && !moneyLike && !PRICE_ENDS.test(rest)) return null;
  return { signed: Boolean(sign), number, moneyLike, alone: NO_WORDS.test(rest) };
}

function paiseOf(number: string): number[] {
  // Paise have two digits, and a comma before them is a misread point.
  if (/\.(?!\d\d$)/.test(number)) return [];
  const paise = attempt(() => parseAmount(number.replace(/,(\d\d)$/, '.$1')));
  return paise instanceof AppError || paise < MIN_MRP_PAISE ? [] : [paise];
}

/** Where no sign was read, it may have become the first digit: "345.00" for "₹45.00". */
function readingsOf({ signed, number }: Amount): number[] {
  const asRead = paiseOf(number);
  return !signed && asRead.length > 0 && /^[237][1-9]/.test(number)
    ? [...asRead, ...paiseOf(number.slice(1))]
    : asRead;
}

/** The amount in `text`, the end of row `index`. Null if the row below shows that it is a price per unit. */
function amountEnding(text: string, index: number, rows: string[]): Amount | null {
  const amount = amountAt(text);
  return amount?.alone && UNIT_ROW.test(rows[index + 1] ?? '') ? null : amount;
}

function amountsAfterMrp(row: string, index: number, rows: string[]): Amount[] {
  const [before = '', ...afters] = row.split(MRP);
  // Figures are stamped on a printed form, and often land a row away from their words.
  const [above, next] = [rows[index - 1] ?? '', amountAt(rows[index + 1] ?? '')];
  const isStampedLow =
    next?.alone && (UNIT_PRICE.test(above) || (OTHER_FIGURE.test(above) && next.moneyLike));
  if (isStampedLow || UNIT_PRICE.test(before) || SAVING.test(before) || GIFT.test(above)) return [];
  return afters.flatMap((after) => {
    const text = after.replace(PACK_NOTE, '');
    if (!NO_AMOUNT_YET.test(text)) {
      const beside = amountEnding(text, index, rows);
      if (!beside || !(beside.signed || beside.moneyLike || !OTHER_FIGURE.test(before))) return [];
      const reduced = REDUCED.test(text) ? amountAt(text.replace(REDUCED, '')) : null;
      const share = Number(reduced?.number) / Number(beside.number);
      return reduced?.moneyLike && share >= 0.3 && share < 1 ? [reduced, beside] : beside;
    }
    // On a row of its own, a bare number could as well be a batch or a date.
    const below = amountEnding(rows[index + 1] ?? '', index + 1, rows);
    return below?.alone && (below.signed || below.moneyLike) ? below : [];
  });
}

function plainPrice(row: string, index: number, rows: string[]): Amount[] {
  const neighbours = [rows[index - 1], rows[index + 1]].join(' ');
  if (!PLAIN_PRICE.test(row) || BARGAIN.test(neighbours)) return [];
  if (rows.some((other) => UNIT_PRICE.test(other))) return [];
  const amount = amountEnding(row.replace(PLAIN_PRICE, ''), index, rows);
  return amount?.alone ? [amount] : [];
}

/**
 * The prices, in paise, that a label's rows may show as its MRP. Usually one or none; more where the label has
 * an old and a new price, or a digit is in doubt. Without the words "MRP", a row that is only a price counts.
 */
export function readPrices(labelRows: string[], digitsAreSure = false): number[] {
  const rows = labelRows
    .map((row) =>
      tidyLine(
        latinDigits(row)
          .toLowerCase()
          .replace(TAX_NOTE, ' ')
          .replace(/\bu\. ?s\. ?p\b/g, 'usp')
          .replace(/(?<=\d)=00\b/g, '.00')
          // The dots of an inkjet's letters are misread in these ways. Alone, MRF is a make of tyre.
          .replace(/\br[5$](?=[ .:]+[\d#])/g, 'rs')
          .replace(/\b(?:[mhnw]r[pf]|m[pf]p)(?=[ .:]*rs)/g, 'mrp')
          .replace(/(?<= )[uo0#][s5#][pf](?=[ .:]*rs)/g, 'usp'),
      ),
    )
    .filter((row) => !NO_WORDS.test(row));
  const named = rows.flatMap(amountsAfterMrp);
  const amounts = named.length > 0 ? named : rows.flatMap(plainPrice);
  return [
    ...new Set(amounts.flatMap((amount) => (digitsAreSure ? paiseOf(amount.number) : readingsOf(amount)))),
  ];
}
