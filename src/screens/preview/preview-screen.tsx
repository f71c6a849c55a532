import { useLocalSearchParams } from 'expo-router';
import type { Sequel } from '@/data/bills';
import { billView } from '@/documents/bill-view';
import type { Bill } from '@/domain/bill';
import type { Artwork, Payee } from '@/domain/company';
import { AppError } from '@/domain/errors';
import { formatMoneyShort } from '@/domain/format';
import { t } from '@/i18n';
import { useRead } from '@/state/use-read';
import { Button, IconButton } from '@/ui/button';
import { layout, Stack } from '@/ui/layout';
import { Screen, ScrollScreen } from '@/ui/screen';
import { Pending } from '@/ui/status';
import { useAction } from '@/ui/use-action';
import { openEditor } from '@/widgets/navigation';
import { BillPaper } from './bill-paper';
import { DraftPreview } from './draft-preview';
import { MakeBill } from './make-bill';
import { PaymentBar } from './payment-bar';
import { readPreview } from './read-preview';
import { Related } from './related';
import { shareToWhatsApp, useSharing } from './sharing';
import { useBillMenu } from './use-bill-menu';

export function PreviewScreen() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const preview = useRead(['preview', id], async (db) => ({ id, ...(await readPreview(db, id)) }));
  // A credit note takes its bill's place on this screen, and the bill must not be shared in its stead.
  if (preview.data?.id !== id) {
    return (
      <Screen title={null}>
        <Pending {...preview} />
      </Screen>
    );
  }
  const { id: _id, bill, ...around } = preview.data;
  if (bill instanceof AppError || bill.status === 'draft')
    return <DraftPreview id={id} bill={bill} {...around} />;
  return <BillPreview bill={bill} {...around} />;
}

interface Props {
  bill: Bill;
  payee: Payee;
  artwork: Artwork;
  lock: AppError | null;
  sequels: Sequel[];
  phone: string;
}

function BillPreview({ bill, payee, artwork, lock, sequels, phone }: Props) {
  const view = billView(bill, payee, artwork);
  const { paperRef, ways } = useSharing(view, phone);
  const showMenu = useBillMenu(bill, lock, sequels, ways);
  const share = useAction(() => shareToWhatsApp(view, phone));
  return (
    <ScrollScreen
      grey
      title={view.number}
      detail={t('preview.total', { amount: formatMoneyShort(bill.grandTotal) })}
      actions={
        <>
          <Button kind="plain" label={t('preview.next')} onPress={() => openEditor(undefined, 'replace')} />
          <IconButton icon="more" label={t('common.more')} onPress={showMenu} />
        </>
      }
      footer={
        <>
          <PaymentBar bill={bill} />
          {bill.kind === 'estimate' && !lock && <MakeBill estimate={bill} />}
          <Button label={t('preview.whatsApp')} onPress={share} />
        </>
      }
    >
      <Stack gap="s" style={layout.inset}>
        <Related bill={bill} sequels={sequels} />
        <BillPaper ref={paperRef} view={view} />
      </Stack>
    </ScrollScreen>
  );
}
