import { sumOf } from '@/domain/base/amounts';
import { AppError } from '@/domain/base/errors';
import { checkLength } from '@/domain/base/fields';
import { MAX_LENGTH } from '@/domain/base/limits';
import type { Task } from '@/domain/base/long-work';
import { tidyLine, tidyLines } from '@/domain/base/text';
import { parseBuyerGstin } from '@/domain/gst/gstin';
import type { ListedCustomer } from '@/domain/importing/listed';
import { paced } from '@/domain/importing/paced';
import { moneyExample, type Ask } from '@/domain/importing/questions';
import { nameKey } from '@/domain/parties/customer';
import { headingContaining, headingKey, matchesAny } from '@/domain/scanning/price-list-headings';
import { meansEmptyOrZero, readName, readPhone } from '@/exchange/sheets/cells';
import type { SheetRow } from '@/exchange/sheets/layout';
import type { AskingKind, ColumnTable } from '@/exchange/sheets/read-list';
import type { Cell } from '@/exchange/sheets/sheet';
import { balanceReader } from './customer-balance';
import { BALANCE, customerHeadings, NET_BALANCE, type CustomerRole } from './customer-headings';

const NO_CUSTOMER =
  /^(?!.*customer).*(supplier|vendor|creditor|cash.in.hand|bank (account|od)|(capital|sales|purchase) account|expenses|incomes|duties|assets|liabilities)/;
const LIKE_A_BALANCE = headingContaining(BALANCE, 'udhaa?ri?|उधारी?|owed|owes|unpaid|receivables?');
const NO_BALANCE = headingContaining(
  'limit|pin|pincode|zip|postal|code|no|number|age|days?|date|terms|period|points|year|rate|opening|previous|old',
  'phone|mobile|fax|tel',
);
/** "Pending bills" may be how many there are. */
const MAY_BE_A_COUNT = headingContaining('bills|invoices|orders|count');
const TOTAL_WORD = '(?:(?:sub|party) ?)?total|कुल|योग|टोटल';
const SUBTOTAL = new RegExp(`^(?:${TOTAL_WORD})(?: for| of)? (.+)|(.+?) (?:${TOTAL_WORD})$`);

/** `amounts` has the balance of each of the customer's rows so far, and is gone once they are joined. */
type Customer = ListedCustomer & { amounts?: number[] };
type Row = SheetRow<CustomerRole>;

export const customerList: AskingKind<CustomerRole, Customer> = {
  ...customerHeadings,
  unusable: 'sheetNoCustomerColumns',
  complete(table) {
    if (!table.of('phone')) table.assign('phone', table.spare('phones')[0]);
    if (!table.of('otherPhone')) table.assign('otherPhone', table.spare('phones')[0]);
    if (!table.of('gstin')) table.assign('gstin', table.spare('gstins')[0]);
    if (!table.isOwnersChoice('opening')) completeBalance(table);
  },
  reader(column, ask) {
    const [readBalance, firstRowOf] = [balanceReader(column, ask), newRepeatCheck()];
    /** The customer of the rows just above, and how many amounts they had before those rows. */
    let run: { owner: Customer; from: number } | undefined;
    return (row) => {
      const above = run;
      // If a named row is refused, the rows under it must not go to the customer before it.
      run = undefined;
      const name = readFullName(row);
      if (!name) run = above;
      if (above && (!name || isSubtotalOf(above.owner, name))) {
        const { owner, from } = above;
        const amount = readBalance(row, owner.name);
        if (!name && (amount === null || !belongsAbove(row, ask, owner, amount)))
          throw new AppError('rowNoName');
        if (amount === null) return null;
        const amounts = (owner.amounts ??= []);
        if (name) amounts.length = from;
        amounts.push(amount);
        return null;
      }
      if (!name) throw new AppError('rowNoName');
      checkLength(MAX_LENGTH.customerName, name);
      row.read('group', (cell) => {
        if (NO_CUSTOMER.test(headingKey(cell))) throw new AppError('rowNotCustomer');
      });
      const given = <T>(role: CustomerRole, parse: (cell: Cell) => T) =>
        row.optional(role, (cell) => (meansEmptyOrZero(cell) ? null : parse(cell)));
      const customer = {
        row: row.number,
        name,
        phone: given('phone', readPhone) ?? given('otherPhone', readPhone),
        gstin: given('gstin', (cell) => (/\d/.test(String(cell)) ? parseBuyerGstin(String(cell)) : null)),
        address: given('address', (cell) => checkLength(MAX_LENGTH.address, tidyLines(String(cell)))),
        opening: readBalance(row, name),
      };
      const owner = firstRowOf(customer);
      const from = (owner.amounts?.length ?? 0) - (customer.opening === null ? 0 : 1);
      run = above?.owner === owner ? above : { owner, from };
      return owner === customer ? customer : null;
    };
  },
  join: joinAmounts,
};

function readFullName(row: Row): string | null {
  const parts = (['name', 'middleName', 'surname'] as const).map((role) => row.read(role, readName));
  return tidyLine(parts.join(' ')) || row.read('organisation', readName);
}

/** "Ram Total" under Ram's bills is no customer, and stands in place of them. */
function isSubtotalOf(customer: Customer, label: string): boolean {
  const [, after, before] = SUBTOTAL.exec(headingKey(label)) ?? [];
  return (after ?? before) === headingKey(customer.name);
}

/** A list of bills may name a customer only on the first of theirs. A row with a phone of its own is someone else. */
function belongsAbove(row: Row, ask: Ask, { name }: Customer, amount: number): boolean {
  if (row.read('phone', String) !== null) return false;
  const answer = ask('nameless', () => ({
    readings: [
      { answer: 'ofNameAbove', example: moneyExample(name, amount) },
      { answer: 'leaveOut', example: '' },
    ],
    usual: 'leaveOut',
  }));
  return answer === 'ofNameAbove';
}

/** A column of figures under any heading may be what they owe. */
function completeBalance(table: ColumnTable<CustomerRole>): void {
  const matched = table.of('opening');
  const spare = table.spare('figures').filter(({ key }) => !NO_BALANCE.test(key));
  const likely = spare.filter(({ key }) => LIKE_A_BALANCE.test(key));
  if (matched && (likely.length === 0 || matchesAny(NET_BALANCE, matched.key))) return;
  const candidates = matched ? [...likely, matched] : [...new Set([...likely, ...spare])];
  if (candidates.length === 0) return;
  const answer = table.ask('opening', () => ({
    readings: [...candidates.map(table.reading), { answer: 'noBalance', example: '' }],
    usual:
      !matched && likely.length === 1 && !MAY_BE_A_COUNT.test(likely[0]!.key) ? likely[0]!.at : undefined,
  }));
  const chosen = candidates.find(({ at }) => at === answer);
  if (chosen && chosen === matched) return;
  table.assign('opening', chosen);
  if (!matched && !(chosen && likely.includes(chosen))) return;
  // What was billed and paid belonged to the other balance, or is counted in this one.
  for (const role of ['billed', 'advance'] as const)
    if (!table.isOwnersChoice(role)) table.assign(role, undefined);
}

/** Makes a function that gives the first of a customer's rows, and keeps with it what a further one adds. */
function newRepeatCheck() {
  const seen = new Map<string, Customer>();
  return (customer: Customer): Customer => {
    const { name, phone, gstin, address, opening } = customer;
    const key = nameKey(name);
    const withoutPhone = seen.get(`${key}\nnull`);
    const earlier = phone
      ? (seen.get(`${key}\n${phone}`) ?? (withoutPhone?.phone ? undefined : withoutPhone))
      : seen.get(key);
    const first = earlier ?? customer;
    if (
      (gstin ?? first.gstin) !== (first.gstin ?? gstin) ||
      (address ?? first.address) !== (first.address ?? address)
    )
      throw new AppError('rowSameName', { params: { name, row: first.row } });
    first.phone ??= phone;
    first.gstin ??= gstin;
    first.address ??= address;
    if (opening !== null) (first.amounts ??= []).push(opening);
    if (!seen.has(key)) seen.set(key, first);
    seen.set(`${key}\n${first.phone}`, first);
    return first;
  };
}

/** A customer's rows may be their bills, which add up, or their balance as it ran. */
async function joinAmounts(entries: Customer[], ask: Ask, task: Task): Promise<ListedCustomer[]> {
  const joined: ListedCustomer[] = [];
  await paced(entries, task, ({ amounts = [], ...customer }) => {
    const [sum, last = null] = [sumOf(amounts, (paise) => paise), amounts.at(-1)];
    const answer =
      last === null || sum === last
        ? 'lastOnly'
        : ask('repeats', () => ({
            about: customer.name,
            readings: [
              { answer: 'addUp', example: moneyExample(customer.name, sum) },
              { answer: 'lastOnly', example: moneyExample(customer.name, last) },
            ],
          }));
    joined.push({ ...customer, opening: answer === 'addUp' ? sum : answer && last });
  });
  return joined;
}
