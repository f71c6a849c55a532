import { labels, lists } from '@test/cases/photos/expected.json';
import recorded from '@test/cases/photos/lines.json';
import { readLabel } from './label';
import { readPriceList } from './price-list';
import { priceListForm, priceListFormOf } from './price-list-form';

/** Each word is recorded as its text, its sureness and the x and y of its corners. */
function linesOf(photo: string) {
  const wordOf = ([text, sureness, ...at]) => ({
    text,
    sureness,
    corners: [0, 2, 4, 6].map((n) => ({ x: at[n], y: at[n + 1] })),
  });
  return recorded[photo].map((line) => {
    const words = line.map(wordOf);
    const [first, last] = [words[0].corners, words.at(-1).corners];
    return {
      text: words.map(({ text }) => text).join(' '),
      corners: [first[0], last[1], last[2], first[3]],
      words,
    };
  });
}

test.each(Object.entries(labels))('%s', (photo, { amongFirstThree, mrp }) => {
  const { names, prices } = readLabel(linesOf(photo));
  expect(names.slice(0, 3)).toEqual(expect.arrayContaining(amongFirstThree));
  expect(prices.map((paise) => paise / 100)).toEqual(mrp);
});

test.each(Object.entries(lists))('%s', (photo, { rows, includesGst = null }) => {
  const form = priceListFormOf(readPriceList(linesOf(photo)).items);
  expect(
    form.rows.map(
      ({ name, ratePaise, unit, ticked }) =>
        `${name}=${ratePaise}${unit && `/${unit}`}${ticked ? '' : ' unticked'}`,
    ),
  ).toEqual(rows);
  expect(new Set(priceListForm.parse(form).map(({ fixedInclusive }) => fixedInclusive))).toEqual(
    new Set([includesGst]),
  );
  const withGstExtra = priceListForm.parse({ ...form, fixedInclusive: false });
  expect(withGstExtra.every(({ fixedInclusive }) => fixedInclusive)).toBe(includesGst === true);
});
