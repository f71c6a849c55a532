import { TestShop } from '@test/support/shop';
import { keepDraft, listDrafts, parkUnfinished } from './drafts';

test('a crash sets aside the bill that was open, and leaves the other tables theirs', async () => {
  const shop = await TestShop.open();
  for (const table of [1, 2, 3]) {
    const draft = await shop.draft({ table });
    await shop.write((tx) => keepDraft(tx, shop.businessId, draft, { parked: false, now: shop.now + table }));
  }
  await shop.write(parkUnfinished);
  const drafts = await shop.read((db) => listDrafts(db, shop.businessId));
  expect(drafts.filter(({ parked }) => parked).map(({ draft }) => draft.table)).toEqual([3]);
});
