import { PALETTES } from '@/documents/views/palette';
import type { Colour } from '@/domain/business/look';
import { isRoll, PAGE_SIZES, type Paper } from '@/domain/sales/paper';
import { cssString, html, type Markup } from './html';

/** `runningFoot` is printed beside each page's number, where the print engine supports text in the margins. */
export function pageStyle(paper: Paper, colour: Colour, runningFoot: string | null): Markup {
  const { width, height, margin } = PAGE_SIZES[paper];
  return html`<style>
      @page {
        size: ${`${width}pt ${height}pt`};
        margin: ${`${margin}pt`};
      }
      :root {
        --primary: ${PALETTES[colour].primary};
        --tint: ${PALETTES[colour].tint};
      }
    </style>
    ${runningFoot !== null && !isRoll(paper) && footStyle(runningFoot)} ${BASE_STYLE}
    ${paper === 'a5' && A5_STYLE}`;
}

const footStyle = (runningFoot: string) =>
  html`<style>
    @page {
      @bottom-right {
        content: ${cssString(`${runningFoot} · `)} counter(page) ' / ' counter(pages);
        font:
          8pt Roboto,
          system-ui,
          sans-serif;
        color: #444b52;
      }
    }
  </style>`;

/** A5 uses the A4 layout zoomed out, by less than the paper shrinks, so that it stays easy to read. */
const A5_STYLE = html`<style>
  body {
    zoom: 0.82;
  }
  .grid th,
  .grid td {
    padding: 3.5pt;
  }
  .dense {
    font-size: 7.5pt;
  }
  .dense th,
  .dense td {
    padding: 3.5pt 2pt;
  }
  .split {
    gap: 14pt;
  }
  .total {
    font-size: 12.5pt;
  }
</style>`;

const BASE_STYLE = html`<style>
  :root {
    --ink: #14181b;
    --secondary: #444b52;
    --error: #a31515;
    --rule: #d9dee2;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    /* A last Hindi letter reaches past its line, and would be cut off at the page's margin. */
    padding: 0 2pt;
    font-size: 9.75pt;
    line-height: 1.45;
    font-family:
      Roboto,
      system-ui,
      -apple-system,
      'Noto Sans',
      'Noto Sans Devanagari',
      sans-serif;
    font-variant-numeric: tabular-nums;
    color: var(--ink);
    overflow-wrap: break-word;
    -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  article + article {
    break-before: page;
    page-break-before: always;
  }
  h1 {
    font-size: 20pt;
    line-height: 1.25;
    margin-bottom: 3pt;
    color: var(--primary);
  }
  h2 {
    font-size: 15pt;
  }
  /* Spacing breaks the line that joins Devanagari letters. */
  :lang(en) {
    --spaced: 0.06em;
  }
  h3 {
    font-size: 7.75pt;
    font-weight: 500;
    letter-spacing: var(--spaced);
    text-transform: uppercase;
    color: var(--secondary);
  }
  p + h3,
  table + .in-words {
    margin-top: 8pt;
  }
  .quiet {
    color: var(--secondary);
  }
  .strong {
    font-weight: 700;
  }
  .lead {
    font-size: 11.5pt;
    font-weight: 700;
  }
  .prose {
    white-space: pre-line;
  }

  .split {
    display: flex;
    justify-content: space-between;
    gap: 22pt;
  }
  .split > :first-child {
    flex: 1;
    min-width: 0;
  }
  .end {
    flex: none;
    max-width: 45%;
    text-align: right;
  }
  header {
    padding-bottom: 13pt;
    margin-bottom: 13pt;
    border-bottom: 1.5pt solid var(--primary);
  }
  .letterhead {
    display: flex;
    align-items: flex-start;
    gap: 12pt;
  }
  .letterhead div {
    min-width: 0;
  }
  .logo {
    flex: none;
    height: 60pt;
    max-width: 90pt;
    object-fit: contain;
    object-position: left top;
  }
  .declaration,
  .stamp {
    margin-bottom: 12pt;
    padding: 4pt;
    border-radius: 4pt;
    text-align: center;
  }
  .declaration {
    background: var(--tint);
    font-weight: 500;
  }
  .stamp {
    border: 1.5pt solid;
    color: var(--error);
    font-size: 14pt;
    font-weight: 700;
    letter-spacing: var(--spaced);
  }
  .parties {
    margin-bottom: 14pt;
  }

  table {
    width: 100%;
    border-spacing: 0;
  }
  /* The browser's PDF engine keeps only cells whole, and the others only rows. */
  tr,
  td {
    break-inside: avoid;
    page-break-inside: avoid;
  }
  th,
  td {
    padding: 5pt 6pt;
    text-align: left;
    vertical-align: baseline;
  }
  small {
    display: block;
    font-size: 0.82em;
    font-weight: 400;
    color: var(--secondary);
  }
  .label,
  .figure {
    white-space: nowrap;
    overflow-wrap: normal;
  }
  .figure {
    text-align: right;
  }
  .name {
    overflow-wrap: anywhere;
  }
  td.name {
    /* Marks that are stacked on a letter stay within their row. */
    overflow: hidden;
    font-weight: 700;
  }
  .grid th {
    background: var(--tint);
    color: var(--primary);
    font-size: 0.88em;
    font-weight: 500;
  }
  .grid td {
    border-bottom: 0.75pt solid var(--rule);
  }
  .dense {
    font-size: 8pt;
  }
  .dense th,
  .dense td {
    padding: 5pt 3pt;
  }
  /* A long unit breaks, and leaves its room to the name. */
  .figure.long {
    min-width: 8em;
    white-space: normal;
    overflow-wrap: anywhere;
  }
  .headings-again {
    display: none;
  }
  /* Only iOS knows this property. */
  @supports (-webkit-touch-callout: none) {
    .headings-again {
      display: table-row;
    }
    .grid tbody + tbody {
      break-inside: avoid;
      page-break-inside: avoid;
    }
  }

  .closing .grid th,
  .closing .grid td {
    padding-top: 3pt;
    padding-bottom: 3pt;
  }
  .closing {
    padding-top: 10pt;
    break-inside: avoid;
    page-break-inside: avoid;
  }
  .totals {
    flex: none;
    min-width: 38%;
  }
  .totals td {
    padding: 3pt 6pt;
  }
  .total {
    display: flex;
    justify-content: space-between;
    gap: 16pt;
    margin-top: 4pt;
    padding: 6pt;
    border-radius: 5pt;
    background: var(--primary);
    color: #fff;
    font-size: 14pt;
    font-weight: 700;
  }
  .due {
    display: flex;
    justify-content: space-between;
    gap: 16pt;
    padding: 3pt 6pt;
    font-size: 11.5pt;
    font-weight: 700;
  }
  .total + * {
    margin-top: 4pt;
  }
  .break-up {
    margin-top: 4pt;
  }
  .break-up + table {
    margin-top: 4pt;
    border-top: 0.75pt solid var(--rule);
  }
  .break-up small {
    padding: 0 6pt;
    font-weight: 500;
  }
  .totals .break-up td {
    padding-top: 0;
    padding-bottom: 0;
    font-size: 0.9em;
  }
  * + .bank {
    margin-top: 8pt;
  }
  .tab {
    margin-top: 4pt;
    padding-top: 5pt;
    border-top: 0.75pt solid var(--rule);
  }
  /* The caption wraps, and does not widen the totals. */
  .tab small {
    width: 0;
    min-width: 100%;
    padding: 0 6pt;
  }
  .notes {
    margin-top: 14pt;
  }
  .notes h3 {
    break-after: avoid;
  }
  .column {
    display: flex;
    flex-direction: column;
    justify-content: space-between;
  }
  .column > :nth-child(2) {
    margin-top: 10pt;
  }
  /* A long name wraps, and does not widen the totals. */
  .column > .signatory {
    width: 0;
    min-width: 100%;
  }
  .payment {
    display: flex;
    align-items: center;
    gap: 12pt;
    overflow-wrap: anywhere;
  }
  /* An owner's QR is often a tall screenshot, in which the code would be too small if it had to fit a square. */
  .qr {
    flex: none;
    width: 120pt;
    max-height: 164pt;
    object-fit: contain;
  }
  .signature {
    display: inline-block;
    min-width: 115pt;
    padding-top: 3pt;
    border-top: 0.75pt solid;
  }
  .autograph {
    height: 40pt;
  }
  .autograph img {
    width: 130pt;
    height: 38pt;
    object-fit: contain;
    object-position: right bottom;
  }
  footer {
    margin-top: 10pt;
    padding-top: 8pt;
    border-top: 0.75pt solid var(--rule);
    text-align: center;
  }
</style>`;
