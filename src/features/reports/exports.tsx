import { readReturnNotes } from '@/data/reports/tax-summaries';
import type { Period } from '@/domain/base/dates';
import { formatMoneyShort } from '@/domain/base/format';
import { samePeriod, wholeMonths } from '@/domain/base/periods';
import { t } from '@/i18n';
import { formatPeriod } from '@/i18n/dates';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { Button } from '@/ui/controls/button';
import { ActionRow, SectionHeading } from '@/ui/controls/list';
import { layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useExports } from './use-exports';

interface Props {
  period: Period;
  filesGstr1: boolean;
  /** Whether the screen's own figures are there. The month's return is read only after them. */
  ready: boolean;
}

export function Exports({ period, filesGstr1, ready }: Props) {
  const { exportGstr1, sendToAccountant } = useExports(period);
  const covered = wholeMonths(period);
  return (
    <>
      {!samePeriod(covered, period) && (
        <Text variant="small">{t('reports.covers', { period: formatPeriod(covered) })}</Text>
      )}
      {filesGstr1 && ready && <ReturnNotes months={covered} />}
      <Row wrap style={layout.stretch}>
        {filesGstr1 && (
          <Button kind="outlined" label={t('reports.gstr1')} onPress={exportGstr1} style={layout.half} />
        )}
        <Button label={t('reports.accountant')} onPress={sendToAccountant} style={layout.half} />
      </Row>
    </>
  );
}

/** Neither stops a return from being filed, so they stand beside the buttons, and are no question. */
function ReturnNotes({ months }: { months: Period }) {
  const { id } = useBusiness();
  const { data } = useRead(['returnNotes', id, months], (db) => readReturnNotes(db, id, months));
  if (!data || (data.withoutHsn === 0 && data.negativeRows === 0)) return null;
  const notes = [
    data.withoutHsn !== 0 && t('accountant.withoutHsn', { amount: formatMoneyShort(data.withoutHsn) }),
    data.negativeRows > 0 && t('accountant.negative', { count: data.negativeRows }),
  ];
  return (
    <Text variant="small" color="warning">
      {notes.filter(Boolean).join(' ')}
    </Text>
  );
}

export function TallyExport({ period }: { period: Period }) {
  const { exportForTally } = useExports(period);
  return (
    <>
      <SectionHeading>{t('accountant.heading')}</SectionHeading>
      <ActionRow
        title={t('accountant.tally')}
        detail={t('accountant.tallyHint', { period: formatPeriod(wholeMonths(period)) })}
        onPress={exportForTally}
      />
    </>
  );
}
