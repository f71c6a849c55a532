import { formatMoney } from '@/domain/base/format';
import { NO_ARTWORK, type Artwork, type Payee } from '@/domain/business/business';
import { lookOf } from '@/domain/business/look';
import { isLiveBill, titleOf, type Bill, type Title } from '@/domain/sales/bill';
import { isPayable, KIND_RULES } from '@/domain/sales/kinds';
import { billWords, type Translate } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { itemTable, lineViews } from './line-view';
import { buyerView, sellerView, stateWithCode } from './party-view';
import { balanceView, paymentView, tabView } from './payment-view';
import { slipView } from './slip-view';
import { narrowSummary, showsGst, taxTable, wideSummary } from './summary-view';
import type { BillView, Row } from './types';

export type { BillView };

const NUMBER_LABELS: Partial<Record<Title, 'bill' | 'invoice'>> = {
  bill: 'bill',
  billOfSupply: 'bill',
  taxInvoice: 'invoice',
  invoiceCumBillOfSupply: 'invoice',
};

/** The one view from which the preview, the page and the message are drawn. It only reads stored figures. */
export function billView(bill: Bill, payee: Payee, { logo, signature }: Artwork = NO_ARTWORK): BillView {
  const t = billWords({ billLanguage: bill.language });
  const { seller, status } = bill;
  const number = bill.number ?? t('document.draft');
  const lines = lineViews(bill, t);
  return {
    language: t.tag(),
    look: lookOf(bill),
    fileName: `${number} ${seller.name}`,
    title: t(`document.title.${titleOf(bill)}`),
    copyLabels: isLiveBill(bill) && showsGst(bill) ? copyLabels(t) : null,
    number,
    date: formatDay(bill.date, t),
    against:
      bill.against &&
      t('document.against', { number: bill.against.number, date: formatDay(bill.against.date, t) }),
    stamp: status === 'final' ? null : t(`document.stamp.${status}`),
    declaration: seller.scheme === 'composition' ? t('document.composition') : null,
    logo,
    seller: sellerView(seller, t),
    buyer: buyerView(
      bill.customerName || t('common.cashCustomer'),
      { address: bill.customerAddress, phone: bill.customerPhone, gstin: bill.customerGstin },
      t,
    ),
    shipTo: null,
    facts: facts(bill, t),
    lines,
    ...narrowSummary(bill, t),
    wide: { items: itemTable(bill, t), taxes: taxTable(bill, t), ...wideSummary(bill, t) },
    slip: slipView(bill, t),
    total: { label: t('document.total'), value: formatMoney(bill.grandTotal) },
    balance: isLiveBill(bill) ? balanceView(bill, t) : null,
    tab: isLiveBill(bill) ? tabView(bill, t) : null,
    amountInWords: t.amountInWords(bill.grandTotal),
    notes: bill.notes || null,
    footer: seller.footer || null,
    payment: isLiveBill(bill) && bill.owed > 0 ? paymentView(payee, bill.owed, number, t) : null,
    bank: null,
    terms: null,
    signatory:
      seller.gstin || signature
        ? {
            signedFor: t('document.signedFor', { name: seller.name }),
            signature,
            caption: t('document.signatory'),
          }
        : null,
    labels: {
      number: t(`document.number.${NUMBER_LABELS[titleOf(bill)] ?? 'other'}`),
      date: t('document.date'),
      buyer: t(isPayable(bill) ? 'document.billedTo' : 'document.issuedTo'),
      amountInWords: t('document.amountInWords'),
      notes: t('document.notes'),
    },
  };
}

const copyLabels = (t: Translate) => ({
  original: t('document.copy.original'),
  duplicate: t('document.copy.duplicate'),
  triplicate: t('document.copy.triplicate'),
});

/** Only a seller with a GSTIN has a place of supply. */
function facts({ placeOfSupply, kind }: Bill, t: Translate): Row[] {
  if (!placeOfSupply || !KIND_RULES[kind].filedAs) return [];
  return [
    { label: t('document.placeOfSupply'), value: stateWithCode(placeOfSupply, t) },
    { label: t('document.reverseCharge'), value: t('document.no') },
  ];
}
