import type { BillFilter } from '@/data/sales/bill-list';
import { joinWithDots } from '@/domain/base/format';
import type { Role } from '@/domain/parties/role';
import { t } from '@/i18n';
import { formatPeriod } from '@/i18n/dates';
import { loadLater } from '@/state/later';
import { present } from '@/ui/overlays/present';

export type ListFilter = Pick<BillFilter, 'period' | 'status'>;

/** Blank when nothing is filtered. */
export function filterWords({ status, period }: ListFilter): string {
  return joinWithDots(status && t(`filters.statuses.${status}`), period && formatPeriod(period));
}

export async function askForFilter(current: ListFilter, role: Role): Promise<ListFilter | null> {
  const { FilterSheet } = await loadLater();
  return present<ListFilter>((onDone) => <FilterSheet current={current} role={role} onDone={onDone} />);
}
