import { html, type Markup } from './html';
import { pageStyle } from './page-style';

/** iOS runs a printed page's scripts, and nothing in a document may reach the network. */
const POLICY = html`<meta
  http-equiv="Content-Security-Policy"
  content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
/>`;

interface Page {
  language: string;
  fileName: string;
  runningFoot: string;
}

/** A document that needs no other file. */
export function pageHtml({ language, fileName, runningFoot }: Page, body: Markup): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        ${POLICY}
        <title>${fileName}</title>
        ${pageStyle(runningFoot)}
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}
