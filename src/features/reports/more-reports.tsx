// The ways into the other reports. None of them is read until it is opened.
import type { Period } from '@/domain/base/dates';
import { wholeMonths } from '@/domain/base/periods';
import { AddExpenseButton, openCashBook } from '@/features/cash-book';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { Button } from '@/ui/controls/button';
import { Icon } from '@/ui/controls/icon';
import { ActionRow, SectionHeading } from '@/ui/controls/list';
import { layout, Row } from '@/ui/layout';
import { openReport } from './shop/open-report';

type Props = { period: Period };

export function Shortcuts({ period }: Props) {
  return (
    <Row wrap style={layout.stretch}>
      <Button
        kind="tinted"
        label={t('profit.title')}
        onPress={() => openReport('profit', { period })}
        style={layout.grow}
      />
      <Button kind="tinted" label={t('cashBook.title')} onPress={openCashBook} style={layout.grow} />
      <AddExpenseButton kind="tinted" style={layout.grow} />
    </Row>
  );
}

function Link(row: { title: string; detail: string; onPress(): void }) {
  return <ActionRow {...row} right={<Icon name="right" color="secondary" size={20} />} />;
}

export function MoreReports({ period }: Props) {
  const { keepsStock } = useBusiness();
  return (
    <>
      <SectionHeading>{t('profit.more')}</SectionHeading>
      <Link
        title={t('profit.expenses')}
        detail={t('profit.expensesHint')}
        onPress={() => openReport('expenses', { period })}
      />
      <Link
        title={t('profit.dues.title')}
        detail={t('profit.dues.hint')}
        onPress={() => openReport('dues', { role: 'customer' })}
      />
      {keepsStock && (
        <>
          <Link
            title={t('profit.stock.title')}
            detail={t('profit.stock.hint')}
            onPress={() => openReport('stockValue', {})}
          />
          <Link
            title={t('profit.unsold.title')}
            detail={t('profit.unsold.hint')}
            // Most of a shop goes unsold on any one day.
            onPress={() => openReport('unsold', { period: wholeMonths(period) })}
          />
          <Link
            title={t('profit.purchases.title')}
            detail={t('profit.purchases.hint')}
            onPress={() => openReport('purchases', { period })}
          />
        </>
      )}
    </>
  );
}
