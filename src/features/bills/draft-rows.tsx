import { listDrafts, type StoredDraft } from '@/data/sales/drafts';
import { searchKey } from '@/domain/base/text';
import type { Role } from '@/domain/parties/role';
import { openBill, openEditor } from '@/features/shared/navigation';
import { useLargeText } from '@/features/shared/use-large-text';
import { wordsFor } from '@/i18n/roles';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { ListRow, SectionHeading } from '@/ui/controls/list';
import { Badge } from '@/ui/controls/status';
import { Text } from '@/ui/text';
import { draftWords } from './draft-words';

export function useDrafts(businessId: string, role: Role, query: string): StoredDraft[] {
  const drafts = useRead(['drafts', businessId, role], (db) => listDrafts(db, businessId, role)).data ?? [];
  return drafts.filter(({ draft }) => searchKey(draft.customerName).includes(searchKey(query)));
}

export function DraftRows({ drafts, role }: { drafts: StoredDraft[]; role: Role }) {
  const t = wordsFor(role);
  const [business, stacked] = [useBusiness(), useLargeText()];
  if (drafts.length === 0) return null;
  return (
    <>
      <SectionHeading>{t('bills.drafts')}</SectionHeading>
      {drafts.map((stored) => {
        const { customer, items, total } = draftWords(stored, business);
        return (
          <ListRow
            key={stored.id}
            title={customer}
            detail={items}
            stacked={stacked}
            onPress={() => (stored.parked ? openBill(stored.id) : openEditor(stored.id))}
            right={
              <>
                <Text variant="strong">{total}</Text>
                <Badge
                  tone="neutral"
                  label={t(
                    stored.draft.orderedOn
                      ? 'purchases.order'
                      : stored.parked
                        ? 'bills.draft'
                        : 'bills.unfinished',
                  )}
                />
              </>
            }
          />
        );
      })}
    </>
  );
}
