import { joinWithDots } from '@/domain/base/format';
import type { Bill } from '@/domain/sales/bill';
import { rulesOf } from '@/domain/sales/kinds';
import type { Translate } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import type { BillView } from './types';

/** Where a purchase or its return differs from a sale's `view`. Nothing that is meant for customers goes on it. */
export function supplierParts(bill: Bill, view: BillView, t: Translate): Partial<BillView> {
  const { against, supplierNumber } = bill;
  const { isReturn } = rulesOf(bill);
  const party = t(isReturn ? 'document.issuedTo' : 'purchases.document.from');
  const references = joinWithDots(
    against && t('purchases.document.against', { number: against.number, date: formatDay(against.date, t) }),
    supplierNumber && t('purchases.document.theirNumber', { number: supplierNumber }),
  );
  return {
    against: references || null,
    buyerCaption: party,
    labels: { ...view.labels, buyer: party },
    signatory: isReturn ? view.signatory : null,
    copyLabels: null,
    declaration: null,
    tab: null,
    terms: null,
    footer: null,
  };
}
