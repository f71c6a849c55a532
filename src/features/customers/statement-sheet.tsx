import { useState } from 'react';
import { statementHtml } from '@/documents/html/statement-html';
import { statementText } from '@/documents/text/statement-text';
import { statementView } from '@/documents/views/statement-view';
import type { Period } from '@/domain/base/dates';
import { NAMED_PERIODS } from '@/domain/base/periods';
import type { Payee } from '@/domain/business/business';
import { statementOf } from '@/domain/parties/account';
import { PeriodPicker } from '@/features/shared/period-picker';
import { usePdf } from '@/features/shared/use-pdf';
import { wholeTextToWhatsApp } from '@/features/shared/whatsapp';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useToday } from '@/state/use-today';
import { Button } from '@/ui/controls/button';
import { layout, Row } from '@/ui/layout';
import type { Answers } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import type { CustomerPage } from './read-page';

export function StatementSheet({
  page: { customer, account },
  payee,
  onDone,
}: { page: CustomerPage; payee: Payee } & Answers<never>) {
  const business = useBusiness();
  const today = useToday();
  const [period, setPeriod] = useState(() => {
    const [thisMonth, lastMonth] = [NAMED_PERIODS.thisMonth(today), NAMED_PERIODS.lastMonth(today)];
    const billedIn = (month: Period) => statementOf(0, account, month).charged > 0;
    return !billedIn(thisMonth) && billedIn(lastMonth) ? lastMonth : thisMonth;
  });
  // A period that is still running ends today, so that the statement names no day in the future.
  const upToToday = { from: period.from, to: period.to > today && period.from <= today ? today : period.to };
  const view = statementView(statementOf(customer.opening, account, upToToday), customer, business, payee);
  const sharePdf = usePdf(() => ({ html: statementHtml(view), fileName: view.fileName, title: view.title }));
  const sendText = useAction(() => wholeTextToWhatsApp(statementText(view), customer.phone, sharePdf));
  const sendPdf = useAction(sharePdf);

  return (
    <Sheet
      title={t('customers.statement')}
      onClose={() => onDone(null)}
      footer={
        <Row wrap style={layout.stretch}>
          <Button kind="outlined" label={t('customers.asText')} onPress={sendText} style={layout.grow} />
          <Button label={t('preview.pdf')} onPress={sendPdf} style={layout.grow} />
        </Row>
      }
    >
      <PeriodPicker first={['thisMonth', 'lastMonth']} value={period} onChange={setPeriod} />
      {[...view.summary, view.closing].map((row) => (
        <Row key={row.label} wrap style={layout.between}>
          <Text variant={row === view.closing ? 'strong' : 'body'}>{row.label}</Text>
          <Text variant={row === view.closing ? 'title' : 'label'}>{row.value}</Text>
        </Row>
      ))}
      {view.today && <Text color="secondary">{view.today}</Text>}
    </Sheet>
  );
}
