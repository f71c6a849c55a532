import { salesOn } from '@/data/reports';
import { changeSettings } from '@/data/settings';
import { addDays } from '@/domain/dates';
import { t } from '@/i18n';
import { useCompany, useShop } from '@/state/shop';
import { useRead } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Banner } from '@/ui/status';
import { useAction } from '@/ui/use-action';

const BILLS_ON_A_BUSY_DAY = 20;

/** Shown after a busy day, until it has been answered once. */
export function CounterOffer() {
  return useShop().settings.counterModeOffered ? null : <Offer />;
}

function Offer() {
  const { id } = useCompany();
  const today = useToday();
  const write = useWrite();
  const busy = useRead(['busy', id, today], async (db) => {
    const days = [await salesOn(db, id, today), await salesOn(db, id, addDays(today, -1))];
    return days.some(({ count }) => count >= BILLS_ON_A_BUSY_DAY);
  }).data;
  const answer = useAction((counterMode: boolean) =>
    write((tx) => changeSettings(tx, { counterMode, counterModeOffered: true })),
  );
  if (!busy) return null;
  return (
    <Banner tone="good" text={t('counter.offer')}>
      <Row wrap>
        <Button kind="outlined" label={t('counter.turnOn')} onPress={() => answer(true)} />
        <Button kind="plain" label={t('counter.notNow')} onPress={() => answer(false)} />
      </Row>
    </Banner>
  );
}
