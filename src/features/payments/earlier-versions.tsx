import { dayInIndia } from '@/domain/base/dates';
import { joinWithDots } from '@/domain/base/format';
import { t } from '@/i18n';
import { formatDay, formatTime } from '@/i18n/dates';
import { categoryName } from '@/i18n/expense-categories';
import { Fold } from '@/ui/forms/fold';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { entrySummary } from './entry-summary';
import type { EntryPage } from './read-entry';

export function EarlierVersions({ versions }: Pick<EntryPage, 'versions'>) {
  if (versions.length === 0) return null;
  return (
    <Fold label={t('preview.revisions')}>
      {versions.map(({ serial, replacedAt, entry, partyName }) => {
        const { label, detail } = entrySummary(entry);
        return (
          <Stack key={serial}>
            <Text variant="label">{label}</Text>
            <Text variant="small">
              {joinWithDots(detail, entry.purpose === 'expense' ? categoryName(entry.category) : partyName)}
            </Text>
            <Text variant="small">
              {t('entry.changedAt', { day: formatDay(dayInIndia(replacedAt)), time: formatTime(replacedAt) })}
            </Text>
          </Stack>
        );
      })}
    </Fold>
  );
}
