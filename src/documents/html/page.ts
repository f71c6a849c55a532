import type { Colour } from '@/domain/business/look';
import { isRoll, type Paper } from '@/domain/sales/paper';
import { html, type Markup } from './html';
import { pageStyle } from './page-style';
import { rollStyle } from './roll-style';

/** iOS runs a printed page's scripts, and nothing in a document may reach the network. */
const POLICY = html`<meta
  http-equiv="Content-Security-Policy"
  content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
/>`;

interface Page {
  language: string;
  fileName: string;
  /** Text beside the page number. With null, neither is printed. */
  runningFoot: string | null;
  colour: Colour;
  paper?: Paper;
  /** A layout's own style, which a roll does without. */
  style?: Markup;
}

/** A complete HTML page that loads no other file. */
export function pageHtml(
  { language, fileName, runningFoot, colour, paper = 'a4', style }: Page,
  body: Markup,
): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        ${POLICY} ${runningFoot !== null && html`<meta name="running-foot" content="${runningFoot}" />`}
        <title>${fileName}</title>
        ${pageStyle(paper, colour, runningFoot)} ${isRoll(paper) ? rollStyle(paper) : style}
      </head>
      <body class="${paper}">
        ${body}
      </body>
    </html>`.source;
}
