import type { BillView } from '@/documents/views/types';
import { joinWithDots } from '@/domain/base/format';
import type { Layout } from '@/domain/business/look';
import { isRoll, type Copy, type Paper } from '@/domain/sales/paper';
import { noticesHtml } from './bill-parts';
import { html } from './html';
import { boxed } from './layouts/boxed';
import { compact } from './layouts/compact';
import { bodyHtml, type SheetLayout } from './layouts/sheet-parts';
import { standard } from './layouts/standard';
import { pageHtml } from './page';
import { rollHtml } from './roll-html';

const SHEETS: Record<Layout, SheetLayout> = { standard, boxed, compact };

export interface PrintChoice {
  paper: Paper;
  /** Each copy starts a new page. A bill that has no copy labels is printed once. */
  copies: readonly Copy[];
}

export function billHtml(
  view: BillView,
  { paper = 'a4', copies = ['original'] }: Partial<PrintChoice> = {},
): string {
  const { copyLabels, look } = view;
  const labels = copyLabels ? copies.map((copy) => copyLabels[copy]) : [null];
  const { head, style } = SHEETS[look.layout];
  const draw = (label: string | null) =>
    isRoll(paper) ? rollHtml(view, label) : [noticesHtml(view), head(view, label), bodyHtml(view)];
  // Page numbers run through all the copies, so with several, "1 / 3" would make a complete copy look like a part.
  const runningFoot = labels.length === 1 ? joinWithDots(view.number, view.stamp) : null;
  return pageHtml(
    { ...view, colour: look.colour, paper, runningFoot, style },
    html`${labels.map((label) => html`<article>${draw(label)}</article>`)}`,
  );
}
