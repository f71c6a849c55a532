import { useLocalSearchParams } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { listAccount, type AccountCursor } from '@/data/parties/accounts';
import { entryWords } from '@/documents/views/statement-view';
import { sumOf } from '@/domain/base/amounts';
import { joinWithDots, formatMoneyShort, formatPhone } from '@/domain/base/format';
import type { AccountRow } from '@/domain/parties/account';
import type { Role } from '@/domain/parties/role';
import { overdueOf } from '@/domain/sales/due-date';
import { balanceWords } from '@/features/shared/payment-status';
import { useLargeText } from '@/features/shared/use-large-text';
import { formatDay } from '@/i18n/dates';
import { wordsFor } from '@/i18n/roles';
import { usePagedRead, useRead } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { Button, IconButton } from '@/ui/controls/button';
import { DoubleTapShield } from '@/ui/controls/double-tap-shield';
import { ListRow, PagedList, type Paged } from '@/ui/controls/list';
import { Badge, Banner, Message } from '@/ui/controls/status';
import { Touchable } from '@/ui/controls/touchable';
import { layout, Row, Stack } from '@/ui/layout';
import { OpeningScreen } from '@/ui/opening-screen';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';
import { readCustomerPage, type CustomerPage } from './read-page';
import { useCustomerActions, type CustomerActions } from './use-customer-actions';
import { useNewBill } from './use-new-bill';

export function CustomerScreen() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const account = usePagedRead<AccountRow, AccountCursor>(['account', id], (db, after) =>
    listAccount(db, id, after),
  );
  const page = useRead(['customer', id], (db) => readCustomerPage(db, id));
  if (page.data) return <Page page={page.data} account={account} />;
  return <OpeningScreen title={null} {...page} />;
}

function Page({ page, account }: { page: CustomerPage; account: Paged<AccountRow> & { hasMore: boolean } }) {
  const { customer } = page;
  const actions = useCustomerActions(page);
  const newBill = useNewBill(page);
  const stacked = useLargeText();
  const t = wordsFor(customer.role);
  return (
    <Screen
      title={customer.name}
      actions={<IconButton icon="more" label={t('common.more')} onPress={actions.showMore} />}
      footer={
        <Row wrap style={layout.stretch}>
          <Button kind="tinted" icon="plus" label={t('bills.new')} onPress={newBill.begin} />
          <Button label={t('customers.receive')} onPress={actions.receive} style={layout.grow} />
        </Row>
      }
    >
      <PagedList
        paged={account}
        contentContainerStyle={null}
        ListHeaderComponent={
          <Summary page={page} actions={actions} usual={newBill.usual} newest={account.rows?.[0]} />
        }
        empty={customer.opening === 0 ? <Message text={t('customers.noEntries')} /> : null}
        ListFooterComponent={
          customer.opening === 0 || account.hasMore ? null : (
            <ListRow
              title={t('customers.opening')}
              right={<Text variant="strong">{balanceWords(customer.opening)}</Text>}
              onPress={actions.edit}
            />
          )
        }
        renderItem={({ item }) => (
          <AccountListRow role={customer.role} row={item} stacked={stacked} onOpen={actions.openRow} />
        )}
      />
    </Screen>
  );
}

function Summary({
  page: { customer, unmarked, datedDues },
  actions,
  usual,
  newest,
}: {
  page: CustomerPage;
  actions: CustomerActions;
  usual: ReturnType<typeof useNewBill>['usual'];
  newest: AccountRow | undefined;
}) {
  const { balance, dueSince, phone, role } = customer;
  const t = wordsFor(role);
  const { recorded } = actions;
  const overdue = overdueOf(datedDues, useToday());
  const heading =
    balance > 0 ? 'customers.owes' : balance < 0 ? 'customers.hasAdvance' : 'customers.nothingDue';
  const unmarkedTotal = formatMoneyShort(sumOf(unmarked, (bill) => bill.owed));
  return (
    <Stack gap="s" style={layout.gutter}>
      <Stack style={[styles.balance, balance > 0 && styles.owed]}>
        <Text variant="small">
          {joinWithDots(t(heading), dueSince && t('customers.since', { day: formatDay(dueSince) }))}
        </Text>
        <Row wrap style={layout.between}>
          <Text variant="total" color={balance > 0 ? 'warning' : 'primary'}>
            {formatMoneyShort(Math.abs(balance))}
          </Text>
          {phone ? (
            <Row>
              <Text variant="small">{formatPhone(phone)}</Text>
              <Button kind="outlined" label={t('usual.call')} onPress={actions.call} />
            </Row>
          ) : null}
        </Row>
        {overdue && (
          <Text variant="smallLabel" color="error">
            {t('customers.overdue', {
              amount: formatMoneyShort(overdue.paise),
              day: formatDay(overdue.since),
            })}
          </Text>
        )}
      </Stack>
      {usual && (
        <View>
          <Touchable
            aria-label={usual.label}
            accessibilityHint={usual.items}
            onPress={usual.run}
            style={styles.usual}
          >
            <Text variant="strong" color="primary">
              {usual.label}
            </Text>
            <Text variant="small" numberOfLines={2}>
              {usual.items}
            </Text>
          </Touchable>
          <DoubleTapShield key={newest?.id} />
        </View>
      )}
      {recorded && (
        <Banner
          tone="neutral"
          text={`${entryWords(recorded, t)}: ${formatMoneyShort(Math.abs(recorded.amount))}`}
        >
          <Button
            kind="outlined"
            label={t('entry.sendReceipt')}
            onPress={() => actions.sendReceipt(recorded.id)}
          />
        </Banner>
      )}
      {unmarked.length > 0 && (
        <Banner
          tone="neutral"
          text={t('customers.unmarked', { count: unmarked.length, amount: unmarkedTotal })}
        >
          <Button kind="outlined" label={t('customers.markThem')} onPress={actions.markBills} />
        </Banner>
      )}
      <Row wrap style={layout.stretch}>
        <Button
          kind="tinted"
          label={t('customers.statement')}
          onPress={actions.statement}
          style={layout.grow}
        />
        {balance > 0 && role === 'customer' && (
          <Button kind="tinted" label={t('customers.remind')} onPress={actions.remind} style={layout.grow} />
        )}
      </Row>
    </Stack>
  );
}

interface RowProps {
  role: Role;
  row: AccountRow;
  stacked: boolean;
  onOpen(row: AccountRow): void;
}

const AccountListRow = memo(function AccountListRow({ role, row, stacked, onOpen }: RowProps) {
  const t = wordsFor(role);
  const { amount, balance, voided } = row;
  return (
    <ListRow
      title={entryWords(row, t)}
      detail={joinWithDots(formatDay(row.date), row.items)}
      onPress={() => onOpen(row)}
      stacked={stacked}
      right={
        voided ? (
          <Badge tone="bad" label={t('entry.voided')} />
        ) : row.what === 'settlement' && amount === 0 ? (
          <Badge tone="neutral" label={t('customers.lapsed')} />
        ) : (
          <>
            <Text variant="strong" color={amount < 0 ? 'primary' : 'ink'}>
              {formatMoneyShort(amount)}
            </Text>
            <Text variant="small">
              {balance < 0
                ? balanceWords(balance)
                : t('customers.running', { amount: formatMoneyShort(balance) })}
            </Text>
          </>
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  balance: { padding: space.m, borderRadius: radius.control, backgroundColor: colors.tint },
  usual: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.primary,
  },
  owed: { backgroundColor: colors.warningTint },
});
