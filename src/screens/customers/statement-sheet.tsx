import { useState } from 'react';
import { sharePdf } from '@/device/pdf';
import { statementHtml, statementText, statementView } from '@/documents/customer-statement';
import { statementOf } from '@/domain/account';
import type { Payee } from '@/domain/company';
import type { Period } from '@/domain/dates';
import { NAMED_PERIODS } from '@/domain/periods';
import { t } from '@/i18n';
import { useCompany } from '@/state/shop';
import { useToday } from '@/state/use-today';
import { Button } from '@/ui/button';
import { layout, Row } from '@/ui/layout';
import type { Answers } from '@/ui/present';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { PeriodPicker } from '@/widgets/period-picker';
import { textToWhatsApp } from '@/widgets/whatsapp';
import type { CustomerPage } from './read-page';

export function StatementSheet({
  page: { customer, account },
  payee,
  onDone,
}: { page: CustomerPage; payee: Payee } & Answers<never>) {
  const company = useCompany();
  const today = useToday();
  const [period, setPeriod] = useState(() => {
    const [thisMonth, lastMonth] = [NAMED_PERIODS.thisMonth(today), NAMED_PERIODS.lastMonth(today)];
    const billedIn = (month: Period) => statementOf(0, account, month).charged > 0;
    return !billedIn(thisMonth) && billedIn(lastMonth) ? lastMonth : thisMonth;
  });
  // A statement cannot vouch for days that have not come.
  const upToToday = { from: period.from, to: period.to > today && period.from <= today ? today : period.to };
  const view = statementView(statementOf(customer.opening, account, upToToday), customer, company, payee);
  const sendText = useAction(() => textToWhatsApp(statementText(view), customer.phone));
  const sendPdf = useAction(() =>
    sharePdf({ html: statementHtml(view), fileName: view.fileName, title: view.title }),
  );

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
