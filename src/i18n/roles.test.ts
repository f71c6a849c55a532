import { CATALOGUES } from './catalogues';
import { wordsFor } from './roles';
import { billWords } from '.';

const textsIn = (words, path = []) =>
  typeof words === 'string'
    ? [[path.join('.'), words]]
    : Object.entries(words).flatMap(([key, inner]) => textsIn(inner, [...path, key]));
const placeholders = (text) => text?.match(/{{\w+}}/g)?.sort() ?? [];

test.each(Object.keys(CATALOGUES))(
  'in %s, a supplier’s text stands for one that exists, and needs no other values',
  (tag) => {
    const { words } = CATALOGUES[tag];
    const usual = new Map(textsIn(words));
    const strays = textsIn(words.suppliers.instead).filter(
      ([key, text]) => !usual.has(key) || placeholders(text).some((name) => !usual.get(key).includes(name)),
    );
    expect(strays).toEqual([]);
  },
);

test('a supplier gets their own words where there are any, and the usual ones elsewhere', () => {
  const t = wordsFor('supplier');
  expect([t('customers.toCollect'), t('pay.later')]).toEqual(['To pay', 'Pay later']);
  expect(t('customers.unmarked', { count: 2, amount: '₹5' })).toMatch(/^2 purchases, ₹5/);
  expect(wordsFor('customer')('customers.toCollect')).toBe('To collect');
  expect(wordsFor('supplier', billWords({ billLanguage: 'hi' }))('customers.toCollect')).toBe('देना बाकी');
});
