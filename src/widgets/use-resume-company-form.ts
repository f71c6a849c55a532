import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useShop } from '@/state/shop';

/** Reopens the company form if the app was killed while that form had the gallery open. */
export function useResumeCompanyForm(pathname: '/company' | '/first-business'): void {
  const [interrupted] = useState(useShop().settings.interruptedForm);
  useEffect(() => {
    if (interrupted)
      router.navigate({ pathname, params: interrupted.companyId ? { id: interrupted.companyId } : {} });
  }, [interrupted, pathname]);
}
