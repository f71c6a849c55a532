import { useEffect } from 'react';
import { listBills } from '@/data/sales/bill-list';
import {
  askToKeepStorage,
  promptToInstall,
  rememberChoice,
  useBrowserStorage,
} from '@/device/system/browser-storage';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/controls/status';
import { Row } from '@/ui/layout';
import { confirm } from '@/ui/overlays/dialog';
import { useAction } from '@/ui/use-action';
import { useExportBackup } from './use-export-backup';

/** What the Bills tab says in a browser that may clear the books. It says one thing at a time. */
export function StorageWarning() {
  const { clearable, download } = useBrowserStorage();
  if (!clearable) return null;
  return download === 'untold' ? <FirstDownload /> : <InstallOffer />;
}

function FirstDownload() {
  const answer = useAction((download: 'on' | 'off') => rememberChoice({ download }));
  return (
    <Banner tone="good" text={t('safety.browser.downloaded')}>
      <Row wrap>
        <Button kind="outlined" label={t('safety.browser.keepSaving')} onPress={() => answer('on')} />
        <Button kind="plain" label={t('safety.browser.stopSaving')} onPress={() => answer('off')} />
      </Row>
    </Banner>
  );
}

function InstallOffer() {
  const { install, installPutOffOn } = useBrowserStorage();
  const [{ id: businessId }, today, exportBackup] = [useBusiness(), useToday(), useExportBackup()];
  const hasBills = useRead(
    ['hasBills', businessId],
    async (db) => (await listBills(db, { businessId, query: '' }, null)).rows.length > 0,
  ).data;
  // A browser that refused a new site may agree for one that is in use.
  useEffect(() => void (hasBills && askToKeepStorage()), [hasBills]);

  async function showSteps() {
    const wanted = await confirm({
      title: t('safety.browser.stepsTitle'),
      body: t('safety.browser.steps', { export: t('backup.export'), import: t('backup.import') }),
      yes: t('backup.export'),
      no: t('common.close'),
    });
    if (wanted) await exportBackup();
  }
  const start = useAction(install === 'prompt' ? promptToInstall : showSteps);
  const putOff = useAction(() => rememberChoice({ installPutOffOn: today }));

  if (!hasBills || !install || installPutOffOn === today) return null;
  return (
    <Banner tone="warning" text={t('safety.browser.risk')}>
      <Row wrap>
        <Button kind="outlined" label={t('safety.browser.install')} onPress={start} />
        <Button kind="plain" label={t('recovery.notNow')} onPress={putOff} />
      </Row>
    </Banner>
  );
}
