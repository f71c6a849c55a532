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
/** How long the app may be in the background before it locks: enough to send a bill, take a call or check a payment. */
const BACKGROUND_MS = 5 * MINUTE_MS;
/**
 * The longer limit while a picker or share sheet is open. It still ends: the phone may have been put down in
 * WhatsApp.
 */
const OUTSIDE_APP_MS = 15 * MINUTE_MS;
/**
 * The app opens after the phone's check fails to run this often. One failure can be chance, such as leaving as
 * it asks.
 */
const FAULTS_TO_OPEN = 3;

export type LockProblem = 'lockout' | 'fault' | null;

/**
 * The app stays locked only when the phone refuses the person. It opens if the phone has no screen lock, or
 * cannot ask.
 */
export function useAppLock() {
  const { appLock } = useSetup().settings;
  const write = useWrite();
  const [locked, setLocked] = useState(appLock);
  const [problem, setProblem] = useState<LockProblem>(null);
  const faults = useRef(0);

  async function unlock() {
    const answer = await checkOwner(t('safety.lock.prompt'), t('common.cancel'));
    faults.current = answer === 'fault' ? faults.current + 1 : 0;
    const broken = faults.current >= FAULTS_TO_OPEN;
    const opens = answer === 'passed' || answer === 'noScreenLock' || broken;
    setProblem(!opens && (answer === 'lockout' || answer === 'fault') ? answer : null);
    if (!opens) return;
    faults.current = 0;
    setLocked(false);
    if (broken) notify(t('safety.lock.openedAnyway'));
    if (answer !== 'noScreenLock') return;
    notify(t('safety.lock.gone'));
    // A failed save does no harm: the next start finds no screen lock again, and opens too.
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
      if (state === 'background')
        left ??= { at: Date.now(), allowed: isOutsideApp() ? OUTSIDE_APP_MS : BACKGROUND_MS };
      if (state !== 'active' || !left) return;
      // The absolute difference, so that setting the clock back does not skip the lock.
      if (Math.abs(Date.now() - left.at) >= left.allowed) lock();
      left = null;
    });
    return () => watching.remove();
  }, [appLock]);

  return { locked, problem, unlock };
}
