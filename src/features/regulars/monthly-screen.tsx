import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { listMonthlyBills } from '@/data/regulars/ready-bills';
import { formatMoneyShort } from '@/domain/base/format';
import { groupsOf } from '@/domain/base/groups';
import { LastNumberBanner } from '@/features/backup';
import { openSending } from '@/features/shared/navigation';
import { useLeaveGuard } from '@/features/shared/use-leave-guard';
import { t } from '@/i18n';
import { formatMonth } from '@/i18n/dates';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { Button } from '@/ui/controls/button';
import { SectionHeading } from '@/ui/controls/list';
import { Message, Pending } from '@/ui/controls/status';
import { confirmDiscard } from '@/ui/forms/form';
import { layout, Row, Stack } from '@/ui/layout';
import { notify } from '@/ui/overlays/notice';
import { present } from '@/ui/overlays/present';
import { Screen } from '@/ui/screen';
import { space } from '@/ui/theme';
import { useAction } from '@/ui/use-action';
import { ChangeSheet } from './change-sheet';
import { offerOf, totalOf, type Offer, type Said } from './offer';
import { OfferRow } from './offer-row';
import { useMakeBills } from './use-make-bills';

/** Every repeating bill, or with `customer` in the address only theirs. */
export function MonthlyScreen() {
  const { customer } = useLocalSearchParams<{ customer?: string }>();
  const [business, today, bills] = [useBusiness(), useToday(), useMakeBills()];
  const read = useRead(['monthly', business.id, today], (db) => listMonthlyBills(db, business.id, today));
  const [said, setSaid] = useState<Record<string, Said>>({});
  const offersOf = (list: 'ready' | 'coming') =>
    (read.data?.[list] ?? [])
      .filter(({ draft }) => !customer || draft.customerId === customer)
      .map((monthly) => offerOf(monthly, business, said[monthly.draft.id]));
  const [ready, coming] = [offersOf('ready'), offersOf('coming')];
  const ticked = ready.filter((offer) => offer.ticked);
  const release = useLeaveGuard(
    ready.some(({ figures }) => figures),
    confirmDiscard,
  );

  function say(offers: Offer[], change: Said) {
    setSaid((before) => ({
      ...before,
      ...Object.fromEntries(offers.map(({ draft: { id } }) => [id, { ...before[id], ...change }])),
    }));
  }

  const change = useAction(async (offer: Offer, isReady: boolean) => {
    const answer = await present<Said>((onDone) => (
      <ChangeSheet offer={offer} ready={isReady} onStop={() => bills.stopAt(offer, ready)} onDone={onDone} />
    ));
    if (answer) say([offer], { figures: answer.figures });
  });

  const make = useAction(async () => {
    const count = await bills.make(ready);
    if (!count) return;
    release();
    openSending('bills', 'replace');
    notify(t('monthly.made', { count }));
  });

  const amount = formatMoneyShort(totalOf(ticked));
  const label = bills.isMaking
    ? t('monthly.making')
    : ticked.length > 0
      ? t('monthly.make', { count: ticked.length, amount })
      : t('monthly.skipAll', { count: ready.length });
  const sections = [
    ...groupsOf(ready, ({ month }) => month).map((data) => ({ key: data[0].month, isReady: true, data })),
    ...(coming.length > 0 ? [{ key: 'coming', isReady: false, data: coming }] : []),
  ];

  return (
    <Screen title={t('monthly.title')} footer={ready.length > 0 && <Button label={label} onPress={make} />}>
      <SectionList<Offer, { key: string; isReady: boolean }>
        sections={sections}
        keyExtractor={({ draft }) => draft.id}
        initialNumToRender={40}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={
          <Stack style={layout.gutter}>
            <LastNumberBanner />
          </Stack>
        }
        ListEmptyComponent={
          read.data ? <Message icon="bill" text={t('monthly.none')} /> : <Pending {...read} />
        }
        renderSectionHeader={({ section: { key, isReady, data } }) => {
          // One that may have been billed already is ticked only by a tap of its own. A restore doubts them all alike.
          const plain = data.filter(({ problem, doubt }) => !problem && (!doubt || doubt.why === 'restored'));
          const tickAll = plain.some((offer) => !offer.ticked);
          return (
            <Row wrap style={styles.section}>
              <SectionHeading>{isReady ? formatMonth(key) : t('monthly.coming')}</SectionHeading>
              {isReady && plain.length > 1 && (
                <Button
                  kind="plain"
                  label={t(tickAll ? 'monthly.tickAll' : 'monthly.untickAll')}
                  onPress={() => say(tickAll ? plain : [...data], { ticked: tickAll })}
                />
              )}
            </Row>
          );
        }}
        renderItem={({ item, section: { isReady } }) => (
          <OfferRow
            offer={item}
            onTick={isReady ? (now) => say([item], { ticked: now }) : null}
            onChange={() => change(item, isReady)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { justifyContent: 'space-between', alignItems: 'baseline', paddingRight: space.xs },
});
