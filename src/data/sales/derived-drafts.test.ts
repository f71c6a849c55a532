import { aLine, UNREGISTERED } from '@test/support/bills';
import { TestShop } from '@test/support/shop';
import { draftLike } from './derived-drafts';
import { findDraft, keepDraft } from './drafts';

test('a shelf price from before registration stays the same, on a duplicate and on a parked draft', async () => {
  const shop = await TestShop.open(UNREGISTERED);
  const soap = { ratePaise: 11_800, gstBp: 1800 };
  const lines = [aLine({ ...soap, productId: await shop.addProduct(soap) })];
  const [bill, parked] = [await shop.bill({ lines }), await shop.draft({ lines })];
  await shop.write((tx) => keepDraft(tx, shop.businessId, parked, { parked: true, now: shop.now }));
  await shop.changeBusiness({
    gstin: '27AAAAA0000A1Z2',
    stateCode: '27',
    scheme: 'regular',
    gstInclusiveDefault: true,
  });

  const right = { grandTotal: 11_800, cgst: 900 };
  expect(await shop.bill(await shop.read((db) => draftLike(db, bill, shop.newId())))).toMatchObject(right);
  expect(await shop.bill((await shop.read((db) => findDraft(db, parked.id))).draft)).toMatchObject(right);
});
