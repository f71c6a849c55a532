import { titleOf, type Bill } from '@/domain/bill';
import { NO_ARTWORK, type Artwork, type Payee, type Seller } from '@/domain/company';
import { formatMoney, formatPhone } from '@/domain/format';
import type { StateCode } from '@/domain/states';
import { searchKey } from '@/domain/text';
import { billWords, type Translate } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { briefLines, itemTable, lineViews } from './line-view';
import { balanceView, paymentView } from './payment-view';
import { narrowSummary, showsGst, taxTable, wideSummary } from './summary-view';
import type { BillView, Party, Row } from './view-types';

export type { BillView };

/** The one view from which the preview, the page and the message are drawn. It only reads stored figures. */
export function billView(bill: Bill, payee: Payee, { logo, signature }: Artwork = NO_ARTWORK): BillView {
  const t = billWords(payee);
  const { seller, status } = bill;
  const number = bill.number ?? t('document.draft');
  const lines = lineViews(bill, t);
  return {
    language: t.tag(),
    fileName: `${number} ${seller.name}`,
    title: t(`document.title.${titleOf(bill)}`),
    copyLabels: isIssuedBill(bill) && showsGst(bill) ? copyLabels(t) : null,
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
    facts: facts(bill, t),
    lines,
    summary: narrowSummary(bill, t),
    brief: briefLines(lines, bill, t),
    wide: { items: itemTable(bill, t), taxes: taxTable(bill, t), summary: wideSummary(bill, t) },
    total: { label: t('document.total'), value: formatMoney(bill.grandTotal) },
    balance: isIssuedBill(bill) ? balanceView(bill, t) : null,
    amountInWords: t.amountInWords(bill.grandTotal),
    notes: bill.notes || null,
    footer: seller.footer || null,
    payment: isIssuedBill(bill) && bill.owed > 0 ? paymentView(payee, bill.owed, number, t) : null,
    signatory:
      seller.gstin || signature
        ? {
            signedFor: t('document.signedFor', { name: seller.name }),
            signature,
            caption: t('document.signatory'),
          }
        : null,
    labels: {
      buyer: t(bill.kind === 'bill' ? 'document.billedTo' : 'document.issuedTo'),
      amountInWords: t('document.amountInWords'),
      notes: t('document.notes'),
    },
  };
}

const isIssuedBill = (bill: Bill) => bill.kind === 'bill' && bill.status === 'final';

const copyLabels = (t: Translate) => ({
  original: t('document.copy.original'),
  duplicate: t('document.copy.duplicate'),
  triplicate: t('document.copy.triplicate'),
});

const stateWithCode = (code: StateCode, t: Translate) => `${t(`states.${code}`)} (${code})`;
const gstinLine = (gstin: string, t: Translate) => gstin && t('document.gstin', { gstin });

function contactLines(address: string, phone: string, t: Translate): string[] {
  return [...address.split('\n'), phone && t('document.phone', { phone: formatPhone(phone) })].filter(
    Boolean,
  );
}

export function sellerView({ name, address, phone, gstin, stateCode }: Seller, t: Translate): Party {
  const lacksState = gstin && stateCode && !searchKey(address).includes(searchKey(t(`states.${stateCode}`)));
  // The state and its code move to the next line together.
  const fullAddress = lacksState
    ? `${address.replace(/[,.]$/, '')}, ${stateWithCode(stateCode, t).replace(' (', '\u00a0(')}`
    : address;
  return { name, details: contactLines(fullAddress, phone, t), gstin: gstinLine(gstin, t) || null };
}

export function buyerView(
  name: string,
  { address, phone, gstin }: Pick<Seller, 'address' | 'phone' | 'gstin'>,
  t: Translate,
): BillView['buyer'] {
  return { name, details: [...contactLines(address, phone, t), gstinLine(gstin, t)].filter(Boolean) };
}

/** Only a seller with a GSTIN has a place of supply. */
function facts({ placeOfSupply, kind }: Bill, t: Translate): Row[] {
  if (!placeOfSupply || kind === 'estimate') return [];
  return [
    { label: t('document.placeOfSupply'), value: stateWithCode(placeOfSupply, t) },
    { label: t('document.reverseCharge'), value: t('document.no') },
  ];
}
