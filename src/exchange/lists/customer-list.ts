import { AppError } from '@/domain/base/errors';
import { parsePhone, within } from '@/domain/base/fields';
import { MAX_LENGTH } from '@/domain/base/limits';
import { searchKey, tidyLine, tidyLines } from '@/domain/base/text';
import { parseGstin } from '@/domain/gst/gstin';
import { changedFields, type ListedCustomer } from '@/domain/importing/list-import';
import { isSamePerson, nameKey } from '@/domain/parties/customer';
import { either, headingKey, isAmong } from '@/domain/scanning/price-list-headings';
import {
  hasThreeDecimals,
  isNoCode,
  readAmount,
  readName,
  saysNothing,
  wholeDigits,
} from '@/exchange/sheets/cells';
import type { ListKind, SheetRow } from '@/exchange/sheets/layout';
import type { Cell } from '@/exchange/sheets/sheet';

const PERSON = '(customers?|party|client|contact|ledger|account|display|firm|grahak|ग्राहक|पार्टी)';
const NUMBER = '( (no|number|num|नंबर|नं))?';

const BALANCE = '(balance|bal|dues?|outstanding|pending|baki|baaki|बकाया|बाकी|बैलेंस|शेष)';
const SUM = '( (amount|amt|balance|due|रकम|राशि))?';
const IN_ALL = '((total|kul|कुल) )?';
/** What was sold to them, of which some may have been paid. */
const BILLED = either(
  `${IN_ALL}(udhaa?ri?|उधारी?|नामे|debit|dr)${SUM}`,
  '(bill )?(amount|amt)',
  'रकम',
  'राशि',
);
const THIS_MONTH = either('(this|current) month( s)?( (bill|amount|amt|total))?', 'इस महीने( का)?( बिल)?');
const BARE_TOTAL = either('(total|kul|कुल)( (amount|amt|रकम|राशि))?');
const TOTAL = either(
  BARE_TOTAL.source,
  `${IN_ALL}(bill|billed|sales?|invoiced|बिल|बिक्री)( (amount|amt|value|रकम|राशि))?`,
  '(invoice|order) (amount|amt|value)',
);
const RECEIVED = either(`(paid|received)${SUM}`, 'amount (paid|received)');
/** Taken off what was billed, but never off a resulting balance. */
const PAID = either(RECEIVED.source, `(credit|cr)${SUM}`);
/** Either a payment or what is held for them, depending on the other columns. */
const ADVANCE = either(`(advance|jama|जमा|एडवांस( या जमा)?)${SUM}`);
/** What is left once every payment is counted. */
const RESULTING = [
  either(`(closing|current|net|total|kul|कुल) ${BALANCE}${SUM}( debit| dr)?`),
  either(`${BALANCE}${SUM}( debit| dr)?`, 'amount due'),
];
const FINAL = /^(closing|current|net) /;
const EARLIER = either(
  `(opening|op|old|previous|शुरुआती|पिछला|पुराना) (${BALANCE}|उधारी?|हिसाब)${SUM}( debit| dr)?`,
);
const SIDES = [
  ['dr', 'cr'],
  ['debit', 'credit'],
  [
    '(due|baki|udhaa?r|lena|receivable|to (receive|collect)|बाकी|बकाया|उधारी?|लेना)',
    '(advance|adv|jama|dena|payable|to pay|एडवांस|जमा|देना)',
  ],
];

const HEADINGS = {
  name: [
    either(`${PERSON}( का| ka)? (name|naam|नाम)`, `name of (the )?${PERSON}`),
    either('(full )?name', 'naam', 'नाम'),
    either(
      'customers?',
      'party',
      'client',
      'grahak',
      'ग्राहक',
      'पार्टी',
      'particulars',
      'ledger',
      'account',
      'first name',
    ),
  ],
  surname: [either('last name', 'surname')],
  group: [
    either(
      '(party|contact|account) (type|group)',
      '(parent )?group( name)?',
      'under',
      'type',
      'kind of account',
      'खाते की किस्म',
    ),
  ],
  phone: [
    either(`(${PERSON} )?(mobile( phone)?|mob|whatsapp|whats app|cell|मोबाइल)${NUMBER}`),
    either(`(${PERSON} )?(phone|ph|tel|telephone|contact|फोन)${NUMBER}`, 'number', 'नंबर'),
  ],
  gstin: [either(`(${PERSON} )?(gstin|gst|gstin uin|जीएसटी)${NUMBER}`, 'gst identification number( gstin)?')],
  address: [either(`((${PERSON}|billing) )?address( (address|line))?( ?1)?`, 'पता')],
  side: [
    either(
      '(opening )?balance type',
      ...SIDES.map(([due, advance]) => `${due} (or |या )?${advance}|${advance} (or |या )?${due}`),
    ),
  ],
  // What they owe today comes before what they owed when the old book was opened.
  opening: [
    ...RESULTING,
    EARLIER,
    either(`((net|total) )?receivables?${SUM}`, 'to (collect|receive)', 'you (will|ll) get', 'lena', 'लेना'),
    BILLED,
    TOTAL,
  ],
  billed: [THIS_MONTH, BILLED, TOTAL],
  advance: [
    either(`(closing|current) ${BALANCE} (credit|cr)`),
    either(
      `((opening|op) )?${BALANCE} (credit|cr)`,
      `payables?${SUM}`,
      'to pay',
      'you (will|ll) give',
      'dena',
      'देना',
    ),
    ADVANCE,
    PAID,
  ],
};

export type CustomerRole = keyof typeof HEADINGS;

const OWES = 'dr\\.?|debit|due|to receive|to collect|receivable|बाकी|उधार|लेना';
const IS_OWED = 'cr\\.?|credit|advance|to pay|payable|जमा|एडवांस|देना';
const NO_CUSTOMER =
  /^(?!.*customer).*(supplier|vendor|creditor|cash.in.hand|bank (account|od)|(capital|sales|purchase) account|expenses|incomes|duties|assets|liabilities)/;
const SIGNED = new RegExp(`^(?:(₹|rs\\.?|inr) ?)?([-−(])?(.*?)\\)? ?(?:${OWES}|(${IS_OWED}))?$`);

/** Where the payment is the later column, "Due" may be from before it or after. */
const mayPrecede = (due: string, paid: string) =>
  isAmong(RESULTING, due) &&
  !FINAL.test(due) &&
  (RECEIVED.test(paid) || (ADVANCE.test(paid) && /^(total|kul|कुल) /.test(due)));

export const customerList: ListKind<CustomerRole, ListedCustomer> = {
  headings: HEADINGS,
  // In "Total due, Paid, Balance" only the last is what is left.
  misleading(keys) {
    const paid = keys.findIndex((key) => isAmong([PAID, ADVANCE], key));
    const left = paid < 0 ? undefined : keys.slice(paid).find((key) => isAmong(RESULTING, key));
    const before = keys.slice(0, left ? paid : 0).filter((key) => isAmong(RESULTING, key));
    return before.filter((key) => key !== left && !FINAL.test(key)).map((key) => either(key));
  },
  settle({ opening, advance, billed, surname, ...others }, heading) {
    // "Opening balance, Debit, Credit" leaves the sum to the reader.
    const runsOn =
      EARLIER.test(heading('opening')) &&
      billed !== undefined &&
      (advance !== undefined || !/sale|बिक्री/.test(heading('billed')));
    const isGross =
      isAmong([EARLIER, BILLED, TOTAL], heading('opening')) ||
      (mayPrecede(heading('opening'), heading('advance')) && advance! > opening!);
    // In "Total, Advance, Balance" the advance has been taken off already.
    const takenOff = !isGross && isAmong(billed === undefined ? [PAID] : [PAID, ADVANCE], heading('advance'));
    const onlySales = TOTAL.test(heading('opening')) && advance === undefined;
    return {
      ...others,
      ...(runsOn && { billed }),
      ...(surname !== undefined && heading('name') === 'first name' && { surname }),
      ...(opening !== undefined && !onlySales && { opening }),
      ...(advance !== undefined && !takenOff && { advance }),
    };
  },
  isUsable: ({ name }) => name !== undefined,
  unusable: 'sheetNoCustomerColumns',
  reader(column) {
    const threeDecimals = hasThreeDecimals([...column('opening'), ...column('advance')]);
    const inOneRow = fillOneRow(column('opening'), column('advance'));
    const seen = new Map<string, ListedCustomer[]>();
    return (row) => {
      const name = tidyLine([row.read('name', readName), row.read('surname', readName)].join(' '));
      if (!name) throw new AppError('rowNoName');
      within(MAX_LENGTH.customerName, name);
      row.read('group', (cell) => {
        if (NO_CUSTOMER.test(headingKey(cell))) throw new AppError('rowNotCustomer');
      });
      const given = <T>(role: CustomerRole, parse: (text: string) => T) =>
        row.read(role, (cell) => (isNoCode(cell) ? null : parse(wholeDigits(cell))));
      const customer = {
        row: row.number,
        name,
        phone: given('phone', firstPhone),
        gstin: given('gstin', (text) => (/^(urp|urd|un-?registered)$/i.test(text) ? null : parseGstin(text))),
        address: given('address', (text) => within(MAX_LENGTH.address, tidyLines(text))),
        opening: openingBalance(row, threeDecimals, inOneRow),
      };

      const namesakes = seen.get(nameKey(name)) ?? [];
      const person = ({ phone }: ListedCustomer) => ({ name, phone: phone ?? '' });
      const earlier = namesakes.find((one) => isSamePerson(person(one), person(customer)));
      // Even the same amount twice may be two dues, so only a repeat without one is passed over.
      if (
        earlier &&
        (customer.opening || changedFields({ ...earlier, row: row.number }, customer).length > 0)
      ) {
        throw new AppError('rowSameName', { params: { name, row: earlier.row } });
      }
      if (earlier) return null;
      namesakes.push(customer);
      seen.set(nameKey(name), namesakes);
      return customer;
    };
  },
};

const firstPhone = (text: string) => parsePhone(text.split(/[/,;]/)[0]!);

const hasAmount = (cell: Cell = '') => /[1-9१-९]/.test(String(cell));
const fillOneRow = (dues: Cell[], advances: Cell[]) =>
  dues.some((due, at) => hasAmount(due) && hasAmount(advances[at]));

/** Above zero they owe it. A minus sign, brackets, "Cr" or "To pay" make it an advance. */
function openingBalance(
  row: SheetRow<CustomerRole>,
  threeDecimals: boolean,
  inOneRow: boolean,
): number | null {
  function signed(cell: Cell): number | null {
    if (saysNothing(cell)) return null;
    if (/^nil+$/i.test(String(cell))) return 0;
    const [, , minus, figure = '', credit] = SIGNED.exec(searchKey(String(cell).slice(0, 80))) ?? [];
    const paise = readAmount(typeof cell === 'number' ? Math.abs(cell) : figure, threeDecimals);
    return minus || credit ? 0 - paise : paise;
  }
  const [dueHeading, advanceHeading] = [row.heading('opening'), row.heading('advance')];
  const inDoubt = mayPrecede(dueHeading, advanceHeading);
  // A resulting balance has one side. An advance in the same row is a payment, which it counts already.
  const takenOff = inOneRow && !inDoubt && isAmong(RESULTING, dueHeading) && ADVANCE.test(advanceHeading);
  const [due, advance] = [row.read('opening', signed), takenOff ? null : row.read('advance', signed)];
  const billed = isAmong([...RESULTING, BILLED, TOTAL], dueHeading) ? null : row.read('billed', signed);
  if (due === null && advance === null && billed === null) return null;
  if (due && billed && BARE_TOTAL.test(row.heading('billed'))) throw new AppError('rowTotalUnclear');
  if (inDoubt && advance && (inOneRow || RECEIVED.test(advanceHeading))) throw new AppError('rowPaidUnclear');
  // A column headed only "Type" can hold the side too. "Credit" there is a kind of customer.
  const typed = row.read(
    'group',
    (cell) => headingKey(cell) !== 'credit' && either(IS_OWED).test(headingKey(cell)),
  );
  const isAdvance = row.read('side', (cell) => {
    const side = searchKey(String(cell));
    if (either(IS_OWED, 'c').test(side)) return true;
    if (either(OWES, 'd').test(side) || saysNothing(cell)) return false;
    throw new AppError('rowNotSide');
  });
  return (
    ((isAdvance ?? typed) ? 0 - Math.abs(due ?? 0) : (due ?? 0)) + (billed ?? 0) - Math.abs(advance ?? 0)
  );
}
