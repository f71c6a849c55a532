// Android draws the app from edge to edge, so on neither phone does the window shrink for the keyboard.
// A browser's does, and there the keyboard is never heard of. See docs/libraries.md.
import { useEffect, useRef, useState } from 'react';
import {
  Keyboard,
  Platform,
  ScrollView,
  TextInput,
  View,
  type KeyboardEvent,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size } from './theme';

/** Room around the field being typed in, for its label above and its error below. */
const FIELD_MARGIN = size.mainAction;

function useKeyboardHeight(): number {
  // A sheet may open while the keyboard is already up, and is then told nothing.
  const [height, setHeight] = useState(() => (Keyboard.isVisible() && Keyboard.metrics()?.height) || 0);
  useEffect(() => {
    const show = ({ endCoordinates }: KeyboardEvent) => setHeight(endCoordinates.height);
    const hide = () => setHeight(0);
    const listeners = [
      // Only iOS says beforehand.
      Keyboard.addListener('keyboardWillShow', show),
      Keyboard.addListener('keyboardWillHide', hide),
      Keyboard.addListener('keyboardDidShow', show),
      Keyboard.addListener('keyboardDidHide', hide),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return height;
}

/** Lifts what stands over it clear of the keyboard. `below` is the room that is already left under it. */
export function KeyboardSpace({ below }: { below: number }) {
  const height = useKeyboardHeight();
  const { bottom } = useSafeAreaInsets();
  if (height === 0) return null;
  // Android leaves its own buttons out of the keyboard's height.
  const covered = Platform.OS === 'android' ? height + bottom : height;
  return <View testID="keyboard-space" style={{ height: Math.max(0, covered - below) }} />;
}

/** Where to scroll so that the field is in view, moving as little as possible. Its top wins if it cannot fit. */
export function offsetToShow(
  field: { top: number; height: number },
  view: { offset: number; height: number },
): number {
  const margin = Math.max(0, Math.min(FIELD_MARGIN, (view.height - field.height) / 2));
  const least = field.top + field.height + margin - view.height;
  return Math.max(0, Math.min(Math.max(view.offset, least), field.top - margin));
}

/** Scrolls to the field being typed in, when the focus moves and when the keyboard takes some of its room. */
export function FieldsScrollView(props: ScrollViewProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null!);
  const view = useRef({ offset: 0, height: 0 });

  function showField() {
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = offsetToShow({ top, height }, view.current);
        if (y !== view.current.offset) scroller.current?.scrollTo({ y });
      },
      // The field is in a sheet, or on another screen.
      () => undefined,
    );
  }

  // A browser does it by itself.
  if (Platform.OS === 'web') return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
  return (
    <ScrollView
      ref={scroller}
      innerViewRef={content}
      keyboardShouldPersistTaps="handled"
      onFocus={showField}
      onScroll={({ nativeEvent }) => (view.current.offset = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
        showField();
      }}
      {...props}
    />
  );
}
