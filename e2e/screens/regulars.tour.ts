import { changeSettings } from '@/data/business/settings';
import { startRepeat } from '@/data/regulars/repeats';
import { en } from '@/i18n/en';
import { hi } from '@/i18n/hi';
import { aLine } from '@test/support/bills';
import { noonOn, type TestShop } from '@test/support/shop';
import { installDatabase } from '../support/database-file';
import { pdfPagePngs } from '../support/pdf';
import { seededDatabase } from '../support/seed';
import { test } from './tour';

const NAMES = ['Anita Rao', 'Second floor accounts department', 'Vikram', 'सुनीता शर्मा'];

async function trade(shop: TestShop) {
  const lines = [
    aLine({ name: 'Chai', ratePaise: 1000, qtyMilli: 2000 }),
    aLine({ name: 'Samosa', ratePaise: 1500 }),
  ];
  for (const [index, customerName] of NAMES.entries()) {
    const buyer = { customerName, customerPhone: index === 1 ? '' : `987650000${index}` };
    for (let day = 0; day < 3; day++) await shop.pay((await shop.bill({ ...buyer, lines })).id, {});
    const tiffin = aLine({ name: 'Tiffin, Dec 2026', ratePaise: 6000, qtyMilli: 26_000 });
    const { id } = await shop.bill({ ...buyer, lines: [tiffin] });
    if (index !== 1) await shop.pay(id, {});
    await shop.write((tx) => startRepeat(tx, id, shop));
    if (index === 2) await shop.bill({ ...buyer, lines: [{ ...tiffin, name: 'Tiffin, Jan 2027' }] });
  }
}

for (const [language, { words }] of Object.entries({ en, hi })) {
  test(`regulars, ${language}`, async ({ app, page, shot, picture }) => {
    const { common, customers, monthly, sending, preview } = words;
    const named = (step: string) => `regulars-${language}-${step}`;
    async function skipTo(next: number) {
      await app.sees(sending.sendTo.replace('{{name}}', NAMES[next - 1]));
      await app.tap(sending.skip);
      await app.sees(sending.sendTo.replace('{{name}}', NAMES[next]));
    }
    await page.clock.setSystemTime(noonOn('2027-01-01'));
    const business = { name: 'Pantry', prefix: 'P', upiId: 'pantry@examplebank' };
    const database = await seededDatabase(business, [], noonOn('2026-12-01'), async (shop) => {
      await trade(shop);
      await shop.write((tx) => changeSettings(tx, { language }));
    });
    await installDatabase(page, database);
    await page.goto('/');
    const ready = monthly.ready_other.replace('{{count}}', '4');
    await app.sees(ready);
    await shot(named('01-bills'));
    await app.tap(new RegExp(`^${customers.toCollect}`));
    await shot(named('02-customers'));
    await app.tap(/^Anita Rao/);
    await shot(named('03-customer'));
    await app.tap(common.back, sending.title);
    await shot(named('04-send-to-all'));
    await skipTo(1);
    await shot(named('05-unmarked'));
    await picture(named('06-statement'), (await pdfPagePngs(await app.pdf([preview.pdf])))[0]);
    await skipTo(3);
    await app.tap(sending.skip);
    await app.sees(common.done);
    await shot(named('07-finished'));
    await app.tap(common.done, common.back, ready);
    await shot(named('08-ready'));
    await app.tap(monthly.changeFor.replace('{{name}}', NAMES[0]));
    await shot(named('09-change'));
    await app.tap(common.close, monthly.make_other.replace('{{count}}', '3').replace('{{amount}}', '₹4,680'));
    await shot(named('10-unticked'));
    await app.tap(monthly.keepThem);
    await app.sees(sending.bills);
    await shot(named('11-bills-to-send'));
  });
}
