// Works out a customer's opening balance from the columns of their row.
import { AppError, attempt } from '@/domain/base/errors';
import { searchKey } from '@/domain/base/text';
import { moneyExample, type Ask, type Reading } from '@/domain/importing/questions';
import { anyHeading, headingKey, matchesAny } from '@/domain/scanning/price-list-headings';
import { meansEmpty, readAmount } from '@/exchange/sheets/cells';
import type { SheetRow } from '@/exchange/sheets/layout';
import type { Cell } from '@/exchange/sheets/sheet';
import {
  ADVANCE,
  BARE_TOTAL,
  BILLED,
  mayBeBeforePayment,
  NET_BALANCE,
  RECEIVED,
  TO_PAY,
  TOTAL,
  type CustomerRole,
} from './customer-headings';

type Row = SheetRow<CustomerRole>;

const OWES = 'dr\\.?|debit|due|to receive|to collect|receivable|बाकी|उधार|लेना';
const IS_OWED = 'cr\\.?|credit|advance|to pay|payable|जमा|एडवांस|देना';
const SIGNED = new RegExp(`^(?:(₹|rs\\.?|inr) ?)?([-−(])?(.*?)\\)? ?(?:${OWES}|(${IS_OWED}))?$`);

const [MEANS_ADVANCE, MEANS_DUE] = [anyHeading(IS_OWED, 'c'), anyHeading(OWES, 'd')];

/** A minus sign, brackets, "Cr" or "To pay" make it an advance. */
function signed(cell: Cell): number | null {
  if (meansEmpty(cell)) return null;
  if (/^nil+$/i.test(String(cell))) return 0;
  const [, , minus, figure = '', credit] = SIGNED.exec(searchKey(String(cell).slice(0, 80))) ?? [];
  const paise = readAmount(typeof cell === 'number' ? Math.abs(cell) : figure);
  return minus || credit ? 0 - paise : paise;
}

function isAdvance(cell: Cell): boolean {
  const side = searchKey(String(cell));
  if (!MEANS_ADVANCE.test(side) && !MEANS_DUE.test(side) && !meansEmpty(cell))
    throw new AppError('rowNotSide');
  return MEANS_ADVANCE.test(side);
}

/** A column headed only "Type" may say due or advance too. But "Credit" there means a customer who buys on credit. */
const isTypedAdvance = (cell: Cell) =>
  !/^c(redit)?$/.test(headingKey(cell)) && MEANS_ADVANCE.test(headingKey(cell));

const hasAmount = (cell: Cell = '') => /[1-9१-९]/.test(String(cell));

/** Makes the reader of balances, which are positive when the customer owes them. One bad cell leaves no balance. */
export function balanceReader(column: (role: CustomerRole) => Cell[], ask: Ask) {
  const dues = column('opening');
  const someRowHasBoth = column('advance').some((advance, at) => hasAmount(advance) && hasAmount(dues[at]));

  const owed = dues.filter((cell) => hasAmount(cell));
  const hasAdvances = column('advance').some((cell) => hasAmount(cell));
  // Some khata apps write every due with a minus.
  const allHaveMinus =
    owed.length > 1 && !hasAdvances && owed.every((cell) => /^[^\d]*[-−]/.test(String(cell)));

  /** Whether what reads as an advance is a due. A list of nothing but advances is more likely a list of dues. */
  function isTurnedRound(row: Row, name: string, balance: number): boolean {
    const onlyToPay = dues.length === 0 && TO_PAY.test(row.heading('advance'));
    if (balance >= 0 || !(onlyToPay || (allHaveMinus && !row.heading('side')))) return false;
    const example = moneyExample(name, -balance);
    const readings: Reading<'whoOwes'>[] = [
      { answer: 'theyOwe', example },
      { answer: 'youOwe', example },
    ];
    return answered(ask('whoOwes', () => ({ readings }))) === 'theyOwe';
  }

  /** A net balance is a due or an advance, never both. So an advance beside one is a payment, and is likely counted. */
  function isCounted(row: Row, name: string, due: number, paid: number): boolean {
    const [dueHeading, paidHeading] = [row.heading('opening'), row.heading('advance')];
    if (!matchesAny(NET_BALANCE, dueHeading)) return false;
    const inDoubt = mayBeBeforePayment(dueHeading, paidHeading);
    if (!RECEIVED.test(paidHeading) && !(someRowHasBoth && ADVANCE.test(paidHeading))) return false;
    const answer = ask('paid', () => ({
      readings: [
        { answer: 'paidCounted', example: moneyExample(name, due) },
        { answer: 'paidToSubtract', example: moneyExample(name, due - paid) },
      ],
      usual: inDoubt ? undefined : 'paidCounted',
    }));
    return answered(answer) === 'paidCounted';
  }

  const isIncluded = (name: string, earlier: number, total: number): boolean =>
    answered(
      ask('total', () => ({
        readings: [
          { answer: 'totalIncludes', example: moneyExample(name, total) },
          { answer: 'totalAdds', example: moneyExample(name, earlier + total) },
        ],
      })),
    ) === 'totalIncludes';

  return (row: Row, name: string): number | null => {
    let isWhole = true;
    function read<T>(role: CustomerRole, parse: (cell: Cell) => T) {
      if (attempt(() => row.read(role, parse)) instanceof AppError) isWhole = false;
      return row.optional(role, parse);
    }
    const isNet = () => matchesAny([...NET_BALANCE, BILLED, TOTAL], row.heading('opening'));
    const [figure, advance] = [read('opening', signed), read('advance', signed)];
    const billed = row.heading('billed') && isNet() ? null : read('billed', signed);
    const turned = read('side', isAdvance) ?? row.read('group', isTypedAdvance);
    if (!isWhole || (figure === null && advance === null && billed === null)) return null;

    const due = turned ? 0 - Math.abs(figure ?? 0) : (figure ?? 0);
    const paid = advance && !isCounted(row, name, due, Math.abs(advance)) ? Math.abs(advance) : 0;
    if (due && billed && BARE_TOTAL.test(row.heading('billed')) && isIncluded(name, due, billed - paid))
      return billed - paid;
    const balance = due + (billed ?? 0) - paid;
    return isTurnedRound(row, name, balance) ? -balance : balance;
  };
}

function answered<Answer>(answer: Answer | null): Answer {
  if (answer === null) throw new AppError('rowAwaitsAnswer');
  return answer;
}
