import { and, desc, eq, isNull, ne } from 'drizzle-orm';
import type { Db } from '@/data/db/database';
import { findSamePerson } from '@/data/parties/customers';
import { isPayable, withRole } from '@/data/sales/kind-sql';
import { bills } from '@/data/schema';
import { supplierNumberKey } from '@/domain/purchases/purchase';
import type { Draft } from '@/domain/sales/bill';
import { printedDetails } from '@/domain/sales/detail-changes';

/** The latest other purchase that stands with this draft's supplier and their number. */
export async function findSameNumber(db: Db, businessId: string, draft: Draft) {
  const key = supplierNumberKey(draft.supplierNumber ?? '');
  if (!key) return null;
  const supplierId =
    draft.customerId ?? (await findSamePerson(db, businessId, printedDetails(draft), 'supplier'))?.id;
  if (!supplierId && draft.customerName) return null;
  const { id, number, date, grandTotal, supplierNumber } = bills;
  const numbered = await db
    .select({ id, number, date, grandTotal, supplierNumber })
    .from(bills)
    .where(
      and(
        supplierId
          ? eq(bills.customerId, supplierId)
          : and(eq(bills.businessId, businessId), withRole('supplier'), isNull(bills.customerId)),
        isPayable,
        eq(bills.status, 'final'),
        ne(supplierNumber, ''),
      ),
    )
    .orderBy(desc(date));
  const isOther = (other: string) => other !== draft.id && other !== draft.parentId;
  return numbered.find((one) => isOther(one.id) && supplierNumberKey(one.supplierNumber) === key) ?? null;
}
