import { useState } from 'react';
import { readStatement } from '@/data/parties/statement';
import { tick } from '@/data/regulars/rounds';
import { statementHtml } from '@/documents/html/statement-html';
import { statementText } from '@/documents/text/statement-text';
import { statementView, type StatementView } from '@/documents/views/statement-view';
import type { Period } from '@/domain/base/dates';
import { NAMED_PERIODS } from '@/domain/base/periods';
import type { Payee } from '@/domain/business/business';
import { statementOf, upToToday, type AccountRow } from '@/domain/parties/account';
import type { Customer } from '@/domain/parties/customer';
import { PeriodPicker } from '@/features/shared/period-picker';
import { usePdf } from '@/features/shared/use-pdf';
import { wholeTextToWhatsApp } from '@/features/shared/whatsapp';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/controls/button';
import { Pending } from '@/ui/controls/status';
import { layout, Row } from '@/ui/layout';
import type { Answers } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';

export function StatementSheet({
  customer,
  account,
  payee,
  onDone,
}: { customer: Customer; account: AccountRow[]; payee: Payee } & Answers<never>) {
  const business = useBusiness();
  const [today, write] = [useToday(), useWrite()];
  const [period, setPeriod] = useState(() => {
    const [thisMonth, lastMonth] = [NAMED_PERIODS.thisMonth(today), NAMED_PERIODS.lastMonth(today)];
    const billedIn = (month: Period) => statementOf(0, account, month).charged > 0;
    return !billedIn(thisMonth) && billedIn(lastMonth) ? lastMonth : thisMonth;
  });
  const read = useRead(['statement', customer, period, today], (db) =>
    readStatement(db, customer, upToToday(period, today)),
  );
  const view = read.data && statementView(read.data, customer, business, payee);

  /** So that Send to all does not send them the same statement again. */
  async function tickInRound() {
    if (customer.role !== 'customer') return;
    const turn = { id: customer.id, state: 'opened' } as const;
    await write((tx) => tick(tx, business.id, { what: 'statements', period }, turn, today), { quiet: true });
  }

  return (
    <Sheet
      title={t('customers.statement')}
      onClose={() => onDone(null)}
      footer={view && <Sharing view={view} phone={customer.phone} onOpened={tickInRound} />}
    >
      <PeriodPicker first={['thisMonth', 'lastMonth']} value={period} onChange={setPeriod} />
      {view ? <Figures view={view} /> : <Pending {...read} />}
    </Sheet>
  );
}

function Figures({ view }: { view: StatementView }) {
  return (
    <>
      {view.had && (
        <Text variant="small" numberOfLines={6}>
          {view.had.lines.join('\n')}
        </Text>
      )}
      {[...view.summary, view.closing].map((row) => (
        <Row key={row.label} wrap style={layout.between}>
          <Text variant={row === view.closing ? 'strong' : 'body'}>{row.label}</Text>
          <Text variant={row === view.closing ? 'title' : 'label'}>{row.value}</Text>
        </Row>
      ))}
      {view.today && <Text color="secondary">{view.today}</Text>}
    </>
  );
}

interface SharingProps {
  view: StatementView;
  phone: string;
  /** Called once another app has been given the statement. */
  onOpened(): Promise<void>;
}

function Sharing({ view, phone, onOpened }: SharingProps) {
  const sharePdf = usePdf(() => ({ html: statementHtml(view), fileName: view.fileName, title: view.title }));
  const sendText = useAction(async () => {
    if (await wholeTextToWhatsApp(statementText(view), phone, sharePdf)) await onOpened();
  });
  const sendPdf = useAction(async () => {
    if (await sharePdf()) await onOpened();
  });
  return (
    <Row wrap style={layout.stretch}>
      <Button kind="outlined" label={t('customers.asText')} onPress={sendText} style={layout.grow} />
      <Button label={t('preview.pdf')} onPress={sendPdf} style={layout.grow} />
    </Row>
  );
}
