import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const wcagAA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Fails where the page breaks WCAG 2.2 AA. It retries, since text that is fading in has too little contrast. */
export async function expectAccessible(page: Page) {
  await expect
    .poll(async () => {
      // The usual mode opens a second page each time, for the sake of frames from other origins. The app has none.
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(wcagAA).analyze();
      return violations.flatMap(({ id, help, nodes }) => nodes.map(({ html }) => `${id}: ${help}: ${html}`));
    })
    .toEqual([]);
}
