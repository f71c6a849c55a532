import { use } from 'react';
import { listFutureDays } from '@/data/clock/future-days';
import { dayInIndia } from '@/domain/base/dates';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { ClockContext } from '@/state/clock';
import { useDatabase } from '@/state/database';
import { loadLater } from '@/state/later';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/controls/status';
import { present } from '@/ui/overlays/present';
import { useAction } from '@/ui/use-action';

/** Shown for as long as anything carries a day that has not come. */
export function FutureDaysBanner() {
  const [{ id }, today, database, clock] = [useBusiness(), useToday(), useDatabase(), use(ClockContext)];
  const { data: days = [] } = useRead(['futureDays', id, today], (db) => listFutureDays(db, id, today));
  const fix = useAction(async () => {
    const now = dayInIndia(Date.now());
    // It may be today's date that is wrong, and then nothing must be moved.
    await clock.askingOnDoubt(() => database.read((db) => clock.check(db, now)));
    const latest = await database.read((db) => listFutureDays(db, id, now));
    if (latest.length === 0) return;
    const { FutureDaysSheet } = await loadLater();
    await present((onDone) => <FutureDaysSheet days={latest} today={now} onDone={onDone} />);
  });
  if (!days[0]) return null;
  return (
    <Banner
      tone="warning"
      text={t('clock.future', { day: formatDay(days[0].date), today: formatDay(today) })}
    >
      <Button kind="outlined" label={t('clock.fix')} onPress={fix} />
    </Banner>
  );
}
