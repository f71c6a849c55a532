import { isEmptyShelf, type ShelfCount } from '@/domain/stock/shelf-count';
import { useLeaveGuard } from '@/features/shared/use-leave-guard';
import { t } from '@/i18n';
import { ask, confirm } from '@/ui/overlays/dialog';
import { notify } from '@/ui/overlays/notice';
import { goBack } from '@/ui/screen';
import { useAction } from '@/ui/use-action';
import type { Shelf } from './use-shelf';

/** Gives Save, and asks what becomes of the count when the screen is left without it. */
export function useFinishShelf(shelf: Shelf, count: ShelfCount): () => void {
  const release = useLeaveGuard(!isEmptyShelf(count), async () => {
    const answer = await ask({
      title: t('stock.shelf.leaveTitle'),
      body: t('stock.shelf.leaveBody'),
      choices: [
        { answer: 'later', label: t('stock.shelf.finishLater') },
        { answer: 'stay', label: t('stock.shelf.keepCounting') },
        { answer: 'discard', label: t('common.discard'), kind: 'danger' },
      ],
    });
    if (answer === 'discard') await shelf.discard();
    return answer === 'later' || answer === 'discard';
  });

  return useAction(async () => {
    const { counted, unknown } = shelf.get();
    const leavesOut = () =>
      confirm({
        title: t('stock.shelf.unknownTitle', { count: unknown.length }),
        body: unknown.map(({ code }) => code).join(', '),
        yes: t('stock.shelf.saveWithout'),
        no: t('stock.shelf.keepCounting'),
      });
    if (unknown.length > 0 && !(await leavesOut())) return;
    await shelf.save();
    notify(t('stock.shelf.saved', { count: counted.length }));
    release();
    goBack();
  });
}
