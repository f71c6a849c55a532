import { StyleSheet } from 'react-native';
import type { Product } from '@/domain/products/product';
import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/controls/status';
import { layout, Row, Stack } from '@/ui/layout';
import { ask } from '@/ui/overlays/dialog';
import { createStore } from '@/ui/store';
import { space } from '@/ui/theme';
import { useAction } from '@/ui/use-action';

/** A scanned code that cannot go on the bill without an answer. A dialog would swallow the codes that follow. */
export interface HeldScan {
  code: string;
  count: number;
  /** One that was deleted, or lacks its GST rate. Undefined when no product has the code. */
  product: Product | undefined;
  /** It is being bought, and has no cost yet. */
  lacksCost?: boolean;
}

export type HeldScanStore = ReturnType<typeof newHeldScans>;

export function newHeldScans() {
  const store = createStore<HeldScan[]>([]);
  return {
    ...store,
    hold(code: string, product: Product | undefined, lacksCost?: boolean) {
      const held = store.get();
      store.set(
        held.some((scan) => scan.code === code)
          ? held.map((scan) =>
              scan.code === code ? { code, product, lacksCost, count: scan.count + 1 } : scan,
            )
          : [...held, { code, product, lacksCost, count: 1 }],
      );
    },
    drop: (code: string) => store.set(store.get().filter((scan) => scan.code !== code)),
  };
}

function wordsFor({ code, product, lacksCost }: HeldScan) {
  if (!product) return { problem: t('barcode.unknown', { code }), remedy: t('products.new') };
  const { name } = product;
  if (product.archived) return { problem: t('barcode.deleted', { name }), remedy: t('products.restore') };
  return lacksCost
    ? { problem: t('purchases.noCost', { name }), remedy: t('purchases.typeCost') }
    : { problem: t('barcode.noRate', { name }), remedy: t('barcode.chooseRate') };
}

/** Before a bill is saved. False if scans still wait for an answer, and the owner goes back to them. */
export async function mayLeaveOut(held: HeldScanStore): Promise<boolean> {
  const scans = held.get();
  if (scans.length === 0) return true;
  const answer = await ask({
    title: t('editor.heldTitle', { count: scans.length }),
    body: scans.map((scan) => wordsFor(scan).problem).join('\n'),
    choices: [
      { answer: 'back', label: t('editor.heldBack') },
      { answer: 'leave', label: t('editor.heldLeave') },
    ],
  });
  if (answer === 'leave') held.set([]);
  return answer === 'leave';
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
    <Stack role="alert" style={styles.held}>
      <Banner tone="warning" text={sentences.filter(Boolean).join(' ')}>
        <Row wrap>
          <Button kind="outlined" label={remedy} onPress={() => resolve(scan)} style={layout.grow} />
          <Button kind="plain" label={t('barcode.leaveOut')} onPress={() => held.drop(scan.code)} />
        </Row>
      </Banner>
    </Stack>
  );
}

const styles = StyleSheet.create({ held: { marginVertical: space.xs } });
