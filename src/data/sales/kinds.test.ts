import { readGstReturn } from '@/data/reports/filings';
import { openRegister } from '@/data/reports/register';
import { readReport } from '@/data/reports/reports';
import { aLine } from '@test/support/bills';
import { TestShop } from '@test/support/shop';

test('a kind of document counts only where its row says so', async () => {
  const shop = await TestShop.open();
  const sell = (ratePaise: number) => shop.bill({ lines: [aLine({ ratePaise, gstBp: 1800, hsn: '8517' })] });
  await sell(100_000);
  const other = await sell(40_000);
  await shop.write((tx) =>
    tx.driver.execute(
      `pragma ignore_check_constraints = on; update bills set kind = 'unlisted' where id = '${other.id}'`,
    ),
  );

  const period = { from: '2027-01-01', to: '2027-01-31' };
  const filed = await shop.read((db) => readGstReturn(db, { gstin: other.seller.gstin, period }));
  expect(filed.b2cs).toMatchObject([{ taxable: 100_000 }]);
  expect(filed.series).toMatchObject([{ first: 'TC-0001', last: 'TC-0001' }]);
  expect(await shop.read((db) => readReport(db, shop.businessId, period))).toMatchObject({ net: 118_000 });
  expect(
    await shop.read(async (db) => (await openRegister(db, shop.businessId, period))('2027-01-06')),
  ).toHaveLength(1);
});
