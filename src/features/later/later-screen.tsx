import { useEffect, useState } from 'react';
import { reloadIfOnline } from '@/device/system/offline';
import { PlaceholderScreen } from '@/features/shared/placeholder-screen';
import { laterIfLoaded, loadLater, type Later } from '@/state/later';

/** A route to a screen that is not part of the start. Suspense would hold it back for 300 ms after it had come. */
export function laterScreen(name: keyof Later['screens']) {
  return function LaterScreen() {
    const [later, setLater] = useState(laterIfLoaded);
    const [error, setError] = useState<unknown>();
    useEffect(() => {
      if (!later) loadLater().then(setLater, setError);
    }, [later]);
    // The host may have a new version by now, and no longer the file that this page asks for.
    if (!later) return <PlaceholderScreen error={error} refetch={reloadIfOnline} />;
    const Screen = later.screens[name];
    return <Screen />;
  };
}
