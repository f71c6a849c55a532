import type { StoredDraft } from '@/data/drafts';
import type { Company } from '@/domain/company';
import { priceDraft } from '@/domain/draft';
import { AppError, attempt } from '@/domain/errors';
import { formatMoneyShort } from '@/domain/format';
import { firstCharacters } from '@/domain/text';
import { t } from '@/i18n';

const NAMES_SHOWN = 3;
const LONGEST_NAME = 24;

function shortened(name: string): string {
  const start = firstCharacters(name, LONGEST_NAME);
  return start === name ? name : `${start}…`;
}

/** Enough to tell one draft from another. An unfinished one may have no total yet. */
export function draftWords({ draft, updatedAt }: StoredDraft, company: Company) {
  const bill = attempt(() => priceDraft(draft, company, updatedAt));
  const names = draft.lines.slice(0, NAMES_SHOWN).map(({ name }) => shortened(name));
  return {
    customer: draft.customerName || t('common.cashCustomer'),
    items: names.join(', ') + (draft.lines.length > NAMES_SHOWN ? '…' : ''),
    total: bill instanceof AppError ? '' : formatMoneyShort(bill.grandTotal),
  };
}
