// The headings of a customer list's columns, and which of them make up the balance.
import { anyHeading, matchesAny } from '@/domain/scanning/price-list-headings';
import type { ListHeadings } from '@/exchange/sheets/layout';

const PERSON = '(customers?|party|client|contact|ledger|account|display|firm|grahak|ग्राहक|पार्टी)';
const NUMBER = '( (no|number|num|नंबर|नं))?';

export const BALANCE = '(balance|bal|dues?|outstanding|pending|baki|baaki|बकाया|बाकी|बैलेंस|शेष)';
const SUM = '( (amount|amt|balance|due|रकम|राशि))?';
const IN_ALL = '((total|kul|कुल) )?';
/** Headings for what was sold to the customer, of which some may have been paid. */
export const BILLED = anyHeading(
  `${IN_ALL}(udhaa?ri?|उधारी?|नामे|debit|dr)${SUM}`,
  '(bill )?(amount|amt)',
  'रकम',
  'राशि',
);
const THIS_MONTH = anyHeading('(this|current) month( s)?( (bill|amount|amt|total))?', 'इस महीने( का)?( बिल)?');
export const BARE_TOTAL = anyHeading('(total|kul|कुल)( (amount|amt|रकम|राशि))?');
export const TOTAL = anyHeading(
  BARE_TOTAL.source,
  `${IN_ALL}(bill|billed|sales?|invoiced|बिल|बिक्री)( (amount|amt|value|रकम|राशि))?`,
  '(invoice|order) (amount|amt|value)',
);
export const RECEIVED = anyHeading(`(paid|received)${SUM}`, 'amount (paid|received)');
/** Headings for payments. They are subtracted from what was billed, but never from a net balance. */
const PAID = anyHeading(RECEIVED.source, `(credit|cr)${SUM}`);
/** Headings that mean either a payment or an advance held for the customer, depending on the other columns. */
export const ADVANCE = anyHeading(`(advance|jama|जमा|एडवांस( या जमा)?)${SUM}`);
/** Headings for the net balance: what is left once every payment is counted. */
export const NET_BALANCE = [
  anyHeading(`(closing|current|net|total|kul|कुल) ${BALANCE}${SUM}( debit| dr)?`),
  anyHeading(`${BALANCE}${SUM}( debit| dr)?`, 'amount due'),
];
const STILL = '( (hai|h|baki|है|हैं|बाकी))?';
/** Beside a column of dues these head advances. Alone, they do not say who is to pay. */
export const TO_PAY = anyHeading(`payables?${SUM}`, 'to pay', `(dena|देना)${STILL}`);
const FINAL = /^(closing|current|net) /;
export const OPENING_BALANCE = anyHeading(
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

const CUSTOMER_HEADINGS = {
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
  middleName: [anyHeading('middle name')],
  /** The name, in a row that has no person's. */
  organisation: [anyHeading('(organi[sz]ation|company|business|shop)( 1)?( name)?')],
  surname: [anyHeading('last name', 'surname')],
  group: [anyHeading('(party|contact|account) (type|group)', '(parent )?group( name)?', 'under', 'type')],
  phone: [
    anyHeading(`(${PERSON} )?(mobile( phone)?|mob|whatsapp|whats app|cell|मोबाइल)${NUMBER}`),
    anyHeading(`(${PERSON} )?(phone|ph|tel|telephone|contact|फोन)${NUMBER}`, 'number', 'नंबर'),
  ],
  /** The phone, in a row that has no other. It is found by its cells. */
  otherPhone: [],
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
      `(lena|लेना)${STILL}`,
    ),
    BILLED,
    TOTAL,
  ],
  billed: [THIS_MONTH, BILLED, TOTAL],
  advance: [
    anyHeading(`(closing|current) ${BALANCE} (credit|cr)`),
    anyHeading(`((opening|op) )?${BALANCE} (credit|cr)`, TO_PAY.source, 'you (will|ll) give'),
    ADVANCE,
    PAID,
  ],
};

export type CustomerRole = keyof typeof CUSTOMER_HEADINGS;

/** Whether a heading such as "Due" could be the amount before the payment in a later column, as well as after it. */
export const mayBeBeforePayment = (due: string, paid: string) =>
  matchesAny(NET_BALANCE, due) &&
  !FINAL.test(due) &&
  (RECEIVED.test(paid) || (ADVANCE.test(paid) && /^(total|kul|कुल) /.test(due)));

export const customerHeadings: ListHeadings<CustomerRole> = {
  headings: CUSTOMER_HEADINGS,
  // In "Total due, Paid, Balance" only the last is what is left.
  misleading(keys) {
    const paid = keys.findIndex((key) => matchesAny([PAID, ADVANCE], key));
    const left = paid < 0 ? undefined : keys.slice(paid).find((key) => matchesAny(NET_BALANCE, key));
    const before = keys.slice(0, left ? paid : 0).filter((key) => matchesAny(NET_BALANCE, key));
    return before.filter((key) => key !== left && !FINAL.test(key)).map((key) => anyHeading(key));
  },
  settle({ opening, advance, billed, middleName, surname, ...others }, heading) {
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
      ...(heading('name') === 'first name' && middleName !== undefined && { middleName }),
      ...(heading('name') === 'first name' && surname !== undefined && { surname }),
      ...(opening !== undefined && !onlySales && { opening }),
      ...(advance !== undefined && !alreadySubtracted && { advance }),
    };
  },
  isUsable: ({ name }) => name !== undefined,
};
