import { useState } from 'react';
import type { BillStatus } from '@/data/sales/bill-list';
import { NAMED_PERIODS } from '@/domain/base/periods';
import type { Role } from '@/domain/parties/role';
import { HANDED_OUT_KINDS } from '@/domain/sales/kinds';
import { PeriodPicker } from '@/features/shared/period-picker';
import { t } from '@/i18n';
import { wordsFor } from '@/i18n/roles';
import { useToday } from '@/state/use-today';
import { Button } from '@/ui/controls/button';
import { Choices, Switch } from '@/ui/forms/choice';
import type { Answers } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';
import type { ListFilter } from './list-filter';

const STATUSES = [undefined, 'paid', 'due', 'unmarked', 'cancelled'] as const;
const OFFERED: Record<Role, readonly (BillStatus | undefined)[]> = {
  customer: [...STATUSES, ...HANDED_OUT_KINDS.filter((kind) => kind !== 'bill')],
  supplier: STATUSES,
};

export function FilterSheet({
  current,
  role,
  onDone,
}: { current: ListFilter; role: Role } & Answers<ListFilter>) {
  const words = wordsFor(role);
  const today = useToday();
  const [status, setStatus] = useState(current.status);
  const [period, setPeriod] = useState(current.period);
  return (
    <Sheet
      title={words('filters.title')}
      onClose={() => onDone(null)}
      footer={<Button label={words('filters.show')} onPress={() => onDone({ status, period })} />}
    >
      <Choices
        label={t('filters.status')}
        options={OFFERED[role].map((value) => ({ value, label: t(`filters.statuses.${value ?? 'all'}`) }))}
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
