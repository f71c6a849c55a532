import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { changeSettings } from '@/data/business/settings';
import { isOutsideApp } from '@/device/system/outside-app';
import { checkOwner } from '@/device/system/screen-lock';
import { t } from '@/i18n';
import { useSetup } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { notify } from '@/ui/overlays/notice';

const MINUTE_MS = 60 * 1000;
/** Long enough to send a bill, take a call or check a payment. */
const AWAY_MS = 5 * MINUTE_MS;
/** In the app's own picker or share sheet. Not for ever: the phone may have been put down in WhatsApp. */
const ERRAND_MS = 15 * MINUTE_MS;
/** One fault can be chance, such as leaving the app just as it asks. */
const FAULTS_TO_OPEN = 3;

export type LockTrouble = 'lockout' | 'fault' | null;

/** Only the phone's refusal keeps the app shut. A phone that has no screen lock, or cannot ask, opens it. */
export function useAppLock() {
  const { appLock } = useSetup().settings;
  const write = useWrite();
  const [locked, setLocked] = useState(appLock);
  const [trouble, setTrouble] = useState<LockTrouble>(null);
  const faults = useRef(0);

  async function unlock() {
    const answer = await checkOwner(t('safety.lock.prompt'), t('common.cancel'));
    faults.current = answer === 'fault' ? faults.current + 1 : 0;
    const broken = faults.current >= FAULTS_TO_OPEN;
    const opens = answer === 'passed' || answer === 'noScreenLock' || broken;
    setTrouble(!opens && (answer === 'lockout' || answer === 'fault') ? answer : null);
    if (!opens) return;
    faults.current = 0;
    setLocked(false);
    if (broken) notify(t('safety.lock.openedAnyway'));
    if (answer !== 'noScreenLock') return;
    notify(t('safety.lock.gone'));
    // If this is not saved, the next start comes the same way.
    await Promise.allSettled([write((tx) => changeSettings(tx, { appLock: false }))]);
  }

  const askIfLocked = useEffectEvent(() => void (locked && unlock()));
  useEffect(() => askIfLocked(), []);

  const lock = useEffectEvent(() => {
    setLocked(true);
    void unlock();
  });
  useEffect(() => {
    if (!appLock) return;
    let left: { at: number; allowed: number } | null = null;
    const watching = AppState.addEventListener('change', (state) => {
      if (state === 'background') left ??= { at: Date.now(), allowed: isOutsideApp() ? ERRAND_MS : AWAY_MS };
      if (state !== 'active' || !left) return;
      // Setting the clock back is no way in.
      if (Math.abs(Date.now() - left.at) >= left.allowed) lock();
      left = null;
    });
    return () => watching.remove();
  }, [appLock]);

  return { locked, trouble, unlock };
}
