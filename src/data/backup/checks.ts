// What the constraints of one row cannot see. Each check is one query, so it holds no rows in memory.
import { and, eq, getTableName, gt, is, isNull, or, sql, type SQL } from 'drizzle-orm';
import { getTableConfig, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { getSettings } from '@/data/business/settings';
import type { Db } from '@/data/db/database';
import { findLedgerFault } from '@/data/money/rebuild';
import { isReturn } from '@/data/sales/kind-sql';
import * as schema from '@/data/schema';
import { findStockFault } from '@/data/stock/stock-fault';
import { AppError, attempt } from '@/domain/base/errors';
import { partOf, type Task } from '@/domain/base/long-work';
import { parsePrefix } from '@/domain/business/numbering';
import { MAX_SUPPLIER_ROUND_OFF } from '@/domain/purchases/purchase';
import { blankDraft } from '@/domain/sales/draft';
import { invalid, quoted } from './tables';

const { billLines, bills, businesses, drafts, drawerCounts, entries, series, stockNotes } = schema;
const TABLES = Object.values<unknown>(schema)
  .filter((value) => is(value, SQLiteTable))
  .map((table) => getTableConfig(table));

/** Refuses data that the app could not have written. */
export async function checkConsistent(db: Db, task: Task): Promise<void> {
  const checks = [
    checkValues,
    checkDates,
    checkLines,
    checkPricing,
    checkTax,
    checkDrafts,
    checkRoundOff,
    checkStock,
    checkPrefixes,
    checkSeries,
    checkActiveBusiness,
  ];
  for (const [index, check] of checks.entries()) {
    await task.progress(index / checks.length / 2);
    await check(db);
  }
  await checkLedger(db, partOf(task, 0.5, 1));
}

/** A column that the schema declares as JSON, as a flag or as one of a list must hold just that. */
async function checkValues({ driver }: Db) {
  for (const { name, columns } of TABLES) {
    const faults = columns.flatMap(({ name: columnName, dataType, enumValues }) => {
      const column = quoted(columnName);
      if (dataType === 'boolean') return `${column} not in (0, 1)`;
      if (dataType === 'json')
        return `(${column} is not null and not (json_valid(${column}) and ${column} glob '[[{]*'))`;
      return enumValues?.length
        ? `${column} not in (${enumValues.map((value: string) => `'${value}'`).join()})`
        : [];
    });
    if (faults.length === 0) continue;
    const bad = await driver.query(`select 1 from ${quoted(name)} where ${faults.join(' or ')} limit 1`, []);
    if (bad.length > 0) throw invalid(name);
  }
}

async function refuseWhere(db: Db, table: SQLiteTable, fault: SQL) {
  if ((await db.$count(table, fault)) > 0) throw invalid(getTableName(table));
}

/** Reports go by these, and would leave out a row whose date is no date. */
async function checkDates(db: Db) {
  for (const table of [bills, entries, stockNotes, drawerCounts]) {
    await refuseWhere(db, table, sql`date(${table.date}, '+0 days') is not ${table.date}`);
  }
}

async function refuseBillWhere(db: Db, fault: SQL) {
  const bill = await db.select({ number: bills.number }).from(bills).where(fault).limit(1).get();
  if (bill) throw new AppError('backupTotals', { params: bill });
}

/** A bill without lines has null sums, and so is refused too. */
function checkLines(db: Db) {
  const { gross, inclusive, taxable, cgst, sgst, igst } = billLines;
  const discount = sql`${gross} - ${taxable} - ${inclusive} * (${cgst} + ${sgst} + ${igst})`;
  return refuseBillWhere(
    db,
    sql`(${bills.subtotal}, ${bills.discountTotal}, ${bills.taxableTotal}, ${bills.cgst}, ${bills.sgst}, ${bills.igst}) is not
      (select sum(${gross}), sum(${discount}), sum(${taxable}), sum(${cgst}), sum(${sgst}), sum(${igst})
       from ${billLines} where ${billLines.billId} = ${bills.id})`,
  );
}

/** Each line multiplies out, and its tax is under the bill's heads. */
function checkPricing(db: Db) {
  const { qtyMilli, ratePaise, worthPaise, gross, cgst, igst } = billLines;
  return refuseBillWhere(
    db,
    sql`exists (select 1 from ${billLines} where ${billLines.billId} = ${bills.id} and (
      abs(${gross} - ifnull(${worthPaise}, ${qtyMilli} * ${ratePaise} / 1e3)) > 1
      or iif(${bills.interState}, ${cgst}, ${igst}) <> 0))`,
  );
}

/** The tax at each rate is that rate's, give or take each line's rounding. A note's tax follows its bill's. */
function checkTax(db: Db) {
  const { gstBp, taxable, cgst, sgst, igst } = billLines;
  return refuseBillWhere(
    db,
    sql`not ${isReturn} and exists (select 1 from ${billLines} where ${billLines.billId} = ${bills.id} group by ${gstBp}
      having abs(sum(${cgst} + ${sgst} + ${igst}) - sum(${taxable}) * ifnull(${gstBp}, 0) / 1e4) > 2 * count(*))`,
  );
}

/** The Bills tab prices every draft, so one that is no draft would keep it from opening. */
async function checkDrafts(db: Db) {
  const stored = await db.select().from(drafts).innerJoin(businesses, eq(businesses.id, drafts.businessId));
  for (const {
    drafts: { id, draft },
    companies: business,
  } of stored) {
    const isWhole =
      Object.keys(blankDraft(id, business)).every((key) => key in draft) && Array.isArray(draft.lines);
    if (
      !isWhole ||
      draft.id !== id ||
      !draft.lines.every((line) => typeof line?.name === 'string' && typeof line.note === 'string')
    )
      throw invalid('drafts');
  }
}

/** A credit note's round-off also makes up for that of the notes before it, so it may pass half a rupee. */
function checkRoundOff(db: Db) {
  return refuseBillWhere(
    db,
    sql`not ${isReturn} and abs(${bills.roundOff}) > iif(${bills.supplierTotal} is null, 50, ${MAX_SUPPLIER_ROUND_OFF})`,
  );
}

async function checkLedger(db: Db, task: Task) {
  const fault = await findLedgerFault(db, task);
  if (fault && 'table' in fault) throw invalid(fault.table);
  if (fault) await refuseBillWhere(db, eq(bills.id, fault.billId));
}

async function checkStock(db: Db) {
  const table = await findStockFault(db);
  if (table) throw invalid(table);
}

/** A prefix that the form refuses could make a number that the law does. */
async function checkPrefixes(db: Db) {
  for (const { billPrefix } of await db.select().from(businesses)) {
    if (attempt(() => parsePrefix(billPrefix)) !== billPrefix) throw invalid(getTableName(businesses));
  }
}

/** Otherwise the next bill would take a number that is in use. */
async function checkSeries(db: Db) {
  const beyond = await db
    .select({ serial: bills.serial })
    .from(bills)
    .leftJoin(series, and(eq(series.businessId, bills.businessId), eq(series.name, bills.series)))
    .where(or(isNull(series.highestUsed), gt(bills.seq, series.highestUsed)))
    .limit(1)
    .get();
  if (beyond) throw invalid('series');
  await refuseWhere(db, bills, sql`${bills.number} <> ${bills.series} || printf('%04d', ${bills.seq})`);
}

async function checkActiveBusiness(db: Db) {
  if (!(await getSettings(db)).activeBusinessId) throw invalid('settings');
}
