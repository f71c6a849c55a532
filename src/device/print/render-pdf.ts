import { render, type FontLoader } from 'takumi-pdf/no-init';
import { PAGE_SIZES } from '@/domain/sales/paper';
import { markMissingLetters } from './pdf-characters';
import FONTS from './pdf-fonts.json';

/** Gives a font's bytes, by the name of its file. */
type ReadFont = (file: string) => Promise<ArrayBuffer | Uint8Array>;

const WEIGHTS = [400, 500, 700];
const pixels = (points: number) => (points * 96) / 72;

/** Only the fonts of the scripts that the page uses. */
function fontsFor(html: string, read: ReadFont): FontLoader[] {
  return FONTS.filter(({ characters }) => new RegExp(`[${characters}]`).test(html)).flatMap(
    ({ family, subset }) =>
      WEIGHTS.map((weight) => ({
        name: subset,
        weight,
        data: () => read(`${family}-${subset}-${weight}-normal.woff2`),
      })),
  );
}

/** The engine ignores `@page`, so a page also gives its running foot in a meta tag. The text stays escaped. */
function footOf(html: string): string | false {
  const text = /<meta name="running-foot" content="([^"]*)"/.exec(html)?.[1];
  return (
    text !== undefined &&
    `<div style="width: 100%; padding: 0 ${PAGE_SIZES.a4.margin}pt; text-align: right; font-size: 8pt; color: #444b52">` +
      `${text} · <span class="pageNumber"></span> / <span class="totalPages"></span></div>`
  );
}

const BLOCK_TAG =
  /[ \n]*(<\/?(?:article|section|header|footer|div|p|h\d|table|thead|tbody|tr|th|td)\b[^>]*>)[ \n]*/g;

/** The engine counts the space between two blocks as an element, which would defeat `+` and `:first-child`. */
const withoutGaps = (html: string) => html.replace(BLOCK_TAG, '$1');

/** An A4 PDF of a page that `pageHtml` made. The engine must have been started. */
export function renderPdf({ html, title }: { html: string; title: string }, read: ReadFont) {
  const { width, height, margin } = PAGE_SIZES.a4;
  return render(withoutGaps(markMissingLetters(html)), {
    size: { width: pixels(width), height: pixels(height) },
    margin: pixels(margin),
    footer: footOf(html),
    fonts: fontsFor(html, read),
    metadata: { title },
    // An emoji in a name must not stop the bill.
    uncoveredText: 'placeholder',
  });
}
