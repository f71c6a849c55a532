// What a business that buys looks for on a document: its order, where to pay, and the words that the law prescribes.
import type { BankAccount } from '@/domain/business/bank-account';
import { isLiveBill, type Bill } from '@/domain/sales/bill';
import { dueDateOf } from '@/domain/sales/due-date';
import { isPayable, rulesOf } from '@/domain/sales/kinds';
import type { Translate } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { stateWithCode } from './party-view';
import { showsGst } from './summary-view';
import type { BillView, Row } from './types';

const given = (rows: Row[]) => rows.filter(({ value }) => value !== '');

/** Only a seller with a GSTIN has a place of supply. Days of credit count from the bill, so other kinds have no due date. */
export function factsOf(bill: Bill, t: Translate): Row[] {
  const { placeOfSupply, creditDays } = bill;
  const { issuedAs, filedAs } = rulesOf(bill);
  const dueDate = dueDateOf(bill);
  return given([
    { label: t('document.poNumber'), value: bill.poNumber },
    isPayable(bill)
      ? { label: t('document.dueDate'), value: dueDate ? formatDay(dueDate, t) : '' }
      : { label: t('document.creditDays'), value: String(creditDays ?? '') },
    {
      label: t('document.placeOfSupply'),
      value: placeOfSupply && issuedAs ? stateWithCode(placeOfSupply, t) : '',
    },
    { label: t('document.reverseCharge'), value: placeOfSupply && filedAs ? t('document.no') : '' },
  ]);
}

export function declarationOf(bill: Bill, t: Translate): string | null {
  if (bill.seller.scheme === 'composition') return t('document.composition');
  return bill.sez && rulesOf(bill).filedAs ? t('document.sez') : null;
}

/** A tax invoice has three copies (CGST Rule 48), and so has a challan, under other names (Rule 55). */
export function copyLabelsOf(bill: Bill, t: Translate): BillView['copyLabels'] {
  const isChallan = rulesOf(bill).issuedAs === 'challan' && bill.status === 'final';
  if (!isChallan && !(isLiveBill(bill) && showsGst(bill))) return null;
  const names = isChallan ? 'challanCopy' : 'copy';
  return {
    original: t(`document.${names}.original`),
    duplicate: t('document.copy.duplicate'),
    triplicate: t(`document.${names}.triplicate`),
  };
}

/** A credit note sends no goods and sets no terms. */
export function shipToView(bill: Bill, t: Translate): BillView['shipTo'] {
  if (!bill.shipTo || rulesOf(bill).isReturn) return null;
  return { label: t('document.shipTo'), details: bill.shipTo.split('\n') };
}

export function termsView(bill: Bill, t: Translate): BillView['terms'] {
  if (!bill.seller.terms || rulesOf(bill).isReturn) return null;
  return { label: t('document.terms'), lines: bill.seller.terms.split('\n') };
}

export function bankView(account: BankAccount, t: Translate): BillView['bank'] {
  if (!account.accountNumber) return null;
  const fields = ['accountHolder', 'accountNumber', 'ifsc', 'bankName'] as const;
  return {
    label: t('document.bank.title'),
    rows: given(fields.map((field) => ({ label: t(`document.bank.${field}`), value: account[field] }))),
  };
}
