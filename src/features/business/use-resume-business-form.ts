import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSetup } from '@/state/setup';

/** Reopens the business form if the app was killed while that form had the gallery open. */
export function useResumeBusinessForm(pathname: '/business' | '/first-business'): void {
  const [interrupted] = useState(useSetup().settings.interruptedForm);
  useEffect(() => {
    if (interrupted)
      router.navigate({ pathname, params: interrupted.businessId ? { id: interrupted.businessId } : {} });
  }, [interrupted, pathname]);
}
