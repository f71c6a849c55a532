import { useQuery } from '@tanstack/react-query';
import { createContext, use, useState } from 'react';
import { getSetup, type Setup } from '@/data/business/businesses';
import { keepLanguageOfOldBills } from '@/data/business/look';
import type { Business } from '@/domain/business/business';
import { useDatabase } from './database';
import { applyLanguage } from './language';
import { readFor } from './staleness';

export const SetupContext = createContext<Setup | null>(null);

export function useSetupQuery() {
  const database = useDatabase();
  const { data, error, refetch } = useQuery({
    queryKey: ['setup'],
    queryFn: async (context) => {
      const setup = await readFor(database, context, getSetup);
      const language = await applyLanguage(setup.settings.language);
      // On a full disk this fails, and the books must still open. The next reading tries again.
      await Promise.allSettled([database.exclusive((db) => keepLanguageOfOldBills(db, language))]);
      return { ...setup, language };
    },
  });
  return { data, error, refetch };
}

export function useSetup(): Setup {
  const setup = use(SetupContext);
  if (!setup) throw new Error('The setup has not been read');
  return setup;
}

/** The active business. Only for screens that cannot open without one. */
export function useBusiness(): Business {
  const { business } = useSetup();
  // A screen can render once more after the only business is deleted, so the first value is kept as a fallback.
  const [first] = useState(business);
  const active = business ?? first;
  if (!active) throw new Error('There is no business yet');
  return active;
}
