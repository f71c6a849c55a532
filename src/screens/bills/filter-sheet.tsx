import { useState } from 'react';
import type { BillFilter, BillStatus } from '@/data/bill-list';
import { dotted } from '@/domain/format';
import { NAMED_PERIODS } from '@/domain/periods';
import { t } from '@/i18n';
import { formatPeriod } from '@/i18n/dates';
import { useToday } from '@/state/use-today';
import { Button } from '@/ui/button';
import { Choices, Switch } from '@/ui/choice';
import { present, type Answers } from '@/ui/present';
import { Sheet } from '@/ui/sheet';
import { PeriodPicker } from '@/widgets/period-picker';

export type Narrowing = Pick<BillFilter, 'period' | 'status'>;

const OFFERED: (BillStatus | undefined)[] = [
  undefined,
  'paid',
  'due',
  'unmarked',
  'cancelled',
  'creditNote',
  'estimate',
];

/** Blank when nothing is filtered. */
export function narrowingWords({ status, period }: Narrowing): string {
  return dotted(status && t(`filters.statuses.${status}`), period && formatPeriod(period));
}

export function askForFilter(current: Narrowing): Promise<Narrowing | null> {
  return present<Narrowing>((onDone) => <FilterSheet current={current} onDone={onDone} />);
}

function FilterSheet({ current, onDone }: { current: Narrowing } & Answers<Narrowing>) {
  const today = useToday();
  const [status, setStatus] = useState(current.status);
  const [period, setPeriod] = useState(current.period);
  return (
    <Sheet
      title={t('filters.title')}
      onClose={() => onDone(null)}
      footer={<Button label={t('filters.show')} onPress={() => onDone({ status, period })} />}
    >
      <Choices
        label={t('filters.status')}
        options={OFFERED.map((value) => ({ value, label: t(`filters.statuses.${value ?? 'all'}`) }))}
        value={status}
        onChange={setStatus}
      />
      <Switch
        label={t('filters.byDate')}
        value={period !== undefined}
        onChange={(on) => setPeriod(on ? NAMED_PERIODS.today(today) : undefined)}
      />
      {period && (
        <PeriodPicker first={['today', 'yesterday', 'thisMonth']} value={period} onChange={setPeriod} />
      )}
    </Sheet>
  );
}
