import { findDetailChanges, findSource, rememberTaxDetail, type TaxDetail } from '@/data/sales/corrections';
import type { Bill, Draft } from '@/domain/sales/bill';
import { lacksBuyerDetails, lacksHsn } from '@/domain/sales/bill-rules';
import { priceDraft } from '@/domain/sales/draft';
import { pricingOf } from '@/domain/sales/pricing';
import { useMayNumber } from '@/features/backup';
import { askForCodes, askToRemember, acceptsFiledMonth } from '@/features/bills';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { notify } from '@/ui/overlays/notice';
import { askForBuyer } from './details/customer-sheet';
import { askForRate } from './lines/rate-question';
import type { DraftActions } from './use-draft';

/** Asks for whatever the law needs and the draft lacks. Gives the draft to save, or null if the owner backs out. */
export function useCompletion(draft: DraftActions, correcting: boolean): () => Promise<Draft | null> {
  const business = useBusiness();
  const database = useDatabase();
  const write = useWrite();
  const mayNumber = useMayNumber();
  const priced = (): Bill => priceDraft(draft.current(), business, Date.now());

  /** The product learns the answer too, if it had none, so that it is asked once. */
  async function fillIn(index: number, answer: TaxDetail) {
    draft.changeLine(index, answer);
    const productId = draft.current().lines[index]?.productId;
    if (productId) await write((tx, { now }) => rememberTaxDetail(tx, productId, answer, now));
  }

  /** If the rates change the total, saving stops so that the owner sees it first. */
  async function askForRates() {
    const shown = priced().grandTotal;
    if (!pricingOf(draft.current(), business).needsRate) return true;
    for (const [index, line] of draft.current().lines.entries()) {
      if (line.gstBp !== null || line.isCharge) continue;
      const gstBp = await askForRate(line.name);
      if (gstBp === null) return false;
      await fillIn(index, { gstBp });
    }
    if (priced().grandTotal === shown) return true;
    notify(t('editor.totalChanged'));
    return false;
  }

  async function askForBuyerDetails() {
    if (!lacksBuyerDetails(priced())) return true;
    const buyer = await askForBuyer(draft, 'byLaw');
    if (buyer) draft.change(buyer);
    return buyer !== null;
  }

  async function askForMissingCodes() {
    const bill = priced();
    if (!lacksHsn(bill)) return true;
    const answer = await askForCodes(bill);
    for (const [index, { hsn }] of answer?.codes.entries() ?? []) {
      if (hsn !== bill.lines[index]?.hsn) await fillIn(index, { hsn });
    }
    return answer !== null;
  }

  async function askAboutChangedDetails() {
    const typed = draft.current();
    // An everyday sale to a walk-in changes no record, and must not wait for the sale before it to be written.
    const { parentId, customerId } = typed;
    if (!correcting && !parentId && !customerId) return true;
    const changes = await database.read(async (db) =>
      findDetailChanges(db, typed, await findSource(db, typed)),
    );
    const answers = await askToRemember(changes, typed);
    if (answers && changes.length > 0) draft.change(answers);
    return answers !== null;
  }

  return async () => {
    if (!correcting && !(await mayNumber())) return null;
    const complete =
      (await askForRates()) &&
      (await askForBuyerDetails()) &&
      (await askForMissingCodes()) &&
      (await askAboutChangedDetails());
    // For a saved bill, the warning about a filed month was given when Edit or Cancel was tapped.
    return complete && (correcting || (await acceptsFiledMonth(priced()))) ? draft.current() : null;
  };
}
