import { getBusiness, getBusinessForEditing, saveBusiness } from '@/data/business/businesses';
import { openDatabase, type Database, type Db, type Moment, type Tx } from '@/data/db/database';
import type { Driver } from '@/data/db/driver';
import { payBill } from '@/data/money/bill-payments';
import { getEntry } from '@/data/money/entries';
import { saveProduct } from '@/data/products/products';
import { getBill } from '@/data/sales/bills';
import { saveCreditNote } from '@/data/sales/credit-notes';
import { saveBill } from '@/data/sales/save-bill';
import { NO_ARTWORK } from '@/domain/business/business';
import type { BusinessInput } from '@/domain/business/business-form';
import type { GiveBack } from '@/domain/money/overpayment';
import type { Tender } from '@/domain/money/payments';
import type { ProductInput } from '@/domain/products/product-form';
import type { Draft } from '@/domain/sales/bill';
import { NO_CREDIT, type Credit } from '@/domain/sales/credit-note';
import { blankDraft } from '@/domain/sales/draft';
import { aBusiness, aLine } from './bills';
import { openNodeDriver } from './node-driver';

/** Noon in India on that day. */
export const noonOn = (day: string): number => Date.parse(`${day}T12:00:00+05:30`);

/** A shop on real SQLite, with a clock that the test sets and ids that count up. */
export class TestShop implements Moment {
  now = noonOn('2027-01-06');
  language = 'en';
  businessId = '';
  private ids = 0;

  constructor(readonly database: Database) {}

  /** With Tea Corner, a regular seller in Maharashtra, unless `business` says otherwise. */
  static async open(
    business: Partial<BusinessInput> = {},
    driver: Driver = openNodeDriver(),
  ): Promise<TestShop> {
    const shop = new TestShop(await openDatabase(driver));
    shop.businessId = await shop.addBusiness(business);
    return shop;
  }

  newId = (): string => `00000000-0000-7000-8000-${String(++this.ids).padStart(12, '0')}`;
  read = <T>(work: (db: Db) => Promise<T>): Promise<T> => this.database.read(work);
  write = <T>(work: (tx: Tx) => Promise<T>): Promise<T> => this.database.write(work, this.now);

  async addBusiness(changes: Partial<BusinessInput> = {}): Promise<string> {
    const id = this.newId();
    await this.write((tx) =>
      saveBusiness(tx, id, { ...aBusiness(), ...NO_ARTWORK, nextNumber: 1, qrImage: null, ...changes }, this),
    );
    return id;
  }

  async changeBusiness(changes: Partial<BusinessInput>, id = this.businessId): Promise<void> {
    const { input } = await this.read((db) => getBusinessForEditing(db, id, this.now));
    await this.write((tx) => saveBusiness(tx, id, { ...input, ...changes }, this));
  }

  async addProduct(changes: Partial<ProductInput> = {}, id = this.newId()): Promise<string> {
    await this.write((tx) =>
      saveProduct(tx, { ...aLine(), ...changes, id, businessId: this.businessId }, this.now),
    );
    return id;
  }

  async draft(changes: Partial<Draft> = {}): Promise<Draft> {
    const business = await this.read((db) => getBusiness(db, this.businessId));
    return { ...blankDraft(this.newId(), business), lines: [aLine()], ...changes };
  }

  async bill(changes: Partial<Draft> = {}) {
    const draft = await this.draft(changes);
    await this.write((tx) => saveBill(tx, this.businessId, draft, this));
    return this.get(draft.id);
  }

  /** `credits` has an entry for each of the bill's lines. */
  async creditNote(billId: string, credits: Partial<Credit>[], giveBack: GiveBack | null = null) {
    const given = {
      id: this.newId(),
      credits: credits.map((credit) => ({ ...NO_CREDIT, ...credit })),
      notes: '',
    };
    await this.write((tx) => saveCreditNote(tx, billId, given, this, giveBack));
    return this.get(given.id);
  }

  /** An empty tender is Pay later. */
  pay(billId: string, tender: Tender) {
    return this.write((tx) => payBill(tx, billId, { id: this.newId(), tender }, this));
  }

  entry(id: string) {
    return this.read((db) => getEntry(db, id));
  }

  get(id: string) {
    return this.read((db) => getBill(db, id));
  }
}
