import { getProduct } from '@/data/products/products';
import { AppError } from '@/domain/base/errors';
import { formatMoneyShort } from '@/domain/base/format';
import { lacksPack, lacksPrice } from '@/domain/purchases/bought';
import { supplierNumberKey } from '@/domain/purchases/purchase';
import type { Bill } from '@/domain/sales/bill';
import { priceDraft } from '@/domain/sales/draft';
import { acceptsSupplierNumber } from '@/features/purchases';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import { ask } from '@/ui/overlays/dialog';
import { notify } from '@/ui/overlays/notice';
import type { DraftActions } from './use-draft';

/** What is asked before a purchase is saved. False if the owner has gone to put something right. */
export function usePurchaseChecks(
  draft: DraftActions,
  editLine: (index: number) => void,
  saved: Bill | null,
) {
  const business = useBusiness();
  const database = useDatabase();

  async function hasPacks() {
    for (const [index, line] of draft.current().lines.entries()) {
      const { productId, name, unit } = line;
      if (!productId || !lacksPack(line, await database.read((db) => getProduct(db, productId)))) continue;
      notify(t('purchases.pack.missing', { name, pack: unit }));
      editLine(index);
      return false;
    }
    return true;
  }

  /** An order is written before its prices are known. */
  async function hasPrices() {
    const { lines } = draft.current();
    for (const [index, line] of lines.entries()) {
      const wasFree = saved?.lines.some(({ name, ratePaise }) => name === line.name && ratePaise === 0);
      if (wasFree || !lacksPrice(line, lines)) continue;
      const answer = await ask({
        title: t('purchases.unpriced.title', { name: line.name }),
        choices: [
          { answer: 'type', label: t('purchases.typeCost') },
          { answer: 'free', label: t('purchases.unpriced.free') },
        ],
      });
      if (answer === 'type') editLine(index);
      if (answer !== 'free') return false;
    }
    return true;
  }

  async function addsUp() {
    const { supplierTotal, grandTotal } = priceDraft(draft.current(), business, Date.now());
    if (typeof supplierTotal !== 'number' || supplierTotal === grandTotal) return true;
    const params = { stated: formatMoneyShort(supplierTotal), sum: formatMoneyShort(grandTotal) };
    const answer = await ask({
      title: t('purchases.differs.title', { gap: formatMoneyShort(Math.abs(supplierTotal - grandTotal)) }),
      body: describeError(new AppError('supplierTotalDiffers', { params })),
      choices: [
        { answer: 'check', label: t('purchases.differs.check') },
        { answer: 'ours', label: t('purchases.differs.save', params) },
      ],
    });
    if (answer === 'ours') draft.change({ supplierTotal: null });
    return answer === 'ours';
  }

  async function isNewNumber() {
    const typed = draft.current();
    const isAsSaved =
      saved?.customerId === typed.customerId &&
      saved.customerName === typed.customerName &&
      supplierNumberKey(saved.supplierNumber ?? '') === supplierNumberKey(typed.supplierNumber ?? '');
    return isAsSaved || acceptsSupplierNumber(database, business.id, typed);
  }

  return async () => (await isNewNumber()) && (await hasPacks()) && (await hasPrices()) && addsUp();
}
