// The one design of a slip, for each thing that is printed.
import { smallPrint } from '@/documents/text/message';
import type { ClosingView } from '@/documents/views/closing-view';
import type { DishView, KitchenView } from '@/documents/views/kitchen-view';
import { drawQr } from '@/documents/views/payment-view';
import type { ReceiptView } from '@/documents/views/receipt-view';
import type { Balance, BillView, LineView, Party, Qr, Row } from '@/documents/views/types';
import { dayInIndia } from '@/domain/base/dates';
import { joinWithDots } from '@/domain/base/format';
import { isolate } from '@/domain/base/text';
import type { Artwork } from '@/domain/business/business';
import type { Roll } from '@/domain/sales/printer';
import { t } from '@/i18n';
import { formatDay, formatTime } from '@/i18n/dates';
import { leftToRight, ownDirection } from './direction';
import type { Slip, SlipPicture, SlipText, SlipType } from './slip';

type Words = string | null | undefined;

const GAP: Slip = [{ kind: 'gap' }];

/** A block for each line, so that a long note can be cut between pieces. */
function text(words: Words, type: SlipType, align: SlipText['align'] = 'left', direct = leftToRight): Slip {
  if (!words) return [];
  return words
    .split('\n')
    .flatMap((line) => (line ? [{ kind: 'text', text: direct(line), type, align }] : GAP));
}

const typed = (words: Words, type: SlipType, align?: SlipText['align']) =>
  text(words, type, align, ownDirection);

const framed = (words: Words, type: SlipType): Slip =>
  words ? [...GAP, { kind: 'text', text: leftToRight(words), type, align: 'center', framed: true }] : [];

const pair = ({ label, value }: Row, type: SlipType = 'body'): Slip => [
  { kind: 'pair', label: leftToRight(label), value: leftToRight(value), type },
];

const pairs = (rows: Row[], type?: SlipType): Slip => rows.flatMap((row) => pair(row, type));

const picture = (uri: Words, role: SlipPicture['role']): Slip =>
  uri ? [{ kind: 'picture', uri, role }] : [];

const code = (qr: Qr): Slip => ('image' in qr ? picture(qr.image, 'qr') : [{ kind: 'qr', ...qr }]);

/** Puts a dashed rule between the sections that have something to say. */
const ruled = (...sections: Slip[][]): Slip =>
  sections
    .map((parts) => parts.flat())
    .filter((section) => section.length > 0)
    .flatMap((section, index): Slip => (index > 0 ? [{ kind: 'rule' }, ...section] : section));

const letterhead = (seller: Party, logo: Words): Slip => [
  ...picture(logo, 'logo'),
  ...typed(seller.name, 'large', 'center'),
  ...seller.details.flatMap((detail) => typed(detail, 'small', 'center')),
  ...text(seller.gstin, 'body', 'center'),
];

const heading = (title: string): Slip => [...GAP, ...text(title, 'title', 'center')];

const party = ({ name, details }: Omit<Party, 'gstin'>): Slip => [
  ...typed(name, 'body'),
  ...details.flatMap((detail) => typed(detail, 'small')),
];

const labelled = (label: Words, lines: string[] = []): Slip[] => [
  text(label, 'strong'),
  ...lines.map((words) => typed(words, 'small')),
];

const line = ({ name, quantityAndRate, detail, gross }: LineView, index: number): Slip => [
  ...(index > 0 ? GAP : []),
  ...(quantityAndRate
    ? [...typed(name, 'strong'), ...pair({ label: quantityAndRate, value: gross })]
    : pair({ label: name, value: gross })),
  ...text(detail, 'small'),
];

const dues = (balance: Balance | null): Slip =>
  balance ? [...pairs(balance.steps), ...pair(balance.due, 'strong')] : [];

const signatory = (signed: BillView['signatory']): Slip =>
  signed
    ? [
        ...text(signed.signedFor, 'small', 'right'),
        ...(signed.signature ? picture(signed.signature, 'signature') : [...GAP, ...GAP, ...GAP, ...GAP]),
        ...text(signed.caption, 'small', 'right'),
      ]
    : [];

export function billSlip(view: BillView): Slip {
  const { slip, shipTo, breakUp, payment, bank, terms, tab } = view;
  return ruled(
    [
      text(view.declaration, 'small', 'center'),
      letterhead(view.seller, view.logo),
      heading(view.title),
      text(view.copyLabels?.original, 'small', 'center'),
      framed(view.stamp, 'title'),
    ],
    [
      pair({ label: view.labels.number, value: view.number }, 'strong'),
      pair({ label: view.labels.date, value: joinWithDots(view.date, slip.time) }),
      text(view.against, 'body'),
      party(
        view.buyerCaption ? { ...view.buyer, name: `${view.buyerCaption}: ${view.buyer.name}` } : view.buyer,
      ),
    ],
    labelled(shipTo?.label, shipTo?.details),
    view.lines.map(line),
    [
      text(slip.itemCount, 'small'),
      pairs(view.summary),
      [{ kind: 'rule', solid: true }],
      pair(view.total, 'large'),
      text(breakUp?.caption, 'small'),
      pairs(breakUp?.rows ?? [], 'small'),
      dues(view.balance),
      framed(slip.saved, 'strong'),
    ],
    [text(tab?.caption, 'small'), dues(tab)],
    view.facts.length > 0 ? smallPrint(view).map((fact) => text(fact, 'small')) : [],
    [typed(view.notes, 'body')],
    [
      text(payment?.caption, 'strong', 'center'),
      payment?.qr ? code(payment.qr) : [],
      text(payment?.upiLine, 'small', 'center'),
    ],
    [text(bank?.label, 'strong'), pairs(bank?.rows ?? [])],
    labelled(terms?.label, terms?.lines),
    [signatory(view.signatory)],
    [typed(view.footer, 'small', 'center')],
  );
}

export function receiptSlip(view: ReceiptView, { logo, signature }: Artwork): Slip {
  return ruled(
    [letterhead(view.seller, logo), heading(view.title), text(view.date, 'body', 'center')],
    [text(view.customer.label, 'small'), party(view.customer)],
    [pairs(view.facts)],
    [pair(view.total, 'large'), text(view.inWords.value, 'small')],
    [view.balance ? pair(view.balance, 'strong') : []],
    [signatory({ ...view.signatory, signature })],
    [text(view.thanks, 'small', 'center')],
  );
}

/** It says when it was printed, since the day's figures go on changing. */
export function closingSlip(view: ClosingView, now: number): Slip {
  const printedAt = t('printing.slip.printedAt', { day: formatDay(dayInIndia(now)), time: formatTime(now) });
  return ruled(
    [typed(view.businessName, 'large', 'center'), heading(view.title), text(view.period, 'body', 'center')],
    [pair(view.sales, 'large'), ...view.salesDetails.map((detail) => text(detail, 'small'))],
    [pairs(view.takings)],
    [pairs(view.outstanding)],
    [text(printedAt, 'small', 'center')],
  );
}

const dish = ({ name, quantity, note }: DishView): Slip => [
  ...pair({ label: isolate(name), value: quantity }, 'title'),
  ...typed(note, 'body'),
];

export function kitchenSlip({ table, cook, cancel }: KitchenView, now: number): Slip {
  return ruled(
    [
      text(table, 'large', 'center'),
      text(joinWithDots(t('kitchen.title'), formatTime(now)), 'body', 'center'),
    ],
    cook.map(dish),
    cancel.length > 0 ? [framed(t('kitchen.cancel'), 'strong'), GAP, ...cancel.map(dish)] : [],
  );
}

/** Scripts that a printer's own letters lack, as proof that they come out. */
const SCRIPTS = [
  ['₹', 'हिंदी', 'বাংলা', 'தமிழ்'],
  ['తెలుగు', 'ગુજરાતી', 'اردو'],
];

export function testSlip(businessName: string, roll: Roll): Slip {
  return ruled(
    [
      typed(businessName, 'large', 'center'),
      heading(joinWithDots(t('printing.slip.test'), t(`printing.papers.${roll}`))),
      framed(t('printing.slip.frame'), 'body'),
      GAP,
      ...SCRIPTS.map((row) => text(joinWithDots(...row), 'body', 'center')),
    ],
    [text(t('printing.slip.scan'), 'small', 'center'), code(drawQr(t('printing.slip.scanned')))],
  );
}
