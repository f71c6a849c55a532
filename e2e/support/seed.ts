// Fills a database as the business and product forms would, through the app's own rules and commands.
import { readFileSync, rmSync } from 'node:fs';
import { openDatabase } from '@/data/db/database';
import { formatPercent } from '@/domain/base/format';
import { BLANK_BUSINESS_FORM, businessForm } from '@/domain/business/business-form';
import { GST_RATES } from '@/domain/gst/tax';
import { BLANK_ITEM_FORM, productForm } from '@/domain/products/product-form';
import { openNodeDriver } from '@test/support/node-driver';
import { TestShop } from '@test/support/shop';
import { test } from './test';

/** As it is typed. */
export interface Business {
  name: string;
  prefix?: string;
  gstin?: string;
  address?: string;
  inclusive?: boolean;
  upiId?: string;
}

/** As it is typed, with `gst` as its choice reads: "5%". */
export interface Item {
  name: string;
  price: string;
  gst?: string;
  hsn?: string;
  category?: string;
}

function businessInput({ prefix = '', inclusive = false, ...typed }: Business) {
  const gstInclusiveDefault = typed.gstin ? inclusive : null;
  return businessForm.parse({ ...BLANK_BUSINESS_FORM, ...typed, billPrefix: prefix, gstInclusiveDefault });
}

function productInput({ name, price, gst, hsn = '', category = '' }: Item) {
  const gstBp = gst ? GST_RATES.find((rate) => formatPercent(rate) === gst) : null;
  return productForm.parse({
    ...BLANK_ITEM_FORM,
    name,
    ratePaise: price,
    gstBp,
    hsn,
    barcode: '',
    category,
    discountBp: '',
  });
}

/** The file of a database that holds this business and its products, and whatever `trade` adds. */
export async function seededDatabase(
  business: Business,
  products: Item[],
  now = Date.now(),
  trade?: (shop: TestShop) => Promise<void>,
): Promise<Buffer> {
  const driver = openNodeDriver();
  const shop = new TestShop(await openDatabase(driver));
  shop.now = now;
  shop.businessId = await shop.addBusiness(businessInput(business));
  for (const product of products) await shop.addProduct(productInput(product));
  await trade?.(shop);
  const file = test.info().outputPath('seeded.db');
  rmSync(file, { force: true });
  await driver.query('vacuum into ?', [file]);
  await driver.close();
  return readFileSync(file);
}
