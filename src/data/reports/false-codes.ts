// HSN/SAC codes that the portal does not know. One can be on hundreds of bills, so it is put right for an item at a time.
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Db, Tx } from '@/data/db/database';
import { changeCode, getProduct } from '@/data/products/products';
import { soldItem } from '@/data/sales/bill-sql';
import { getBill } from '@/data/sales/bills';
import { isReturn } from '@/data/sales/kind-sql';
import { correctBill } from '@/data/sales/save-bill';
import { billLines, bills } from '@/data/schema';
import { groupsOf } from '@/domain/base/groups';
import { inSteps, type Task } from '@/domain/base/long-work';
import type { Filing } from '@/domain/gst/gst-return';
import { isFalseCode } from '@/domain/gst/hsn';
import { filedUnder, inReturns } from './filers';

export interface FalseCode {
  hsn: string;
  name: string;
  /** Null for an item that was used once, which is known by its name. */
  productId: string | null;
  /** The bills on which it is corrected. A credit note follows its bill. */
  billIds: string[];
}

const { hsn, name, productId } = billLines;
const ofBill = eq(billLines.billId, bills.id);

async function linesWithFalseCodes(db: Db, filed: SQL | undefined) {
  const used = await db.selectDistinct({ hsn }).from(bills).innerJoin(billLines, ofBill).where(filed);
  const codes = used.map((line) => line.hsn).filter(isFalseCode);
  if (codes.length === 0) return [];
  const billId = sql<string>`iif(${isReturn}, ${bills.parentId}, ${bills.id})`;
  return db
    .select({ hsn, name, productId, item: soldItem, billId })
    .from(bills)
    .innerJoin(billLines, ofBill)
    .where(and(filed, inArray(hsn, codes), eq(billLines.isCharge, false)));
}

export async function listFalseCodes(db: Db, filings: Filing[]): Promise<FalseCode[]> {
  const lines = [];
  for (const filing of filings) {
    const filed = and(await filedUnder(db, filing), inReturns, sql`${billLines.gstBp} is not null`);
    lines.push(await linesWithFalseCodes(db, filed));
  }
  return groupsOf(lines.flat(), (line) => `${line.hsn} ${line.item}`).map((group) => ({
    hsn: group[0].hsn,
    name: group[0].name,
    productId: group[0].productId,
    billIds: [...new Set(group.map(({ billId }) => billId))],
  }));
}

/** Gives the item `code` on those bills and their credit notes, and in the list of products. No amount moves. */
export async function correctCode(
  tx: Tx,
  wrong: FalseCode,
  code: string,
  now: number,
  task: Task,
): Promise<void> {
  if (code === wrong.hsn) return;
  await inSteps(wrong.billIds, task, async (billId) => {
    const { lines, customerGstin } = await getBill(tx, billId);
    const codes = lines.map((line) => {
      const isItem = (line.productId ?? line.name) === (wrong.productId ?? wrong.name);
      return { hsn: isItem && line.hsn === wrong.hsn ? code : line.hsn };
    });
    await correctBill(tx, billId, { customerGstin, codes }, now);
  });
  if (wrong.productId && (await getProduct(tx, wrong.productId)).hsn === wrong.hsn)
    await changeCode(tx, wrong.productId, code, now);
}
