import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { keepAppOffline } from '@/device/system/offline';
import { loadLater } from '@/state/later';

/** A few frames, in which the first screen is painted. */
const PAUSE_MS = 50;

const pause = () => new Promise((resolve) => setTimeout(resolve, PAUSE_MS));

/** Once the first screen has what it reads, gets ready for the next tap, and then for having no network. */
export function PrepareWhenIdle() {
  const queries = useQueryClient();
  useEffect(() => {
    async function prepare() {
      do await pause();
      while (queries.isFetching() > 0);
      await pause();
      const parts = await loadLater();
      for (const name of ['EditorScreen', 'PreviewScreen'] as const) {
        await pause();
        // Its module runs as it is first named.
        void parts.screens[name];
      }
    }
    // Keeping the app offline fetches many megabytes, which would slow the rest of it on a first visit.
    prepare().finally(keepAppOffline).catch(console.warn);
  }, [queries]);
  return null;
}
