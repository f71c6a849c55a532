import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { switchBusiness } from '@/data/business/businesses';
import type { FalseCode } from '@/data/reports/false-codes';
import { listProblems, type RejectedDocument } from '@/data/reports/problems';
import { getBill } from '@/data/sales/bills';
import { joinWithDots } from '@/domain/base/format';
import type { Filing } from '@/domain/gst/gst-return';
import { rulesOf } from '@/domain/sales/kinds';
import { useCorrection } from '@/features/bills';
import { openBill } from '@/features/shared/navigation';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/controls/button';
import { Pending } from '@/ui/controls/status';
import { layout, Row, Stack } from '@/ui/layout';
import { notify } from '@/ui/overlays/notice';
import { present, type Answers } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/theme';
import { useAction } from '@/ui/use-action';
import { CodeSheet } from './code-sheet';

/** The next ones appear as these are corrected. */
const AT_ONE_GO = 50;
const FAULTS = ['lacksHsn', 'mistyped', 'ownAsBuyer'] as const;

function whatToDo(document: RejectedDocument): string {
  if (!document.remake) {
    const faults = joinWithDots(...FAULTS.map((fault) => document[fault] && t(`reports.${fault}`)));
    return document.mistyped || document.ownAsBuyer ? `${faults}\n${t('reports.otherGstin')}` : faults;
  }
  const remedy = rulesOf(document).isReturn ? 'note' : document.credited > 0 ? 'billWithNotes' : 'bill';
  return `${t(`reports.${document.remake}`)} ${t(`reports.remake.${remedy}`)}`;
}

export function ProblemsSheet({ filings, onDone }: { filings: Filing[] } & Answers<true>) {
  const database = useDatabase();
  const write = useWrite();
  const business = useBusiness();
  const correct = useCorrection();
  const problems = useRead(['problems', business.id, filings], (db) =>
    listProblems(db, business.id, filings),
  );
  const correctBill = useAction(async (id: string) => correct(await database.read((db) => getBill(db, id))));
  const correctCode = useAction((wrong: FalseCode) =>
    present<true>((done) => <CodeSheet wrong={wrong} onDone={done} />),
  );
  const allCorrected = problems.data?.none;

  /** A return spans businesses, and a bill's copy is made in the one that is open. */
  const open = useAction(async (document: RejectedDocument) => {
    if (document.businessId !== business.id) {
      await write((tx) => switchBusiness(tx, document.businessId));
      notify(t('reports.switched', { name: document.business.name }));
    }
    onDone(null);
    openBill(document.remake ? document.id : document.billId);
  });

  function fixOwnGstin() {
    onDone(null);
    router.navigate({ pathname: '/business', params: { id: business.id } });
  }

  return (
    <Sheet
      flush
      title={t(allCorrected ? 'reports.readyTitle' : 'reports.problemsTitle')}
      onClose={() => onDone(null)}
      footer={
        <Button
          kind={allCorrected ? 'main' : 'outlined'}
          label={t(allCorrected ? 'reports.export' : 'reports.exportAnyway')}
          onPress={() => onDone(true)}
        />
      }
    >
      <Text color="secondary" style={layout.gutter}>
        {t(allCorrected ? 'reports.allFixed' : 'reports.problemsBody')}
      </Text>
      {problems.data?.ownGstin && (
        <Problem title={problems.data.ownGstin} detail={t('reports.ownMistyped')}>
          <Button kind="tinted" label={t('reports.correctOwn')} onPress={fixOwnGstin} />
        </Problem>
      )}
      {problems.data?.codes.slice(0, AT_ONE_GO).map((wrong) => (
        <Problem
          key={`${wrong.hsn} ${wrong.productId ?? wrong.name}`}
          title={wrong.name}
          detail={t('accountant.falseCode', { code: wrong.hsn, count: wrong.billIds.length })}
        >
          <Button
            kind="tinted"
            label={t('accountant.correctCode', { code: wrong.hsn })}
            onPress={() => correctCode(wrong)}
          />
        </Problem>
      ))}
      {problems.data?.documents.slice(0, AT_ONE_GO).map((document) => (
        <Problem
          key={document.id}
          title={joinWithDots(
            document.number,
            document.customerName,
            document.businessId !== business.id && document.business.name,
          )}
          detail={whatToDo(document)}
        >
          {!document.remake && (
            <Button
              kind="tinted"
              label={t('reports.correct', { number: document.billNumber })}
              onPress={() => correctBill(document.billId)}
            />
          )}
          <Button
            kind={document.remake ? 'tinted' : 'plain'}
            label={t('reports.open', { number: document.remake ? document.number : document.billNumber })}
            onPress={() => open(document)}
          />
        </Problem>
      )) ?? <Pending {...problems} />}
    </Sheet>
  );
}

function Problem({ title, detail, children }: { title: string; detail: string; children: ReactNode }) {
  return (
    <Stack gap="s" style={styles.problem}>
      <Stack>
        <Text variant="label">{title}</Text>
        <Text variant="small">{detail}</Text>
      </Stack>
      <Row wrap>{children}</Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  problem: {
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
});
