// The figures for GSTR-3B and CMP-08, as rows of the books.
import type { Db } from '@/data/db/database';
import { listTraders } from '@/data/reports/filers';
import { readGstReturn } from '@/data/reports/filings';
import { readCompositionTurnover, readInputTax } from '@/data/reports/tax-summaries';
import type { Period } from '@/domain/base/dates';
import { formatPercent } from '@/domain/base/format';
import { groupsOf } from '@/domain/base/groups';
import { NAMED_PERIODS, returnPeriods } from '@/domain/base/periods';
import type { Filing } from '@/domain/gst/gst-return';
import { negativeRows, outwardSupplies, type NegativeRow } from '@/domain/gst/summaries';
import { addTax, type Scheme, type TaxParts } from '@/domain/gst/tax';
import type { Columns } from './columns';
import { csvPlace } from './portal-values';
import { TAX, TAXABLE } from './register';

export const PERIOD: Columns<{ period: Period }> = {
  From: ({ period }) => ({ day: period.from }),
  To: ({ period }) => ({ day: period.to }),
};
const FILING: Columns<Filing> = { ...PERIOD, GSTIN: ({ gstin }) => gstin };

async function filingsIn(db: Db, businessId: string, periods: Period[], scheme: Scheme): Promise<Filing[]> {
  const filings = [];
  for (const period of periods)
    for (const gstin of await listTraders(db, businessId, period, scheme)) filings.push({ gstin, period });
  return filings;
}

/** A month with purchases and no sales has one too. */
export const listGstr3b = (db: Db, businessId: string, period: Period) =>
  filingsIn(db, businessId, returnPeriods(period), 'regular');

/** It is quarterly, so each quarter that the period touches is given whole. */
export function listCmp08(db: Db, businessId: string, period: Period) {
  const quarters = returnPeriods(period).map(({ from }) => NAMED_PERIODS.thisQuarter(from));
  const distinct = groupsOf(quarters, ({ from }) => from).map(([quarter]) => quarter);
  return filingsIn(db, businessId, distinct, 'composition');
}

type SummaryRow = Filing & TaxParts & { table: string; holds: string };

export const GSTR_3B: Columns<SummaryRow> = {
  ...FILING,
  Table: ({ table }) => table,
  Details: ({ holds }) => holds,
  ...TAXABLE,
  ...TAX,
};

function nameOf(row: NegativeRow): string {
  if (row.section === 'nil') return 'nil';
  const key = row.section === 'hsn' ? row.hsn : csvPlace(row.placeOfSupply);
  return `${row.section}, ${key} at ${formatPercent(row.gstBp)}`;
}

/** After each return's own tables come the things to check in its GSTR-1. */
export async function gstr3bRows(db: Db, filing: Filing): Promise<SummaryRow[]> {
  const gst = await readGstReturn(db, filing);
  const { taxed, zeroRated, nil, toUnregistered, toUinHolders } = outwardSupplies(gst);
  const row = (table: string, holds: string, figures: Partial<TaxParts>) => ({
    ...addTax([]),
    ...figures,
    ...filing,
    table,
    holds,
  });
  const byPlace = (buyers: string, sales: typeof toUnregistered) =>
    sales.map((sale) => row('3.2', `To ${buyers} in ${csvPlace(sale.placeOfSupply)}`, sale));
  return [
    row('3.1(a)', 'Outward taxable supplies', taxed),
    row('3.1(b)', 'Outward zero-rated supplies (SEZ)', zeroRated),
    row('3.1(c)', 'Outward supplies at 0% (nil rated, exempted)', { taxable: nil }),
    ...byPlace('unregistered persons', toUnregistered),
    ...byPlace('UIN holders', toUinHolders),
    row(
      '4(A)(5)',
      'Purchases from registered suppliers, to compare with GSTR-2B',
      await readInputTax(db, filing),
    ),
    ...(gst.withoutHsn.taxable === 0
      ? []
      : [row('Check', 'Left out of the HSN summary of GSTR-1', gst.withoutHsn)]),
    ...negativeRows(gst).map((each) =>
      row('Check', `Returns make a row of GSTR-1 negative: ${nameOf(each)}`, each),
    ),
  ];
}

export const cmp08Rows = async (db: Db, filing: Filing) => [
  { ...filing, ...(await readCompositionTurnover(db, filing)) },
];

export const CMP_08: Columns<Filing & { billed: number; credited: number }> = {
  ...FILING,
  Bills: ({ billed }) => ({ paise: billed }),
  'Credit notes': ({ credited }) => ({ paise: credited }),
  'Outward supplies, including exempt': ({ billed, credited }) => ({ paise: billed - credited }),
};
