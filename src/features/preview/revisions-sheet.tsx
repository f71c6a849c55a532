import { listRevisions } from '@/data/sales/bills';
import { billView } from '@/documents/views/bill-view';
import { dayInIndia } from '@/domain/base/dates';
import { NO_PAYEE } from '@/domain/business/business';
import { t } from '@/i18n';
import { formatDay, formatTime } from '@/i18n/dates';
import { useReadOnce } from '@/state/use-read';
import { Pending } from '@/ui/controls/status';
import { Stack } from '@/ui/layout';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { BillPaper } from './bill-paper';

export function RevisionsSheet({ billId, onClose }: { billId: string; onClose(): void }) {
  const revisions = useReadOnce((db) => listRevisions(db, billId));
  return (
    <Sheet title={t('preview.revisions')} onClose={onClose}>
      {!revisions.data && <Pending {...revisions} />}
      {revisions.data?.map(({ revision, replacedAt, bill }) => (
        <Stack key={revision} gap="xs">
          <Text variant="smallLabel">
            {t('preview.replaced', { day: formatDay(dayInIndia(replacedAt)), time: formatTime(replacedAt) })}
          </Text>
          <BillPaper view={billView(bill, NO_PAYEE)} />
        </Stack>
      ))}
    </Sheet>
  );
}
