import type { StoredDraft } from '@/data/sales/drafts';
import { AppError, attempt } from '@/domain/base/errors';
import { formatMoneyShort, joinWithDots } from '@/domain/base/format';
import { firstCharacters } from '@/domain/base/text';
import type { Business } from '@/domain/business/business';
import { priceDraft } from '@/domain/sales/draft';
import { rulesOf } from '@/domain/sales/kinds';
import { formatDayShort } from '@/i18n/dates';
import { wordsFor } from '@/i18n/roles';
import { tableName } from '@/i18n/table-name';

const NAMES_SHOWN = 3;
const LONGEST_NAME = 24;

function shortened(name: string): string {
  const start = firstCharacters(name, LONGEST_NAME);
  return start === name ? name : `${start}…`;
}

/** Enough to tell one draft from another. An unfinished one may have no total yet. */
export function draftWords({ draft, updatedAt }: StoredDraft, business: Business) {
  const t = wordsFor(rulesOf(draft).role);
  const bill = attempt(() => priceDraft(draft, business, updatedAt));
  const names = draft.lines.slice(0, NAMES_SHOWN).map(({ name }) => shortened(name));
  return {
    customer:
      joinWithDots(draft.table ? tableName(draft.table) : '', draft.customerName) || t('common.cashCustomer'),
    items: joinWithDots(
      draft.orderedOn && t('purchases.ordered', { day: formatDayShort(draft.orderedOn) }),
      names.join(', ') + (draft.lines.length > NAMES_SHOWN ? '…' : ''),
    ),
    total: bill instanceof AppError ? '' : formatMoneyShort(bill.grandTotal),
  };
}
