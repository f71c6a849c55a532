import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { Page } from '@playwright/test';
import { putBeforeCamera } from './camera';

const LONGEST_READING_MS = 240_000;

/** On the product form: photographs the picture, and gives the names and the rupees that are offered. */
export async function offeredFor(page: Page, picture: Buffer): Promise<{ names: string[]; mrp: number[] }> {
  // The fake camera takes only a plain JPEG with even sides.
  const image = await loadImage(picture);
  const scale = Math.min(1, 2560 / Math.max(image.width, image.height));
  const even = (side: number) => 2 * Math.round((side * scale) / 2);
  const frame = createCanvas(even(image.width), even(image.height));
  const context = frame.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, frame.width, frame.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, frame.width, frame.height);
  putBeforeCamera(frame.toBuffer('image/jpeg', 95));
  await page.context().grantPermissions(['camera']);

  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  await button('Scan label').click();
  await button('Take photo').click();
  await button('Take again').or(page.getByRole('alert')).waitFor({ timeout: LONGEST_READING_MS });
  if (!(await button('Take again').isVisible())) {
    await button('Close').click();
    return { names: [], mrp: [] };
  }
  // The sheet's first button closes it, and its last two are in the footer.
  const names = (await page.getByRole('dialog').getByRole('button').allInnerTexts()).slice(1, -2);
  await button('Type the name').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  const offers = await button(/^Use MRP/).allInnerTexts();
  return { names, mrp: offers.map((offer) => Number(offer.replace(/[^\d.]/g, ''))) };
}
