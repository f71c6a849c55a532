import { router } from 'expo-router';
import type { Task } from '@/domain/base/long-work';
import { withProgress } from '@/features/shared/progress';
import { useRefresh } from '@/state/use-write';

/** Runs a replacement of all data under a progress sheet. Resolves to null if it was cancelled in time. */
export function useReplaceData() {
  const refresh = useRefresh();
  return (title: string, replace: (task: Task) => Promise<void>) =>
    withProgress(title, async (task) => {
      await replace(task);
      // A screen above the tabs may show a bill that is no longer there.
      if (router.canDismiss()) router.dismissAll();
      await refresh();
      return true;
    });
}
