import { isSamePerson, nameKey } from '@/domain/customer';
import { AppError } from '@/domain/errors';
import { parsePhone, within } from '@/domain/fields';
import { parseGstin } from '@/domain/gstin';
import { MAX_LENGTH } from '@/domain/limits';
import { changedFields, type ListedCustomer } from '@/domain/list-import';
import { searchKey, tidyLines } from '@/domain/text';
import { hasThreeDecimals, readAmount, readName, saysNothing, wholeDigits } from './cells';
import { either, type ListKind, type SheetRow } from './layout';
import type { Cell } from './sheet';

const PERSON = '(customers?|party|client|contact|ledger|account|display|grahak|ग्राहक|पार्टी)';
const NUMBER = '( (no|number|num|नंबर|नं))?';

const HEADINGS = {
  name: [
    either(`${PERSON}( का| ka)? (name|naam|नाम)`, `name of (the )?${PERSON}`),
    either('(full )?name', 'naam', 'नाम'),
    either('customers?', 'party', 'client', 'grahak', 'ग्राहक', 'पार्टी', 'particulars'),
  ],
  phone: [
    either(`(${PERSON} )?(mobile( phone)?|mob|whatsapp|whats app|cell|मोबाइल)${NUMBER}`),
    either(`(${PERSON} )?(phone|ph|tel|telephone|contact|फोन)${NUMBER}`, 'number', 'नंबर'),
  ],
  gstin: [either(`(${PERSON} )?(gstin|gst|gstin uin|जीएसटी)${NUMBER}`, 'gst identification number( gstin)?')],
  address: [either(`((${PERSON}|billing) )?address`, 'पता')],
  opening: [
    either('(opening|op) (balance|bal)( amount)?', '(शुरुआती|पिछला|पुराना) (बकाया|बाकी|उधार|हिसाब)'),
    either(
      '((closing|current|old|previous|net|total) )?(balance|bal|dues?|outstanding|pending|receivables?|udhaar|udhar|baki|baaki)( (amount|balance|due))?',
      '(बकाया|बाकी|उधार|बैलेंस)( रकम| राशि)?',
      'amount( due)?',
      'to (collect|receive)',
      'you will get',
    ),
  ],
  advance: [either('(advance|payables?)( (amount|balance))?', 'to pay', 'you will give', 'जमा', 'एडवांस')],
  side: [
    either(
      '(opening )?balance type',
      'dr cr',
      'cr dr',
      'debit credit',
      'to (receive|collect) to pay',
      'to pay to (receive|collect)',
    ),
  ],
};

export type CustomerRole = keyof typeof HEADINGS;

const OWES = 'dr\\.?|debit|due|to receive|to collect|receivable|बाकी|उधार|लेना';
const IS_OWED = 'cr\\.?|credit|advance|to pay|payable|जमा|एडवांस|देना';
const SIGNED = new RegExp(`^(?:(₹|rs\\.?|inr) ?)?([-−(])?(.*?)\\)? ?(?:${OWES}|(${IS_OWED}))?$`);

export const customerList: ListKind<CustomerRole, ListedCustomer> = {
  headings: HEADINGS,
  isUsable: ({ name }) => name !== undefined,
  unusable: 'sheetNoCustomerColumns',
  reader(column) {
    const threeDecimals = hasThreeDecimals([...column('opening'), ...column('advance')]);
    const seen = new Map<string, ListedCustomer[]>();
    return (row) => {
      const name = row.read('name', (cell) => within(MAX_LENGTH.customerName, readName(cell)));
      if (!name) throw new AppError('rowNoName');
      const given = <T>(role: CustomerRole, parse: (text: string) => T) =>
        row.read(role, (cell) => (saysNothing(cell) ? null : parse(wholeDigits(cell))));
      const customer = {
        row: row.number,
        name,
        phone: given('phone', parsePhone),
        gstin: given('gstin', parseGstin),
        address: given('address', (text) => within(MAX_LENGTH.address, tidyLines(text))),
        opening: openingBalance(row, threeDecimals),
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

/** Above zero they owe it. A minus sign, brackets, "Cr" or "To pay" make it an advance. */
function openingBalance(row: SheetRow<CustomerRole>, threeDecimals: boolean): number | null {
  function signed(cell: Cell): number | null {
    if (saysNothing(cell)) return null;
    const [, , minus, figure = '', credit] = SIGNED.exec(searchKey(String(cell).slice(0, 80))) ?? [];
    const paise = readAmount(typeof cell === 'number' ? Math.abs(cell) : figure, threeDecimals);
    return minus || credit ? 0 - paise : paise;
  }
  const [due, advance] = [row.read('opening', signed), row.read('advance', signed)];
  if (due === null && advance === null) return null;
  const isAdvance = row.read('side', (cell) => {
    const side = searchKey(String(cell));
    if (either(IS_OWED).test(side)) return true;
    if (either(OWES).test(side) || saysNothing(cell)) return false;
    throw new AppError('rowNotSide');
  });
  return (isAdvance ? 0 - Math.abs(due ?? 0) : (due ?? 0)) - Math.abs(advance ?? 0);
}
