import { RUPEE } from '@/domain/base/amounts';
import { formatDayFirst } from '@/domain/base/dates';
import { groupsOf } from '@/domain/base/groups';
import type { GstReturn } from '@/domain/gst/gst-return';
import type { TaxParts } from '@/domain/gst/tax';
import { rulesOf } from '@/domain/sales/kinds';
import {
  description,
  NATURES,
  percent,
  quantity,
  returnMonth,
  supplyType,
  type Document,
} from './portal-values';

const rupees = (paise: number) => paise / RUPEE;

const amounts = ({ gstBp, taxable, igst, cgst, sgst }: TaxParts & { gstBp: number }) => ({
  rt: percent(gstBp),
  txval: rupees(taxable),
  iamt: rupees(igst),
  camt: rupees(cgst),
  samt: rupees(sgst),
  csamt: 0,
});

const figures = ({ grandTotal, rates }: Document) => ({
  val: rupees(grandTotal),
  itms: rates.map((rate, index) => ({ num: index + 1, itm_det: amounts(rate) })),
});
const invoice = (bill: Document) => ({ inum: bill.number, idt: formatDayFirst(bill.date), ...figures(bill) });
const note = (credit: Document) => ({
  ntty: 'C',
  nt_num: credit.number,
  nt_dt: formatDayFirst(credit.date),
  pos: credit.placeOfSupply,
  ...figures(credit),
});
const supply = (document: Document) => ({ rchrg: 'N', inv_typ: supplyType(document).code });

const byBuyer = (documents: Document[]) => groupsOf(documents, (document) => document.customerGstin);
const unlessEmpty = <Row>(rows: Row[]) => (rows.length > 0 ? rows : undefined);

const hsnRows = (rows: GstReturn['hsnB2b']) =>
  unlessEmpty(
    rows.map((row, index) => ({
      num: index + 1,
      hsn_sc: row.hsn,
      desc: description(row),
      uqc: row.unitCode,
      qty: quantity(row.qtyMilli),
      ...amounts(row),
    })),
  );

/** The file that the GST portal takes. Empty sections are left out. */
export function gstr1Json(gst: GstReturn): string {
  const [hsn_b2b, hsn_b2c] = [hsnRows(gst.hsnB2b), hsnRows(gst.hsnB2c)];
  const nil = unlessEmpty(
    gst.nil.map(({ interState, registered, amount }) => ({
      // INTR is inter-state, and INTRA is within the state.
      sply_ty: `${interState ? 'INTR' : 'INTRA'}${registered ? 'B2B' : 'B2C'}`,
      nil_amt: rupees(amount),
      expt_amt: 0,
      ngsup_amt: 0,
    })),
  );
  const issued = unlessEmpty(
    Object.entries(NATURES)
      .map(([issuedAs, { number }]) => ({
        doc_num: number,
        docs: gst.series
          .filter((series) => rulesOf(series).issuedAs === issuedAs)
          .map(({ first, last, count, cancelled }, index) => ({
            num: index + 1,
            from: first,
            to: last,
            totnum: count,
            cancel: cancelled,
            net_issue: count - cancelled,
          })),
      }))
      .filter(({ docs }) => docs.length > 0),
  );

  return JSON.stringify({
    gstin: gst.gstin,
    fp: returnMonth(gst),
    b2b: unlessEmpty(
      byBuyer(gst.b2b).map((bills) => ({
        ctin: bills[0].customerGstin,
        inv: bills.map((bill) => ({ ...invoice(bill), pos: bill.placeOfSupply, ...supply(bill) })),
      })),
    ),
    b2cl: unlessEmpty(
      groupsOf(gst.b2cl, (bill) => bill.placeOfSupply).map((bills) => ({
        pos: bills[0].placeOfSupply,
        inv: bills.map(invoice),
      })),
    ),
    b2cs: unlessEmpty(
      gst.b2cs.map((row) => ({
        sply_ty: row.interState ? 'INTER' : 'INTRA',
        typ: 'OE',
        pos: row.placeOfSupply,
        ...amounts(row),
      })),
    ),
    nil: nil && { inv: nil },
    cdnr: unlessEmpty(
      byBuyer(gst.cdnr).map((notes) => ({
        ctin: notes[0].customerGstin,
        nt: notes.map((credit) => ({ ...note(credit), ...supply(credit) })),
      })),
    ),
    cdnur: unlessEmpty(gst.cdnur.map((credit) => ({ typ: 'B2CL', ...note(credit) }))),
    hsn: (hsn_b2b ?? hsn_b2c) && { hsn_b2b, hsn_b2c },
    doc_issue: issued && { doc_det: issued },
  });
}
