import { listDrafts, type StoredDraft } from '@/data/drafts';
import { searchKey } from '@/domain/text';
import { t } from '@/i18n';
import { useCompany } from '@/state/shop';
import { useRead } from '@/state/use-read';
import { ListRow, SectionHeading } from '@/ui/list';
import { Badge } from '@/ui/status';
import { Text } from '@/ui/text';
import { draftWords } from '@/widgets/draft-words';
import { openBill, openEditor } from '@/widgets/navigation';

export function useDrafts(companyId: string, query: string): StoredDraft[] {
  const drafts = useRead(['drafts', companyId], (db) => listDrafts(db, companyId)).data ?? [];
  return drafts.filter(({ draft }) => searchKey(draft.customerName).includes(searchKey(query)));
}

export function DraftRows({ drafts }: { drafts: StoredDraft[] }) {
  const company = useCompany();
  if (drafts.length === 0) return null;
  return (
    <>
      <SectionHeading>{t('bills.drafts')}</SectionHeading>
      {drafts.map((stored) => {
        const { customer, items, total } = draftWords(stored, company);
        return (
          <ListRow
            key={stored.id}
            title={customer}
            detail={items}
            onPress={() => (stored.parked ? openBill(stored.id) : openEditor(stored.id))}
            right={
              <>
                <Text variant="strong">{total}</Text>
                <Badge tone="neutral" label={t(stored.parked ? 'bills.draft' : 'bills.unfinished')} />
              </>
            }
          />
        );
      })}
    </>
  );
}
