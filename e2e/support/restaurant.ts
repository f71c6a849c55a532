import { setTables } from '@/data/business/businesses';
import { changeSettings } from '@/data/business/settings';
import type { App } from './app';
import { installDatabase } from './database-file';
import { seededDatabase } from './seed';

const MENU = [
  ['Dal Fry', '120', 'Curries'],
  ['Paneer Masala', '180', 'Curries'],
  ['Roti', '15', 'Breads'],
  ['Butter Naan', '40', 'Breads'],
  ['Lassi', '50', 'Drinks'],
  ['Jeera Rice', '90', 'Rice and biryani'],
  ['Gulab Jamun', '40', 'मिठाई'],
].map(([name, price, category]) => ({ name, price, category }));

/** The Bills tab of a dhaba with eight tables, in counter mode. */
export async function openRestaurant({ page }: App) {
  const file = await seededDatabase({ name: 'Highway Dhaba', prefix: 'HD' }, MENU, Date.now(), (shop) =>
    shop.write(async (tx) => {
      await setTables(tx, shop.businessId, 8);
      await changeSettings(tx, { counterMode: true });
    }),
  );
  await installDatabase(page, file);
  await page.goto('/');
}
