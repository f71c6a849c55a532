import { mkdir, writeFile } from 'node:fs/promises';
import { App } from '../support/app';
import { expectAccessible } from '../support/axe';
import { test as base, expect } from '../support/test';

/** Runs in the page: text that is cut off at a side or squeezed into a column of letters, and controls that Tab skips. */
function faults() {
  const found = [];
  for (const element of document.querySelectorAll<HTMLElement>('#root *:not([inert] *)')) {
    const box = element.getBoundingClientRect();
    if (box.width === 0 && box.height === 0) continue;
    const name = element.ariaLabel ?? element.textContent;
    const isText = [...element.childNodes].some((node) => node instanceof Text && node.data.trim());
    // A row of chips scrolls sideways.
    const scrolls = element.closest('[role=radiogroup]')?.firstElementChild;
    const canScroll = scrolls && getComputedStyle(scrolls).overflowX === 'auto';
    if (isText && !canScroll && (box.left < -1 || box.right > innerWidth + 1))
      found.push(`off the screen: ${name}`);
    const letter = parseFloat(getComputedStyle(element).fontSize);
    if (isText && box.width < 2 * letter && element.scrollHeight > 3.5 * letter)
      found.push(`squeezed: ${name}`);
    const isControl = element.matches(
      'button, input, textarea, [role=radio], [role=switch], [role=checkbox], [role=tab]',
    );
    if (isControl && element.tabIndex < 0 && element.ariaDisabled !== 'true')
      found.push(`no Tab stop: ${name}`);
  }
  return found;
}

/** `shot` checks the screen and saves its picture. `picture` saves one that was made otherwise, such as a PDF's. */
export const test = base.extend({
  textPercent: [100, { option: true }],
  app: async ({ page, textPercent }, runTest) => {
    const standard = (16 * textPercent) / 100;
    await (await page.context().newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard } });
    await runTest(new App(page));
  },
  picture: async ({ browserName: _ }, runTest, { project }) => {
    const folder = `screenshots/${project.name}`;
    await mkdir(folder, { recursive: true });
    await runTest((name: string, png: Buffer) => writeFile(`${folder}/${name}.png`, png));
  },
  shot: async ({ page, picture }, runTest) => {
    await runTest(async (name: string) => {
      await page.waitForTimeout(300);
      await expect(page.getByRole('main').getByRole('progressbar')).toHaveCount(0);
      await picture(name, await page.screenshot());
      expect.soft(await page.evaluate(faults), name).toEqual([]);
      await expectAccessible(page);
    });
  },
});
