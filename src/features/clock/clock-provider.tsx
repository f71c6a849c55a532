import { useState, type ReactNode } from 'react';
import type { ClockDoubted } from '@/domain/clock/clock';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { ClockContext, newClockWatch } from '@/state/clock';
import { ask } from '@/ui/overlays/dialog';

async function askAboutDate({ today, lastRecorded }: ClockDoubted): Promise<boolean> {
  const day = formatDay(today);
  const answer = await ask({
    title: t('clock.title', { day }),
    body: t('clock.body', { last: formatDay(lastRecorded) }),
    // Neither stands out, so that Yes is not tapped from habit in the middle of a sale.
    choices: [
      { answer: 'yes', label: t('clock.yes', { day }), kind: 'tinted' },
      { answer: 'no', label: t('clock.no'), kind: 'tinted' },
    ],
  });
  return answer === 'yes';
}

/** Lets any write below it ask the owner about the phone's date. */
export function ClockProvider({ children }: { children: ReactNode }) {
  const [watch] = useState(() => newClockWatch(askAboutDate));
  return <ClockContext value={watch}>{children}</ClockContext>;
}
