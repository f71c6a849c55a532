import type { Cell, Table } from '@/documents/views/types';
import { sumOf } from '@/domain/base/amounts';
import { html, type Markup } from './html';

/** iOS prints a table's headings only once, so there they are written again after this many rows. */
const ROWS_IN_GROUP = 10;
/** With more characters than this across its figures, a table needs smaller type to leave room for names. */
const ROOMY_CHARACTERS = 52;
const LONG_UNIT = /\p{L}{9}/u;

function isDense({ columns, rows }: Table, share: number): boolean {
  const widths = columns.map(({ kind }, index) =>
    kind === 'name' ? 0 : Math.max(...rows.map((row) => row[index]?.text.length ?? 0)),
  );
  return sumOf(widths, (width) => width) > ROOMY_CHARACTERS * share;
}

/** `share` is the fraction of the page's width that the table has. */
export function tableHtml(table: Table, share = 1): Markup {
  const { columns, rows } = table;
  // Named here, since the browser's PDF engine counts the spaces between cells as children.
  const classes = columns.map(({ kind }, index) =>
    index === 0 ? `${kind} first` : index === columns.length - 1 ? `${kind} last` : kind,
  );
  const headings = columns.map(({ heading }, index) => html`<th class="${classes[index]}">${heading}</th>`);
  const cell = ({ text, note }: Cell, index: number) => {
    const words = [text, note && [' ', html`<small>${note}</small>`]];
    return html`<td class="${classes[index]} ${LONG_UNIT.test(text) && 'long'}">${words}</td>`;
  };
  const groups = Array.from({ length: Math.ceil(rows.length / ROWS_IN_GROUP) }, (_, group) =>
    rows.slice(group * ROWS_IN_GROUP, (group + 1) * ROWS_IN_GROUP),
  );
  return html`<table class="grid ${isDense(table, share) && 'dense'}">
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    ${groups.map(
      (group, index) =>
        html`<tbody>
          ${
            index > 0 &&
            html`<tr class="headings-again">
              ${headings}
            </tr>`
          }
          ${group.map(
            (row) =>
              html`<tr class="${row === rows.at(-1) && 'final'}">
                ${row.map(cell)}
              </tr>`,
          )}
        </tbody>`,
    )}
  </table>`;
}
