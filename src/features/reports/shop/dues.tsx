import { useState } from 'react';
import { listDuesByAge } from '@/data/reports/dues';
import { sumOf } from '@/domain/base/amounts';
import { formatMoneyShort, formatPhone, joinWithDots } from '@/domain/base/format';
import { ROLES } from '@/domain/parties/role';
import { AGES } from '@/domain/reports/ages';
import { openCustomer } from '@/features/shared/navigation';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { useBusiness } from '@/state/setup';
import { useToday } from '@/state/use-today';
import { SectionHeading } from '@/ui/controls/list';
import { Choices } from '@/ui/forms/choice';
import { layout, Stack } from '@/ui/layout';
import { ReportRow } from '../report-row';
import { Total } from '../total';
import { openReport, type ShopReports } from './open-report';
import { allOf, ReportList, useReport } from './report-list';

/** Every due by its age and then by who owes it, or with `age` only those who have a due of that age. */
export function Dues({ age, ...opened }: ShopReports['dues']) {
  const [{ keepsStock }, today] = [useBusiness(), useToday()];
  const [role, setRole] = useState(opened.role);
  const read = useReport(['dues', role, today], (db, id) => listDuesByAge(db, id, role, today));
  const rows = read.data
    ?.map((party) => ({ ...party, paise: age ? party.ages[age] : party.balance }))
    .filter(({ paise }) => paise > 0);
  const sums = AGES.map((each) => sumOf(rows ?? [], ({ ages }) => ages[each]));

  const summary = (
    <>
      {keepsStock && (
        <Stack style={layout.gutter}>
          <Choices
            label={t('profit.dues.whose')}
            options={ROLES.map((value) => ({ value, label: t(`profit.dues.${value}`) }))}
            value={role}
            onChange={setRole}
          />
        </Stack>
      )}
      {rows?.[0] && (
        <>
          {AGES.map((each, index) => (
            <ReportRow
              key={each}
              title={t(`profit.dues.${each}`)}
              paise={sums[index]!}
              most={Math.max(...sums)}
              onPress={() => openReport('dues', { role, age: each })}
            />
          ))}
          <SectionHeading>{t('profit.dues.oldestFirst')}</SectionHeading>
        </>
      )}
    </>
  );
  return (
    <ReportList
      title={t(age ? `profit.dues.${age}` : 'profit.dues.title')}
      above={!age && summary}
      paged={allOf(read, rows)}
      lineOf={({ id, name, phone, dueSince, balance, paise }) => ({
        title: joinWithDots(name, formatPhone(phone)),
        detail: !age && dueSince ? t('profit.dues.since', { date: formatDay(dueSince) }) : undefined,
        paise,
        note: paise === balance ? undefined : t('bills.shareOf', { total: formatMoneyShort(balance) }),
        onPress: () => openCustomer(id),
      })}
      empty={t('profit.dues.empty')}
      footer={<Total label={t(`profit.dues.${role}`)} paise={rows && sumOf(rows, ({ paise }) => paise)} />}
    />
  );
}
