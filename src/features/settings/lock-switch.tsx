import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { changeSettings } from '@/data/business/settings';
import { checkOwner, hasScreenLock } from '@/device/system/screen-lock';
import { t } from '@/i18n';
import { useSetup } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { Switch } from '@/ui/forms/choice';
import { layout, Rule } from '@/ui/layout';
import { notify } from '@/ui/overlays/notice';
import { useAction } from '@/ui/use-action';

export function LockSwitch() {
  const { appLock } = useSetup().settings;
  const write = useWrite();
  const possible = useHasScreenLock();
  const change = useAction(async (on: boolean) => {
    const answer = await checkOwner(t('safety.lock.prompt'), t('common.cancel'));
    if (answer === 'refused') return;
    if (answer === 'lockout') return notify(t('safety.lock.lockout'));
    // App lock turns on only after a successful unlock, so that it cannot shut the owner out.
    if (on && answer !== 'passed') return notify(t('safety.lock.notTurnedOn'));
    await write((tx) => changeSettings(tx, { appLock: on }));
  });
  if (!possible && !appLock) return null;
  return (
    <>
      <Switch
        label={t('safety.lock.title')}
        hint={t('safety.lock.hint')}
        value={appLock}
        onChange={change}
        style={layout.padded}
      />
      <Rule />
    </>
  );
}

/** Checks again whenever the owner returns to the app, perhaps from the phone's own settings. */
function useHasScreenLock(): boolean {
  const [has, setHas] = useState(false);
  useEffect(() => {
    const look = () => void hasScreenLock().then(setHas);
    look();
    const returning = AppState.addEventListener('change', look);
    return () => returning.remove();
  }, []);
  return has;
}
