import type { Db, Moment, Tx } from '@/data/db/database';
import { importCustomers, previewCustomers } from '@/data/importing/import-customers';
import { importProducts, previewProducts } from '@/data/importing/import-products';
import { sumOf } from '@/domain/base/amounts';
import { formatMoneyShort, formatPercent, formatPhone, joinWithDots } from '@/domain/base/format';
import type { Task } from '@/domain/base/long-work';
import type { ListedCustomer, ListedProduct } from '@/domain/importing/listed';
import type { Plan } from '@/domain/importing/matching';
import type { ProductDetails, ProductPlan } from '@/domain/importing/plan-products';
import type { Answers } from '@/domain/importing/questions';
import type { CustomerDetails } from '@/domain/parties/customer';
import { isPieces } from '@/domain/products/product';
import { customerList } from '@/exchange/lists/customer-list';
import { productList } from '@/exchange/lists/product-list';
import type { AskingKind } from '@/exchange/sheets/read-list';
import { gstWords } from '@/features/products';
import { balanceWords } from '@/features/shared/payment-status';
import { stockQuantityWords } from '@/features/stock';
import { t } from '@/i18n';
import type { Catalogue } from '@/i18n/catalogue';

export type Role = keyof Catalogue['words']['sheets']['roles'];

/** What sets the import of products apart from that of customers. */
export interface Importer<Entry, Details> {
  title: 'sheets.importProducts' | 'sheets.importCustomers';
  list: AskingKind<Role, Entry>;
  /** What the owner can say that a column of figures, or one of words, is. The likeliest come first. */
  roles: Record<'figures' | 'words', Role[]>;
  preview(db: Db, businessId: string, entries: Entry[], task: Task, answers: Answers): Promise<Plan<Details>>;
  save(
    tx: Tx,
    businessId: string,
    entries: Entry[],
    moment: Moment,
    task: Task,
    answers: Answers,
  ): Promise<number>;
  /** Each detail but the name, in words and in a fixed order. Blank where there is nothing to say. */
  facts(details: Details): string[];
  /** What the whole file comes to. Blank where there is nothing to say. */
  summary(entries: Entry[], plan: Plan<Details>): string;
}

function stockFacts({ inStock, costPaise, warnAt, packUnit, packMilli, unit }: ProductDetails): string[] {
  const quantity = (qtyMilli: number) => ({ quantity: stockQuantityWords(qtyMilli, unit) });
  return [
    inStock === null ? '' : t('sheets.facts.inStock', quantity(inStock)),
    costPaise === null ? '' : t('sheets.facts.cost', { amount: formatMoneyShort(costPaise) }),
    warnAt === null ? '' : t('sheets.facts.warnAt', quantity(warnAt)),
    packMilli === null ? '' : t('sheets.facts.pack', { pack: packUnit, ...quantity(packMilli) }),
  ];
}

export const PRODUCTS: Importer<ListedProduct, ProductDetails> = {
  title: 'sheets.importProducts',
  list: productList as AskingKind<Role, ListedProduct>,
  roles: {
    figures: [
      'price',
      'mrp',
      'cost',
      'inStock',
      'warnAt',
      'discount',
      'gst',
      'hsn',
      'barcode',
      'variant',
      'name',
    ],
    words: [
      'name',
      'category',
      'variant',
      'unit',
      'brand',
      'barcode',
      'gst',
      'inclusive',
      'price',
      'inStock',
    ],
  },
  preview: previewProducts,
  save: importProducts,
  facts(details) {
    const { ratePaise, unit, discountBp, gstBp, fixedInclusive, hsn, barcode, category, archived } = details;
    return [
      formatMoneyShort(ratePaise),
      isPieces(unit) ? '' : t('item.per', { unit }),
      discountBp ? t('sheets.facts.discount', { percent: formatPercent(discountBp) }) : '',
      gstBp === null ? '' : gstWords(gstBp, false),
      fixedInclusive === null ? '' : t(fixedInclusive ? 'item.mrp' : 'item.gstExtra'),
      hsn && `HSN ${hsn}`,
      barcode,
      category,
      ...stockFacts(details),
      archived ? t('products.archived') : '',
    ];
  },
  summary: (_, plan: ProductPlan) => (plan.turnsStockOn ? t('sheets.turnsStockOn') : ''),
};

export const CUSTOMERS: Importer<ListedCustomer, CustomerDetails> = {
  title: 'sheets.importCustomers',
  list: customerList as AskingKind<Role, ListedCustomer>,
  roles: {
    figures: ['opening', 'billed', 'advance', 'phone', 'otherPhone', 'address', 'name'],
    words: ['name', 'address', 'gstin', 'phone', 'opening', 'side', 'group'],
  },
  preview: previewCustomers,
  save: importCustomers,
  facts: ({ opening, phone, gstin, address }) => [balanceWords(opening), formatPhone(phone), gstin, address],
  summary(entries) {
    const total = (sign: number) => sumOf(entries, ({ opening }) => Math.max(0, sign * (opening ?? 0)));
    const [dues, advances] = [total(1), total(-1)];
    return joinWithDots(
      t('sheets.totalDue', { amount: formatMoneyShort(dues) }),
      advances > 0 && t('sheets.totalAdvance', { amount: formatMoneyShort(advances) }),
    );
  },
};
