// What the constraints of one row cannot see. Each check is one query, so it holds no rows in memory.
import { and, eq, gt, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { AnySQLiteColumn } from 'drizzle-orm/sqlite-core';
import { AppError } from '@/domain/errors';
import type { Task } from '@/domain/long-work';
import { invalid, quoted, TABLES } from './backup-tables';
import type { Db } from './database';
import { billLines, bills, payments, series } from './schema';
import { getSettings } from './settings';

/** Refuses data that the app could not have written. */
export async function checkConsistent(db: Db, task: Task): Promise<void> {
  const checks = [checkValues, checkLines, checkPayments, checkSeries, checkActiveCompany];
  for (const [index, check] of checks.entries()) {
    await task.progress(index / checks.length);
    await check(db);
  }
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

async function refuseBillWhere(db: Db, fault: SQL) {
  const bill = await db.select({ number: bills.number }).from(bills).where(fault).limit(1).get();
  if (bill) throw new AppError('backupTotals', { params: bill });
}

/** A bill without lines has null sums, and so is refused too. */
function checkLines(db: Db) {
  const { taxable, cgst, sgst, igst } = billLines;
  return refuseBillWhere(
    db,
    sql`(${bills.taxableTotal}, ${bills.cgst}, ${bills.sgst}, ${bills.igst}) is not
      (select sum(${taxable}), sum(${cgst}), sum(${sgst}), sum(${igst})
       from ${billLines} where ${billLines.billId} = ${bills.id})`,
  );
}

function checkPayments(db: Db) {
  const differs = (column: AnySQLiteColumn, means: typeof payments.$inferSelect.means) =>
    sql`${column} <> total(${payments.amount}) filter (where ${payments.means} = ${means})`;
  const fault = or(
    differs(bills.paidCash, 'cash'),
    differs(bills.paidUpi, 'upi'),
    differs(bills.waived, 'waiver'),
  );
  return refuseBillWhere(db, sql`(select ${fault} from ${payments} where ${payments.billId} = ${bills.id})`);
}

/** Otherwise the next bill would take a number that is in use. */
async function checkSeries(db: Db) {
  const beyond = await db
    .select({ entry: bills.entry })
    .from(bills)
    .leftJoin(series, and(eq(series.companyId, bills.companyId), eq(series.name, bills.series)))
    .where(or(isNull(series.highestUsed), gt(bills.seq, series.highestUsed)))
    .limit(1)
    .get();
  if (beyond) throw invalid('series');
}

async function checkActiveCompany(db: Db) {
  if (!(await getSettings(db)).activeCompanyId) throw invalid('settings');
}
