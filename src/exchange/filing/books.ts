// One business's books for a period, as one workbook.
import { getBusiness } from '@/data/business/businesses';
import type { Db } from '@/data/db/database';
import type { NamedEntry } from '@/data/money/entries';
import {
  listBusyDays,
  readBalances,
  readEntriesOn,
  readExpensesOn,
  readStockOn,
  type PartyBalance,
  type StockLevel,
} from '@/data/reports/books';
import { readDocumentsOn } from '@/data/reports/register';
import { ONE_UNIT } from '@/domain/base/amounts';
import type { Day, Period } from '@/domain/base/dates';
import { inBatches, inSteps, partOf, type Task, type WriteChunk } from '@/domain/base/long-work';
import { DIRECTIONS, flowOf } from '@/domain/money/entry';
import type { Role } from '@/domain/parties/role';
import { ROWS_AT_ONE_GO, writeWorkbook, type SheetToWrite } from '@/exchange/sheets/write-workbook';
import { cellsOf, type Columns } from './columns';
import { entryName, expenseName, METHOD_NAMES } from './entry-names';
import { PURCHASES, SALES, summable } from './register';
import { CMP_08, cmp08Rows, GSTR_3B, gstr3bRows, listCmp08, listGstr3b } from './tax-sheets';

/** What an export covers. */
export interface Books {
  businessId: string;
  /** Whole months. */
  period: Period;
  now: number;
}

const LEAST_WIDTH = 12;
const WIDTHS: [heading: RegExp, width: number][] = [
  [/^Details$/, 66],
  [/^(Customer|Supplier|Seller|Name|Product|Note)$/, 30],
  [/^(Entry|Category|Place of supply)$/, 24],
  [/GSTIN|^(Number|Against .*|Document|Type|Barcode)$/, 19],
];
const widthOf = (heading: string) =>
  WIDTHS.find(([such]) => such.test(heading))?.[1] ?? Math.max(LEAST_WIDTH, heading.length + 2);

const ifPositive = (paise: number) => (paise > 0 ? { paise } : null);
const isMoney = ({ method }: NamedEntry) => method !== 'settlement';

const EXPENSES: Columns<NamedEntry> = {
  Date: ({ date }) => ({ day: date }),
  Category: expenseName,
  Method: ({ method }) => METHOD_NAMES[method],
  Amount: ({ amount }) => ({ paise: amount }),
  Note: ({ note }) => note,
};

const MONEY: Columns<NamedEntry> = {
  Date: ({ date }) => ({ day: date }),
  Entry: entryName,
  Name: (entry) => (entry.purpose === 'expense' ? expenseName(entry) : entry.partyName),
  Document: ({ billNumber }) => billNumber,
  Method: ({ method }) => METHOD_NAMES[method],
  In: (entry) => (isMoney(entry) ? ifPositive(flowOf(entry)) : null),
  Out: (entry) => (isMoney(entry) ? ifPositive(-flowOf(entry)) : null),
  'Settled for less': (entry) => (isMoney(entry) ? null : { paise: entry.amount }),
  Note: ({ note }) => note,
};

const balancesAt = (day: Day): Columns<PartyBalance> => ({
  'As at': () => ({ day }),
  Type: ({ role }) => (role === 'customer' ? 'Customer' : 'Supplier'),
  Name: ({ name }) => name,
  Phone: ({ phone }) => phone,
  GSTIN: ({ gstin }) => gstin,
  Receivable: ({ role, balance }) => ifPositive(DIRECTIONS[role] * balance),
  Payable: ({ role, balance }) => ifPositive(-DIRECTIONS[role] * balance),
  'Payment not noted': ({ unnoted }) => ifPositive(unnoted),
});

const stockAt = (day: Day): Columns<StockLevel> => ({
  'As at': () => ({ day }),
  Product: ({ name }) => name,
  'HSN/SAC': ({ hsn }) => hsn,
  Barcode: ({ barcode }) => barcode,
  Quantity: ({ qtyMilli }) => qtyMilli / ONE_UNIT,
  Unit: ({ unit }) => unit,
  Cost: ({ cost }) => (cost === null ? null : { paise: cost }),
  Value: ({ value }) => (value === null ? null : { paise: value }),
});

async function openAccounts(db: Db, businessId: string, day: Day): Promise<PartyBalance[]> {
  const order = ({ role, search }: PartyBalance) => `${role} ${search}`;
  return (await readBalances(db, businessId, day))
    .filter(({ balance, unnoted }) => balance !== 0 || unnoted !== 0)
    .sort((one, other) => (order(one) < order(other) ? -1 : 1));
}

export async function writeBooks(db: Db, { businessId, period, now }: Books, write: WriteChunk, task: Task) {
  const { keepsStock } = await getBusiness(db, businessId);
  const days = await listBusyDays(db, businessId, period);
  const documents = (role: Role) => async (day: Day) =>
    summable(await readDocumentsOn(db, businessId, day, role));
  const sheets: SheetToWrite[] = [];
  let done = 0;

  /** Reads one of `parts` at a time. `share` is about how much of the whole work the sheet is. */
  function sheet<Part, Row>(
    name: string,
    columns: Columns<Row>,
    share: number,
    parts: Part[],
    read: (part: Part) => Promise<Row[]>,
  ) {
    const step = partOf(task, done, (done += share));
    sheets.push({
      name,
      columns: Object.keys(columns).map((heading) => ({ heading, width: widthOf(heading) })),
      fill: (add) =>
        inSteps(parts, step, async (part, ofPart) =>
          inBatches(await read(part), ROWS_AT_ONE_GO, ofPart, (rows) => add(cellsOf(rows, columns))),
        ),
    });
  }

  const end = period.to;
  sheet('Sales', SALES, 0.55, days, documents('customer'));
  sheet('Purchases', PURCHASES, 0.05, days, documents('supplier'));
  sheet('Expenses', EXPENSES, 0.02, days, (day) => readExpensesOn(db, businessId, day));
  sheet('Money', MONEY, 0.2, days, (day) => readEntriesOn(db, businessId, day));
  sheet('Balances', balancesAt(end), 0.03, [end], (day) => openAccounts(db, businessId, day));
  sheet('Stock', stockAt(end), 0.03, keepsStock ? [end] : [], (day) => readStockOn(db, businessId, day));
  const [regular, composition] = [
    await listGstr3b(db, businessId, period),
    await listCmp08(db, businessId, period),
  ];
  if (regular.length > 0) sheet('GSTR-3B', GSTR_3B, 0.1, regular, (filing) => gstr3bRows(db, filing));
  if (composition.length > 0) sheet('CMP-08', CMP_08, 0.01, composition, (filing) => cmp08Rows(db, filing));
  await writeWorkbook(sheets, write, now);
}
