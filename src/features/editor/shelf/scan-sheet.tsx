import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoneyShort, formatQuantity } from '@/domain/base/format';
import { newSightings } from '@/domain/products/barcode';
import type { DraftLine } from '@/domain/sales/bill';
import { CameraSheet } from '@/features/scanning';
import { Stepper } from '@/features/shared/stepper';
import { t } from '@/i18n';
import { layout, Row, Stack } from '@/ui/layout';
import { showError } from '@/ui/overlays/notice';
import { Text } from '@/ui/text';
import { size } from '@/ui/theme';
import { HeldScans, type HeldScan, type HeldScanStore } from './held-scans';

/** A line as it stands on the bill, and its place there. */
export interface Scanned {
  index: number;
  line: DraftLine;
}

interface Props {
  held: HeldScanStore;
  /** Each gives null if it leaves no line to show. */
  add(code: string): Promise<Scanned | null>;
  resolve(scan: HeldScan): Promise<Scanned | null>;
  step(index: number, units: 1 | -1): Promise<Scanned | null>;
  onClose(): void;
}

/** Adds each product that it sees, and keeps scanning. It cannot tell like packets apart, so + counts those. */
export function ScanSheet({ held, add, resolve, step, onClose }: Props) {
  const [isNew] = useState(newSightings);
  const [last, setLast] = useState<Scanned | null>(null);
  const answering = useRef(false);
  const show = (scanned: Scanned | null) => void (scanned && setLast(scanned));

  function see(code: string) {
    // What passes the camera behind a form is not being sold.
    if (isNew(code, Date.now()) && !answering.current) add(code).then(show, showError);
  }

  async function answer(scan: HeldScan) {
    answering.current = true;
    show(await resolve(scan).finally(() => (answering.current = false)));
  }

  return (
    <CameraSheet title={t('barcode.scan')} hint={t('barcode.hint')} onBarcode={see} onClose={onClose}>
      <View style={styles.results}>
        {last && (
          <Row>
            <Stack role="status" style={layout.fill}>
              <Text variant="label" numberOfLines={1}>
                {last.line.name}
              </Text>
              <Text variant="small">{`${formatQuantity(last.line.qtyMilli)} × ${formatMoneyShort(last.line.ratePaise)}`}</Text>
            </Stack>
            <Stepper line={last.line} onStep={(units) => step(last.index, units).then(setLast, showError)} />
          </Row>
        )}
        <HeldScans held={held} onResolve={answer} />
      </View>
    </CameraSheet>
  );
}

// The camera must not move under the owner's hand when the first product appears.
const styles = StyleSheet.create({ results: { minHeight: 2 * size.mainAction } });
