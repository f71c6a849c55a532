import { readAccount } from '@/data/parties/accounts';
import { getCustomer, totalToCollect } from '@/data/parties/customers';
import { sumOf } from '@/domain/base/amounts';
import { liveShopDays } from '@test/support/shop-days';
import { takingsIn } from './takings';

test.each([1, 2, 3, 4, 5, 6])('random shop days agree with a simple model (seed %i)', async (seed) => {
  const { shop, model, untried } = await liveShopDays(seed, 300, async (shop, model, step) => {
    let toCollect = 0;
    for (const id of model.accounts.keys()) {
      const { balance, dueSince } = await shop.read((db) => getCustomer(db, id));
      expect({ step, balance, owes: dueSince !== null }).toEqual({
        step,
        balance: model.balanceOf(id),
        owes: model.balanceOf(id) > 0,
      });
      const dues = model.tabOf(id).filter((bill) => model.owedOn(bill) > 0);
      if (balance > 0 && sumOf(dues, model.owedOn) === balance)
        expect([step, dueSince]).toEqual([step, dues[0].day]);
      toCollect += Math.max(0, balance);
    }
    const owing = await shop.read((db) =>
      db.driver.query('select id, owed from bills where owed <> 0 order by entry', []),
    );
    const modelled = [...model.bills].map(([id, bill]) => [id, bill.live && model.owedOn(bill)]);
    expect([step, owing.join()]).toEqual([step, modelled.filter(([, owed]) => owed).join()]);
    expect(await shop.read((db) => totalToCollect(db, shop.businessId))).toBe(toCollect);
    expect({
      step,
      overpaid: await shop.read((db) =>
        db.driver.query('select id from bills where owed < 0 or settled < 0 or waived < 0', []),
      ),
    }).toEqual({ step, overpaid: [] });
  });

  expect(untried).toEqual([]);
  for (const id of model.accounts.keys()) {
    const customer = await shop.read((db) => getCustomer(db, id));
    const account = await shop.read((db) => readAccount(db, customer));
    expect(account.at(-1)?.balance ?? customer.opening).toBe(model.balanceOf(id));
  }
  for (const day of new Set([...model.takings.keys()].map((key) => key.slice(0, 10)))) {
    const expected = {
      cash: model.takings.get(`${day} cash`) ?? 0,
      upi: model.takings.get(`${day} upi`) ?? 0,
    };
    expect({
      day,
      ...(await shop.read((db) => takingsIn(db, shop.businessId, { from: day, to: day }))),
    }).toEqual({ day, ...expected });
  }
});
