// All that the app keeps of the receipt printer until something is printed.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore } from '@/ui/store';

/** By each printable's key: that it is on its way, or why it did not print. */
export const printStates = createStore<Record<string, 'printing' | { error: unknown } | undefined>>({});

/** The pieces of slips that are being drawn. */
export const staged = createStore<ReactElement[]>([]);

/** Where slips are drawn, beyond the edge of the screen. */
export function PrintStage() {
  // The states are kept only while something is subscribed, and must outlast the screens.
  printStates.useValue();
  const pieces = staged.useValue();
  if (pieces.length === 0) return null;
  return (
    <View aria-hidden style={styles.stage}>
      {pieces}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', top: 0, left: -2000, height: 1, overflow: 'hidden', pointerEvents: 'none' },
});
