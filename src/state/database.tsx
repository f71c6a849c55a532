import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { openDatabase, type Database } from '@/data/database';
import { openDriver } from '@/device/database';
import { AppError } from '@/domain/errors';

export type Startup =
  | { stage: 'opening' }
  | { stage: 'waitingForOtherTab' }
  | { stage: 'failed'; error: unknown; retry(): void }
  | { stage: 'open'; database: Database };

export function useStartup(): Startup {
  const [startup, setStartup] = useState<Startup>({ stage: 'opening' });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    open(() => setStartup({ stage: 'waitingForOtherTab' })).then(
      (database) => setStartup({ stage: 'open', database }),
      (error: unknown) => setStartup({ stage: 'failed', error, retry: () => setAttempt(attempt + 1) }),
    );
  }, [attempt]);

  return startup;
}

async function open(onWaiting: () => void): Promise<Database> {
  const driver = await openDriver({ onWaiting });
  try {
    return await openDatabase(driver);
  } catch (cause) {
    await Promise.allSettled([driver.close()]);
    throw cause instanceof AppError ? cause : new AppError('databaseUnavailable', { cause });
  }
}

const DatabaseContext = createContext<Database | null>(null);

export function DatabaseProvider({ database, children }: { database: Database; children: ReactNode }) {
  const [client] = useState(
    () =>
      new QueryClient({
        // Only a write makes a read stale. Nothing is kept for a closed screen, so none opens on old figures.
        defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false } },
      }),
  );
  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}

export function useDatabase(): Database {
  const database = use(DatabaseContext);
  if (!database) throw new Error('The database is not open');
  return database;
}
