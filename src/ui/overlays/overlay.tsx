import { useEffect, useId, useLayoutEffect, useRef, type ReactNode } from 'react';
import {
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardSpace } from '@/ui/keyboard';
import { onKey, useFocusReturn } from '@/ui/keys';
import { layout } from '@/ui/layout';
import { Portal } from '@/ui/overlays/portal';
import { createStore } from '@/ui/store';
import { colors, space } from '@/ui/theme';
import { useHardwareBack } from '@/ui/use-hardware-back';

/** The open overlays, topmost last. */
const open = createStore<string[]>([]);

/** Keeps what is covered or out of view from screen readers, and in a browser from the Tab key. */
export function Hideable({ hidden, children }: { hidden: boolean; children: ReactNode }) {
  const focusProps = useFocusReturn(hidden);
  return (
    <View aria-hidden={hidden} {...{ inert: hidden }} {...focusProps} collapsable={false} style={layout.fill}>
      {children}
    </View>
  );
}

/** Whether a sheet or a dialog is over the screens. */
export function useCovered(): boolean {
  return open.useValue().length > 0;
}

export function UnderOverlays({ children }: { children: ReactNode }) {
  return <Hideable hidden={useCovered()}>{children}</Hideable>;
}

interface Props {
  title: string;
  onDismiss(): void;
  placement: 'flex-end' | 'center';
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A panel over everything else. It is open for as long as it is mounted. */
export function Overlay(props: Props) {
  return (
    <Portal>
      <Panel {...props} />
    </Portal>
  );
}

function Panel({ title, onDismiss, placement, style, children }: Props) {
  const id = useId();
  const top = open.useValue().at(-1);
  const covered = open.get().includes(id) && top !== id;
  const insets = useSafeAreaInsets();
  const panel = useRef<View>(null);
  const focusedWithin = useRef(false);

  useLayoutEffect(() => {
    open.set([...open.get(), id]);
    return () => open.set(open.get().filter((other) => other !== id));
  }, [id]);

  useHardwareBack(onDismiss);
  useEffect(() => (Platform.OS === 'web' ? undefined : () => Keyboard.dismiss()), []);

  useEffect(() => {
    if (covered) focusedWithin.current = false;
    else if (Platform.OS === 'web' && !focusedWithin.current) panel.current?.focus();
  }, [covered]);

  return (
    <Hideable hidden={covered}>
      <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={styles.scrim} />
      <View style={[styles.frame, { justifyContent: placement, marginTop: insets.top + space.s }]}>
        <View
          ref={panel}
          role="dialog"
          aria-modal
          aria-label={title}
          tabIndex={-1}
          onFocus={() => (focusedWithin.current = true)}
          {...onKey('Escape', onDismiss)}
          style={[styles.panel, style]}
        >
          {children}
        </View>
        {/* The keyboard covers the phone's own buttons, so the room that a sheet leaves for them can go under it. */}
        <KeyboardSpace below={placement === 'flex-end' ? insets.bottom : 0} />
      </View>
    </Hideable>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  frame: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, backgroundColor: colors.white, outlineWidth: 0, outlineStyle: 'solid' },
});
