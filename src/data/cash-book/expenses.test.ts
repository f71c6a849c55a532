import { PAGE_SIZE } from '@/data/db/statements';
import { voidEntries } from '@/data/money/correct-entry';
import { chooseLanguage } from '@/i18n';
import { categoryName, categoryNamed } from '@/i18n/expense-categories';
import { openStockroom } from '@test/support/stockroom';
import { expensesByCategory, listExpenses, readCategories, totalOfExpenses } from './expenses';

const period = { from: '2027-01-01', to: '2027-01-31' };

test('expenses add up by category, whatever the case, and each sum has its list', async () => {
  const shop = await openStockroom();
  for (let count = 0; count < PAGE_SIZE; count++) await shop.spend(1, { category: 'café bill' });
  await shop.spend(5, { category: 'CAFÉ Bill', method: 'upi' });
  await shop.spend(100);
  await shop.spend(7, { category: 'café bill', date: '2026-12-31' });
  await shop.spend(900, { purpose: 'ownerOut' });
  const slip = await shop.spend(500, { category: 'Rent' });
  await shop.write((tx) => voidEntries(tx, [slip], shop.now));

  expect(await shop.read((db) => expensesByCategory(db, shop.businessId, period))).toEqual([
    { category: '', amount: 100_00, count: 1 },
    { category: 'CAFÉ Bill', amount: 45_00, count: 41 },
  ]);
  const filter = { businessId: shop.businessId, period, category: 'CAFÉ Bill' };
  const first = await shop.read((db) => listExpenses(db, filter, null));
  const second = await shop.read((db) => listExpenses(db, filter, first.next));
  expect([first.rows[0].amount, first.rows.length, second.rows.length, second.next]).toEqual([
    500,
    40,
    1,
    null,
  ]);
  const totalOf = (category) => shop.read((db) => totalOfExpenses(db, { ...filter, category }));
  expect([await totalOf('café bill'), await totalOf(''), await totalOf(undefined)]).toEqual([
    45_00, 100_00, 145_00,
  ]);
});

test('the category used last comes first, then the most used, then everyday ones', async () => {
  const shop = await openStockroom();
  const read = () => shop.read((db) => readCategories(db, shop.businessId));
  expect(await read()).toEqual({
    last: '',
    offered: ['Tea', 'Transport', 'Salary', 'Rent', 'Electricity', ''],
  });

  for (const category of ['packing', 'Packing', 'Rent', 'Puja']) await shop.spend(10, { category });
  await shop.spend(10, { category: 'Ice', date: '2027-01-02' });
  const slip = await shop.spend(10, { category: 'Wrong' });
  await shop.write((tx) => voidEntries(tx, [slip], shop.now));
  expect(await read()).toEqual({
    last: 'Ice',
    offered: ['Ice', 'Packing', 'Puja', 'Rent', 'Tea', 'Transport', 'Salary', ''],
  });
});

test('an everyday category is the same one in every language', () => {
  expect(['चाय', 'TEA', 'other', 'अन्य', 'Tea leaves'].map(categoryNamed)).toEqual([
    'Tea',
    'Tea',
    '',
    '',
    'Tea leaves',
  ]);
  chooseLanguage(['hi']);
  const shown = ['Tea', '', 'Tea leaves'].map(categoryName);
  chooseLanguage(['en']);
  expect(shown).toEqual(['चाय', 'अन्य', 'Tea leaves']);
});
