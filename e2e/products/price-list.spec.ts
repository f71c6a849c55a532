import { App, GST_SHOP } from '../support/app';
import { expectAccessible } from '../support/axe';
import { putBeforeCamera } from '../support/camera';
import { pickPriceList, rowsShown, untilRead } from '../support/price-list';
import { pairsOn, priceListPhoto, type PriceList } from '../support/price-list-picture';
import { expect, test } from '../support/test';

const MENU: PriceList = {
  title: 'Tea Corner',
  footer: 'Mob. 98765 43210',
  rows: ['DRINKS', 'Masala Tea=20', 'Water 500 ml=10', 'SNACKS', 'Chicken 65=240', 'Samosa=35'],
  columns: 2,
  leader: '.',
  price: '₹#',
  tilt: 4,
};

test('a photographed menu is corrected and saved, and a known name takes its new price', async ({
  page,
  context,
}) => {
  const app = new App(page);
  await app.start(GST_SHOP, { name: 'masala tea', price: '15', gst: '5%' });
  await page.goto('/price-list');
  putBeforeCamera(priceListPhoto(MENU));
  await context.grantPermissions(['camera']);
  await app.tap('Open camera', 'Take photo');
  await untilRead(page);
  expect(await rowsShown(page)).toEqual(pairsOn(MENU));
  await app.sees('You have this already. Its price changes from ₹15 per pcs.');
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: 'Keep row 2' }).click();
  await app.type({ 'Name 4': 'Punjabi Samosa' });
  await app.tap('Back', 'Keep editing', 'Save 3 products');
  await app.sees('Products added: 2. Prices updated: 1.');
  await app.openTab('Products');
  await expect(app.button(/₹\d+$/)).toHaveText([
    /^Chicken 65.*₹240$/,
    /^masala tea.*5%.*₹20$/,
    /^Punjabi Samosa.*₹35$/,
  ]);
});

test('a file that is no picture is refused, and a Hindi list from the gallery is read', async ({ page }) => {
  const app = new App(page);
  await app.start();
  await page.goto('/price-list');
  await pickPriceList(page, Buffer.from('no picture'));
  await app.sees('That picture cannot be read. Choose another one.');
  await expectAccessible(page);

  const board = { title: 'भोजनालय', rows: ['तवा रोटी=10', 'रायता=30', 'मटर पनीर=140'], price: '#/-' };
  await pickPriceList(page, { ...board, tilt: -3, ink: '#fff', paper: '#1f2a24' });
  await expect.poll(() => rowsShown(page)).toEqual(pairsOn(board));
});
