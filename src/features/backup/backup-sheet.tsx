import { lastNumberField, lastNumbersForm, type DataSummary, type UsedNumber } from '@/domain/backup/restore';
import { formatCount } from '@/domain/base/format';
import type { CheckedBackup } from '@/exchange/backup/import-backup';
import { t } from '@/i18n';
import { formatDayShort } from '@/i18n/dates';
import { Banner } from '@/ui/controls/status';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { Stack } from '@/ui/layout';
import type { Answers } from '@/ui/overlays/present';
import { Text } from '@/ui/text';
import { formatInstant, listLostBills } from './describe-backup';
import { LastNumbers } from './last-numbers';

/** Shows what a backup holds and what it will replace. Its result is the last numbers that the owner used. */
export function BackupSheet({ backup, onDone }: { backup: CheckedBackup } & Answers<UsedNumber[]>) {
  const { madeAt, inFile, onPhone, losses, lostForGood, openSeries } = backup;
  const form = useSchemaForm(
    lastNumbersForm(openSeries),
    Object.fromEntries(openSeries.map(({ highestUsed }, at) => [lastNumberField(at), String(highestUsed)])),
  );
  const submit = useSubmit(form, (used) => onDone(Object.values(used)));

  return (
    <FormSheet
      title={t('backup.confirmTitle')}
      dirty={form.formState.isDirty}
      onClose={() => onDone(null)}
      onSubmit={submit}
      submitLabel={t('backup.replace')}
    >
      {losses.count > 0 && (
        <Banner tone="warning" text={t('backup.lost', { bills: listLostBills(losses) })} />
      )}
      {lostForGood && lostForGood.count > 0 && (
        <Banner tone="bad" text={t('backup.lostForGood', { bills: listLostBills(lostForGood) })} />
      )}
      <DataSummaryView heading={t('backup.inFile', { when: formatInstant(madeAt) })} summary={inFile} />
      {onPhone.businesses.length > 0 ? (
        <DataSummaryView heading={t('backup.onPhone')} summary={onPhone} />
      ) : (
        <Text variant="small">{t('backup.nothingOnPhone')}</Text>
      )}
      <LastNumbers form={form} asked={openSeries} madeAt={madeAt} />
    </FormSheet>
  );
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
