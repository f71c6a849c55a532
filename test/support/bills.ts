import fc from 'fast-check';
import { sumOf } from '@/domain/base/amounts';
import { NO_BANK_ACCOUNT } from '@/domain/business/bank-account';
import type { Business } from '@/domain/business/business';
import { DEFAULT_LOOK } from '@/domain/business/look';
import { GST_RATES } from '@/domain/gst/tax';
import type { Bill, Draft, DraftLine } from '@/domain/sales/bill';
import { blankDraft, lineFor, priceDraft } from '@/domain/sales/draft';
import { netOf, type Discount } from '@/domain/totals';

/** 11:42 am on 6 January 2027, in India. */
const NOW = Date.parse('2027-01-06T06:12:00Z');

export const AWKWARD_NAMES = [
  `<b>&'%_`,
  '{{name}} {{x}} $t(document.total) $& $1',
  '"></title></style><script>x()</script>',
];

export const UNREGISTERED: Partial<Business> = { gstin: '', stateCode: null, scheme: 'unregistered' };
export const COMPOSITION: Partial<Business> = { scheme: 'composition' };
export { NO_PAYEE } from '@/domain/business/business';

/** A regular seller in Maharashtra, whose prices are before GST. */
export function aBusiness(changes: Partial<Business> = {}): Business {
  return {
    id: 'business',
    archived: false,
    tables: 0,
    keepsStock: false,
    sellerVersion: 1,
    name: 'Tea Corner',
    address: '12 Station Road, Pune',
    phone: '',
    gstin: '27AAAAA0000A1Z2',
    stateCode: '27',
    scheme: 'regular',
    footer: '',
    terms: '',
    ...NO_BANK_ACCOUNT,
    billPrefix: 'TC',
    restartEachApril: false,
    gstInclusiveDefault: false,
    roundToRupee: true,
    billLanguage: null,
    ...DEFAULT_LOOK,
    upiId: '',
    merchantCode: '',
    amountInQr: false,
    logoImageId: null,
    signatureImageId: null,
    ...changes,
  };
}

/** One ₹15 tea at 5%. */
export function aLine(changes: Partial<DraftLine> = {}): DraftLine {
  const tea = { name: 'Masala Tea', ratePaise: 1500, unit: 'pcs', gstBp: 500, hsn: '', fixedInclusive: null };
  return { ...lineFor(tea, null), ...changes };
}

/** A final bill, of two teas unless the draft says otherwise. */
export function aBill(draft: Partial<Draft> = {}, seller: Partial<Business> = {}): Bill {
  const business = aBusiness(seller);
  const typed = { ...blankDraft('bill', business), lines: [aLine({ qtyMilli: 2000 })], ...draft };
  return { ...priceDraft(typed, business, NOW), status: 'final', number: `${business.billPrefix}-0001` };
}

const upTo = (max: number, min = 0) => fc.integer({ min, max });

/** Amounts of a few paise are as likely as large ones, since rounding goes wrong there first. */
const anyLine: fc.Arbitrary<DraftLine> = fc
  .record({
    qtyMilli: fc.oneof(fc.constant(1000), upTo(50_000, 1)),
    ratePaise: fc.oneof(upTo(200), upTo(100_000_000)),
    discountBp: fc.oneof(fc.constant(0), upTo(10_000)),
    gstBp: fc.constantFrom(...GST_RATES),
    fixedInclusive: fc.constantFrom(null, null, true, false),
    worthPaise: fc.oneof(
      { arbitrary: fc.constant(null), weight: 9 },
      { arbitrary: upTo(50_000, 1), weight: 1 },
    ),
  })
  .map(aLine)
  .chain((line) =>
    fc.oneof(fc.constant(0), upTo(netOf(line))).map((discountPaise) => ({ ...line, discountPaise })),
  );

function anyDiscountOn(lines: DraftLine[]): fc.Arbitrary<Discount> {
  return fc.oneof(
    fc.constant({ type: 'none' as const }),
    upTo(10_000).map((basisPoints) => ({ type: 'percent' as const, basisPoints })),
    upTo(sumOf(lines, netOf)).map((paise) => ({ type: 'amount' as const, paise })),
  );
}

/** Any seller, place of supply, mix of prices and discount that the rules allow. */
export const anyBill: fc.Arbitrary<Bill> = fc.array(anyLine, { minLength: 1, maxLength: 8 }).chain((lines) =>
  fc
    .record({
      discount: anyDiscountOn(lines),
      gstInclusive: fc.boolean(),
      placeOfSupply: fc.constantFrom(null, '29' as const),
      seller: fc.constantFrom({}, {}, {}, {}, COMPOSITION, UNREGISTERED),
      roundToRupee: fc.boolean(),
    })
    .map(({ seller, roundToRupee, ...draft }) => aBill({ ...draft, lines }, { ...seller, roundToRupee })),
);
