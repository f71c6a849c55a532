import type { Balance, BillView, LineView } from '@/documents/views/types';
import { isolate } from '@/domain/base/text';
import { message, rowText } from './message';

const lineText = ({ name, quantityAndRate, gross }: LineView) =>
  `${isolate(name)}${quantityAndRate && `, ${quantityAndRate}`} = ${gross}`;

const balanceLines = ({ steps, due }: Balance) => [...steps.map(rowText), `*${rowText(due)}*`];

const totalLine = ({ total }: BillView) => `*${rowText(total)}*`;

const titleLines = ({ title, number, date, against, stamp }: BillView) => [
  `${title} ${number}`,
  date,
  against,
  stamp && `*${stamp}*`,
];

/** What goes with the PDF of a bill that is too long for a message. */
export const coveringText = (view: BillView): string =>
  message([isolate(view.seller.name), ...titleLines(view)], [totalLine(view)], [view.payment?.upiLine]);

/** The whole bill as a WhatsApp message. Its bold marks go only round the app's own words, never round a name. */
export function billText(view: BillView): string {
  const { seller, buyer, shipTo, bank, terms } = view;
  return message(
    [...[seller.name, ...seller.details].map(isolate), seller.gstin],
    [...titleLines(view), view.declaration],
    [
      rowText({ label: view.labels.buyer, value: buyer.name }),
      ...buyer.details.map(isolate),
      ...view.facts.map(rowText),
    ],
    shipTo ? [`${shipTo.label}:`, ...shipTo.details.map(isolate)] : [],
    view.lines.flatMap((line) => [lineText(line), line.detail]),
    [...view.summary.map(rowText), totalLine(view)],
    view.breakUp ? [view.breakUp.caption, ...view.breakUp.rows.map(rowText)] : [],
    view.balance ? balanceLines(view.balance) : [],
    view.tab ? [view.tab.caption, ...balanceLines(view.tab)] : [],
    [view.payment?.upiLine],
    bank ? [bank.label, ...bank.rows.map(rowText)] : [],
    terms ? [terms.label, ...terms.lines.map(isolate)] : [],
    [view.notes, view.footer].map((words) => words && isolate(words)),
  );
}
