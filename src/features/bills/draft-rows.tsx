import { useState } from 'react';
import { listDrafts, type StoredDraft } from '@/data/sales/drafts';
import { searchKey } from '@/domain/base/text';
import type { Role } from '@/domain/parties/role';
import { openBill, openEditor } from '@/features/shared/navigation';
import { useLargeText } from '@/features/shared/use-large-text';
import { wordsFor } from '@/i18n/roles';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { Icon } from '@/ui/controls/icon';
import { ActionRow, ListRow, SectionHeading } from '@/ui/controls/list';
import { Badge } from '@/ui/controls/status';
import { Text } from '@/ui/text';
import { draftWords } from './draft-words';

/** With more rows than this, a small phone would not show the newest bill. */
const MOST_ROWS = 2;

export function useDrafts(businessId: string, role: Role, query: string): StoredDraft[] {
  const drafts = useRead(['drafts', businessId, role], (db) => listDrafts(db, businessId, role)).data ?? [];
  return drafts.filter(({ draft }) => searchKey(draft.customerName).includes(searchKey(query)));
}

export function DraftRows({ drafts, role }: { drafts: StoredDraft[]; role: Role }) {
  const t = wordsFor(role);
  const [business, stacked] = [useBusiness(), useLargeText()];
  const [unfolded, setUnfolded] = useState(false);
  if (drafts.length === 0) return null;
  const folds = drafts.length > MOST_ROWS;
  const shown = folds && !unfolded ? drafts.slice(0, MOST_ROWS - 1) : drafts;
  return (
    <>
      <SectionHeading>{t('bills.drafts')}</SectionHeading>
      {shown.map((stored) => {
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
      {folds && (
        <ActionRow
          title={
            unfolded ? t('bills.fewerDrafts') : t('bills.moreDrafts', { count: drafts.length - shown.length })
          }
          right={<Icon name={unfolded ? 'up' : 'down'} color="secondary" />}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </>
  );
}
