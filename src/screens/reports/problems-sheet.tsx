import { router } from 'expo-router';
import { getBill } from '@/data/bills';
import { listProblems } from '@/data/filings';
import { dotted } from '@/domain/format';
import type { Filing } from '@/domain/gst-return';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { useCompany } from '@/state/shop';
import { useRead } from '@/state/use-read';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { ListRow } from '@/ui/list';
import type { Answers } from '@/ui/present';
import { Sheet } from '@/ui/sheet';
import { Pending } from '@/ui/status';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { useCorrection } from '@/widgets/use-correction';

/** The next ones appear as these are mended. */
const AT_ONE_GO = 50;
const FAULTS = ['lacksHsn', 'mistyped', 'repeated'] as const;

export function ProblemsSheet({ filings, onDone }: { filings: Filing[] } & Answers<true>) {
  const database = useDatabase();
  const company = useCompany();
  const correct = useCorrection();
  const problems = useRead(['problems', filings], (db) => listProblems(db, filings));
  const mend = useAction(async (id: string) => correct(await database.read((db) => getBill(db, id))));
  const mended = problems.data?.none;

  function mendOwnGstin() {
    onDone(null);
    router.navigate({ pathname: '/company', params: { id: company.id } });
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
        {t(mended ? 'reports.allMended' : 'reports.problemsBody')}
      </Text>
      {problems.data?.ownGstins.map((gstin) =>
        gstin === company.gstin ? (
          <Problem key={gstin} title={gstin} detail={t('reports.ownMistyped')} onMend={mendOwnGstin} />
        ) : (
          <Problem key={gstin} title={gstin} detail={t('reports.onEarlierBills')} />
        ),
      )}
      {problems.data?.bills
        .slice(0, AT_ONE_GO)
        .map((bill) => (
          <Problem
            key={bill.id}
            title={dotted(bill.number, bill.customerName)}
            detail={dotted(...FAULTS.map((fault) => bill[fault] && t(`reports.${fault}`)))}
            onMend={bill.repeated ? undefined : () => mend(bill.billId)}
          />
        )) ?? <Pending {...problems} />}
    </Sheet>
  );
}

/** Without `onMend`, its detail says what to do. */
function Problem({ onMend, ...words }: { title: string; detail: string; onMend?(): void }) {
  const right = onMend && <Icon name="edit" color="primary" />;
  return <ListRow {...words} right={right} disabled={!onMend} onPress={() => onMend?.()} />;
}
