import type { Balance, BillView, LineView } from '@/documents/views/types';
import { message, rowText } from './message';

const lineText = ({ name, quantityAndRate, gross }: LineView) => `${name}, ${quantityAndRate} = ${gross}`;

const balanceLines = ({ steps, due }: Balance) => [...steps.map(rowText), `*${rowText(due)}*`];

/** The bill as a WhatsApp message. Its bold marks go only round the app's own words, never round a name. */
export function billText(view: BillView): string {
  const { lines, rest } = view.brief;
  return message(
    [
      view.seller.name,
      `${view.title} ${view.number}`,
      view.date,
      view.against,
      view.stamp && `*${view.stamp}*`,
    ],
    [...lines.map(lineText), rest && rowText(rest)],
    [...view.summary.map(rowText), `*${rowText(view.total)}*`],
    view.breakUp ? [view.breakUp.caption, ...view.breakUp.rows.map(rowText)] : [],
    view.balance ? balanceLines(view.balance) : [],
    view.tab ? [view.tab.caption, ...balanceLines(view.tab)] : [],
    [view.payment?.upiLine],
    [view.notes, view.footer],
  );
}
