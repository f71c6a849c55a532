import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatMoneyShort, formatQuantity } from '@/domain/base/format';
import { newSightings } from '@/domain/products/barcode';
import type { DraftLine } from '@/domain/sales/bill';
import { CameraSheet } from '@/features/scanning';
import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/controls/status';
import { layout, Row } from '@/ui/layout';
import { showError } from '@/ui/overlays/notice';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';

interface Props {
  /** Each gives the line as it then stands on the bill. */
  addKnown(code: string): Promise<DraftLine | 'unknown' | null>;
  addNew(code: string): Promise<DraftLine | null>;
  onClose(): void;
}

/** Adds each product that it sees, and keeps scanning. */
export function ScanSheet({ addKnown, addNew, onClose }: Props) {
  const [isNew] = useState(newSightings);
  const [last, setLast] = useState<DraftLine | null>(null);
  const [unknown, setUnknown] = useState<string | null>(null);
  const typing = useRef(false);
  const queue = useRef(Promise.resolve());

  function see(code: string) {
    // What passes the camera behind a form is not being sold.
    if (!isNew(code, Date.now()) || typing.current) return;
    queue.current = queue.current
      .then(async () => {
        const line = await addKnown(code);
        setUnknown(line === 'unknown' ? code : null);
        if (line !== 'unknown') setLast(line);
      })
      .catch(showError);
  }

  const create = useAction(async (code: string) => {
    typing.current = true;
    const line = await addNew(code).finally(() => (typing.current = false));
    if (!line) return;
    setUnknown(null);
    setLast(line);
  });

  return (
    <CameraSheet title={t('barcode.scan')} hint={t('barcode.hint')} onBarcode={see} onClose={onClose}>
      {unknown ? (
        <Banner tone="warning" text={t('barcode.unknown', { code: unknown })}>
          <Button kind="outlined" label={t('products.new')} onPress={() => create(unknown)} />
        </Banner>
      ) : (
        <Row role="status" style={styles.last}>
          <Text variant="label" numberOfLines={2} style={layout.fill}>
            {last?.name}
          </Text>
          {last && (
            <Text variant="strong">{`${formatQuantity(last.qtyMilli)} × ${formatMoneyShort(last.ratePaise)}`}</Text>
          )}
        </Row>
      )}
    </CameraSheet>
  );
}

// The camera must not move under the owner's hand when the first product appears.
const styles = StyleSheet.create({ last: { minHeight: 100 } });
