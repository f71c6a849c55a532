import { formatMoney } from '@/domain/base/format';
import { NO_ARTWORK, type Artwork, type Payee } from '@/domain/business/business';
import { lookOf } from '@/domain/business/look';
import { isLiveBill, titleOf, type Bill, type Title } from '@/domain/sales/bill';
import { isPayable, isWithSupplier, rulesOf } from '@/domain/sales/kinds';
import { billWords } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { wordsFor } from '@/i18n/roles';
import { isolated } from './isolated';
import { itemTable, lineViews } from './line-view';
import { buyerView, sellerView } from './party-view';
import { balanceView, paymentView, tabView } from './payment-view';
import { slipView } from './slip-view';
import { narrowSummary, taxTable, wideSummary } from './summary-view';
import { supplierParts } from './supplier-view';
import { bankView, copyLabelsOf, declarationOf, factsOf, shipToView, termsView } from './trade-view';
import type { BillView } from './types';

export type { BillView };

const NUMBER_LABELS: Partial<Record<Title, 'bill' | 'invoice'>> = {
  bill: 'bill',
  billOfSupply: 'bill',
  taxInvoice: 'invoice',
  invoiceCumBillOfSupply: 'invoice',
};

/** The one view from which the preview, the page and the message are drawn. It only reads stored figures. */
export function billView(stored: Bill, payee: Payee, { logo, signature }: Artwork = NO_ARTWORK): BillView {
  const bill = isolated(stored);
  const t = wordsFor(rulesOf(bill).role, billWords({ billLanguage: bill.language }));
  const { seller, status } = bill;
  const number = bill.number ?? t('document.draft');
  const lines = lineViews(bill, t);
  const asksForMoney = isLiveBill(bill) && !isWithSupplier(bill) && bill.owed > 0;
  const view: BillView = {
    language: t.tag(),
    look: lookOf(bill),
    fileName: `${number} ${stored.seller.name}`,
    title: t(`document.title.${titleOf(bill)}`),
    copyLabels: copyLabelsOf(bill, t),
    number,
    date: formatDay(bill.date, t),
    against:
      bill.against &&
      t('document.against', { number: bill.against.number, date: formatDay(bill.against.date, t) }),
    stamp: status === 'final' ? null : t(`document.stamp.${status}`),
    declaration: declarationOf(bill, t),
    logo,
    seller: sellerView(seller, t),
    buyer: buyerView(
      bill.customerName || t('common.cashCustomer'),
      { address: bill.customerAddress, phone: bill.customerPhone, gstin: bill.customerGstin },
      t,
    ),
    buyerCaption: null,
    shipTo: shipToView(bill, t),
    facts: factsOf(bill, t),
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
    payment: asksForMoney ? paymentView(payee, bill.owed, number, t) : null,
    bank: asksForMoney ? isolated(bankView(payee, t)) : null,
    terms: termsView(bill, t),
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
  return isWithSupplier(bill) ? { ...view, ...supplierParts(bill, view, t) } : view;
}
