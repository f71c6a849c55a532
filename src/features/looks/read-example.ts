import { getArtwork, getPayee } from '@/data/business/businesses';
import type { Db } from '@/data/db/database';
import { getBill, latestBill, nextBillNumber } from '@/data/sales/bills';
import { billView } from '@/documents/views/bill-view';
import { dayInIndia } from '@/domain/base/dates';
import type { Business } from '@/domain/business/business';
import { DEFAULT_UNIT } from '@/domain/products/product';
import type { Bill } from '@/domain/sales/bill';
import { blankDraft, lineFor, priceDraft } from '@/domain/sales/draft';
import { billWords } from '@/i18n';

const SAMPLE_RATES = [25_000, 12_000, 8000];

async function sampleBill(db: Db, business: Business, now: number): Promise<Bill> {
  const item = { unit: DEFAULT_UNIT, gstBp: 500, hsn: '', fixedInclusive: null };
  const lines = SAMPLE_RATES.map((ratePaise, index) =>
    lineFor(
      { ...item, ratePaise, name: billWords(business)('looks.sampleItem', { number: index + 1 }) },
      null,
    ),
  );
  const bill = priceDraft({ ...blankDraft('', business), lines }, business, now);
  return { ...bill, status: 'final', number: await nextBillNumber(db, business, dayInIndia(now)) };
}

/** The bill on which looks are shown: the business's latest, or a sample with its details. */
export async function readExample(db: Db, business: Business, now: number) {
  const latest = await latestBill(db, business.id);
  const bill = latest ? await getBill(db, latest.id) : await sampleBill(db, business, now);
  const view = billView(bill, await getPayee(db, business.id), await getArtwork(db, bill.seller));
  return { view, isSample: !latest };
}
