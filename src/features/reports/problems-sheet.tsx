import { router } from 'expo-router';
import { listProblems } from '@/data/reports/filings';
import { getBill } from '@/data/sales/bills';
import { joinWithDots } from '@/domain/base/format';
import type { Filing } from '@/domain/gst/gst-return';
import { useCorrection } from '@/features/bills';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { Button } from '@/ui/controls/button';
import { Icon } from '@/ui/controls/icon';
import { ListRow } from '@/ui/controls/list';
import { Pending } from '@/ui/controls/status';
import { layout } from '@/ui/layout';
import type { Answers } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';

/** The next ones appear as these are mended. */
const AT_ONE_GO = 50;
const FAULTS = ['lacksHsn', 'mistyped', 'repeated'] as const;

export function ProblemsSheet({ filings, onDone }: { filings: Filing[] } & Answers<true>) {
  const database = useDatabase();
  const business = useBusiness();
  const correct = useCorrection();
  const problems = useRead(['problems', filings], (db) => listProblems(db, filings));
  const mend = useAction(async (id: string) => correct(await database.read((db) => getBill(db, id))));
  const mended = problems.data?.none;

  function fixOwnGstin() {
    onDone(null);
    router.navigate({ pathname: '/business', params: { id: business.id } });
  }

  return (
    <Sheet
      flush
      title={t(mended ? 'reports.readyTitle' : 'reports.problemsTitle')}
      onClose={() => onDone(null)}
      footer={
        <Button
          kind={mended ? 'main' : 'outlined'}
          label={t(mended ? 'reports.export' : 'reports.exportAnyway')}
          onPress={() => onDone(true)}
        />
      }
    >
      <Text color="secondary" style={layout.gutter}>
        {t(mended ? 'reports.allFixed' : 'reports.problemsBody')}
      </Text>
      {problems.data?.ownGstins.map((gstin) =>
        gstin === business.gstin ? (
          <Problem key={gstin} title={gstin} detail={t('reports.ownMistyped')} onFix={fixOwnGstin} />
        ) : (
          <Problem key={gstin} title={gstin} detail={t('reports.onEarlierBills')} />
        ),
      )}
      {problems.data?.bills
        .slice(0, AT_ONE_GO)
        .map((bill) => (
          <Problem
            key={bill.id}
            title={joinWithDots(bill.number, bill.customerName)}
            detail={joinWithDots(...FAULTS.map((fault) => bill[fault] && t(`reports.${fault}`)))}
            onFix={bill.repeated ? undefined : () => mend(bill.billId)}
          />
        )) ?? <Pending {...problems} />}
    </Sheet>
  );
}

/** Without `onFix`, its detail says what to do. */
function Problem({ onFix, ...words }: { title: string; detail: string; onFix?(): void }) {
  const right = onFix && <Icon name="edit" color="primary" />;
  return <ListRow {...words} right={right} disabled={!onFix} onPress={() => onFix?.()} />;
}
