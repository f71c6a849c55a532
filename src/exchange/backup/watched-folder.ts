// A folder on a network drive or in a cloud app may never answer. Nothing can call such a request off, so the app
// stops waiting for it instead.
import type { Folder } from '@/domain/backup/folder';
import { AppError } from '@/domain/base/errors';

const TICK_MS = 10_000;
/** Three minutes. They are counted in ticks, so that the hours of a frozen app count as one. */
const TICKS_OF_PATIENCE = 18;

/** Marks the app's own work inside a request, which may take as long as it needs. */
type OwnWork = <T>(work: Promise<T>) => Promise<T>;

/** The request's answer. It fails as soon as `signal` aborts, or when the folder has been silent for too long. */
export function waitForFolder<T>(request: (own: OwnWork) => Promise<T>, signal?: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    let [ticks, working] = [0, false];
    const timer = setInterval(() => {
      if (!working && ++ticks >= TICKS_OF_PATIENCE) giveUp();
    }, TICK_MS);
    function end() {
      clearInterval(timer);
      signal?.removeEventListener('abort', giveUp);
    }
    function giveUp() {
      end();
      reject(new AppError('folderSilent'));
    }
    function own<R>(work: Promise<R>) {
      working = true;
      return work.finally(() => (working = false));
    }
    signal?.addEventListener('abort', giveUp);
    // It is sent even after a stop, so that a stopped backup still removes its file.
    request(own).then(resolve, reject).finally(end);
    if (signal?.aborted) giveUp();
  });
}

/** Opens a folder of which every request is made with `waitForFolder`. */
export async function openWatched(open: () => Promise<Folder | null>, signal?: AbortSignal) {
  const folder = await waitForFolder(open, signal);
  return folder && watched(folder, signal);
}

function watched(folder: Folder, signal?: AbortSignal): Folder {
  const wait = <T>(request: (own: OwnWork) => Promise<T>) => waitForFolder(request, signal);
  return {
    has: (id) => wait(() => folder.has(id)),
    listZips: () => wait(() => folder.listZips()),
    remove: (id) => wait(() => folder.remove(id)),
    async add(name, produce) {
      let adding: Promise<string> | undefined;
      try {
        return await wait((own) => (adding = folder.add(name, (write) => own(produce(write)))));
      } catch (error) {
        // A file that arrives after all has not been read back, and is on no record.
        void Promise.allSettled([adding?.then((id) => folder.remove(id))]);
        throw error;
      }
    },
    async reading(id, work) {
      let wanted = true;
      try {
        return await wait((own) =>
          folder.reading(id, async (file) => {
            if (!wanted) throw new AppError('folderSilent');
            return own(work({ ...file, read: (start, length) => wait(() => file.read(start, length)) }));
          }),
        );
      } finally {
        wanted = false;
      }
    },
  };
}
