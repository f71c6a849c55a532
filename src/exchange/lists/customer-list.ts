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
import type { AskingKind, ColumnTable } from '@/exchange/sheets/read-list';
import type { Cell } from '@/exchange/sheets/sheet';
import { balanceReader } from './customer-balance';
import { BALANCE, customerHeadings, NET_BALANCE, type CustomerRole } from './customer-headings';

const NO_CUSTOMER =
  /^(?!.*customer).*(supplier|vendor|creditor|cash.in.hand|bank (account|od)|(capital|sales|purchase) account|expenses|incomes|duties|assets|liabilities)/;
const LIKE_A_BALANCE = headingContaining(BALANCE, 'udhaa?ri?|उधारी?|owed|owes|unpaid|receivables?');
const NO_BALANCE = headingContaining(
  'limit|pin|pincode|zip|postal|code|no|number|age|days?|date|terms|period|points|year|rate|opening|previous|old',
);

/** `amounts` has the balance of each of the customer's rows so far, and is gone once they are joined. */
type Customer = ListedCustomer & { amounts?: number[] };

export const customerList: AskingKind<CustomerRole, Customer> = {
  ...customerHeadings,
  unusable: 'sheetNoCustomerColumns',
  complete(table) {
    if (!table.of('phone')) table.assign('phone', table.spare('phones')[0]);
    if (!table.of('gstin')) table.assign('gstin', table.spare('gstins')[0]);
    if (!table.isOwnersChoice('opening')) completeBalance(table);
  },
  reader(column, ask) {
    const [readBalance, firstOnly] = [balanceReader(column, ask), newRepeatCheck()];
    return (row) => {
      const parts = (['name', 'middleName', 'surname'] as const).map((role) => row.read(role, readName));
      const name = tidyLine(parts.join(' ')) || row.read('organisation', readName);
      if (!name) throw new AppError('rowNoName');
      checkLength(MAX_LENGTH.customerName, name);
      row.read('group', (cell) => {
        if (NO_CUSTOMER.test(headingKey(cell))) throw new AppError('rowNotCustomer');
      });
      const given = <T>(role: CustomerRole, parse: (cell: Cell) => T) =>
        row.optional(role, (cell) => (meansEmptyOrZero(cell) ? null : parse(cell)));
      return firstOnly({
        row: row.number,
        name,
        phone: given('phone', readPhone),
        gstin: given('gstin', (cell) => (/\d/.test(String(cell)) ? parseBuyerGstin(String(cell)) : null)),
        address: given('address', (cell) => checkLength(MAX_LENGTH.address, tidyLines(String(cell)))),
        opening: readBalance(row, name),
      });
    };
  },
  join: joinAmounts,
};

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
    usual: !matched && likely.length === 1 ? likely[0]!.at : undefined,
  }));
  const chosen = candidates.find(({ at }) => at === answer);
  if (chosen && chosen === matched) return;
  table.assign('opening', chosen);
  if (!matched && !(chosen && likely.includes(chosen))) return;
  // What was billed and paid belonged to the other balance, or is counted in this one.
  for (const role of ['billed', 'advance'] as const)
    if (!table.isOwnersChoice(role)) table.assign(role, undefined);
}

/** Makes a filter that gives null for a further row of one customer, and keeps what it adds with the first. */
function newRepeatCheck() {
  const seen = new Map<string, Customer>();
  return (customer: Customer): Customer | null => {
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
    return earlier ? null : customer;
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
