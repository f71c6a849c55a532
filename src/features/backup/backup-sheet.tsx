import type { DataSummary, Losses } from '@/domain/backup/restore';
import { formatCount } from '@/domain/base/format';
import type { CheckedBackup } from '@/exchange/backup/import-backup';
import { t } from '@/i18n';
import { formatDayShort } from '@/i18n/dates';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/controls/status';
import { Stack } from '@/ui/layout';
import type { Answers } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { formatInstant } from './describe-backup';
import { describeChanges } from './describe-changes';

/** Shows what a backup holds and what it will replace. */
export function BackupSheet({ backup, onDone }: { backup: CheckedBackup } & Answers<true>) {
  const { madeAt, inFile, onPhone } = backup;
  const { removed, forGood } = backup.losses;
  return (
    <Sheet
      title={t('backup.confirmTitle')}
      onClose={() => onDone(null)}
      footer={<Button label={t('backup.replace')} onPress={() => onDone(true)} />}
    >
      {forGood && <Banner tone="bad" text={describeLostForGood(forGood)} />}
      {removed.count > 0 && (
        <Banner tone="warning" text={t('backup.lost', { changes: describeChanges(removed) })} />
      )}
      <DataSummaryView heading={t('backup.inFile', { when: formatInstant(madeAt) })} summary={inFile} />
      {onPhone.businesses.length > 0 ? (
        <DataSummaryView heading={t('backup.onPhone')} summary={onPhone} />
      ) : (
        <Text variant="small">{t('backup.nothingOnPhone')}</Text>
      )}
    </Sheet>
  );
}

function describeLostForGood({ setAsideAt, changes }: NonNullable<Losses['forGood']>): string {
  const when = formatInstant(setAsideAt);
  return changes
    ? t('backup.lostForGood', { when, changes: describeChanges(changes) })
    : t('backup.unreadableGoes', { when });
}

function DataSummaryView({ heading, summary }: { heading: string; summary: DataSummary }) {
  const { businesses, bills, products, customers, latest } = summary;
  const counts = {
    bills: formatCount(bills),
    products: formatCount(products),
    customers: formatCount(customers),
  };
  return (
    <Stack>
      <Text variant="smallLabel" color="secondary">
        {heading}
      </Text>
      <Text variant="strong">{businesses.join(', ')}</Text>
      <Text>{t('backup.counts', counts)}</Text>
      {latest && (
        <Text>{t('backup.latest', { number: latest.number, day: formatDayShort(latest.date) })}</Text>
      )}
    </Stack>
  );
}
