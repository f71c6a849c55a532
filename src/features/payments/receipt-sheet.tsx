import { getArtwork } from '@/data/business/businesses';
import { receiptHtml } from '@/documents/html/receipt-html';
import { receiptText } from '@/documents/text/receipt-text';
import { receiptView, type ReceiptView } from '@/documents/views/receipt-view';
import type { Row as Figure } from '@/documents/views/types';
import type { Artwork } from '@/domain/business/business';
import { roleOfEntry } from '@/domain/money/entry';
import { PrintButton } from '@/features/printing';
import { usePdf } from '@/features/shared/use-pdf';
import { textToWhatsApp } from '@/features/shared/whatsapp';
import { t } from '@/i18n';
import { wordsFor } from '@/i18n/roles';
import { useBusiness } from '@/state/setup';
import { useReadOnce } from '@/state/use-read';
import { useToday } from '@/state/use-today';
import { Button } from '@/ui/controls/button';
import { Pending } from '@/ui/controls/status';
import { layout, Row, Rule } from '@/ui/layout';
import { present, type Answers } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { readEntry, type EntryPage } from './read-entry';

/** Shows the receipt for a payment or a refund, with the ways to send it. */
export async function showReceipt(entryId: string): Promise<void> {
  await present((onDone) => <ReceiptSheet entryId={entryId} onDone={onDone} />);
}

function ReceiptSheet({ entryId, onDone }: { entryId: string } & Answers<never>) {
  const business = useBusiness();
  const today = useToday();
  const read = useReadOnce(async (db) => ({
    page: await readEntry(db, entryId),
    artwork: await getArtwork(db, business),
  }));
  const receipt = read.data && receiptOf(read.data.page);
  const view = receipt && receiptView(receipt, business, today);
  const phone = receipt?.customer?.phone ?? receipt?.bill?.customerPhone ?? '';
  const sendText = useAction(() => view && textToWhatsApp(receiptText(view), phone));
  const artwork = read.data?.artwork;

  return (
    <Sheet
      title={wordsFor(receipt?.role ?? 'customer')('entry.sendReceipt')}
      onClose={() => onDone(null)}
      footer={
        view &&
        artwork && (
          <Row wrap style={layout.stretch}>
            <PrintButton what={{ receipt: view, entryId, artwork }} style={layout.grow} />
            <PdfButton view={view} artwork={artwork} />
            <Button label={t('customers.asText')} onPress={sendText} style={layout.grow} />
          </Row>
        )
      }
    >
      {view ? (
        <>
          <Line label={view.title} value={view.date} />
          <Line label={view.customer.label} value={view.customer.name} />
          {view.facts.map((fact) => (
            <Line key={fact.label} {...fact} />
          ))}
          <Rule />
          <Line {...view.total} large />
          {view.balance && <Line {...view.balance} />}
        </>
      ) : (
        <Pending {...read} />
      )}
    </Sheet>
  );
}

function PdfButton({ view, artwork }: { view: ReceiptView; artwork: Artwork }) {
  const share = useAction(
    usePdf(() => ({ html: receiptHtml(view, artwork), fileName: view.fileName, title: view.title })),
  );
  return <Button kind="outlined" label={t('preview.pdf')} onPress={share} style={layout.grow} />;
}

/** A settlement is not money, so it has no receipt. */
function receiptOf({ entry, bill, customer }: EntryPage) {
  const { method, purpose } = entry;
  if (method === 'settlement') return null;
  return {
    role: roleOfEntry(entry),
    entry: { ...entry, method },
    bill: purpose === 'bill' ? bill : null,
    customer,
  };
}

function Line({ label, value, large }: Figure & { large?: boolean }) {
  return (
    <Row wrap style={layout.between}>
      <Text variant={large ? 'strong' : 'body'} color={large ? 'ink' : 'secondary'}>
        {label}
      </Text>
      <Text variant={large ? 'title' : 'label'} style={layout.shrink}>
        {value}
      </Text>
    </Row>
  );
}
