import { getBill } from '@/data/bills';
import { getCompany, getCompanyForEditing, saveCompany } from '@/data/companies';
import { saveCreditNote } from '@/data/credit-notes';
import { openDatabase, type Database, type Db, type Moment, type Tx } from '@/data/database';
import type { Driver } from '@/data/driver';
import { saveProduct } from '@/data/products';
import { saveBill } from '@/data/save-bill';
import type { Draft } from '@/domain/bill';
import { NO_ARTWORK, type CompanyInput } from '@/domain/company';
import { NO_CREDIT, type Credit } from '@/domain/credit-note';
import { blankDraft } from '@/domain/draft';
import type { GiveBack } from '@/domain/payments';
import type { ProductInput } from '@/domain/product';
import { aCompany, aLine } from './bills';
import { openNodeDriver } from './node-driver';

/** Noon in India on that day. */
export const noonOn = (day: string): number => Date.parse(`${day}T12:00:00+05:30`);

/** A shop on real SQLite, with a clock that the test sets and ids that count up. */
export class TestShop implements Moment {
  now = noonOn('2027-01-06');
  companyId = '';
  private ids = 0;

  constructor(readonly database: Database) {}

  /** With Tea Corner, a regular seller in Maharashtra, unless `company` says otherwise. */
  static async open(
    company: Partial<CompanyInput> = {},
    driver: Driver = openNodeDriver(),
  ): Promise<TestShop> {
    const shop = new TestShop(await openDatabase(driver));
    shop.companyId = await shop.addCompany(company);
    return shop;
  }

  newId = (): string => `00000000-0000-7000-8000-${String(++this.ids).padStart(12, '0')}`;
  read = <T>(work: (db: Db) => Promise<T>): Promise<T> => this.database.read(work);
  write = <T>(work: (tx: Tx) => Promise<T>): Promise<T> => this.database.write(work);

  async addCompany(changes: Partial<CompanyInput> = {}): Promise<string> {
    const id = this.newId();
    await this.write((tx) =>
      saveCompany(tx, id, { ...aCompany(), ...NO_ARTWORK, nextNumber: 1, qrImage: null, ...changes }, this),
    );
    return id;
  }

  async changeCompany(changes: Partial<CompanyInput>, id = this.companyId): Promise<void> {
    const { input } = await this.read((db) => getCompanyForEditing(db, id, this.now));
    await this.write((tx) => saveCompany(tx, id, { ...input, ...changes }, this));
  }

  async addProduct(changes: Partial<ProductInput> = {}, id = this.newId()): Promise<string> {
    await this.write((tx) =>
      saveProduct(tx, { ...aLine(), ...changes, id, companyId: this.companyId }, this.now),
    );
    return id;
  }

  async draft(changes: Partial<Draft> = {}): Promise<Draft> {
    const company = await this.read((db) => getCompany(db, this.companyId));
    return { ...blankDraft(this.newId(), company), lines: [aLine()], ...changes };
  }

  async bill(changes: Partial<Draft> = {}) {
    const draft = await this.draft(changes);
    await this.write((tx) => saveBill(tx, this.companyId, draft, this));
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

  get(id: string) {
    return this.read((db) => getBill(db, id));
  }
}
