import { View, type ViewProps } from 'react-native';
import { changeSettings } from '@/data/business/settings';
import { countTypedSales } from '@/data/sales/busy-day';
import { addDays } from '@/domain/base/dates';
import { t } from '@/i18n';
import { useBusiness, useSetup } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/controls/status';
import { Row } from '@/ui/layout';
import { useAction } from '@/ui/use-action';

const BILLS_ON_A_BUSY_DAY = 20;

type Props = Pick<ViewProps, 'style'>;

/** Shown after a busy day, until it has been answered once. */
export function CounterOffer({ style }: Props) {
  const { counterMode, counterModeOffered } = useSetup().settings;
  return counterMode || counterModeOffered ? null : <Offer style={style} />;
}

function Offer({ style }: Props) {
  const { id } = useBusiness();
  const today = useToday();
  const write = useWrite();
  const busy = useRead(['busy', id, today], async (db) => {
    const days = [await countTypedSales(db, id, today), await countTypedSales(db, id, addDays(today, -1))];
    return days.some((count) => count >= BILLS_ON_A_BUSY_DAY);
  }).data;
  const answer = useAction((counterMode: boolean) =>
    write((tx) => changeSettings(tx, { counterMode, counterModeOffered: true })),
  );
  if (!busy) return null;
  return (
    <View style={style}>
      <Banner tone="good" text={t('counter.offer')}>
        <Row wrap>
          <Button kind="outlined" label={t('counter.turnOn')} onPress={() => answer(true)} />
          <Button kind="plain" label={t('counter.notNow')} onPress={() => answer(false)} />
        </Row>
      </Banner>
    </View>
  );
}
