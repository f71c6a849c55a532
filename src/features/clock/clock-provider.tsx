import { useState, type ReactNode } from 'react';
import type { ClockDoubted } from '@/domain/clock/clock';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { ClockContext, newClockWatch } from '@/state/clock';
import { confirm } from '@/ui/overlays/dialog';

function askAboutDate({ today, lastRecorded }: ClockDoubted): Promise<boolean> {
  const day = formatDay(today);
  return confirm({
    title: t('clock.title', { day }),
    body: t('clock.body', { last: formatDay(lastRecorded) }),
    yes: t('clock.yes', { day }),
    no: t('clock.no'),
  });
}

/** Lets any write below it ask the owner about the phone's date. */
export function ClockProvider({ children }: { children: ReactNode }) {
  const [watch] = useState(() => newClockWatch(askAboutDate));
  return <ClockContext value={watch}>{children}</ClockContext>;
}
