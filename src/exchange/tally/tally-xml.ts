// Ledgers and vouchers in the XML that TallyPrime imports.
import { stateOfGstin } from '@/domain/gst/gstin';
import { STATES, type StateCode } from '@/domain/gst/states';
import { rulesOf } from '@/domain/sales/kinds';
import { csvRupees } from '@/exchange/sheets/csv';
import { xmlText } from '@/exchange/sheets/xml-text';
import type { Ledger, TaxHead } from './ledgers';
import type { Posting, Voucher } from './vouchers';

type Fields = Record<string, string | null | undefined>;

/** An element for each field that has a value. */
function fields(values: Fields): string {
  let xml = '';
  for (const [name, value] of Object.entries(values))
    if (value) xml += `<${name}>${xmlText(value)}</${name}>`;
  return xml;
}

const list = (name: string, inside: string) => `<${name}.LIST>${inside}</${name}.LIST>`;
const message = (inside: string) => `<TALLYMESSAGE xmlns:UDF="TallyUDF">${inside}</TALLYMESSAGE>\r\n`;

export type Report = 'All Masters' | 'Vouchers';

/** It names no company, so Tally imports into the one that is open. */
export const envelope = (report: Report) => ({
  start: `\ufeff<ENVELOPE><HEADER><TALLYREQUEST>Import Data</TALLYREQUEST></HEADER><BODY><IMPORTDATA><REQUESTDESC><REPORTNAME>${report}</REPORTNAME></REQUESTDESC><REQUESTDATA>\r\n`,
  end: '</REQUESTDATA></IMPORTDATA></BODY></ENVELOPE>\r\n',
});

/** Tally drops "SGST" without a word. */
const DUTY_HEADS: Record<TaxHead, string> = { cgst: 'CGST', sgst: 'SGST/UTGST', igst: 'IGST' };

/** Details are dated. These hold from the day on which GST began. */
const ALWAYS = { APPLICABLEFROM: '20170701' };

/** Tally writes "Jammu & Kashmir". */
const stateName = (code: StateCode | null) => code && STATES[code].replaceAll(' and ', ' & ');
const registration = (gstin: string) => (gstin ? 'Regular' : 'Unregistered/Consumer');

function partyDetails(name: string, { phone, gstin, address }: NonNullable<Ledger['party']>): string {
  const state = stateName(stateOfGstin(gstin));
  const lines =
    address &&
    list(
      'ADDRESS',
      address
        .split('\n')
        .map((line) => fields({ ADDRESS: line }))
        .join(''),
    );
  return (
    fields({ LEDGERMOBILE: phone, PARTYGSTIN: gstin }) +
    list(
      'LEDMAILINGDETAILS',
      lines + fields({ ...ALWAYS, MAILINGNAME: name, STATE: state, COUNTRY: 'India' }),
    ) +
    (gstin &&
      list(
        'LEDGSTREGDETAILS',
        fields({ ...ALWAYS, GSTREGISTRATIONTYPE: 'Regular', PLACEOFSUPPLY: state, GSTIN: gstin }),
      ))
  );
}

/** It has no `OPENINGBALANCE`, which would overwrite that of a ledger that exists. */
export function ledgerXml({ name, group, party, tax }: Ledger): string {
  const details = [
    fields({ NAME: name, PARENT: group }),
    party && partyDetails(name, party),
    tax &&
      fields({
        TAXTYPE: 'GST',
        GSTDUTYHEAD: DUTY_HEADS[tax.head],
        RATEOFTAXCALCULATION: String(tax.percent),
      }),
  ];
  return message(
    `<LEDGER NAME="${xmlText(name)}" ACTION="Create">${details.filter(Boolean).join('')}</LEDGER>`,
  );
}

/** A debit is negative, and "deemed positive". */
const postingXml = (name: string, { ledger, debit }: Posting) =>
  list(
    name,
    fields({
      LEDGERNAME: ledger.name,
      ISDEEMEDPOSITIVE: debit > 0 ? 'Yes' : 'No',
      AMOUNT: csvRupees(-debit),
    }),
  );

function invoiceDetails(document: NonNullable<Voucher['document']>, party: string): Fields {
  const { number, customerName, customerGstin, placeOfSupply, sez } = document;
  const name = customerName || party;
  const isSale = rulesOf(document).role === 'customer';
  const place = stateName(placeOfSupply);
  return {
    VOUCHERNUMBER: number,
    PARTYLEDGERNAME: party,
    PARTYNAME: name,
    BASICBASEPARTYNAME: name,
    PARTYMAILINGNAME: name,
    ...(isSale && { BASICBUYERNAME: name, CONSIGNEEMAILINGNAME: name, CONSIGNEESTATENAME: place }),
    PARTYGSTIN: customerGstin,
    STATENAME: stateName(stateOfGstin(customerGstin)) ?? place,
    PLACEOFSUPPLY: place,
    GSTREGISTRATIONTYPE: sez ? 'Regular - SEZ' : registration(customerGstin),
    COUNTRYOFRESIDENCE: 'India',
    VCHENTRYMODE: 'Accounting Invoice',
    ISINVOICE: 'Yes',
  };
}

export function voucherXml({ id, type, date, reference, narration, document, postings }: Voucher): string {
  const day = date.replaceAll('-', '');
  const view = document ? 'Invoice Voucher View' : 'Accounting Voucher View';
  const head = fields({
    DATE: day,
    EFFECTIVEDATE: day,
    REFERENCEDATE: document && day,
    REFERENCE: reference,
    VOUCHERTYPENAME: type,
    ...(document && invoiceDetails(document, postings[0]!.ledger.name)),
    PERSISTEDVIEW: view,
    NARRATION: narration,
  });
  // An invoice's entries are dropped without a word if they are in the other list.
  const entries = postings.map((posting) =>
    postingXml(document ? 'LEDGERENTRIES' : 'ALLLEDGERENTRIES', posting),
  );
  return message(
    `<VOUCHER REMOTEID="${xmlText(id)}" VCHTYPE="${type}" ACTION="Create" OBJVIEW="${view}">${head}${entries.join('')}</VOUCHER>`,
  );
}
