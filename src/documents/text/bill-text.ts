import type { BillView, LineView } from '@/documents/views/types';
import { message, rowText } from './message';

const lineText = ({ name, quantityAndRate, gross }: LineView) => `${name}, ${quantityAndRate} = ${gross}`;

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
    view.balance ? [...view.balance.steps.map(rowText), `*${rowText(view.balance.due)}*`] : [],
    [view.payment?.upiLine],
    [view.notes, view.footer],
  );
}
