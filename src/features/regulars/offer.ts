import type { MonthlyBill } from '@/data/regulars/ready-bills';
import { sumOf } from '@/domain/base/amounts';
import { AppError, attempt } from '@/domain/base/errors';
import type { Business } from '@/domain/business/business';
import { withFigures, type Figures } from '@/domain/regulars/repeat';
import { checkComplete } from '@/domain/sales/bill-rules';
import { priceDraft } from '@/domain/sales/draft';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';

/** What the owner has said of one month's bill, until it is made. */
export interface Said {
  ticked?: boolean;
  figures?: Figures[];
}

export type Offer = ReturnType<typeof offerOf>;

export const totalOf = (offers: Offer[]): number => sumOf(offers, ({ bill }) => bill?.grandTotal ?? 0);

/** A monthly bill as its row shows it. One that could not be saved has a `problem`, and cannot be ticked. */
export function offerOf(monthly: MonthlyBill, business: Business, { ticked, figures }: Said = {}) {
  const draft = withFigures(monthly.draft, figures);
  const priced = attempt(() => {
    const bill = priceDraft(draft, business, 0);
    checkComplete(bill);
    return bill;
  });
  const bill = priced instanceof AppError ? null : priced;
  const problem = !draft.customerId
    ? t('monthly.noCustomer')
    : !bill && t('monthly.incomplete', { problem: describeError(priced) });
  return { ...monthly, draft, figures, bill, problem, ticked: !problem && (ticked ?? !monthly.doubt) };
}
