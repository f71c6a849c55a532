import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useState, type ReactNode } from 'react';
import type { Database } from '@/data/db/database';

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
