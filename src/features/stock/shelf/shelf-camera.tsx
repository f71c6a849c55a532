import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { newSightings } from '@/domain/products/barcode';
import type { Counted } from '@/domain/stock/shelf-count';
import { CameraSheet } from '@/features/scanning';
import { t } from '@/i18n';
import { Banner } from '@/ui/controls/status';
import { Stack } from '@/ui/layout';
import { showError } from '@/ui/overlays/notice';
import { size, space } from '@/ui/theme';
import { typeCount } from './count-sheet';
import { CountedRow, unknownWords } from './shelf-rows';
import type { Shelf } from './use-shelf';

/** Adds one for each code that comes into view. It cannot tell like packets apart, so + or typing counts those. */
export function ShelfCamera({ shelf, onClose }: { shelf: Shelf; onClose(): void }) {
  const [isNew] = useState(newSightings);
  const [lastCode, setLastCode] = useState<string | null>(null);
  const typing = useRef(false);
  const { counted, unknown } = shelf.useValue();
  const stranger = unknown.find(({ code }) => code === lastCode);

  function see(code: string) {
    // What passes the camera while a count is being typed is not being counted.
    if (isNew(code, Date.now()) && !typing.current) shelf.scan(code).then(() => setLastCode(code), showError);
  }

  async function type(product: Counted) {
    typing.current = true;
    await typeCount(shelf, product).finally(() => (typing.current = false));
  }

  return (
    <CameraSheet
      title={t('barcode.scan')}
      hint={t('stock.shelf.cameraHint')}
      onBarcode={see}
      onClose={onClose}
    >
      <Stack role="status" style={styles.result}>
        {stranger ? (
          <Banner tone="warning" text={`${unknownWords(stranger)} ${t('stock.shelf.later')}`} />
        ) : (
          lastCode &&
          counted[0] && (
            <View style={styles.edgeToEdge}>
              <CountedRow shelf={shelf} counted={counted[0]} onType={type} />
            </View>
          )
        )}
      </Stack>
    </CameraSheet>
  );
}

const styles = StyleSheet.create({
  // The camera must not move under the owner's hand when the first product appears.
  result: { minHeight: 1.5 * size.mainAction },
  edgeToEdge: { marginHorizontal: -space.l },
});
