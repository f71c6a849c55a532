import type { Db, Moment, Tx } from '@/data/db/database';
import { importCustomers, previewCustomers } from '@/data/importing/import-customers';
import { importProducts, previewProducts } from '@/data/importing/import-products';
import { formatMoneyShort, formatPhone } from '@/domain/base/format';
import type { Task } from '@/domain/base/long-work';
import type { Change, ListedCustomer, ListedProduct, ProductDetails } from '@/domain/importing/plan-changes';
import type { CustomerDetails } from '@/domain/parties/customer';
import { isPieces } from '@/domain/products/product';
import { customerList } from '@/exchange/lists/customer-list';
import { productList } from '@/exchange/lists/product-list';
import type { ListKind } from '@/exchange/sheets/layout';
import { gstWords } from '@/features/products';
import { balanceWords } from '@/features/shared/payment-status';
import { t } from '@/i18n';
import type { Catalogue } from '@/i18n/catalogue';

export type ChosenRole = keyof Catalogue['words']['sheets']['roles'];

/** What sets the import of products apart from that of customers. */
export interface Importer<Entry, Details> {
  title: 'sheets.importProducts' | 'sheets.importCustomers';
  list: ListKind<string, Entry>;
  /** The columns that the owner can correct. */
  roles: ChosenRole[];
  preview(db: Db, businessId: string, entries: Entry[]): Promise<Change<Details>[]>;
  save(tx: Tx, businessId: string, entries: Entry[], moment: Moment, task: Task): Promise<number>;
  /** Each detail but the name, in words and in a fixed order. Blank where there is nothing to say. */
  facts(details: Details): string[];
}

export const PRODUCTS: Importer<ListedProduct, ProductDetails> = {
  title: 'sheets.importProducts',
  list: productList,
  roles: [
    'name',
    'price',
    'mrp',
    'gst',
    'cgst',
    'sgst',
    'inclusive',
    'hsn',
    'unit',
    'barcode',
    'category',
    'brand',
    'variant',
    'variantPrice',
    'regularPrice',
    'total',
  ],
  preview: previewProducts,
  save: importProducts,
  facts: ({ ratePaise, unit, gstBp, fixedInclusive, hsn, barcode, category, archived }) => [
    formatMoneyShort(ratePaise),
    isPieces(unit) ? '' : t('item.per', { unit }),
    gstBp === null ? '' : gstWords(gstBp, false),
    fixedInclusive === null ? '' : t(fixedInclusive ? 'item.mrp' : 'item.gstExtra'),
    hsn && `HSN ${hsn}`,
    barcode,
    category,
    archived ? t('products.archived') : '',
  ],
};

export const CUSTOMERS: Importer<ListedCustomer, CustomerDetails> = {
  title: 'sheets.importCustomers',
  list: customerList,
  roles: ['name', 'phone', 'opening', 'billed', 'advance', 'side', 'gstin', 'address', 'group'],
  preview: previewCustomers,
  save: importCustomers,
  facts: ({ opening, phone, gstin, address }) => [balanceWords(opening), formatPhone(phone), gstin, address],
};
