import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenAwake } from '@/device/system/keep-awake';
import type { Task } from '@/domain/base/long-work';
import { t } from '@/i18n';
import { yieldToScreen } from '@/state/yield-to-screen';
import { Button } from '@/ui/controls/button';
import { Stack } from '@/ui/layout';
import { Overlay } from '@/ui/overlays/overlay';
import { present } from '@/ui/overlays/present';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';

/** How long work runs before it pauses to let the screen draw. */
const YIELD_EVERY_MS = 30;

export function newTask(signal: AbortSignal, show: (percent: number) => void): Task {
  let lastYield = Date.now();
  async function progress(done: number) {
    if (done >= 1 || Math.abs(Date.now() - lastYield) >= YIELD_EVERY_MS) {
      show(Math.min(100, Math.floor(done * 100)));
      await yieldToScreen();
      lastYield = Date.now();
    }
    if (signal.aborted) throw new Error('Cancelled');
  }
  return { signal, progress };
}

/** Runs long work under a progress sheet. Resolves to null if the owner's Cancel stopped it. */
export async function withProgress<T>(title: string, work: (task: Task) => Promise<T>): Promise<T | null> {
  const controller = new AbortController();
  const { signal } = controller;
  const meter: Meter = { show() {} };
  let close = () => {};
  void present((onDone) => {
    close = () => onDone(null);
    return <ProgressSheet title={title} meter={meter} onCancel={() => controller.abort()} />;
  }).then(() => controller.abort());

  try {
    return await work(newTask(signal, (percent) => meter.show(percent)));
  } catch (error) {
    if (signal.aborted) return null;
    throw error;
  } finally {
    close();
  }
}

interface Meter {
  show(percent: number): void;
}

function ProgressSheet({ title, meter, onCancel }: { title: string; meter: Meter; onCancel(): void }) {
  const [percent, show] = useState(0);
  const [stopping, setStopping] = useState(false);
  useScreenAwake();
  useEffect(() => void Object.assign(meter, { show }), [meter]);

  function cancel() {
    setStopping(true);
    onCancel();
  }

  // A stray tap beside the sheet must not throw away minutes of work, so only the button cancels.
  return (
    <Overlay title={title} onDismiss={() => {}} placement="center" style={styles.sheet}>
      <Stack gap="m">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
        <Text color="secondary">
          {t(stopping ? 'progress.stopping' : percent < 100 ? 'progress.done' : 'progress.finishing', {
            percent,
          })}
        </Text>
        {percent < 100 && <Button kind="tinted" label={t('common.cancel')} onPress={cancel} />}
      </Stack>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { width: '88%', maxWidth: 420, padding: 20, borderRadius: radius.card },
  track: { height: space.s, borderRadius: radius.round, backgroundColor: colors.rule, overflow: 'hidden' },
  done: { height: '100%', backgroundColor: colors.primary },
});
