import type { Page } from '@playwright/test';
import { priceListPhoto, type PriceList } from './price-list-picture';

const LONGEST_READING_MS = 240_000;

/** Waits for the rows, or for what went wrong. */
export function untilRead(page: Page) {
  const outcome = page.getByRole('checkbox').or(page.getByRole('alert'));
  return outcome.first().waitFor({ timeout: LONGEST_READING_MS });
}

/** On the price list's first screen: picks a photo of the list from the gallery. */
export async function pickPriceList(page: Page, list: PriceList | Buffer) {
  const buffer = Buffer.isBuffer(list) ? list : priceListPhoto(list);
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'From gallery' }).click();
  await (await chooser).setFiles({ name: 'list.jpg', mimeType: 'image/jpeg', buffer });
  await untilRead(page);
}

export async function rowsShown(page: Page): Promise<{ name: string; price: string }[]> {
  const valuesOf = (name: RegExp) =>
    page
      .getByRole('textbox', { name })
      .evaluateAll((boxes: HTMLInputElement[]) => boxes.map(({ value }) => value));
  const [names, prices] = [await valuesOf(/^Name \d/), await valuesOf(/^Price \d/)];
  return names.map((name, index) => ({ name, price: prices[index] ?? '' }));
}

export const ticksShown = (page: Page): Promise<boolean[]> =>
  page.getByRole('checkbox').evaluateAll((boxes) => boxes.map((box) => box.ariaChecked === 'true'));
