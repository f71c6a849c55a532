// Compares the products in a file with the stored ones.
import { HUNDRED_PERCENT, scale } from '@/domain/base/amounts';
import { AppError } from '@/domain/base/errors';
import { partOf, type Task } from '@/domain/base/long-work';
import { equivalentBarcodes } from '@/domain/products/barcode';
import { DEFAULT_UNIT, type Product } from '@/domain/products/product';
import { costOf } from '@/domain/stock/stock';
import type { ListedProduct } from './listed';
import { matchProducts, withoutLeadingZeros } from './match-products';
import { isChange, type Change, type Plan, type RowProblem } from './matching';
import { paced } from './paced';
import { planStock, type Buyer } from './plan-stock';
import { newAsker, type Answers } from './questions';

/** Its `costPaise` is for one unit. */
export type ProductDetails = Omit<Product, 'id' | 'businessId' | 'costPerMilli'>;

export interface ProductPlan extends Plan<ProductDetails> {
  turnsStockOn: boolean;
}

/** Nothing may be sold above its MRP. So if adding GST would take the price past it, the price already includes GST. */
function leavesNoRoomForGst({ pricePaise, mrpPaise }: ListedProduct, gstBp: number | null): boolean {
  if (!mrpPaise || !gstBp || pricePaise > mrpPaise) return false;
  // Worked back from the MRP: ₹84.75 is ₹100 without 18% GST, yet adding the GST to it rounds to just over ₹100.
  return pricePaise > scale(mrpPaise, HUNDRED_PERCENT, HUNDRED_PERCENT + gstBp);
}

/** Its stock and cost stay as they are here. */
function merged(entry: ListedProduct, known: ProductDetails | null): ProductDetails {
  const gstBp = entry.gstBp ?? known?.gstBp ?? null;
  const knownBarcode = known?.barcode ?? '';
  const pack = entry.packUnit && entry.packMilli ? entry : known;
  return {
    name: entry.name,
    ratePaise: entry.pricePaise,
    unit: entry.unit ?? known?.unit ?? DEFAULT_UNIT,
    gstBp,
    hsn: entry.hsn ?? known?.hsn ?? '',
    fixedInclusive: entry.inclusive ?? (leavesNoRoomForGst(entry, gstBp) || (known?.fixedInclusive ?? null)),
    barcode:
      entry.barcode && entry.barcode !== withoutLeadingZeros(knownBarcode) ? entry.barcode : knownBarcode,
    category: entry.category ?? known?.category ?? '',
    discountBp: entry.discountBp ?? known?.discountBp ?? 0,
    archived: entry.archived,
    warnAt: entry.warnAt ?? known?.warnAt ?? null,
    packUnit: pack?.packUnit ?? '',
    packMilli: pack?.packMilli ?? null,
    inStock: known?.inStock ?? null,
    costPaise: known?.costPaise ?? null,
  };
}

export async function planProducts(
  listed: readonly ListedProduct[],
  known: readonly Product[],
  { business, answers }: { business: Buyer & { keepsStock: boolean }; answers: Answers },
  task: Task,
): Promise<ProductPlan> {
  const { ask, questions } = newAsker(answers);
  const matches = await matchProducts(listed, known, partOf(task, 0, 0.6));
  const holders = new Map(known.map((one) => [one.barcode, one]));
  const isRevived = (entry: ListedProduct) => matches.get(entry)?.archived === true && !entry.archived;
  const revived = listed.filter(isRevived);
  const bringsBack =
    revived[0] &&
    ask('archived', () => {
      const example = revived
        .slice(0, 3)
        .map(({ name }) => name)
        .join(', ');
      return {
        count: revived.length,
        readings: [
          { answer: 'stayArchived', example },
          { answer: 'bringBack', example },
        ],
        usual: 'stayArchived',
      };
    }) === 'bringBack';

  const problems: RowProblem[] = [];
  const rows: (Change<ProductDetails> & { entry: ListedProduct })[] = [];
  await paced(listed, partOf(task, 0.6, 0.8), (entry) => {
    if (isRevived(entry) && !bringsBack) return;
    const { row, name } = entry;
    const match = matches.get(entry);
    const before = match ? { ...match, costPaise: costOf(match) } : null;
    const after = merged(entry, before);
    const codes = after.barcode && after.barcode !== match?.barcode ? equivalentBarcodes(after.barcode) : [];
    const holder = codes.map((code) => holders.get(code)).find((one) => one && one !== match);
    if (holder) {
      const error = new AppError('barcodeTaken', { params: { name: holder.name } });
      problems.push({ row, name, text: after.barcode, error, cellOnly: true });
      after.barcode = match?.barcode ?? '';
    }
    rows.push({ row, before, after, entry });
  });
  await planStock(rows, business, ask, partOf(task, 0.8, 0.9));

  const changes: Change<ProductDetails>[] = [];
  await paced(rows, partOf(task, 0.9, 1), ({ row, before, after }) => {
    if (isChange({ row, before, after })) changes.push({ row, before, after });
  });
  const isCounted = ({ before, after }: Change<ProductDetails>) =>
    after.inStock !== (before?.inStock ?? null);
  return { changes, problems, questions, turnsStockOn: !business.keepsStock && changes.some(isCounted) };
}
