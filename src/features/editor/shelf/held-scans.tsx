import { StyleSheet, View } from 'react-native';
import type { Product } from '@/domain/products/product';
import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/controls/status';
import { layout, Row } from '@/ui/layout';
import { createStore } from '@/ui/store';
import { space } from '@/ui/theme';
import { useAction } from '@/ui/use-action';

/** A scanned code that cannot go on the bill without an answer. A dialog would swallow the codes that follow. */
export interface HeldScan {
  code: string;
  count: number;
  /** One that was deleted, or lacks its GST rate. Undefined when no product has the code. */
  product: Product | undefined;
}

export type HeldScanStore = ReturnType<typeof newHeldScans>;

export function newHeldScans() {
  const store = createStore<HeldScan[]>([]);
  return {
    ...store,
    hold(code: string, product: Product | undefined) {
      const held = store.get();
      store.set(
        held.some((scan) => scan.code === code)
          ? held.map((scan) => (scan.code === code ? { code, product, count: scan.count + 1 } : scan))
          : [...held, { code, product, count: 1 }],
      );
    },
    drop: (code: string) => store.set(store.get().filter((scan) => scan.code !== code)),
  };
}

function wordsFor({ code, product }: HeldScan) {
  if (!product) return { problem: t('barcode.unknown', { code }), remedy: t('products.new') };
  const { name } = product;
  return product.archived
    ? { problem: t('barcode.deleted', { name }), remedy: t('products.restore') }
    : { problem: t('barcode.noRate', { name }), remedy: t('barcode.chooseRate') };
}

interface Props {
  held: HeldScanStore;
  onResolve(scan: HeldScan): Promise<unknown>;
}

/** The oldest held scan, until it is added or left out, and how many wait behind it. */
export function HeldScans({ held, onResolve }: Props) {
  const [scan, ...waiting] = held.useValue();
  const resolve = useAction(onResolve);
  if (!scan) return null;
  const { problem, remedy } = wordsFor(scan);
  const sentences = [
    problem,
    scan.count > 1 && t('barcode.times', { times: scan.count }),
    waiting.length > 0 && t('barcode.waiting', { count: waiting.length }),
  ];
  return (
    <View role="alert" style={styles.held}>
      <Banner tone="warning" text={sentences.filter(Boolean).join(' ')}>
        <Row wrap>
          <Button kind="outlined" label={remedy} onPress={() => resolve(scan)} style={layout.grow} />
          <Button kind="plain" label={t('barcode.leaveOut')} onPress={() => held.drop(scan.code)} />
        </Row>
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({ held: { marginVertical: space.xs } });
