import { useLocalSearchParams } from 'expo-router';
import type { DerivedDocument } from '@/data/sales/bills';
import { billView } from '@/documents/views/bill-view';
import { AppError } from '@/domain/base/errors';
import { formatMoneyShort } from '@/domain/base/format';
import type { Artwork, Payee } from '@/domain/business/business';
import type { Bill } from '@/domain/sales/bill';
import { isWithSupplier, rulesOf } from '@/domain/sales/kinds';
import { PaymentBar } from '@/features/payments';
import { PrintButton } from '@/features/printing';
import { CostRises, CountedLater } from '@/features/purchases';
import { openEditor, openNextPurchase } from '@/features/shared/navigation';
import { wordsFor } from '@/i18n/roles';
import { useRead } from '@/state/use-read';
import { Button, IconButton } from '@/ui/controls/button';
import { Banner } from '@/ui/controls/status';
import { layout, Row, Stack } from '@/ui/layout';
import { OpeningScreen } from '@/ui/opening-screen';
import { goBack, ScrollScreen } from '@/ui/screen';
import { useAction } from '@/ui/use-action';
import { BillPaper } from './bill-paper';
import { DraftPreview } from './draft-preview';
import { MakeBill } from './make-bill';
import { readPreview } from './read-preview';
import { Related } from './related';
import { useSharing } from './sharing';
import { useBillMenu } from './use-bill-menu';

export function PreviewScreen() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const preview = useRead(['preview', id], async (db) => ({ id, ...(await readPreview(db, id)) }));
  // When the id changes, the last document's data stays until the new one is read. It must not be shown or shared.
  if (preview.data?.id !== id) return <OpeningScreen title={null} {...preview} />;
  const { id: _id, bill, ...around } = preview.data;
  if (bill instanceof AppError || bill.status === 'draft')
    return <DraftPreview id={id} bill={bill} {...around} />;
  return <BillPreview bill={bill} {...around} />;
}

interface Props {
  bill: Bill;
  payee: Payee;
  artwork: Artwork;
  derived: DerivedDocument[];
  hasUnsavedEdit: boolean;
  phone: string;
}

function BillPreview({ bill, payee, artwork, derived, hasUnsavedEdit, phone }: Props) {
  const view = billView(bill, payee, artwork);
  const { ways, shareToWhatsApp } = useSharing(view, phone);
  const showMenu = useBillMenu(bill, derived, ways);
  const share = useAction(shareToWhatsApp);
  const t = wordsFor(rulesOf(bill).role);
  // The supplier wrote this one, so there is nobody to hand it to.
  const isPurchase = rulesOf(bill).purchases > 0;
  return (
    <ScrollScreen
      grey
      title={view.number}
      detail={t('preview.total', { amount: formatMoneyShort(bill.grandTotal) })}
      actions={
        <>
          {!isWithSupplier(bill) && (
            <Button kind="plain" label={t('preview.next')} onPress={() => openEditor(undefined, 'replace')} />
          )}
          <IconButton icon="more" label={t('common.more')} onPress={showMenu} />
        </>
      }
      footer={
        <>
          <PaymentBar bill={bill} />
          {rulesOf(bill).becomesBill && bill.status === 'final' && derived.length === 0 && (
            <MakeBill estimate={bill} />
          )}
          {isPurchase ? (
            <Row wrap style={layout.stretch}>
              <Button kind="outlined" label={t('preview.next')} onPress={openNextPurchase} />
              <Button label={t('common.done')} onPress={goBack} style={layout.grow} />
            </Row>
          ) : (
            <Row wrap style={layout.stretch}>
              <PrintButton what={{ bill }} />
              <Button label={t('preview.whatsApp')} onPress={share} style={layout.grow} />
            </Row>
          )}
        </>
      }
    >
      <Stack gap="s" style={layout.inset}>
        {hasUnsavedEdit && (
          <Banner tone="warning" text={t('editor.editNotSaved')}>
            <Button
              kind="outlined"
              label={t('editor.finishEditing')}
              onPress={() => openEditor(bill.id, 'replace')}
            />
          </Banner>
        )}
        {isPurchase && <CountedLater purchaseId={bill.id} />}
        {isPurchase && <CostRises purchaseId={bill.id} />}
        <Related bill={bill} derived={derived} />
        <BillPaper view={view} />
      </Stack>
    </ScrollScreen>
  );
}
