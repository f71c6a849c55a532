import { AppError } from '@/domain/base/errors';
import { parsePhone, checkLength } from '@/domain/base/fields';
import { MAX_LENGTH } from '@/domain/base/limits';
import { searchKey, tidyLine, tidyLines } from '@/domain/base/text';
import { parseBuyerGstin } from '@/domain/gst/gstin';
import { changedFields, type ListedCustomer } from '@/domain/importing/plan-changes';
import { isSamePerson, nameKey } from '@/domain/parties/customer';
import { anyHeading, headingKey, matchesAny } from '@/domain/scanning/price-list-headings';
import {
  hasThreeDecimals,
  meansEmptyOrZero,
  readAmount,
  readName,
  meansEmpty,
  readLongNumber,
} from '@/exchange/sheets/cells';
import type { ListKind, SheetRow } from '@/exchange/sheets/layout';
import type { Cell } from '@/exchange/sheets/sheet';

const PERSON = '(customers?|party|client|contact|ledger|account|display|firm|grahak|ग्राहक|पार्टी)';
const NUMBER = '( (no|number|num|नंबर|नं))?';

const BALANCE = '(balance|bal|dues?|outstanding|pending|baki|baaki|बकाया|बाकी|बैलेंस|शेष)';
const SUM = '( (amount|amt|balance|due|रकम|राशि))?';
const IN_ALL = '((total|kul|कुल) )?';
/** Headings for what was sold to the customer, of which some may have been paid. */
const BILLED = anyHeading(
  `${IN_ALL}(udhaa?ri?|उधारी?|नामे|debit|dr)${SUM}`,
  '(bill )?(amount|amt)',
  'रकम',
  'राशि',
);
const THIS_MONTH = anyHeading('(this|current) month( s)?( (bill|amount|amt|total))?', 'इस महीने( का)?( बिल)?');
const BARE_TOTAL = anyHeading('(total|kul|कुल)( (amount|amt|रकम|राशि))?');
const TOTAL = anyHeading(
  BARE_TOTAL.source,
  `${IN_ALL}(bill|billed|sales?|invoiced|बिल|बिक्री)( (amount|amt|value|रकम|राशि))?`,
  '(invoice|order) (amount|amt|value)',
);
const RECEIVED = anyHeading(`(paid|received)${SUM}`, 'amount (paid|received)');
/** Headings for payments. They are subtracted from what was billed, but never from a net balance. */
const PAID = anyHeading(RECEIVED.source, `(credit|cr)${SUM}`);
/** Headings that mean either a payment or an advance held for the customer, depending on the other columns. */
const ADVANCE = anyHeading(`(advance|jama|जमा|एडवांस( या जमा)?)${SUM}`);
/** Headings for the net balance: what is left once every payment is counted. */
const NET_BALANCE = [
  anyHeading(`(closing|current|net|total|kul|कुल) ${BALANCE}${SUM}( debit| dr)?`),
  anyHeading(`${BALANCE}${SUM}( debit| dr)?`, 'amount due'),
];
const FINAL = /^(closing|current|net) /;
const OPENING_BALANCE = anyHeading(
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
    anyHeading(`${PERSON}( का| ka)? (name|naam|नाम)`, `name of (the )?${PERSON}`),
    anyHeading('(full )?name', 'naam', 'नाम'),
    anyHeading(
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
  surname: [anyHeading('last name', 'surname')],
  group: [
    anyHeading(
      '(party|contact|account) (type|group)',
      '(parent )?group( name)?',
      'under',
      'type',
      'kind of account',
      'खाते की किस्म',
    ),
  ],
  phone: [
    anyHeading(`(${PERSON} )?(mobile( phone)?|mob|whatsapp|whats app|cell|मोबाइल)${NUMBER}`),
    anyHeading(`(${PERSON} )?(phone|ph|tel|telephone|contact|फोन)${NUMBER}`, 'number', 'नंबर'),
  ],
  gstin: [
    anyHeading(`(${PERSON} )?(gstin|gst|gstin uin|जीएसटी)${NUMBER}`, 'gst identification number( gstin)?'),
  ],
  address: [anyHeading(`((${PERSON}|billing) )?address( (address|line))?( ?1)?`, 'पता')],
  side: [
    anyHeading(
      '(opening )?balance type',
      ...SIDES.map(([due, advance]) => `${due} (or |या )?${advance}|${advance} (or |या )?${due}`),
    ),
  ],
  // The opening balance here. What the customer owes today is preferred to the old book's own opening balance.
  opening: [
    ...NET_BALANCE,
    OPENING_BALANCE,
    anyHeading(
      `((net|total) )?receivables?${SUM}`,
      'to (collect|receive)',
      'you (will|ll) get',
      'lena',
      'लेना',
    ),
    BILLED,
    TOTAL,
  ],
  billed: [THIS_MONTH, BILLED, TOTAL],
  advance: [
    anyHeading(`(closing|current) ${BALANCE} (credit|cr)`),
    anyHeading(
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

/** Whether a heading such as "Due" could be the amount before the payment in a later column, as well as after it. */
const mayBeBeforePayment = (due: string, paid: string) =>
  matchesAny(NET_BALANCE, due) &&
  !FINAL.test(due) &&
  (RECEIVED.test(paid) || (ADVANCE.test(paid) && /^(total|kul|कुल) /.test(due)));

export const customerList: ListKind<CustomerRole, ListedCustomer> = {
  headings: HEADINGS,
  // In "Total due, Paid, Balance" only the last is what is left.
  misleading(keys) {
    const paid = keys.findIndex((key) => matchesAny([PAID, ADVANCE], key));
    const left = paid < 0 ? undefined : keys.slice(paid).find((key) => matchesAny(NET_BALANCE, key));
    const before = keys.slice(0, left ? paid : 0).filter((key) => matchesAny(NET_BALANCE, key));
    return before.filter((key) => key !== left && !FINAL.test(key)).map((key) => anyHeading(key));
  },
  settle({ opening, advance, billed, surname, ...others }, heading) {
    // With "Opening balance, Debit, Credit" there is no closing balance, so the columns must be added up.
    const needsAddingUp =
      OPENING_BALANCE.test(heading('opening')) &&
      billed !== undefined &&
      (advance !== undefined || !/sale|बिक्री/.test(heading('billed')));
    const isGross =
      matchesAny([OPENING_BALANCE, BILLED, TOTAL], heading('opening')) ||
      (mayBeBeforePayment(heading('opening'), heading('advance')) && advance! > opening!);
    // In "Total, Advance, Balance" the advance has been taken off already.
    const alreadySubtracted =
      !isGross && matchesAny(billed === undefined ? [PAID] : [PAID, ADVANCE], heading('advance'));
    const onlySales = TOTAL.test(heading('opening')) && advance === undefined;
    return {
      ...others,
      ...(needsAddingUp && { billed }),
      ...(surname !== undefined && heading('name') === 'first name' && { surname }),
      ...(opening !== undefined && !onlySales && { opening }),
      ...(advance !== undefined && !alreadySubtracted && { advance }),
    };
  },
  isUsable: ({ name }) => name !== undefined,
  unusable: 'sheetNoCustomerColumns',
  reader(column) {
    const threeDecimals = hasThreeDecimals([...column('opening'), ...column('advance')]);
    const someRowHasBoth = anyRowHasBoth(column('opening'), column('advance'));
    const seen = new Map<string, ListedCustomer[]>();
    return (row) => {
      const name = tidyLine([row.read('name', readName), row.read('surname', readName)].join(' '));
      if (!name) throw new AppError('rowNoName');
      checkLength(MAX_LENGTH.customerName, name);
      row.read('group', (cell) => {
        if (NO_CUSTOMER.test(headingKey(cell))) throw new AppError('rowNotCustomer');
      });
      const given = <T>(role: CustomerRole, parse: (text: string) => T) =>
        row.read(role, (cell) => (meansEmptyOrZero(cell) ? null : parse(readLongNumber(cell))));
      const customer = {
        row: row.number,
        name,
        phone: given('phone', firstPhone),
        gstin: given('gstin', (text) =>
          /^(urp|urd|un-?registered)$/i.test(text) ? null : parseBuyerGstin(text),
        ),
        address: given('address', (text) => checkLength(MAX_LENGTH.address, tidyLines(text))),
        opening: openingBalance(row, threeDecimals, someRowHasBoth),
      };

      const sameNamed = seen.get(nameKey(name)) ?? [];
      const person = ({ phone }: ListedCustomer) => ({ name, phone: phone ?? '' });
      const earlier = sameNamed.find((one) => isSamePerson(person(one), person(customer)));
      // Even the same amount twice may be two dues, so a repeated customer is skipped only if the row has no amount.
      if (
        earlier &&
        (customer.opening || changedFields({ ...earlier, row: row.number }, customer).length > 0)
      ) {
        throw new AppError('rowSameName', { params: { name, row: earlier.row } });
      }
      if (earlier) return null;
      sameNamed.push(customer);
      seen.set(nameKey(name), sameNamed);
      return customer;
    };
  },
};

const firstPhone = (text: string) => parsePhone(text.split(/[/,;]/)[0]!);

const hasAmount = (cell: Cell = '') => /[1-9१-९]/.test(String(cell));
const anyRowHasBoth = (dues: Cell[], advances: Cell[]) =>
  dues.some((due, at) => hasAmount(due) && hasAmount(advances[at]));

/** Positive when the customer owes it. A minus sign, brackets, "Cr" or "To pay" make it an advance. */
function openingBalance(
  row: SheetRow<CustomerRole>,
  threeDecimals: boolean,
  someRowHasBoth: boolean,
): number | null {
  function signed(cell: Cell): number | null {
    if (meansEmpty(cell)) return null;
    if (/^nil+$/i.test(String(cell))) return 0;
    const [, , minus, figure = '', credit] = SIGNED.exec(searchKey(String(cell).slice(0, 80))) ?? [];
    const paise = readAmount(typeof cell === 'number' ? Math.abs(cell) : figure, threeDecimals);
    return minus || credit ? 0 - paise : paise;
  }
  const [dueHeading, advanceHeading] = [row.heading('opening'), row.heading('advance')];
  const inDoubt = mayBeBeforePayment(dueHeading, advanceHeading);
  // A net balance is a due or an advance, never both. So an advance beside a due is a payment that is already counted.
  const alreadySubtracted =
    someRowHasBoth && !inDoubt && matchesAny(NET_BALANCE, dueHeading) && ADVANCE.test(advanceHeading);
  const [due, advance] = [
    row.read('opening', signed),
    alreadySubtracted ? null : row.read('advance', signed),
  ];
  const billed = matchesAny([...NET_BALANCE, BILLED, TOTAL], dueHeading) ? null : row.read('billed', signed);
  if (due === null && advance === null && billed === null) return null;
  if (due && billed && BARE_TOTAL.test(row.heading('billed'))) throw new AppError('rowTotalUnclear');
  if (inDoubt && advance && (someRowHasBoth || RECEIVED.test(advanceHeading)))
    throw new AppError('rowPaidUnclear');
  // A column headed only "Type" may say due or advance too. But "Credit" there means a customer who buys on credit.
  const typed = row.read(
    'group',
    (cell) => headingKey(cell) !== 'credit' && anyHeading(IS_OWED).test(headingKey(cell)),
  );
  const isAdvance = row.read('side', (cell) => {
    const side = searchKey(String(cell));
    if (anyHeading(IS_OWED, 'c').test(side)) return true;
    if (anyHeading(OWES, 'd').test(side) || meansEmpty(cell)) return false;
    throw new AppError('rowNotSide');
  });
  return (
    ((isAdvance ?? typed) ? 0 - Math.abs(due ?? 0) : (due ?? 0)) + (billed ?? 0) - Math.abs(advance ?? 0)
  );
}
