import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { listCustomers, type CustomerCursor, type ListedCustomer } from '@/data/parties/customer-list';
import { totalOwed } from '@/data/parties/customers';
import { listRepeats } from '@/data/regulars/repeats';
import { joinWithDots, formatMoneyShort, formatPhone } from '@/domain/base/format';
import type { Role } from '@/domain/parties/role';
import { hasPassed } from '@/domain/sales/due-date';
import { importFile } from '@/features/importing';
import { openCustomer, openMonthlyBills, openSending } from '@/features/shared/navigation';
import { balanceWords } from '@/features/shared/payment-status';
import { useLargeText } from '@/features/shared/use-large-text';
import { formatDay } from '@/i18n/dates';
import { wordsFor } from '@/i18n/roles';
import { useBusiness } from '@/state/setup';
import { usePagedRead, useRead } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { Button, FloatingButton } from '@/ui/controls/button';
import { ListRow, PagedList } from '@/ui/controls/list';
import { Badge, Message } from '@/ui/controls/status';
import { Choices } from '@/ui/forms/choice';
import { ListSearch } from '@/ui/forms/search-box';
import { layout, Row, Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useAction } from '@/ui/use-action';
import { addCustomer } from './details-sheet';

export function CustomersScreen() {
  const { show } = useLocalSearchParams<{ show?: string }>();
  return <PartyList role="customer" startsOwing={show === 'owing'} />;
}

export function SuppliersScreen() {
  return <PartyList role="supplier" startsOwing />;
}

function PartyList({ role, startsOwing }: { role: Role; startsOwing: boolean }) {
  const t = wordsFor(role);
  const forCustomers = role === 'customer';
  const { id: businessId } = useBusiness();
  const [owing, setOwing] = useState(startsOwing);
  const [query, setQuery] = useState('');
  const filter = { businessId, role, query, owing };
  const customers = usePagedRead<ListedCustomer, CustomerCursor>(['customers', filter], (db, after) =>
    listCustomers(db, filter, after),
  );
  const total = useRead(['totalOwed', businessId, role], (db) => totalOwed(db, businessId, role)).data ?? 0;
  const repeats = useRead(['repeats', businessId], (db) => listRepeats(db, businessId)).data ?? [];
  const stacked = useLargeText();
  const add = useAction(async () => {
    const id = await addCustomer(role);
    if (id) openCustomer(id);
  });
  const pick = useAction(() => importFile('customers'));
  const lists = [
    { value: true, label: joinWithDots(t('customers.toCollect'), total > 0 && formatMoneyShort(total)) },
    { value: false, label: t('customers.everyone') },
  ];

  return (
    <Screen title={t('customers.title')}>
      <Stack gap="s" style={styles.filters}>
        <Choices label={t('customers.title')} options={lists} value={owing} onChange={setOwing} />
        <ListSearch label={t('customers.search')} onSearch={setQuery} />
      </Stack>
      <PagedList
        paged={customers}
        ListHeaderComponent={
          forCustomers && !query && customers.rows?.length ? (
            <Row wrap style={[layout.stretch, styles.filters]}>
              <Button
                kind="tinted"
                label={t('sending.title')}
                onPress={() => openSending('accounts')}
                style={layout.grow}
              />
              {repeats.length > 0 && (
                <Button
                  kind="tinted"
                  label={t('monthly.title')}
                  onPress={() => openMonthlyBills()}
                  style={layout.grow}
                />
              )}
              <Button kind="tinted" label={t('sheets.importCustomers')} onPress={pick} style={layout.grow} />
            </Row>
          ) : null
        }
        empty={
          query ? (
            <Message text={t('common.nothingMatches', { query })} />
          ) : (
            <Message text={t(owing ? 'customers.nobodyOwes' : 'customers.empty')}>
              {forCustomers && (
                <>
                  <Button kind="tinted" icon="file" label={t('sheets.importCustomers')} onPress={pick} />
                  <Text variant="small" align="center">
                    {t('sheets.fromKhata')}
                  </Text>
                </>
              )}
            </Message>
          )
        }
        renderItem={({ item }) => <CustomerRow {...item} stacked={stacked} />}
      />
      <FloatingButton label={t('customers.add')} onPress={add} />
    </Screen>
  );
}

function CustomerRow({
  id,
  role,
  name,
  phone,
  balance,
  dueSince,
  firstDueDate,
  stacked,
}: ListedCustomer & { stacked: boolean }) {
  const t = wordsFor(role);
  const late = hasPassed(firstDueDate, useToday());
  return (
    <ListRow
      title={name}
      stacked={stacked}
      detail={joinWithDots(
        formatPhone(phone),
        dueSince && t('customers.since', { day: formatDay(dueSince) }),
      )}
      right={
        balance !== 0 && (
          <>
            <Badge tone={balance > 0 ? 'warning' : 'good'} label={balanceWords(balance)} />
            {late && <Badge tone="bad" label={t('pay.overdue')} />}
          </>
        )
      }
      onPress={() => openCustomer(id)}
    />
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: space.l, paddingBottom: space.s } });
