import fc from 'fast-check';
import { DomUtils, parseDocument } from 'htmlparser2';
import { cssString, html } from './html';

const awkward = fc.string({ unit: fc.constantFrom(...`<>&"'\\/;=} \naF1₹चा😀`, '&amp;', '</style>') });

test('any text stays that text, between tags and in an attribute with either kind of quotes', () => {
  fc.assert(
    fc.property(awkward, (text) => {
      // prettier-ignore
      const page = parseDocument(html`<p title="${text}" lang='${text}'>${[text]}</p>`.source);
      const elements = DomUtils.findAll(() => true, page);
      expect(elements.map(({ attribs }) => attribs)).toEqual([{ title: text, lang: text }]);
      expect(DomUtils.textContent(page)).toBe(text);
    }),
  );
});

test('text in a style sheet can end neither its string nor the sheet, and reads back whole', () => {
  fc.assert(
    fc.property(awkward, (text) => {
      const inside = cssString(text).source.slice(1, -1);
      expect(inside).not.toMatch(/["<\n]|\\(?![\da-f]+ )/);
      const read = inside.replace(/\\([\da-f]+) /g, (_, code) => String.fromCodePoint(parseInt(code, 16)));
      expect(read).toBe(text);
    }),
  );
});
