import { seeded } from '../../test/support/random';
import { examine } from '../../test/support/whole';
import { App, GST_SHOP } from '../support/app';
import { copyDatabaseTo } from '../support/database-file';
import { expect, test } from '../support/test';

const KILLS = Number(process.env.KILLS ?? 3);

/** Runs in the page: bills at the counter without a pause, and reports each number that the screen shows. */
async function billForEver() {
  const buttons = () => [...document.querySelectorAll('[role=button]')];
  const named = (name) => buttons().find((each) => (each.ariaLabel ?? each.textContent) === name);
  const lastBill = () =>
    buttons()
      .map((each) => /^Last bill\s*TC-(\d+)/.exec(each.textContent)?.[1])
      .find(Boolean);
  const turn = () => new Promise((resolve) => setTimeout(resolve));
  for (let shown = Number(lastBill() ?? 0); ;) {
    named('Add Tea').click();
    await turn();
    named('Cash').click();
    while (!(lastBill() > shown)) await turn();
    window.acknowledge((shown = Number(lastBill())));
  }
}

test(`a browser killed ${KILLS} times loses no acknowledged bill and skips no number`, async ({
  openProfile,
}, info) => {
  test.setTimeout(60_000 + KILLS * 30_000);
  const random = seeded(Number(process.env.SEED ?? 1));
  let [acknowledged, cutShort] = [0, 0];

  for (let kills = 0; ; kills++) {
    const context = await openProfile();
    const page = context.pages()[0];
    const app = new App(page);
    await page.exposeFunction('acknowledge', (number) => (acknowledged = number));
    if (kills === 0) {
      await app.start(GST_SHOP, { name: 'Tea', price: '10', gst: '5%' });
      await app.openTab('Settings');
      await app.toggle('Counter mode');
      await expect(page.getByRole('switch', { name: 'Counter mode' })).toBeChecked();
    } else {
      // The copy is recovered here. The browser recovers its own, and the next round examines that.
      if (await copyDatabaseTo(page, info.outputPath('shop.db'))) cutShort++;
      const { ids, faults } = await examine(info.outputPath('shop.db'));
      expect({ kills, faults }).toEqual({ kills, faults: [] });
      expect(ids.length).toBeGreaterThanOrEqual(acknowledged);
      if (kills === KILLS) {
        await page.goto('/');
        await expect(app.button(new RegExp(`TC-${String(ids.length).padStart(4, '0')}`))).toBeVisible();
        await context.close();
        break;
      }
    }

    await page.goto('/editor');
    await app.button('Add Tea').waitFor();
    const session = await context.browser().newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    const before = acknowledged;
    // It ends only when the browser dies.
    const billing = page.evaluate(billForEver).catch(String);
    await expect.poll(() => acknowledged, { intervals: [10] }).toBeGreaterThan(before);
    await new Promise((resolve) => setTimeout(resolve, random.between(0, 400)));

    const closed = context.waitForEvent('close');
    // The page's process first, since that is the one that writes.
    for (const type of ['renderer', 'browser']) {
      for (const { id } of processInfo.filter((each) => each.type === type)) process.kill(id, 'SIGKILL');
    }
    await Promise.all([closed, billing]);
  }
  if (process.env.KILLS)
    console.log(`${KILLS} kills, ${cutShort} inside a write, ${acknowledged} bills acknowledged`);
});
