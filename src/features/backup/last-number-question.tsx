// The last step of a restore on a new phone, and the places that lead the owner to it.
import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { answerLastNumbers, listAskedSeries } from '@/data/backup/last-numbers';
import { getSetup } from '@/data/business/businesses';
import { nextBillNumber } from '@/data/sales/bills';
import { nextAfter, type AskedSeries, type LastNumbers } from '@/domain/backup/last-number';
import { groupsOf } from '@/domain/base/groups';
import { formatNumber } from '@/domain/business/numbering';
import { t } from '@/i18n';
import { formatDayShort } from '@/i18n/dates';
import { useDatabase } from '@/state/database';
import { loadLater } from '@/state/later';
import { useBusiness, useSetup } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/controls/button';
import { ActionRow } from '@/ui/controls/list';
import { Banner } from '@/ui/controls/status';
import { ask } from '@/ui/overlays/dialog';
import { showError } from '@/ui/overlays/notice';
import { present } from '@/ui/overlays/present';
import { useAction } from '@/ui/use-action';
import { useAnnounceRestore } from './kept-copies';

function questionAbout(ofBills: AskedSeries[]): string {
  const used = ofBills.filter(({ last }) => last > 0);
  const series = used.at(-1);
  if (!series || used.some(({ businessId }) => businessId !== series.businessId))
    return t('backup.lastNumber.madeAny');
  const number = formatNumber(series.name, series.last);
  return series.date
    ? t('backup.lastNumber.madeAfterOn', { number, day: formatDayShort(series.date) })
    : t('backup.lastNumber.madeAfter', { number });
}

/** Null if the owner puts the question off. */
async function askLastNumbers(asked: AskedSeries[]): Promise<LastNumbers | null> {
  const ofBills = asked.filter(({ kind }) => kind === 'bill');
  // A business has two series of bills if a financial year has begun since the backup. The later one is in use.
  const next = groupsOf(ofBills, ({ businessId }) => businessId).map((own, _, all) => {
    const series = own.at(-1)!;
    const number = formatNumber(series.name, nextAfter(series, null));
    return all.length > 1 ? `${number} (${series.businessName})` : number;
  });
  const answer = await ask({
    title: questionAbout(ofBills),
    body: t('backup.lastNumber.why', { next: next.join(', ') }),
    // Neither stands out, since only the owner knows which is true.
    choices: [
      { answer: 'no', label: t('backup.lastNumber.no'), kind: 'tinted' },
      { answer: 'yes', label: t('backup.lastNumber.yes'), kind: 'tinted' },
    ],
  });
  if (answer !== 'yes') return answer && [];
  const { LastNumbersSheet } = await loadLater();
  return present<LastNumbers>((onDone) => <LastNumbersSheet asked={asked} onDone={onDone} />);
}

/** Asks, and stores the answer. False if there was none. */
function useLastNumberQuestion(): () => Promise<boolean> {
  const [database, write, today] = [useDatabase(), useWrite(), useToday()];
  return async () => {
    const asked = await database.read((db) => listAskedSeries(db, today));
    const said = asked.length > 0 ? await askLastNumbers(asked) : [];
    if (said) await write((tx) => answerLastNumbers(tx, said, today));
    return said !== null;
  };
}

/** For whatever is about to take a number. It asks first if the question is open, and is false if it stays so. */
export function useMayNumber(): () => Promise<boolean> {
  const [{ awaitsLastNumber }, askNow] = [useSetup(), useLastNumberQuestion()];
  return async () => !awaitsLastNumber || askNow();
}

function useFinishRestore(): () => Promise<void> {
  const [database, askNow, announce] = [useDatabase(), useLastNumberQuestion(), useAnnounceRestore()];
  return async () => {
    // The screen may have changed while the answer was being stored, before the tabs had heard of it.
    if (!(await database.read(getSetup)).awaitsLastNumber) return;
    if (await askNow()) await announce();
  };
}

/** For the tabs. Asks after a restore, and again at each start until it is answered. */
export function useAskLastNumberAfterRestore(): void {
  const { awaitsLastNumber, business, settings } = useSetup();
  const [inView, pathname] = [useIsFocused(), usePathname()];
  const finish = useEffectEvent(useFinishRestore());
  const question = awaitsLastNumber ? `${business?.id} ${settings.lastImport?.at}` : null;
  const asked = useRef<string>(null);
  useEffect(() => {
    if (!question || !inView || asked.current === question) return;
    // A change of screen, as from the first run to Bills, closes the dialog. That is not the owner putting it off.
    let closedByOwner = true;
    finish()
      .catch(showError)
      .finally(() => closedByOwner && (asked.current = question));
    return () => void (closedByOwner = false);
  }, [question, inView, pathname]);
}

export function LastNumberBanner() {
  const finish = useAction(useFinishRestore());
  return (
    useSetup().awaitsLastNumber && (
      <Banner tone="warning" text={t('errors.lastNumberUnanswered')}>
        <Button kind="outlined" label={t('backup.lastNumber.answer')} onPress={finish} />
      </Banner>
    )
  );
}

/** In Settings, for as long as the answer can be changed. */
export function LastNumberRow() {
  const [business, today, { awaitsLastNumber }] = [useBusiness(), useToday(), useSetup()];
  const askNow = useAction(useLastNumberQuestion());
  const next = useRead(['lastNumber', business.id, today], async (db) =>
    (await listAskedSeries(db, today)).length > 0 ? nextBillNumber(db, business, today) : null,
  ).data;
  return (
    !!next && (
      <ActionRow
        title={t('backup.lastNumber.change')}
        detail={
          awaitsLastNumber ? t('errors.lastNumberUnanswered') : t('backup.lastNumber.changeHint', { next })
        }
        onPress={askNow}
      />
    )
  );
}
