import { billHtml } from '@/documents/html/bill-html';
import { billView } from '@/documents/views/bill-view';
import { LAYOUTS } from '@/domain/business/look';
import { aBill, aLine, NO_PAYEE } from '@test/support/bills';
import { charactersWithoutFont } from './pdf-characters';

const pageOf = (name: string, seller = {}) =>
  billHtml(billView(aBill({ lines: [aLine({ name, discountBp: 1000 })] }, seller), NO_PAYEE));

test('names each letter, sign and emoji that has no font, once', () => {
  expect(charactersWithoutFont(pageOf('茶 茶 ᱥ ★ ❤️ 🙂'))).toEqual(['茶', 'ᱥ', '★', '❤', '🙂']);
});

test.each(LAYOUTS)('finds none in the app’s own words or in everyday names, in the %s layout', (layout) => {
  const name = 'चाय, காபி, چائے – Mother’s “best” ½ kg™ • 5″…';
  for (const billLanguage of ['en', 'hi'])
    expect(charactersWithoutFont(pageOf(name, { layout, billLanguage }))).toEqual([]);
});
