import type { ReactNode } from 'react';
import { hasProducts } from '@/data/products/keep-as-product';
import { listDrafts } from '@/data/sales/drafts';
import type { Role } from '@/domain/parties/role';
import { draftWords } from '@/features/bills';
import { wordsFor } from '@/i18n/roles';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { ListRow, SectionHeading } from '@/ui/controls/list';
import { Message } from '@/ui/controls/status';
import { Text } from '@/ui/text';
import { startFrom, type EditorStart } from './editor-start';

interface Props {
  atCounter: boolean;
  role: Role;
  /** The draft that is open. */
  except: string;
  /** Null when opening another draft would lose something typed. */
  onPickUp: ((start: EditorStart) => void) | null;
  /** Other things to make. They wait until there is a product, so that the first bill has one way to start. */
  children: ReactNode;
}

/** Until a bill has a line, its place offers the drafts that were parked. */
export function EmptyBill({ atCounter, role, except, onPickUp, children }: Props) {
  const [business, t] = [useBusiness(), wordsFor(role)];
  // Each draft is made ready beforehand, so that it opens at once and the next tap on a tile adds to it.
  const { data = [] } = useRead(['parked', business.id, role], async (db) => {
    const parked = (await listDrafts(db, business.id, role)).filter((stored) => stored.parked);
    return Promise.all(parked.map(async (stored) => ({ stored, start: await startFrom(db, stored) })));
  });
  const drafts = data.filter(({ stored }) => stored.id !== except);

  const stocked = useRead(['hasProducts', business.id], (db) => hasProducts(db, business.id)).data;

  if (stocked === undefined) return null;
  if (!onPickUp || drafts.length === 0)
    return (
      <Message text={t(!stocked ? 'editor.emptyNoProducts' : atCounter ? 'counter.empty' : 'editor.empty')}>
        {stocked && children}
      </Message>
    );
  return (
    <>
      <SectionHeading>{t('counter.parked')}</SectionHeading>
      {drafts.map(({ stored, start }) => {
        const { customer, items, total } = draftWords(stored, business);
        return (
          <ListRow
            key={stored.id}
            title={customer}
            detail={items}
            right={<Text variant="strong">{total}</Text>}
            onPress={() => onPickUp(start)}
          />
        );
      })}
      {stocked && children}
    </>
  );
}
