import type { Db, Moment, Tx } from '@/data/database';
import { importCustomers, previewCustomers } from '@/data/import-customers';
import { importProducts, previewProducts } from '@/data/import-products';
import type { CustomerDetails } from '@/domain/customer';
import { formatMoneyShort, formatPhone } from '@/domain/format';
import type { Change, ListedCustomer, ListedProduct, ProductDetails } from '@/domain/list-import';
import type { Task } from '@/domain/long-work';
import { isPieces } from '@/domain/product';
import { customerList } from '@/exchange/sheets/customer-list';
import type { ListKind } from '@/exchange/sheets/layout';
import { productList } from '@/exchange/sheets/product-list';
import { t } from '@/i18n';
import type { Catalogue } from '@/i18n/catalogue';
import { gstWords } from '@/widgets/item-words';
import { balanceWords } from '@/widgets/standing';

export type ChosenRole = keyof Catalogue['words']['sheets']['roles'];

/** What sets the import of products apart from that of customers. */
export interface Importer<Entry, Details> {
  title: 'sheets.importProducts' | 'sheets.importCustomers';
  list: ListKind<string, Entry>;
  /** The columns that the owner can correct. */
  roles: ChosenRole[];
  preview(db: Db, companyId: string, entries: Entry[]): Promise<Change<Details>[]>;
  save(tx: Tx, companyId: string, entries: Entry[], moment: Moment, task: Task): Promise<number>;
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
    'brand',
    'variant',
    'variantPrice',
    'regularPrice',
    'total',
  ],
  preview: previewProducts,
  save: importProducts,
  facts: ({ ratePaise, unit, gstBp, fixedInclusive, hsn, barcode, archived }) => [
    formatMoneyShort(ratePaise),
    isPieces(unit) ? '' : t('item.per', { unit }),
    gstBp === null ? '' : gstWords(gstBp, false),
    fixedInclusive === null ? '' : t(fixedInclusive ? 'item.mrp' : 'item.gstExtra'),
    hsn && `HSN ${hsn}`,
    barcode,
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
